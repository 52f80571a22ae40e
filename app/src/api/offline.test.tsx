import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../test/app/actions';
import { createDevice } from '../../../test/app/device';
import { renderApp, startApp, waitForOfflineCache } from '../../../test/app/render-app';
import { createCompetition, reviseCompetition } from '../../../test/factories/competitions';
import { createGroup } from '../../../test/factories/groups';
import { createFollower, createUser } from '../../../test/factories/users';
import { setUpTestServer } from '../../../test/server/test-server';

const server = setUpTestServer();

const OFFLINE_BANNER = 'Offline – showing saved data';

async function openCompetitionOnce() {
  const competition = await createCompetition(server, { sourceNote: '掲示の写し' });
  const device = await renderApp(server, { linkPath: `competitions/${competition.id}` });
  await waitForOfflineCache(device, '掲示の写し');
  return { competition, device };
}

test('with the server unreachable, a cold start shows saved favorites under the banner', async () => {
  const user = await createFollower(server, [await createGroup(server, { name: '青葉高校' })]);
  const device = await renderApp(server, { user });
  await openTab('favorites');
  await waitForOfflineCache(device, '青葉高校');

  device.network.isServerReachable = false;
  await startApp(device);
  await openTab('favorites');

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText('青葉高校')).toBeOnTheScreen();
});

test('does not show the saved favorites of the previous user', async () => {
  const user = await createFollower(server, [await createGroup(server, { name: '青葉高校' })]);
  const device = await renderApp(server, { user });
  await openTab('favorites');
  await waitForOfflineCache(device, '青葉高校');
  const { sessionStorage } = createDevice(server, { user: await createUser(server) });

  device.network.setConnected(false);
  await startApp({ ...device, sessionStorage });
  await openTab('favorites');

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.queryByText('青葉高校')).not.toBeOnTheScreen();
});

test('shows a saved competition before any network reply', async () => {
  const { device } = await openCompetitionOnce();
  const resumeRequests = device.network.pauseRequests();

  await startApp(device);

  expect(await screen.findByText('掲示の写し')).toBeOnTheScreen();
  resumeRequests();
});

test('drops the saved copy of a withdrawn competition', async () => {
  const { competition, device } = await openCompetitionOnce();
  await reviseCompetition(server, competition, { status: 'draft' });

  await startApp(device);

  expect(await screen.findByText(/may have been withdrawn/)).toBeOnTheScreen();
});

test('loads by itself once the server answers again', async () => {
  await createCompetition(server, { name: '北摂地区大会' });
  const device = createDevice(server);
  device.network.isServerReachable = false;
  await startApp(device);
  await screen.findByText(OFFLINE_BANNER);

  device.network.isServerReachable = true;

  expect(await screen.findByText('北摂地区大会')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
});

test('offers a retry if one route keeps failing while the server is ready', async () => {
  const device = createDevice(server);
  const { fetch } = device.network;
  device.network.fetch = async (url, init) =>
    url.endsWith('/ready') ? fetch(url, init) : new Response('Bad Gateway', { status: 502 });
  await startApp(device);

  await screen.findByText('Try again');
  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());

  expect(screen.getByText('Try again')).toBeOnTheScreen();
});

test('refetches when the connection returns', async () => {
  await createCompetition(server, { name: '北摂地区大会' });
  const device = createDevice(server);
  device.network.setConnected(false);
  await startApp(device);
  await screen.findByText('Try again');

  device.network.setConnected(true);

  expect(await screen.findByText('北摂地区大会')).toBeOnTheScreen();
});

test('disables a submission with an explanation', async () => {
  const device = await renderApp(server);
  await openTab('myPage');
  await pressButton('Sign up');

  device.network.setConnected(false);

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

test('Results home and Competition detail need one request each', async () => {
  const competition = await createCompetition(server);
  const device = await renderApp(server);

  await pressButton(competition.name);
  await screen.findByText(competition.sourceNote);

  const paths = device.network.requests.map(({ url }) => new URL(url).pathname);
  expect(paths).toEqual(['/api/v1/public/competitions', `/api/v1/public/competitions/${competition.id}`]);
});

test('sends no token with a public request', async () => {
  const device = await renderApp(server, { user: await createUser(server) });

  await waitFor(() =>
    expect(device.network.requests).toContainEqual({
      method: 'GET',
      url: expect.stringContaining('/public/'),
      headers: {},
    }),
  );
});
