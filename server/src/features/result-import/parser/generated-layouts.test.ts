import fc from 'fast-check';
import { parseResultSheet } from './parse-result-sheet';

const PARAMETERS = { seed: 20260810, numRuns: 300 };

const BANDS = [
  { name: '青葉市立東中学校', medal: '金', isAdvancing: true, piece: '風紋', composer: '保科洋' },
  { name: '若松中', medal: '金', isAdvancing: false, piece: '交響詩「海」より', composer: 'ドビュッシー' },
  { name: '金曜ジュニアバンド', medal: '銀', isAdvancing: false, piece: 'たなばた', composer: '酒井格' },
  { name: '銀河学園中等部', medal: '銅', isAdvancing: false, piece: '華麗なる舞曲', composer: 'C.T.スミス' },
];
const EXPECTED_OUTCOMES = [
  { groupName: '青葉市立東中学校', award: 'gold', representative: true },
  { groupName: '若松中', award: 'gold', representative: false },
  { groupName: '金曜ジュニアバンド', award: 'silver', representative: false },
  { groupName: '銀河学園中等部', award: 'bronze', representative: false },
];

const CELL_FORMATTERS = {
  順: (_, index) => index + 1,
  時刻: (_, index) => `1${index}:15`,
  地区: () => '県北',
  県名: () => '長野県',
  団体名: (band) => band.name,
  課題曲: () => 'Ⅲ',
  自由曲: (band) => band.piece,
  作曲者: (band) => band.composer,
  指揮者: () => '見本太郎',
  人数: () => 30,
  賞: (band) => `${band.medal}賞${band.isAdvancing ? '・代表' : ''}`,
};

const arbitraryTitles = fc
  .tuple(
    fc.shuffledSubarray(['時刻', '地区', '県名', '賞']),
    fc.shuffledSubarray([['課題曲'], ['自由曲', '作曲者'], ['指揮者'], ['人数']]),
  )
  .map(([titlesBefore, titlesAfter]) => [...new Set(['順', ...titlesBefore, '団体名', ...titlesAfter.flat(), '賞'])]);
const arbitrarySeparator = fc.constantFrom('\t', ',', ' ', '  ', '　');

function parseRows(lines: string[]) {
  return parseResultSheet(lines.join('\n'), '2026-08-10').rows;
}

function formatTable(titles: string[], separator: string, hasHeader: boolean) {
  const rows = BANDS.map((band, index) => titles.map((title) => CELL_FORMATTERS[title](band, index)));
  return (hasHeader ? [titles, ...rows] : rows).map((cells) => cells.join(separator));
}

test('reads the outcomes of a table with any columns and separator, with or without a header', () => {
  const property = fc.property(arbitraryTitles, arbitrarySeparator, fc.boolean(), (titles, separator, hasHeader) => {
    expect(parseRows(formatTable(titles, separator, hasHeader))).toMatchObject(EXPECTED_OUTCOMES);
  });

  fc.assert(property, PARAMETERS);
});

test('reads the pieces of any table that it does not flag', () => {
  const property = fc.property(arbitraryTitles, arbitrarySeparator, fc.boolean(), (titles, separator, hasHeader) => {
    const rows = parseRows(formatTable(titles, separator, hasHeader));
    fc.pre(titles.includes('自由曲') && rows.every((row) => row.warnings.length === 0));

    expect(rows).toMatchObject(BANDS.map(({ piece, composer }) => ({ freePiece: piece, composer })));
  });

  fc.assert(property, PARAMETERS);
});

test('reads the outcomes of award lists with any label, separator and mark', () => {
  const property = fc.property(
    fc.constantFrom('【_賞】', '▽_賞＝', '_賞：', '◆_賞　', '＜_賞＞', '（_賞）', '_賞…', '_＝'),
    fc.constantFrom(['', '\n'], ['\n', '\n'], ['', '　']),
    fc.constantFrom('、', '，', '　', '／'),
    fc.constantFrom('◎', '○', '☆', '※'),
    (labelTemplate, [labelEnd, listEnd], separator, mark) => {
      const lists = ['金', '銀', '銅'].map((medal) => {
        const names = BANDS.filter((band) => band.medal === medal).map(
          (band) => (band.isAdvancing ? mark : '') + band.name,
        );
        return labelTemplate.replace('_', medal) + labelEnd + names.join(separator);
      });

      expect(parseRows([lists.join(listEnd), `（${mark}は県代表）`])).toMatchObject(EXPECTED_OUTCOMES);
    },
  );

  fc.assert(property, PARAMETERS);
});
