import { MAX_DAILY_FLYER_COUNT, type ConcertInput, type FlyerInput } from '@wind-band/contract/concerts';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { DAY_SECONDS, type RateLimit } from '../../http/rate-limiter';
import { isFlyerReviewed, recordFlyerContribution } from '../contributions/flyer-contributions';
import { requireOwnImages } from '../media/service';
import { lockReviewedConcert, publishConcert, reviseConcert } from './publication';
import { insertConcert, upsertFlyerConcert } from './queries';

const FLYERS_PER_USER: RateLimit = {
  name: 'flyers_per_user',
  maxCount: MAX_DAILY_FLYER_COUNT,
  windowSeconds: DAY_SECONDS,
};

export async function submitFlyer(
  { database, clock, rateLimiter, user }: UserContext,
  flyer: FlyerInput,
): Promise<void> {
  await rateLimiter.consume(FLYERS_PER_USER, user.id);
  const { concertId } = flyer;
  const submittedAt = clock.getCurrentTime();

  await database.transaction().execute(async (transaction) => {
    // A retry can arrive after the review, which may have deleted the concert as a duplicate.
    if (await isFlyerReviewed(transaction, user.id, concertId)) return;

    await requireOwnImages(transaction, user.id, [flyer.flyerMediaId]);
    const isSaved = await upsertFlyerConcert(transaction, { ...flyer, submittedBy: user.id, createdAt: submittedAt });
    if (!isSaved) throw new ApiError('CONFLICT', `concertId=${concertId} belongs to another concert`);
    await recordFlyerContribution(transaction, { userId: user.id, concertId, submittedAt });
  });
}

export async function saveConcert({ database, clock, user }: UserContext, input: ConcertInput): Promise<void> {
  const { concertId, expectedRevision, ...fields } = input;
  const currentTime = clock.getCurrentTime();
  const newConcert = { ...fields, id: concertId, submittedBy: user.id, organizerId: null, createdAt: currentTime };

  await database.transaction().execute(async (transaction) => {
    if (await insertConcert(transaction, newConcert)) {
      await requireOwnImages(transaction, user.id, [fields.flyerMediaId]);
      await publishConcert(transaction, concertId, currentTime);
    } else {
      const concert = await lockReviewedConcert(transaction, concertId);
      await reviseConcert(transaction, concert, input, { userId: user.id, currentTime });
    }
  });
}

export async function republishConcert({ database, clock }: UserContext, concertId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockReviewedConcert(transaction, concertId);
    await publishConcert(transaction, concertId, clock.getCurrentTime());
  });
}
