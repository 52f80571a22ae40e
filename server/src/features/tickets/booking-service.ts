import type {
  Booking,
  BookingAvailability,
  BookingInput,
  HeldTicket,
  Ticket,
  TicketConcert,
} from '@wind-band/contract/tickets';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { RequestContext, ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { HOUR_SECONDS, type RateLimit } from '../../http/rate-limiter';
import { generateSecretCode } from './codes';
import { findRetriedBooking, insertTicketBatch } from './issuance';
import { cancelUnusedTickets, countTickets, findHeldTicket, listBookingTickets } from './queries';
import { findConcertTicketing, lockSettings, type ConcertTicketing } from './settings-queries';

/** Counted per concert. It is high enough for a class that books from one school network. */
export const BOOKINGS_PER_ADDRESS: RateLimit = {
  name: 'bookings_per_address',
  maxCount: 60,
  windowSeconds: HOUR_SECONDS,
};

export function isConcertBookable(concert: TicketConcert, now: Date): boolean {
  return concert.isPublished && concert.date >= getTokyoDate(now);
}

export async function getConcertTicketing(database: Database, concertId: string): Promise<ConcertTicketing> {
  const ticketing = await findConcertTicketing(database, concertId);
  if (ticketing === undefined) throw new ApiError('NOT_FOUND', `concertId=${concertId} does not exist`);
  return ticketing;
}

export async function getBookingAvailability(
  { database, clock }: ServerContext,
  concertId: string,
): Promise<BookingAvailability> {
  const ticketing = await findConcertTicketing(database, concertId);
  if (!ticketing?.concert.isPublished || ticketing.settings === null) {
    return { status: 'notOffered', remainingCount: 0, maxPartySize: 0 };
  }
  const { concert, settings } = ticketing;
  if (!settings.isBookingOpen || !isConcertBookable(concert, clock.getCurrentTime())) {
    return { status: 'closed', remainingCount: 0, maxPartySize: 0 };
  }

  const remainingCount = settings.capacity - (await countTickets(database, concertId)).issuedCount;
  return {
    status: remainingCount > 0 ? 'open' : 'soldOut',
    remainingCount,
    maxPartySize: Math.min(settings.maxPartySize, remainingCount),
  };
}

/** Issues one ticket per person of the party. `userId` is null for a booking from the web page. */
export async function bookTickets(
  context: RequestContext,
  input: BookingInput,
  userId: string | null,
): Promise<Booking> {
  const { concertId, requestId, holderName, partySize } = input;
  const { concert } = await getConcertTicketing(context.database, concertId);
  await context.rateLimiter.consume(BOOKINGS_PER_ADDRESS, `${concertId} ${context.clientAddress}`);

  return context.database.transaction().execute(async (transaction) => {
    const settings = await lockSettings(transaction, concertId);

    const retriedBooking = await findRetriedBooking(transaction, input);
    if (retriedBooking !== undefined) return retriedBooking;

    if (!settings?.isBookingOpen || !isConcertBookable(concert, context.clock.getCurrentTime())) {
      throw new ApiError('BOOKING_CLOSED', `concertId=${concertId} is not open for booking`);
    }
    if (partySize > settings.maxPartySize) {
      throw new ApiError('PARTY_TOO_LARGE', `partySize=${partySize} exceeds maxPartySize=${settings.maxPartySize}`);
    }

    const bookingCode = generateSecretCode();
    const holderNames = Array.from({ length: partySize }, () => holderName);
    await insertTicketBatch(transaction, { concertId, requestId, bookingCode, userId, holderNames }, settings.capacity);
    return { bookingCode };
  });
}

export async function getHeldTicket(database: Database, code: string): Promise<HeldTicket> {
  const ticket = await findHeldTicket(database, code);
  if (ticket === undefined) throw new ApiError('NOT_FOUND', 'no ticket has this code');
  return ticket;
}

export async function getBookingTickets(
  database: Database,
  bookingCode: string,
): Promise<[HeldTicket, ...HeldTicket[]]> {
  const [firstTicket, ...otherTickets] = await listBookingTickets(database, bookingCode);
  if (firstTicket === undefined) throw new ApiError('NOT_FOUND', 'no ticket has this bookingCode');
  return [firstTicket, ...otherTickets];
}

export async function cancelTicket({ database, clock }: ServerContext, ticket: Ticket): Promise<void> {
  const cancelledCount = await cancelUnusedTickets(database, [ticket], clock.getCurrentTime());
  if (cancelledCount === 0) throw new ApiError('TICKET_ALREADY_USED', `ticketId=${ticket.id} is checked in`);
}
