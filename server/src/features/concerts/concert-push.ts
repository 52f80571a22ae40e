import type { Concert } from '@wind-band/contract/concerts';
import { formatDate } from '@wind-band/contract/date-format';
import type { Locale } from '@wind-band/contract/fields';
import { sql } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { PushDevice, PushMessage } from '../../ports/push-sender';
import type { PushTopic } from '../notifications/push-jobs';
import { listFollowerDeviceIds } from '../notifications/queries';
import { truncateText } from '../notifications/truncate-text';
import { findConcert } from './queries';

const MAX_PART_LENGTH = 60;

interface Audience {
  locale: Locale;
  devices: PushDevice[];
}

function listAudiences(database: Database, groupId: string, deviceIds: string[]): Promise<Audience[]> {
  return database
    .selectFrom('device')
    .innerJoin('appUser', 'appUser.id', 'device.userId')
    .innerJoin('favorite', 'favorite.userId', 'device.userId')
    .select([
      'device.locale',
      sql<PushDevice[]>`json_agg(json_build_object('id', device.id, 'platform', platform, 'token', token))`.as(
        'devices',
      ),
    ])
    .where('device.id', '=', matchAnyId(deviceIds))
    .where('favorite.groupId', '=', groupId)
    .where('appUser.notifyGroups', '=', true)
    .groupBy('device.locale')
    .execute();
}

function buildPushText(concert: Concert, groupName: string, locale: Locale): Pick<PushMessage, 'title' | 'body'> {
  const name = truncateText(groupName, MAX_PART_LENGTH);
  const title = truncateText(concert.title, MAX_PART_LENGTH);
  const venue = truncateText(concert.venue, MAX_PART_LENGTH);
  const date = formatDate(concert.date, locale);
  return locale === 'ja'
    ? { title: `${name}の演奏会`, body: `${title}\n${date} ${venue}` }
    : { title: `New concert: ${name}`, body: `${title}\n${date} at ${venue}` };
}

export const concertPushTopic: PushTopic<{ concertId: string }> = {
  name: 'concert',

  async listDeviceIds(database, { concertId }) {
    const concert = await findConcert(database, concertId);
    return concert?.group ? listFollowerDeviceIds(database, [concert.group.id]) : [];
  },

  async buildMessages(database, { concertId }, deviceIds) {
    const concert = await findConcert(database, concertId);
    if (concert?.status !== 'published' || concert.group === null) return [];

    const { group } = concert;
    const audiences = await listAudiences(database, group.id, deviceIds);
    return audiences.map(({ locale, devices }) => ({
      type: 'concert',
      targetId: concertId,
      collapseId: concertId,
      devices,
      ...buildPushText(concert, group.name, locale),
    }));
  },
};
