import { computeEstimateS } from '@core/pace/estimate';

import type { WayClass, WayProfile } from './wayProfile';

const BASE_SPEED_KMH = 4;

// No factor may be below 1, or the A* heuristic overestimates.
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

/** The app's planned duration of one even slope. `riseM` is negative downhill. */
export function computeWalkingTimeS(distanceM: number, riseM: number): number {
  const terrain = { distanceM, ascentM: Math.max(riseM, 0), descentM: Math.max(-riseM, 0) };
  return computeEstimateS(terrain, BASE_SPEED_KMH);
}

/** Returns the multiplier from walking time to cost; `Infinity` against a one-way restriction. */
export function computeCostFactor(profile: WayProfile, isForward: boolean): number {
  if (profile.direction === (isForward ? 'backward' : 'forward')) return Infinity;
  const isRoadTunnel = profile.structure === 'tunnel' && profile.wayClass.endsWith('_road');
  return (
    CLASS_FACTORS[profile.wayClass] *
    (SAC_GRADE_FACTORS[profile.sacGrade] ?? 1) *
    (profile.isFaint ? FAINT_TRAIL_FACTOR : 1) *
    (isRoadTunnel ? ROAD_TUNNEL_FACTOR : 1)
  );
}
