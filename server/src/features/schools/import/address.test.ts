import { parseMunicipality } from './address';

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
