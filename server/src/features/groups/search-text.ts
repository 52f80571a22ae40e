const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Each key is a variant spelling of its value in names of schools and places. */
// prettier-ignore
const CHARACTER_VARIANTS: Record<string, string> = {
  ゖ: 'け', ゕ: 'け', 附: '付', 學: '学', 髙: '高', 﨑: '崎', 嵜: '崎', 國: '国', 澤: '沢', 濱: '浜', 濵: '浜',
  邊: '辺', 邉: '辺', 齋: '斎', 齊: '斉', 櫻: '桜', 龍: '竜', 藝: '芸', 應: '応', 廣: '広', 德: '徳', 惠: '恵',
  眞: '真', 瀧: '滝', 嶋: '島', 舘: '館', 條: '条', 豐: '豊', 榮: '栄', 曾: '曽', 萬: '万', 竈: '釜', 𠮷: '吉',
  竃: '釜', 辯: '弁', 鷗: '鴎', 檜: '桧', 籠: '篭', 諫: '諌', 淵: '渕', 冨: '富', 峯: '峰', 槇: '槙', 檮: '梼',
  鶯: '鴬', 曉: '暁', 彌: '弥', 禮: '礼', 壽: '寿', 圓: '円', 實: '実', 會: '会', 驒: '騨', 溪: '渓', 蘆: '芦',
  鹽: '塩', 稻: '稲', 靜: '静', 關: '関', 橫: '横', 黑: '黒', 綠: '緑', 瀨: '瀬', 淸: '清', 靑: '青', 麴: '麹',
  ぁ: 'あ', ぃ: 'い', ぅ: 'う', ぇ: 'え', ぉ: 'お', が: 'け',
};
const VARIANT_PATTERN = new RegExp(`[${Object.keys(CHARACTER_VARIANTS).join('')}]`, 'gu');

export function convertToHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (katakana) =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

/** Returns the form in which text is compared: hiragana, lower case, one width, letters and digits only. */
export function normalizeSearchText(text: string): string {
  const letters = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{Letter}\p{Number}]/gu, '');
  return convertToHiragana(letters).replace(VARIANT_PATTERN, (variant) => CHARACTER_VARIANTS[variant] ?? variant);
}

/** Returns the value of band_group.search_text: the normalized name and reading, separated by a space. */
export function buildGroupSearchText({ name, kana }: { name: string; kana: string | null }): string {
  return `${normalizeSearchText(name)} ${normalizeSearchText(kana ?? '')}`.trim();
}
