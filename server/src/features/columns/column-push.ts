import type { Locale } from '@wind-band/contract/fields';
import { buildLocalizedMessages } from '../notifications/localized-push';
import type { PushTopic } from '../notifications/push-jobs';
import { findColumn } from './queries';

const ANNOUNCEMENT_TITLES: Record<Locale, string> = { ja: 'お知らせ', en: 'Announcement' };
const COLUMN_TITLES: Record<Locale, string> = { ja: '新着コラム', en: 'New column' };

/** Goes to everyone with notifyOther on, whatever their plan, so it carries the column's title and none of its text. */
export const columnPushTopic: PushTopic<{ columnId: string }> = {
  name: 'column',

  async listDeviceIds(database) {
    const devices = await database
      .selectFrom('device')
      .innerJoin('appUser', 'appUser.id', 'device.userId')
      .select('device.id')
      .where('notifyOther', '=', true)
      .execute();
    return devices.map((device) => device.id);
  },

  async buildMessages(database, { columnId }, deviceIds) {
    const column = await findColumn(database, columnId);
    if (column?.status !== 'published') return [];

    const titles = column.minPlan === 'free' ? ANNOUNCEMENT_TITLES : COLUMN_TITLES;
    return buildLocalizedMessages(database, { type: 'other', targetId: columnId, deviceIds }, (locale) => ({
      title: titles[locale],
      body: column.title,
    }));
  },
};
