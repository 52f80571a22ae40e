import type { PDFDocument, PDFPage } from 'pdf-lib';
import { registerGlyph, type Glyph } from './pdf-glyph';
import { drawShape, registerShape, type PdfPosition } from './pdf-shape';

const FIRST_BASELINE_EM = 0.94;
const LINE_HEIGHT_EM = 1.4;
const SHRINK_FACTOR = 0.9;

const graphemeSegmenter = new Intl.Segmenter('ja');

/** The position is the top left corner. Text that needs more than `maxLineCount` lines is set smaller. */
interface TextBox extends PdfPosition {
  width: number;
  fontSize: number;
  maxLineCount: number;
  align?: 'center';
}

type PdfTextWriter = (page: PDFPage, text: string, box: TextBox) => void;

function measureLine(glyphs: Glyph[]): number {
  return glyphs.reduce((widthEm, glyph) => widthEm + glyph.widthEm, 0);
}

function wrapGlyphs(glyphs: Glyph[], maxWidthEm: number): Glyph[][] {
  const lines: Glyph[][] = [];
  for (const glyph of glyphs) {
    const line = lines.at(-1);
    if (line !== undefined && measureLine(line) + glyph.widthEm <= maxWidthEm) line.push(glyph);
    else lines.push([glyph]);
  }
  return lines;
}

function drawGlyphs(page: PDFPage, glyphs: Glyph[], box: TextBox): void {
  let { fontSize } = box;
  while (wrapGlyphs(glyphs, box.width / fontSize).length > box.maxLineCount) fontSize *= SHRINK_FACTOR;

  // In units of one em, `cm` moves to each glyph's position and `Do` draws it.
  const widthEm = box.width / fontSize;
  const operators = [];
  for (const [lineIndex, line] of wrapGlyphs(glyphs, widthEm).entries()) {
    const y = -FIRST_BASELINE_EM - lineIndex * LINE_HEIGHT_EM;
    let x = box.align === 'center' ? (widthEm - measureLine(line)) / 2 : 0;
    for (const glyph of line) {
      operators.push(`q 1 0 0 1 ${x.toFixed(3)} ${y.toFixed(3)} cm /${glyph.name} Do Q`);
      x += glyph.widthEm;
    }
  }
  const shapesByName = Object.fromEntries(glyphs.map(({ name, shape }) => [name, shape]));
  drawShape(page, registerShape(page.doc, operators, shapesByName), box, fontSize);
}

/**
 * Returns a function that draws text in Noto Sans JP. pdf-lib has no Japanese font, so the document stores the outline
 * of each distinct character once and refers to it wherever the character appears.
 */
export function createPdfTextWriter(document: PDFDocument): PdfTextWriter {
  const glyphsByCharacter = new Map<string, Glyph>();

  return (page, text, box) => {
    const glyphs = [];
    for (const { segment } of graphemeSegmenter.segment(text.replace(/\s+/g, ' '))) {
      const glyph = glyphsByCharacter.get(segment) ?? registerGlyph(document, segment);
      glyphsByCharacter.set(segment, glyph);
      glyphs.push(glyph);
    }
    drawGlyphs(page, glyphs, box);
  };
}
