import fc from 'fast-check';
import { splitPhrases, wrapPhrases } from './line-wrapping';

/** Wraps text whose characters are each one em wide. */
function wrapText(text: string, maxWidthEm: number): string[] {
  const phrases = splitPhrases(text).map((phrase) => [...phrase].map((character) => ({ character, widthEm: 1 })));
  return wrapPhrases(phrases, maxWidthEm).map((line) => line.map((glyph) => glyph.character).join(''));
}

const texts = fc.string({
  unit: fc.constantFrom('第1回', '演', 'a', ' ', '・', '〜', '（', 'コンサート'),
  maxLength: 30,
});
const widths = fc.integer({ min: 1, max: 20 });

test.each([
  ['第42回定期演奏会', 8, ['第42回', '定期演奏会']],
  ['Spring Concert', 10, ['Spring ', 'Concert']],
  ['市民会館（大ホール）', 8, ['市民会館', '（大ホール）']],
  ['定期演奏会', 3, ['定期演', '奏会']],
])('wraps %s at %i em', (text, maxWidthEm, expectedLines) => {
  expect(wrapText(text, maxWidthEm)).toEqual(expectedLines);
});

test('keeps every character in order', () => {
  fc.assert(
    fc.property(texts, widths, (text, maxWidthEm) => {
      expect(wrapText(text, maxWidthEm).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});

test('makes no line wider than maxWidthEm', () => {
  fc.assert(
    fc.property(texts, widths, (text, maxWidthEm) => {
      expect(wrapText(text, maxWidthEm).filter((line) => line.length > maxWidthEm)).toEqual([]);
    }),
    { seed: 1 },
  );
});
