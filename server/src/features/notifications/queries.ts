import type { DeviceInput, NotificationSettingsInput } from '@wind-band/contract/notifications';
import { sql, type RawBuilder } from 'kysely';
import type { AuthenticatedUser } from '../../context';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';

/** Makes `device` the one device of the user's session. A token that another user registered moves to this user. */
export async function replaceSessionDevice(
  database: Database,
  user: AuthenticatedUser,
  device: DeviceInput,
): Promise<void> {
  const values = { ...device, userId: user.id, sessionId: user.sessionId };
  await database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('device')
      .where('sessionId', '=', user.sessionId)
      .where('token', '!=', device.token)
      .execute();
    await transaction
      .insertInto('device')
      .values(values)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(values))
      .execute();
  });
}

export async function deleteDevices(database: Database, deviceIds: string[]): Promise<void> {
  await database.deleteFrom('device').where('id', '=', matchAnyId(deviceIds)).execute();
}

export async function updateNotificationSettings(
  database: Database,
  userId: string,
  settings: NotificationSettingsInput,
): Promise<void> {
  await database
    .updateTable('appUser')
    .set((builder) => ({
      notifyGroups: settings.notifyGroups ?? builder.ref('notifyGroups'),
      notifyOther: settings.notifyOther ?? builder.ref('notifyOther'),
    }))
    .where('id', '=', userId)
    .execute();
}

/** True for a device whose user follows one of `groupIds` and has notifyGroups on. */
function isFollowerDevice(groupIds: string[]): RawBuilder<boolean> {
  return sql`device.user_id in (
    select user_id from favorite join app_user on app_user.id = favorite.user_id
    where group_id = ${matchAnyId(groupIds)} and notify_groups
  )`;
}

export async function listFollowerDeviceIds(database: Database, groupIds: string[]): Promise<string[]> {
  const devices = await database.selectFrom('device').select('id').where(isFollowerDevice(groupIds)).execute();
  return devices.map((device) => device.id);
}

/** Counts the users whom a push about `groupIds` would reach. */
export async function countNotifiedFollowers(database: Database, groupIds: string[]): Promise<number> {
  const { followerCount } = await database
    .selectFrom('device')
    .select((builder) => builder.fn.count<number>('userId').distinct().as('followerCount'))
    .where(isFollowerDevice(groupIds))
    .executeTakeFirstOrThrow();
  return followerCount;
}
