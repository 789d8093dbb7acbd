import type { RouteReply } from '../api/schemas';
import { computeBbox } from '../geo/bbox';
import type { Route, RouteShape, Waypoint } from '../models/route';
import type { SessionRecord } from '../models/session';
import { computeGeometryStats } from '../route/profile';
import { reverseShape } from '../route/reversal';
import { getReversedName } from './routeName';
import { buildThumbnail } from './thumbnail';

const UNKNOWN_SURFACE = { paved: 0, gravel: 0, path: 0, unknown: 100 };

/** A shape with at least one point, and the time of each point. */
export type Track = RouteShape & Pick<Route, 'timestamps'>;

export interface RoutePlan {
  name: string;
  waypoints: Waypoint[];
  roundTrip: boolean;
  reply: RouteReply;
}

export interface FinishedSession {
  record: SessionRecord;
  name: string;
  track: Track;
}

export type RouteIdentity = Pick<Route, 'id' | 'createdAt' | 'updatedAt'>;

type RouteStats = Pick<Route, 'distanceM' | 'ascentM' | 'descentM'>;

type RouteSource = RouteIdentity &
  Track &
  Pick<Route, 'name' | 'kind' | 'waypoints'> &
  Partial<Pick<Route, 'surface' | 'difficulty' | 'roundTrip' | 'isJoinedWaypoints'>>;

/** Adds the fields that derive from the geometry and the waypoints. */
export function buildRoute(
  source: RouteSource,
  { distanceM, ascentM, descentM }: RouteStats = computeGeometryStats(source),
): Route {
  return {
    surface: UNKNOWN_SURFACE,
    difficulty: null,
    roundTrip: false,
    isJoinedWaypoints: false,
    ...source,
    distanceM,
    ascentM,
    descentM,
    bbox: computeBbox(source.geometry),
    waypointCount: source.waypoints.length,
    thumbnail: buildThumbnail(source),
  };
}

/** Keeps the reply's distance, ascent and descent, which the planner has already shown. */
export function buildPlannedRoute(plan: RoutePlan, identity: RouteIdentity): Route {
  const { name, waypoints, roundTrip } = plan;
  const { geometry, surface, difficulty } = plan.reply;
  const track = { geometry, segmentStartIndices: [0], timestamps: null };
  return buildRoute(
    { ...identity, ...track, kind: 'planned', name, waypoints, roundTrip, surface, difficulty },
    plan.reply,
  );
}

export function buildRecordedRoute(session: FinishedSession, updatedAt: string): Route {
  const { record, name, track } = session;
  const identity = { id: record.id, createdAt: record.startedAt, updatedAt };
  return buildRoute({ ...identity, ...track, kind: 'recorded', name, waypoints: [] });
}

/** A round trip still starts and ends at its first waypoint. */
function reverseWaypoints({ waypoints, roundTrip }: Route): Waypoint[] {
  const fixedCount = roundTrip ? 1 : 0;
  return [...waypoints.slice(0, fixedCount), ...waypoints.slice(fixedCount).reverse()].map(
    (waypoint, order) => ({ ...waypoint, order }),
  );
}

/** Returns a new route. Nobody has walked it, so it has no timestamps and is not `recorded`. */
export function buildReversedRoute(route: Route, identity: RouteIdentity): Route {
  return buildRoute(
    {
      ...route,
      ...reverseShape(route),
      ...identity,
      name: getReversedName(route.name),
      kind: route.kind === 'recorded' ? 'planned' : route.kind,
      timestamps: null,
      waypoints: reverseWaypoints(route),
    },
    { distanceM: route.distanceM, ascentM: route.descentM, descentM: route.ascentM },
  );
}
