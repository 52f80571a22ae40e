import { isFloat32Array } from 'node:util/types';
import { type } from '@wind-band/contract/schema';
import { getResolvedPDFJS, type getDocumentProxy } from 'unpdf';
import type { Bounds } from './text-boxes';

export type PdfPage = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>['getPage']>>;

type Point = [x: number, y: number];

/** The operands of `constructPath`: the operator that paints the path, its commands, and its bounds. */
const PathOperands = type(['number', ['unknown'], 'unknown']);

// The commands of a path in a PDF.js operator list. Each is followed by its coordinates.
const MOVE_TO = 0;
const CURVE_TO = 2;
const CLOSE_PATH = 3;

const MAX_BORDER_WIDTH_PT = 3;

function listSubpaths(values: Float32Array): Point[][] {
  const subpaths: Point[][] = [];
  for (let index = 0; index < values.length; index += 1) {
    const command = values[index];
    if (command === MOVE_TO) subpaths.push([]);
    const subpath = subpaths.at(-1) ?? [];
    if (command === CLOSE_PATH) {
      subpath.push(...subpath.slice(0, 1));
    } else {
      index += command === CURVE_TO ? 6 : 2;
      subpath.push([values[index - 1] ?? 0, values[index] ?? 0]);
    }
  }
  return subpaths;
}

function listEdges(points: Point[]): Point[][] {
  return points.slice(1).map((_, index) => points.slice(index, index + 2));
}

function getBounds(points: Point[]): Bounds {
  return points.reduce(
    (bounds, [x, y]) => ({
      left: Math.min(bounds.left, x),
      right: Math.max(bounds.right, x),
      top: Math.min(bounds.top, y),
      bottom: Math.max(bounds.bottom, y),
    }),
    { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity },
  );
}

function isStraightLine({ left, right, top, bottom }: Bounds): boolean {
  const sides = [right - left, bottom - top];
  return Math.min(...sides) <= MAX_BORDER_WIDTH_PT && Math.max(...sides) > MAX_BORDER_WIDTH_PT;
}

/** Returns a page's horizontal and vertical lines, whether they are stroked or filled as thin rectangles. */
export async function readBorders(page: PdfPage): Promise<Bounds[]> {
  const { OPS, Util } = await getResolvedPDFJS();
  const { fnArray: operators, argsArray: operands } = await page.getOperatorList();
  const savedMatrices: number[][] = [];
  let matrix = page.getViewport({ scale: 1 }).transform;
  const shapes: Point[][] = [];

  function addShapes([paintOperator, [commands]]: typeof PathOperands.infer): void {
    if (paintOperator === OPS.endPath || !isFloat32Array(commands)) return;
    const isFilled = paintOperator === OPS.fill || paintOperator === OPS.eoFill;
    for (const subpath of listSubpaths(commands)) {
      const points = subpath.map(([x, y]): Point => [x, y]);
      for (const point of points) Util.applyTransform(point, matrix);
      for (const shape of isFilled ? [points] : listEdges(points)) shapes.push(shape);
    }
  }

  for (const [index, operator] of operators.entries()) {
    if (operator === OPS.save) savedMatrices.push(matrix);
    if (operator === OPS.restore) matrix = savedMatrices.pop() ?? matrix;
    if (operator === OPS.transform) matrix = Util.transform(matrix, operands[index]).map(Number);
    if (operator === OPS.constructPath) addShapes(PathOperands.assert(operands[index]));
  }
  return shapes.map(getBounds).filter(isStraightLine);
}
