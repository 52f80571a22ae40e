import { Command } from 'commander';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { runWithDatabase } from './run-with-database';

export const migrateCommand = new Command('migrate').description('apply pending migrations').action(() =>
  runWithDatabase(async (connection) => {
    const migrationNames = await migrateDatabase(connection, createLogger('silent'));
    for (const migrationName of migrationNames) console.error(`Applied ${migrationName}`);
    console.error('The database is up to date.');
  }),
);
