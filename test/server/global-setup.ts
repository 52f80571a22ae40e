import { prepareDatabase } from '../../dev/server/local-database';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(): Promise<void> {
  process.env.TEST_TEMPLATE_DATABASE = `wind_band_test_${process.pid}`;
  await prepareDatabase(process.env.TEST_TEMPLATE_DATABASE);
}
