import { prepareDatabase } from '../../dev/server/local-database';
import { bundleServer } from '../../scripts/server-bundle';

/** Builds the server for the tests' child processes, and migrates one template database, which each test file clones. */
export default async function prepareTestRun(): Promise<void> {
  await bundleServer();
  process.env.TEST_TEMPLATE_DATABASE = `wind_band_test_${process.pid}`;
  await prepareDatabase(process.env.TEST_TEMPLATE_DATABASE);
}
