import { METERS_PER_MILE } from '../format/quantities';
import { BASE_SPEED_RANGE_KMH, SUNSET_MARGIN_RANGE_MIN, type Units } from './settings';

const SUNSET_MARGIN_STEP_MIN = 15;
/** 0.5 km/h or 0.2 mph. */
const SPEED_STEPS_KMH: Record<Units, number> = {
  metric: 0.5,
  imperial: (0.2 * METERS_PER_MILE) / 1000,
};

/** Returns the next multiple of `step` in `direction`, limited to `range`. */
function stepValue(
  value: number,
  step: number,
  direction: -1 | 1,
  range: { min: number; max: number },
): number {
  // Rounding to hundredths keeps a floating-point error from counting as part of a step.
  const stepCount = Math.round((value / step) * 100) / 100;
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return Math.min(Math.max(nextStepCount * step, range.min), range.max);
}

export function stepBaseSpeedKmh(speedKmh: number, direction: -1 | 1, units: Units): number {
  return stepValue(speedKmh, SPEED_STEPS_KMH[units], direction, BASE_SPEED_RANGE_KMH);
}

export function stepSunsetMarginMin(marginMin: number, direction: -1 | 1): number {
  return stepValue(marginMin, SUNSET_MARGIN_STEP_MIN, direction, SUNSET_MARGIN_RANGE_MIN);
}
