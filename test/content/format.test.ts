import {
  formatDay,
  formatDuration,
  formatList,
  formatRelativeTime,
  formatTimeAgo,
  formatTimeRange,
} from '../../src/content/format';

const NOW_MS = new Date(2027, 0, 15, 0, 5).getTime();

test.each([
  [new Date(2027, 0, 15, 0, 0), 'Today'],
  [new Date(2027, 0, 14, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 12), 'Tuesday, 12 January'],
  [new Date(2026, 11, 31), '31 December 2026'],
  [new Date(2027, 0, 16), 'Saturday, 16 January'],
])('the day of %p is "%s"', (date, expected) => {
  expect(formatDay(date.getTime(), NOW_MS)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 15, 0, 1), '12:01 AM'],
  [new Date(2027, 0, 14, 23, 59), '11:59 PM yesterday'],
  [new Date(2027, 0, 12, 7, 4), '7:04 AM on Tuesday'],
  [new Date(2027, 0, 8, 7, 4), '7:04 AM on 8 January'],
  [new Date(2026, 11, 31, 7, 4), '7:04 AM on 31 December 2026'],
  [new Date(2027, 0, 16, 7, 4), '7:04 AM on 16 January'],
])('the relative time of %p is "%s"', (date, expected) => {
  expect(formatRelativeTime(date.getTime(), NOW_MS, false)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 15, 0, 1), new Date(2027, 0, 15, 0, 4), '00:01 to 00:04'],
  [new Date(2027, 0, 14, 23, 10), new Date(2027, 0, 15, 0, 4), '23:10 yesterday to 00:04'],
  [new Date(2027, 0, 14, 1, 10), new Date(2027, 0, 14, 7, 2), '01:10 to 07:02 yesterday'],
])('the range from %p to %p is "%s"', (start, end, expected) => {
  const range = { startedAt: start.getTime(), endedAt: end.getTime() };
  expect(formatTimeRange(range, NOW_MS, true)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 15, 0, 1), '4 minutes ago'],
  [new Date(2027, 0, 14, 9, 0), 'yesterday'],
])('the time since %p is "%s"', (date, expected) => {
  expect(formatTimeAgo(date.getTime(), NOW_MS)).toBe(expected);
});

test('an event is never in the future after the clock was set back', () => {
  expect(formatTimeAgo(NOW_MS + 3_600_000, NOW_MS)).toBe('just now');
});

test.each([
  [200, '1 s'],
  [59_600, '1 min'],
  [95_000, '1 min 35 s'],
  [600_000, '10 min'],
  [3_605_000, '1 h'],
  [21_150_000, '5 h 52 min'],
  [183_660_000, '2 days 3 h'],
])('%i ms is "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('the list %j is "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
