import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { requirePlan } from '../plans/access';

type AccessContext = Pick<UserContext, 'database' | 'user' | 'clock'>;

/** For reading and unpublishing, which stay possible after the plan expires. */
export async function requireOrganizer({ database, user }: AccessContext, concertId: string): Promise<void> {
  await database
    .selectFrom('concert')
    .select('id')
    .where('id', '=', concertId)
    .where('organizerId', '=', user.id)
    .executeTakeFirstOrThrow(() => new ApiError('FORBIDDEN', `the user does not organize concertId=${concertId}`));
}

/** For every other write. */
export async function requireActiveOrganizer(context: AccessContext, concertId: string): Promise<void> {
  await requireOrganizer(context, concertId);
  requirePlan(context, 'concertmaster');
}
