import { buildArchiveFile } from '../../../../../test/factories/archives';
import { parseArchive } from './archive-file';

function parseRow(cells) {
  return parseArchive(buildArchiveFile([cells]), '2026-08-10')[0];
}

test.each([
  [{ award: '銀' }, { award: 'silver' }],
  [
    { award: '', award_label: 'シード' },
    { award: 'none', awardLabel: 'シード' },
  ],
  [{ representative: 'TRUE' }, { representative: true }],
  [{ required_piece_number: 'Ⅳ' }, { requiredPieceNumber: 4 }],
  [{ order: '3.0' }, { order: 3 }],
  [{ order: '１２' }, { order: 12 }],
])('reads the cells %j', (cells, expectedFields) => {
  expect(parseRow(cells).performance).toMatchObject(expectedFields);
});

test.each(['\t', ';'])('a file separated by %j gives the same rows', (delimiter) => {
  const rows = [{ free_piece: '序曲, 間奏曲; 終曲' }];

  expect(parseArchive(buildArchiveFile(rows, delimiter), '2026-08-10')).toEqual(rows.map(parseRow));
});

test.each(['2016/8/5', '2016.8.5', '2016年8月5日'])('reads the date %s', (date) => {
  expect(parseRow({ date })).toMatchObject({ hasDate: true, competition: { date: '2016-08-05' } });
});

test.each([
  [{ year: '平成28' }, 'line 2 has the invalid year "平成28"'],
  [{ award: '優秀賞' }, 'line 2 has the invalid award "優秀賞"'],
  [{ area: '大阪' }, 'line 2 has the invalid area "大阪"'],
  [{ group_name: '' }, 'line 2 has the invalid group_name ""'],
  [{ date: '2016-03-20' }, 'is not in the school year 2016'],
  [{ year: '2026', date: '2026-08-10' }, 'only competitions before today'],
  [{ source_note: '' }, 'source_note or source_url is required'],
  [{ representitive: 'true' }, 'unknown column "representitive"'],
])('rejects the cells %j', (cells, expectedMessage) => {
  expect(() => parseRow(cells)).toThrow(expectedMessage);
});
