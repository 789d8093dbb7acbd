import fc from 'fast-check';

import { buildPositionMessage } from '../share/positionMessage';
import { parseCoordinates } from './coordinates';
import { formatCoordinates } from './places';

it.each([
  ['46.5, 8.56', 46.5, 8.56],
  ['46.5 8.56', 46.5, 8.56],
  [' (46.5;8) ', 46.5, 8],
  ['-0.5, -0.25', -0.5, -0.25],
  ['−49.3315, −72.8863', -49.3315, -72.8863],
  ['46,5 8,56', 46.5, 8.56],
  ['46,5, 8,56', 46.5, 8.56],
  ['46.5° N, 8.56° E', 46.5, 8.56],
  ['8.56w 46.5s', -46.5, -8.56],
  ['N 46°30.6′ E 8°33′', 46.51, 8.55],
  ['S49 19.89 W72 53.178', -49.3315, -72.8863],
  [`46°30'36"N 8°33'18.0"E`, 46.51, 8.555],
  ['geo:46.50012,8.56034?z=14', 46.50012, 8.56034],
  ['https://maps.apple.com/?ll=-49.33150%2C-72.88630', -49.3315, -72.8863],
  ['https://www.google.com/maps/@42.5913,1.4436,15z', 42.5913, 1.4436],
  ['https://google.com/maps/place/Hut/@42.5612,1.4001,12z/data=!8m2!3d42.58!4d1.45', 42.58, 1.45],
])('parses %s', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
});

it.each([
  '',
  'GR 11',
  '46,5',
  '46 8',
  'Route 66.5 north 12.5',
  '95.1, 8.2',
  '46.5, 181.0',
  '46.5N 8.56S',
  `46°61'N 8°33'E`,
  `46.5°30'N 8°33'E`,
  'Meet at 49.3315, 72.8863 W',
  '1046.5001, 8.5601',
])('returns null for "%s"', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

it('parses every position that formatCoordinates prints', () => {
  const angle = (limitDeg: number) => fc.double({ min: -limitDeg, max: limitDeg, noNaN: true });
  fc.assert(
    fc.property(angle(90), angle(180), (lat, lon) => {
      expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 4),
        lon: expect.closeTo(lon, 4),
      });
    }),
    { seed: 1 },
  );
});

it.each(['ios', 'android'] as const)('parses the position message shared from %s', (platform) => {
  const position = { lat: -49.3315, lon: -72.8863 };
  const message = buildPositionMessage({ ...position, t: 0, acc: 8 }, 600_000, platform);

  expect(parseCoordinates(message)).toEqual(position);
});
