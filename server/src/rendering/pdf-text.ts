import type { PDFDocument, PDFPage } from 'pdf-lib';
import { measureWidthEm, splitPhrases, wrapPhrases } from './line-wrapping';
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

function drawPhrases(page: PDFPage, phrases: Glyph[][], box: TextBox): void {
  let { fontSize } = box;
  while (wrapPhrases(phrases, box.width / fontSize).length > box.maxLineCount) fontSize *= SHRINK_FACTOR;

  // In units of one em, `cm` moves to each glyph's position and `Do` draws it.
  const widthEm = box.width / fontSize;
  const operators = [];
  for (const [lineIndex, line] of wrapPhrases(phrases, widthEm).entries()) {
    const y = -FIRST_BASELINE_EM - lineIndex * LINE_HEIGHT_EM;
    let x = box.align === 'center' ? (widthEm - measureWidthEm(line)) / 2 : 0;
    for (const glyph of line) {
      operators.push(`q 1 0 0 1 ${x.toFixed(3)} ${y.toFixed(3)} cm /${glyph.name} Do Q`);
      x += glyph.widthEm;
    }
  }
  const shapesByName = Object.fromEntries(phrases.flat().map(({ name, shape }) => [name, shape]));
  drawShape(page, registerShape(page.doc, operators, shapesByName), box, fontSize);
}

/**
 * Returns a function that draws text in Noto Sans JP. pdf-lib has no Japanese font, so the document stores the outline
 * of each distinct character once and refers to it wherever the character appears.
 */
export function createPdfTextWriter(document: PDFDocument): PdfTextWriter {
  const glyphsByCharacter = new Map<string, Glyph>();

  function getGlyphs(phrase: string): Glyph[] {
    return Array.from(graphemeSegmenter.segment(phrase), ({ segment }) => {
      const glyph = glyphsByCharacter.get(segment) ?? registerGlyph(document, segment);
      glyphsByCharacter.set(segment, glyph);
      return glyph;
    });
  }

  return (page, text, box) => drawPhrases(page, splitPhrases(text.replace(/\s+/g, ' ')).map(getGlyphs), box);
}
