import { importSchools } from '@wind-band/server/features/schools/import/import-schools';
import { parseSchoolList } from '@wind-band/server/features/schools/import/school-list';
import { PREFECTURES, type Prefecture } from '@wind-band/contract/prefectures';
import type { TestServer } from '../server/test-server';

export interface SchoolValues {
  name: string;
  /** By default derived from the name's kind word and the position in the list. */
  code?: string;
  prefecture?: Prefecture;
  municipality?: string;
  isPrivate?: boolean;
  isClosed?: boolean;
  successorCode?: string;
}

const HEADER = '学校コード,都道府県番号,"設置\n区分",本分校,学校名,学校所在地,移行後の学校コード';
const CODE_PREFIXES: [RegExp, string][] = [
  [/小学校/, 'B1'],
  [/中学校|中等部/, 'C1'],
  [/高等学校/, 'D1'],
  [/中等教育学校/, 'D2'],
  [/高等専門学校/, 'G1'],
  [/短期大学/, 'F2'],
  [/大学/, 'F1'],
  [/幼稚園/, 'A1'],
  [/学園/, 'C2'],
];

function formatSchoolLine(school: SchoolValues, index: number): string {
  const { name, prefecture = '埼玉県', municipality = /^.+?[市町村](?=立)/.exec(name)?.[0] ?? '桜川市' } = school;
  const codePrefix = CODE_PREFIXES.find(([pattern]) => pattern.test(name))?.[1];
  return [
    school.code ?? `${codePrefix}${String(index).padStart(11, '0')}`,
    `${PREFECTURES.indexOf(prefecture) + 1}(${prefecture})`,
    school.isPrivate ? '3(私)' : '2(公)',
    school.isClosed ? '9(廃)' : '1(本)',
    name,
    `${prefecture}${municipality}本町１－１`,
    school.successorCode ?? '',
  ].join(',');
}

/** Returns the text of a school list in the ministry's layout. */
export function buildSchoolList(schools: SchoolValues[]): string {
  return ['学校コード一覧,,,,,,', HEADER, ...schools.map(formatSchoolLine)].join('\r\n');
}

export function createSchools(server: TestServer, schools: SchoolValues[]) {
  return importSchools(server.database, parseSchoolList(Buffer.from(buildSchoolList(schools))));
}
