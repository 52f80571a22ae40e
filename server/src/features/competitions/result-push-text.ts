import type { CompetitionSummary } from '@wind-band/contract/competitions';
import type { Locale } from '@wind-band/contract/fields';
import { formatOutcome } from '@wind-band/contract/outcome-labels';
import type { PerformanceFields } from '@wind-band/contract/performances';
import { truncateText } from '../notifications/truncate-text';
import { listAnnouncedFields } from './changes';

// These limits keep the payload under the push services' 4,096 bytes even at four bytes a character.
const MAX_LINE_COUNT = 5;
const MAX_TITLE_LENGTH = 100;
const MAX_NAME_LENGTH = 60;
const MAX_OUTCOME_LENGTH = 40;

const TEXTS = {
  ja: {
    correctionPrefix: '【訂正】',
    formatPastPrefix: (year: number) => `【${year}年度の記録】`,
    separator: '：',
    formatOrder: (order: string) => `出演順 ${order}番`,
    formatRetraction: (outcome: string) => `「${outcome}」の掲載を取り消しました`,
    formatOmittedCount: (count: number) => `ほか${count}件`,
  },
  en: {
    correctionPrefix: 'Correction: ',
    formatPastPrefix: (year: number) => `Past result (${year}): `,
    separator: ': ',
    formatOrder: (order: string) => `running order ${order}`,
    formatRetraction: (outcome: string) => `“${outcome}” has been retracted`,
    formatOmittedCount: (count: number) => `and ${count} more`,
  },
};

interface ResultPushContent {
  locale: Locale;
  competition: Pick<CompetitionSummary, 'name' | 'division' | 'year'>;
  /** True if the title must name the year, so that the push is not taken for today's result. */
  isPast: boolean;
  /** The rows that the recipient follows. */
  performances: PerformanceFields[];
  /** The rows that the recipient's groups have lost. */
  retractedPerformances: PerformanceFields[];
  isCorrection: boolean;
}

function formatAnnouncement(performance: PerformanceFields, locale: Locale): string {
  const { blockLabel, order } = performance;
  const isScheduled = listAnnouncedFields(performance).length === 0 && order !== null;
  const text = isScheduled
    ? TEXTS[locale].formatOrder(`${blockLabel ?? ''} ${order}`.trim())
    : formatOutcome(performance, locale);
  return truncateText(text, MAX_OUTCOME_LENGTH);
}

function formatName({ groupName, instrumentation }: PerformanceFields): string {
  return truncateText(instrumentation === null ? groupName : `${groupName} ${instrumentation}`, MAX_NAME_LENGTH);
}

export function buildResultPushText({
  locale,
  competition,
  isPast,
  performances,
  retractedPerformances,
  isCorrection,
}: ResultPushContent): { title: string; body: string } {
  const { correctionPrefix, formatPastPrefix, separator, formatRetraction, formatOmittedCount } = TEXTS[locale];
  const prefix = (isCorrection ? correctionPrefix : '') + (isPast ? formatPastPrefix(competition.year) : '');
  const title = `${prefix}${competition.name} ${competition.division}`;
  const lines = [
    ...performances.map((row) => formatName(row) + separator + formatAnnouncement(row, locale)),
    ...retractedPerformances.map(
      (row) => formatName(row) + separator + formatRetraction(formatAnnouncement(row, locale)),
    ),
  ];
  const shownLines = lines.slice(0, MAX_LINE_COUNT);
  if (lines.length > MAX_LINE_COUNT) shownLines.push(formatOmittedCount(lines.length - MAX_LINE_COUNT));
  return { title: truncateText(title, MAX_TITLE_LENGTH), body: shownLines.join('\n') };
}
