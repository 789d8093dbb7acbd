import type { TrackPoint } from '../models/session';
import {
  buildPositionMessage,
  formatDegrees,
  formatFixAge,
  shouldReplaceFix,
} from './positionMessage';

const FIX_TIME_MS = new Date(2027, 8, 12, 16, 5).getTime();
const FIX: TrackPoint = { t: FIX_TIME_MS, lat: -49.3315, lon: -72.8863, acc: 7.2 };

describe('buildPositionMessage', () => {
  it.each<['ios' | 'android', string]>([
    ['ios', 'https://maps.apple.com/?ll=-49.33150,-72.88630&q=My%20position'],
    ['android', 'https://www.google.com/maps/search/?api=1&query=-49.33150,-72.88630'],
  ])('has decimal points and both minus signs in the text and the %s link', (os, link) => {
    expect(buildPositionMessage(FIX, FIX_TIME_MS, os)).toBe(
      `My position: -49.33150, -72.88630 (±8 m) at 16:05\n${link}`,
    );
  });

  it('gives the time and the age of an old fix', () => {
    const message = buildPositionMessage(FIX, FIX_TIME_MS + 12 * 60_000, 'ios');

    expect(message).toMatch(/at 16:05\nLast known position, 12\smin old\nhttps:/);
  });
});

describe('formatDegrees', () => {
  it('has no minus sign on a value that rounds to zero', () => {
    expect(formatDegrees(-0.000001)).toBe('0.00000');
  });
});

describe('formatFixAge', () => {
  it.each([
    [60, null],
    [61, 'Last known position, 1\u00A0min old'],
    [5 * 3600, 'Last known position, 5\u00A0h\u00A000 old'],
    [3 * 86_400, 'Last known position, 3 days old'],
  ])('formats an age of %i s as %p', (ageS, expected) => {
    expect(formatFixAge(FIX, FIX_TIME_MS + ageS * 1000)).toBe(expected);
  });
});

describe('shouldReplaceFix', () => {
  it.each([
    ['keeps the displayed fix for a similar one', { t: FIX_TIME_MS + 44_000 }, false],
    ['takes a fix that is 45 s newer', { t: FIX_TIME_MS + 45_000 }, true],
    ['takes a much more accurate fix', { t: FIX_TIME_MS + 1000, acc: 3 }, true],
  ])('%s', (_title, changes, expected) => {
    expect(shouldReplaceFix(FIX, { ...FIX, ...changes })).toBe(expected);
  });
});
