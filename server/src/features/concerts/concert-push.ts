import type { Concert } from '@wind-band/contract/concerts';
import { formatDate } from '@wind-band/contract/date-format';
import type { Locale } from '@wind-band/contract/fields';
import { buildLocalizedMessages, truncatePushPart, type PushText } from '../notifications/localized-push';
import type { PushTopic } from '../notifications/push-jobs';
import { listFollowerDeviceIds } from '../notifications/queries';
import { findConcert } from './queries';

function buildPushText(concert: Concert, groupName: string, locale: Locale): PushText {
  const name = truncatePushPart(groupName);
  const title = truncatePushPart(concert.title);
  const venue = truncatePushPart(concert.venue);
  const date = formatDate(concert.date, locale);
  return locale === 'ja'
    ? { title: `${name}の演奏会`, body: `${title}\n${date} ${venue}` }
    : { title: `New concert: ${name}`, body: `${title}\n${date} at ${venue}` };
}

/** Announces a concert to the followers of its group. */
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
    const userIds = database.selectFrom('favorite').select('userId').where('groupId', '=', group.id);
    return buildLocalizedMessages(database, { type: 'concert', targetId: concertId, deviceIds, userIds }, (locale) =>
      buildPushText(concert, group.name, locale),
    );
  },
};
