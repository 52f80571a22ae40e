import { oc } from '@orpc/contract';
import {
  CalendarDate,
  Cursor,
  Id,
  Integer,
  MAX_YEAR,
  NoContent,
  NullableText,
  Revision,
  Text,
  Timestamp,
  WebUrl,
} from './fields';
import { GroupType } from './groups';
import { MAX_PERFORMANCE_COUNT, Performance, PerformanceFields, PerformanceInput } from './performances';
import { Prefecture, PREFECTURES } from './prefectures';
import { type } from './schema';

export const MAX_COMPETITION_TEXT_LENGTH = 200;
export const MAX_SOURCE_NOTE_LENGTH = 500;

export const COMPETITIONS_ERRORS = { SOURCE_REQUIRED: 400, STALE_REVISION: 409 } as const;

export const CATEGORIES = ['concours', 'ensemble', 'marching', 'central'] as const;
export const Category = type.enumerated(...CATEGORIES);
export type Category = typeof Category.infer;

export const LEVELS = ['national', 'regional', 'prefectural', 'district'] as const;
export const Level = type.enumerated(...LEVELS);
export type Level = typeof Level.infer;

export const CompetitionStatus = type("'draft' | 'published'");
export type CompetitionStatus = typeof CompetitionStatus.infer;

export const CompetitionSummary = type({
  id: Id,
  name: 'string',
  category: Category,
  level: Level,
  division: 'string',
  year: 'number',
  date: 'string',
  /** False for an archived competition whose day is unknown. `date` is then only a sort key. */
  hasDate: 'boolean',
  venue: 'string',
  /** The area covered. Empty for a national competition. */
  prefectures: Prefecture.array(),
  status: CompetitionStatus,
  revision: 'number',
  performanceCount: 'number',
  /** True while the competition has no rows, or a row whose award is pending. */
  isAwaitingResults: 'boolean',
  /** The time of the latest publication that was not a mere correction or spelling fix. */
  publishedAt: Timestamp.or('null'),
  correctedAt: Timestamp.or('null'),
});
export type CompetitionSummary = typeof CompetitionSummary.infer;

export const Competition = CompetitionSummary.merge({
  sourceNote: 'string',
  sourceUrl: 'string | null',
  performances: Performance.array(),
});
export type Competition = typeof Competition.infer;

export const CompetitionFilters = type({
  'category?': Category,
  'level?': Level,
  'year?': Integer.to(`0 <= number.integer <= ${MAX_YEAR}`),
  'groupType?': GroupType,
  /** A normalized division, as listed by getFilterOptions. */
  'division?': Text.to(`string <= ${MAX_COMPETITION_TEXT_LENGTH}`),
  'prefecture?': Prefecture,
});
export type CompetitionFilters = typeof CompetitionFilters.infer;

export const CompetitionListInput = CompetitionFilters.merge({ 'cursor?': Cursor });
export type CompetitionListInput = typeof CompetitionListInput.infer;

/** `isToday` is true for a competition held or published on the date `today`. These come first. */
export const CompetitionList = type({
  today: 'string',
  items: CompetitionSummary.merge({ isToday: 'boolean' }).array(),
  nextCursor: 'string | null',
});
export type CompetitionList = typeof CompetitionList.infer;

export const CompetitionFilterOptions = type({
  years: 'number[]',
  divisions: type({ groupType: GroupType, division: 'string' }).array(),
});
export type CompetitionFilterOptions = typeof CompetitionFilterOptions.infer;

/** One performance in a group's history. */
export const GroupResult = PerformanceFields.merge({
  id: Id,
  competition: CompetitionSummary.pick('id', 'name', 'category', 'level', 'division', 'year', 'date', 'hasDate'),
});
export type GroupResult = typeof GroupResult.infer;

export const CompetitionFields = type({
  name: Text.to(`1 <= string <= ${MAX_COMPETITION_TEXT_LENGTH}`),
  category: Category,
  level: Level,
  division: Text.to(`1 <= string <= ${MAX_COMPETITION_TEXT_LENGTH}`),
  date: CalendarDate,
  venue: Text.to(`string <= ${MAX_COMPETITION_TEXT_LENGTH}`),
  prefectures: Prefecture.array().atMostLength(PREFECTURES.length),
  sourceNote: Text.to(`string <= ${MAX_SOURCE_NOTE_LENGTH}`),
  sourceUrl: NullableText.to(WebUrl.or('null')),
});
export type CompetitionFields = typeof CompetitionFields.infer;

/** Publishing requires a source: a note, a link or both. */
export function hasSource(fields: Pick<CompetitionFields, 'sourceNote' | 'sourceUrl'>): boolean {
  return fields.sourceNote !== '' || fields.sourceUrl !== null;
}

/** The whole competition. Saved rows that `performances` omits are deleted. */
export const CompetitionSaveInput = CompetitionFields.merge({
  /** Chosen by the client for a new competition, so that a retried request cannot create a second one. */
  competitionId: Id,
  /** The revision that the editor started from; 0 for a new competition. */
  expectedRevision: Revision,
  status: CompetitionStatus,
  performances: PerformanceInput.array().atMostLength(MAX_PERFORMANCE_COUNT),
});
export type CompetitionSaveInput = typeof CompetitionSaveInput.infer;

const PerformanceVersion = PerformanceFields.merge({ groupIds: 'string[]' });

/** `before` is null for an added row and `after` is null for a removed one. */
export const PerformanceChange = type({
  performanceId: 'string',
  before: PerformanceVersion.or('null'),
  after: PerformanceVersion.or('null'),
});
export type PerformanceChange = typeof PerformanceChange.infer;

export const PublicationPreview = type({
  /** The differences from what was last published. */
  changes: PerformanceChange.array(),
  isCorrection: 'boolean',
  /** The number of users who would be notified. */
  followerCount: 'number',
});
export type PublicationPreview = typeof PublicationPreview.infer;

export const FieldChange = type({ field: CompetitionFields.keyof(), before: 'string', after: 'string' });
export type FieldChange = typeof FieldChange.infer;

export const CompetitionRevision = type({
  revision: 'number',
  status: CompetitionStatus,
  /** Null for an archive import, and once the editor's account is deleted. */
  editorName: 'string | null',
  createdAt: Timestamp,
  fieldChanges: FieldChange.array(),
  performanceChanges: PerformanceChange.array(),
});
export type CompetitionRevision = typeof CompetitionRevision.infer;

export const CompetitionReference = type({ competitionId: Id, expectedRevision: Revision });
export type CompetitionReference = typeof CompetitionReference.infer;

export const competitionsContract = {
  list: oc.route({ method: 'GET', path: '/public/competitions' }).input(CompetitionListInput).output(CompetitionList),
  getFilterOptions: oc.route({ method: 'GET', path: '/public/competition-filters' }).output(CompetitionFilterOptions),
  get: oc
    .route({ method: 'GET', path: '/public/competitions/{competitionId}' })
    // `revision` comes from a push. It only changes the URL, so that no cache can answer with an older revision.
    .input(type({ competitionId: Id, 'revision?': Integer.to(Revision) }))
    .output(Competition),
  listGroupResults: oc
    .route({ method: 'GET', path: '/public/groups/{groupId}/results' })
    .input(type({ groupId: Id, 'cursor?': Cursor }))
    .output(type({ items: GroupResult.array(), nextCursor: 'string | null' })),
  listForEditor: oc
    .route({ method: 'GET', path: '/editor/competitions' })
    .input(type({ status: CompetitionStatus, 'cursor?': Cursor }))
    .output(type({ items: CompetitionSummary.array(), nextCursor: 'string | null' })),
  getForEditor: oc
    .route({ method: 'GET', path: '/editor/competitions/{competitionId}' })
    .input(type({ competitionId: Id }))
    .output(Competition),
  listRevisions: oc
    .route({ method: 'GET', path: '/editor/competitions/{competitionId}/revisions' })
    .input(type({ competitionId: Id, 'cursor?': Cursor }))
    .output(type({ items: CompetitionRevision.array(), nextCursor: 'string | null' })),
  previewPublication: oc
    .route({ method: 'POST', path: '/editor/competitions/{competitionId}/publication-preview' })
    .input(CompetitionSaveInput)
    .output(PublicationPreview),
  save: oc
    .route({ method: 'PUT', path: '/editor/competitions/{competitionId}' })
    .input(CompetitionSaveInput)
    .output(Competition),
  withdraw: oc
    .route({ method: 'POST', path: '/editor/competitions/{competitionId}/withdrawal' })
    .input(CompetitionReference)
    .output(Competition),
  deleteDraft: oc
    .route({ method: 'DELETE', path: '/editor/competitions/{competitionId}' })
    .input(CompetitionReference)
    .output(NoContent),
};
