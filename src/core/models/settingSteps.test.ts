import { stepBaseSpeedKmh, stepSunsetMarginMin } from './settingSteps';

it('steps the speed by 0.5 km/h in metric units', () => {
  expect(stepBaseSpeedKmh(4, 1, 'metric')).toBe(4.5);
});

it('steps the speed to the next multiple of 0.2 mph in imperial units', () => {
  expect(stepBaseSpeedKmh(4, 1, 'imperial') / 1.609344).toBeCloseTo(2.6);
});

it('limits the speed to 7 km/h', () => {
  expect(stepBaseSpeedKmh(6.9, 1, 'imperial')).toBe(7);
});

it('limits the margin to 0 minutes', () => {
  expect(stepSunsetMarginMin(0, -1)).toBe(0);
});
