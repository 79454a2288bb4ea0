import { addDailyTime, countStreakDays, getDailySpec, getLocalDate } from '@game/daily';

test('Sunday 2027-01-10 has the reference maze', () => {
  expect(getDailySpec('2027-01-10').code).toBe('M1-33-K-C2GIM-K');
});

test('the size grows from Monday to Sunday', () => {
  const sizes = [11, 12, 13, 14, 15, 16, 17].map(day => getDailySpec(`2027-01-${day}`).size);
  expect(sizes).toEqual([17, 19, 21, 23, 25, 29, 33]);
});

test.each([
  ['2027-01-10T23:59:59-05:00', '2027-01-10'],
  ['2027-01-11T00:00:00-05:00', '2027-01-11'],
  ['2027-03-15T00:00:00-04:00', '2027-03-15'],
  ['2027-11-07T23:30:00-05:00', '2027-11-07'],
])('the local date at %s is %s', (timestamp, expectedDate) => {
  expect(getLocalDate(new Date(timestamp))).toBe(expectedDate);
});

test.each([
  ['counts today', ['2027-01-09', '2027-01-10'], '2027-01-10', 2],
  ['lasts while today is unsolved', ['2027-01-08', '2027-01-09'], '2027-01-10', 2],
  ['ends after a missed day', ['2027-01-07', '2027-01-08'], '2027-01-10', 0],
  ['starts again after a missed day', ['2027-01-08', '2027-01-10'], '2027-01-10', 1],
  ['crosses a new year', ['2026-12-31', '2027-01-01'], '2027-01-01', 2],
  ['crosses a day of 23 hours', ['2027-03-13', '2027-03-14', '2027-03-15'], '2027-03-15', 3],
  ['crosses a day of 25 hours', ['2027-11-06', '2027-11-07', '2027-11-08'], '2027-11-08', 3],
])('a streak %s', (_, dates, today, expectedCount) => {
  expect(countStreakDays(Object.fromEntries(dates.map(date => [date, 1])), today)).toBe(
    expectedCount
  );
});

test.each([
  [4000, 4000],
  [6000, 5000],
])('a second solve in %i ms leaves %i ms', (elapsedMs, expectedMs) => {
  expect(addDailyTime({ '2027-01-10': 5000 }, '2027-01-10', elapsedMs)).toEqual({
    '2027-01-10': expectedMs,
  });
});
