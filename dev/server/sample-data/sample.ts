import type { Group } from '@wind-band/contract/groups';
import { addDays, getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { ServerContext } from '@wind-band/server/context';
import type { SampleRole } from './accounts';
import { FEATURED_GROUP_NAME } from './groups';

/** What each feature's sample data builds on. `database` is the one transaction in which all of it is inserted. */
export interface Sample extends ServerContext {
  userIds: Record<SampleRole, string>;
  groups: Group[];
  /** The high school band that the fan follows and the representative and the organizer represent. */
  featuredGroup: Group;
  /** Returns the date `dayCount` days from today, as YYYY-MM-DD. */
  getDateFromToday: (dayCount: number) => string;
}

export function createSample(context: ServerContext, userIds: Sample['userIds'], groups: Group[]): Sample {
  const featuredGroup = groups.find((group) => group.name === FEATURED_GROUP_NAME);
  if (featuredGroup === undefined) throw new Error(`groups has no group with name=${FEATURED_GROUP_NAME}`);

  const getDateFromToday = (dayCount: number): string =>
    addDays(getTokyoDate(context.clock.getCurrentTime()), dayCount);
  return { ...context, userIds, groups, featuredGroup, getDateFromToday };
}
