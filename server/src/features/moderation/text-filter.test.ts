import fc from 'fast-check';
import { listLetterRuns } from './letters';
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
  'ころす',
  'きもいし',
  '氏ね',
  'dick',
  'ass',
  'you suck',
];
const ALLOWED_WORDS = ['アレグロ', 'ばかり', '音楽バカ', 'だしね', 'バンド', 'シネ・パラダイス', 'やくそく'];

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
  ['repeated small kana', 'ぶっっっころす'],
  ['a repeated vowel', 'ばかあああ'],
  ['laughter between its letters', 'へwたwくwそw'],
  ['a kanji that imitates a katakana', '力スしかいない'],
  ['a final kanji that imitates a katakana', 'お前バ力だろ'],
  ['a digit that imitates a letter', 'what a d1ck'],
  ['a masked letter', 'キ〇ガイ'],
  ['an asterisk for a letter', 'what a d*ck'],
])('hides a blocked word written with %s', (_variant, text) => {
  expect(getStatus(text)).toBe('hidden');
});

test.each([
  ['between a particle and a copula', '人間のくずだな'],
  ['after a particle that the segmenter joins to it', 'まじできもい'],
  ['after a long hiragana word', 'とりあえずしね'],
  ['in katakana before a long hiragana word', 'ブスうるさい'],
  ['before a listed word in a katakana compound', 'クソバンド'],
  ['beside a kanji that resembles a katakana', 'その口クソだな'],
  ['before a final particle and more hiragana', 'しねよいますぐ'],
  ['directly before a name', 'しね田中'],
  ['directly after a name', '田中氏ね！まじで'],
  ['after a name and a middle dot', 'タナカ・シネ'],
  ['after a name, both with spaces between the letters', 'タ ナ カ　シ ネ'],
  ['before two final particles', 'ばかかよ'],
  ['after a small kana', 'ぷっへたくそ'],
  ['before a particle that the segmenter joins to it', 'それうざいよ'],
  ['after an honorific', '田中さんばかだよね'],
  ['after an interjection', 'うわっきもい'],
  ['before a final particle and a pronoun', 'うざいよおまえ'],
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
  ['an allowed word with separators between all letters', 'や・く・そ・く'],
  ['a word with a drawn-out vowel', 'なかよくずーっと'],
  ['a kanji compound before katakana', 'すごい迫力ス！'],
  ['two words, and ends inside a sound', 'ひびきは、きもいしょうも'],
  ['two phrases that each start a word', 'あのころ、すごく練習した'],
  ['an allowed word in mixed kana', 'あれグロ'],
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

test('a mask does not complete a short word', () => {
  expect(getStatus('うごき○いい音')).toBe('visible');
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

test('spacing inside a blocked word does not excuse a sentence', () => {
  const sentences = fc.constantFrom(
    ['全員', '死ね', 'ばいいのに'],
    ['フルートは', 'ブス', 'ばっかり'],
    ['お前は', 'へたくそ', 'すぎる'],
  );

  fc.assert(
    fc.property(sentences, fc.constantFrom(' ', '　', '・', '★'), ([prefix, word, suffix], separator) => {
      expect(getStatus(prefix + [...word].join(separator) + suffix)).toBe('hidden');
    }),
    { seed: 1 },
  );
});

test('splits a long run of letters before segmenting it', () => {
  expect(listLetterRuns('あ'.repeat(450)).map((run) => run.length)).toEqual([200, 200, 50]);
});

test('finds a blocked word after 120,000 letters without a gap', () => {
  expect(hasBlockedWord(`${'㌖'.repeat(20_000)}、死ね`)).toBe(true);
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
