// Writes server/src/database/schema.ts from a temporary database with every migration applied.
import { execa } from 'execa';
import { Cli } from 'kysely-codegen';
import { dropDatabase, getDatabaseUrl, prepareDatabase } from '../dev/server/local-database';

const OUTPUT_PATH = 'server/src/database/schema.ts';
const databaseName = `wind_band_schema_${process.pid}`;

try {
  await prepareDatabase(databaseName);
  await new Cli().generate({
    url: getDatabaseUrl(databaseName),
    dialect: 'postgres',
    outFile: OUTPUT_PATH,
    camelCase: true,
    includePattern: 'public.*',
    dateParser: 'string',
    customImports: { Instant: './column-types' },
    typeMapping: { timestamptz: 'Instant', int8: 'number' },
    overrides: { columns: { 'competition.prefectures': 'Prefecture[]' } },
  });
  await execa('prettier', ['--write', OUTPUT_PATH], { preferLocal: true });
} finally {
  await dropDatabase(databaseName);
}
