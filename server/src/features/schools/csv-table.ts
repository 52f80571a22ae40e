import { parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';

export interface CsvRow {
  lineNumber: number;
  /** Trimmed cells by column name. */
  cells: Record<string, string>;
}

function normalizeColumnName(cell: string): string {
  return cell
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/(?<=\w)[ -](?=\w)/g, '_')
    .replace(/\s/g, '');
}

/**
 * Reads the rows below the header, which is the first row that has every one of `requiredColumns`.
 * The bytes are UTF-8, UTF-16 or CP932.
 */
export function parseCsvTable(bytes: Uint8Array, requiredColumns: string[]): CsvRow[] {
  const text = Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' });
  const rows: CsvRow[] = [];
  let header: string[] = [];

  function addRecord(record: string[], lineNumber: number): void {
    if (header.length === 0) {
      const columnNames = record.map(normalizeColumnName);
      if (requiredColumns.every((column) => columnNames.includes(column))) header = columnNames;
    } else if (record.slice(header.length).some((cell) => cell.trim() !== '')) {
      throw new Error(`line ${lineNumber} has more cells than the header; quote a cell that contains a comma`);
    } else {
      const cells = Object.fromEntries(header.map((column, index) => [column, record[index]?.trim() ?? '']));
      rows.push({ lineNumber, cells });
    }
  }

  parse(text, {
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    on_record(record, { lines }) {
      addRecord(record, lines);
      return null;
    },
  });
  if (header.length === 0) throw new Error(`no row has the comma-separated columns ${requiredColumns.join(', ')}`);
  return rows;
}
