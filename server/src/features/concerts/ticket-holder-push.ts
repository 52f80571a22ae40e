import type { Concert } from '@wind-band/contract/concerts';
import type { Locale } from '@wind-band/contract/fields';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema';
import { buildLocalizedMessages, truncatePushPart, type PushText } from '../notifications/localized-push';
import type { PushTopic } from '../notifications/push-jobs';
import { findConcert } from './queries';
import { formatSchedule } from './schedule';

function selectHolderIds(
  database: Database,
  concertId: string,
): SelectQueryBuilder<DB, 'ticket', { userId: string | null }> {
  return database
    .selectFrom('ticket')
    .select('userId')
    .where('concertId', '=', concertId)
    .where('cancelledAt', 'is', null);
}

async function listHolderDeviceIds(database: Database, { concertId }: { concertId: string }): Promise<string[]> {
  const devices = await database
    .selectFrom('device')
    .select('id')
    .where('userId', 'in', selectHolderIds(database, concertId))
    .execute();
  return devices.map((device) => device.id);
}

function buildWithdrawalText(concert: Concert, locale: Locale): PushText {
  const title = truncatePushPart(concert.title);
  return locale === 'ja'
    ? {
        title: 'ご予約の演奏会が取り下げられました',
        body: `${title}\n中止の可能性があります。主催者にご確認ください。`,
      }
    : { title: 'A concert you booked was withdrawn', body: `${title}\nIt may be cancelled. Check with the organizer.` };
}

function buildUpdateText(concert: Concert, locale: Locale): PushText {
  const title = truncatePushPart(concert.title);
  const venue = truncatePushPart(concert.venue);
  const schedule = formatSchedule(concert, locale);
  return locale === 'ja'
    ? { title: 'ご予約の演奏会の開催情報が更新されました', body: `${title}\n${schedule} ${venue}` }
    : { title: 'A concert you booked was updated', body: `${title}\nNow on ${schedule} at ${venue}` };
}

function buildDeletionText(concert: Concert, locale: Locale): PushText {
  const title = truncatePushPart(concert.title);
  return locale === 'ja'
    ? { title: 'ご予約のチケットが無効になりました', body: `${title}\n入場方法は主催者にご確認ください。` }
    : { title: 'Your tickets are no longer valid', body: `${title}\nAsk the organizer about admission.` };
}

/** Gives the holders of a concert's tickets its current state: withdrawn, or its date, start time and venue. */
export const ticketHolderPushTopic: PushTopic<{ concertId: string }> = {
  name: 'ticket_holder',
  listDeviceIds: listHolderDeviceIds,

  async buildMessages(database, { concertId }, deviceIds) {
    const concert = await findConcert(database, concertId);
    if (concert === undefined) return [];

    const buildText = concert.status === 'published' ? buildUpdateText : buildWithdrawalText;
    const userIds = selectHolderIds(database, concertId);
    return buildLocalizedMessages(database, { type: 'concert', targetId: concertId, deviceIds, userIds }, (locale) =>
      buildText(concert, locale),
    );
  },
};

/** Tells the holders that their tickets were deleted. Enqueue its batches while the tickets still exist. */
export const ticketDeletionPushTopic: PushTopic<{ concertId: string }> = {
  name: 'ticket_deletion',
  listDeviceIds: listHolderDeviceIds,

  async buildMessages(database, { concertId }, deviceIds) {
    const concert = await findConcert(database, concertId);
    if (concert === undefined) return [];

    return buildLocalizedMessages(database, { type: 'concert', targetId: concertId, deviceIds }, (locale) =>
      buildDeletionText(concert, locale),
    );
  },
};
