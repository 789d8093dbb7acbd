import type { RouteShape } from '../models/route';
import { cacheByIdentity } from '../route/cacheByIdentity';
import { getRouteProfile } from '../route/profile';
import { reverseShape } from '../route/reversal';
import { createProgress } from './progress';
import { getLastMovementMs, type Session } from './session';
import { listTrackPoints } from './track';
import { buildRecordedShape } from './trackShape';

const getReversedShape = cacheByIdentity(reverseShape);

/** Derives `followedRoute` from the stored parts of a session. */
export function deriveFollowedRoute({
  originalRoute,
  track,
  turnedBackAtMs,
}: Pick<Session, 'originalRoute' | 'track' | 'turnedBackAtMs'>): RouteShape | null {
  if (turnedBackAtMs === null) return originalRoute;
  if (originalRoute) return getReversedShape(originalRoute);
  const points = listTrackPoints(track).filter(({ t }) => t <= turnedBackAtMs);
  return points.length > 1 ? reverseShape(buildRecordedShape(points)) : null;
}

function changeDirection(session: Session, turnedBackAtMs: number | null): Session {
  const { originalRoute, progress, track } = session;
  const mirroredProgress = originalRoute && {
    ...createProgress(Math.max(0, getRouteProfile(originalRoute).lengthM - progress.alongM)),
    offsetM: progress.offsetM,
    hasReachedRoute: progress.hasReachedRoute,
    offRouteSinceMs: progress.offRouteSinceMs,
    offRouteAlertAtMs: progress.offRouteAlertAtMs,
  };
  return {
    ...session,
    turnedBackAtMs,
    followedRoute: deriveFollowedRoute({ originalRoute, track, turnedBackAtMs }),
    progress: mirroredProgress ?? createProgress(0),
    // The steps keep their effort; their alongM refers to the other direction.
    steps: session.steps.map((step) => ({ ...step, alongM: null })),
  };
}

export function canTurnBack(session: Session): boolean {
  const hasWayBack = session.originalRoute !== null || session.track.distanceM > 0;
  return hasWayBack && session.turnedBackAtMs === null;
}

/** Follows the route in reverse from the present progress, or the recorded track without a route. */
export function turnBack(session: Session): Session {
  return canTurnBack(session) ? changeDirection(session, getLastMovementMs(session)) : session;
}

export function undoTurnBack(session: Session): Session {
  return session.turnedBackAtMs === null ? session : changeDirection(session, null);
}
