import { parse, type Options } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';

export interface CsvRow {
  lineNumber: number;
  /** Trimmed cells by column name. */
  cells: Record<string, string>;
}

const DELIMITERS = [',', '\t', ';'];

/** The header can follow title rows. */
const MAX_HEADER_ROW_NUMBER = 20;

const PARSE_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
} satisfies Options;

function normalizeColumnName(cell: string): string {
  return cell
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/(?<=\w)[ -](?=\w)/g, '_')
    .replace(/\s/g, '');
}

function isHeader(record: string[], requiredColumns: string[]): boolean {
  const columnNames = record.map(normalizeColumnName);
  return requiredColumns.every((column) => columnNames.includes(column));
}

function findDelimiter(text: string, requiredColumns: string[]): string | undefined {
  return DELIMITERS.find((delimiter) => {
    const options = { ...PARSE_OPTIONS, delimiter, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true };
    return parse(text, options).some((record) => isHeader(record, requiredColumns));
  });
}

/**
 * Reads the rows below the header, which is the first row that has every one of `requiredColumns`.
 * The bytes are UTF-8, UTF-16 or CP932, and the cells are separated by commas, tabs or semicolons.
 */
export function parseCsvTable(bytes: Uint8Array, requiredColumns: string[]): CsvRow[] {
  const text = Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' });
  const delimiter = findDelimiter(text, requiredColumns);
  if (delimiter === undefined) throw new Error(`no CSV header has the columns ${requiredColumns.join(', ')}`);

  const rows: CsvRow[] = [];
  let header: string[] = [];

  function addRecord(record: string[], lineNumber: number): void {
    if (header.length === 0) {
      if (isHeader(record, requiredColumns)) header = record.map(normalizeColumnName);
    } else if (record.slice(header.length).some((cell) => cell.trim() !== '')) {
      throw new Error(`line ${lineNumber} has more cells than the header; quote a cell that contains the separator`);
    } else {
      const cells = Object.fromEntries(header.map((column, index) => [column, record[index]?.trim() ?? '']));
      rows.push({ lineNumber, cells });
    }
  }

  parse(text, {
    ...PARSE_OPTIONS,
    delimiter,
    on_record(record, { lines }) {
      addRecord(record, lines);
      return null;
    },
  });
  return rows;
}
