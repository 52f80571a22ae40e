import { mergePerformances } from './merge-performances';
import { BLANK_PERFORMANCE_FIELDS, type EditablePerformance } from './performances';

function buildRow(groupIds: string[], values: Partial<EditablePerformance> = {}): EditablePerformance {
  return {
    id: null,
    groups: groupIds.map((id) => ({ id, name: id, prefecture: '大阪府', municipality: null, type: 'high' })),
    groupName: groupIds.join('・'),
    ...BLANK_PERFORMANCE_FIELDS,
    ...values,
  };
}

test('keeps the id, order, name and pieces of a row that receives its award', () => {
  const stored = buildRow(['a'], { id: 'row', order: 3, groupName: '青葉高等学校', freePiece: '風紋' });

  expect(mergePerformances([stored], [buildRow(['a'], { groupName: '青葉', award: 'gold' })])).toEqual([
    { ...stored, award: 'gold' },
  ]);
});

test('keeps a stored row that the sheet omits and appends a new one', () => {
  const rows = mergePerformances([buildRow(['a'], { id: 'row', order: 1 })], [buildRow(['b'], { order: 1 })]);

  expect(rows.map((row) => row.id)).toEqual(['row', null]);
});

test('keeps the outcome when a program is merged into results', () => {
  const stored = buildRow(['a'], { id: 'row', award: 'gold', representative: true });

  expect(mergePerformances([stored], [buildRow(['a'], { freePiece: '風紋' })])).toEqual([
    { ...stored, freePiece: '風紋' },
  ]);
});

test('keeps the award when a list of advancing bands is merged', () => {
  const rows = mergePerformances(
    [buildRow(['a'], { award: 'silver' })],
    [buildRow(['a'], { award: 'none', representative: true })],
  );

  expect(rows).toMatchObject([{ award: 'silver', representative: true }]);
});

test('tells two ensembles of one school apart by abbreviated instrumentation', () => {
  const storedRows = [
    buildRow(['a'], { instrumentation: '金管八重奏' }),
    buildRow(['a'], { instrumentation: 'クラリネット四重奏' }),
  ];
  const incomingRows = [
    buildRow(['a'], { instrumentation: 'Cl.4', award: 'gold' }),
    buildRow(['a'], { instrumentation: '金八', award: 'bronze' }),
  ];

  expect(mergePerformances(storedRows, incomingRows).map((row) => row.award)).toEqual(['bronze', 'gold']);
});

test('does not guess which of two entries of one school an award belongs to', () => {
  const storedRows = [buildRow(['a'], { order: 1 }), buildRow(['a'], { order: 2 })];

  const rows = mergePerformances(storedRows, [buildRow(['a'], { award: 'gold' })]);

  expect(rows.map((row) => row.award)).toEqual(['pending', 'pending', 'gold']);
});

test('keeps all schools of a joint band when the sheet names only one', () => {
  const [row] = mergePerformances([buildRow(['a', 'b'])], [buildRow(['a'], { award: 'gold' })]);

  expect(row.groups.map((group) => group.id)).toEqual(['a', 'b']);
});
