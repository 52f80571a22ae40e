import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { GROUP_TYPES, type GroupType } from '@wind-band/contract/groups';
import type { Prefecture } from '@wind-band/contract/prefectures';
import { MAX_SHEET_FILE_BYTES } from '@wind-band/contract/result-import';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { Command, InvalidArgumentError, Option } from 'commander';
import { inferTitleFacts } from '../features/result-import/event-title';
import { readSheetFile } from '../features/result-import/files/sheet-file';
import { parsePrefecture } from '../features/result-import/parser/values';
import { matchRows, parseSheetWithinLimits, type MatchedRow } from '../features/result-import/preview';
import { runWithDatabase } from './run-with-database';

function collectPrefecture(name: string, prefectures: Prefecture[] = []): Prefecture[] {
  const prefecture = parsePrefecture(name);
  if (prefecture === null) throw new InvalidArgumentError('Expected the name of a prefecture, such as 茨城県.');
  return [...prefectures, prefecture];
}

function formatRow({ groups, candidates, sourceText, ...fields }: MatchedRow): object {
  return {
    ...fields,
    schoolCodes: groups.flatMap((group) => group.schoolCode ?? []),
    candidates: candidates.map((group) => group.name),
  };
}

export const previewResultsCommand = new Command('preview-results')
  .description('read a result sheet and print { rows, errors } as JSON; stores nothing')
  .argument('<FILE>', 'a text, CSV, TSV, .xlsx or PDF file of at most 10 MB and 2,000 rows')
  .option(
    '--prefecture <NAME>',
    "match names in this prefecture; repeatable (default: the title's area, or all)",
    collectPrefecture,
  )
  .addOption(new Option('--group-type <TYPE>', 'the group type of rows whose division names none').choices(GROUP_TYPES))
  .action((filePath: string, options: { prefecture?: Prefecture[]; groupType?: GroupType }) =>
    runWithDatabase(async ({ database }) => {
      // `end` is inclusive, so an oversized file yields one byte over the limit and is refused.
      const content = await buffer(createReadStream(filePath, { end: MAX_SHEET_FILE_BYTES }));
      const sheet = parseSheetWithinLimits(await readSheetFile(content), getTokyoDate(new Date()));
      const prefectures = options.prefecture ?? inferTitleFacts(sheet.title ?? '').prefectures ?? [];
      const rows = await matchRows(database, sheet.rows, { prefectures, groupType: options.groupType ?? null });

      console.log(JSON.stringify({ rows: rows.map(formatRow), errors: sheet.errors }, null, 2));
      const matchedCount = rows.filter((row) => row.matchStatus === 'matched').length;
      console.error(`${rows.length} rows, ${matchedCount} matched, ${sheet.errors.length} errors.`);
    }),
  );
