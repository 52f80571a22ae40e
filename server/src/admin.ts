import { Command } from 'commander';
import { grantEditorCommand } from './cli/grant-editor';
import { migrateCommand } from './cli/migrate';

await new Command('admin')
  .description('Operator commands. Each needs DATABASE_URL, from the environment or .env.')
  .addCommand(migrateCommand)
  .addCommand(grantEditorCommand)
  .parseAsync();
