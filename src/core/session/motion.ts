import { computeDistanceM } from '../geo/distance';
import type { LatLon } from '../models/geo';
import type { TrackPoint } from '../models/session';
import { MIN_MOVING_SPEED_M_PER_S, type Step } from '../pace/steps';
import { isAccurateFix } from './fixes';

const STOP_WINDOW_S = 120;
/**
 * The window also holds the last metres walked, so a stop is detected before the hiker has stood
 * for 2 minutes. The session pauses this long after the window's start: after 2 to 3 minutes.
 */
const PAUSE_DELAY_S = 170;
/** People move about during a break. Going further and returning is a hairpin bend, not a stop. */
const WANDER_DISTANCE_M = 20;
const RESUME_DISTANCE_M = 25;
const MIN_STEP_DISTANCE_M = 10;
const MIN_STEP_INTERVAL_MS = 5000;

export type Motion =
  | { kind: 'moving' }
  /** `position` is where the stop was detected. */
  | { kind: 'stopped'; position: LatLon; pausesAtMs: number }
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
 * Returns the stop that `point` reveals, with the steps that precede it, or `null` while the hiker
 * is moving. A gap without fixes lengthens the window, so it is judged by its displacement.
 */
export function detectStop(
  steps: readonly Step[],
  point: TrackPoint,
): { motion: Motion; steps: Step[] } | null {
  const newest = steps[steps.length - 1];
  if (!newest) return null;
  // Ages are in active time, so that an earlier stop does not make the steps after it look slow.
  const activeS = newest.activeS + (point.t - newest.t) / 1000;
  let startIndex = steps.length - 1;
  while (activeS - (steps[startIndex]?.activeS ?? -Infinity) < STOP_WINDOW_S) startIndex--;
  const start = steps[startIndex];
  if (!start) return null;

  const windowS = activeS - start.activeS;
  const radiusM = windowS * MIN_MOVING_SPEED_M_PER_S;
  const isStationary =
    computeDistanceM(start, point) < radiusM &&
    steps
      .slice(startIndex + 1)
      .every((step) => computeDistanceM(start, step) < radiusM + WANDER_DISTANCE_M);
  if (!isStationary) return null;

  const pausesAtMs = point.t + Math.max(0, PAUSE_DELAY_S - windowS) * 1000;
  return {
    motion: { kind: 'stopped', position: { lat: point.lat, lon: point.lon }, pausesAtMs },
    // Dropping the steps of the window takes it out of the moving time and the pace.
    steps: steps.slice(0, startIndex + 1),
  };
}

/** Returns the time at which the session paused, or `null` while it is active. */
export function getPausedAtMs(motion: Motion, lastFix: TrackPoint | null): number | null {
  const isPaused = motion.kind === 'stopped' && lastFix !== null && lastFix.t >= motion.pausesAtMs;
  return isPaused ? motion.pausesAtMs : null;
}

/** Moves the start of a pause to `lastFix`, so that the frozen ETA counts from there. */
export function restartPause(motion: Motion, lastFix: TrackPoint | null): Motion {
  if (motion.kind !== 'stopped' || !lastFix) return motion;
  return { ...motion, pausesAtMs: Math.max(motion.pausesAtMs, lastFix.t) };
}

/** An inaccurate fix ends a stop only when it is further away than its own error. */
export function hasLeftStop(stopPosition: LatLon, fix: TrackPoint): boolean {
  return (
    computeDistanceM(stopPosition, fix) > RESUME_DISTANCE_M + (isAccurateFix(fix) ? 0 : fix.acc)
  );
}
