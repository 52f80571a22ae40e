import { LOCALES, type Locale } from '@wind-band/contract/fields';
import { matchAnyId } from '../../database/column-types';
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

    const devices = await database
      .selectFrom('device')
      .innerJoin('appUser', 'appUser.id', 'device.userId')
      .select(['device.id', 'platform', 'token', 'device.locale'])
      .where('device.id', '=', matchAnyId(deviceIds))
      .where('notifyOther', '=', true)
      .execute();

    const titles = column.minPlan === 'free' ? ANNOUNCEMENT_TITLES : COLUMN_TITLES;
    return LOCALES.filter((locale) => devices.some((device) => device.locale === locale)).map((locale) => ({
      type: 'other',
      targetId: columnId,
      collapseId: columnId,
      title: titles[locale],
      body: column.title,
      devices: devices.filter((device) => device.locale === locale),
    }));
  },
};
