import type { Locale } from '@wind-band/contract/fields';
import type { Performance } from '@wind-band/contract/performances';
import { sql } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { PushDevice } from '../../ports/push-sender';
import type { PushTopic } from '../notifications/push-jobs';
import { listFollowerDeviceIds } from '../notifications/queries';
import { listPerformanceGroupIds } from './performance-queries';
import { findCompetition } from './queries';
import { buildResultPushText } from './result-push-text';

export interface ResultPublication {
  competitionId: string;
  revision: number;
  /** The rows whose followers are notified. */
  performanceIds: string[];
  correctedPerformanceIds: string[];
}

interface Recipient extends PushDevice {
  locale: Locale;
  /** The groups that the device's user follows. */
  groupIds: string[];
}

/** Devices that receive the same text, because they share a language and their users follow the same rows. */
interface Audience {
  locale: Locale;
  performances: Performance[];
  devices: PushDevice[];
}

// The subquery reads each user's few favorites. As a join, PostgreSQL reads every follower of the groups for each batch.
function listRecipients(database: Database, deviceIds: string[]): Promise<Recipient[]> {
  return database
    .selectFrom('device')
    .innerJoin('appUser', 'appUser.id', 'device.userId')
    .select(['device.id', 'platform', 'token', 'device.locale'])
    .select(sql<string[]>`to_json(array(select group_id from favorite where user_id = device.user_id))`.as('groupIds'))
    .where('device.id', '=', matchAnyId(deviceIds))
    .where('notifyGroups', '=', true)
    .execute();
}

function groupRecipients(recipients: Recipient[], notifiedPerformances: Performance[]): Audience[] {
  const audiences = new Map<string, Audience>();
  for (const { locale, groupIds, ...device } of recipients) {
    const performances = notifiedPerformances.filter(({ groups }) => groups.some(({ id }) => groupIds.includes(id)));
    if (performances.length === 0) continue;

    const key = [locale, ...performances.map(({ id }) => id)].join();
    const audience = audiences.get(key) ?? { locale, performances, devices: [] };
    audience.devices.push(device);
    audiences.set(key, audience);
  }
  return [...audiences.values()];
}

export const resultPushTopic: PushTopic<ResultPublication> = {
  name: 'result',

  async listDeviceIds(database, { performanceIds }) {
    return listFollowerDeviceIds(database, await listPerformanceGroupIds(database, performanceIds));
  },

  async buildMessages(database, publication, deviceIds) {
    const competition = await findCompetition(database, publication.competitionId);
    if (competition?.status !== 'published') return [];

    const notifiedPerformances = competition.performances.filter(({ id }) => publication.performanceIds.includes(id));
    const audiences = groupRecipients(await listRecipients(database, deviceIds), notifiedPerformances);
    return audiences.map(({ locale, performances, devices }) => ({
      type: 'result',
      targetId: competition.id,
      revision: competition.revision,
      collapseId: `${competition.id}:${publication.revision}`,
      devices,
      ...buildResultPushText({
        locale,
        competition,
        performances,
        isCorrection: performances.some(({ id }) => publication.correctedPerformanceIds.includes(id)),
      }),
    }));
  },
};
