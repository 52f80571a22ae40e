import { deflateSync } from 'node:zlib';
import { MAX_SHEET_FILE_BYTES, MAX_SHEET_PAGE_COUNT, MAX_SHEET_TEXT_LENGTH } from '@wind-band/contract/result-import';
import { zipSync } from 'fflate';
import { buildPdf, buildWorkbook } from '../../../../../test/factories/result-import';
import { parseResultSheet } from '../parser/parse-result-sheet';
import { readSheetFile } from './sheet-file';

const BOMB_BYTES = 31 * 1024 * 1024;

async function parseFile(content: Buffer) {
  return parseResultSheet(await readSheetFile(content), '2026-08-10');
}

test("reads every worksheet, with the worksheet's name as its division", async () => {
  const workbook = buildWorkbook({
    中学校A: { A1: 1, B1: '青葉中学校', C1: '金賞' },
    高校B: { A1: 1, B1: '若松高等学校', C1: '銀賞' },
  });

  expect((await parseFile(workbook)).rows).toMatchObject([
    { division: '中学校A', groupName: '青葉中学校', award: 'gold' },
    { division: '高校B', groupName: '若松高等学校', award: 'silver' },
  ]);
});

test('reports a scanned page among pages with text', async () => {
  const pdf = await buildPdf([[{ text: '金賞　青葉中学校', x: 50, y: 700 }], []]);

  expect((await parseFile(pdf)).errors).toMatchObject([{ text: expect.stringContaining('page 2') }]);
});

test.each([
  ['an empty file', 'SHEET_EMPTY', () => Buffer.from('')],
  ['a file over 10 MB', 'SHEET_TOO_LARGE', () => Buffer.alloc(MAX_SHEET_FILE_BYTES + 1, 'a')],
  ['a text of 500,001 characters', 'SHEET_TOO_LARGE', () => Buffer.alloc(MAX_SHEET_TEXT_LENGTH + 1, 'a')],
  ['a PDF of 201 pages', 'SHEET_TOO_LARGE', () => buildPdf(Array(MAX_SHEET_PAGE_COUNT + 1).fill([]))],
  ['an image', 'SHEET_FORMAT_UNSUPPORTED', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  ['a Word file', 'SHEET_FORMAT_UNSUPPORTED', () => Buffer.from(zipSync({ 'word/document.xml': new Uint8Array(1) }))],
  ['an .xls file', 'SHEET_LEGACY_EXCEL', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a truncated workbook', 'SHEET_FILE_UNREADABLE', () => buildWorkbook({ Sheet1: { A1: 1 } }).subarray(0, 400)],
  [
    'a workbook that expands to 31 MB',
    'SHEET_TOO_LARGE',
    () => buildWorkbook({ Sheet1: { A1: 'a'.repeat(BOMB_BYTES) } }),
  ],
  ['a workbook with a value in its last cell', 'SHEET_TOO_LARGE', () => buildWorkbook({ Sheet1: { XFD1048576: 1 } })],
  ['a scanned PDF', 'SHEET_PDF_WITHOUT_TEXT', () => buildPdf([[]])],
  ['a damaged PDF', 'SHEET_FILE_UNREADABLE', () => Buffer.from('%PDF-1.7\n1 0 obj')],
  [
    'a PDF that expands to 31 MB',
    'SHEET_TOO_LARGE',
    () => Buffer.concat([Buffer.from('%PDF-1.7\n1 0 obj\nstream\n'), deflateSync(Buffer.alloc(BOMB_BYTES))]),
  ],
])('refuses %s with %s', async (_, code, buildContent) => {
  await expect(readSheetFile(await buildContent())).rejects.toMatchObject({ code });
});
