import { connectDatabase, type DatabaseConnection } from '../database/connection';
import { describeCommandError } from '../database/connection-errors';
import { readEnvironment } from '../environment';
import { createLogger } from '../logger';

/** Runs a command's action against DATABASE_URL. A failure prints one line and sets a non-zero exit code. */
export async function runWithDatabase(action: (connection: DatabaseConnection) => Promise<void>): Promise<void> {
  const databaseUrl = readEnvironment().DATABASE_URL;
  if (databaseUrl === undefined || !URL.canParse(databaseUrl)) {
    console.error('DATABASE_URL is missing or not a URL: set it in the environment or in .env (see .env.example).');
    process.exitCode = 1;
    return;
  }

  const connection = connectDatabase(databaseUrl, createLogger('silent'));
  try {
    await action(connection);
  } catch (error) {
    console.error(describeCommandError(error, databaseUrl));
    process.exitCode = 1;
  } finally {
    await connection.pool.end();
  }
}
