import { randomUUID } from 'node:crypto';
import { createOrganizer } from '../../../../test/factories/organizers';
import {
  bookTickets,
  createTicketOrganizer,
  getTicketOverview,
  issueTicket,
  scanTicket,
} from '../../../../test/factories/tickets';
import { createGuest, createUser, readMailedCode } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { BOOKINGS_PER_ADDRESS } from './booking-service';

const server = setUpTestServer({ config: { trustedProxyCount: 1 } });

async function postBookingForm(concertId: string, clientAddress: string): Promise<number> {
  const response = await fetch(`${server.url}/concerts/${concertId}/book`, {
    method: 'POST',
    headers: { 'x-forwarded-for': clientAddress },
    body: new URLSearchParams({ requestId: randomUUID(), holderName: '佐藤', partySize: '1' }),
    redirect: 'manual',
  });
  await response.text();
  return response.status;
}

test('a booking issues one ticket per person, each with its own 128-bit code', async () => {
  const { concertId } = await createTicketOrganizer(server);

  const tickets = await bookTickets(await createGuest(server), concertId, { holderName: '佐藤', partySize: 3 });

  const code = expect.stringMatching(/^[0-9a-f]{32}$/);
  expect(tickets).toMatchObject([1, 2, 3].map((serialNumber) => ({ serialNumber, holderName: '佐藤', code })));
  expect(new Set(tickets.map((ticket) => ticket.code)).size).toBe(3);
});

test('200 simultaneous requests for 50 seats issue exactly 50 tickets', async () => {
  const organizer = await createTicketOrganizer(server, { capacity: 50 });

  const statuses = await Promise.all(
    Array.from({ length: 200 }, (_value, index) => postBookingForm(organizer.concertId, `192.0.2.${index}`)),
  );

  expect(statuses.sort()).toEqual([...Array(50).fill(303), ...Array(150).fill(409)]);
  expect(await getTicketOverview(organizer)).toMatchObject({ issuedCount: 50 });
});

test('limits the bookings of one concert from one address', async () => {
  const { concertId } = await createTicketOrganizer(server);
  await Promise.all(
    Array.from({ length: BOOKINGS_PER_ADDRESS.maxCount }, () => postBookingForm(concertId, '192.0.2.1')),
  );

  expect(await postBookingForm(concertId, '192.0.2.1')).toBe(429);
  expect(await postBookingForm(concertId, '192.0.2.2')).toBe(303);
});

test('a party larger than the remaining seats gets no ticket', async () => {
  const organizer = await createTicketOrganizer(server, { capacity: 2 });

  const response = bookTickets(await createGuest(server), organizer.concertId, { partySize: 3 });

  await expect(response).rejects.toMatchObject({ code: 'NOT_ENOUGH_SEATS' });
  expect(await getTicketOverview(organizer)).toMatchObject({ issuedCount: 0 });
});

test("rejects a party above the organizer's maximum", async () => {
  const { concertId } = await createTicketOrganizer(server, { maxPartySize: 2 });

  const response = bookTickets(await createGuest(server), concertId, { partySize: 3 });

  await expect(response).rejects.toMatchObject({ code: 'PARTY_TOO_LARGE' });
});

test('a retried booking returns the same tickets, even if it took the last seats', async () => {
  const { concertId } = await createTicketOrganizer(server, { capacity: 2 });
  const guest = await createGuest(server);
  const request = { partySize: 2, requestId: randomUUID() };

  const [firstTickets, secondTickets] = await Promise.all([1, 2].map(() => bookTickets(guest, concertId, request)));

  expect(secondTickets).toEqual(firstTickets);
});

test.each([
  ['name', { holderName: '鈴木', partySize: 1 }, ['鈴木']],
  ['party size', { holderName: '佐藤', partySize: 2 }, ['佐藤', '佐藤']],
])('a form submitted again with another %s is a new booking', async (_field, input, expectedNames) => {
  const { concertId } = await createTicketOrganizer(server);
  const guest = await createGuest(server);
  const requestId = randomUUID();
  await bookTickets(guest, concertId, { holderName: '佐藤', partySize: 1, requestId });

  const tickets = await bookTickets(guest, concertId, { ...input, requestId });

  expect(tickets.map((ticket) => ticket.holderName)).toEqual(expectedNames);
});

test('a form submitted again after its cancellation is a new booking', async () => {
  const { concertId } = await createTicketOrganizer(server);
  const guest = await createGuest(server);
  const requestId = randomUUID();
  const [{ code }] = await bookTickets(guest, concertId, { requestId });
  await server.client.tickets.cancel({ code });

  expect(await bookTickets(guest, concertId, { requestId })).toMatchObject([{ serialNumber: 2, cancelledAt: null }]);
});

test("a namesake does not get another fan's booking", async () => {
  const { concertId } = await createTicketOrganizer(server);
  await bookTickets(await createGuest(server), concertId, { holderName: '佐藤' });

  const tickets = await bookTickets(await createGuest(server), concertId, { holderName: '佐藤' });

  expect(tickets).toMatchObject([{ serialNumber: 2 }]);
});

test('each concert has its own seats and serial numbers', async () => {
  await issueTicket(await createTicketOrganizer(server));
  const { concertId } = await createTicketOrganizer(server, { capacity: 1 });

  expect(await bookTickets(await createGuest(server), concertId)).toMatchObject([{ serialNumber: 1 }]);
});

test.each([
  [2, { status: 'open', remainingCount: 1, maxPartySize: 1 }],
  [3, { status: 'soldOut', remainingCount: 0, maxPartySize: 0 }],
])('with %i of 3 seats booked, the availability is %j', async (partySize, expectedAvailability) => {
  const { concertId } = await createTicketOrganizer(server, { capacity: 3, maxPartySize: 3 });

  await bookTickets(await createGuest(server), concertId, { partySize });

  expect(await server.client.tickets.getAvailability({ concertId })).toEqual(expectedAvailability);
});

test.each([
  ['get', 'code'],
  ['getBooking', 'bookingCode'],
])('%s finds no ticket for an unknown %s', async (procedureName, parameterName) => {
  await bookTickets(await createGuest(server), (await createTicketOrganizer(server)).concertId);

  const response = server.client.tickets[procedureName]({ [parameterName]: '0'.repeat(32) });

  await expect(response).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('rejects a booking after the organizer closes booking', async () => {
  const { client, concertId } = await createTicketOrganizer(server);
  await client.tickets.closeBooking({ concertId });

  await expect(bookTickets(await createGuest(server), concertId)).rejects.toMatchObject({ code: 'BOOKING_CLOSED' });
});

test.each(['submitted', 'withdrawn'])('rejects a booking for a %s concert', async (status) => {
  const { concertId } = await createTicketOrganizer(server, { status });

  await expect(bookTickets(await createGuest(server), concertId)).rejects.toMatchObject({ code: 'BOOKING_CLOSED' });
});

test.each([
  ['2030-03-20T23:59:00+09:00', 'open'],
  ['2030-03-21T00:00:00+09:00', 'closed'],
])('at %s, booking for a concert on 2030-03-20 is %s', async (time, status) => {
  const { concertId } = await createTicketOrganizer(server, { date: '2030-03-20' });
  server.clock.setTime(time);

  expect(await server.client.tickets.getAvailability({ concertId })).toMatchObject({ status });
});

test('a concert without a capacity offers no booking', async () => {
  const { concertId } = await createOrganizer(server);

  expect(await server.client.tickets.getAvailability({ concertId })).toMatchObject({ status: 'notOffered' });
});

test('cancelling with the code alone frees the seat', async () => {
  const { concertId } = await createTicketOrganizer(server, { capacity: 1 });
  const [{ code }] = await bookTickets(await createGuest(server), concertId);

  await server.client.tickets.cancel({ code });

  expect(await server.client.tickets.getAvailability({ concertId })).toMatchObject({
    status: 'open',
    remainingCount: 1,
  });
});

test('a checked-in ticket cannot be cancelled', async () => {
  const organizer = await createTicketOrganizer(server);
  const { code } = await issueTicket(organizer);
  await scanTicket(organizer, code);

  await expect(server.client.tickets.cancel({ code })).rejects.toMatchObject({ code: 'TICKET_ALREADY_USED' });
});

test("a user's list starts with the next concert and ends with past ones", async () => {
  const guest = await createGuest(server);
  server.clock.setTime('2030-01-01T12:00:00+09:00');
  for (const date of ['2030-03-01', '2030-05-01', '2030-04-01']) {
    await bookTickets(guest, (await createTicketOrganizer(server, { date })).concertId);
  }
  server.clock.setTime('2030-03-02T12:00:00+09:00');

  const tickets = await guest.client.tickets.listMine();

  expect(tickets.map((ticket) => ticket.concert.date)).toEqual(['2030-04-01', '2030-05-01', '2030-03-01']);
});

test("adds only the named ticket to the user's list", async () => {
  const organizer = await createTicketOrganizer(server);
  const { code } = await issueTicket(organizer);
  await issueTicket(organizer);
  const { client } = await createGuest(server);

  await client.tickets.addMine({ codes: [code] });

  expect(await client.tickets.listMine()).toMatchObject([{ code }]);
});

test("adding a ticket to one's list never takes it from another user", async () => {
  const { concertId } = await createTicketOrganizer(server);
  const owner = await createGuest(server);
  const companion = await createGuest(server);
  const [{ code }] = await bookTickets(owner, concertId);

  await companion.client.tickets.addMine({ codes: [code] });

  expect(await owner.client.tickets.listMine()).toMatchObject([{ code }]);
  expect(await companion.client.tickets.listMine()).toEqual([]);
});

test("only the guest's own tickets move to the account on sign-in", async () => {
  const { concertId } = await createTicketOrganizer(server);
  await bookTickets(await createGuest(server), concertId);
  const guest = await createGuest(server);
  const user = await createUser(server);
  const [{ code }] = await bookTickets(guest, concertId);

  const { challengeId } = await guest.client.auth.requestSignInCode({ email: user.email, locale: 'ja' });
  await guest.client.auth.verifyCode({ challengeId, code: await readMailedCode(server) });

  expect(await user.client.tickets.listMine()).toMatchObject([{ code }]);
});
