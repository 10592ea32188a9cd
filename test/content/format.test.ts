import { formatDay, formatDuration, formatList, formatTimeAgo } from '../../src/content/format';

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

test('an event is never in the future after the clock was set back', () => {
  expect(formatTimeAgo(NOW_MS + 3_600_000, NOW_MS)).toBe('a few seconds ago');
});

test.each([
  [200, '1 s'],
  [59_600, '1 min'],
  [95_000, '1 min 35 s'],
  [600_000, '10 min'],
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
