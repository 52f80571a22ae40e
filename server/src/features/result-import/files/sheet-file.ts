import { MAX_SHEET_FILE_BYTES, MAX_SHEET_TEXT_LENGTH } from '@wind-band/contract/result-import';
import Encoding from 'encoding-japanese';
import { ApiError } from '../../../http/api-error';
import { readPdfText } from './pdf-text';
import { readWorkbookText } from './workbook-text';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** Starts both an .xls workbook and a password-protected .xlsx one. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';

function decodeText(content: Buffer): string {
  // No supported encoding takes more than 3 bytes per UTF-16 code unit.
  if (content.length > MAX_SHEET_TEXT_LENGTH * 3) {
    throw new ApiError('SHEET_TOO_LARGE', `the text exceeds ${MAX_SHEET_TEXT_LENGTH} characters`);
  }
  const text = Encoding.convert(content, { to: 'UNICODE', from: 'AUTO', type: 'string' });
  if (text.includes('\0')) {
    throw new ApiError('SHEET_FORMAT_UNSUPPORTED', 'the file is binary; expected text, CSV, TSV, .xlsx or PDF');
  }
  return text;
}

async function extractText(content: Buffer): Promise<string> {
  const fileStart = content.toString('latin1', 0, 1024);
  if (fileStart.startsWith(COMPOUND_FILE_SIGNATURE)) {
    throw new ApiError(
      'SHEET_LEGACY_EXCEL',
      'the file is an .xls or password-protected workbook; save it as .xlsx or CSV without a password',
    );
  }
  if (fileStart.startsWith(ZIP_SIGNATURE)) return readWorkbookText(content);
  return fileStart.includes('%PDF-') ? readPdfText(content) : decodeText(content);
}

/** Returns the content of a text, CSV, TSV, .xlsx or PDF file as the text that parseResultSheet reads. */
export async function readSheetFile(content: Buffer): Promise<string> {
  if (content.length > MAX_SHEET_FILE_BYTES) {
    throw new ApiError('SHEET_TOO_LARGE', `the file exceeds ${MAX_SHEET_FILE_BYTES} bytes`);
  }
  const text = await extractText(content);
  if (text.length > MAX_SHEET_TEXT_LENGTH) {
    throw new ApiError('SHEET_TOO_LARGE', `the text exceeds ${MAX_SHEET_TEXT_LENGTH} characters`);
  }
  if (text.trim() === '') throw new ApiError('SHEET_EMPTY', 'the file holds no text');
  return text;
}
