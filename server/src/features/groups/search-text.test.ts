import fc from 'fast-check';
import { normalizeSearchText } from './search-text';

test.each([
  ['サクラ', 'さくら'],
  ['ｻｸﾗｶﾞﾜ', 'さくらがわ'],
  ['ＮＴＴ西日本', 'ntt西日本'],
  ['緑ヶ丘', '緑ケ丘'],
  ['緑が丘', '緑ケ丘'],
  ['ひばりが丘', 'ひばりヶ丘'],
  ['附属', '付属'],
  ['國學院', '国学院'],
  ['ラ・サール', 'ラ サール'],
])('%s and %s normalize to the same text', (left, right) => {
  expect(normalizeSearchText(left)).toBe(normalizeSearchText(right));
});

test('normalized text never contains a LIKE metacharacter or a space', () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(texts, (text) => {
      expect(normalizeSearchText(text)).not.toMatch(/[%_\\\s]/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
