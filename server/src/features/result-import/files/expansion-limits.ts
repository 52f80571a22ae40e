import { constants, inflateSync } from 'node:zlib';
import { Unzip, UnzipInflate } from 'fflate';
import { getSystemErrorCode } from '../../../database/connection-errors';
import { ApiError } from '../../../http/api-error';

// Neither read-excel-file nor PDF.js limits the memory that a small file expands to, so it is measured first.

const MAX_EXPANDED_BYTES = 30 * 1024 * 1024;
const MAX_WORKBOOK_CELL_COUNT = 500_000;
const ZIP_CHUNK_BYTES = 8 * 1024;
const FILLED_CELL_PATTERN = /<(?:\w+:)?c [^<>]{0,100}?\br="([A-Z]+)(\d+)"[^<>]{0,100}(?<!\/)>/g;

function createExpansionError(): ApiError {
  return new ApiError('SHEET_TOO_LARGE', `the file expands to more than ${MAX_EXPANDED_BYTES} bytes`);
}

/** Counts the inflated bytes as they appear, because the sizes that an archive declares can be false. */
function unzipXmlFiles(content: Buffer): Map<string, Uint8Array[]> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let expandedBytes = 0;
  const archive = new Unzip((file) => {
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByPath.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error !== null) throw error;
      expandedBytes += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < content.length; offset += ZIP_CHUNK_BYTES) {
    archive.push(content.subarray(offset, offset + ZIP_CHUNK_BYTES), offset + ZIP_CHUNK_BYTES >= content.length);
    if (expandedBytes > MAX_EXPANDED_BYTES) throw createExpansionError();
  }
  return chunksByPath;
}

/** Returns the size of the rectangle from A1 that holds every filled cell. */
function countWorksheetCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, columnNumber);
  }
  return rowCount * columnCount;
}

export function requireBoundedWorkbook(content: Buffer): void {
  const chunksByPath = unzipXmlFiles(content);
  if (!chunksByPath.has('xl/workbook.xml')) {
    throw new ApiError('SHEET_FORMAT_UNSUPPORTED', 'the file is a ZIP archive but not an .xlsx workbook');
  }
  const cellCount = [...chunksByPath.values()].reduce(
    (sum, chunks) => sum + countWorksheetCells(Buffer.concat(chunks).toString()),
    0,
  );
  if (cellCount > MAX_WORKBOOK_CELL_COUNT) {
    throw new ApiError(
      'SHEET_TOO_LARGE',
      `the worksheets span ${cellCount} cells; the limit is ${MAX_WORKBOOK_CELL_COUNT}`,
    );
  }
}

/** Returns 0 for a stream that is not deflated. A stream can be deflated more than once. */
function countInflatedBytes(stream: Buffer, maxBytes: number): number {
  if (maxBytes <= 0) return Infinity;
  try {
    const output = inflateSync(stream, { maxOutputLength: maxBytes, finishFlush: constants.Z_SYNC_FLUSH });
    return output.length === 0 ? 0 : output.length + countInflatedBytes(output, maxBytes - output.length);
  } catch (error) {
    return getSystemErrorCode(error) === 'ERR_BUFFER_TOO_LARGE' ? Infinity : 0;
  }
}

export function requireBoundedPdf(content: Buffer): void {
  let expandedBytes = 0;
  for (const object of content.toString('latin1').split('endstream')) {
    const streamStart = /stream\r?\n/.exec(object);
    if (streamStart === null) continue;
    // Text extraction never decodes an image.
    const dictionary = object.slice(Math.max(0, object.lastIndexOf('obj', streamStart.index)), streamStart.index);
    if (/\/Subtype\s?\/Image/.test(dictionary)) continue;

    const stream = Buffer.from(object.slice(streamStart.index + streamStart[0].length), 'latin1');
    expandedBytes += countInflatedBytes(stream, MAX_EXPANDED_BYTES);
    if (expandedBytes > MAX_EXPANDED_BYTES) throw createExpansionError();
  }
}
