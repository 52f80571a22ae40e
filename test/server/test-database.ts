import { randomBytes } from 'node:crypto';
import type { Database } from '@wind-band/server/database/connection';
import { sql } from 'kysely';
import { createDatabase } from '../../dev/server/local-database';

/** Clones the migrated template database and returns the clone's name. */
export async function createTestDatabase(): Promise<string> {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const databaseName = `${templateName}_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  return databaseName;
}

export async function listTableNames(database: Database): Promise<string[]> {
  const tables = await database.introspection.getTables();
  return tables.filter((table) => table.schema === 'public' && !table.isView).map((table) => table.name);
}

/** Records the content of every table. Returns a function that restores it and empties the job queue. */
export async function snapshotDatabase(database: Database): Promise<() => Promise<void>> {
  const tableNames = await listTableNames(database);
  const insertions = [];
  for (const table of tableNames.map((tableName) => sql.table(tableName))) {
    const { rows } = await sql`select json_agg(${table})::text as content from ${table}`.execute(database);
    if (rows[0].content !== null)
      insertions.push(
        sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${rows[0].content})`,
      );
  }

  // One statement, so that foreign keys are checked only after every table is empty. TRUNCATE is far slower.
  const deletions = tableNames.map((tableName) => `deleted_${tableName} as (delete from "${tableName}")`);
  return async () => {
    await sql.raw(`with ${deletions.join(', ')} delete from graphile_worker._private_jobs`).execute(database);
    for (const insertion of insertions) await insertion.execute(database);
  };
}
