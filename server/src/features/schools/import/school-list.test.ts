import Encoding from 'encoding-japanese';
import { buildSchoolList } from '../../../../../test/factories/schools';
import { parseMunicipality } from './address';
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

test.each([
  ['神奈川県横浜市港南区本町1', '神奈川県', '横浜市'],
  ['東京都板橋区本町1', '東京都', '板橋区'],
  ['東京都町田市本町1', '東京都', '町田市'],
  ['東京都八丈島八丈町1', '東京都', '八丈町'],
  ['三重県四日市市本町1', '三重県', '四日市市'],
  ['福島県郡山市本町1', '福島県', '郡山市'],
  ['奈良県大和郡山市本町1', '奈良県', '大和郡山市'],
  ['群馬県佐波郡玉村町1', '群馬県', '玉村町'],
  ['北海道余市郡仁木町1', '北海道', '仁木町'],
  ['館林市本町1', '群馬県', '館林市'],
  ['', '群馬県', null],
])('the address %s in %s is in %s', (address, prefecture, expectedMunicipality) => {
  expect(parseMunicipality(address, prefecture)).toBe(expectedMunicipality);
});
