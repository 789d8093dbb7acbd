import { computeBearingDeg, computeDestination, computeDistanceM } from './distance';

it('measures one degree of latitude at 45° north as 111.1 km', () => {
  expect(computeDistanceM({ lat: 44.5, lon: 7 }, { lat: 45.5, lon: 7 })).toBeCloseTo(111_132, -1);
});

it('measures across the antimeridian by the short way', () => {
  expect(computeDistanceM({ lat: 0, lon: 179.99 }, { lat: 0, lon: -179.99 })).toBeCloseTo(2226, -1);
});

it('returns a bearing of 270 for a destination to the west', () => {
  const origin = { lat: 46, lon: 8 };

  expect(computeBearingDeg(origin, computeDestination(origin, 500, 270))).toBeCloseTo(270);
});
