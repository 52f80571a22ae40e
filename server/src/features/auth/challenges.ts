import { CODE_LIFETIME_MINUTES, type Challenge, type CodeVerificationInput } from '@wind-band/contract/auth';
import type { RequestContext, ServerContext } from '../../context';
import type { ChallengePurpose } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import {
  deleteChallengeByCodeHash,
  findChallenge,
  insertChallenge,
  updateChallenge,
  type NewChallenge,
  type StoredChallenge,
} from './challenge-queries';
import { hashCode } from './email-code';
import { sendCodeMailJob } from './jobs';
import { hashPassword } from './password-hash';
import { CODE_ATTEMPTS_PER_EMAIL, CODE_REQUESTS_PER_EMAIL, SIGN_IN_REQUESTS_PER_ADDRESS } from './rate-limits';

interface ChallengeRequest extends Omit<NewChallenge, 'passwordHash'> {
  /** The password that the code will set. */
  password?: string | null;
}

function getExpiryTime({ clock }: ServerContext): Date {
  return new Date(clock.getCurrentTime().getTime() + CODE_LIFETIME_MINUTES * 60_000);
}

async function limitCodeRequests({ rateLimiter, clientAddress }: RequestContext, email: string): Promise<void> {
  await rateLimiter.consume(SIGN_IN_REQUESTS_PER_ADDRESS, clientAddress);
  await rateLimiter.consume(CODE_REQUESTS_PER_EMAIL, email);
}

/** Mails a code to `request.email`. The response is the same whether or not the address has an account. */
export async function createChallenge(
  context: RequestContext,
  { password, ...request }: ChallengeRequest,
): Promise<Challenge> {
  await limitCodeRequests(context, request.email);
  // Hashing is expensive, so it follows the rate limits.
  const passwordHash = password ? await hashPassword(password) : null;

  return context.database.transaction().execute(async (transaction) => {
    const challengeId = await insertChallenge(transaction, { ...request, passwordHash }, getExpiryTime(context));
    await enqueueJob(transaction, sendCodeMailJob, { challengeId });
    return { challengeId };
  });
}

/** Replaces the code of a challenge with a new one. */
export async function resendCode(context: RequestContext, challengeId: string): Promise<void> {
  const challenge = await findChallenge(context.database, challengeId);
  if (challenge === undefined) throw new ApiError('NOT_FOUND', `challengeId=${challengeId} does not exist`);
  await limitCodeRequests(context, challenge.email);

  await context.database.transaction().execute(async (transaction) => {
    await updateChallenge(transaction, challengeId, { codeHash: null, expiresAt: getExpiryTime(context) });
    await enqueueJob(transaction, sendCodeMailJob, { challengeId });
  });
}

/** Deletes and returns the challenge if the code is correct, unexpired and issued for one of `purposes`. */
export async function consumeChallenge(
  { database, config, clock, rateLimiter }: ServerContext,
  { challengeId, code }: CodeVerificationInput,
  purposes: ChallengePurpose[],
): Promise<StoredChallenge> {
  const challenge = await findChallenge(database, challengeId);
  if (
    challenge === undefined ||
    !purposes.includes(challenge.purpose) ||
    new Date(challenge.expiresAt) <= clock.getCurrentTime()
  ) {
    throw new ApiError('INVALID_CODE', `challengeId=${challengeId} is unknown, used or expired`);
  }

  // Attempts are counted per address, so that neither a resend nor a new challenge resets the count.
  await rateLimiter.consume(CODE_ATTEMPTS_PER_EMAIL, challenge.email);
  const isDeleted = await deleteChallengeByCodeHash(
    database,
    challengeId,
    hashCode(config.authSecret, challengeId, code),
  );
  if (!isDeleted) throw new ApiError('INVALID_CODE', `code does not match challengeId=${challengeId}`);

  await rateLimiter.reset(CODE_ATTEMPTS_PER_EMAIL, challenge.email);
  return challenge;
}
