import type { CompetitionSummary } from '@wind-band/contract/competitions';
import type { Locale } from '@wind-band/contract/fields';
import { formatOutcome } from '@wind-band/contract/outcome-labels';
import type { PerformanceFields } from '@wind-band/contract/performances';
import { truncateText } from '../notifications/truncate-text';

// These limits keep the payload under the push services' 4,096 bytes even at four bytes a character.
const MAX_LINE_COUNT = 5;
const MAX_TITLE_LENGTH = 100;
const MAX_NAME_LENGTH = 60;
const MAX_OUTCOME_LENGTH = 40;

const TEXTS = {
  ja: {
    correctionPrefix: '【訂正】',
    separator: '：',
    formatOrder: (order: string) => `出演順 ${order}番`,
    formatOmittedCount: (count: number) => `ほか${count}件`,
  },
  en: {
    correctionPrefix: 'Correction: ',
    separator: ': ',
    formatOrder: (order: string) => `running order ${order}`,
    formatOmittedCount: (count: number) => `and ${count} more`,
  },
};

interface ResultPushContent {
  locale: Locale;
  competition: Pick<CompetitionSummary, 'name' | 'division'>;
  /** The rows that the recipient follows. */
  performances: PerformanceFields[];
  isCorrection: boolean;
}

function formatLine(performance: PerformanceFields, locale: Locale): string {
  const { groupName, instrumentation, blockLabel, order } = performance;
  const name = instrumentation === null ? groupName : `${groupName} ${instrumentation}`;
  const isScheduled = performance.award === 'pending' && !performance.representative && order !== null;
  const outcome = isScheduled
    ? TEXTS[locale].formatOrder(`${blockLabel ?? ''} ${order}`.trim())
    : formatOutcome(performance, locale);
  return truncateText(name, MAX_NAME_LENGTH) + TEXTS[locale].separator + truncateText(outcome, MAX_OUTCOME_LENGTH);
}

export function buildResultPushText({ locale, competition, performances, isCorrection }: ResultPushContent): {
  title: string;
  body: string;
} {
  const texts = TEXTS[locale];
  const title = `${isCorrection ? texts.correctionPrefix : ''}${competition.name} ${competition.division}`;
  const lines = performances.slice(0, MAX_LINE_COUNT).map((performance) => formatLine(performance, locale));
  if (performances.length > MAX_LINE_COUNT) lines.push(texts.formatOmittedCount(performances.length - MAX_LINE_COUNT));
  return { title: truncateText(title, MAX_TITLE_LENGTH), body: lines.join('\n') };
}
