import { randomUUID } from 'node:crypto';
import type { HeldTicket, ScanResult, Ticket } from '@wind-band/contract/tickets';
import type { TestServer } from '../server/test-server';
import { createOrganizer, type TestOrganizer } from './organizers';
import type { TestUser } from './users';

/** Creates an organizer whose concert is open for booking. */
export async function createTicketOrganizer(
  server: TestServer,
  { capacity = 100, maxPartySize = 4, ...concertValues } = {},
): Promise<TestOrganizer> {
  const organizer = await createOrganizer(server, concertValues);
  const { client, concertId } = organizer;
  await client.tickets.saveSettings({ concertId, capacity, maxPartySize });
  await client.tickets.openBooking({ concertId });
  return organizer;
}

export async function issueTicket({ client, concertId }: TestOrganizer, holderName = '山田 花子'): Promise<Ticket> {
  await client.tickets.issue({ concertId, requestId: randomUUID(), holderNames: [holderName] });
  return (await client.tickets.listIssued({ concertId })).items[0];
}

export async function bookTickets(
  { client }: TestUser,
  concertId: string,
  { holderName = '佐藤 太郎', partySize = 1, requestId = randomUUID() } = {},
): Promise<HeldTicket[]> {
  return client.tickets.getBooking(await client.tickets.book({ concertId, requestId, holderName, partySize }));
}

export function scanTicket(
  { client, concertId }: TestOrganizer,
  scannedText: string,
  scanId = randomUUID(),
): Promise<ScanResult> {
  return client.tickets.checkIn({ concertId, scanId, scannedText });
}

export async function createDoorInvitation({ client, concertId }: TestOrganizer, label = '正面入口') {
  await client.tickets.createInvitation({ concertId, invitationId: randomUUID(), label });
  return (await client.tickets.listInvitations({ concertId })).at(-1);
}

export function getTicketOverview({ client, concertId }: TestOrganizer) {
  return client.tickets.getOverview({ concertId });
}
