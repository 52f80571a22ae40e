import { screen } from '@testing-library/react-native';
import { openTab, pressButton, typeText } from '../app/actions';
import { renderApp, startApp } from '../app/render-app';
import { createOrganizer } from '../factories/organizers';
import { setUpTestServer } from '../server/test-server';

const server = setUpTestServer();

async function openTicketTools() {
  await openTab('myPage');
  await pressButton('Organizer tools');
  await pressButton('第30回定期演奏会');
  await pressButton('Tickets and check-in');
}

test('acceptance 11: the second scan of a ticket shows that it is already checked in', async () => {
  const organizer = await createOrganizer(server, { title: '第30回定期演奏会' });
  const device = await renderApp(server, { user: organizer });
  await openTicketTools();
  await pressButton('Set capacity');
  await typeText('Capacity', '３００');
  await pressButton('Save');
  await pressButton('Issue named tickets');
  await typeText('Names', '山田\t花子\r\n\r\n佐藤 太郎');
  await pressButton('Issue tickets (2)');
  await pressButton('山田 花子');
  await pressButton('Share link');
  const [ticketUrl] = device.links.shareText.mock.lastCall;

  server.clock.setTime('2030-03-20T13:35:00+09:00');
  await startApp(device);
  await openTicketTools();
  await pressButton('Start check-in');
  await pressButton('Continue');
  await device.scanner.presentCode(ticketUrl);
  await screen.findByText('1 of 2 checked in');
  server.clock.setTime('2030-03-20T13:50:00+09:00');
  await device.scanner.presentCode(ticketUrl);

  expect(await screen.findByText('Already checked in at 13:35')).toBeOnTheScreen();
  expect(device.scanner.playHaptic.mock.calls).toEqual([['success'], ['warning']]);
});
