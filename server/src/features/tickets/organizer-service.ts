import type { Page } from '@wind-band/contract/fields';
import {
  buildTicketUrl,
  type Ticket,
  type TicketIssueInput,
  type TicketKey,
  type TicketOverview,
  type TicketPdfInput,
  type TicketSettingsInput,
} from '@wind-band/contract/tickets';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { renderInChildProcess } from '../../rendering/renderer-process';
import { requireActiveOrganizer, requireOrganizer } from '../organizers/access';
import { cancelTicket, getConcertTicketing, isConcertBookable } from './booking-service';
import { insertTicketBatch, listIssuedNames } from './issuance';
import { listPdfRanges, listPdfTickets } from './pdf-queries';
import { countTickets, findIssuedTicket, searchTickets, type IssuedTicketQuery } from './queries';
import { lockSettings, updateBookingState, upsertSettings } from './settings-queries';
import type { TicketList } from './ticket-pdf';

export function createMissingSettingsError(concertId: string): ApiError {
  return new ApiError('CONFLICT', `concertId=${concertId} has no capacity; save the ticket settings first`);
}

export async function getTicketOverview(context: UserContext, concertId: string): Promise<TicketOverview> {
  await requireOrganizer(context, concertId);

  const { concert, settings } = await getConcertTicketing(context.database, concertId);
  return {
    settings,
    isConcertBookable: isConcertBookable(concert, context.clock.getCurrentTime()),
    pdfRanges: await listPdfRanges(context.database, concertId),
    ...(await countTickets(context.database, concertId)),
  };
}

export async function saveTicketSettings(context: UserContext, input: TicketSettingsInput): Promise<void> {
  await requireActiveOrganizer(context, input.concertId);

  await context.database.transaction().execute(async (transaction) => {
    await upsertSettings(transaction, input);
    const { issuedCount } = await countTickets(transaction, input.concertId);
    if (input.capacity < issuedCount) {
      throw new ApiError('CAPACITY_BELOW_ISSUED', `capacity=${input.capacity} is below issuedCount=${issuedCount}`);
    }
  });
}

export async function openBooking(context: UserContext, concertId: string): Promise<void> {
  await requireActiveOrganizer(context, concertId);
  const hasSettings = await updateBookingState(context.database, concertId, true);
  if (!hasSettings) throw createMissingSettingsError(concertId);
}

export async function closeBooking(context: UserContext, concertId: string): Promise<void> {
  await requireOrganizer(context, concertId);
  await updateBookingState(context.database, concertId, false);
}

/** Removes one occurrence of each of `issuedNames`. A list repeats a name to issue several tickets under it. */
function subtractNames(holderNames: string[], issuedNames: string[]): string[] {
  const remainingNames = [...holderNames];
  for (const issuedName of issuedNames) {
    const nameIndex = remainingNames.indexOf(issuedName);
    if (nameIndex !== -1) remainingNames.splice(nameIndex, 1);
  }
  return remainingNames;
}

export async function issueTickets(context: UserContext, input: TicketIssueInput): Promise<void> {
  await requireActiveOrganizer(context, input.concertId);

  await context.database.transaction().execute(async (transaction) => {
    const settings = await lockSettings(transaction, input.concertId);
    if (settings === undefined) throw createMissingSettingsError(input.concertId);

    // After a lost response, the organizer can add names before retrying.
    const holderNames = subtractNames(input.holderNames, await listIssuedNames(transaction, input));
    if (holderNames.length === 0) return;
    await insertTicketBatch(transaction, { ...input, holderNames, bookingCode: null, userId: null }, settings.capacity);
  });
}

export async function listIssuedTickets(context: UserContext, query: IssuedTicketQuery): Promise<Page<Ticket>> {
  await requireOrganizer(context, query.concertId);
  return searchTickets(context.database, query);
}

export async function cancelIssuedTicket(context: UserContext, key: TicketKey): Promise<void> {
  await requireActiveOrganizer(context, key.concertId);

  const ticket = await findIssuedTicket(context.database, key);
  if (ticket === undefined) {
    throw new ApiError('NOT_FOUND', `concertId=${key.concertId} has no ticketId=${key.ticketId}`);
  }
  await cancelTicket(context, ticket);
}

export async function exportTicketPdf(context: UserContext, input: TicketPdfInput): Promise<Buffer> {
  await requireOrganizer(context, input.concertId);

  const tickets = await listPdfTickets(context.database, input);
  if (tickets.length === 0) throw new ApiError('NOT_FOUND', `the range from first=${input.first} has no ticket`);

  const { concert } = await getConcertTicketing(context.database, input.concertId);
  return renderInChildProcess(context, 'ticket-list', {
    concert,
    tickets: tickets.map((ticket) => ({ ...ticket, url: buildTicketUrl(context.config.publicUrl, ticket.code) })),
  } satisfies TicketList);
}
