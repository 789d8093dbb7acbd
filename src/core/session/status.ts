import { findQuickestRouteHut, type RouteHut } from '../daylight/huts';
import type { LatLon } from '../models/geo';
import type { Place } from '../models/place';
import type { TrackPoint } from '../models/session';
import type { Settings } from '../models/settings';
import { computeMovingTimeS, computeTimeWithBreaksS, type PaceModel } from '../pace/pace';
import { computePaceS, getTotalEffort, measurePaceWindow } from '../pace/steps';
import { getRouteProfile, measureSection, type RouteProfile } from '../route/profile';
import { getElevationAt, getPositionAt } from '../route/sampling';
import { getDaylightDeadlineMs, getSunState, type SunState } from '../sunset/sun';
import { evaluateSunsetWarning, type SunsetWarning } from '../sunset/warning';
import { isAccurateFix, MAX_CURRENT_FIX_AGE_MS } from './fixes';
import { getPausedAtMs } from './motion';
import { isOffRoute, isWalkingBackwards } from './progress';
import { computeSessionMovingTimeS, type Session } from './session';

const LIVE_PACE_MIN_MOVING_S = 10 * 60;
const SPEED_MIN_MOVING_S = 30;

export type GpsStatus =
  | { kind: 'searching' }
  | { kind: 'good' | 'weak'; accuracyM: number }
  | { kind: 'lost'; ageS: number };

export interface RouteStatus {
  /** The profile of the followed route; its identity is stable. */
  profile: RouteProfile;
  /** `alongM` of the hiker. */
  progressM: number;
  /** From 0 to 1. */
  progressFraction: number;
  matchedPosition: LatLon;
  /** Distance from the hiker to the route. */
  offsetM: number;
  isOffRoute: boolean;
  /** `true` when the hiker should be offered to follow the route in the other direction. */
  isWalkingBackwards: boolean;
  remainingM: number;
  /** Moving time, snow included. */
  remainingS: number;
  remainingWithBreaksS: number;
  /** It does not change during a stop. */
  etaMs: number;
  etaKind: 'estimate' | 'live' | 'stopped' | 'arrived';
  /** Never earlier than `etaMs`. It counts from now, during a stop too. */
  arrivalWithBreaksMs: number;
  isArrivalWithBreaksAfterSunset: boolean;
}

/** Everything that the panel, the lock screen and the notifications show at `nowMs`. */
export interface NavigationStatus {
  nowMs: number;
  state: 'active' | 'paused';
  elapsedS: number;
  movingTimeS: number;
  walkedM: number;
  /** From GPS, or from the route's profile when the fix has none. */
  elevationM: number | null;
  /** Moving speed over the pace window; `null` in the first moments. */
  speedKmh: number | null;
  gps: GpsStatus;
  pace: PaceModel;
  /** `null` without a route. */
  route: RouteStatus | null;
  /** `null` with neither a fix nor a route. */
  sun: SunState | null;
  /** `hut` is the quickest one on the route. */
  sunsetWarning: (SunsetWarning & { hut: RouteHut | null }) | null;
}

export interface StatusContext {
  nowMs: number;
  settings: Pick<Settings, 'baseSpeedKmh' | 'sunsetMarginMin'>;
  huts: readonly Place[];
  /** Whether the previous status had a sunset warning. */
  wasWarningActive: boolean;
  /** The phone's time when the last fix was applied, if this process applied it. */
  fixAppliedAtMs?: number;
}

function getGpsStatus(
  lastFix: TrackPoint | null,
  { nowMs, fixAppliedAtMs }: StatusContext,
): GpsStatus {
  if (!lastFix) return { kind: 'searching' };
  // A fix that is dated ahead of the phone's clock blocks later ones, and must not look current.
  const timeMs = lastFix.t > nowMs ? (fixAppliedAtMs ?? lastFix.t) : lastFix.t;
  const ageS = Math.abs(nowMs - timeMs) / 1000;
  if (ageS > MAX_CURRENT_FIX_AGE_MS / 1000) return { kind: 'lost', ageS };
  return { kind: isAccurateFix(lastFix) ? 'good' : 'weak', accuracyM: lastFix.acc };
}

function getEtaKind(
  { progress, motion, lastFix }: Session,
  pace: PaceModel,
): RouteStatus['etaKind'] {
  if (progress.hasArrived) return 'arrived';
  if (getPausedAtMs(motion, lastFix) !== null) return 'stopped';
  return pace.livePaceS === null ? 'estimate' : 'live';
}

function computeRouteStatus(
  session: Session,
  profile: RouteProfile,
  { nowMs, pace, sun }: Pick<NavigationStatus, 'nowMs' | 'pace' | 'sun'>,
): RouteStatus {
  const { progress, motion, lastFix } = session;
  const progressM = progress.hasArrived ? profile.lengthM : progress.alongM;
  const remaining = measureSection(profile, progressM, profile.lengthM);
  const remainingS = computeMovingTimeS(remaining, pace);
  const remainingWithBreaksS = computeTimeWithBreaksS(remaining, pace);
  const departureMs = getPausedAtMs(motion, lastFix) ?? nowMs;
  const arrivalWithBreaksMs = nowMs + remainingWithBreaksS * 1000;
  return {
    profile,
    progressM,
    progressFraction: profile.lengthM > 0 ? progressM / profile.lengthM : 0,
    matchedPosition: getPositionAt(profile, progressM),
    offsetM: progress.offsetM,
    isOffRoute: isOffRoute(progress) && !progress.hasArrived,
    isWalkingBackwards: isWalkingBackwards(progress),
    remainingM: remaining.distanceM,
    remainingS,
    remainingWithBreaksS,
    etaMs: departureMs + remainingS * 1000,
    etaKind: getEtaKind(session, pace),
    arrivalWithBreaksMs,
    isArrivalWithBreaksAfterSunset:
      sun !== null && arrivalWithBreaksMs > getDaylightDeadlineMs(sun, 0),
  };
}

/** Returns `null` without a route and after arrival, when the current time stands in for the ETA. */
export function getRemainingS(route: RouteStatus | null): number | null {
  return route && route.etaKind !== 'arrived' ? route.remainingS : null;
}

function getElevationM({ position, lastFix }: Session, route: RouteStatus | null): number | null {
  // The smoothed position is out of date while fixes are inaccurate.
  const gpsElevationM = position?.t === lastFix?.t ? position?.ele : undefined;
  const isOnRoute = lastFix !== null && route !== null && !route.isOffRoute;
  const routeElevationM = isOnRoute ? getElevationAt(route.profile, route.progressM) : null;
  return gpsElevationM ?? routeElevationM ?? lastFix?.ele ?? null;
}

/** Prefers the smoothed position while it is current, because `lastFix` can be an outlier. */
function getSunPosition({ position, lastFix }: Session): LatLon | null {
  const isCurrent = position && lastFix && lastFix.t - position.t <= MAX_CURRENT_FIX_AGE_MS;
  return isCurrent ? position : lastFix;
}

export function computeNavigationStatus(
  session: Session,
  context: StatusContext,
): NavigationStatus {
  const { nowMs, settings, huts } = context;
  const { steps, lastFix, followedRoute } = session;
  const movingTimeS = computeSessionMovingTimeS(session);
  const recent = measurePaceWindow(steps);
  const pace: PaceModel = {
    baseSpeedKmh: settings.baseSpeedKmh,
    snowType: session.snowType,
    livePaceS: movingTimeS >= LIVE_PACE_MIN_MOVING_S ? computePaceS(recent) : null,
    wholeHike: getTotalEffort(steps),
  };

  const profile = followedRoute && getRouteProfile(followedRoute);
  const sunPosition = getSunPosition(session) ?? (profile && getPositionAt(profile, 0));
  const sun = sunPosition && getSunState(sunPosition, nowMs);
  const route = profile && computeRouteStatus(session, profile, { nowMs, pace, sun });
  const warning =
    sun &&
    evaluateSunsetWarning({
      sun,
      nowMs,
      remainingS: getRemainingS(route),
      marginMin: settings.sunsetMarginMin,
      wasActive: context.wasWarningActive,
    });

  return {
    nowMs,
    state: getPausedAtMs(session.motion, lastFix) === null ? 'active' : 'paused',
    elapsedS: Math.max(0, nowMs - session.startedAtMs) / 1000,
    movingTimeS,
    walkedM: session.track.distanceM,
    elevationM: getElevationM(session, route),
    speedKmh:
      recent.movingS >= SPEED_MIN_MOVING_S ? (recent.distanceM / recent.movingS) * 3.6 : null,
    gps: getGpsStatus(lastFix, context),
    pace,
    route,
    sun,
    sunsetWarning: warning && {
      ...warning,
      hut: route && findQuickestRouteHut(route, huts, pace),
    },
  };
}
