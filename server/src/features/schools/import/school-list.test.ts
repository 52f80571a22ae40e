import Encoding from 'encoding-japanese';
import { buildSchoolList } from '../../../../../test/factories/schools';
import { parseSchoolList } from './school-list';

const SCHOOL_LIST = buildSchoolList([{ name: '桜川市立東中学校\u3000', code: 'C100000000001' }]);

test('reads a CP932 file with a title row and a line break in the header', () => {
  const bytes = Uint8Array.from(Encoding.convert(SCHOOL_LIST, { to: 'SJIS', from: 'UNICODE', type: 'array' }));

  expect(parseSchoolList(bytes)).toEqual([
    {
      code: 'C100000000001',
      name: '桜川市立東中学校',
      kind: 'junior_high',
      prefecture: '埼玉県',
      municipality: '桜川市',
      isPublic: true,
      isClosed: false,
      successorCode: null,
    },
  ]);
});

test('names the line of an invalid school code', () => {
  const bytes = Buffer.from(SCHOOL_LIST.replace('C100000000001', 'C1'));

  expect(() => parseSchoolList(bytes)).toThrow('line 4 has the invalid 学校コード "C1"');
});

test("rejects a file without the ministry's columns", () => {
  expect(() => parseSchoolList(Buffer.from('name,award\nA,gold'))).toThrow('学校コード');
});
