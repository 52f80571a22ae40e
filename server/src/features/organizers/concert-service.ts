import type { ConcertInput } from '@wind-band/contract/concerts';
import { MAX_DAILY_CONCERT_SAVE_COUNT, type OrganizedConcert } from '@wind-band/contract/organizers';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { DAY_SECONDS, type RateLimit } from '../../http/rate-limiter';
import { renderInChildProcess } from '../../rendering/renderer-process';
import { publishConcert, reviseConcert, withdrawConcert } from '../concerts/publication';
import { insertConcert, lockConcert, updateConcertState } from '../concerts/queries';
import { isGroupRepresentative } from '../group-representatives/access';
import { requireOwnImages } from '../media/service';
import { requirePlan } from '../plans/access';
import { requireOrganizer } from './access';
import { getOrganizedConcert } from './concert-queries';
import type { Poster } from './poster';

const CONCERT_SAVES_PER_USER: RateLimit = {
  name: 'concert_saves_per_user',
  maxCount: MAX_DAILY_CONCERT_SAVE_COUNT,
  windowSeconds: DAY_SECONDS,
};

/** `database` is an open transaction. */
type TransactionContext = Pick<UserContext, 'database' | 'user' | 'clock'>;

/** Returns false, and changes nothing, if `concertId` exists. Only the group's representative skips the review. */
async function createConcert(context: TransactionContext, input: ConcertInput): Promise<boolean> {
  const { database, user, clock } = context;
  const { concertId, expectedRevision, ...fields } = input;
  const createdAt = clock.getCurrentTime();
  const concert = { ...fields, id: concertId, submittedBy: user.id, organizerId: user.id, createdAt };
  if (!(await insertConcert(database, concert))) return false;

  await requireOwnImages(database, user.id, [fields.flyerMediaId]);
  if (fields.groupId !== null && (await isGroupRepresentative(database, user.id, fields.groupId))) {
    await publishConcert(database, concertId, createdAt);
  }
  return true;
}

/** A rejected or withdrawn concert goes back to review, so that no organizer can reverse an editor's decision. */
async function updateConcert(context: TransactionContext, input: ConcertInput): Promise<void> {
  await requireOrganizer(context, input.concertId);

  const { database, user, clock } = context;
  const concert = await lockConcert(database, input.concertId);
  await reviseConcert(database, concert, input, { userId: user.id, currentTime: clock.getCurrentTime() });
  if (concert.status !== 'published') {
    return updateConcertState(database, concert.id, {
      status: 'submitted',
      rejectionReason: null,
      submittedBy: user.id,
    });
  }

  const newGroupId = input.groupId === concert.groupId ? null : input.groupId;
  if (newGroupId !== null && !(await isGroupRepresentative(database, user.id, newGroupId))) {
    throw new ApiError('GROUP_CHANGE_FORBIDDEN', `the user does not represent groupId=${newGroupId}`);
  }
}

export async function saveOwnConcert(context: UserContext, input: ConcertInput): Promise<OrganizedConcert> {
  requirePlan(context, 'concertmaster');
  await context.rateLimiter.consume(CONCERT_SAVES_PER_USER, context.user.id);

  return context.database.transaction().execute(async (transaction) => {
    const transactionContext = { ...context, database: transaction };
    const isCreated = await createConcert(transactionContext, input);
    if (!isCreated) await updateConcert(transactionContext, input);
    return getOrganizedConcert(transaction, input.concertId);
  });
}

export async function getOwnConcert(context: UserContext, concertId: string): Promise<OrganizedConcert> {
  await requireOrganizer(context, concertId);
  return getOrganizedConcert(context.database, concertId);
}

export async function withdrawOwnConcert(context: UserContext, concertId: string): Promise<void> {
  await requireOrganizer(context, concertId);
  await withdrawConcert(context, concertId);
}

export async function exportPoster(context: UserContext, concertId: string): Promise<Buffer> {
  return renderInChildProcess(context, 'poster', {
    concert: await getOwnConcert(context, concertId),
    pageUrl: `${context.config.publicUrl}/concerts/${concertId}`,
  } satisfies Poster);
}
