import { getMedalForPoints } from './points';

test.each([
  [0, 'none'],
  [1, 'participation'],
  [49, 'participation'],
  [50, 'bronze'],
  [149, 'bronze'],
  [150, 'silver'],
  [399, 'silver'],
  [400, 'gold'],
])('%d points give the medal %s', (points, expectedMedal) => {
  expect(getMedalForPoints(points)).toBe(expectedMedal);
});
