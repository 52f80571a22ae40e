import { MAX_DAILY_BACKGROUND_COUNT, type BackgroundInput } from '@wind-band/contract/flyer-generator';
import type { Image } from '@wind-band/contract/media';
import { getTokyoDate, getTokyoDayStart } from '@wind-band/contract/tokyo-time';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { HOUR_SECONDS, type RateLimit } from '../../http/rate-limiter';
import { PromptRefusedError } from '../../ports/image-generator';
import { lockUser } from '../account/queries';
import { storeImage } from '../media/service';
import { requireActiveOrganizer } from '../organizers/access';
import {
  completeBackgroundRequest,
  countBackgroundRequests,
  deleteBackgroundRequest,
  insertBackgroundRequest,
} from './queries';

// Bounds failed attempts, which do not count against the daily limit but can still be billed.
const ATTEMPTS_PER_USER: RateLimit = {
  name: 'background_attempts_per_user',
  maxCount: 30,
  windowSeconds: HOUR_SECONDS,
};

// Image models garble Japanese text, so they draw the background only.
function buildBackgroundPrompt(theme: string): string {
  return [
    'Full-bleed background artwork for the poster of a wind band concert, suitable for a school audience.',
    'Draw no text, letters, numbers, logos or borders.',
    `Theme: ${theme}`,
  ].join('\n');
}

export async function countRemainingBackgrounds({ database, user, clock }: UserContext): Promise<number> {
  const dayStart = getTokyoDayStart(getTokyoDate(clock.getCurrentTime()));
  return MAX_DAILY_BACKGROUND_COUNT - (await countBackgroundRequests(database, user.id, dayStart));
}

/** Counts a request against the daily limit and returns its id. */
function reserveBackground(context: UserContext, concertId: string): Promise<string> {
  const { database, user, clock } = context;
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    if ((await countRemainingBackgrounds({ ...context, database: transaction })) <= 0) {
      throw new ApiError(
        'BACKGROUND_LIMIT_EXCEEDED',
        `a user can generate ${MAX_DAILY_BACKGROUND_COUNT} backgrounds a day`,
      );
    }
    return insertBackgroundRequest(transaction, { userId: user.id, concertId, createdAt: clock.getCurrentTime() });
  });
}

export async function generateBackground(context: UserContext, { concertId, prompt }: BackgroundInput): Promise<Image> {
  await requireActiveOrganizer(context, concertId);
  const { database, imageGenerator, logger, rateLimiter, user } = context;
  if (imageGenerator === null) throw new ApiError('BACKGROUND_UNAVAILABLE', 'no image service is configured');
  await rateLimiter.consume(ATTEMPTS_PER_USER, user.id);

  const requestId = await reserveBackground(context, concertId);
  try {
    const image = await storeImage(context, user.id, await imageGenerator.generateImage(buildBackgroundPrompt(prompt)));
    await completeBackgroundRequest(database, requestId, image.id);
    return image;
  } catch (error) {
    if (error instanceof PromptRefusedError) throw new ApiError('BACKGROUND_PROMPT_REFUSED', error.message);
    logger.warn({ err: error }, 'background generation failed');
    await deleteBackgroundRequest(database, requestId);
    throw new ApiError('BACKGROUND_UNAVAILABLE', 'the image service failed or timed out');
  }
}
