import type { PerformanceChange } from '@wind-band/contract/competitions';
import { getInstrumentationKey } from '@wind-band/contract/merge-performances';
import { PerformanceFields } from '@wind-band/contract/performances';
import { listAnnouncedFields, type PerformanceRow } from './changes';

/** A published row that a group has lost, because the row was removed or linked to another group. */
export interface Retraction {
  groupId: string;
  performance: PerformanceFields;
}

/** True if `row` gives the group the retracted result again, as when a duplicate row was removed. */
function repeatsResult(row: PerformanceRow, { groupId, performance }: Retraction): boolean {
  return (
    row.groupIds.includes(groupId) &&
    getInstrumentationKey(row.instrumentation ?? '') === getInstrumentationKey(performance.instrumentation ?? '') &&
    listAnnouncedFields(performance).every((field) => row[field] === performance[field])
  );
}

export function omitRepeatedResults(retractions: Retraction[], currentRows: PerformanceRow[]): Retraction[] {
  return retractions.filter((retraction) => !currentRows.some((row) => repeatsResult(row, retraction)));
}

export function listRetractions(publishedChanges: PerformanceChange[], currentRows: PerformanceRow[]): Retraction[] {
  const retractions = publishedChanges.flatMap(({ before, after }) =>
    (before?.groupIds ?? [])
      .filter((groupId) => !after?.groupIds.includes(groupId))
      .map((groupId) => ({ groupId, performance: PerformanceFields.assert(before) })),
  );
  return omitRepeatedResults(retractions, currentRows);
}
