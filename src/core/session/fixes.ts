import type { TrackPoint } from '../models/session';
import { wrapDegrees } from '../route/sampling';

/** Less accurate fixes are not recorded, and count neither for pace nor for stops. */
const MAX_ACCURATE_M = 30;
/** A fix dated further ahead is corrupt, and would make every later fix look like a repeat. */
const MAX_CLOCK_SKEW_MS = 24 * 3_600_000;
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

/** Returns the valid fixes later than `afterMs`, in time order, and one for each timestamp. */
export function selectNewFixes(
  fixes: readonly TrackPoint[],
  afterMs: number,
  nowMs: number,
): TrackPoint[] {
  return fixes
    .filter((fix) => isValidFix(fix) && fix.t > afterMs && fix.t <= nowMs + MAX_CLOCK_SKEW_MS)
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
