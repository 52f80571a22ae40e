import { stringify } from 'csv-stringify/sync';
import readWorkbook from 'read-excel-file/node';
import { ApiError } from '../../../http/api-error';
import { parseHeading } from '../parser/heading';
import { requireBoundedWorkbook } from './expansion-limits';

const FIRST_YEAR_AFTER_EXCEL_EPOCHS = 1905;

/** Excel stores a time of day as that time on the first day of its epoch. */
function formatDateCell(date: Date): string {
  const isoString = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  return date.getUTCFullYear() < FIRST_YEAR_AFTER_EXCEL_EPOCHS ? isoString.slice(11, 16) : isoString.slice(0, 10);
}

/** Returns all worksheets as TSV. A worksheet's name comes first if it is a heading, such as 中学校A. */
export async function readWorkbookText(content: Buffer): Promise<string> {
  try {
    requireBoundedWorkbook(content);
    const worksheets = await readWorkbook(content);
    return worksheets
      .map(({ sheet, data }) => {
        const rowsText = stringify(data, { delimiter: '\t', quoted_match: /[\r\n]/, cast: { date: formatDateCell } });
        return parseHeading(sheet) === null ? rowsText : `${sheet}\n${rowsText}`;
      })
      .join('\n');
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('SHEET_FILE_UNREADABLE', `the workbook is damaged: ${String(error)}`);
  }
}
