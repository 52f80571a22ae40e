import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseResultSheet } from './parse-result-sheet';

// A fixture holds a fictional sheet, then a table of the fields that its layout is about.
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

test.each(readdirSync(FIXTURE_DIRECTORY))('reads every row of %s without errors', (fileName) => {
  const [text, expectedTable] = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8').split(
    '=== expected rows\n',
  );
  const [fieldNames, ...expectedRows] = expectedTable.trim().split('\n');

  const { rows, errors } = parseResultSheet(text, '2026-08-10');

  const actualRows = rows.map((row) =>
    fieldNames
      .split('|')
      .map((fieldName) => row[fieldName])
      .join('|'),
  );
  expect({ rows: actualRows, errors }).toEqual({ rows: expectedRows, errors: [] });
});
