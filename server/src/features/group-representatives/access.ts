import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';

export async function isGroupRepresentative(database: Database, userId: string, groupId: string): Promise<boolean> {
  const application = await database
    .selectFrom('representativeApplication')
    .select('id')
    .where('userId', '=', userId)
    .where('groupId', '=', groupId)
    .where('status', '=', 'approved')
    .executeTakeFirst();
  return application !== undefined;
}

export async function requireGroupRepresentative(database: Database, userId: string, groupId: string): Promise<void> {
  if (!(await isGroupRepresentative(database, userId, groupId))) {
    throw new ApiError('FORBIDDEN', `the user is not an approved representative of groupId=${groupId}`);
  }
}
