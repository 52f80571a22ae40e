import { screen, waitFor } from '@testing-library/react-native';
import { formatDate } from '@wind-band/contract/date-format';
import { addDays, getTokyoDate } from '@wind-band/contract/tokyo-time';
import { openTab, pressButton, typeText } from '../app/actions';
import { renderApp } from '../app/render-app';
import { createConcert } from '../factories/concerts';
import { createUser } from '../factories/users';
import { setUpTestServer } from '../server/test-server';

const server = setUpTestServer();

test('acceptance 6: a date range excludes the concerts outside it', async () => {
  const nextMonth = addDays(`${getTokyoDate(new Date()).slice(0, 7)}-01`, 31).slice(0, 7);
  await createConcert(server, { title: 'Before', date: `${nextMonth}-09` });
  await createConcert(server, { title: 'First day', date: `${nextMonth}-10` });
  await createConcert(server, { title: 'Last day', date: `${nextMonth}-20` });
  await createConcert(server, { title: 'After', date: `${nextMonth}-21` });
  await renderApp(server);
  await openTab('concerts');
  await screen.findByText('Before');

  await pressButton('Dates');
  await pressButton('Next month');
  await pressButton(formatDate(`${nextMonth}-10`, 'en'));
  await pressButton(formatDate(`${nextMonth}-20`, 'en'));
  await pressButton('Show concerts');

  const listTitles = () =>
    screen.getAllByText(/^(Before|First day|Last day|After)$/).map((text) => text.props.children);
  await waitFor(() => expect(listTitles()).toEqual(['First day', 'Last day']));
});

test('acceptance 7: with the camera denied, a gallery photo becomes a submitted concert on My Page', async () => {
  const device = await renderApp(server, { user: await createUser(server) });
  device.camera.promptAnswer = 'denied';
  await openTab('concerts');
  await pressButton('Send a flyer');
  await screen.findByText('Camera access is off');

  await pressButton('Choose from gallery');
  await typeText('Title (optional)', '春の演奏会');
  await pressButton('Send for review');
  await pressButton('Done');
  await openTab('myPage');

  expect(await screen.findByText('春の演奏会')).toBeOnTheScreen();
  expect(screen.getByText('In review')).toBeOnTheScreen();
  expect(await server.database.selectFrom('concert').select('status').execute()).toEqual([{ status: 'submitted' }]);
});
