import fc from 'fast-check';
import { parseMemberList } from './member-list-parser';

const EXPECTED_SECTIONS = [
  { instrument: 'フルート', names: ['山田 花', 'ジョン・スミス'] },
  { instrument: 'ホルン', names: ['鈴木 蓮'] },
];

test.each([
  ['colons', 'フルート：山田 花、ジョン・スミス\nホルン: 鈴木 蓮'],
  ['spreadsheet rows', 'フルート\t山田 花\r\nホルン\t鈴木 蓮\r\nフルート\tジョン・スミス\r\n'],
  ['merged spreadsheet cells', 'フルート\t山田 花\n\tジョン・スミス\nホルン\t鈴木 蓮'],
  ['bracketed headings', '【フルート】\n山田 花\nジョン・スミス\n【ホルン】鈴木 蓮'],
  ['paragraphs', '\nフルート\n山田 花\nジョン・スミス\n\nホルン\n鈴木 蓮'],
])('parses %s', (_layout, text) => {
  expect(parseMemberList(text)).toEqual(EXPECTED_SECTIONS);
});

test('keeps names that precede any instrument', () => {
  expect(parseMemberList('山田、鈴木')).toEqual([{ instrument: '', names: ['山田', '鈴木'] }]);
});

test('keeps two members with the same name', () => {
  expect(parseMemberList('ホルン：佐藤、佐藤')).toEqual([{ instrument: 'ホルン', names: ['佐藤', '佐藤'] }]);
});

test('recovers any roster that is written one instrument per line', () => {
  const words = fc.string({ unit: fc.constantFrom('山', 'ア', 'a', '・', '𠮷', '♭'), minLength: 1 });
  const rosters = fc.uniqueArray(fc.record({ instrument: words, names: fc.array(words, { minLength: 1 }) }), {
    selector: (section) => section.instrument,
  });

  fc.assert(
    fc.property(
      rosters,
      fc.constantFrom('：', '\t'),
      fc.constantFrom('、', ', ', '\t'),
      (sections, delimiter, separator) => {
        const lines = sections.map(({ instrument, names }) => instrument + delimiter + names.join(separator));
        expect(parseMemberList(lines.join('\n'))).toEqual(sections);
      },
    ),
    { seed: 1 },
  );
});
