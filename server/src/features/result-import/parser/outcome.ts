import type { Outcome } from '@wind-band/contract/performances';
import { buildWholePattern, compactText } from './text';
import type { Legend, OutcomeWord } from './types';
import { FLAG_TITLE_SUFFIX_PATTERN } from './vocabulary/columns';
import { BULLETS, NON_OUTCOME_HEADING_PATTERN, OUTCOME_HEADING_SUFFIX_PATTERN } from './vocabulary/headings';
import {
  EVENT_BEFORE_MEDAL_PATTERN,
  MARK_VARIANTS,
  MARKS,
  OUTCOME_WORDS,
  PRIZE_PATTERN,
  STAGE,
} from './vocabulary/outcomes';
import { FULL_PREFECTURE_PATTERN } from './vocabulary/places';

const MAX_OUTCOME_LENGTH = 80;
const MEDALS = ['gold', 'silver', 'bronze'] as const;
const WORD_PATTERNS = OUTCOME_WORDS.map(([kind, pattern]) => ({ kind, pattern: new RegExp(`^(?:${pattern})`, 'i') }));
const PART_PATTERN = new RegExp(`[${MARKS}]|[^${MARKS}\\s・、,/()【】<>〈〉《》≪≫[\\]=:+&→⇒]+`, 'g');
const HEADING_DECORATION_PATTERN = new RegExp(
  `^[${BULLETS}※]+|[【】<>〈〉《》≪≫「」『』〔〕[\\]:=.~〜―─\\p{Emoji_Presentation}-]|第\\d+回|アンサンブル(?=[金銀銅])`,
  'gu',
);
const STAGE_PATTERN = buildWholePattern(STAGE);
const SPACED_OUT_PATTERN = /(?:^|\s)\S\s+\S(?:\s|$)/;

export function normalizeMark(mark: string): string {
  return MARK_VARIANTS[mark] ?? mark;
}

/** Reads words that are written without a separator, as in 金賞代表. */
function parseJoinedWords(text: string): OutcomeWord[] | null {
  if (text === '') return [];
  for (const { kind, pattern } of WORD_PATTERNS) {
    const word = pattern.exec(text)?.[0];
    if (word === undefined) continue;
    const otherWords = parseJoinedWords(text.slice(word.length));
    // 優秀指揮者賞 is one prize, not the grade 優秀 and a prize.
    const isPrizePrefix = otherWords?.[0]?.kind === 'prize' && !word.endsWith('賞');
    if (otherWords !== null && !isPrizePrefix) return [{ kind, text: word }, ...otherWords];
    break;
  }
  return PRIZE_PATTERN.test(text) && !/[金銀銅]賞$/.test(text) ? [{ kind: 'prize', text }] : null;
}

function parseParts(text: string, legend: Legend | undefined): OutcomeWord[] | null {
  const parts = (text.match(PART_PATTERN) ?? []).map((part): OutcomeWord[] | null => {
    if (!MARKS.includes(part)) return parseJoinedWords(part);
    return legend?.get(normalizeMark(part)) ?? [{ kind: 'unknownMark', text: part }];
  });
  return parts.length > 0 && parts.every((words) => words !== null) ? parts.flat() : null;
}

/** Reads a text such as 金・代表・朝日賞 or 金賞◎. Returns null unless all of it is about the outcome. */
export function parseOutcomeWords(text: string, legend?: Legend): OutcomeWord[] | null {
  // Before the award, an event is the one that gave it: 県大会 金賞.
  if (text.length > MAX_OUTCOME_LENGTH || EVENT_BEFORE_MEDAL_PATTERN.test(text)) return null;
  const isSpacedOut = SPACED_OUT_PATTERN.test(text);
  return (isSpacedOut ? parseParts(compactText(text), legend) : null) ?? parseParts(text.normalize('NFKC'), legend);
}

/** Returns what a check mark means in the column titled `title`: 代表, 金賞, or the next stage alone (全国). */
export function parseFlagTitle(title: string): OutcomeWord[] {
  const text = compactText(title).replace(FLAG_TITLE_SUFFIX_PATTERN, '');
  if (STAGE_PATTERN.test(text) && !FULL_PREFECTURE_PATTERN.test(text)) return [{ kind: 'representative', text }];
  return parseOutcomeWords(text)?.filter((word) => word.kind !== 'unknownMark') ?? [];
}

/** Reads a heading such as 【金賞】, 優勝（演奏順） or ◆県大会出場団体, under which names are listed. */
export function parseOutcomeHeading(text: string): OutcomeWord[] | null {
  if (text.length > MAX_OUTCOME_LENGTH) return null;
  const label = text
    .normalize('NFKC')
    .replace(HEADING_DECORATION_PATTERN, '')
    .replace(/\s+(?=\(|$)/g, '')
    .replace(OUTCOME_HEADING_SUFFIX_PATTERN, '')
    .trim();
  // Alone on a line, 県大会 is a title and 出場団体 introduces all entrants.
  if (NON_OUTCOME_HEADING_PATTERN.test(label)) return null;
  const words = parseOutcomeWords(label)?.filter((word) => word.kind !== 'unknownMark') ?? [];
  return words.length > 0 && !hasConflictingMedals(words) ? words : null;
}

function listMedals(words: OutcomeWord[]): (typeof MEDALS)[number][] {
  return MEDALS.filter((medal) => words.some((word) => word.kind === medal));
}

export function hasConflictingMedals(words: OutcomeWord[]): boolean {
  return listMedals(words).length > 1;
}

/** True if `words` hold the main award: gold, silver, bronze or a grade in their place. */
export function hasMainAward(words: OutcomeWord[]): boolean {
  return listMedals(words).length > 0 || words.some((word) => word.kind === 'grade');
}

export function toOutcome(words: OutcomeWord[]): Outcome {
  const labels = words.filter(({ kind }) => kind === 'grade' || kind === 'prize').map((word) => word.text);
  const isDecided = words.some((word) => word.kind !== 'unknownMark');
  return {
    award: listMedals(words)[0] ?? (isDecided ? 'none' : 'pending'),
    awardLabel: labels.includes('失格') ? '失格' : [...new Set(labels)].join('・') || null,
    representative: words.some((word) => word.kind === 'representative'),
    runnerUp: words.some((word) => word.kind === 'runnerUp'),
  };
}
