import fc from 'fast-check';
import { addDays, getSchoolYear, getTokyoDate, getTokyoTime } from './tokyo-time';

test('agrees with the time zone database', () => {
  const instants = fc.date({ min: new Date('1960-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  const matchesIntl = fc.property(instants, (instant) => {
    const expectedText = instant.toLocaleString('sv', { timeZone: 'Asia/Tokyo' }).slice(0, 16);
    expect(`${getTokyoDate(instant)} ${getTokyoTime(instant)}`).toBe(expectedText);
  });

  fc.assert(matchesIntl, { seed: 1 });
});

test.each([
  ['2027-03-31', 2026],
  ['2027-04-01', 2027],
])('%s belongs to the school year %i', (date, expectedYear) => {
  expect(getSchoolYear(date)).toBe(expectedYear);
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});
