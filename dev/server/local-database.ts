import { userInfo } from 'node:os';
import { describeCommandError, getSystemErrorCode } from '@wind-band/server/database/connection-errors';
import { migrateDatabaseAt } from '@wind-band/server/database/migrate';
import { readEnvironment } from '@wind-band/server/environment';
import { createLogger } from '@wind-band/server/logger';
import pg from 'pg';

const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns DATABASE_URL, or the development database on localhost under the operating system's user name. */
export function getDevelopmentDatabaseUrl(): string {
  const databaseUrl =
    readEnvironment().DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/wind_band_dev`;
  if (!URL.canParse(databaseUrl) || getDatabaseName(databaseUrl) === '') {
    throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:5432/DATABASE (see .env.example).');
  }
  return databaseUrl;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another database on the development server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the maintenance database `postgres`. A set-up error becomes one line that names the fix. */
export async function runMaintenanceStatement(statement: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const maintenanceUrl = getDatabaseUrl('postgres');
  const client = new pg.Client({ connectionString: maintenanceUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const message =
      getSystemErrorCode(error) === INSUFFICIENT_PRIVILEGE
        ? `PostgreSQL user "${client.user}" cannot create databases: as a superuser, run ALTER ROLE "${client.user}" CREATEDB;`
        : describeCommandError(error, maintenanceUrl);
    throw new Error(message, { cause: error });
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  await runMaintenanceStatement(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceStatement(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}

/** Creates the database if it is missing and applies pending migrations. */
export async function prepareDatabase(databaseName: string): Promise<void> {
  const { rowCount } = await runMaintenanceStatement('select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0) await createDatabase(databaseName);
  await migrateDatabaseAt(getDatabaseUrl(databaseName), createLogger('silent'));
}
