import type { Booking, BookingInput } from '@wind-band/contract/tickets';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { normalizeSearchText } from '../groups/search-text';
import { generateSecretCode } from './codes';
import { countTickets } from './queries';

interface RequestKey {
  concertId: string;
  requestId: string;
}

interface TicketBatch extends RequestKey {
  /** One name per seat. */
  holderNames: string[];
  bookingCode: string | null;
  userId: string | null;
}

/** Lists the names on the uncancelled tickets that earlier submissions of the same form issued. */
export async function listIssuedNames(transaction: Database, { concertId, requestId }: RequestKey): Promise<string[]> {
  const tickets = await transaction
    .selectFrom('ticket')
    .select('holderName')
    .where('concertId', '=', concertId)
    .where('requestId', '=', requestId)
    .where('cancelledAt', 'is', null)
    .execute();
  return tickets.map((ticket) => ticket.holderName);
}

/**
 * Returns the uncancelled booking that the same input made earlier. A browser's back button restores a submitted form
 * with its requestId, so a form with another name or party size is not a retry.
 */
export function findRetriedBooking(transaction: Database, input: BookingInput): Promise<Booking | undefined> {
  return transaction
    .selectFrom('ticket')
    .select('bookingCode')
    .where('concertId', '=', input.concertId)
    .where('requestId', '=', input.requestId)
    .where('holderName', '=', input.holderName)
    .where('bookingCode', 'is not', null)
    .groupBy('bookingCode')
    .having(sql<boolean>`count(*) = ${input.partySize} and bool_or(cancelled_at is null)`)
    .$narrowType<{ bookingCode: NotNull }>()
    .executeTakeFirst();
}

/** Issues the whole batch or throws NOT_ENOUGH_SEATS. The transaction must hold the lock of lockSettings. */
export async function insertTicketBatch(transaction: Database, batch: TicketBatch, capacity: number): Promise<void> {
  const { holderNames, ...values } = batch;
  const remainingCount = capacity - (await countTickets(transaction, batch.concertId)).issuedCount;
  if (holderNames.length > remainingCount) {
    throw new ApiError(
      'NOT_ENOUGH_SEATS',
      `ticketCount=${holderNames.length} exceeds remainingCount=${remainingCount}`,
    );
  }

  const { lastSerialNumber } = await transaction
    .selectFrom('ticket')
    .select(({ fn }) => fn.max<number | null>('serialNumber').as('lastSerialNumber'))
    .where('concertId', '=', batch.concertId)
    .executeTakeFirstOrThrow();
  const rows = holderNames.map((holderName, holderIndex) => ({
    ...values,
    holderName,
    searchText: normalizeSearchText(holderName),
    serialNumber: (lastSerialNumber ?? 0) + holderIndex + 1,
    code: generateSecretCode(),
  }));
  await transaction.insertInto('ticket').values(rows).execute();
}
