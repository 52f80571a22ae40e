import fc from 'fast-check';
import { hasContactDetails } from './contact-details';

test.each([
  '090-1234-5678',
  '０９０１２３４５６７８に電話して',
  '〇九〇の一二三四の五六七八',
  'ぜろきゅうぜろ いちにさんよん',
  '(03)1234-5678',
  '0120-123-456',
  '+81 90 1234 5678',
  'ｔａｒｏ＠ｅｘａｍｐｌｅ．ｊｐ',
  'taro あっと gmail',
  '@taro_123',
  '@taro.123',
  'taro#1234',
  'IDはtaro123',
  'ライン追加して',
  'DMください',
  'ttps://example.test',
  'www.example.de',
  'example.com を見て',
  'example どっと net',
  'サンプルドットコム',
  'bit.ly/abc',
])('finds contact details in %s', (text) => {
  expect(hasContactDetails(text)).toBe(true);
});

test.each([
  '2026-08-20 13:30 開演',
  '08/20 09:30-10:45',
  '2026.09.05 0930',
  '得点は90-85-88-92-95',
  '10000000000回おめでとう',
  '+10000000000点',
  '明日 @NHKホール',
  '目が回る(@_@)',
  'Tp.Hr.Tb. No.1!',
  'Bravo#2026定演',
  'すごいwww.',
  'Bravo.Me too',
  '定演2026。TVで見ました',
  'ベースライン追加がよかった',
  "Great bass line, I'd love more",
  '動画はiCloudに保存しました',
])('finds none in %s', (text) => {
  expect(hasContactDetails(text)).toBe(false);
});

test('finds any mobile number with any separator between its digits', () => {
  const mobileNumbers = fc.stringMatching(/^0[789]0[0-9]{8}$/);
  const separators = fc.constantFrom('', ' ', '-', 'ー', '.', '・', ' - ');

  fc.assert(
    fc.property(mobileNumbers, separators, (mobileNumber, separator) => {
      expect(hasContactDetails([...mobileNumber].join(separator))).toBe(true);
    }),
    { seed: 1 },
  );
});
