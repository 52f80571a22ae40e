import { CompetitionFields, hasSource } from '@wind-band/contract/competitions';
import { Integer, MAX_YEAR, MIN_YEAR } from '@wind-band/contract/fields';
import { GroupType } from '@wind-band/contract/groups';
import { MAX_GROUPS_PER_PERFORMANCE, PerformanceInput } from '@wind-band/contract/performances';
import { Prefecture } from '@wind-band/contract/prefectures';
import { type } from '@wind-band/contract/schema';
import { getSchoolYear } from '@wind-band/contract/tokyo-time';
import { parseCsvTable, type CsvRow } from '../csv-table';
import { SCHOOL_CODE_PATTERN } from '../import/school-list';
import { ARCHIVE_COLUMNS, REQUIRED_COLUMNS } from './archive-columns';

const ArchiveValues = type({
  year: Integer.to(`${MIN_YEAR} <= number.integer <= ${MAX_YEAR}`),
  group: {
    prefecture: Prefecture.or('null'),
    schoolCodes: type(SCHOOL_CODE_PATTERN).array().atMostLength(MAX_GROUPS_PER_PERFORMANCE),
    newGroupType: GroupType.or('null'),
  },
  competition: CompetitionFields,
  performance: PerformanceInput.omit('id', 'groupIds'),
});

/** Where `hasDate` is false, `competition.date` is the first day of the school year and only serves to sort. */
export type ArchiveRow = typeof ArchiveValues.infer & { lineNumber: number; hasDate: boolean };

function parseValues({ lineNumber, cells }: CsvRow): typeof ArchiveValues.infer {
  const fields = Object.fromEntries(
    ARCHIVE_COLUMNS.map(({ column, field, convert }) => [field, convert(cells[column] ?? '')]),
  );
  const date = cells.date ? fields.date : `${String(fields.year)}-04-01`;
  const values = ArchiveValues({
    year: fields.year,
    group: { ...fields },
    competition: { ...fields, date },
    performance: { ...fields },
  });
  if (!(values instanceof type.errors)) return values;

  const invalidFields = values.issues.flatMap((issue) => issue.path.map(String));
  const column = ARCHIVE_COLUMNS.find(({ field }) => invalidFields.includes(field))?.column ?? '';
  throw new Error(`line ${lineNumber} has the invalid ${column} ${JSON.stringify(cells[column] ?? '')}`);
}

function findRuleViolation({ year, competition, group }: ArchiveRow, today: string): string | null {
  if (getSchoolYear(competition.date) !== year)
    return `date ${competition.date} is not in the school year ${year} (April to March)`;
  if (competition.date >= today) return 'an archive holds only competitions before today';
  if (!hasSource(competition)) return 'source_note or source_url is required';
  if (competition.level !== 'national' && competition.prefectures.length === 0)
    return 'area is required below the national level';
  if (group.newGroupType !== null && group.prefecture === null) return 'new_group_type requires prefecture';
  return null;
}

/** Parses an archive CSV file, and throws for the first invalid line. `today` is a YYYY-MM-DD date. */
export function parseArchive(bytes: Uint8Array, today: string): ArchiveRow[] {
  const csvRows = parseCsvTable(bytes, REQUIRED_COLUMNS);
  const unknownColumn = Object.keys(csvRows[0]?.cells ?? {}).find(
    (name) => name !== '' && !ARCHIVE_COLUMNS.some(({ column }) => column === name),
  );
  if (unknownColumn !== undefined)
    throw new Error(`the header has the unknown column "${unknownColumn}"; rename or delete it`);

  return csvRows.map((csvRow) => {
    const row = { ...parseValues(csvRow), lineNumber: csvRow.lineNumber, hasDate: Boolean(csvRow.cells.date) };
    const violation = findRuleViolation(row, today);
    if (violation !== null) throw new Error(`line ${row.lineNumber}: ${violation}`);
    return row;
  });
}
