import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { formatDayAndTime, formatElapsedTime } from './timeFormat';

// Without an offset, these are local times in any time zone.
const NOW = new Date('2027-01-01T12:00');

test.each([
  ['2027-01-01T10:30', 'Today, 10:30'],
  ['2026-12-31T23:59', 'Yesterday, 23:59'],
  ['2026-12-30T18:04', '30 December 2026, 18:04'],
])('%s is formatted as %s', (localTime, expectedText) => {
  expect(formatDayAndTime(new Date(localTime).toISOString(), NOW, 'en-GB')).toBe(expectedText);
});

test.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [HOUR_MS - 1, '59 min ago'],
  [HOUR_MS, '1 hour ago'],
  [3 * DAY_MS, '3 days ago'],
])('%i ms is formatted as %s', (elapsedMs, expectedText) => {
  const timestamp = new Date(NOW.getTime() - elapsedMs).toISOString();

  expect(formatElapsedTime(timestamp, NOW)).toBe(expectedText);
});
