import { screen, waitFor } from '@testing-library/react-native';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { openTab, pressButton, returnToForeground, setSwitch } from '../../../../test/app/actions';
import { createDevice } from '../../../../test/app/device';
import { renderApp, startApp } from '../../../../test/app/render-app';
import { buildPerformance, createCompetition, reviseFirstRow } from '../../../../test/factories/competitions';
import { createGroup } from '../../../../test/factories/groups';
import { createFollower, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function startFromTap(competition, options) {
  const device = createDevice(server, options);
  device.push.initialTap = { type: 'result', targetId: competition.id, revision: competition.revision };
  await startApp(device);
  await screen.findByRole('heading', { name: competition.name });
  return device;
}

async function openSettingsWithDeniedPermission() {
  const device = createDevice(server);
  device.push.permission = 'denied';
  await startApp(device);
  await openTab('myPage');
  await screen.findByText(/Notifications are turned off/);
  return device;
}

test("a tap from a cold start opens the competition with the followed group's outcome on top", async () => {
  const [followedGroup, otherGroup] = [await createGroup(server, { name: '青葉高校' }), await createGroup(server)];
  const competition = await createCompetition(server, {
    performances: [buildPerformance(otherGroup), buildPerformance(followedGroup, { award: 'silver' })],
  });

  await startFromTap(competition, { user: await createFollower(server, [followedGroup]) });

  expect(await screen.findByTestId('followed-performance')).toHaveTextContent(/青葉高校.*Silver/);
});

test('a tap from a cold start leaves Results home to go back to', async () => {
  await startFromTap(await createCompetition(server, { date: getTokyoDate(new Date()) }));

  await openTab('results');

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});

test('a tap replaces the older revision that is on the screen', async () => {
  const competition = await createCompetition(server, {
    performances: [buildPerformance(await createGroup(server), { award: 'pending' })],
  });
  const device = await startFromTap(competition);
  await reviseFirstRow(server, competition, { award: 'gold' });

  device.push.tapNotification({ type: 'result', targetId: competition.id, revision: 2 });

  expect(await screen.findByText('Gold')).toBeOnTheScreen();
  expect(device.network.requests.at(-1).url).toContain('?revision=2');
});

test('a push that arrives in the foreground updates the open list', async () => {
  const device = await renderApp(server);
  await screen.findByText('No results published yet');
  await createCompetition(server, { name: '北摂地区大会' });

  device.push.receiveNotification();

  expect(await screen.findByText('北摂地区大会')).toBeOnTheScreen();
});

test('does not ask for permission before the first follow', async () => {
  const device = await renderApp(server, { linkPath: `groups/${(await createGroup(server)).id}` });

  await screen.findByText('Follow');

  expect(device.push.requestPermission).not.toHaveBeenCalled();
});

test('asks for permission at the first follow', async () => {
  const device = await renderApp(server, { linkPath: `groups/${(await createGroup(server)).id}` });

  await pressButton('Follow');

  await waitFor(() => expect(device.push.requestPermission).toHaveBeenCalledTimes(1));
});

test('allowing notifications without a session registers the device', async () => {
  const device = await renderApp(server);
  await openTab('myPage');

  await pressButton('Allow notifications');

  const devicesQuery = server.database.selectFrom('device').select('token');
  await waitFor(async () => expect(await devicesQuery.execute()).toEqual([{ token: device.push.token }]));
});

test('Favorites offers notifications to a follower who signed in on a new phone', async () => {
  await renderApp(server, { user: await createFollower(server, [await createGroup(server)]) });

  await openTab('favorites');

  expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

test('switching Other off saves only that setting', async () => {
  const user = await createUser(server);
  await renderApp(server, { user });
  await openTab('myPage');

  await setSwitch('Other', false);

  await waitFor(async () =>
    expect(await user.client.account.get()).toMatchObject({ notifyGroups: true, notifyOther: false }),
  );
});

test('a denied permission disables both toggles', async () => {
  await openSettingsWithDeniedPermission();

  expect(screen.getByLabelText('Schools/Groups')).toBeDisabled();
  expect(screen.getByLabelText('Other')).toBeDisabled();
});

test('rereads the permission on return from Settings', async () => {
  const device = await openSettingsWithDeniedPermission();
  device.push.permission = 'granted';

  returnToForeground();

  await waitFor(() => expect(screen.getByLabelText('Schools/Groups')).toBeEnabled());
});
