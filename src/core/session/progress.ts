import { computeDistanceM } from '../geo/distance';
import type { TrackPoint } from '../models/session';
import {
  createMatchMemory,
  matchRoutePosition,
  OFF_ROUTE_DISTANCE_M,
  type RouteMatch,
} from '../route/matching';
import type { RouteProfile } from '../route/profile';
import { endsAtStart, getPositionAt } from '../route/sampling';
import { isAccurateFix } from './fixes';

const ARRIVAL_DISTANCE_M = 25;
/** An arrived hiker may walk around within this distance of the end, and must have walked as far. */
const ARRIVAL_AREA_M = 200;
const LOOP_APPROACH_M = 500;
const BACKWARD_THRESHOLD_M = 150;
/** Bounds how far a hiker must walk forwards again before the detection ends. */
const MAX_BACKWARD_M = 225;
/** Progress that exceeds the displacement by more than this is a jump to another pass. */
const MAX_DETOUR_M = 100;
const OFF_ROUTE_ALERT_DELAY_MS = 30_000;
/** Less than the off-route distance, so that walking along that boundary alerts only once. */
const REJOIN_DISTANCE_M = 40;

/** The hiker's relation to the followed route. */
export interface Progress extends RouteMatch {
  hasReachedRoute: boolean;
  hasArrived: boolean;
  /** Recent net distance walked against the route's direction. */
  backwardM: number;
  /** Time of the first accurate fix of the present excursion from the route. */
  offRouteSinceMs: number | null;
  /** Time at which the present excursion raised its alert. */
  offRouteAlertAtMs: number | null;
}

export function createProgress(alongM: number): Progress {
  return {
    alongM,
    offsetM: 0,
    memory: createMatchMemory(alongM),
    hasReachedRoute: false,
    hasArrived: false,
    backwardM: 0,
    offRouteSinceMs: null,
    offRouteAlertAtMs: null,
  };
}

export function isOffRoute({ offsetM }: RouteMatch): boolean {
  return offsetM > OFF_ROUTE_DISTANCE_M;
}

export function isWalkingBackwards(progress: Progress): boolean {
  return progress.backwardM >= BACKWARD_THRESHOLD_M && !progress.hasArrived;
}

function updateBackwardM(progress: Progress, match: RouteMatch, fix: TrackPoint): number {
  const advanceM = match.alongM - progress.alongM;
  const displacementM = computeDistanceM(progress.memory.anchor ?? fix, fix);
  const isWalked = !isOffRoute(match) && Math.abs(advanceM) <= displacementM + MAX_DETOUR_M;
  if (!isWalked || !progress.hasReachedRoute) return progress.backwardM;
  return Math.min(Math.max(progress.backwardM - advanceM, 0), MAX_BACKWARD_M);
}

function updateOffRouteAlert(
  progress: Progress,
  match: RouteMatch,
  fix: TrackPoint,
): Pick<Progress, 'offRouteSinceMs' | 'offRouteAlertAtMs'> {
  const { offRouteSinceMs, offRouteAlertAtMs } = progress;
  if (!isAccurateFix(fix) || !progress.hasReachedRoute || progress.hasArrived) {
    return { offRouteSinceMs, offRouteAlertAtMs };
  }
  if (!isOffRoute(match)) {
    const hasRejoined = match.offsetM <= REJOIN_DISTANCE_M;
    return { offRouteSinceMs: null, offRouteAlertAtMs: hasRejoined ? null : offRouteAlertAtMs };
  }
  const sinceMs = offRouteSinceMs ?? fix.t;
  const isDue = fix.t - sinceMs >= OFF_ROUTE_ALERT_DELAY_MS;
  return {
    offRouteSinceMs: sinceMs,
    offRouteAlertAtMs: offRouteAlertAtMs ?? (isDue ? fix.t : null),
  };
}

/** A hiker who meets a loop just before its end is on the way to its start. */
function isApproachingLoop(profile: RouteProfile, match: RouteMatch): boolean {
  const isNearEnd = profile.lengthM - match.alongM < Math.min(LOOP_APPROACH_M, profile.lengthM / 4);
  return isNearEnd && endsAtStart(profile);
}

function isAtEnd(profile: RouteProfile, match: RouteMatch, walkedM: number): boolean {
  return (
    !isOffRoute(match) &&
    profile.lengthM - match.alongM <= ARRIVAL_DISTANCE_M &&
    walkedM >= Math.min(ARRIVAL_AREA_M, profile.lengthM / 2)
  );
}

/** Walking around at the end, on past it, or away from a finished loop keeps the arrival. */
function isStillArrived(profile: RouteProfile, match: RouteMatch, fix: TrackPoint): boolean {
  return (
    computeDistanceM(fix, getPositionAt(profile, profile.lengthM)) <= ARRIVAL_AREA_M ||
    (isOffRoute(match) &&
      (endsAtStart(profile) || profile.lengthM - match.alongM <= ARRIVAL_AREA_M))
  );
}

/** `walkedM` is the length of the recorded track. */
export function updateProgress(
  progress: Progress,
  profile: RouteProfile,
  fix: TrackPoint,
  walkedM: number,
): Progress {
  const match = matchRoutePosition(profile, progress.memory, fix);
  const isBeforeStart = !progress.hasReachedRoute && isApproachingLoop(profile, match);
  const hasReachedRoute = progress.hasReachedRoute || !(isBeforeStart || isOffRoute(match));
  const hasArrived = progress.hasArrived
    ? isStillArrived(profile, match, fix)
    : hasReachedRoute && isAtEnd(profile, match, walkedM);

  return {
    // The approach to a loop can be nearest to its end, which says nothing about progress.
    alongM: isBeforeStart ? 0 : match.alongM,
    offsetM: match.offsetM,
    memory: hasReachedRoute ? match.memory : progress.memory,
    hasReachedRoute,
    hasArrived,
    backwardM: updateBackwardM(progress, match, fix),
    ...updateOffRouteAlert(progress, match, fix),
  };
}
