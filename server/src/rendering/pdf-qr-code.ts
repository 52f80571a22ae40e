import { fill, rectangle, type PDFPage } from 'pdf-lib';
import QRCode from 'qrcode';
import { drawShape, registerShape, type PdfPosition } from './pdf-shape';

/** Draws a vector QR code whose top left corner is at the position. The caller leaves a blank margin around it. */
export function drawQrCode(page: PDFPage, text: string, { size, ...position }: PdfPosition & { size: number }): void {
  const { modules } = QRCode.create(text);
  const operators = [];
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex++) {
    for (let columnIndex = 0; columnIndex < modules.size; columnIndex++) {
      if (modules.get(rowIndex, columnIndex)) operators.push(rectangle(columnIndex, -rowIndex, 1, -1));
    }
  }
  const shape = registerShape(page.doc, [...operators, fill()].map(String), modules.size);
  drawShape(page, shape, position, size / modules.size);
}
