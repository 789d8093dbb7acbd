import type { Place } from '../models/place';
import { computeTimeWithBreaksS } from '../pace/pace';
import { cacheByIdentity } from '../route/cacheByIdentity';
import { getRouteProfile, measureSection, type Section } from '../route/profile';
import { endsAtStart } from '../route/sampling';
import type { Session } from '../session/session';
import { getRemainingS, type NavigationStatus, type RouteStatus } from '../session/status';
import { listTrackPoints, type RecordedTrack } from '../session/track';
import { buildRecordedShape } from '../session/trackShape';
import { canTurnBack } from '../session/turnBack';
import { getDaylightDeadlineMs } from '../sunset/sun';
import {
  findNearerOffRouteHut,
  findQuickestRouteHut,
  type OffRouteHut,
  type RouteHut,
} from './huts';
import { findFurthestAlongM } from './reach';

export type TurnBackLimit =
  | { kind: 'by'; atMs: number }
  /** Even turning now reaches the start later than the margin allows. */
  | { kind: 'now' }
  /** There is time to finish the route and to be back at the start, or the sun does not set. */
  | { kind: 'not-needed' }
  /** The route returns to the start, and finishing it is the quicker way there. */
  | { kind: 'go-on' };

/** The way from the hiker back to the start, with breaks. */
export interface WayBack extends Section {
  arrivalMs: number;
  isAfterSunset: boolean;
  limit: TurnBackLimit;
  /** `true` when the end of the route is reached sooner than its start. */
  isGoingOnQuicker: boolean;
}

export interface DaylightPlan {
  /** The arrival if the hiker walks on from now; `null` without a route, and after arrival. */
  arrivalMs: number | null;
  /** `null` after "Turn back", and with neither a route nor a recorded track. */
  wayBack: WayBack | null;
  routeHut: RouteHut | null;
  offRouteHut: OffRouteHut | null;
}

const measureTrackInReverse = cacheByIdentity((track: RecordedTrack): Section => {
  const profile = getRouteProfile(buildRecordedShape(listTrackPoints(track)));
  return measureSection(profile, profile.lengthM, 0);
});

function findRouteLimit(
  route: RouteStatus,
  { nowMs, pace }: NavigationStatus,
  deadlineMs: number,
): TurnBackLimit {
  const { profile, progressM } = route;
  const computeDurationMs = (fromM: number, toM: number): number =>
    computeTimeWithBreaksS(measureSection(profile, fromM, toM), pace) * 1000;
  const canReturnFrom = (alongM: number): boolean =>
    nowMs + computeDurationMs(progressM, alongM) + computeDurationMs(alongM, 0) <= deadlineMs;

  if (endsAtStart(profile)) {
    if (route.arrivalWithBreaksMs < nowMs + computeDurationMs(progressM, 0))
      return { kind: 'go-on' };
    if (route.arrivalWithBreaksMs <= deadlineMs) return { kind: 'not-needed' };
  }
  if (!canReturnFrom(progressM)) return { kind: 'now' };
  if (route.etaKind === 'arrived') {
    const atMs = deadlineMs - computeDurationMs(progressM, 0);
    return Number.isFinite(atMs) ? { kind: 'by', atMs } : { kind: 'not-needed' };
  }
  if (canReturnFrom(profile.lengthM)) return { kind: 'not-needed' };
  const turnM = Math.max(progressM, findFurthestAlongM(progressM, profile.lengthM, canReturnFrom));
  return { kind: 'by', atMs: nowMs + computeDurationMs(progressM, turnM) };
}

/** Without a route the ground ahead is unknown, so every minute onwards costs a minute back. */
function findTrackLimit(nowMs: number, spareMs: number): TurnBackLimit {
  if (spareMs === Infinity) return { kind: 'not-needed' };
  return spareMs < 0 ? { kind: 'now' } : { kind: 'by', atMs: nowMs + spareMs / 2 };
}

function planWayBack(
  session: Session,
  status: NavigationStatus,
  marginMin: number,
): WayBack | null {
  const { route, sun, pace, nowMs } = status;
  if (!sun || !canTurnBack(session)) return null;
  const section = route
    ? measureSection(route.profile, route.progressM, 0)
    : measureTrackInReverse(session.track);
  const arrivalMs = nowMs + computeTimeWithBreaksS(section, pace) * 1000;
  const deadlineMs = getDaylightDeadlineMs(sun, marginMin);
  return {
    ...section,
    arrivalMs,
    isAfterSunset: arrivalMs > getDaylightDeadlineMs(sun, 0),
    limit: route
      ? findRouteLimit(route, status, deadlineMs)
      : findTrackLimit(nowMs, deadlineMs - arrivalMs),
    isGoingOnQuicker:
      route !== null && route.etaKind !== 'arrived' && route.arrivalWithBreaksMs < arrivalMs,
  };
}

/** The content of the Daylight sheet. */
export function computeDaylightPlan(
  session: Session,
  status: NavigationStatus,
  huts: readonly Place[],
  marginMin: number,
): DaylightPlan {
  const { route, pace, nowMs } = status;
  const remainingS = getRemainingS(route);
  const routeHut = route && findQuickestRouteHut(route.profile, route.progressM, huts, pace);
  return {
    arrivalMs: remainingS === null ? null : nowMs + remainingS * 1000,
    wayBack: planWayBack(session, status, marginMin),
    routeHut,
    offRouteHut:
      session.lastFix &&
      findNearerOffRouteHut(session.lastFix, route?.profile ?? null, huts, routeHut),
  };
}
