import { computeDistanceM } from '../geo/distance';
import type { TrackPoint } from '../models/session';
import type { Step } from '../pace/steps';
import { isAccurateFix } from './fixes';

const MIN_MOVING_SPEED_M_PER_S = 0.5 / 3.6;
/**
 * The window also holds the last metres walked before the hiker stood still. At this length the
 * pause comes after 2 to 3 minutes of standing.
 */
const STOP_WINDOW_S = 170;
const RESUME_DISTANCE_M = 25;
const MIN_STEP_DISTANCE_M = 10;
const MIN_STEP_INTERVAL_MS = 5000;

export type Motion =
  | { kind: 'moving' }
  /** `point` is the position and time at which the stop was detected. */
  | { kind: 'stopped'; point: TrackPoint }
  /** The stop has ended, and no step has been recorded since. */
  | { kind: 'resuming' };

export function isStepDue(steps: readonly Step[], point: TrackPoint): boolean {
  const previous = steps[steps.length - 1];
  return (
    !previous ||
    (point.t - previous.t >= MIN_STEP_INTERVAL_MS &&
      computeDistanceM(previous, point) >= MIN_STEP_DISTANCE_M)
  );
}

/**
 * Returns the index of the step at which a stop began, or `null` while the hiker is moving. A gap
 * without fixes lengthens the window, so it is judged by its displacement.
 */
export function findStopStartIndex(steps: readonly Step[], point: TrackPoint): number | null {
  const newest = steps[steps.length - 1];
  if (!newest) return null;
  // Ages are in moving time, so that an earlier stop does not make the steps after it look slow.
  const movingS = newest.total.movingS + (point.t - newest.t) / 1000;
  let startIndex = steps.length - 1;
  while (movingS - (steps[startIndex]?.total.movingS ?? -Infinity) < STOP_WINDOW_S) startIndex--;
  const start = steps[startIndex];
  if (!start) return null;

  const radiusM = (movingS - start.total.movingS) * MIN_MOVING_SPEED_M_PER_S;
  const isStationary = [point, ...steps.slice(startIndex + 1)].every(
    (position) => computeDistanceM(start, position) < radiusM,
  );
  return isStationary ? startIndex : null;
}

/** An inaccurate fix ends a stop only when it is further away than its own error. */
export function hasLeftStop(stopPoint: TrackPoint, fix: TrackPoint): boolean {
  return computeDistanceM(stopPoint, fix) > RESUME_DISTANCE_M + (isAccurateFix(fix) ? 0 : fix.acc);
}
