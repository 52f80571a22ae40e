import type { CompetitionSummary } from '@wind-band/contract/competitions';
import { useFormatters } from '../../../i18n/use-formatters';

/** An undated competition's form holds its sort key, which is shown as the year until the editor picks a date. */
export function useFormatEditedDate(): (date: string, stored: CompetitionSummary | undefined) => string | undefined {
  const { formatDate, formatCompetitionDate } = useFormatters();
  return (date, stored) => {
    if (date === '') return undefined;
    return date === stored?.date ? formatCompetitionDate(stored) : formatDate(date);
  };
}
