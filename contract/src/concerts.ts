import { oc } from '@orpc/contract';
import { CalendarDate, Cursor, Id, NoContent, NullableText, Revision, Text, Timestamp } from './fields';
import { GroupSummary, SearchText } from './groups';
import { Image } from './media';
import { Prefecture } from './prefectures';
import { RejectionReason } from './review';
import { type } from './schema';
import { HOUR_MS } from './tokyo-time';

export const MAX_CONCERT_TEXT_LENGTH = 200;
export const MAX_ADMISSION_NOTE_LENGTH = 500;
export const MAX_DAILY_FLYER_COUNT = 30;

/** A search ignores the words after these. */
export const MAX_CONCERT_SEARCH_WORD_COUNT = 8;

export const CONCERTS_ERRORS = { CONCERT_ALREADY_REVIEWED: 409, CONCERT_REVISION_STALE: 409 } as const;

export const CONCERT_TYPES = ['regular', 'festival', 'parade', 'other'] as const;
export const ConcertType = type.enumerated(...CONCERT_TYPES);
export type ConcertType = typeof ConcertType.infer;

export const ConcertStatus = type("'submitted' | 'published' | 'rejected' | 'withdrawn'");
export type ConcertStatus = typeof ConcertStatus.infer;

/** A time in Asia/Tokyo, as HH:MM. */
export const TimeOfDay = type(/^([01]\d|2[0-3]):[0-5]\d$/);

export const Concert = type({
  id: Id,
  group: GroupSummary.or('null'),
  title: 'string',
  type: ConcertType,
  date: 'string',
  startTime: 'string | null',
  venue: 'string',
  prefecture: Prefecture,
  admissionNote: 'string',
  flyer: Image.or('null'),
  status: ConcertStatus,
  hasOrganizer: 'boolean',
  revision: 'number',
});
export type Concert = typeof Concert.infer;

/** A concert as it was sent for review. A photographed flyer can lack every field but the image. */
export const ConcertSubmission = Concert.merge({
  date: 'string | null',
  prefecture: Prefecture.or('null'),
  submitterName: 'string | null',
  createdAt: Timestamp,
});
export type ConcertSubmission = typeof ConcertSubmission.infer;

export const ConcertFields = type({
  groupId: Id.or('null'),
  title: Text.to(`1 <= string <= ${MAX_CONCERT_TEXT_LENGTH}`),
  type: ConcertType,
  date: CalendarDate,
  startTime: NullableText.to(TimeOfDay.or('null')),
  venue: Text.to(`1 <= string <= ${MAX_CONCERT_TEXT_LENGTH}`),
  prefecture: Prefecture,
  admissionNote: Text.to(`string <= ${MAX_ADMISSION_NOTE_LENGTH}`),
  flyerMediaId: Id.or('null'),
});
export type ConcertFields = typeof ConcertFields.infer;

export const ConcertInput = ConcertFields.merge({
  /** Chosen by the client for a new concert, so that a retried request cannot create a second one. */
  concertId: Id,
  /** The revision that the form was filled from, or 0 for a new concert. */
  expectedRevision: Revision,
});
export type ConcertInput = typeof ConcertInput.infer;

/** `flyerMediaId` is the photo as the editor left it, who may have removed or replaced it. */
export const FlyerAttachmentInput = type({ concertId: Id, existingConcertId: Id, flyerMediaId: Id.or('null') });
export type FlyerAttachmentInput = typeof FlyerAttachmentInput.infer;

/** A photographed flyer. Its title, date and venue can be empty. */
export const FlyerInput = type({
  concertId: Id,
  flyerMediaId: Id,
  title: Text.to(`string <= ${MAX_CONCERT_TEXT_LENGTH}`),
  date: NullableText.to(CalendarDate.or('null')),
  venue: Text.to(`string <= ${MAX_CONCERT_TEXT_LENGTH}`),
});
export type FlyerInput = typeof FlyerInput.infer;

export const ConcertFilters = type({
  /** The first date listed. The default is today. */
  'startDate?': CalendarDate,
  /** The last date listed. */
  'endDate?': CalendarDate,
  /** Words that must each occur in the venue, the title, the prefecture or the group's name. */
  'text?': SearchText,
  'prefecture?': Prefecture,
  'type?': ConcertType,
  'groupId?': Id,
});
export type ConcertFilters = typeof ConcertFilters.infer;

export const ConcertListInput = ConcertFilters.merge({ 'cursor?': Cursor });
export type ConcertListInput = typeof ConcertListInput.infer;

export const EditorConcertListInput = type({
  status: "'published' | 'withdrawn'",
  'text?': SearchText,
  'cursor?': Cursor,
});
export type EditorConcertListInput = typeof EditorConcertListInput.infer;

export const DuplicateSearchInput = FlyerInput.pick('concertId', 'title', 'venue').merge({
  date: CalendarDate,
  'groupId?': Id,
});
export type DuplicateSearchInput = typeof DuplicateSearchInput.infer;

export const ConcertReference = type({ concertId: Id });
const ConcertPage = type({ items: Concert.array(), nextCursor: 'string | null' });

const CALENDAR_EVENT_DURATION_MS = 2 * HOUR_MS;

/** Returns the period of a concert's calendar event. No end time is recorded, so the event lasts two hours. */
export function getConcertPeriod(date: string, startTime: string): { start: Date; end: Date } {
  const start = new Date(`${date}T${startTime}:00+09:00`);
  return { start, end: new Date(start.getTime() + CALENDAR_EVENT_DURATION_MS) };
}

export function formatCalendarTitle({ group, title }: Concert): string {
  return group === null ? title : `${group.name} ${title}`;
}

/** Returns the venue as a map or calendar searches for it. */
export function formatConcertLocation({ venue, prefecture }: Pick<Concert, 'venue' | 'prefecture'>): string {
  return `${prefecture} ${venue}`;
}

/** Returns the path of a published concert's iCalendar file. */
export function getConcertCalendarPath(concertId: string): string {
  return `/concerts/${concertId}/calendar.ics`;
}

/** Returns a link that opens the venue in Google Maps: in its app where installed, otherwise on the web. */
export function getVenueMapUrl(concert: Pick<Concert, 'venue' | 'prefecture'>): string {
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(formatConcertLocation(concert))}`;
}

export const concertsContract = {
  list: oc.route({ method: 'GET', path: '/public/concerts' }).input(ConcertListInput).output(ConcertPage),
  get: oc.route({ method: 'GET', path: '/public/concerts/{concertId}' }).input(ConcertReference).output(Concert),
  submitFlyer: oc.route({ method: 'PUT', path: '/me/flyers/{concertId}' }).input(FlyerInput).output(NoContent),
  listForEditor: oc
    .route({ method: 'GET', path: '/editor/concerts' })
    .input(EditorConcertListInput)
    .output(ConcertPage),
  getForEditor: oc
    .route({ method: 'GET', path: '/editor/concerts/{concertId}' })
    .input(ConcertReference)
    .output(ConcertSubmission),
  /** Publishes a new concert. An existing one keeps its status. */
  save: oc.route({ method: 'PUT', path: '/editor/concerts/{concertId}' }).input(ConcertInput).output(NoContent),
  withdraw: oc
    .route({ method: 'PUT', path: '/editor/concerts/{concertId}/withdrawal' })
    .input(ConcertReference)
    .output(NoContent),
  republish: oc
    .route({ method: 'DELETE', path: '/editor/concerts/{concertId}/withdrawal' })
    .input(ConcertReference)
    .output(NoContent),
  listDuplicates: oc
    .route({ method: 'GET', path: '/editor/concerts/{concertId}/duplicates' })
    .input(DuplicateSearchInput)
    .output(Concert.array()),
  /** Publishes a submitted concert with the transcribed fields. */
  accept: oc
    .route({ method: 'POST', path: '/editor/concerts/{concertId}/acceptance' })
    .input(ConcertInput)
    .output(NoContent),
  /** Accepts a photographed flyer for a concert that is already listed, and deletes the submitted concert. */
  attach: oc
    .route({ method: 'POST', path: '/editor/concerts/{concertId}/attachment' })
    .input(FlyerAttachmentInput)
    .output(NoContent),
  reject: oc
    .route({ method: 'POST', path: '/editor/concerts/{concertId}/rejection' })
    .input(ConcertReference.merge({ reason: RejectionReason }))
    .output(NoContent),
};
