import type { AuthenticatedUser, RequestContext } from '../context';
import { ApiError } from './api-error';
import { verifySessionToken } from './session-token';

/** Returns the user of the request, or null without a valid token. Roles and plan come from the database. */
export async function findRequestUser({ config, database, token }: RequestContext): Promise<AuthenticatedUser | null> {
  const sessionId = token === null ? null : await verifySessionToken(config.authSecret, token);
  if (sessionId === null) return null;

  const row = await database
    .selectFrom('authSession')
    .innerJoin('appUser', 'appUser.id', 'authSession.userId')
    .select(['appUser.id', 'email', 'isEditor', 'plan', 'planExpiresAt'])
    .where('authSession.id', '=', sessionId)
    .executeTakeFirst();
  if (row === undefined) return null;

  const { email, ...user } = row;
  return { ...user, sessionId, isGuest: email === null };
}

export async function requireGuestOrUser(context: RequestContext): Promise<AuthenticatedUser> {
  const user = await findRequestUser(context);
  if (user === null) throw new ApiError('UNAUTHORIZED', 'the bearer token is missing, invalid or revoked');
  return user;
}

export async function requireUser(context: RequestContext): Promise<AuthenticatedUser> {
  const user = await requireGuestOrUser(context);
  if (user.isGuest) throw new ApiError('SIGN_IN_REQUIRED', 'the token belongs to a guest, expected a signed-in user');
  return user;
}

export async function requireEditor(context: RequestContext): Promise<AuthenticatedUser> {
  const user = await requireGuestOrUser(context);
  if (!user.isEditor) throw new ApiError('EDITOR_REQUIRED', 'the user has isEditor=false, expected true');
  return user;
}
