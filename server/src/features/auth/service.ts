import type {
  Challenge,
  CodeRequestInput,
  CodeVerificationInput,
  PasswordResetInput,
  PasswordSignInInput,
  Session,
  SignUpInput,
} from '@wind-band/contract/auth';
import type { RequestContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { findRequestUser } from '../../http/authentication';
import { signSessionToken } from '../../http/session-token';
import { requireAcceptableDisplayName } from '../moderation/display-name';
import { consumeChallenge, createChallenge } from './challenges';
import { mergeGuest } from './guest-merge';
import { verifyPassword } from './password-hash';
import {
  deleteUserSessions,
  findCredentials,
  insertGuest,
  insertSession,
  insertUserIfMissing,
  updatePasswordHash,
} from './queries';
import { GUESTS_PER_ADDRESS, PASSWORD_ATTEMPTS_PER_EMAIL, SIGN_IN_REQUESTS_PER_ADDRESS } from './rate-limits';

export async function createGuest(context: RequestContext): Promise<Session> {
  await context.rateLimiter.consume(GUESTS_PER_ADDRESS, context.clientAddress);

  const session = await context.database
    .transaction()
    .execute(async (transaction) => insertSession(transaction, await insertGuest(transaction)));
  return { token: await signSessionToken(context.config.authSecret, session), userId: session.userId, isGuest: true };
}

/** Stores the password with the challenge: it takes effect only with the code issued for this request. */
export async function signUp(
  context: RequestContext,
  { email, password, displayName, locale }: SignUpInput,
): Promise<Challenge> {
  // Building the word filter is expensive, so a refused name counts against the address too.
  await context.rateLimiter.consume(SIGN_IN_REQUESTS_PER_ADDRESS, context.clientAddress);
  await requireAcceptableDisplayName(context.database, displayName);
  return createChallenge(context, { purpose: 'sign_up', email, locale, displayName, password });
}

export function requestSignInCode(context: RequestContext, { email, locale }: CodeRequestInput): Promise<Challenge> {
  return createChallenge(context, { purpose: 'sign_in', email, locale });
}

export function requestPasswordReset(
  context: RequestContext,
  { email, password, locale }: PasswordResetInput,
): Promise<Challenge> {
  return createChallenge(context, { purpose: 'password_reset', email, locale, password });
}

export async function signInWithPassword(
  context: RequestContext,
  { email, password }: PasswordSignInInput,
): Promise<Session> {
  await context.rateLimiter.consume(SIGN_IN_REQUESTS_PER_ADDRESS, context.clientAddress);
  await context.rateLimiter.consume(PASSWORD_ATTEMPTS_PER_EMAIL, email);

  const user = await findCredentials(context.database, email);
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash ?? null);
  if (user === undefined || !isPasswordCorrect) {
    throw new ApiError('INVALID_CREDENTIALS', 'email or password is incorrect');
  }

  await context.rateLimiter.reset(PASSWORD_ATTEMPTS_PER_EMAIL, email);
  return startSession(context, user.id);
}

/** Completes a sign-up, a sign-in or a password reset. A new password revokes the user's other sessions. */
export async function signInWithCode(context: RequestContext, input: CodeVerificationInput): Promise<Session> {
  const { email, locale, displayName, passwordHash } = await consumeChallenge(context, input, [
    'sign_up',
    'sign_in',
    'password_reset',
  ]);

  const userId = await context.database.transaction().execute(async (transaction) => {
    if (displayName !== null) {
      await insertUserIfMissing(transaction, {
        email,
        displayName,
        locale,
        termsAcceptedAt: context.clock.getCurrentTime(),
      });
    }
    const user = await findCredentials(transaction, email);
    if (user === undefined) throw new ApiError('INVALID_CODE', `challengeId=${input.challengeId} has no account`);

    if (passwordHash !== null) {
      await updatePasswordHash(transaction, user.id, passwordHash);
      await deleteUserSessions(transaction, user.id);
    }
    return user.id;
  });
  return startSession(context, userId);
}

/** If the request carries a guest's token, that guest is merged into the user. */
async function startSession(context: RequestContext, userId: string): Promise<Session> {
  const caller = await findRequestUser(context);

  const session = await context.database.transaction().execute(async (transaction) => {
    const newSession = await insertSession(transaction, userId);
    if (caller?.isGuest) await mergeGuest(transaction, { guestId: caller.id, userId, sessionId: newSession.id });
    return newSession;
  });
  return { token: await signSessionToken(context.config.authSecret, session), userId, isGuest: false };
}
