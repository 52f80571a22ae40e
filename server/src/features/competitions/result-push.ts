import type { Locale } from '@wind-band/contract/fields';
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

/** Devices that receive the same text, because they share a language and their users follow the same rows. */
interface Audience {
  locale: Locale;
  performanceIds: string[];
  devices: PushDevice[];
}

async function listAudiences(database: Database, performanceIds: string[], deviceIds: string[]): Promise<Audience[]> {
  const { rows } = await sql<Audience>`
    select locale, performance_ids, json_agg(json_build_object('id', id, 'platform', platform, 'token', token)) as devices
    from (
      select device.*, array_agg(distinct performance_id order by performance_id) as performance_ids
      from device
      join app_user on app_user.id = device.user_id and app_user.notify_groups
      join favorite on favorite.user_id = device.user_id
      join performance_group on performance_group.group_id = favorite.group_id
      where device.id = ${matchAnyId(deviceIds)} and performance_id = ${matchAnyId(performanceIds)}
      group by device.id
    ) as recipient
    group by locale, performance_ids`.execute(database);
  return rows;
}

export const resultPushTopic: PushTopic<ResultPublication> = {
  name: 'result',

  async listDeviceIds(database, { performanceIds }) {
    return listFollowerDeviceIds(database, await listPerformanceGroupIds(database, performanceIds));
  },

  async buildMessages(database, publication, deviceIds) {
    const competition = await findCompetition(database, publication.competitionId);
    if (competition?.status !== 'published') return [];

    const audiences = await listAudiences(database, publication.performanceIds, deviceIds);
    return audiences.map(({ locale, performanceIds, devices }) => ({
      type: 'result',
      targetId: competition.id,
      revision: competition.revision,
      collapseId: `${competition.id}:${publication.revision}`,
      devices,
      ...buildResultPushText({
        locale,
        competition,
        performances: competition.performances.filter((performance) => performanceIds.includes(performance.id)),
        isCorrection: performanceIds.some((id) => publication.correctedPerformanceIds.includes(id)),
      }),
    }));
  },
};
