import { chooseScale, computeMetersPerPoint } from './scale';

it('computes 4.78 m per point at zoom 13 and 60° north', () => {
  expect(computeMetersPerPoint(60, 13)).toBeCloseTo(4.78);
});

it.each([
  [4, 'metric', '300\u00A0m', 75],
  [25, 'metric', '2\u00A0km', 80],
  [4, 'imperial', '1000\u00A0ft', 76.2],
  [20, 'imperial', '1\u00A0mi', 80.47],
])('at %i m per point in %s units chooses %s', (metersPerPoint, units, label, width) => {
  expect(chooseScale(metersPerPoint, 100, units)).toEqual({ label, width: expect.closeTo(width) });
});
