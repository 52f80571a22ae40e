import { dropDatabase, runMaintenanceStatement } from '../../dev/server/local-database';

/** Drops the template database and any clone that a failed test file left behind. */
export default async function dropTestDatabases(): Promise<void> {
  const { rows } = await runMaintenanceStatement('select datname from pg_database where datname ~ $1', [
    `^${process.env.TEST_TEMPLATE_DATABASE}(_|$)`,
  ]);
  for (const { datname } of rows) await dropDatabase(datname);
}
