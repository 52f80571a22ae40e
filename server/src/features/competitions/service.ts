import type {
  Competition,
  CompetitionReference,
  CompetitionSaveInput,
  PublicationPreview,
} from '@wind-band/contract/competitions';
import { toPerformanceInput } from '@wind-band/contract/performances';
import type { ServerContext, UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { countNotifiedFollowers } from '../notifications/queries';
import { isCorrection, isNotifiedChange } from './changes';
import { deleteCompetition, findCompetition, lockCompetition } from './queries';
import { planRevision, requireExpectedRevision, type RevisionPlan } from './revision-plan';
import { writeRevision } from './revision-writer';

export async function getCompetition({ database }: ServerContext, competitionId: string): Promise<Competition> {
  const competition = await findCompetition(database, competitionId);
  if (competition === undefined) throw new ApiError('NOT_FOUND', `competitionId=${competitionId} does not exist`);
  return competition;
}

/** A draft gets the same error as an unknown id. */
export async function getPublishedCompetition(
  { database }: ServerContext,
  competitionId: string,
): Promise<Competition> {
  const competition = await findCompetition(database, competitionId);
  if (competition?.status !== 'published')
    throw new ApiError('NOT_FOUND', `competitionId=${competitionId} is not published`);
  return competition;
}

/** A user who follows groups in several of the competitions is counted once. */
export async function previewPublication(
  { database }: ServerContext,
  inputs: CompetitionSaveInput[],
): Promise<PublicationPreview> {
  const plans: RevisionPlan[] = [];
  for (const input of inputs) plans.push(planRevision(await findCompetition(database, input.competitionId), input));

  const changes = plans.flatMap((plan) => plan.publishedChanges);
  const groupIds = [
    ...changes.filter(isNotifiedChange).flatMap((change) => change.after?.groupIds ?? []),
    ...plans.flatMap((plan) => plan.retractions).map((retraction) => retraction.groupId),
  ];
  return {
    changes,
    isCorrection: changes.some(isCorrection),
    followerCount: await countNotifiedFollowers(database, groupIds),
  };
}

export function saveCompetition(
  { database, user, clock }: UserContext,
  input: CompetitionSaveInput,
): Promise<Competition> {
  return database
    .transaction()
    .execute((transaction) =>
      writeRevision(transaction, input, { editorId: user.id, savedAt: clock.getCurrentTime() }),
    );
}

export async function withdrawCompetition(context: UserContext, reference: CompetitionReference): Promise<Competition> {
  const competition = await getCompetition(context, reference.competitionId);
  const performances = competition.performances.map(toPerformanceInput);
  return saveCompetition(context, { ...competition, ...reference, status: 'draft', performances });
}

export async function deleteDraft({ database }: UserContext, reference: CompetitionReference): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const competition = await lockCompetition(transaction, reference.competitionId);
    requireExpectedRevision(competition, reference);
    if (competition?.status === 'published') {
      throw new ApiError('CONFLICT', `competitionId=${competition.id} has status=published, expected draft`);
    }
    await deleteCompetition(transaction, reference.competitionId);
  });
}
