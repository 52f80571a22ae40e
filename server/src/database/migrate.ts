import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger';
import type { DatabaseConnection } from './connection';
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
  await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });

  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [name, createMigration(statements)]),
  );
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error instanceof Error) throw error;
  return results.map((result) => result.migrationName);
}
