import { randomUUID } from 'node:crypto';
import type { Competition } from '@wind-band/contract/competitions';
import { ReportedCompetition } from '@wind-band/contract/contributions';
import type { EditablePerformance } from '@wind-band/contract/performances';
import { buildRowChangesInput } from '@wind-band/contract/row-changes';
import type { Contribution } from '@wind-band/server/database/schema';
import { getStoredCompetition } from '@wind-band/server/features/competitions/queries';
import { recordAcceptance, recordRejection } from '@wind-band/server/features/contributions/decisions';
import { formatCompetitionTitle } from '@wind-band/server/features/contributions/payload';
import { upsertSubmission } from '@wind-band/server/features/contributions/queries';
import { storeImage } from '@wind-band/server/features/media/service';
import type { Insertable } from 'kysely';
import { drawResultSheetPhoto } from './result-sheet-photo';
import type { Sample } from './sample';

const SOURCE_URL = 'https://example.com/results';
const MINUTE_MS = 60 * 1000;

/** These make 45 points, so that the next accepted result earns the bronze medal. */
const ACCEPTED_KINDS = ['result', 'program', 'result', 'result', 'result'] as const;

async function listRecentCompetitions({ database }: Sample): Promise<Competition[]> {
  const rows = await database
    .selectFrom('competition')
    .select('id')
    .where('status', '=', 'published')
    .orderBy('date', 'desc')
    .limit(8)
    .execute();
  const competitions: Competition[] = [];
  for (const { id } of rows) competitions.push(await getStoredCompetition(database, id));
  return competitions;
}

async function insertReviewedContributions({ database, userIds }: Sample, competitions: Competition[]): Promise<void> {
  for (const [index, competition] of competitions.entries()) {
    const acceptedKind = ACCEPTED_KINDS[index - 1];
    const createdAt = new Date(`${competition.date}T18:05:00+09:00`);
    const review = { editorId: userIds.editor, reviewedAt: createdAt };
    const contribution = {
      id: randomUUID(),
      userId: userIds.contributor,
      kind: acceptedKind ?? 'result',
      competitionId: competition.id,
      title: formatCompetitionTitle(competition),
      performanceIds: competition.performances.map((row) => row.id),
      createdAt,
    } as const;
    await upsertSubmission(database, contribution);
    await (acceptedKind === undefined
      ? recordRejection(database, contribution, { ...review, reason: 'リンク先が前年度の結果でした。' })
      : recordAcceptance(database, contribution, { ...review, isDuplicate: false }));
  }
}

function buildPendingContribution(
  sample: Sample,
  competition: Competition,
  rows: EditablePerformance[],
): Insertable<Contribution> {
  return {
    id: randomUUID(),
    userId: sample.userIds.contributor,
    kind: 'result',
    competitionId: competition.id,
    title: formatCompetitionTitle(competition),
    payload: { reportedCompetition: null, changes: buildRowChangesInput(competition.performances, rows) },
    sourceUrl: SOURCE_URL,
    createdAt: new Date(sample.clock.getCurrentTime().getTime() - 20 * MINUTE_MS),
  };
}

/** Two users send the same sheet: one as rows, one as a photo. */
async function insertTodaysResults(sample: Sample, competition: Competition): Promise<void> {
  const { database, userIds } = sample;
  const rows = competition.performances.map((row, index): EditablePerformance => ({
    ...row,
    award: index % 2 === 0 ? 'gold' : 'silver',
    representative: index === 0,
  }));
  const photo = await storeImage(
    sample,
    userIds.fan,
    await drawResultSheetPhoto(`審査結果 ${competition.division}`, rows),
  );

  await upsertSubmission(database, buildPendingContribution(sample, competition, rows));
  await upsertSubmission(database, {
    ...buildPendingContribution(sample, competition, competition.performances),
    userId: userIds.fan,
    sourceUrl: null,
    sourceImageId: photo.id,
    note: 'ロビーの掲示です。',
  });
}

async function insertUnlistedCompetition(sample: Sample, template: Competition): Promise<void> {
  const reportedCompetition = ReportedCompetition.assert({
    ...template,
    name: '第12回 ウインターバンドコンテスト',
    date: sample.getDateFromToday(-2),
  });
  const rows = template.performances.slice(0, 3).map((row) => ({ ...row, id: null }));
  await upsertSubmission(sample.database, {
    ...buildPendingContribution(sample, template, []),
    competitionId: null,
    title: formatCompetitionTitle(reportedCompetition),
    payload: { reportedCompetition, changes: buildRowChangesInput([], rows) },
  });
}

export async function insertContributions(sample: Sample): Promise<void> {
  const competitions = await listRecentCompetitions(sample);
  const pastCompetitions = competitions.filter(({ date }) => date < sample.getDateFromToday(0));
  const awaitingCompetition = competitions.find((competition) => competition.isAwaitingResults);
  if (awaitingCompetition === undefined || pastCompetitions[0] === undefined) {
    throw new Error('expected a past competition and one with isAwaitingResults=true');
  }
  await insertReviewedContributions(sample, pastCompetitions);
  await insertTodaysResults(sample, awaitingCompetition);
  await insertUnlistedCompetition(sample, pastCompetitions[0]);
}
