import { formatBytes, formatDistance, formatLength, joinQuantity } from './quantities';
import { formatClockParts, formatDayOffset, formatDuration } from './time';

const removeNoBreakSpaces = (text: string) => text.replaceAll('\u00A0', ' ');

it.each([
  [484, 'metric', '480 m'],
  [996, 'metric', '1.0 km'],
  [123_456, 'metric', '123 km'],
  [100, 'imperial', '330 ft'],
  [8047, 'imperial', '5.0 mi'],
])('formats a distance of %i m in %s units as %s', (distanceM, units, expected) => {
  expect(removeNoBreakSpaces(joinQuantity(formatDistance(distanceM, units)))).toBe(expected);
});

it('formats an elevation in feet with a thousands separator', () => {
  expect(formatLength(2943, 'imperial')).toEqual({ value: '9,656', unit: 'ft' });
});

it('formats an elevation just below sea level without a minus sign', () => {
  expect(formatLength(-0.2, 'metric').value).toBe('0');
});

it.each([
  [25_000, '25 KB'],
  [2_100_000, '2.1 MB'],
  [41_000_000, '41 MB'],
  [1_260_000_000, '1.3 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(removeNoBreakSpaces(joinQuantity(formatBytes(byteCount)))).toBe(expected);
});

it.each([
  [45 * 60, '45 min'],
  [3590, '1 h 00'],
  [305 * 60, '5 h 05'],
])('formats a duration of %i s as %s', (durationS, expected) => {
  expect(removeNoBreakSpaces(formatDuration(durationS))).toBe(expected);
});

it('separates the period of a 12-hour time', () => {
  const timeMs = new Date(2027, 8, 12, 19, 31).getTime();

  expect(formatClockParts(timeMs, false)).toEqual({ value: '7:31', unit: 'PM' });
});

it('describes a time after local midnight as tomorrow', () => {
  const nowMs = new Date(2027, 8, 12, 23, 50).getTime();

  expect(formatDayOffset(nowMs + 20 * 60_000, nowMs)).toBe('tomorrow');
});
