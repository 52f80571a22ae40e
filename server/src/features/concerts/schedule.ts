import type { Concert } from '@wind-band/contract/concerts';
import { formatDate } from '@wind-band/contract/date-format';
import type { Locale } from '@wind-band/contract/fields';

export function formatSchedule({ date, startTime }: Pick<Concert, 'date' | 'startTime'>, locale: Locale): string {
  const dateText = formatDate(date, locale);
  if (startTime === null) return dateText;
  return locale === 'ja' ? `${dateText} ${startTime}開演` : `${dateText}, ${startTime}`;
}
