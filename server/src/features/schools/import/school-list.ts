import { MAX_GROUP_NAME_LENGTH } from '@wind-band/contract/groups';
import { PREFECTURES, type Prefecture } from '@wind-band/contract/prefectures';
import type { SchoolKind } from '../../../database/schema';
import { parseCsvTable, type CsvRow } from '../csv-table';
import { parseMunicipality } from './address';

export interface ListedSchool {
  code: string;
  name: string;
  kind: SchoolKind;
  isPublic: boolean;
  prefecture: Prefecture;
  municipality: string | null;
  isClosed: boolean;
  successorCode: string | null;
}

const COLUMNS = {
  code: '学校コード',
  prefectureNumber: '都道府県番号',
  founder: '設置区分',
  status: '本分校',
  name: '学校名',
  address: '学校所在地',
};
const SUCCESSOR_COLUMN = '移行後の学校コード';
const PUBLIC_FOUNDER = 2;
const CLOSED_STATUS = 9;

export const SCHOOL_CODE_PATTERN = /^[A-H]\d{12}$/;

/** By the first two characters of the code. Kindergartens, special-needs and vocational schools are left out. */
const KINDS_BY_CODE_PREFIX: Record<string, SchoolKind> = {
  B1: 'elementary',
  C1: 'junior_high',
  C2: 'compulsory',
  D1: 'high',
  D2: 'secondary',
  F1: 'university',
  F2: 'junior_college',
  G1: 'technical_college',
};

function parseSchool({ lineNumber, cells }: CsvRow): ListedSchool | null {
  const getCell = (column: string): string => cells[column] ?? '';
  // A coded cell is a number with or without its label: 9 or 9(廃).
  const getNumber = (column: string): number => Number.parseInt(getCell(column), 10);
  const createCellError = (column: string): Error =>
    new Error(`line ${lineNumber} has the invalid ${column} ${JSON.stringify(getCell(column))}`);

  const code = getCell(COLUMNS.code);
  if (!SCHOOL_CODE_PATTERN.test(code)) throw createCellError(COLUMNS.code);
  const kind = KINDS_BY_CODE_PREFIX[code.slice(0, 2)];
  if (kind === undefined) return null;

  const name = getCell(COLUMNS.name).replace(/\s+/g, ' ');
  if (name === '' || name.length > MAX_GROUP_NAME_LENGTH) throw createCellError(COLUMNS.name);
  const prefecture = PREFECTURES[getNumber(COLUMNS.prefectureNumber) - 1];
  if (prefecture === undefined) throw createCellError(COLUMNS.prefectureNumber);

  return {
    code,
    name,
    kind,
    prefecture,
    municipality: parseMunicipality(getCell(COLUMNS.address), prefecture),
    isPublic: getNumber(COLUMNS.founder) === PUBLIC_FOUNDER,
    isClosed: getNumber(COLUMNS.status) === CLOSED_STATUS,
    // A school that was divided lists several codes and has no single successor.
    successorCode: SCHOOL_CODE_PATTERN.exec(getCell(SUCCESSOR_COLUMN))?.[0] ?? null,
  };
}

/** Parses one of the education ministry's school code (学校コード) CSV files. */
export function parseSchoolList(bytes: Uint8Array): ListedSchool[] {
  return parseCsvTable(bytes, Object.values(COLUMNS)).flatMap((row) => parseSchool(row) ?? []);
}
