import { screen, waitFor } from '@testing-library/react-native';
import { chooseOption, openTab, pressButton, typeText } from '../app/actions';
import { openEditorTool } from '../app/menu-actions';
import { renderApp, startApp, waitForToast } from '../app/render-app';
import { createContributor, createPendingCompetition, SOURCE_URL } from '../factories/contributions';
import { createEditor } from '../factories/users';
import { setUpTestServer } from '../server/test-server';

const server = setUpTestServer();

async function submitGoldAward(user, competition) {
  const device = await renderApp(server, { user, linkPath: `competitions/${competition.id}` });
  await pressButton('Submit correction/result');
  await pressButton('Correct or add an entry');
  await pressButton('青葉高等学校');
  await chooseOption('Gold');
  await pressButton('Done');
  await waitFor(() => expect(screen.getAllByTestId('sheet')).toHaveLength(1));
  await pressButton('Done');
  await typeText('Link to the announcement', SOURCE_URL);
  await pressButton('Submit');
  await waitForToast(device, 'Sent. An editor will review it.');
  return device;
}

async function acceptInReviewQueue() {
  const device = await renderApp(server, { user: await createEditor(server) });
  await openEditorTool('Review queue');
  await pressButton('Result · 1 change');
  await pressButton('Accept');
  await waitForToast(device, 'Accepted: 10 points awarded');
}

test('acceptance 8: accepting a result contribution at 45 points gives 55 points and the bronze medal', async () => {
  const device = await submitGoldAward(await createContributor(server, 45), await createPendingCompetition(server));
  await openTab('myPage');
  expect(await screen.findByText('45 points')).toBeOnTheScreen();
  expect(screen.getByText('Participation medal')).toBeOnTheScreen();

  await acceptInReviewQueue();
  await startApp(device);
  await openTab('myPage');

  expect(await screen.findByText('55 points')).toBeOnTheScreen();
  expect(screen.getByText('Bronze medal')).toBeOnTheScreen();
});
