import {
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFPage,
  type PDFRef,
} from 'pdf-lib';

/** A position in points from the page's bottom left corner. */
export interface PdfPosition {
  x: number;
  y: number;
}

/**
 * Stores drawing operators as a compressed form XObject, which any page can then draw by reference.
 * The drawing is clipped at `extent` units from its origin.
 */
export function registerShape(document: PDFDocument, operators: string[], extent: number): PDFRef {
  const dictionary = { Type: 'XObject', Subtype: 'Form', BBox: [-extent, -extent, extent, extent] };
  return document.context.register(document.context.flateStream(operators.join('\n'), dictionary));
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
