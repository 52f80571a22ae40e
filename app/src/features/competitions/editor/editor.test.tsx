import { screen, waitFor } from '@testing-library/react-native';
import { chooseOption, openTab, pressButton, selectSegment, typeText } from '../../../../../test/app/actions';
import { renderApp, startApp } from '../../../../../test/app/render-app';
import { buildPerformance, createCompetition, reviseCompetition } from '../../../../../test/factories/competitions';
import { createGroup } from '../../../../../test/factories/groups';
import { createEditor, createUser } from '../../../../../test/factories/users';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = setUpTestServer();

async function startNewCompetition() {
  const device = await renderApp(server, { user: await createEditor(server), linkPath: 'editor' });
  await pressButton('New competition');
  await typeText('Competition name', '北摂地区大会');
  await typeText('Division', '高等学校A');
  return device;
}

async function editPublishedCompetition({ hasDate = true } = {}) {
  const group = await createGroup(server, { name: '青葉高校' });
  const competition = await createCompetition(server, { performances: [buildPerformance(group, { award: 'gold' })] });
  await server.database.updateTable('competition').set({ hasDate }).execute();
  await renderApp(server, { user: await createEditor(server), linkPath: `competitions/${competition.id}` });
  await pressButton('Edit');
  await screen.findByText('Entries (1)');
  return competition;
}

async function changeAwardToSilver() {
  await pressButton('青葉高校');
  await chooseOption('Silver');
  await pressButton('Done');
  await pressButton('Publish…');
}

test('the console offers sign-in to a guest', async () => {
  await renderApp(server, { linkPath: 'editor' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the console refuses a user who is not an editor', async () => {
  await renderApp(server, { user: await createUser(server), linkPath: 'editor' });

  expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
});

test('a saved draft appears in the list of drafts', async () => {
  await startNewCompetition();

  await pressButton('Save draft');
  await pressButton('Manage competitions');
  await selectSegment('Draft');

  expect(await screen.findByText('北摂地区大会')).toBeOnTheScreen();
});

test('creates a missing group from inside the entry sheet', async () => {
  await startNewCompetition();
  await selectSegment(/Entries/);
  await pressButton('Add entry');
  await pressButton('Choose a group');
  await pressButton('New group');
  await typeText('Group name', '北摂ウインズ');
  await chooseOption('Community');
  await pressButton('Prefecture');
  await chooseOption('Osaka');

  await pressButton('Create group');

  await waitFor(() => expect(screen.getByLabelText('Name as printed')).toHaveDisplayValue('北摂ウインズ'));
});

test('a corrected award is shown with the time of the correction', async () => {
  await editPublishedCompetition();
  server.clock.setTime('2026-08-10T19:05:00+09:00');
  await changeAwardToSilver();

  await pressButton('Publish correction');

  expect(await screen.findByText('Corrected on Mon, Aug 10, 2026 19:05')).toBeOnTheScreen();
});

test('the Entries tab names the competition, its division and its date', async () => {
  await editPublishedCompetition();

  expect(screen.getByText('大阪府吹奏楽コンクール 高等学校A · Mon, Aug 10, 2026')).toBeOnTheScreen();
});

test('the form shows only the year of an undated competition', async () => {
  await editPublishedCompetition({ hasDate: false });

  await selectSegment('Details');

  expect(await screen.findByRole('button', { name: /^Date/ })).toHaveTextContent(/2026 season/);
});

test("the revision history shows a changed level in the user's words", async () => {
  const competition = await editPublishedCompetition();
  await reviseCompetition(server, competition, { level: 'district' });

  await pressButton('Revision history');

  expect(await screen.findByText('Level: Prefectural → District')).toBeOnTheScreen();
});

test('a withdrawn competition is no longer shown', async () => {
  await editPublishedCompetition();
  await selectSegment('Details');

  await pressButton('Withdraw');

  expect(await screen.findByText(/may have been withdrawn/)).toBeOnTheScreen();
});

test("after a stale save, the editor's input can still be published", async () => {
  const competition = await editPublishedCompetition();
  await reviseCompetition(server, competition, { venue: '大ホール' });
  await changeAwardToSilver();

  await pressButton('Keep my version');
  await waitFor(() => expect(screen.queryByText('Keep my version')).not.toBeOnTheScreen());
  await pressButton('Publish…');

  expect(await screen.findByText('Award: Gold → Silver')).toBeOnTheScreen();
});

test('a refused save shows "Not permitted" and keeps what was typed', async () => {
  await startNewCompetition();
  await server.database.updateTable('appUser').set({ isEditor: false }).execute();

  await pressButton('Save draft');

  expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
  expect(screen.getByLabelText('Competition name')).toHaveDisplayValue('北摂地区大会');
});

test('unsaved input survives a killed app', async () => {
  const device = await startNewCompetition();

  await startApp(device);
  await pressButton('New competition');

  expect(await screen.findByDisplayValue('北摂地区大会')).toBeOnTheScreen();
});

test('leaving a form with unsaved input asks first', async () => {
  const device = await startNewCompetition();
  device.dialogs.confirm.mockResolvedValue(false);

  await openTab('results');

  await waitFor(() => expect(device.dialogs.confirm).toHaveBeenCalled());
  expect(screen.getByDisplayValue('北摂地区大会')).toBeOnTheScreen();
});
