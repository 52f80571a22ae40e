import type { Ticket, TicketKey } from '@wind-band/contract/tickets';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { TICKET_COLUMNS } from './queries';

interface CheckIn {
  concertId: string;
  code: string;
  scanId: string;
  checkedInAt: Date;
}

/**
 * Checks in the ticket unless it is cancelled or checked in, and returns its state afterwards. One statement decides
 * and reports, so the row lock orders simultaneous scans, cancellations and undos.
 */
export function recordCheckIn(
  database: Database,
  { concertId, code, scanId, checkedInAt }: CheckIn,
): Promise<(Ticket & { scanId: string | null }) | undefined> {
  const isUnused = sql`checked_in_at is null and cancelled_at is null`;
  return database
    .updateTable('ticket')
    .set({
      checkedInAt: sql`case when ${isUnused} then ${checkedInAt} else checked_in_at end`,
      scanId: sql`case when ${isUnused} then ${scanId} else scan_id end`,
    })
    .where('code', '=', code)
    .where('concertId', '=', concertId)
    .returning([...TICKET_COLUMNS, 'scanId'])
    .executeTakeFirst();
}

/** Returns false if the concert has no such ticket. */
export async function clearCheckIn(database: Database, { concertId, ticketId }: TicketKey): Promise<boolean> {
  const result = await database
    .updateTable('ticket')
    .set({ checkedInAt: null, scanId: null })
    .where('id', '=', ticketId)
    .where('concertId', '=', concertId)
    .executeTakeFirst();
  return result.numUpdatedRows === 1n;
}
