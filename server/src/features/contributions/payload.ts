import { ReportedCompetition } from '@wind-band/contract/contributions';
import type { EditablePerformance, PerformanceInput } from '@wind-band/contract/performances';
import { RowChangesInput, type RowChanges } from '@wind-band/contract/row-changes';
import { type } from '@wind-band/contract/schema';
import type { Database } from '../../database/connection';
import { resolveMergedGroupIds } from '../groups/merged-ids';
import type { StoredContribution } from './queries';
import { listGroupsAndSchools } from './review-queries';

/** The `payload` column of a result or program contribution. */
const PayloadSchema = type({
  reportedCompetition: ReportedCompetition.or('null'),
  changes: RowChangesInput,
});
export type ContributionPayload = typeof PayloadSchema.infer;

export function formatCompetitionTitle({ name, division }: Pick<ReportedCompetition, 'name' | 'division'>): string {
  return `${name} ${division}`;
}

/** Returns the payload with the current ids of the groups that were merged after submission. */
export async function readPayload(database: Database, { payload }: StoredContribution): Promise<ContributionPayload> {
  return PayloadSchema.assert(await resolveMergedGroupIds(database, payload));
}

/** Replaces the group ids in `changes` with their groups. An unknown id is dropped. */
export async function loadRowChanges(database: Database, { baseRowIds, edits }: RowChangesInput): Promise<RowChanges> {
  const rows = edits.flatMap(({ before, after }) => [before, after]);
  const groups = await listGroupsAndSchools(
    database,
    rows.flatMap((row) => row?.groupIds ?? []),
  );
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  const attachGroups = ({ groupIds, ...fields }: PerformanceInput): EditablePerformance => ({
    ...fields,
    groups: groupIds.flatMap((groupId) => groupsById.get(groupId) ?? []),
  });
  return {
    baseRowIds,
    edits: edits.map(({ before, after }) => ({
      before: before && attachGroups(before),
      after: after && attachGroups(after),
    })),
  };
}
