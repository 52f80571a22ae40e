import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { Command } from 'commander';
import { parseArchive } from '../features/schools/archive/archive-file';
import { importArchive, type CompetitionReport } from '../features/schools/archive/import-archive';
import { formatOmissions, formatSummary } from '../features/schools/archive/report-text';
import { parseFile } from './parse-file';
import { runWithDatabase } from './run-with-database';

const PROGRESS_INTERVAL = 100;

export const importArchiveCommand = new Command('import-archive')
  .description('load past results without notifying anyone, and print the rows left out; safe to rerun')
  .argument('<FILE>', 'a CSV file in the format of docs/school-directory.md')
  .action((filePath: string) =>
    runWithDatabase(async ({ database }) => {
      const startedAt = new Date();
      const rows = await parseFile(filePath, (bytes) => parseArchive(bytes, getTokyoDate(startedAt)));
      console.error(`Read ${rows.length} rows from ${filePath}`);

      const reports: CompetitionReport[] = [];
      for await (const report of importArchive(database, rows, startedAt)) {
        reports.push(report);
        for (const line of formatOmissions(report)) console.log(line);
        if (reports.length % PROGRESS_INTERVAL === 0) console.error(`Processed ${reports.length} competitions`);
      }
      console.error(formatSummary(reports));
    }),
  );
