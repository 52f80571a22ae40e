import { parse, type PathCommand } from '@shuding/opentype.js';
import type { PDFDocument, PDFRef } from 'pdf-lib';
import { readFont } from './fonts';
import { registerShape } from './pdf-shape';

const { data: fontData } = await readFont('sans');
const font = parse(new Uint8Array(fontData).buffer, { lowMemory: true });

/** A character's outline in units of one em, with its origin on the baseline. */
export interface Glyph {
  name: string;
  shape: PDFRef;
  widthEm: number;
}

/** Converts an outline to the PDF operators `m` (move), `l` (line) and `c` (cubic curve). */
function convertOutline(commands: PathCommand[], unitsPerEm: number): string[] {
  const formatPoint = (x: number, y: number): string => `${(x / unitsPerEm).toFixed(3)} ${(y / unitsPerEm).toFixed(3)}`;
  const operators = [];
  let start = { x: 0, y: 0 };
  for (const command of commands) {
    // Filling closes each contour.
    if (command.type === 'Z') continue;

    const { x, y } = command;
    if (command.type === 'Q') {
      // The cubic control points lie two thirds of the way from each end to the quadratic one.
      const firstControl = formatPoint((start.x + 2 * command.x1) / 3, (start.y + 2 * command.y1) / 3);
      const secondControl = formatPoint((x + 2 * command.x1) / 3, (y + 2 * command.y1) / 3);
      operators.push(`${firstControl} ${secondControl} ${formatPoint(x, y)} c`);
    } else {
      operators.push(`${formatPoint(x, y)} ${command.type === 'M' ? 'm' : 'l'}`);
    }
    start = command;
  }
  return operators;
}

export function registerGlyph(document: PDFDocument, character: string): Glyph {
  const { path, advanceWidth } = font.charToGlyph(character);
  const outline = convertOutline(path.commands, font.unitsPerEm);
  const shape = registerShape(document, outline.length === 0 ? [] : [...outline, 'f']);
  return { name: `Glyph${shape.objectNumber}`, shape, widthEm: advanceWidth / font.unitsPerEm };
}
