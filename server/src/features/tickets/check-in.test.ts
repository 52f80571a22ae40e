import { randomUUID } from 'node:crypto';
import { buildTicketUrl, MAX_DOOR_INVITATION_COUNT } from '@wind-band/contract/tickets';
import fc from 'fast-check';
import { expirePlan } from '../../../../test/factories/plans';
import {
  createDoorInvitation,
  createTicketOrganizer,
  issueTicket,
  scanTicket,
} from '../../../../test/factories/tickets';
import { setUpTestServer } from '../../../../test/server/test-server';
import { parseTicketCode } from './codes';

const server = setUpTestServer();

async function createConcertWithTicket(concertValues = {}) {
  const organizer = await createTicketOrganizer(server, concertValues);
  return { organizer, ticket: await issueTicket(organizer), invitation: await createDoorInvitation(organizer) };
}

function scanAtDoor(invitation: { code: string }, scannedText: string) {
  return server.client.tickets.checkInAtDoor({ invitationCode: invitation.code, scanId: randomUUID(), scannedText });
}

test('a second scan reports the time of the first', async () => {
  const { organizer, ticket } = await createConcertWithTicket();
  server.clock.setTime('2030-03-20T04:35:00.000Z');
  await scanTicket(organizer, ticket.code);
  server.clock.setTime('2030-03-20T04:50:00.000Z');

  const result = await scanTicket(organizer, ticket.code);

  expect(result).toMatchObject({ status: 'alreadyCheckedIn', ticket: { checkedInAt: '2030-03-20T04:35:00.000Z' } });
});

test('50 simultaneous scans of one code give exactly one success', async () => {
  const { organizer, ticket } = await createConcertWithTicket();

  const results = await Promise.all(Array.from({ length: 50 }, () => scanTicket(organizer, ticket.code)));

  expect(results.map((result) => result.status).sort()).toEqual([...Array(49).fill('alreadyCheckedIn'), 'checkedIn']);
});

test.each([
  ['the organizer', ({ organizer, ticket }) => scanTicket(organizer, ticket.code)],
  ['door staff', ({ invitation, ticket }) => scanAtDoor(invitation, ticket.code)],
  ['the organizer of an unknown code', ({ organizer }) => scanTicket(organizer, '0'.repeat(32))],
])('a scan by %s takes at most 5 SQL statements', async (_description, sendScan) => {
  const concert = await createConcertWithTicket();

  const statements = await server.recordStatements(() => sendScan(concert));

  expect(statements.length).toBeLessThanOrEqual(5);
});

test('a retry with the same scanId succeeds again', async () => {
  const { organizer, ticket } = await createConcertWithTicket();
  const scanId = randomUUID();
  const firstResult = await scanTicket(organizer, ticket.code, scanId);

  expect(await scanTicket(organizer, ticket.code, scanId)).toEqual({ ...firstResult, status: 'checkedIn' });
});

test("another concert's ticket is reported without its holder and stays unused", async () => {
  const { ticket } = await createConcertWithTicket();

  const result = await scanTicket(await createTicketOrganizer(server), ticket.code);

  expect(result).toEqual({ status: 'otherConcert', ticket: null });
  expect(await server.client.tickets.get({ code: ticket.code })).toMatchObject({ checkedInAt: null });
});

test('a cancelled ticket is reported as cancelled', async () => {
  const { organizer, ticket } = await createConcertWithTicket();
  await server.client.tickets.cancel({ code: ticket.code });

  expect(await scanTicket(organizer, ticket.code)).toMatchObject({ status: 'cancelled' });
});

test.each(['', 'f'.repeat(32), 'https://example.com/menu', '\0'])('%j is an unknown code', async (scannedText) => {
  const { organizer } = await createConcertWithTicket();

  expect(await scanTicket(organizer, scannedText)).toEqual({ status: 'unknown', ticket: null });
});

test('parseTicketCode returns the code of every ticket URL', () => {
  fc.assert(
    fc.property(fc.domain(), fc.stringMatching(/^[0-9a-f]{32}$/), (domain, code) => {
      expect(parseTicketCode(buildTicketUrl(`https://${domain}`, code))).toBe(code);
    }),
    { seed: 1 },
  );
});

test('after an undo the ticket checks in again', async () => {
  const { organizer, ticket } = await createConcertWithTicket();
  await scanTicket(organizer, ticket.code);

  await organizer.client.tickets.undoCheckIn({ concertId: organizer.concertId, ticketId: ticket.id });

  expect(await scanTicket(organizer, ticket.code)).toMatchObject({ status: 'checkedIn' });
});

test('an undo leaves the other tickets checked in', async () => {
  const { organizer, ticket } = await createConcertWithTicket();
  const otherTicket = await issueTicket(organizer);
  await scanTicket(organizer, otherTicket.code);

  await organizer.client.tickets.undoCheckIn({ concertId: organizer.concertId, ticketId: ticket.id });

  expect(await scanTicket(organizer, otherTicket.code)).toMatchObject({ status: 'alreadyCheckedIn' });
});

test('an unknown invitation code does not scan', async () => {
  const { ticket } = await createConcertWithTicket();

  const response = scanAtDoor({ code: '0'.repeat(32) }, ticket.code);

  await expect(response).rejects.toMatchObject({ code: 'DOOR_INVITATION_INVALID' });
});

test("an invitation checks in without a token, even after the organizer's plan expires", async () => {
  const { organizer, ticket, invitation } = await createConcertWithTicket();
  await expirePlan(server, organizer);

  expect(await scanAtDoor(invitation, ticket.code)).toMatchObject({ status: 'checkedIn' });
});

test("an invitation does not check in another concert's ticket", async () => {
  const { invitation } = await createConcertWithTicket();
  const { ticket } = await createConcertWithTicket();

  expect(await scanAtDoor(invitation, ticket.code)).toEqual({ status: 'otherConcert', ticket: null });
});

test("an invitation expires at the end of the concert's date in Asia/Tokyo", async () => {
  server.clock.setTime('2030-03-01T12:00:00+09:00');
  const { ticket, invitation } = await createConcertWithTicket({ date: '2030-03-20' });

  server.clock.setTime('2030-03-20T23:59:59+09:00');
  expect(await scanAtDoor(invitation, ticket.code)).toMatchObject({ status: 'checkedIn' });
  server.clock.setTime('2030-03-21T00:00:00+09:00');
  await expect(scanAtDoor(invitation, ticket.code)).rejects.toMatchObject({ code: 'DOOR_INVITATION_INVALID' });
});

test('a retried request creates one invitation', async () => {
  const { client, concertId } = await createTicketOrganizer(server);
  const input = { concertId, invitationId: randomUUID(), label: '東口' };
  await client.tickets.createInvitation(input);

  await client.tickets.createInvitation(input);

  expect(await client.tickets.listInvitations({ concertId })).toHaveLength(1);
});

test('limits the invitations of one concert', async () => {
  const organizer = await createTicketOrganizer(server);
  await Promise.all(Array.from({ length: MAX_DOOR_INVITATION_COUNT }, () => createDoorInvitation(organizer)));

  await expect(createDoorInvitation(organizer)).rejects.toMatchObject({ code: 'DOOR_INVITATION_LIMIT_EXCEEDED' });
});

test('a revoked invitation no longer scans', async () => {
  const { organizer, ticket, invitation } = await createConcertWithTicket();

  await organizer.client.tickets.revokeInvitation({ concertId: organizer.concertId, invitationId: invitation.id });

  await expect(scanAtDoor(invitation, ticket.code)).rejects.toMatchObject({ code: 'DOOR_INVITATION_INVALID' });
});

test("revoking an invitation keeps the concert's others", async () => {
  const { organizer, ticket, invitation } = await createConcertWithTicket();
  const { id: invitationId } = await createDoorInvitation(organizer, '東口');

  await organizer.client.tickets.revokeInvitation({ concertId: organizer.concertId, invitationId });

  expect(await scanAtDoor(invitation, ticket.code)).toMatchObject({ status: 'checkedIn' });
});

test('an expired invitation is not listed', async () => {
  const { organizer, invitation } = await createConcertWithTicket();

  server.clock.setTime(invitation.expiresAt);

  expect(await organizer.client.tickets.listInvitations({ concertId: organizer.concertId })).toEqual([]);
});

test("an organizer cannot revoke another's invitation through their own concert", async () => {
  const { ticket, invitation } = await createConcertWithTicket();
  const { client, concertId } = await createTicketOrganizer(server);

  await client.tickets.revokeInvitation({ concertId, invitationId: invitation.id });

  expect(await scanAtDoor(invitation, ticket.code)).toMatchObject({ status: 'checkedIn' });
});

test('an invitation lasts until the new date of a postponed concert', async () => {
  server.clock.setTime('2030-03-01T12:00:00+09:00');
  const { ticket, invitation } = await createConcertWithTicket({ date: '2030-03-20' });

  await server.database.updateTable('concert').set({ date: '2030-04-10' }).execute();

  server.clock.setTime('2030-04-10T13:30:00+09:00');
  expect(await scanAtDoor(invitation, ticket.code)).toMatchObject({ status: 'checkedIn' });
});

test('an invitation for a past concert expires at the end of its creation date in Asia/Tokyo', async () => {
  server.clock.setTime('2030-03-21T00:30:00+09:00');

  const { invitation } = await createConcertWithTicket({ date: '2030-03-20' });

  expect(invitation.expiresAt).toBe('2030-03-21T15:00:00.000Z');
});
