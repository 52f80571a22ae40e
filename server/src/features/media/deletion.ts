import { sql, type RawBuilder } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { enqueueJob, type Job } from '../../jobs/job';
import { deleteImageFiles } from './files';
import { isPublicMedia } from './visibility';

export const deleteMediaFilesJob: Job<{ mediaIds: string[] }> = {
  name: 'delete_media_files',
  async run({ config }, { mediaIds }) {
    for (const mediaId of mediaIds) await deleteImageFiles(config, mediaId);
  },
};

async function deleteMedia(transaction: Database, condition: RawBuilder<boolean>): Promise<void> {
  const rows = await transaction.deleteFrom('media').where(condition).returning('id').execute();
  if (rows.length > 0) await enqueueJob(transaction, deleteMediaFilesJob, { mediaIds: rows.map((row) => row.id) });
}

/** The condition that no row refers to a row of `media`. It is built from the catalog, so it covers every table. */
async function buildUnreferencedCondition(database: Database): Promise<RawBuilder<boolean>> {
  const { rows: foreignKeys } = await sql<{ tableName: string; columnName: string }>`
    select conrelid::regclass::text as table_name, quote_ident(attname) as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'media'::regclass`.execute(database);

  const conditions = foreignKeys.map(
    ({ tableName, columnName }) =>
      sql`not exists (select from ${sql.raw(tableName)} as referrer where referrer.${sql.raw(columnName)} = media.id)`,
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}

export async function deleteUnreferencedMedia(transaction: Database, createdBefore: Date): Promise<void> {
  const isUnreferenced = await buildUnreferencedCondition(transaction);
  const candidates = await transaction
    .selectFrom('media')
    .select('id')
    .where('createdAt', '<', createdBefore.toISOString())
    .where(isUnreferenced)
    .forUpdate()
    .skipLocked()
    .execute();

  // The condition is checked again under the locks: a reference can commit between the first check and its lock.
  await deleteMedia(transaction, sql`id = ${matchAnyId(candidates.map((row) => row.id))} and ${isUnreferenced}`);
}

/** Deletes every upload of `userId` that is not public. Call it before deleting the user, which anonymizes the rest. */
export function deletePrivateMedia(transaction: Database, userId: string): Promise<void> {
  return deleteMedia(transaction, sql`owner_id = ${userId} and not ${isPublicMedia()}`);
}
