import fc from 'fast-check';
import { createTextFilter } from './text-filter';

const BLOCKED_WORDS = [
  '死ね',
  'しね',
  'バカ',
  'ばかなの',
  'カス',
  'クズ',
  'クソ',
  'グロ',
  'ブス',
  'きもい',
  'うざい',
  'うんこ',
  'ノロマ',
  'へたくそ',
  'きちがい',
  'ぶっころ',
  'こっそり会',
  'ass',
  'you suck',
];
const ALLOWED_WORDS = ['アレグロ', 'ばかり', '音楽バカ', 'だしね', 'バンド', 'シネ・パラダイス'];

const { getStatus, hasBlockedWord } = createTextFilter({ blocked: BLOCKED_WORDS, allowed: ALLOWED_WORDS });

test.each([
  ['katakana', 'ヘタクソ'],
  ['half-width katakana', 'ﾊﾞｶ'],
  ['mixed kana', 'キモい'],
  ['a separate voicing mark', 'ハ゛カ'],
  ['full-width upper case', 'ＹＯＵ　ＳＵＣＫ'],
  ['spaces', 'お前らき も い'],
  ['punctuation', '死・ね'],
  ['an emoji', 'ば💩か'],
  ['a zero-width space', 'バ\u200Bカ'],
  ['a drawn-out vowel', 'きもーーい'],
  ['a small kana for emphasis', 'バカッ'],
  ['repeated letters', 'you suuuuck'],
  ['repetition', 'シネシネシネ'],
])('hides a blocked word written with %s', (_variant, text) => {
  expect(getStatus(text)).toBe('hidden');
});

test.each([
  ['between a particle and a copula', '人間のくずだな'],
  ['after a particle that the segmenter joins to it', 'まじできもい'],
  ['after a long hiragana word', 'とりあえずしね'],
  ['in katakana before a long hiragana word', 'ブスうるさい'],
  ['before a listed word in a katakana compound', 'クソバンド'],
  ['as the stem of a verb', 'こっそり会おう'],
  ['as the stem of a verb in katakana', 'ブッコロスゾ'],
])('hides a blocked word %s', (_context, text) => {
  expect(getStatus(text)).toBe('hidden');
});

test.each([
  ['an allowed word', '音楽バカですみません'],
  ['an allowed word and its copula', '音楽バカなので'],
  ['an allowed word with a middle dot', 'シネ・パラダイス'],
  ['an allowed word in hiragana', '音楽ばかです'],
  ['an unlisted katakana name', 'カステレードの曲'],
  ['a katakana word with a long vowel', '物販ブース'],
  ['two words of different scripts', 'チューバかっこいい'],
  ['a particle and a katakana word', '春のロマンス'],
  ['two hiragana words', 'なんかすごい'],
  ['an adverb and a noun in hiragana', 'もうざいこうせいだけ'],
  ['a hiragana compound', 'ききちがいかと思った'],
  ['two words around a comma', 'うん、この曲が好き'],
  ['an inflected verb', '個性を活かす'],
  ['a verb with a katakana stem', '隊形がクズれない'],
  ['a casual negative', '後悔しねーよ'],
  ['the end of a kanji compound', '必死ねばった'],
  ['the start of a kanji compound', 'こっそり会場に行きます'],
  ['a longer English word', 'Classy brass and bassoons'],
])('shows a blocked word that arises inside %s', (_context, text) => {
  expect(getStatus(text)).toBe('visible');
});

test.each([
  'アレグロは良いけど顔がグロ',
  'バカばかり',
  '音楽バカってバカなの',
  'ばか りんご',
  '下手だ、しね',
  '下手だシネ',
])('an allowed word does not excuse the blocked word in %s', (text) => {
  expect(getStatus(text)).toBe('hidden');
});

test('hides contact details', () => {
  expect(getStatus('090-1234-5678')).toBe('hidden');
});

test('contact details are not a blocked word', () => {
  expect(hasBlockedWord('090-1234-5678')).toBe(false);
});

test('ignores a listed word without letters', () => {
  const filter = createTextFilter({ blocked: ['\u3164'], allowed: [] });

  expect(filter.getStatus('がんばれ')).toBe('visible');
});

test('hides a blocked word with any separator between its letters', () => {
  const separators = fc.string({
    unit: fc.constantFrom(' ', '　', '.', '・', '★', '\n', '\u200B', '🎺'),
    maxLength: 3,
  });

  fc.assert(
    fc.property(fc.constantFrom(...BLOCKED_WORDS), separators, (word, separator) => {
      expect(getStatus([...word].join(separator))).toBe('hidden');
    }),
    { seed: 1 },
  );
});

test('no surrounding text excuses a blocked word that stands alone', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...ALLOWED_WORDS) }));

  fc.assert(
    fc.property(texts, fc.constantFrom(...BLOCKED_WORDS), texts, (prefix, word, suffix) => {
      expect(getStatus(`${prefix} ${word} ${suffix}`)).toBe('hidden');
    }),
    { seed: 1 },
  );
});

test('shows any katakana word that merely has a blocked word in its middle', () => {
  const katakanaTexts = fc.string({ unit: fc.constantFrom(...'アテナフミヨラルン'), minLength: 1 });

  fc.assert(
    fc.property(katakanaTexts, fc.constantFrom('カス', 'グロ', 'ノロマ'), katakanaTexts, (prefix, word, suffix) => {
      expect(getStatus(`${prefix}${word}${suffix}`)).toBe('visible');
    }),
    { seed: 1 },
  );
});
