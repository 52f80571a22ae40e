import { isDivision } from './heading';
import { parseOutcomeHeading } from './outcome';
import { BULLETS, OTHER_DIVISION_PATTERN } from './vocabulary/headings';

const OPENING_BRACKETS = '【〈《≪＜<[［〔';
const BRACKETED_LABEL = `[${OPENING_BRACKETS}]([^${OPENING_BRACKETS}]{1,40}?)[】〉》≫＞>\\]］〕]`;
const PLAIN_LABEL = '(代\\s+表|[^\\s:：=＝…]{1,40})(?=[\\s:：=＝…])';
const LABEL_PATTERN = new RegExp(`^[${BULLETS}※]?\\s?(?:${BRACKETED_LABEL}|${PLAIN_LABEL})[\\s:：=＝…]*`);

const AWARD = '(?:[金銀銅]|優[秀良]|奨励)';
const AWARD_LIST_PATTERN = new RegExp(`^\\P{L}?${AWARD}賞?[】〉》=＝:：]\\s?\\S`, 'u');
const PLAIN_AWARD_LABEL = `${AWARD}(?:賞?[=＝:：…]|賞\\s)`;
const FIRST_PLAIN_AWARD_PATTERN = new RegExp(`^\\s*\\P{L}?${PLAIN_AWARD_LABEL}`, 'u');
const NEXT_PLAIN_AWARD_PATTERN = new RegExp(`(?<=\\S)[、\\s●]+(?=${PLAIN_AWARD_LABEL})`);
const SEGMENT_BOUNDARY_PATTERN = new RegExp(`(?<![▽▼◆◇■])(?=[▽▼◆◇■${OPENING_BRACKETS}][^▽▼◆◇■])|(?<=。)(?!。)`);

/** Splits 【金賞】A、B or 中学校の部：A、B into its label (an outcome, a division or a prefecture) and the rest. */
export function splitLeadingLabel(text: string): { label: string; rest: string } | null {
  const [prefix, bracketedLabel, plainLabel] = LABEL_PATTERN.exec(text) ?? [];
  const label = bracketedLabel ?? plainLabel;
  if (prefix === undefined || label === undefined) return null;
  const rest = text.slice(prefix.length);
  const headsAwardList = bracketedLabel !== undefined && AWARD_LIST_PATTERN.test(rest);
  const isKnown = isDivision(label) || OTHER_DIVISION_PATTERN.test(label) || parseOutcomeHeading(label) !== null;
  return isKnown || headsAwardList ? { label, rest } : null;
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
  if (/^[(（][金銀銅]賞[)）]./.test(removeDivisionLabel(text)))
    return text.replace(/[(（]([金銀銅]賞)[)）]/g, '【$1】');
  return text.replace(/(?<=^|[▽▼◆◇■】。])\s?[(（]([^()（）]{2,8})[)）](?=\s?\P{L}?[金銀銅]賞)/gu, '【$1】');
}

/** Splits a paragraph that runs several lists together: 【高校】▽金賞 A、B▽銀賞 C。銅賞 D. */
export function splitParagraph(text: string): string[] {
  const segments: string[] = [];
  for (const part of normalizeRoundLabels(text).split(SEGMENT_BOUNDARY_PATTERN)) {
    const labelledPart = splitLeadingLabel(`${part.trim()} `);
    // In A中学校【金賞】 the label ends a row.
    const startsList = labelledPart !== null && (labelledPart.rest !== '' || isDivision(labelledPart.label));
    const isInRow = /^[0-9０-９]{1,3}[\s.．]/.test(segments.at(-1) ?? '');
    if (segments.length === 0 || (startsList && !isInRow)) segments.push(part);
    else segments[segments.length - 1] += part;
  }
  return segments.flatMap(splitAwardLists).map((segment) => segment.trim());
}
