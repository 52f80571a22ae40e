import type { Page } from '@wind-band/contract/fields';
import { MAX_OWN_TICKET_COUNT, type HeldTicket, type Ticket, type TicketKey } from '@wind-band/contract/tickets';
import { sql, type SelectQueryBuilder } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import type { DB } from '../../database/schema';
import { normalizeSearchText } from '../groups/search-text';
import { TICKET_CONCERT } from './settings-queries';

export const TICKET_COLUMNS = [
  'ticket.id',
  'serialNumber',
  'code',
  'holderName',
  'checkedInAt',
  'cancelledAt',
] as const;

interface TicketCounts {
  issuedCount: number;
  checkedInCount: number;
}

export function countTickets(database: Database, concertId: string): Promise<TicketCounts> {
  return database
    .selectFrom('ticket')
    .select(({ fn }) => [fn.countAll<number>().as('issuedCount'), fn.count<number>('checkedInAt').as('checkedInCount')])
    .where('concertId', '=', concertId)
    .where('cancelledAt', 'is', null)
    .executeTakeFirstOrThrow();
}

function selectHeldTickets(database: Database): SelectQueryBuilder<DB, 'ticket' | 'concert', HeldTicket> {
  return database
    .selectFrom('ticket')
    .innerJoin('concert', 'concert.id', 'ticket.concertId')
    .select([...TICKET_COLUMNS, TICKET_CONCERT, sql<boolean>`ticket.user_id is not null`.as('hasOwner')]);
}

export function findHeldTicket(database: Database, code: string): Promise<HeldTicket | undefined> {
  return selectHeldTickets(database).where('code', '=', code).executeTakeFirst();
}

export function listBookingTickets(database: Database, bookingCode: string): Promise<HeldTicket[]> {
  return selectHeldTickets(database).where('bookingCode', '=', bookingCode).orderBy('serialNumber').execute();
}

/** Lists tickets for concerts from `today` on, nearest first, then those for past concerts, latest first. */
export function listUserTickets(database: Database, userId: string, today: string): Promise<HeldTicket[]> {
  return selectHeldTickets(database)
    .where('ticket.userId', '=', userId)
    .orderBy(sql`concert.date < ${today}::date`)
    .orderBy(sql`abs(concert.date - ${today}::date)`)
    .orderBy('concert.id')
    .orderBy(sql`ticket.cancelled_at is not null`)
    .orderBy('serialNumber')
    .limit(MAX_OWN_TICKET_COUNT)
    .execute();
}

/** Gives the tickets that have no user to `userId`. */
export async function assignTickets(database: Database, codes: string[], userId: string): Promise<void> {
  await database.updateTable('ticket').set({ userId }).where('code', 'in', codes).where('userId', 'is', null).execute();
}

export interface IssuedTicketQuery {
  concertId: string;
  /** Part of a holder's name, or a whole serial number. */
  searchText?: string;
  cursor?: string;
}

/** Lists the newest ticket first. */
export async function searchTickets(database: Database, query: IssuedTicketQuery): Promise<Page<Ticket>> {
  const searchText = normalizeSearchText(query.searchText ?? '');
  const rows = await database
    .selectFrom('ticket')
    .select(TICKET_COLUMNS)
    .where('concertId', '=', query.concertId)
    .where(sql<boolean>`(strpos(search_text, ${searchText}) > 0 or serial_number::text = ${searchText})`)
    .where(isBelowCursor(['serialNumber'], query.cursor))
    .orderBy('serialNumber', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(rows, (row) => [row.serialNumber]);
}

export function findIssuedTicket(database: Database, { concertId, ticketId }: TicketKey): Promise<Ticket | undefined> {
  return database
    .selectFrom('ticket')
    .select(TICKET_COLUMNS)
    .where('id', '=', ticketId)
    .where('concertId', '=', concertId)
    .executeTakeFirst();
}

/** Cancels the tickets that are not checked in, and returns their count. An earlier cancellation keeps its time. */
export async function cancelUnusedTickets(database: Database, tickets: Ticket[], now: Date): Promise<number> {
  const result = await database
    .updateTable('ticket')
    .set({ cancelledAt: sql`coalesce(cancelled_at, ${now})` })
    .where('id', '=', matchAnyId(tickets.map((ticket) => ticket.id)))
    .where('checkedInAt', 'is', null)
    .executeTakeFirst();
  return Number(result.numUpdatedRows);
}
