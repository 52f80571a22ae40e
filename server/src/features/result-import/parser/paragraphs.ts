import { parseOutcomeHeading } from './outcome';
import { isDivision } from './values';
import { OTHER_DIVISION_PATTERN } from './vocabulary/headings';
import {
  AWARD_LIST_PATTERN,
  FIRST_PLAIN_AWARD_PATTERN,
  LABEL_PATTERN,
  LEADING_ROUND_AWARD_PATTERN,
  NEXT_PLAIN_AWARD_PATTERN,
  NUMBERED_LINE_PATTERN,
  ROUND_AWARD_PATTERN,
  ROUND_LABEL_PATTERN,
  SEGMENT_BOUNDARY_PATTERN,
} from './vocabulary/lists';

export interface LabelledText {
  bullet: string;
  label: string;
  rest: string;
}

/** Splits 【金賞】A、B or 中学校の部：A、B into its label (an outcome, a division or a prefecture) and the rest. */
export function splitLeadingLabel(text: string): LabelledText | null {
  const [prefix, bullet = '', bracketedLabel, plainLabel] = LABEL_PATTERN.exec(text) ?? [];
  const label = bracketedLabel ?? plainLabel;
  if (prefix === undefined || label === undefined) return null;
  const rest = text.slice(prefix.length);
  const headsAwardList = bracketedLabel !== undefined && AWARD_LIST_PATTERN.test(rest);
  const isKnown = isDivision(label) || OTHER_DIVISION_PATTERN.test(label) || parseOutcomeHeading(label) !== null;
  return isKnown || headsAwardList ? { bullet, label, rest } : null;
}

export function removeDivisionLabel(text: string): string {
  const labelledText = splitLeadingLabel(text.trim());
  return labelledText !== null && isDivision(labelledText.label) ? labelledText.rest : text;
}

/** Splits 金賞＝A、B、銀賞＝C, where no bullet separates the lists. In a row such as A中学校 金賞 愛知, no list starts. */
function splitAwardLists(text: string): string[] {
  const lists = removeDivisionLabel(text);
  if (!FIRST_PLAIN_AWARD_PATTERN.test(lists)) return [text];
  const [firstList = '', ...otherLists] = lists.split(NEXT_PLAIN_AWARD_PATTERN);
  return [text.slice(0, text.indexOf(lists)) + firstList, ...otherLists];
}

/** Round brackets usually follow a name. They hold labels in （福井）金賞＝A and in a line that starts （金賞）A. */
function normalizeRoundLabels(text: string): string {
  if (LEADING_ROUND_AWARD_PATTERN.test(removeDivisionLabel(text))) return text.replace(ROUND_AWARD_PATTERN, '【$1】');
  return text.replace(ROUND_LABEL_PATTERN, '【$1】');
}

/** Splits a paragraph that runs several lists together: 【高校】▽金賞 A、B▽銀賞 C。銅賞 D. */
export function splitParagraph(text: string): string[] {
  const segments: string[] = [];
  for (const part of normalizeRoundLabels(text).split(SEGMENT_BOUNDARY_PATTERN)) {
    const labelledPart = splitLeadingLabel(`${part.trim()} `);
    // In A中学校【金賞】 the label ends a row.
    const startsList = labelledPart !== null && (labelledPart.rest !== '' || isDivision(labelledPart.label));
    const isInRow = NUMBERED_LINE_PATTERN.test(segments.at(-1) ?? '');
    if (segments.length === 0 || (startsList && !isInRow)) segments.push(part);
    else segments[segments.length - 1] += part;
  }
  return segments.flatMap(splitAwardLists).map((segment) => segment.trim());
}
