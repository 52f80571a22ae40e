import { deflateSync } from 'node:zlib';
import {
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFPage,
  type PDFRef,
} from 'pdf-lib';

/** A shape is clipped at this many of its own units from its origin. */
const SHAPE_EXTENT = 2000;

/** A position in points from the page's bottom left corner. */
export interface PdfPosition {
  x: number;
  y: number;
}

/**
 * Stores PDF operators as a compressed form XObject, which needs far less memory than pdf-lib's operator objects.
 * `nestedShapes` holds the shapes that the operators draw by name.
 */
export function registerShape(
  document: PDFDocument,
  operators: string[],
  nestedShapes: Record<string, PDFRef> = {},
): PDFRef {
  // The copy releases zlib's 16 kB output buffer.
  const content = new Uint8Array(deflateSync(operators.join('\n')));
  const stream = document.context.stream(content, {
    Type: 'XObject',
    Subtype: 'Form',
    Filter: 'FlateDecode',
    BBox: [-SHAPE_EXTENT, -SHAPE_EXTENT, SHAPE_EXTENT, SHAPE_EXTENT],
    Resources: { XObject: nestedShapes },
  });
  return document.context.register(stream);
}

/** Draws a shape with its origin at the position, at `scale` points per unit. */
export function drawShape(page: PDFPage, shape: PDFRef, { x, y }: PdfPosition, scale: number): void {
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(scale, 0, 0, scale, x, y),
    drawObject(page.node.newXObject('Shape', shape)),
    popGraphicsState(),
  );
}
