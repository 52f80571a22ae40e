import { setImmediate } from 'node:timers/promises';
import { drawSvgPath, grayscale, type PDFDocument, type PDFPage, type PDFRef } from 'pdf-lib';
import satori from 'satori';
import { createFontLoader } from './fonts';
import { drawShape, registerShape, type PdfPosition } from './pdf-shape';

const UNITS_PER_EM = 1000;
const LINE_HEIGHT_EM = 1.4;
const SHRINK_FACTOR = 0.9;

const loadFonts = createFontLoader(['sans']);
const graphemeSegmenter = new Intl.Segmenter('ja');

interface Glyph {
  shape: PDFRef;
  widthEm: number;
}

/** The position is the top left corner. Text that needs more than `maxLineCount` lines is set smaller. */
interface TextBox extends PdfPosition {
  width: number;
  fontSize: number;
  maxLineCount: number;
  align?: 'center';
}

export type PdfTextWriter = (page: PDFPage, text: string, box: TextBox) => Promise<void>;

async function registerGlyph(document: PDFDocument, character: string): Promise<Glyph> {
  // satori computes synchronously, so other requests get a turn before each outline.
  await setImmediate();
  const style = { fontSize: UNITS_PER_EM, lineHeight: 1, whiteSpace: 'pre' };
  const svg = await satori(
    { type: 'div', key: null, props: { style, children: character } },
    { height: UNITS_PER_EM, fonts: await loadFonts() },
  );
  const operators = drawSvgPath(/ d="([^"]+)"/.exec(svg)?.[1] ?? '', {
    x: 0,
    y: 0,
    scale: 1,
    color: grayscale(0),
    borderColor: undefined,
    borderWidth: 0,
  });
  return {
    shape: registerShape(document, operators.map(String), 2 * UNITS_PER_EM),
    widthEm: Number(/ width="([\d.]+)"/.exec(svg)?.[1]) / UNITS_PER_EM,
  };
}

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

  for (const [lineIndex, line] of wrapGlyphs(glyphs, box.width / fontSize).entries()) {
    const y = box.y - lineIndex * LINE_HEIGHT_EM * fontSize;
    let x = box.align === 'center' ? box.x + (box.width - measureLine(line) * fontSize) / 2 : box.x;
    for (const glyph of line) {
      drawShape(page, glyph.shape, { x, y }, fontSize / UNITS_PER_EM);
      x += glyph.widthEm * fontSize;
    }
  }
}

/**
 * Returns a function that draws text in Noto Sans JP. pdf-lib has no Japanese font, so the document stores the outline
 * of each distinct character once and refers to it wherever the character appears.
 */
export function createPdfTextWriter(document: PDFDocument): PdfTextWriter {
  const glyphsByCharacter = new Map<string, Glyph>();

  return async (page, text, box) => {
    const glyphs = [];
    for (const { segment } of graphemeSegmenter.segment(text.replace(/\s+/g, ' '))) {
      const glyph = glyphsByCharacter.get(segment) ?? (await registerGlyph(document, segment));
      glyphsByCharacter.set(segment, glyph);
      glyphs.push(glyph);
    }
    drawGlyphs(page, glyphs, box);
  };
}
