import type { Award } from '@wind-band/contract/performances';

// prettier-ignore
const AWARDS_BY_WORD = new Map<string, Award>([
  ['', 'none'], ['金賞', 'gold'], ['金', 'gold'], ['銀賞', 'silver'], ['銀', 'silver'], ['銅賞', 'bronze'], ['銅', 'bronze'],
  ['gold', 'gold'], ['silver', 'silver'], ['bronze', 'bronze'], ['none', 'none'],
]);
// prettier-ignore
const BOOLEANS_BY_WORD = new Map([
  ['', false], ['false', false], ['0', false], ['true', true], ['1', true], ['○', true], ['〇', true],
]);
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v'];

/** Data tools save the integers of a column with empty cells as 2.0. */
function toKeyword(cell: string): string {
  return cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=^\d+)\.0+$/, '');
}

function toBoolean(cell: string): boolean | undefined {
  return BOOLEANS_BY_WORD.get(toKeyword(cell));
}

function toList(cell: string): string[] {
  return cell.split(/[\s,、・]+/).filter((item) => item !== '');
}

/** Japanese Excel saves 2016-08-05 as 2016/8/5 or 2016年8月5日. */
function toIsoDate(cell: string): string {
  return toKeyword(cell)
    .replace(/日$/, '')
    .split(/[-/.年月]/)
    .map((part) => part.padStart(2, '0'))
    .join('-');
}

function toPieceNumber(cell: string): number | string {
  return ROMAN_NUMERALS.indexOf(toKeyword(cell)) + 1 || toKeyword(cell);
}

/** Each column with the field that it fills. A schema validates what `convert` returns. */
export const ARCHIVE_COLUMNS: { column: string; field: string; convert: (cell: string) => unknown }[] = [
  { column: 'year', field: 'year', convert: toKeyword },
  { column: 'date', field: 'date', convert: toIsoDate },
  { column: 'competition', field: 'name', convert: String },
  { column: 'category', field: 'category', convert: toKeyword },
  { column: 'level', field: 'level', convert: toKeyword },
  { column: 'division', field: 'division', convert: String },
  { column: 'area', field: 'prefectures', convert: toList },
  { column: 'venue', field: 'venue', convert: String },
  { column: 'source_note', field: 'sourceNote', convert: String },
  { column: 'source_url', field: 'sourceUrl', convert: String },
  { column: 'block', field: 'blockLabel', convert: String },
  { column: 'order', field: 'order', convert: toKeyword },
  { column: 'group_name', field: 'groupName', convert: String },
  { column: 'prefecture', field: 'prefecture', convert: (cell) => cell || null },
  { column: 'school_codes', field: 'schoolCodes', convert: toList },
  { column: 'new_group_type', field: 'newGroupType', convert: (cell) => toKeyword(cell) || null },
  { column: 'award', field: 'award', convert: (cell) => AWARDS_BY_WORD.get(toKeyword(cell)) },
  { column: 'award_label', field: 'awardLabel', convert: String },
  { column: 'representative', field: 'representative', convert: toBoolean },
  { column: 'runner_up', field: 'runnerUp', convert: toBoolean },
  { column: 'required_piece_number', field: 'requiredPieceNumber', convert: toPieceNumber },
  { column: 'required_piece', field: 'requiredPiece', convert: String },
  { column: 'free_piece', field: 'freePiece', convert: String },
  { column: 'composer', field: 'composer', convert: String },
  { column: 'arranger', field: 'arranger', convert: String },
  { column: 'instrumentation', field: 'instrumentation', convert: String },
];

export const REQUIRED_COLUMNS = ['year', 'competition', 'category', 'level', 'division', 'group_name', 'award'];
