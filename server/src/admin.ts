import { Command } from 'commander';
import { grantEditorCommand } from './cli/grant-editor';
import { importArchiveCommand } from './cli/import-archive';
import { importSchoolsCommand } from './cli/import-schools';
import { migrateCommand } from './cli/migrate';
import { previewModerationCommand } from './cli/preview-moderation';
import { previewResultsCommand } from './cli/preview-results';

await new Command('admin')
  .description('Operator commands. Each needs DATABASE_URL, from the environment or .env.')
  .addCommand(migrateCommand)
  .addCommand(grantEditorCommand)
  .addCommand(importSchoolsCommand)
  .addCommand(importArchiveCommand)
  .addCommand(previewResultsCommand)
  .addCommand(previewModerationCommand)
  .parseAsync();
