import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../app/actions';
import { openOrganizerTool } from '../app/menu-actions';
import { renderApp, startApp } from '../app/render-app';
import { createOrganizer } from '../factories/organizers';
import { setUpTestServer } from '../server/test-server';

const server = setUpTestServer();

test('acceptance 11: the second scan of a ticket shows that it is already checked in', async () => {
  const organizer = await createOrganizer(server);
  const device = await renderApp(server, { user: organizer });
  await openOrganizerTool('Tickets and check-in');
  await pressButton('Set capacity');
  await typeText('Capacity', '３００');
  await pressButton('Save');
  await pressButton('Issue named tickets');
  await typeText('Names', '山田\t花子\r\n\r\n佐藤 太郎');
  await pressButton('Issue 2 tickets');
  await pressButton('山田 花子');
  await pressButton('Share link');
  const [ticketUrl] = device.links.shareText.mock.lastCall;

  server.clock.setTime('2030-03-20T13:35:00+09:00');
  await startApp(device);
  await openOrganizerTool('Tickets and check-in');
  await pressButton('Start check-in');
  await pressButton('Continue');
  await device.scanner.presentCode(ticketUrl);
  await screen.findByText('1 of 2 checked in');
  server.clock.setTime('2030-03-20T13:50:00+09:00');
  await device.scanner.presentCode(ticketUrl);

  expect(await screen.findByText('Already checked in at 13:35')).toBeOnTheScreen();
  expect(device.scanner.playHaptic.mock.calls).toEqual([['success'], ['warning']]);
});
