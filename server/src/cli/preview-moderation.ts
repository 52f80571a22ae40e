import { Command } from 'commander';
import { loadTextFilter } from '../features/moderation/word-queries';
import { parseFile } from './parse-file';
import { runWithDatabase } from './run-with-database';

export const previewModerationCommand = new Command('preview-moderation')
  .description('print, as JSON, whether the filter would show or hide each line of a file; stores nothing')
  .argument('<FILE>', 'a UTF-8 text file with one message per line')
  .action((filePath: string) =>
    runWithDatabase(async ({ database }) => {
      const lines = await parseFile(filePath, (bytes) => new TextDecoder().decode(bytes).split(/\r?\n/));
      if (lines.at(-1) === '') lines.pop();

      const filter = await loadTextFilter(database);
      const results = lines.map((text) => ({ text, status: filter.getStatus(text) }));
      console.log(JSON.stringify(results, null, 2));
    }),
  );
