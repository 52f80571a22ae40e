import { screen, waitFor } from '@testing-library/react-native';
import { chooseOption, openTab, pressButton, setSwitch, typeText } from '../../../../test/app/actions';
import { renderApp, startApp, waitForOfflineCache, waitForToast } from '../../../../test/app/render-app';
import { expirePlan } from '../../../../test/factories/plans';
import { bookTickets, createTicketOrganizer, getTicketOverview, issueTicket } from '../../../../test/factories/tickets';
import { createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { waitUntil } from '../../../../test/server/wait-until';

const server = setUpTestServer();

test('a signed-out fan books for a party and sees the tickets after an offline cold start', async () => {
  const { concertId } = await createTicketOrganizer(server, { title: '第30回定期演奏会' });
  const device = await renderApp(server, { linkPath: `concerts/${concertId}` });
  await pressButton('Book tickets');
  await typeText('Your name', '佐藤 太郎');
  await chooseOption('2');
  await pressButton('Book');
  await waitForOfflineCache(device, '佐藤 太郎');

  device.network.setConnected(false);
  await startApp(device);
  await openTab('myPage');
  await pressButton('My tickets');
  await pressButton('第30回定期演奏会');

  expect(await screen.findByRole('img', { name: 'QR code' })).toBeOnTheScreen();
  expect(screen.getByText('2 tickets')).toBeOnTheScreen();
});

describe('a party of two', () => {
  async function openPartyTickets() {
    const organizer = await createTicketOrganizer(server);
    const user = await createUser(server);
    const tickets = await bookTickets(user, organizer.concertId, { partySize: 2 });
    const device = await renderApp(server, { user, linkPath: `concerts/${organizer.concertId}` });
    await pressButton('Show tickets');
    await screen.findByRole('radio', { name: 'No. 2' });
    return { device, tickets };
  }

  test('sees one QR code at a time', async () => {
    await openPartyTickets();

    expect(await screen.findAllByRole('img', { name: 'QR code' })).toHaveLength(1);
  });

  test('switches to the second ticket', async () => {
    const { device, tickets } = await openPartyTickets();

    await chooseOption('No. 2');
    await pressButton('Share link');

    expect(device.links.shareText).toHaveBeenCalledWith(expect.stringContaining(tickets[1].code));
  });

  test('does not get the second code without a tap when the first stops being valid', async () => {
    await openPartyTickets();

    await pressButton('Cancel ticket');

    expect(await screen.findByRole('radio', { name: 'No. 1 · Cancelled' })).toBeChecked();
  });
});

test('booking registers the phone for pushes', async () => {
  const { concertId } = await createTicketOrganizer(server);
  await renderApp(server, { linkPath: `concerts/${concertId}/book` });
  await typeText('Your name', '佐藤 太郎');

  await pressButton('Book');

  await waitFor(async () => expect(await server.database.selectFrom('device').selectAll().execute()).toHaveLength(1));
});

test("a ticket added from a link is among the user's tickets offline", async () => {
  const { code } = await issueTicket(await createTicketOrganizer(server));
  const device = await renderApp(server, { linkPath: `tickets/${code}` });
  await pressButton('Add to my tickets');
  await waitForToast(device, 'Saved');

  device.network.setConnected(false);
  await openTab('myPage');
  await pressButton('My tickets');

  expect(await screen.findByText('1 ticket')).toBeOnTheScreen();
});

test('the list and the ticket say that their concert was withdrawn', async () => {
  const { client, concertId } = await createTicketOrganizer(server);
  const user = await createUser(server);
  await bookTickets(user, concertId);
  await client.organizers.withdrawConcert({ concertId });
  await renderApp(server, { user });

  await openTab('myPage');
  await pressButton('My tickets');
  await pressButton(/Concert withdrawn/);

  expect(await screen.findByText(/no longer listed/)).toBeOnTheScreen();
});

test('a cancelled ticket loses its QR code', async () => {
  const { code } = await issueTicket(await createTicketOrganizer(server));
  await renderApp(server, { linkPath: `tickets/${code}` });

  await pressButton('Cancel ticket');

  await screen.findAllByText('Cancelled');
  expect(screen.queryByRole('img', { name: 'QR code' })).not.toBeOnTheScreen();
});

test('the organizer shares the QR list as a PDF', async () => {
  const organizer = await createTicketOrganizer(server);
  await issueTicket(organizer);
  const device = await renderApp(server, {
    user: organizer,
    linkPath: `organizer/concerts/${organizer.concertId}/tickets`,
  });

  await pressButton('Print the QR list (PDF)');

  await waitUntil(() => device.fileSharing.sharedFiles.length === 1);
  expect(Buffer.from(device.fileSharing.sharedFiles[0].bytes).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('after the plan expires, the organizer can close booking', async () => {
  const organizer = await createTicketOrganizer(server);
  await expirePlan(server, organizer);
  await renderApp(server, { user: organizer, linkPath: `organizer/concerts/${organizer.concertId}/tickets` });

  await setSwitch('Accept bookings', false);

  await waitFor(async () => expect((await getTicketOverview(organizer)).settings.isBookingOpen).toBe(false));
});

test('after the plan expires, the organizer cannot issue tickets', async () => {
  const organizer = await createTicketOrganizer(server);
  await expirePlan(server, organizer);

  await renderApp(server, { user: organizer, linkPath: `organizer/concerts/${organizer.concertId}/tickets` });

  await screen.findByText('Issued tickets');
  expect(screen.queryByText('Issue named tickets')).not.toBeOnTheScreen();
});
