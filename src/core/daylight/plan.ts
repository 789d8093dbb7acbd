import type { Place } from '../models/place';
import { computeTimeWithBreaksS, type Effort } from '../pace/pace';
import { OFF_ROUTE_DISTANCE_M } from '../route/matching';
import { extendSection, measureSection, type Section } from '../route/profile';
import { endsAtStart } from '../route/sampling';
import { measureRetrace } from '../session/retrace';
import type { Session } from '../session/session';
import { getRemainingS, type NavigationStatus, type RouteStatus } from '../session/status';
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
  /** `null` after "Turn back", at the end of a loop, and while there is nothing to retrace. */
  wayBack: WayBack | null;
  routeHut: RouteHut | null;
  offRouteHut: OffRouteHut | null;
}

type WayBackOptions = Pick<WayBack, 'limit' | 'isGoingOnQuicker'> & { section: Section };

function reverseEffort({ distanceM, ascentM, descentM }: Effort): Partial<Section> {
  return { distanceM, ascentM: descentM, descentM: ascentM };
}

/** `approach` is the walk from Start to the route, which every way back ends with. */
function planRouteReturn(
  route: RouteStatus,
  approach: Effort,
  { nowMs, pace }: NavigationStatus,
  deadlineMs: number,
): WayBackOptions {
  const { profile, progressM } = route;
  const hasArrived = route.etaKind === 'arrived';
  const computeDurationMs = (section: Section): number =>
    computeTimeWithBreaksS(section, pace) * 1000;
  const computeRouteMs = (toM: number): number =>
    computeDurationMs(measureSection(profile, progressM, toM));
  const measureReturn = (fromM: number, toM: number): Section =>
    extendSection(measureSection(profile, fromM, toM), {
      ...reverseEffort(approach),
      gapM: route.offsetM > OFF_ROUTE_DISTANCE_M ? route.offsetM : 0,
    });
  const canReturnFrom = (turnM: number): boolean =>
    nowMs + computeRouteMs(turnM) + computeDurationMs(measureReturn(turnM, 0)) <= deadlineMs;

  const section = measureReturn(progressM, 0);
  const isGoingOnQuicker = !hasArrived && computeRouteMs(profile.lengthM) < computeRouteMs(0);

  function findLimit(): TurnBackLimit {
    if (endsAtStart(profile)) {
      if (isGoingOnQuicker) return { kind: 'go-on' };
      const finishMs = nowMs + computeDurationMs(measureReturn(progressM, profile.lengthM));
      if (finishMs <= deadlineMs) return { kind: 'not-needed' };
    }
    if (deadlineMs === Infinity) return { kind: 'not-needed' };
    if (!canReturnFrom(progressM)) return { kind: 'now' };
    if (hasArrived) return { kind: 'by', atMs: deadlineMs - computeDurationMs(section) };
    if (canReturnFrom(profile.lengthM)) return { kind: 'not-needed' };
    const turnM = findFurthestAlongM(progressM, profile.lengthM, canReturnFrom);
    return { kind: 'by', atMs: nowMs + computeRouteMs(Math.max(progressM, turnM)) };
  }

  return { section, isGoingOnQuicker, limit: findLimit() };
}

/** Away from a route the ground ahead is unknown, so every minute onwards costs a minute back. */
function planTrackReturn(
  { track }: Session,
  { route, nowMs, pace }: NavigationStatus,
  deadlineMs: number,
): WayBackOptions {
  // On the way to a route, the track can include the drive from home.
  const section = route
    ? extendSection(measureSection(route.profile, 0, 0), reverseEffort(pace.wholeHike))
    : measureRetrace(track);
  const spareMs = deadlineMs - nowMs - computeTimeWithBreaksS(section, pace) * 1000;

  function findLimit(): TurnBackLimit {
    if (spareMs === Infinity) return { kind: 'not-needed' };
    return spareMs < 0 ? { kind: 'now' } : { kind: 'by', atMs: nowMs + spareMs / 2 };
  }

  return { section, isGoingOnQuicker: false, limit: findLimit() };
}

function planWayBack(
  session: Session,
  status: NavigationStatus,
  marginMin: number,
): WayBack | null {
  const { route, sun, pace, nowMs } = status;
  const hasFinishedLoop = route?.etaKind === 'arrived' && endsAtStart(route.profile);
  if (!sun || !canTurnBack(session) || hasFinishedLoop) return null;

  const deadlineMs = getDaylightDeadlineMs(sun, marginMin);
  const { section, ...advice } =
    route && session.approach
      ? planRouteReturn(route, session.approach, status, deadlineMs)
      : planTrackReturn(session, status, deadlineMs);
  const arrivalMs = nowMs + computeTimeWithBreaksS(section, pace) * 1000;
  const isAfterSunset = arrivalMs > getDaylightDeadlineMs(sun, 0);
  return { ...section, ...advice, arrivalMs, isAfterSunset };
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
  const routeHut = route && findQuickestRouteHut(route, huts, pace);
  return {
    arrivalMs: remainingS === null ? null : nowMs + remainingS * 1000,
    wayBack: planWayBack(session, status, marginMin),
    routeHut,
    offRouteHut:
      session.lastFix &&
      findNearerOffRouteHut(session.lastFix, route?.profile ?? null, huts, routeHut),
  };
}
