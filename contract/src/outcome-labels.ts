import type { Locale } from './fields';
import type { Award, Outcome } from './performances';

/** The words for outcomes, shared by the app's badges, push texts and web pages. */
export const OUTCOME_LABELS: Record<Locale, Record<Award | 'representative' | 'runnerUp', string>> = {
  ja: {
    gold: '金賞',
    silver: '銀賞',
    bronze: '銅賞',
    none: '賞なし',
    pending: '結果待ち',
    representative: '代表',
    runnerUp: '次点',
  },
  en: {
    gold: 'Gold',
    silver: 'Silver',
    bronze: 'Bronze',
    none: 'No award',
    pending: 'Pending',
    representative: 'Advances',
    runnerUp: 'Runner-up',
  },
};

/** Returns an outcome as one line of text: 金賞・朝日賞・代表. */
export function formatOutcome(outcome: Outcome, locale: Locale): string {
  return listOutcomeParts(outcome, locale)
    .map((part) => part.text)
    .join(locale === 'ja' ? '・' : ', ');
}

export interface OutcomePart {
  kind: Award | 'awardLabel' | 'representative' | 'runnerUp';
  text: string;
}

/** Lists what is shown for an outcome. "No award" and "Pending" appear only when nothing else was decided. */
export function listOutcomeParts(outcome: Outcome, locale: Locale): OutcomePart[] {
  const labels = OUTCOME_LABELS[locale];
  const parts: OutcomePart[] = [];
  if (outcome.awardLabel !== null) parts.push({ kind: 'awardLabel', text: outcome.awardLabel });
  if (outcome.representative) parts.push({ kind: 'representative', text: labels.representative });
  if (outcome.runnerUp) parts.push({ kind: 'runnerUp', text: labels.runnerUp });

  const isGraded = outcome.award !== 'none' && outcome.award !== 'pending';
  return isGraded || parts.length === 0 ? [{ kind: outcome.award, text: labels[outcome.award] }, ...parts] : parts;
}
