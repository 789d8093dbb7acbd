import type { RouteShape } from '../models/route';
import { getTotalEffort } from '../pace/steps';
import { cacheByIdentity } from '../route/cacheByIdentity';
import { getRouteProfile } from '../route/profile';
import { reverseShape } from '../route/reversal';
import { restartPause } from './motion';
import { createProgress, isWalkingBackwards, updateProgress, type Progress } from './progress';
import { measureRetrace } from './retrace';
import { getLastMovementMs, type Session } from './session';
import { listTrackPoints } from './track';
import { buildRecordedShape } from './trackShape';

type Direction = Pick<Session, 'turnedBackAtMs' | 'isRouteReversed'>;
type StoredParts = Omit<Session, 'followedRoute'>;

const getReversedShape = cacheByIdentity(reverseShape);

/** Without a route, and before reaching it, the way back is the recorded track. */
function hasJoinedRoute({ originalRoute, approach }: StoredParts): boolean {
  return originalRoute !== null && approach !== null;
}

/** Derives `followedRoute` from the stored parts of a session. */
export function deriveFollowedRoute(session: StoredParts): RouteShape | null {
  const { originalRoute, track, turnedBackAtMs, isRouteReversed } = session;
  const isTurnedBack = turnedBackAtMs !== null;
  if (isTurnedBack && !hasJoinedRoute(session)) {
    const points = listTrackPoints(track).filter(({ t }) => t <= turnedBackAtMs);
    return points.length > 1 ? reverseShape(buildRecordedShape(points)) : null;
  }
  // Turning back on a reversed route restores its stored direction.
  const isStoredDirection = isTurnedBack === isRouteReversed;
  return isStoredDirection ? originalRoute : originalRoute && getReversedShape(originalRoute);
}

/** `session` has its new direction and `followedRoute`, and still its old `progress`. */
function findNewProgress(session: Session): Progress {
  const { followedRoute, progress, position, track } = session;
  if (!followedRoute) return createProgress(0);
  const profile = getRouteProfile(followedRoute);

  if (hasJoinedRoute(session)) {
    return {
      ...createProgress(Math.max(0, profile.lengthM - progress.alongM)),
      offsetM: progress.offsetM,
      hasReachedRoute: true,
      offRouteSinceMs: progress.offRouteSinceMs,
      offRouteAlertAtMs: progress.offRouteAlertAtMs,
    };
  }
  if (session.turnedBackAtMs !== null) {
    const { distanceM, gapM } = measureRetrace(track);
    const alongM = Math.max(0, profile.lengthM - distanceM - gapM);
    return { ...createProgress(alongM), hasReachedRoute: true };
  }
  const unmatched = createProgress(0);
  return position ? updateProgress(unmatched, profile, position, track.distanceM) : unmatched;
}

function changeDirection(session: Session, change: Partial<Direction>): Session {
  const changed = { ...session, ...change };
  const followedRoute = deriveFollowedRoute(changed);
  return {
    ...changed,
    followedRoute,
    progress: findNewProgress({ ...changed, followedRoute }),
    motion: restartPause(session.motion, session.lastFix),
    // The steps keep their effort; their alongM refers to the other direction.
    steps: session.steps.map((step) => ({ ...step, alongM: null })),
  };
}

export function canTurnBack(session: Session): boolean {
  const hasWayBack = hasJoinedRoute(session) || session.track.distanceM > 0;
  return hasWayBack && session.turnedBackAtMs === null;
}

/** Follows the route in reverse from the present progress, or else the recorded track. */
export function turnBack(session: Session): Session {
  if (!canTurnBack(session)) return session;
  return changeDirection(session, { turnedBackAtMs: getLastMovementMs(session) });
}

export function undoTurnBack(session: Session): Session {
  if (session.turnedBackAtMs === null) return session;
  return changeDirection(session, { turnedBackAtMs: null });
}

/** A hiker in the second half of the route who has walked less than half came from its end. */
function hasComeFromEnd({ followedRoute, progress, steps, approach }: Session): boolean {
  if (!followedRoute || !approach) return false;
  const halfLengthM = getRouteProfile(followedRoute).lengthM / 2;
  const walkedM = getTotalEffort(steps).distanceM - approach.distanceM;
  return walkedM < halfLengthM && progress.alongM > halfLengthM;
}

/**
 * Follows the direction that a hiker who walks backwards has taken. One who came from the route's
 * end is still on the way out, and can turn back later; any other has turned back.
 */
export function followWalkingDirection(session: Session): Session {
  if (!isWalkingBackwards(session.progress)) return session;
  if (session.turnedBackAtMs !== null) return undoTurnBack(session);
  return hasComeFromEnd(session)
    ? changeDirection(session, { isRouteReversed: !session.isRouteReversed })
    : turnBack(session);
}
