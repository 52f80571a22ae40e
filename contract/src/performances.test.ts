import fc from 'fast-check';
import { sortPerformances } from './performances';

const rowLists = fc.array(
  fc.record({ blockLabel: fc.constantFrom(null, '前半', '後半', '1日目'), order: fc.option(fc.nat(30)) }),
);

test('sorts 前半 before 後半, and by order within each', () => {
  const [first, second, third] = [
    { blockLabel: '前半', order: 2 },
    { blockLabel: '前半', order: 10 },
    { blockLabel: '後半', order: 1 },
  ];

  expect(sortPerformances([third, second, first])).toEqual([first, second, third]);
});

test('keeps rows without an order in their sequence', () => {
  const rows = ['若草', '青葉'].map((groupName) => ({ groupName, blockLabel: null, order: null }));

  expect(sortPerformances(rows)).toEqual(rows);
});

test('never drops or repeats a row', () => {
  const keepsRows = fc.property(rowLists, (rows) => {
    const sortedRows = sortPerformances(rows);
    expect([sortedRows.length, new Set(sortedRows).size]).toEqual([rows.length, rows.length]);
  });

  fc.assert(keepsRows, { seed: 1 });
});

test('sorting sorted rows changes nothing', () => {
  const isIdempotent = fc.property(rowLists.map(sortPerformances), (rows) => {
    expect(sortPerformances(rows)).toEqual(rows);
  });

  fc.assert(isIdempotent, { seed: 1 });
});
