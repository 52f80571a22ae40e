import fc from 'fast-check';
import { createTextFilter } from './text-filter';

const { getStatus } = createTextFilter({
  blocked: [
    '死ね',
    'しね',
    'バカ',
    'カス',
    'クソ',
    'グロ',
    'ブス',
    'きもい',
    'うんこ',
    'ノロマ',
    'へたくそ',
    'ass',
    'you suck',
  ],
  allowed: ['アレグロ', 'ばかり', '親バカ', 'だしね', 'バンド', 'シネ・パラダイス'],
});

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
  ['repeated letters', 'you suuuuck'],
  ['a katakana compound', 'クソバンド'],
  ['repetition', 'シネシネシネ'],
])('hides a blocked word written with %s', (_variant, text) => {
  expect(getStatus(text)).toBe('hidden');
});

test.each([
  ['an allowed word', '親バカですみません'],
  ['an allowed word with a middle dot', 'シネ・パラダイス'],
  ['an allowed word in hiragana', 'あれぐろ'],
  ['an unlisted katakana name', 'カステレードの曲'],
  ['a katakana word with a long vowel', '物販ブース'],
  ['two words of different scripts', 'チューバかっこいい'],
  ['a particle and a katakana word', '春のロマンス'],
  ['two hiragana words', 'なんかすごい'],
  ['two words around a comma', 'うん、これぞ名演'],
  ['an inflected verb', '個性を活かす'],
  ['a kanji compound', '必死ねばった'],
  ['a longer English word', 'Classy brass and bassoons'],
])('shows a blocked word that arises inside %s', (_context, text) => {
  expect(getStatus(text)).toBe('visible');
});

test.each(['アレグロは良いけど顔がグロ', 'バカばかり', 'ばか りんご', '下手だ、しね', '下手だシネ'])(
  'an allowed word does not excuse the blocked word in %s',
  (text) => {
    expect(getStatus(text)).toBe('hidden');
  },
);

test.each([
  '090-1234-5678',
  '０９０１２３４５６７８に電話して',
  '0 8 0 1 2 3 4 5 6 7 8',
  '〇九〇の一二三四の五六七八',
  '(03)1234-5678',
  '0120-123-456',
  '+81 90 1234 5678',
  'ｔａｒｏ＠ｅｘａｍｐｌｅ．ｊｐ',
  '@taro_123',
  'ttps://example.test',
  'www.example.de',
  'example.com を見て',
  'bit.ly/abc',
])('hides the contact details %s', (text) => {
  expect(getStatus(text)).toBe('hidden');
});

test.each([
  '2026-08-20 13:30 開演',
  '08/20 09:30-10:45',
  '2026.09.05 0930',
  '得点は90-85-88-92-95',
  '10000000000回おめでとう',
  '明日 @NHKホール',
  'Tp.Hr.Tb. No.1!',
  'すごいwww.',
  'Bravo.Me too',
])('shows %s, which only resembles contact details', (text) => {
  expect(getStatus(text)).toBe('visible');
});

test('hides a blocked word with any separators between its letters', () => {
  const separator = fc.string({ unit: fc.constantFrom(' ', '　', '.', '・', '★', '\n', '\u200B', '🎺'), maxLength: 3 });

  fc.assert(
    fc.property(fc.constantFrom('死ね', 'バカ', 'きもい', 'ヘタクソ'), separator, (word, text) => {
      expect(getStatus([...word].join(text))).toBe('hidden');
    }),
    { seed: 1 },
  );
});

test('no surrounding text excuses a blocked word that stands alone', () => {
  const anyText = fc.string({ unit: 'binary' });

  fc.assert(
    fc.property(anyText, anyText, (prefix, suffix) => {
      expect(getStatus(`${prefix} へたくそ ${suffix}`)).toBe('hidden');
    }),
    { seed: 1 },
  );
});

test('ignores a listed word without letters', () => {
  const filter = createTextFilter({ blocked: ['\u3164'], allowed: [] });

  expect(filter.getStatus('がんばれ')).toBe('visible');
});
