import type { Locale } from '@wind-band/contract/fields';
import type { Performance } from '@wind-band/contract/performances';
import { sql } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { PushDevice } from '../../ports/push-sender';
import type { PushTopic } from '../notifications/push-jobs';
import { listFollowerDeviceIds } from '../notifications/queries';
import { getGroupNamesById, listPerformanceGroupIds } from './performance-queries';
import { findCompetition } from './queries';
import { buildResultPushText } from './result-push-text';
import { omitRepeatedResults, type Retraction } from './retractions';
import { toPerformanceRow } from './revision-plan';

export interface ResultPublication {
  competitionId: string;
  revision: number;
  /** The rows whose followers are notified. */
  performanceIds: string[];
  correctedPerformanceIds: string[];
  // These two are absent in a job that an earlier release enqueued.
  retractions?: Retraction[];
  isPast?: boolean;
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
  retractions: Retraction[];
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

function groupRecipients(
  recipients: Recipient[],
  notifiedPerformances: Performance[],
  allRetractions: Retraction[],
): Audience[] {
  const audiences = new Map<string, Audience>();
  for (const { locale, groupIds, ...device } of recipients) {
    const performances = notifiedPerformances.filter(({ groups }) => groups.some(({ id }) => groupIds.includes(id)));
    const retractions = allRetractions.filter(({ groupId }) => groupIds.includes(groupId));
    if (performances.length === 0 && retractions.length === 0) continue;

    const key = [locale, ...performances.map(({ id }) => id), ...retractions.map(({ groupId }) => groupId)].join();
    const audience = audiences.get(key) ?? { locale, performances, retractions, devices: [] };
    audience.devices.push(device);
    audiences.set(key, audience);
  }
  return [...audiences.values()];
}

/** A wrongly linked row has another school's printed name, so a retraction names the group that the recipient follows. */
async function applyGroupNames(database: Database, retractions: Retraction[]): Promise<Retraction[]> {
  if (retractions.length === 0) return [];

  const namesById = await getGroupNamesById(
    database,
    retractions.map(({ groupId }) => groupId),
  );
  return retractions.map(({ groupId, performance }) => ({
    groupId,
    performance: { ...performance, groupName: namesById.get(groupId) ?? performance.groupName },
  }));
}

export const resultPushTopic: PushTopic<ResultPublication> = {
  name: 'result',

  async listDeviceIds(database, { performanceIds, retractions = [] }) {
    const groupIds = await listPerformanceGroupIds(database, performanceIds);
    return listFollowerDeviceIds(database, [...groupIds, ...retractions.map(({ groupId }) => groupId)]);
  },

  async buildMessages(database, publication, deviceIds) {
    const competition = await findCompetition(database, publication.competitionId);
    if (competition?.status !== 'published') return [];

    const currentRows = competition.performances.map(toPerformanceRow);
    const audiences = groupRecipients(
      await listRecipients(database, deviceIds),
      competition.performances.filter(({ id }) => publication.performanceIds.includes(id)),
      await applyGroupNames(database, omitRepeatedResults(publication.retractions ?? [], currentRows)),
    );
    return audiences.map(({ locale, performances, retractions, devices }) => ({
      type: 'result',
      targetId: competition.id,
      revision: competition.revision,
      collapseId: `${competition.id}:${publication.revision}`,
      devices,
      ...buildResultPushText({
        locale,
        competition,
        isPast: publication.isPast ?? false,
        performances,
        retractedPerformances: retractions.map((retraction) => retraction.performance),
        isCorrection:
          retractions.length > 0 || performances.some(({ id }) => publication.correctedPerformanceIds.includes(id)),
      }),
    }));
  },
};
