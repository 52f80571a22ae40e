const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Each key is a variant spelling of its value in names of schools and places. */
// prettier-ignore
const CHARACTER_VARIANTS: Record<string, string> = {
  ゖ: 'け', ゕ: 'け', 附: '付', 學: '学', 髙: '高', 﨑: '崎', 嵜: '崎', 國: '国', 澤: '沢', 濱: '浜', 濵: '浜',
  邊: '辺', 邉: '辺', 齋: '斎', 齊: '斉', 櫻: '桜', 龍: '竜', 藝: '芸', 應: '応', 廣: '広', 德: '徳', 惠: '恵',
  眞: '真', 瀧: '滝', 嶋: '島', 舘: '館', 條: '条', 豐: '豊', 榮: '栄', 曾: '曽', 萬: '万', 竈: '釜', 𠮷: '吉',
};

/** Returns the form in which text is compared: hiragana, lower case, one width, letters and digits only. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{Letter}\p{Number}]/gu, '')
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
    .replace(/./gu, (character) => CHARACTER_VARIANTS[character] ?? character)
    .replace(/(?<=\p{Script=Han})が/gu, 'け');
}

/** Returns the value of band_group.search_text: the normalized name and reading, separated by a space. */
export function buildGroupSearchText({ name, kana }: { name: string; kana: string | null }): string {
  return `${normalizeSearchText(name)} ${normalizeSearchText(kana ?? '')}`.trim();
}
