import { computeDistanceM } from '../geo/distance';
import type { TrackPoint } from '../models/session';
import { wrapDegrees } from '../route/sampling';

/** Less accurate fixes are not recorded, and count neither for pace nor for stops. */
const MAX_ACCURATE_M = 30;
/** An older fix is a last known position, which can be far from where the hiker is now. */
export const MAX_CURRENT_FIX_AGE_MS = 60_000;
/** The end of the year 9999. A later time does not convert to an ISO 8601 string. */
export const MAX_TIME_MS = 253_402_300_799_999;
/** Covers a car and a cable car. */
const MAX_TRAVEL_SPEED_M_PER_S = 40;
const JUMP_TOLERANCE_M = 100;
const POSITION_TIME_CONSTANT_MS = 4000;
const ELEVATION_TIME_CONSTANT_MS = 10_000;

export function isAccurateFix({ acc }: TrackPoint): boolean {
  return acc <= MAX_ACCURATE_M;
}

/** Rejects NaN, coordinates out of range, and the negative accuracy that iOS uses for "invalid". */
export function isValidFix({ t, lat, lon, ele = 0, acc }: TrackPoint): boolean {
  return (
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && acc >= 0 && [t, ele, acc].every(Number.isFinite)
  );
}

/** `true` when the hiker cannot have moved from `previous` to `fix` in the time between them. */
export function isJump(previous: TrackPoint, fix: TrackPoint): boolean {
  const travelM = ((fix.t - previous.t) / 1000) * MAX_TRAVEL_SPEED_M_PER_S;
  return computeDistanceM(previous, fix) > travelM + previous.acc + fix.acc + JUMP_TOLERANCE_M;
}

/** Returns the valid fixes after `afterMs` and up to `untilMs`, in time order, one for each timestamp. */
export function selectNewFixes(
  fixes: readonly TrackPoint[],
  afterMs: number,
  untilMs = MAX_TIME_MS,
): TrackPoint[] {
  return fixes
    .filter((fix) => isValidFix(fix) && fix.t > afterMs && fix.t <= untilMs)
    .sort((first, second) => first.t - second.t || first.acc - second.acc)
    .filter((fix, index, sortedFixes) => fix.t !== sortedFixes[index - 1]?.t);
}

/** Exponential smoothing by elapsed time: it removes jitter at 1 Hz, and leaves sparse fixes as they are. */
export function smoothFix(previous: TrackPoint | null, fix: TrackPoint): TrackPoint {
  if (!previous) return fix;
  const positionWeight = 1 - Math.exp((previous.t - fix.t) / POSITION_TIME_CONSTANT_MS);
  const smoothed: TrackPoint = {
    ...fix,
    lat: previous.lat + (fix.lat - previous.lat) * positionWeight,
    lon: wrapDegrees(previous.lon + wrapDegrees(fix.lon - previous.lon) * positionWeight),
  };
  if (previous.ele !== undefined && fix.ele !== undefined) {
    const elevationWeight = 1 - Math.exp((previous.t - fix.t) / ELEVATION_TIME_CONSTANT_MS);
    smoothed.ele = previous.ele + (fix.ele - previous.ele) * elevationWeight;
  }
  return smoothed;
}
