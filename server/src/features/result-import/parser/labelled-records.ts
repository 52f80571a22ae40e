import { findColumnRole } from './header';
import { CELL_GAP, collapseSpaces } from './text';
import type { Line } from './types';

interface Field {
  line: Line;
  title: string;
  value: string;
}

/** Captures the title and the value of ■団体名：青葉中学校. */
const FIELD_PATTERN = /^\P{L}?([^:：]{1,10})[:：](.*)$/u;

function parseField(line: Line): Field | null {
  const [, title = '', value = ''] = FIELD_PATTERN.exec(line.text) ?? [];
  const role = findColumnRole(title);
  const isField = role !== null && !['flag', 'date'].includes(role);
  return isField ? { line, title: title.trim(), value: collapseSpaces(value) } : null;
}

/** Returns a header and a row, or the lines as they are if no field is a group's name. */
function buildTable(fields: Field[]): Line[] {
  const lines = fields.map((field) => field.line);
  const [firstLine] = lines;
  const hasName = fields.some(({ title }) => findColumnRole(title) === 'groupName');
  if (firstLine === undefined || fields.length < 2 || !hasName) return lines;

  const sourceLines = lines.flatMap((line) => line.sourceLines);
  const table = [fields.map((field) => field.title), fields.map((field) => field.value)];
  return table.map((cells) => ({ ...firstLine, sourceLines, cells, text: cells.join(CELL_GAP) }));
}

/** Turns each run of lines such as 団体名：青葉中学校 and 結果：金賞 into a table. A repeated title starts the next. */
export function joinLabelledRecords(lines: Line[]): Line[] {
  const joinedLines: Line[] = [];
  const fields: Field[] = [];
  for (const line of lines) {
    const field = parseField(line);
    if (field === null || fields.some(({ title }) => title === field.title))
      joinedLines.push(...buildTable(fields.splice(0)));
    if (field === null) joinedLines.push(line);
    else fields.push(field);
  }
  return [...joinedLines, ...buildTable(fields)];
}
