import type { ModeratedUser, SuspensionInput } from '@wind-band/contract/moderation';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { enqueueUserMail } from '../notifications/user-mail';
import { buildSuspensionMail, SUSPENSION_LIFTED_MAIL } from './mails';
import { clearSuspension, findModeratedUser, setSuspension } from './suspension-queries';

export async function getModeratedUser(database: Database, userId: string): Promise<ModeratedUser> {
  const user = await findModeratedUser(database, userId);
  if (user === undefined) throw new ApiError('NOT_FOUND', `userId=${userId} does not exist`);
  return user;
}

export async function suspendUser({ database, clock, config }: ServerContext, input: SuspensionInput): Promise<void> {
  const user = await getModeratedUser(database, input.userId);

  await database.transaction().execute(async (transaction) => {
    if (await setSuspension(transaction, input, clock.getCurrentTime())) {
      await enqueueUserMail(transaction, user.id, buildSuspensionMail(input.reason, config.operator.email));
    }
  });
}

export async function liftSuspension({ database }: ServerContext, userId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    if (await clearSuspension(transaction, userId)) await enqueueUserMail(transaction, userId, SUSPENSION_LIFTED_MAIL);
  });
}
