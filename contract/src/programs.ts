import { oc } from '@orpc/contract';
import { ConcertReference } from './concerts';
import { Id, NoContent, Revision, Text, type Locale } from './fields';
import { RejectionReason } from './review';
import { type } from './schema';

export const MAX_PROGRAM_ITEM_COUNT = 100;
export const MAX_PROGRAM_TITLE_LENGTH = 200;
export const MAX_PROGRAM_NOTES_LENGTH = 2000;
export const MAX_INSTRUMENT_COUNT = 40;
export const MAX_MEMBERS_PER_INSTRUMENT = 100;
export const MAX_PROGRAM_NAME_LENGTH = 50;
export const MAX_MEMBER_PASTE_LENGTH = 20000;

export const PROGRAMS_ERRORS = { PROGRAM_EMPTY: 400, PROGRAM_TAKEN_DOWN: 409 } as const;

const Credit = Text.to(`string <= ${MAX_PROGRAM_TITLE_LENGTH}`);
const Notes = Text.to(`string <= ${MAX_PROGRAM_NOTES_LENGTH}`);
const Name = Text.to(`1 <= string <= ${MAX_PROGRAM_NAME_LENGTH}`);

/** A `part` is a heading (第1部, 休憩) above the pieces that follow it; its composer and arranger are not shown. */
export const ProgramItem = type({
  kind: "'part' | 'piece'",
  title: Text.to(`1 <= string <= ${MAX_PROGRAM_TITLE_LENGTH}`),
  composer: Credit,
  arranger: Credit,
  notes: Notes,
});
export type ProgramItem = typeof ProgramItem.infer;

export const MemberNames = Name.array().atLeastLength(1).atMostLength(MAX_MEMBERS_PER_INSTRUMENT);

export const InstrumentSection = type({ instrument: Name, names: MemberNames });
export type InstrumentSection = typeof InstrumentSection.infer;

export const ProgramFields = type({
  greeting: Notes,
  items: ProgramItem.array().atMostLength(MAX_PROGRAM_ITEM_COUNT),
  members: InstrumentSection.array().atMostLength(MAX_INSTRUMENT_COUNT),
  showsMembersOnWeb: 'boolean',
});
export type ProgramFields = typeof ProgramFields.infer;

export const ProgramSaveInput = ProgramFields.merge({
  concertId: Id,
  expectedRevision: Revision,
  published: 'boolean',
});
export type ProgramSaveInput = typeof ProgramSaveInput.infer;

/** The organizer's view. `takedownReason` is set while an editor keeps the program down. */
export const Program = ProgramFields.merge({
  revision: 'number',
  published: 'boolean',
  takedownReason: 'string | null',
});
export type Program = typeof Program.infer;

/** Holds no member's name, because anyone, including a crawler, can fetch it. */
export const PublicProgram = ProgramFields.pick('greeting', 'items').merge({ hasMembers: 'boolean' });
export type PublicProgram = typeof PublicProgram.infer;

const ProgramTakedown = type({ reason: RejectionReason });

/** Formats a piece's composer and arranger as one line, which is empty if it has neither. */
export function formatCredits({ composer, arranger }: ProgramItem, locale: Locale): string {
  const credits =
    locale === 'ja'
      ? [composer && `${composer} 作曲`, arranger && `${arranger} 編曲`]
      : [composer, arranger && `arr. ${arranger}`];
  return credits.filter(Boolean).join(' / ');
}

export const programsContract = {
  getPublished: oc
    .route({ method: 'GET', path: '/public/concerts/{concertId}/program' })
    .input(ConcertReference)
    .output(type({ program: PublicProgram.or('null') })),
  listMembers: oc
    .route({ method: 'GET', path: '/concerts/{concertId}/program/members' })
    .input(ConcertReference)
    .output(InstrumentSection.array()),

  get: oc
    .route({ method: 'GET', path: '/organizer/concerts/{concertId}/program' })
    .input(ConcertReference)
    .output(Program),
  save: oc
    .route({ method: 'PUT', path: '/organizer/concerts/{concertId}/program' })
    .input(ProgramSaveInput)
    .output(NoContent),
  unpublish: oc
    .route({ method: 'POST', path: '/organizer/concerts/{concertId}/program/withdrawal' })
    .input(ConcertReference)
    .output(NoContent),

  getTakedown: oc
    .route({ method: 'GET', path: '/editor/concerts/{concertId}/program/takedown' })
    .input(ConcertReference)
    .output(type({ reason: 'string | null' })),
  takeDown: oc
    .route({ method: 'PUT', path: '/editor/concerts/{concertId}/program/takedown' })
    .input(ConcertReference.merge(ProgramTakedown))
    .output(NoContent),
  removeTakedown: oc
    .route({ method: 'DELETE', path: '/editor/concerts/{concertId}/program/takedown' })
    .input(ConcertReference)
    .output(NoContent),
};
