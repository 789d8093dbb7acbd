import { advanceElevationLevel } from '../elevation/ascent';
import { computeDistanceM } from '../geo/distance';
import type { LatLon } from '../models/geo';
import type { TrackPoint } from '../models/session';
import { measureSection, type RouteProfile } from '../route/profile';
import { computeHorizontalKm, type Terrain } from './estimate';
import { computeEffortKm, NO_EFFORT, type Effort } from './pace';

const PACE_WINDOW_S = 20 * 60;
/** Longer than the pace window, because detecting a stop removes the newest steps. */
const HISTORY_S = PACE_WINDOW_S + 5 * 60;
export const MIN_MOVING_SPEED_M_PER_S = 0.5 / 3.6;
/** A faster step is a ride or a GPS jump, and would make the ETA optimistic. */
const MAX_WALKING_SPEED_M_PER_S = 15 / 3.6;
/** A chairlift can be slower than that, but nobody on foot exceeds both of these. */
const MIN_LIFT_SPEED_M_PER_S = 6 / 3.6;
const MIN_LIFT_CLIMB_M_PER_S = 1500 / 3600;
/** Progress beyond both this speed and twice the displacement is a jump to another pass. */
const MAX_ROUTE_SPEED_M_PER_S = 2;
/** Seconds per effort km, for a step that includes standing before any pace is measured. */
const FALLBACK_PACE_S = 15 * 60;
/** A gap without fixes that took longer than these two allow for its terrain included a break. */
const GAP_SLOWDOWN_FACTOR = 1.5;
const GAP_ALLOWANCE_S = 120;

/** A recorded position, with the session's effort up to it. */
export interface Step extends LatLon {
  t: number;
  /** `null` off the route, and without one. */
  alongM: number | null;
  /** The elevation after hysteresis. */
  levelM: number | null;
  /** Seconds since the first step, less the detected stops. */
  activeS: number;
  total: Effort;
}

type StepPosition = Omit<Step, 'activeS' | 'total'>;

export function getTotalEffort(steps: readonly Step[]): Effort {
  return steps[steps.length - 1]?.total ?? NO_EFFORT;
}

/** Returns the effort of the last 20 minutes of moving time. */
export function measurePaceWindow(steps: readonly Step[]): Effort {
  const end = getTotalEffort(steps);
  const startS = Math.max(end.movingS - PACE_WINDOW_S, steps[0]?.total.movingS ?? 0);
  const innerIndex = steps.findIndex(({ total }) => total.movingS > startS);
  const outer = steps[innerIndex - 1]?.total;
  const inner = steps[innerIndex]?.total;
  if (!outer || !inner) return NO_EFFORT;

  // The step that straddles the start of the window counts in proportion.
  const fraction = (startS - outer.movingS) / (inner.movingS - outer.movingS);
  const measure = (key: keyof Effort): number =>
    end[key] - outer[key] - (inner[key] - outer[key]) * fraction;
  return {
    movingS: measure('movingS'),
    distanceM: measure('distanceM'),
    ascentM: measure('ascentM'),
    descentM: measure('descentM'),
  };
}

/** Returns seconds per effort km, or `null` when `effort` covers no terrain. */
export function computePaceS(effort: Effort): number | null {
  const effortKm = computeEffortKm(effort);
  return effortKm > 0 ? effort.movingS / effortKm : null;
}

function computeRiseM(from: StepPosition, to: StepPosition): number {
  return from.levelM === null || to.levelM === null ? 0 : to.levelM - from.levelM;
}

function isRide(speedMPerS: number, climbMPerS: number): boolean {
  return (
    speedMPerS > MAX_WALKING_SPEED_M_PER_S ||
    (speedMPerS > MIN_LIFT_SPEED_M_PER_S && Math.abs(climbMPerS) > MIN_LIFT_CLIMB_M_PER_S)
  );
}

/** Uses the route's profile where the step follows it, so pace and remaining effort share a scale. */
function measureTerrain(from: Step, to: StepPosition, profile: RouteProfile | null): Terrain {
  const distanceM = computeDistanceM(from, to);
  if (profile && from.alongM !== null && to.alongM !== null) {
    const advanceM = Math.abs(to.alongM - from.alongM);
    const maxAdvanceM = Math.max(distanceM * 2, ((to.t - from.t) / 1000) * MAX_ROUTE_SPEED_M_PER_S);
    if (advanceM >= distanceM / 2 && advanceM <= maxAdvanceM) {
      return measureSection(profile, from.alongM, to.alongM);
    }
  }
  // The remaining effort of a route without elevation is flat, so the pace must be too.
  const isFlat = profile !== null && profile.elevation === null;
  const riseM = isFlat ? 0 : computeRiseM(from, to);
  return { distanceM, ascentM: Math.max(riseM, 0), descentM: Math.max(-riseM, 0) };
}

function computeStepMovingS(
  steps: readonly Step[],
  terrain: Terrain,
  elapsedS: number,
  includesStanding: boolean,
): number {
  if (!includesStanding && elapsedS <= GAP_ALLOWANCE_S) return elapsedS;
  // The time that the terrain takes at the present pace; counting it leaves the pace unchanged.
  const expectedS =
    computeEffortKm(terrain) * (computePaceS(measurePaceWindow(steps)) ?? FALLBACK_PACE_S);
  return Math.min(
    elapsedS,
    includesStanding ? expectedS : expectedS * GAP_SLOWDOWN_FACTOR + GAP_ALLOWANCE_S,
  );
}

export interface StepInput {
  point: TrackPoint;
  alongM: number | null;
  profile: RouteProfile | null;
  isAfterStop: boolean;
}

export function appendStep(steps: readonly Step[], input: StepInput): Step[] {
  const { t, lat, lon, ele } = input.point;
  const previous = steps[steps.length - 1];
  const previousLevelM = previous?.levelM ?? null;
  const levelM =
    ele === undefined ? previousLevelM : advanceElevationLevel(previousLevelM ?? ele, ele);
  const step = { t, lat, lon, alongM: input.alongM, levelM };
  if (!previous) return [{ ...step, activeS: 0, total: NO_EFFORT }];

  const elapsedS = (t - previous.t) / 1000;
  const speedMPerS = computeDistanceM(previous, step) / elapsedS;
  if (isRide(speedMPerS, computeRiseM(previous, step) / elapsedS)) {
    return [...steps.slice(0, -1), { ...step, activeS: previous.activeS, total: previous.total }];
  }

  const terrain = measureTerrain(previous, step, input.profile);
  const includesStanding = input.isAfterStop || speedMPerS < MIN_MOVING_SPEED_M_PER_S;
  const movingS = computeStepMovingS(steps, terrain, elapsedS, includesStanding);
  const activeS = previous.activeS + (input.isAfterStop ? movingS : elapsedS);
  const total = {
    movingS: previous.total.movingS + movingS,
    distanceM: previous.total.distanceM + computeHorizontalKm(terrain) * 1000,
    ascentM: previous.total.ascentM + (terrain.ascentM ?? 0),
    descentM: previous.total.descentM + (terrain.descentM ?? 0),
  };

  const recentIndex = steps.findIndex((old) => old.total.movingS > total.movingS - HISTORY_S);
  const firstIndex = Math.max(0, (recentIndex < 0 ? steps.length : recentIndex) - 1);
  return [...steps.slice(firstIndex), { ...step, activeS, total }];
}
