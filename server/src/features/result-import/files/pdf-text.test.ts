import { buildPdf } from '../../../../../test/factories/result-import';
import { readPdfText } from './pdf-text';

const WRAPPED_ROWS = [
  { text: '１', x: 55, y: 694 },
  { text: '青葉市立', x: 85, y: 700 },
  { text: '東中学校', x: 85, y: 688 },
  { text: '金賞', x: 205, y: 694 },
  { text: '２', x: 55, y: 670 },
  { text: '若松市立', x: 85, y: 676 },
  { text: '西中学校', x: 85, y: 664 },
  { text: '銀賞', x: 205, y: 670 },
];
const HORIZONTAL_BORDERS = [710, 686, 662].map((y) => ({ x: 50, y, width: 200, height: 0 }));
const VERTICAL_BORDERS = [50, 80, 140, 200, 250].map((x) => ({ x, y: 662, width: 0, height: 48 }));
const GRID = [...HORIZONTAL_BORDERS, ...VERTICAL_BORDERS];

function strokeLines(borders) {
  return borders.map(({ x, y, width, height }) => `${x} ${y} m ${x + width} ${y + height} l S`);
}

function fillRectangles(borders) {
  return borders.map(({ x, y, width, height }) => `${x} ${y} ${width + 0.5} ${height + 0.5} re f`);
}

async function readLines(items) {
  return (await readPdfText(await buildPdf([items]))).split('\n');
}

test.each([
  ['stroked lines', strokeLines],
  ['filled rectangles', fillRectangles],
])('reads wrapped and empty cells in a grid of %s', async (_, drawBorders) => {
  expect(await readLines([...drawBorders(GRID), ...WRAPPED_ROWS])).toEqual([
    '１\t青葉市立東中学校\t\t金賞',
    '２\t若松市立西中学校\t\t銀賞',
  ]);
});

test('keeps a mark in the margin in the row beside it', async () => {
  const lines = await readLines([...strokeLines(GRID), ...WRAPPED_ROWS, { text: '◎', x: 35, y: 694 }]);

  expect(lines[0]).toBe('１\t青葉市立東中学校\t\t金賞\t◎');
});

test('separates numbered rows that have only vertical borders', async () => {
  const rows = [
    { text: '１', x: 55, y: 694 },
    { text: '青葉中', x: 85, y: 694 },
    { text: '２', x: 55, y: 670 },
    { text: '若松中', x: 85, y: 670 },
  ];

  expect(await readLines([...strokeLines(VERTICAL_BORDERS), ...rows])).toEqual(['１\t青葉中\t\t', '２\t若松中\t\t']);
});

test('joins the wrapped lines between two horizontal borders', async () => {
  const row = [
    { text: '青葉市立', x: 85, y: 700 },
    { text: '１', x: 55, y: 688 },
    { text: '東中学校', x: 85, y: 688 },
  ];

  expect(await readLines([...strokeLines(HORIZONTAL_BORDERS), ...row])).toEqual(['１  青葉市立東中学校']);
});

test('rebuilds rows without borders whatever the drawing order', async () => {
  expect(await readLines([...WRAPPED_ROWS].reverse())).toEqual([
    '１  青葉市立東中学校  金賞',
    '２  若松市立西中学校  銀賞',
  ]);
});

test('joins a wrapped line to its top-aligned row without borders', async () => {
  const rows = [
    { text: '１', x: 50, y: 700 },
    { text: '青葉市立', x: 100, y: 700 },
    { text: '東中学校', x: 100, y: 688 },
    { text: '２', x: 50, y: 668 },
    { text: '若松中学校', x: 100, y: 668 },
  ];

  expect(await readLines(rows)).toEqual(['１  青葉市立東中学校', '２  若松中学校']);
});

test('keeps a wrapped cell apart from a number that nearly touches it', async () => {
  const row = [
    { text: '青葉市立', x: 85, y: 700 },
    { text: '東中学校', x: 85, y: 688 },
    { text: '１', x: 71, y: 694 },
  ];

  expect(await readLines(row)).toEqual(['１  青葉市立東中学校']);
});

test("keeps a row's only value in its column", async () => {
  expect(await readLines([...strokeLines(GRID), { text: '保科洋', x: 145, y: 670 }])).toEqual(['\t\t保科洋\t']);
});
