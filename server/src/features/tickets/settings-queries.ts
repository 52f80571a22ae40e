import type { TicketConcert, TicketSettings, TicketSettingsInput } from '@wind-band/contract/tickets';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';

/** Selects from the table `concert`. */
export const TICKET_CONCERT = sql<TicketConcert>`json_build_object(
  'id', concert.id,
  'groupName', (select name from band_group where band_group.id = concert.group_id),
  'title', concert.title,
  'date', concert.date,
  'startTime', concert.start_time,
  'venue', concert.venue,
  'admissionNote', concert.admission_note,
  'isPublished', concert.status = 'published',
  'isWithdrawn', concert.status in ('withdrawn', 'rejected')
)`.as('concert');

export interface ConcertTicketing {
  concert: TicketConcert;
  settings: TicketSettings | null;
}

const SETTINGS_COLUMNS = ['capacity', 'maxPartySize', 'isBookingOpen'] as const;

export function findConcertTicketing(database: Database, concertId: string): Promise<ConcertTicketing | undefined> {
  return database
    .selectFrom('concert')
    .select((builder) => [
      TICKET_CONCERT,
      jsonObjectFrom(
        builder.selectFrom('ticketSetting').select(SETTINGS_COLUMNS).whereRef('concertId', '=', 'concert.id'),
      ).as('settings'),
    ])
    .where('id', '=', concertId)
    .executeTakeFirst();
}

/** Until the transaction ends, no other request can issue a ticket for the concert or change its settings. */
export function lockSettings(transaction: Database, concertId: string): Promise<TicketSettings | undefined> {
  return transaction
    .selectFrom('ticketSetting')
    .select(SETTINGS_COLUMNS)
    .where('concertId', '=', concertId)
    .forUpdate()
    .executeTakeFirst();
}

/** Takes the same row lock as lockSettings. */
export async function upsertSettings(
  transaction: Database,
  { concertId, ...values }: TicketSettingsInput,
): Promise<void> {
  await transaction
    .insertInto('ticketSetting')
    .values({ concertId, ...values })
    .onConflict((conflict) => conflict.column('concertId').doUpdateSet(values))
    .execute();
}

/** Returns false if the concert has no settings. */
export async function updateBookingState(
  database: Database,
  concertId: string,
  isBookingOpen: boolean,
): Promise<boolean> {
  const result = await database
    .updateTable('ticketSetting')
    .set({ isBookingOpen })
    .where('concertId', '=', concertId)
    .executeTakeFirst();
  return result.numUpdatedRows === 1n;
}
