import type { Locale } from '@wind-band/contract/fields';
import { sql, type Expression } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { PushDevice, PushMessage } from '../../ports/push-sender';
import { truncateText } from './truncate-text';

const MAX_PART_LENGTH = 60;

const DEVICES_JSON = sql<PushDevice[]>`json_agg(
  json_build_object('id', device.id, 'platform', platform, 'token', token)
)`;

export type PushText = Pick<PushMessage, 'title' | 'body'>;

interface LocalizedPush extends Pick<PushMessage, 'type' | 'targetId'> {
  deviceIds: string[];
  /** A subquery for the current recipients, which can have changed since `deviceIds` were listed. Default: every user. */
  userIds?: Expression<unknown>;
}

export function truncatePushPart(text: string): string {
  return truncateText(text, MAX_PART_LENGTH);
}

/** Builds one message per locale, for those of `deviceIds` whose user is in `userIds` and has the toggle of `type` on. */
export async function buildLocalizedMessages(
  database: Database,
  { type, targetId, deviceIds, userIds }: LocalizedPush,
  buildText: (locale: Locale) => PushText,
): Promise<PushMessage[]> {
  const rows = await database
    .selectFrom('device')
    .innerJoin('appUser', 'appUser.id', 'device.userId')
    .select(['device.locale', DEVICES_JSON.as('devices')])
    .where('device.id', '=', matchAnyId(deviceIds))
    .where(type === 'other' ? 'notifyOther' : 'notifyGroups', '=', true)
    .$if(userIds !== undefined, (query) => query.where(sql<boolean>`device.user_id in ${userIds}`))
    .groupBy('device.locale')
    .execute();
  return rows.map(({ locale, devices }) => ({ type, targetId, collapseId: targetId, devices, ...buildText(locale) }));
}
