import { buildRoute, type FinishedSession, type RoutePlan } from '@core/library/buildRoute';
import type { Route } from '@core/models/route';
import type { SessionRecord } from '@core/models/session';

import { createLine } from './gpxText';

const CREATED_AT = '2027-09-09T10:00:00.000Z';
const WAYPOINT_LABELS = ['Village', 'Spring', 'Lake'];

/** An imported route of 4 km with 800 m of ascent. */
export function createRoute(fields: Partial<Parameters<typeof buildRoute>[0]> = {}): Route {
  return buildRoute({
    id: 'ridge',
    name: 'Ridge',
    kind: 'imported',
    geometry: createLine({ lengthM: 4000, pointCount: 41, ascentM: 800 }),
    segmentStartIndices: [0],
    timestamps: null,
    waypoints: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  });
}

/** A plan of 2 km with 100 m of ascent, through three labelled waypoints. */
export function createPlan(fields: Partial<RoutePlan> = {}): RoutePlan {
  const line = createLine({ lengthM: 2000, pointCount: 3, ascentM: 100 });
  return {
    name: 'Lake tour',
    roundTrip: false,
    waypoints: line.map(([lat, lon], order) => {
      return { id: `waypoint-${order}`, lat, lon, label: WAYPOINT_LABELS[order], order };
    }),
    reply: {
      geometry: line.map(([lat, lon, elevationM = 0]) => [lat, lon, elevationM]),
      distanceM: 2000,
      ascentM: 100,
      descentM: 0,
      surface: { paved: 10, gravel: 20, path: 70, unknown: 0 },
      difficulty: { alpineM: 0, viaFerrataM: 0 },
    },
    ...fields,
  };
}

/** A hike of 6 km with 600 m of ascent, which took 2 h 30, of which 2 h 05 moving. */
export function createFinishedSession(fields: Partial<SessionRecord> = {}): FinishedSession {
  const startedAt = '2027-09-11T08:10:00.000Z';
  const geometry = createLine({ lengthM: 6000, pointCount: 151, ascentM: 600 });
  return {
    name: 'Morning hike',
    record: {
      id: 'hike',
      routeId: null,
      state: 'finished',
      startedAt,
      endedAt: '2027-09-11T10:40:00.000Z',
      snowType: 'none',
      movingTimeS: 7500,
      ...fields,
    },
    track: {
      geometry,
      segmentStartIndices: [0],
      timestamps: geometry.map((_, index) => Date.parse(startedAt) + index * 60_000),
    },
  };
}
