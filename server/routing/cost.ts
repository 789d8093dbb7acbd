import { computeEstimateS } from '@core/pace/estimate';

import type { WayClass, WayProfile } from './wayProfile';

const BASE_SPEED_KMH = 4;

/** The rates of the app's planned duration, which is linear in all three. */
function computeSecondsPerM(quantity: 'distanceM' | 'ascentM' | 'descentM'): number {
  return computeEstimateS({ distanceM: 0, ascentM: 0, descentM: 0, [quantity]: 1 }, BASE_SPEED_KMH);
}
const HORIZONTAL_S_PER_M = computeSecondsPerM('distanceM');
const ASCENT_S_PER_M = computeSecondsPerM('ascentM');
const DESCENT_S_PER_M = computeSecondsPerM('descentM');

const CLASS_FACTORS: Record<WayClass, number> = {
  trail: 1,
  track: 1.1,
  minor_road: 1.35,
  tertiary_road: 1.7,
  main_road: 2.5,
  trunk_road: 4,
  via_ferrata: 4,
};
const SAC_GRADE_FACTORS: Partial<Record<number, number>> = { 3: 1.15, 4: 4, 5: 8, 6: 16 };
const FAINT_TRAIL_FACTOR = 1.5;
const ROAD_TUNNEL_FACTOR = 4;
/** Via ferratas are built to be climbed upward, and few are tagged as one-way. */
const VIA_FERRATA_DESCENT_FACTOR = 8;

/** Returns the time for one even slope. `riseM` is negative downhill. */
export function computeWalkingTimeS(distanceM: number, riseM: number): number {
  const verticalS = riseM > 0 ? riseM * ASCENT_S_PER_M : -riseM * DESCENT_S_PER_M;
  return distanceM * HORIZONTAL_S_PER_M + verticalS;
}

/**
 * Returns the multiplier from walking time to cost for a span whose net rise is `riseM`;
 * `Infinity` against a one-way restriction.
 */
export function computeCostFactor(profile: WayProfile, isForward: boolean, riseM: number): number {
  if (profile.direction === (isForward ? 'backward' : 'forward')) return Infinity;
  const isRoadTunnel = profile.structure === 'tunnel' && profile.wayClass.endsWith('_road');
  const isViaFerrataDescent = profile.wayClass === 'via_ferrata' && riseM < 0;
  return (
    CLASS_FACTORS[profile.wayClass] *
    (SAC_GRADE_FACTORS[profile.sacGrade] ?? 1) *
    (profile.isFaint ? FAINT_TRAIL_FACTOR : 1) *
    (isRoadTunnel ? ROAD_TUNNEL_FACTOR : 1) *
    (isViaFerrataDescent ? VIA_FERRATA_DESCENT_FACTOR : 1)
  );
}
