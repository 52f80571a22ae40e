import { forUser } from '../../http/access';
import { ApiError } from '../../http/api-error';
import { getModeratedUser } from './suspension-service';

/** Like forUser, for a route that posts something that other people will see. */
export const forUnsuspendedUser = forUser.use(async ({ context, next }) => {
  const { suspendedAt } = await getModeratedUser(context.database, context.user.id);
  if (suspendedAt !== null) throw new ApiError('POSTING_SUSPENDED', `the user has suspendedAt=${suspendedAt}`);
  return next();
});
