import type { UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { requirePlan } from '../plans/access';

type AccessContext = Pick<UserContext, 'database' | 'user' | 'clock'>;

export async function isOrganizer(database: Database, userId: string, concertId: string): Promise<boolean> {
  const concert = await database
    .selectFrom('concert')
    .select('id')
    .where('id', '=', concertId)
    .where('organizerId', '=', userId)
    .executeTakeFirst();
  return concert !== undefined;
}

/** For reading and unpublishing, which stay possible after the plan expires. */
export async function requireOrganizer({ database, user }: AccessContext, concertId: string): Promise<void> {
  if (!(await isOrganizer(database, user.id, concertId))) {
    throw new ApiError('FORBIDDEN', `the user does not organize concertId=${concertId}`);
  }
}

/** For every other write. */
export async function requireActiveOrganizer(context: AccessContext, concertId: string): Promise<void> {
  await requireOrganizer(context, concertId);
  requirePlan(context, 'concertmaster');
}
