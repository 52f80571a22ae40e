import { normalizeCharacters } from './letters';

const KANJI_DIGITS = '〇一二三四五六七八九';
const MIN_PHONE_DIGIT_COUNT = 10;
const MAX_PHONE_DIGIT_COUNT = 11;

// Colons and commas are absent, because they separate the digits of times and scores.
const DIGIT_SEPARATOR_PATTERN = /(?<=\d)[\s\p{Pd}−ー._・/()の]{1,3}(?=\d)/gu;

// These apply after each separator has become a hyphen. A mobile prefix is evidence enough in any grouping.
const MOBILE_NUMBER_PATTERN = /(?<!\d)0-?[5789]-?0(?:-?\d){8}(?!-?\d)/;
const INTERNATIONAL_NUMBER_PATTERN = /\+\d(?:-?\d){9,14}(?![\d点])/;
const LANDLINE_NUMBER_PATTERN = /(?<!\d-?)(?:0[1-9]\d{0,3}-?\d{1,4}-?\d{4}|0120-\d{3}-\d{3})(?!\d)/g;

const CONTACT_PATTERNS = [
  // A mobile prefix spelled in kana.
  /ぜろ(?:きゅう|はち|なな)ぜろ|ゼロ(?:キュウ|ハチ|ナナ)ゼロ/,
  // An email address, and a mail provider after a spelled-out or separate @.
  /\w ?(?:@|\(at\)|\[at\]) ?[a-z\d-]+\.[a-z]{2}/,
  /(?:@|\bat|あっと|アット|まーく|マーク)\W{0,2}(?:gmail|hotmail|icloud|docomo|ezweb|ジーメール)/,
  // A social media handle. A venue, as in 「@NHKホール」, has no underscore or trailing number, and (@_@) has no letter.
  /@(?:[a-z\d]+_+[a-z\d]|_+[a-z\d]{3}|[a-z\d]*[a-z]{3}\.?[\d_])/,
  // A messenger id, and an invitation to add an account or to send it a direct message.
  /\bid ?[:は→] ?[a-z][\w.-]{3}|[a-z]{3}#\d{4}(?![\d\p{L}])/u,
  /(?:\bline|(?<![ァ-ヶー])ライン) ?(?:の?id\b|追加)/,
  /\bdm[をに]? ?(?:して|ください|下さい|送って|待って)/,
  // A URL, also with its first letter dropped.
  /[a-z] ?: ?\/\/|www\.[a-z\d-]+\.[a-z]/,
  // A bare host name. A top-level domain that is also a word needs a path.
  /[a-z\d]\.(?:com|net|org|jp|info|biz|xyz|io|gg|tv|ru|cn)(?![a-z])/,
  /[a-z]\.(?:me|be|ly|ee|co|to|gl|cc|app|link|site|shop|top)\/\w/,
  // A host name with a disguised dot.
  /[a-z\d](?: \. |。| ?(?:\[\.\]|\(dot\)|\bdot\b|ドット|どっと) ?)(?:com|net|org|jp)(?![a-z])/,
  /ドット[ ・]?コム|[a-z\d] ?どっと ?こむ/,
];

function hasPhoneNumber(normalizedText: string): boolean {
  const text = normalizedText
    .replace(/[〇一二三四五六七八九]/g, (kanji) => String(KANJI_DIGITS.indexOf(kanji)))
    .replace(DIGIT_SEPARATOR_PATTERN, '-');
  if (MOBILE_NUMBER_PATTERN.test(text) || INTERNATIONAL_NUMBER_PATTERN.test(text)) return true;

  return (text.match(LANDLINE_NUMBER_PATTERN) ?? []).some((candidate) => {
    const digitCount = candidate.replaceAll('-', '').length;
    return digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount <= MAX_PHONE_DIGIT_COUNT;
  });
}

/** True if `text` holds a phone number, an email address, an account on another service or a link. */
export function hasContactDetails(text: string): boolean {
  const normalizedText = normalizeCharacters(text);
  return hasPhoneNumber(normalizedText) || CONTACT_PATTERNS.some((pattern) => pattern.test(normalizedText));
}
