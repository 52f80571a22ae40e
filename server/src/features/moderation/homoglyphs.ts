const KATAKANA_BY_KANJI: Record<string, string> = {
  力: 'カ',
  工: 'エ',
  口: 'ロ',
  夕: 'タ',
  卜: 'ト',
  八: 'ハ',
  千: 'チ',
};
const LETTERS_BY_SYMBOL: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', $: 's' };

// A kanji beside another kanji is part of a real word, as 力 in 迫力スゴい.
const LONE_KANJI_BESIDE_KATAKANA_PATTERN =
  /(?<=[ァ-ヶー])\p{Script=Han}(?!\p{Script=Han})|(?<!\p{Script=Han})\p{Script=Han}(?=[ァ-ヶ])/gu;
const SYMBOL_INSIDE_LATIN_WORD_PATTERN = /(?<=[a-z][\d$]?)[\d$](?=[\d$]?[a-z])/g;

/** Replaces the characters that imitate a letter, as in 力ス and d1ck. */
export function replaceHomoglyphs(normalizedText: string): string {
  return normalizedText
    .replace(LONE_KANJI_BESIDE_KATAKANA_PATTERN, (kanji) => KATAKANA_BY_KANJI[kanji] ?? kanji)
    .replace(SYMBOL_INSIDE_LATIN_WORD_PATTERN, (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol);
}
