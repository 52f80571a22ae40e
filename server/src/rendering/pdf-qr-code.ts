import type { PDFPage } from 'pdf-lib';
import QRCode from 'qrcode';
import { drawShape, registerShape, type PdfPosition } from './pdf-shape';

/** Draws a vector QR code whose top left corner is at the position. The caller leaves a blank margin around it. */
export function drawQrCode(page: PDFPage, text: string, { size, ...position }: PdfPosition & { size: number }): void {
  const { modules } = QRCode.create(text);

  // `re` adds a rectangle for each run of dark modules in a row, and `f` fills them all.
  const operators = [];
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex++) {
    const rowBits = modules.data.subarray(rowIndex * modules.size, (rowIndex + 1) * modules.size).join('');
    for (const run of rowBits.matchAll(/1+/g)) operators.push(`${run.index} ${-rowIndex} ${run[0].length} -1 re`);
  }
  drawShape(page, registerShape(page.doc, [...operators, 'f']), position, size / modules.size);
}
