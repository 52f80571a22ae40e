import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger';
import { connectDatabase, type DatabaseConnection } from './connection';
import { MIGRATIONS } from './migrations';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Applies the pending migrations of the job queue and the application. Returns the names of the latter. */
export async function migrateDatabase({ database, pool }: DatabaseConnection, logger: Logger): Promise<string[]> {
  // Unlike Kysely's Migrator, graphile-worker takes no lock against an instance that starts at the same time.
  await database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('job queue migration'))`.execute(transaction);
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  });

  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [name, createMigration(statements)]),
  );
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error instanceof Error) throw error;
  return results.map((result) => result.migrationName);
}

/** Like migrateDatabase, on a connection of its own. */
export async function migrateDatabaseAt(databaseUrl: string, logger: Logger): Promise<string[]> {
  const connection = connectDatabase(databaseUrl, logger);
  try {
    return await migrateDatabase(connection, logger);
  } finally {
    await connection.pool.end();
  }
}
