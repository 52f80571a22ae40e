import { sql } from 'kysely';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';

export interface GroupMerge {
  /** The group that remains. */
  groupId: string;
  duplicateGroupId: string;
}

/** Every table with a foreign key group_id to band_group. `uniqueWith` is the other column of a unique constraint. */
export const GROUP_REFERENCES: { table: string; uniqueWith?: string }[] = [
  { table: 'article' },
  { table: 'concert' },
  { table: 'favorite', uniqueWith: 'user_id' },
  { table: 'group_alias', uniqueWith: 'search_text' },
  { table: 'merged_group' },
  { table: 'performance_group', uniqueWith: 'performance_id' },
  { table: 'representative_application' },
  { table: 'school' },
  { table: 'support_message' },
];

/** Of a user's two open applications, keeps the approved one, or else the one for the group that remains. */
async function deleteDuplicateApplications(
  transaction: Database,
  { groupId, duplicateGroupId }: GroupMerge,
): Promise<void> {
  const isOpen = sql`group_id in (${groupId}, ${duplicateGroupId}) and status in ('pending', 'approved')`;
  await sql`
    delete from representative_application
    where ${isOpen} and id not in (
      select distinct on (user_id) id from representative_application
      where ${isOpen}
      order by user_id, status = 'approved' desc, group_id = ${groupId} desc
    )`.execute(transaction);
}

/** Without this, publishing a withdrawn competition again would count the merge as a correction and notify. */
async function updateWithdrawnPerformances(
  transaction: Database,
  { groupId, duplicateGroupId }: GroupMerge,
): Promise<void> {
  const competitions = await transaction
    .selectFrom('competition')
    .select(['id', sql.ref<{ groupIds: string[] }[]>('withdrawnPerformances').as('rows')])
    .where('status', '=', 'draft')
    .where('withdrawnPerformances', '@>', toJsonb([{ groupIds: [duplicateGroupId] }]))
    .forUpdate()
    .execute();

  for (const competition of competitions) {
    const rows = competition.rows.map((row) => ({
      ...row,
      groupIds: [...new Set(row.groupIds.map((id) => (id === duplicateGroupId ? groupId : id)))],
    }));
    await transaction
      .updateTable('competition')
      .set({ withdrawnPerformances: toJsonb(rows) })
      .where('id', '=', competition.id)
      .execute();
  }
}

/** Moves every reference from the duplicate to the group that remains, and deletes the duplicate. */
export async function replaceGroup(transaction: Database, merge: GroupMerge): Promise<void> {
  const { groupId, duplicateGroupId } = merge;
  await deleteDuplicateApplications(transaction, merge);
  await updateWithdrawnPerformances(transaction, merge);

  for (const { table, uniqueWith } of GROUP_REFERENCES) {
    if (uniqueWith !== undefined) {
      await sql`
        delete from ${sql.table(table)}
        where group_id = ${duplicateGroupId}
          and ${sql.ref(uniqueWith)} in (select ${sql.ref(uniqueWith)} from ${sql.table(table)} where group_id = ${groupId})
      `.execute(transaction);
    }
    await sql`update ${sql.table(table)} set group_id = ${groupId} where group_id = ${duplicateGroupId}`.execute(
      transaction,
    );
  }
  await transaction.deleteFrom('bandGroup').where('id', '=', duplicateGroupId).execute();
  await transaction.insertInto('mergedGroup').values({ formerId: duplicateGroupId, groupId }).execute();
}
