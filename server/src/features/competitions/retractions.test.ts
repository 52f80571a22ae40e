import fc from 'fast-check';
import { buildPerformance } from '../../../../test/factories/competitions';
import { isNotifiedChange, listPerformanceChanges } from './changes';
import { listRetractions } from './retractions';

const rowLists = fc.uniqueArray(
  fc
    .record({
      id: fc.constantFrom('row-1', 'row-2', 'row-3'),
      groupIds: fc.subarray(['followed', 'other'], { minLength: 1 }),
      award: fc.constantFrom('gold', 'silver', 'pending'),
    })
    .map((values) => buildPerformance({ id: '', name: '青葉高校' }, values)),
  { selector: (row) => row.id },
);

function hasGold(rows) {
  return rows.some((row) => row.award === 'gold' && row.groupIds.includes('followed'));
}

test('any revision that takes gold from a group notifies its followers', () => {
  const property = fc.property(rowLists, rowLists, (rowsBefore, rowsAfter) => {
    fc.pre(hasGold(rowsBefore) && !hasGold(rowsAfter));

    const changes = listPerformanceChanges(rowsBefore, rowsAfter);

    expect([
      ...changes.filter(isNotifiedChange).flatMap((change) => change.after.groupIds),
      ...listRetractions(changes, rowsAfter).map((retraction) => retraction.groupId),
    ]).toContain('followed');
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
