import { oc } from '@orpc/contract';
import { ConcertReference } from './concerts';
import { Cursor, Id, Integer, NoContent, Text, Timestamp } from './fields';
import { SearchText } from './groups';
import { type } from './schema';
import { addDays, getTokyoDate } from './tokyo-time';

export const MAX_CAPACITY = 3000;
export const MAX_PARTY_SIZE = 10;
export const MAX_HOLDER_NAME_LENGTH = 50;
export const MAX_HOLDER_NAME_COUNT = 500;
export const MAX_OWN_TICKET_COUNT = 200;
export const MAX_PDF_TICKET_COUNT = 500;
export const MAX_DOOR_INVITATION_COUNT = 30;
export const MAX_SCANNED_TEXT_LENGTH = 500;
const MAX_DOOR_LABEL_LENGTH = 30;

export const TICKETS_ERRORS = {
  BOOKING_CLOSED: 409,
  NOT_ENOUGH_SEATS: 409,
  PARTY_TOO_LARGE: 409,
  CAPACITY_BELOW_ISSUED: 409,
  TICKET_ALREADY_USED: 409,
  DOOR_INVITATION_LIMIT_EXCEEDED: 409,
  DOOR_INVITATION_INVALID: 403,
} as const;

/** The secret in the link of a ticket, a booking or a door invitation: 128 random bits in hexadecimal. */
export const SecretCode = type(/^[0-9a-f]{32}$/);

/** Returns the address of a ticket's page, which is also the text of its QR code. */
export function buildTicketUrl(origin: string, code: string): string {
  return `${origin}/tickets/${code}`;
}

export const HolderName = Text.to(`1 <= string <= ${MAX_HOLDER_NAME_LENGTH}`);

/** A concert in review is neither published nor withdrawn. */
const TicketConcert = type({
  id: 'string',
  groupName: 'string | null',
  title: 'string',
  date: 'string',
  startTime: 'string | null',
  venue: 'string',
  admissionNote: 'string',
  isPublished: 'boolean',
  isWithdrawn: 'boolean',
});
export type TicketConcert = typeof TicketConcert.infer;

const Ticket = type({
  id: 'string',
  serialNumber: 'number',
  code: 'string',
  holderName: 'string',
  checkedInAt: Timestamp.or('null'),
  cancelledAt: Timestamp.or('null'),
});
export type Ticket = typeof Ticket.infer;

export function isTicketUnused(ticket: Ticket): boolean {
  return ticket.checkedInAt === null && ticket.cancelledAt === null;
}

/** A ticket as its holder sees it. `hasOwner` is true once it is in a user's list of tickets. */
const HeldTicket = Ticket.merge({ concert: TicketConcert, hasOwner: 'boolean' });
export type HeldTicket = typeof HeldTicket.infer;

const BookingAvailability = type({
  status: "'notOffered' | 'open' | 'soldOut' | 'closed'",
  remainingCount: 'number',
  /** The organizer's maximum, or the remaining seats if there are fewer. */
  maxPartySize: 'number',
});
export type BookingAvailability = typeof BookingAvailability.infer;

const PartySize = Integer.to(`1 <= number.integer <= ${MAX_PARTY_SIZE}`);

export const BookingInput = type({ concertId: Id, requestId: Id, holderName: HolderName, partySize: PartySize });
export type BookingInput = typeof BookingInput.infer;

const Booking = type({ bookingCode: 'string' });
export type Booking = typeof Booking.infer;

export const TicketSettingsInput = type({
  concertId: Id,
  capacity: Integer.to(`1 <= number.integer <= ${MAX_CAPACITY}`),
  maxPartySize: PartySize,
});
export type TicketSettingsInput = typeof TicketSettingsInput.infer;

const TicketSettings = type({ capacity: 'number', maxPartySize: 'number', isBookingOpen: 'boolean' });
export type TicketSettings = typeof TicketSettings.infer;

const SerialNumberRange = type({ first: 'number', last: 'number' });
export type SerialNumberRange = typeof SerialNumberRange.infer;

/** The PDF holds the uncancelled tickets among the MAX_PDF_TICKET_COUNT serial numbers from `first` on. */
export const TicketPdfInput = type({ concertId: Id, first: Integer.to('number.integer >= 1') });
export type TicketPdfInput = typeof TicketPdfInput.infer;

/** `settings` is null until the organizer sets a capacity. The counts leave out cancelled tickets. */
const TicketOverview = type({
  settings: TicketSettings.or('null'),
  isConcertBookable: 'boolean',
  issuedCount: 'number',
  checkedInCount: 'number',
  /** The ranges of serial numbers that fill one PDF each. */
  pdfRanges: SerialNumberRange.array(),
});
export type TicketOverview = typeof TicketOverview.infer;

const TicketIssueInput = type({
  concertId: Id,
  requestId: Id,
  holderNames: HolderName.array().atLeastLength(1).atMostLength(MAX_HOLDER_NAME_COUNT),
});
export type TicketIssueInput = typeof TicketIssueInput.infer;

/** `scannedText` is a ticket's URL or its code. A retry repeats `scanId` and gets the first attempt's result. */
const Scan = type({ scanId: Id, scannedText: `string <= ${MAX_SCANNED_TEXT_LENGTH}` });
export type Scan = typeof Scan.infer;

/** `ticket` is null unless the code belongs to the concert being checked in. */
const ScanResult = type({
  status: "'checkedIn' | 'alreadyCheckedIn' | 'cancelled' | 'otherConcert' | 'unknown'",
  ticket: Ticket.or('null'),
});
export type ScanResult = typeof ScanResult.infer;

export const DoorInvitationInput = type({
  concertId: Id,
  invitationId: Id,
  label: Text.to(`1 <= string <= ${MAX_DOOR_LABEL_LENGTH}`),
});
export type DoorInvitationInput = typeof DoorInvitationInput.infer;

const DoorInvitation = type({ id: 'string', code: 'string', label: 'string', expiresAt: Timestamp });
export type DoorInvitation = typeof DoorInvitation.infer;

const DoorAssignment = type({ label: 'string', expiresAt: Timestamp, concert: TicketConcert });
export type DoorAssignment = typeof DoorAssignment.infer;

/** An invitation expires at midnight in Asia/Tokyo. Returns the date that ends then. */
export function getLastValidDate({ expiresAt }: DoorInvitation | DoorAssignment): string {
  return addDays(getTokyoDate(new Date(expiresAt)), -1);
}

const TicketKey = type({ concertId: Id, ticketId: Id });
export type TicketKey = typeof TicketKey.infer;
const TicketCodeKey = type({ code: SecretCode });
const InvitationCodeKey = type({ invitationCode: SecretCode });

const ORGANIZER_PATH = '/organizer/concerts/{concertId}';

const audienceContract = {
  getAvailability: oc
    .route({ method: 'GET', path: '/public/concerts/{concertId}/booking' })
    .input(ConcertReference)
    .output(BookingAvailability),
  book: oc.route({ method: 'POST', path: '/me/bookings' }).input(BookingInput).output(Booking),
  getBooking: oc
    .route({ method: 'GET', path: '/bookings/{bookingCode}' })
    .input(type({ bookingCode: SecretCode }))
    .output(HeldTicket.array()),
  listMine: oc.route({ method: 'GET', path: '/me/tickets' }).output(HeldTicket.array()),
  addMine: oc
    .route({ method: 'POST', path: '/me/tickets' })
    .input(type({ codes: SecretCode.array().atLeastLength(1).atMostLength(MAX_PARTY_SIZE) }))
    .output(NoContent),
  get: oc.route({ method: 'GET', path: '/tickets/{code}' }).input(TicketCodeKey).output(HeldTicket),
  cancel: oc.route({ method: 'POST', path: '/tickets/{code}/cancel' }).input(TicketCodeKey).output(NoContent),
};

const organizerContract = {
  getOverview: oc
    .route({ method: 'GET', path: `${ORGANIZER_PATH}/ticket-overview` })
    .input(ConcertReference)
    .output(TicketOverview),
  saveSettings: oc
    .route({ method: 'PUT', path: `${ORGANIZER_PATH}/ticket-settings` })
    .input(TicketSettingsInput)
    .output(NoContent),
  openBooking: oc
    .route({ method: 'POST', path: `${ORGANIZER_PATH}/booking/open` })
    .input(ConcertReference)
    .output(NoContent),
  closeBooking: oc
    .route({ method: 'POST', path: `${ORGANIZER_PATH}/booking/close` })
    .input(ConcertReference)
    .output(NoContent),
  issue: oc
    .route({ method: 'POST', path: `${ORGANIZER_PATH}/tickets` })
    .input(TicketIssueInput)
    .output(NoContent),
  listIssued: oc
    .route({ method: 'GET', path: `${ORGANIZER_PATH}/tickets` })
    .input(ConcertReference.merge({ 'searchText?': SearchText, 'cursor?': Cursor }))
    .output(type({ items: Ticket.array(), nextCursor: 'string | null' })),
  cancelIssued: oc
    .route({ method: 'POST', path: `${ORGANIZER_PATH}/tickets/{ticketId}/cancel` })
    .input(TicketKey)
    .output(NoContent),
  checkIn: oc
    .route({ method: 'POST', path: `${ORGANIZER_PATH}/check-ins` })
    .input(ConcertReference.merge(Scan))
    .output(ScanResult),
  undoCheckIn: oc
    .route({ method: 'DELETE', path: `${ORGANIZER_PATH}/check-ins/{ticketId}` })
    .input(TicketKey)
    .output(NoContent),
  listInvitations: oc
    .route({ method: 'GET', path: `${ORGANIZER_PATH}/door-invitations` })
    .input(ConcertReference)
    .output(DoorInvitation.array()),
  createInvitation: oc
    .route({ method: 'PUT', path: `${ORGANIZER_PATH}/door-invitations/{invitationId}` })
    .input(DoorInvitationInput)
    .output(NoContent),
  revokeInvitation: oc
    .route({ method: 'DELETE', path: `${ORGANIZER_PATH}/door-invitations/{invitationId}` })
    .input(ConcertReference.merge({ invitationId: Id }))
    .output(NoContent),
};

const doorContract = {
  getDoorAssignment: oc
    .route({ method: 'GET', path: '/door/{invitationCode}' })
    .input(InvitationCodeKey)
    .output(DoorAssignment),
  checkInAtDoor: oc
    .route({ method: 'POST', path: '/door/{invitationCode}/check-ins' })
    .input(InvitationCodeKey.merge(Scan))
    .output(ScanResult),
};

export const ticketsContract = { ...audienceContract, ...organizerContract, ...doorContract };
