import { PREFECTURES } from './prefectures';

test('lists 47 distinct prefectures', () => {
  expect(new Set(PREFECTURES).size).toBe(47);
});
