import { AWARDS, type EditablePerformance } from './performances';
import { listRowEdits } from './row-changes';
import fc from 'fast-check';
import { buildPerformance } from '../../test/factories/competitions';
import { applyRowChanges } from './apply-row-changes';

function buildRow(name: string, values: Partial<EditablePerformance> = {}): EditablePerformance {
  const group = { id: `group-${name}`, name, prefecture: '大阪府', municipality: null, type: 'high' } as const;
  const { groupIds, ...fields } = buildPerformance(group, { award: 'pending', order: null });
  return { ...fields, id: name, groups: [group], ...values };
}

function mergeRows({ base, proposed, current }) {
  return applyRowChanges(current, { baseRowIds: base.map((row) => row.id), edits: listRowEdits(base, proposed) });
}

test('skips the whole outcome if its award conflicts', () => {
  const { rows } = mergeRows({
    base: [buildRow('a')],
    proposed: [buildRow('a', { award: 'gold', representative: true, freePiece: '宝島' })],
    current: [buildRow('a', { award: 'silver' })],
  });

  expect(rows).toEqual([buildRow('a', { award: 'silver', representative: false, freePiece: '宝島' })]);
});

test('reports an edit of a row that was deleted since, without restoring the row', () => {
  const result = mergeRows({ base: [buildRow('a')], proposed: [buildRow('a', { award: 'gold' })], current: [] });

  expect(result).toMatchObject({ rows: [], conflicts: [{ before: null, after: { award: 'gold' } }] });
});

test('removes a row that is unchanged since', () => {
  expect(mergeRows({ base: [buildRow('a')], proposed: [], current: [buildRow('a')] }).rows).toEqual([]);
});

test('does not remove a row that was changed since', () => {
  const current = [buildRow('a', { award: 'gold' })];

  expect(mergeRows({ base: [buildRow('a')], proposed: [], current }).rows).toEqual(current);
});

test('merges an added row into the same performance added since', () => {
  const { rows } = mergeRows({
    base: [],
    proposed: [buildRow('a', { id: null, award: 'gold' })],
    current: [buildRow('a', { freePiece: '宝島' })],
  });

  expect(rows).toEqual([buildRow('a', { award: 'gold', freePiece: '宝島' })]);
});

test('adds a second entry of a group whose first entry the contributor saw', () => {
  const proposed = [buildRow('a'), buildRow('a', { id: null, award: 'gold' })];

  expect(mergeRows({ base: [buildRow('a')], proposed, current: [buildRow('a')] }).rows).toEqual(proposed);
});

describe('properties', () => {
  const FIELD_ARBITRARIES = {
    award: fc.constantFrom(...AWARDS),
    representative: fc.boolean(),
    order: fc.constantFrom(null, 1, 2),
    freePiece: fc.constantFrom(null, '宝島', '春の猟犬'),
    composer: fc.constantFrom(null, 'リード'),
  };
  const rowArbitrary = fc.record(FIELD_ARBITRARIES).map((values) => buildRow('a', values));

  function checkProperty(assertRows: (...rows: EditablePerformance[]) => void) {
    fc.assert(fc.property(rowArbitrary, rowArbitrary, rowArbitrary, assertRows), { seed: 1, numRuns: 300 });
  }

  test('yields the proposed rows if nothing changed since', () => {
    checkProperty((base, proposed) => {
      expect(mergeRows({ base: [base], proposed: [proposed], current: [base] })).toEqual({
        rows: [proposed],
        conflicts: [],
      });
    });
  });

  test('never reverts a value that changed since', () => {
    checkProperty((base, proposed, current) => {
      const [merged] = mergeRows({ base: [base], proposed: [proposed], current: [current] }).rows;
      const changedFields = Object.keys(FIELD_ARBITRARIES).filter((field) => current[field] !== base[field]);

      expect(changedFields.filter((field) => merged[field] !== current[field])).toEqual([]);
    });
  });

  test('changes nothing when applied a second time', () => {
    checkProperty((base, proposed, current) => {
      const { rows } = mergeRows({ base: [base], proposed: [proposed], current: [current] });

      expect(mergeRows({ base: [base], proposed: [proposed], current: rows }).rows).toEqual(rows);
    });
  });
});
