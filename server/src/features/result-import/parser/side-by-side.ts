import { parseHeader } from './header';
import { CELL_GAP } from './text';
import type { Line } from './types';

/** Returns the index of each table's first column: several if `line` is a header that repeats its columns. */
function findTableOffsets(line: Line): number[] {
  const columns = line.cells === null ? null : parseHeader(line);
  if (columns === null) return [];
  const nameTitle = columns.find((column) => column.role === 'groupName')?.title;
  const nameIndexes = columns.flatMap((column, index) => (column.title === nameTitle ? [index] : []));
  const firstTitleIndex = columns.findIndex((column) => column.title !== '');
  return nameIndexes.map((nameIndex) => nameIndex - (nameIndexes[0] ?? 0) + firstTitleIndex);
}

function sliceLine(line: Line, startIndex: number, endIndex: number | undefined): Line {
  const cells = line.cells?.slice(startIndex, endIndex) ?? [];
  const filledCells = cells.filter((cell) => cell !== '');
  return { ...line, text: filledCells.join(CELL_GAP), cells: filledCells.length > 1 ? cells : null };
}

function stackSection({ offsets, lines }: { offsets: number[]; lines: Line[] }): Line[] {
  if (offsets.length < 2) return lines;
  // Undelimited lines after the last row are the headings of the next section.
  const endIndex = lines.map((line) => line.cells !== null).lastIndexOf(true) + 1;
  const tables = offsets.map((offset, tableIndex) =>
    lines
      .slice(0, endIndex)
      .map((line) => (line.cells === null ? line : sliceLine(line, offset, offsets[tableIndex + 1]))),
  );
  return [...tables.flat(), ...lines.slice(endIndex)];
}

/** Rearranges tables that are printed side by side, so that the left one is followed by the right one. */
export function stackSideBySideTables(lines: Line[]): Line[] {
  let section: { offsets: number[]; lines: Line[] } = { offsets: [], lines: [] };
  const sections = [section];
  for (const line of lines) {
    const offsets = findTableOffsets(line);
    if (offsets.length > 0) {
      // A line with one cell per table, such as 前半 and 後半, holds the tables' headings.
      const headingCount = section.lines.at(-1)?.cells?.filter((cell) => cell !== '').length;
      section = { offsets, lines: headingCount === offsets.length ? section.lines.splice(-1) : [] };
      sections.push(section);
    }
    section.lines.push(line);
  }
  return sections.flatMap(stackSection);
}
