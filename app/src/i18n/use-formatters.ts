import { formatCompetitionDate, formatDate, formatTimestamp } from '@wind-band/contract/date-format';
import type { Locale } from '@wind-band/contract/fields';
import type { Prefecture, RegionName } from '@wind-band/contract/prefectures';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/errors';

interface Formatters {
  formatDate: (date: string) => string;
  formatCompetitionDate: (competition: { date: string; hasDate: boolean; year: number }) => string;
  formatTimestamp: (timestamp: string) => string;
  formatPlace: (place: Prefecture | RegionName) => string;
  formatError: (error: unknown) => string;
}

export function useLocale(): Locale {
  return useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
}

export function useFormatters(): Formatters {
  const { t } = useTranslation(['errors', 'places']);
  const locale = useLocale();

  return {
    formatDate: (date) => formatDate(date, locale),
    formatCompetitionDate: (competition) => formatCompetitionDate(competition, locale),
    formatTimestamp: (timestamp) => formatTimestamp(timestamp, locale),
    formatPlace: (place) => t(`places:names.${place}`),
    formatError: (error) => t(getErrorCode(error)),
  };
}

/** Joins the non-empty parts of a caption: 大阪府 · 高校. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
