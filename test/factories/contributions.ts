import { randomUUID } from 'node:crypto';
import type { Competition } from '@wind-band/contract/competitions';
import { ReportedCompetition, type AcceptanceInput, type ContributionInput } from '@wind-band/contract/contributions';
import type { EditablePerformance } from '@wind-band/contract/performances';
import { buildRowChangesInput } from '@wind-band/contract/row-changes';
import { awardPoints } from '@wind-band/server/features/contributions/points-ledger';
import { upsertSubmission } from '@wind-band/server/features/contributions/queries';
import type { TestServer } from '../server/test-server';
import { buildCompetitionInput, buildPerformance, createCompetition } from './competitions';
import { createGroup } from './groups';
import { createUser, type TestUser } from './users';

export const SOURCE_URL = 'https://federation.example/results';

/** Publishes a competition in which 青葉高等学校 and 若草高等学校 await their awards. */
export async function createPendingCompetition(server: TestServer): Promise<Competition> {
  const groups = [
    await createGroup(server, { name: '青葉高等学校' }),
    await createGroup(server, { name: '若草高等学校' }),
  ];
  const performances = groups.map((group, index) => buildPerformance(group, { order: index + 1, award: 'pending' }));
  return createCompetition(server, { performances });
}

/** Returns the id of the new contribution. */
export async function submitContribution(user: TestUser, values: Partial<ContributionInput>): Promise<string> {
  const input: ContributionInput = {
    contributionId: randomUUID(),
    kind: 'result',
    competitionId: null,
    reportedCompetition: null,
    changes: { baseRowIds: [], edits: [] },
    sourceUrl: SOURCE_URL,
    sourceImageId: null,
    note: '',
    ...values,
  };
  await user.client.contributions.submit(input);
  return input.contributionId;
}

/** Submits a contribution that applies `rowValues[i]` to the competition's row i. */
export function submitRowValues(
  user: TestUser,
  { id, performances }: Competition,
  rowValues: Partial<EditablePerformance>[],
  values: Partial<ContributionInput> = {},
): Promise<string> {
  const rows = performances.map((row, rowIndex) => ({ ...row, ...rowValues[rowIndex] }));
  return submitContribution(user, { competitionId: id, changes: buildRowChangesInput(performances, rows), ...values });
}

/** Reports an unlisted competition in which each of `groups` won gold. */
export function reportCompetition(
  user: TestUser,
  groups: { id: string; name: string }[],
  values: Partial<ReportedCompetition> = {},
): Promise<string> {
  return submitContribution(user, {
    reportedCompetition: ReportedCompetition.assert(buildCompetitionInput(values)),
    changes: { baseRowIds: [], edits: groups.map((group) => ({ before: null, after: buildPerformance(group) })) },
  });
}

/** Opens the review and returns the input that accepts it without amendment. */
export async function prepareAcceptance(
  editor: TestUser,
  contributionId: string,
  competitionId?: string,
): Promise<AcceptanceInput> {
  const review = await editor.client.contributions.getReview({ contributionId, competitionId });
  const { kind, competition, reportedCompetition, sourceUrl, proposedRows } = review;
  return {
    contributionId,
    expectedCreatedAt: review.createdAt,
    kind,
    competitionId: competition?.id ?? null,
    newCompetition: competition === null ? { ...reportedCompetition, sourceNote: '', sourceUrl } : null,
    changes: buildRowChangesInput(competition?.performances ?? [], proposedRows),
  };
}

export async function acceptContribution(editor: TestUser, contributionId: string, competitionId?: string) {
  return editor.client.contributions.accept(await prepareAcceptance(editor, contributionId, competitionId));
}

/** Creates a user whose ledger holds `points`. */
export async function createContributor(server: TestServer, points: number): Promise<TestUser> {
  const user = await createUser(server);
  const id = randomUUID();
  const createdAt = server.clock.getCurrentTime();
  const review = { status: 'accepted', pointsAwarded: points, reviewedAt: createdAt } as const;
  await upsertSubmission(server.database, {
    ...review,
    id,
    userId: user.id,
    kind: 'result',
    title: '過去の大会',
    createdAt,
  });
  await awardPoints(server.database, { contributionId: id, userId: user.id, points, createdAt });
  return user;
}
