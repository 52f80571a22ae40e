import {
  MAX_PDF_TICKET_COUNT,
  type SerialNumberRange,
  type Ticket,
  type TicketPdfInput,
} from '@wind-band/contract/tickets';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { TICKET_COLUMNS } from './queries';

/** A range starts at a fixed serial number, so a cancellation between two downloads moves no ticket to another PDF. */
export function listPdfRanges(database: Database, concertId: string): Promise<SerialNumberRange[]> {
  return database
    .selectFrom('ticket')
    .select(({ fn }) => [
      sql<number>`serial_number - (serial_number - 1) % ${MAX_PDF_TICKET_COUNT}`.as('first'),
      fn.max('serialNumber').as('last'),
    ])
    .where('concertId', '=', concertId)
    .where('cancelledAt', 'is', null)
    .groupBy('first')
    .orderBy('first')
    .execute();
}

export function listPdfTickets(database: Database, { concertId, first }: TicketPdfInput): Promise<Ticket[]> {
  return database
    .selectFrom('ticket')
    .select(TICKET_COLUMNS)
    .where('concertId', '=', concertId)
    .where('cancelledAt', 'is', null)
    .where('serialNumber', '>=', first)
    .where('serialNumber', '<', first + MAX_PDF_TICKET_COUNT)
    .orderBy('serialNumber')
    .execute();
}
