import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './schema';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
}

/** Dates stay YYYY-MM-DD, timestamps become ISO 8601 strings and counts become numbers, as the API sends them. */
function createTypeParsers(): pg.CustomTypesConfig {
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(pg.types.builtins.DATE, (text) => text);
  typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
  return typeParsers;
}

/**
 * Creates a pool that connects on first use. Close it with `pool.end()`. PostgreSQL cancels a statement that runs or
 * waits for a lock for longer than `statementTimeoutMs`; 0 means no timeout.
 */
export function connectDatabase(databaseUrl: string, logger: Logger, statementTimeoutMs = 0): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });

  // A dropped connection ends the process unless both the pool and each client have an error listener.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database = new Kysely<DB>({
    dialect: new PostgresDialect({
      pool,
      // pg's statement_timeout option is a startup parameter, which PgBouncer refuses.
      async onCreateConnection(connection) {
        await connection.executeQuery(CompiledQuery.raw(`set statement_timeout = ${statementTimeoutMs}`));
      },
    }),
    plugins: [new CamelCasePlugin()],
    log: (event) => logger.trace({ sql: event.query.sql, durationMs: event.queryDurationMillis }, 'sql statement'),
  });
  return { database, pool };
}
