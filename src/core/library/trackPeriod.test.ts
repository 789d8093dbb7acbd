import { createFormatters } from '../format/formatters';
import { describeTrackPeriod } from './trackPeriod';

const START = new Date(2027, 8, 11, 8, 10);

it.each([
  [new Date(2027, 8, 11, 16, 2), 'Sat 11 Sep · 08:10 to 16:02'],
  [new Date(2027, 8, 12, 0, 30), 'Sat 11 Sep · 08:10 to Sun 12 Sep · 00:30'],
])('describes a hike that ends at %s', (end, expected) => {
  const period = { startedAt: START.toISOString(), endedAt: end.toISOString() };
  expect(describeTrackPeriod(period, end.getTime(), createFormatters('metric', true))).toBe(
    expected,
  );
});
