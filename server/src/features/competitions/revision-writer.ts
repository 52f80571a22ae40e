import type { Competition, CompetitionSaveInput } from '@wind-band/contract/competitions';
import { normalizeDivision } from '@wind-band/contract/division';
import { addDays, getSchoolYear, getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';
import { markGroupsActive } from '../groups/queries';
import { replacePiecePerformances } from '../pieces/index-queries';
import { ensureSchoolGroups } from '../schools/school-groups';
import { isCorrection, isNotifiedChange, listFieldChanges } from './changes';
import { resultPushJobs } from './jobs';
import { inferGroupType, listGroupPrefectures, replacePerformances } from './performance-queries';
import { getStoredCompetition, lockCompetition, upsertCompetition, type StoredCompetition } from './queries';
import { getLastPublishedRows, planRevision, type RevisionPlan } from './revision-plan';
import { insertRevision } from './revision-queries';

/** A result published later than this after its competition is history, not news. */
const MAX_RECENT_AGE_DAYS = 30;

export interface RevisionAuthor {
  editorId: string;
  savedAt: Date;
}

function isPastCompetition({ date }: CompetitionSaveInput, savedAt: Date): boolean {
  return date < addDays(getTokyoDate(savedAt), -MAX_RECENT_AGE_DAYS);
}

/** Stores `input` as the competition's next revision and, if it is published, enqueues the followers' push. */
export async function writeRevision(
  transaction: Database,
  input: CompetitionSaveInput,
  { editorId, savedAt }: RevisionAuthor,
): Promise<Competition> {
  const { competitionId, status } = input;
  const revision = input.expectedRevision + 1;
  const stored = await lockCompetition(transaction, competitionId);
  const plan = planRevision(stored, input);

  const groupIds = plan.rows.flatMap((row) => row.groupIds);
  await ensureSchoolGroups(transaction, groupIds);
  await writeCompetitionRow(transaction, { stored, input, plan, savedAt });
  await replacePerformances(transaction, competitionId, plan.rows);
  await replacePiecePerformances(transaction, input, plan.rows);
  const competition = await getStoredCompetition(transaction, competitionId);
  await insertRevision(transaction, {
    competitionId,
    revision,
    status,
    editorId,
    createdAt: savedAt,
    fieldChanges: listFieldChanges(stored, competition),
    performanceChanges: plan.savedChanges,
  });
  if (status === 'published') await markGroupsActive(transaction, groupIds);

  const notifiedChanges = plan.publishedChanges.filter(isNotifiedChange);
  if (notifiedChanges.length > 0 || plan.retractions.length > 0) {
    await enqueueJob(transaction, resultPushJobs.fanOut, {
      competitionId,
      revision,
      performanceIds: notifiedChanges.map((change) => change.performanceId),
      correctedPerformanceIds: notifiedChanges.filter(isCorrection).map((change) => change.performanceId),
      retractions: plan.retractions,
      isPast: isPastCompetition(input, savedAt),
    });
  }
  return competition;
}

interface CompetitionWrite {
  stored: StoredCompetition | undefined;
  input: CompetitionSaveInput;
  plan: RevisionPlan;
  savedAt: Date;
}

async function writeCompetitionRow(
  transaction: Database,
  { stored, input, plan, savedAt }: CompetitionWrite,
): Promise<void> {
  const { rows, publishedChanges } = plan;
  const groupIds = rows.flatMap((row) => row.groupIds);
  const isFirstPublication = input.status === 'published' && getLastPublishedRows(stored) === null;
  const hasNewResults = publishedChanges.some((change) => isNotifiedChange(change) && !isCorrection(change));
  const isListedUnderToday = (isFirstPublication || hasNewResults) && !isPastCompetition(input, savedAt);
  // Without an area, no prefecture filter would list the competition.
  const isAreaMissing = input.status === 'published' && input.level !== 'national' && input.prefectures.length === 0;

  await upsertCompetition(transaction, {
    id: input.competitionId,
    name: input.name,
    category: input.category,
    level: input.level,
    division: input.division,
    normalizedDivision: normalizeDivision(input.division),
    groupType: await inferGroupType(transaction, input.division, groupIds),
    date: input.date,
    hasDate: stored?.date === input.date ? stored.hasDate : true,
    year: getSchoolYear(input.date),
    venue: input.venue,
    prefectures: isAreaMissing ? await listGroupPrefectures(transaction, groupIds) : [...new Set(input.prefectures)],
    sourceNote: input.sourceNote,
    sourceUrl: input.sourceUrl,
    status: input.status,
    revision: input.expectedRevision + 1,
    performanceCount: rows.length,
    isAwaitingResults: rows.length === 0 || rows.some((row) => row.award === 'pending'),
    withdrawnPerformances: input.status === 'draft' ? getLastPublishedRows(stored) : null,
    publishedAt: isListedUnderToday ? savedAt : (stored?.publishedAt ?? null),
    correctedAt: publishedChanges.some(isCorrection) ? savedAt : (stored?.correctedAt ?? null),
    updatedAt: savedAt,
  });
}
