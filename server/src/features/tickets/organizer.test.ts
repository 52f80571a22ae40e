import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@wind-band/contract/fields';
import { getOrganizerFilePath } from '@wind-band/contract/organizers';
import { createOrganizer, type TestOrganizer } from '../../../../test/factories/organizers';
import { expirePlan } from '../../../../test/factories/plans';
import {
  bookTickets,
  createDoorInvitation,
  createTicketOrganizer,
  getTicketOverview,
  issueTicket,
  scanTicket,
} from '../../../../test/factories/tickets';
import { createGuest, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

function issueTickets({ client, concertId }: TestOrganizer, holderNames: string[], requestId = randomUUID()) {
  return client.tickets.issue({ concertId, requestId, holderNames });
}

function saveCapacity({ client, concertId }: TestOrganizer, capacity: number) {
  return client.tickets.saveSettings({ concertId, capacity, maxPartySize: 4 });
}

async function listHolderNames({ client, concertId }: TestOrganizer, searchText?: string) {
  return (await client.tickets.listIssued({ concertId, searchText })).items.map((ticket) => ticket.holderName);
}

test('the capacity cannot drop below the tickets issued', async () => {
  const organizer = await createTicketOrganizer(server, { capacity: 10 });
  await issueTickets(organizer, ['青木', '石田', '上野']);

  await expect(saveCapacity(organizer, 2)).rejects.toMatchObject({ code: 'CAPACITY_BELOW_ISSUED' });
  expect((await getTicketOverview(organizer)).settings).toMatchObject({ capacity: 10 });
});

test('lowering the capacity during bookings never leaves more tickets than seats', async () => {
  const organizer = await createTicketOrganizer(server, { capacity: 30 });
  const guest = await createGuest(server);

  await Promise.allSettled([
    saveCapacity(organizer, 5),
    ...Array.from({ length: 20 }, () => bookTickets(guest, organizer.concertId)),
  ]);

  const { issuedCount, settings } = await getTicketOverview(organizer);
  expect(issuedCount).toBeLessThanOrEqual(settings.capacity);
});

test('named tickets and bookings share the capacity', async () => {
  const organizer = await createTicketOrganizer(server, { capacity: 3 });
  await bookTickets(await createGuest(server), organizer.concertId, { partySize: 2 });

  await expect(issueTickets(organizer, ['青木', '石田'])).rejects.toMatchObject({ code: 'NOT_ENOUGH_SEATS' });
});

test.each([
  ['nothing', ['青木'], ['青木']],
  ['another name', ['青木', '石田'], ['石田', '青木']],
  ['the same name again', ['青木', '青木'], ['青木', '青木']],
])('a retried list to which %s was added has one ticket per line', async (_description, holderNames, expectedNames) => {
  const organizer = await createTicketOrganizer(server);
  const requestId = randomUUID();
  await issueTickets(organizer, ['青木'], requestId);

  await issueTickets(organizer, holderNames, requestId);

  expect(await listHolderNames(organizer)).toEqual(expectedNames);
});

test('counts issued and checked-in tickets without the cancelled ones', async () => {
  const organizer = await createTicketOrganizer(server);
  const [usedTicket, cancelledTicket] = await bookTickets(organizer, organizer.concertId, { partySize: 3 });

  await scanTicket(organizer, usedTicket.code);
  await organizer.client.tickets.cancelIssued({ concertId: organizer.concertId, ticketId: cancelledTicket.id });

  expect(await getTicketOverview(organizer)).toMatchObject({ issuedCount: 2, checkedInCount: 1 });
});

test.each([
  ['高橋健', '髙橋 健一'],
  ['さくら', '木下 サクラ'],
  ['２', '木下 サクラ'],
])('searching for %s finds %s', async (searchText, expectedName) => {
  const organizer = await createTicketOrganizer(server);
  await issueTickets(organizer, ['髙橋 健一', '木下 サクラ']);

  expect(await listHolderNames(organizer, searchText)).toEqual([expectedName]);
});

test('a new list issues a second ticket under a name that has one', async () => {
  const organizer = await createTicketOrganizer(server);
  await issueTickets(organizer, ['青木']);

  await issueTickets(organizer, ['青木']);

  expect(await listHolderNames(organizer)).toEqual(['青木', '青木']);
});

test('a retried list issues a cancelled name again', async () => {
  const organizer = await createTicketOrganizer(server);
  const requestId = randomUUID();
  await issueTickets(organizer, ['青木'], requestId);
  await server.database.updateTable('ticket').set({ cancelledAt: new Date() }).execute();

  await issueTickets(organizer, ['青木'], requestId);

  expect(await getTicketOverview(organizer)).toMatchObject({ issuedCount: 1 });
});

test('the second page of the list holds the first ticket', async () => {
  const { client, concertId } = await createTicketOrganizer(server);
  await issueTickets({ client, concertId }, Array(PAGE_SIZE + 1).fill('青木'));

  const { nextCursor: cursor } = await client.tickets.listIssued({ concertId });

  expect((await client.tickets.listIssued({ concertId, cursor })).items).toMatchObject([{ serialNumber: 1 }]);
});

describe("another concert's", () => {
  let organizer;
  let otherOrganizer;

  beforeEach(async () => {
    otherOrganizer = await createTicketOrganizer(server, { capacity: 1 });
    organizer = await createTicketOrganizer(server);
  });

  test('tickets are not listed', async () => {
    await issueTicket(otherOrganizer);

    expect(await listHolderNames(organizer)).toEqual([]);
  });

  test('tickets are not in the overview', async () => {
    await issueTicket(otherOrganizer);

    expect(await getTicketOverview(organizer)).toMatchObject({ issuedCount: 0, pdfRanges: [] });
  });

  test('tickets are not in the PDF', async () => {
    await issueTicket(otherOrganizer);

    const response = await fetch(server.url + getOrganizerFilePath(organizer.concertId, 'tickets.pdf'), {
      headers: { authorization: `Bearer ${organizer.token}` },
    });

    expect(response.status).toBe(404);
  });

  test('invitations are not listed', async () => {
    await createDoorInvitation(otherOrganizer);

    expect(await organizer.client.tickets.listInvitations({ concertId: organizer.concertId })).toEqual([]);
  });

  test('settings are not in the overview', async () => {
    expect((await getTicketOverview(organizer)).settings).toMatchObject({ capacity: 100 });
  });

  test('capacity does not apply', async () => {
    await issueTickets(organizer, ['青木', '石田']);

    expect(await getTicketOverview(organizer)).toMatchObject({ issuedCount: 2 });
  });

  test('booking stays open when this one closes', async () => {
    await organizer.client.tickets.closeBooking({ concertId: organizer.concertId });

    expect((await getTicketOverview(otherOrganizer)).settings).toMatchObject({ isBookingOpen: true });
  });
});

const READ_AND_CLOSE_CALLS = {
  getOverview: getTicketOverview,
  listIssued: ({ client, concertId }) => client.tickets.listIssued({ concertId }),
  listInvitations: ({ client, concertId }) => client.tickets.listInvitations({ concertId }),
  closeBooking: ({ client, concertId }) => client.tickets.closeBooking({ concertId }),
  revokeInvitation: ({ client, concertId }) =>
    client.tickets.revokeInvitation({ concertId, invitationId: randomUUID() }),
};
const WRITE_CALLS = {
  saveSettings: (organizer) => saveCapacity(organizer, 5),
  openBooking: ({ client, concertId }) => client.tickets.openBooking({ concertId }),
  issue: issueTicket,
  cancelIssued: ({ client, concertId }) => client.tickets.cancelIssued({ concertId, ticketId: randomUUID() }),
  checkIn: (organizer) => scanTicket(organizer, ''),
  undoCheckIn: ({ client, concertId }) => client.tickets.undoCheckIn({ concertId, ticketId: randomUUID() }),
  createInvitation: createDoorInvitation,
};

test.each(Object.entries({ ...READ_AND_CLOSE_CALLS, ...WRITE_CALLS }))(
  '%s refuses another organizer',
  async (_name, callRoute) => {
    const { concertId } = await createTicketOrganizer(server);
    const { client } = await createOrganizer(server);

    await expect(callRoute({ client, concertId })).rejects.toMatchObject({ code: 'FORBIDDEN' });
  },
);

test.each(['cancelIssued', 'undoCheckIn'])(
  "%s cannot reach another's ticket through one's own concert",
  async (name) => {
    const ticket = await issueTicket(await createTicketOrganizer(server));
    const { client, concertId } = await createTicketOrganizer(server);

    await expect(client.tickets[name]({ concertId, ticketId: ticket.id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  },
);

test.each(['openBooking', 'issue', 'createInvitation'])('%s is refused until a capacity is set', async (name) => {
  await expect(WRITE_CALLS[name](await createOrganizer(server))).rejects.toMatchObject({ code: 'CONFLICT' });
});

test.each(Object.entries(WRITE_CALLS))('%s is refused after the plan expires', async (_name, callRoute) => {
  const organizer = await createTicketOrganizer(server);
  await expirePlan(server, organizer);

  await expect(callRoute(organizer)).rejects.toMatchObject({ code: 'PLAN_REQUIRED' });
});

test.each(Object.entries(READ_AND_CLOSE_CALLS))('%s works after the plan expires', async (_name, callRoute) => {
  const organizer = await createTicketOrganizer(server);
  await expirePlan(server, organizer);

  await expect(callRoute(organizer)).resolves.not.toThrow();
});

test("fans can book after the organizer's plan expires", async () => {
  const organizer = await createTicketOrganizer(server);
  await expirePlan(server, organizer);

  expect(await bookTickets(await createGuest(server), organizer.concertId)).toHaveLength(1);
});

test("deleting the organizer's account removes settings, tickets and invitations and keeps the concert", async () => {
  const organizer = await createTicketOrganizer(server);
  await bookTickets(await createGuest(server), organizer.concertId);
  await createDoorInvitation(organizer);

  await organizer.client.account.remove();

  for (const table of ['ticketSetting', 'ticket', 'doorInvitation']) {
    expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
  }
  expect(await server.database.selectFrom('concert').select('status').execute()).toEqual([{ status: 'published' }]);
});

test("deleting a holder's account removes their tickets, cancelled ones too", async () => {
  const organizer = await createTicketOrganizer(server);
  const holder = await createUser(server);
  const [{ code }] = await bookTickets(holder, organizer.concertId, { partySize: 2 });
  await holder.client.tickets.cancel({ code });

  await holder.client.account.remove();

  expect(await server.database.selectFrom('ticket').selectAll().execute()).toEqual([]);
});
