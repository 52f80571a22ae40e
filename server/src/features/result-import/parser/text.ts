/** Separates the cells of a delimited line in its `text`. No cell contains two spaces in a row. */
export const CELL_GAP = '  ';

/** Stands for content that could not be decoded. A line that holds it is unreadable. */
export const REPLACEMENT_CHARACTER = '\ufffd';

const OPENING_BRACKETS = '(（「『【〈《[［';
const CLOSING_BRACKETS = ')）」』】〉》]］';

/** PDF text often has radicals in place of kanji. NFKC leaves these as they are, or gives an obsolete form. */
// prettier-ignore
const KANJI_BY_RADICAL: Record<string, string> = {
  '⺟': '母', '⺠': '民', '⻄': '西', '⻑': '長', '⻘': '青', '⻤': '鬼', '⻨': '麦', '⻩': '黄', '⻫': '斉', '⻯': '竜', '⻲': '亀',
  '\u2f3e': '戸', '\u2fad': '青', '\u2fc8': '黄', '\u2fca': '黒',
};

const LINE_ENDING_PATTERN = /\r\n?|[\u0085\u2028\u2029]/g;
const INVISIBLE_CHARACTER_PATTERN = /(?<!\p{Extended_Pictographic})\p{Cf}|\p{Surrogate}|\p{Variation_Selector}/gu;
const UNUSUAL_SPACE_PATTERN = /[^\S\n\t\u3000]|[^\P{Cc}\n\t]/gu;
const HALF_WIDTH_KANA_OR_RADICAL_PATTERN = /[\uff61-\uff9f]+|[\u2e80-\u2fdf]/g;
const EMOJI_AFTER_OUTCOME_PATTERN = /(?<=賞|代表)\p{Emoji_Presentation}+/gu;

/** Unifies line endings, drops invisible characters, and repairs half-width kana and the look-alikes in PDF text. */
export function cleanText(text: string): string {
  return text
    .replace(LINE_ENDING_PATTERN, '\n')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(UNUSUAL_SPACE_PATTERN, ' ')
    .replace(HALF_WIDTH_KANA_OR_RADICAL_PATTERN, (match) => KANJI_BY_RADICAL[match] ?? match.normalize('NFKC'))
    .replace(EMOJI_AFTER_OUTCOME_PATTERN, '')
    .replace(/\u2027/g, '・')
    .replace(/\u2215/g, '／')
    .normalize('NFC');
}

/** Returns the form in which text is compared with a vocabulary: half-width and without spaces. */
export function compactText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the `text` of a line that has `cells`. */
export function joinCells(cells: string[]): string {
  return cells.filter((cell) => cell !== '').join(CELL_GAP);
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

export function hasOpenBracket(text: string): boolean {
  return /[(（][^()（）]*$|[「『《][^」』》]*$/.test(text);
}

/** Returns the trimmed, non-empty parts of `text` between the `separators` that no bracket encloses. */
export function splitOutsideBrackets(text: string, separators: string): string[] {
  const parts = [''];
  let depth = 0;
  for (const character of text) {
    if (OPENING_BRACKETS.includes(character)) depth += 1;
    if (CLOSING_BRACKETS.includes(character)) depth = Math.max(0, depth - 1);
    if (depth === 0 && separators.includes(character)) parts.push('');
    else parts[parts.length - 1] += character;
  }
  return parts.map((part) => part.trim()).filter((part) => part !== '');
}

/** Builds a pattern that matches a whole text equal to one of `alternatives`, in any letter case. */
export function buildWholePattern(...alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join('|')})$`, 'iu');
}
