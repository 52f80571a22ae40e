import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../../test/app/actions';
import { renderApp, waitForOfflineCache } from '../../../../test/app/render-app';
import { createOrganizer } from '../../../../test/factories/organizers';
import { createGuest, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function openDeletionScreen(user, rowTitle = 'Delete account') {
  const device = await renderApp(server, { user });
  await openTab('myPage');
  await pressButton(rowTitle);
  await screen.findByText('What is deleted');
  return device;
}

function listUserIds() {
  return server.database.selectFrom('appUser').select('id').execute();
}

test.each([
  ['user', createUser, 'Delete account'],
  ['guest', createGuest, 'Delete my data'],
])('a %s deletes their data from My Page', async (_role, createAccount, label) => {
  const device = await openDeletionScreen(await createAccount(server), label);

  await pressButton(label);

  await waitFor(() => expect(device.sessionStorage.read()).toBeNull());
  expect(await listUserIds()).toEqual([]);
});

test("deletion removes the user's drafts and saved data from the phone", async () => {
  const user = await createUser(server);
  const device = await openDeletionScreen(user);
  device.storage.setItem(`draft:${user.id}:profile`, '{}');
  await waitForOfflineCache(device, user.email);

  await pressButton('Delete account');

  const readStorage = () => device.storage.listKeys().map((key) => key + device.storage.getItem(key));
  await waitFor(() => expect(readStorage().join()).not.toMatch(new RegExp(`${user.id}|${user.email}`)));
});

test('cancelling the confirmation keeps the account', async () => {
  const user = await createUser(server);
  const device = await openDeletionScreen(user);
  device.dialogs.confirm.mockResolvedValue(false);

  await pressButton('Delete account');

  expect(await user.client.account.get()).toMatchObject({ id: user.id });
});

test('an organizer is warned about tickets, survey answers and the program', async () => {
  await openDeletionScreen(await createOrganizer(server));

  expect(screen.getByText(/You organize 1 concert\. Its program, all issued tickets/)).toBeOnTheScreen();
});
