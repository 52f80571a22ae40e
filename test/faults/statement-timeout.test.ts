import { connectDatabase } from '@wind-band/server/database/connection';
import { toApiError } from '@wind-band/server/http/error-mapping';
import { sql } from 'kysely';
import { setUpTestServer } from '../server/test-server';

const server = setUpTestServer();

const SHOW_TIMEOUT = sql`show statement_timeout`;

function runOnNewConnection(statement, statementTimeoutMs) {
  const { config, logger } = server.context;
  const { database, pool } = connectDatabase(config.databaseUrl, logger, statementTimeoutMs);
  return statement.execute(database).finally(() => pool.end());
}

test('the statements of requests have a timeout of 10 s', async () => {
  expect((await SHOW_TIMEOUT.execute(server.database)).rows).toEqual([{ statementTimeout: '10s' }]);
});

test('a connection has no statement timeout by default, as migrations and imports need', async () => {
  expect((await runOnNewConnection(SHOW_TIMEOUT)).rows).toEqual([{ statementTimeout: '0' }]);
});

test('a statement that times out is reported as SERVICE_UNAVAILABLE', async () => {
  const error = await runOnNewConnection(sql`select pg_sleep(60)`, 50).catch((error) => error);

  expect(toApiError(error, server.context.logger)).toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
});
