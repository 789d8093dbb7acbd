import { computeDestination } from '@core/geo/distance';
import { buildRoute } from '@core/library/buildRoute';
import type { GeometryPoint, LatLon } from '@core/models/geo';
import type { Route, RouteShape } from '@core/models/route';

/** In the Alps; the sun sets here at 17:45 UTC on the day of `TEST_START_MS`. */
export const TRAILHEAD: LatLon = { lat: 46.48, lon: 8.5 };

/** Metres east and north of the origin, and the elevation. */
export type Corner = [eastM: number, northM: number, elevationM?: number];

export function offsetPosition(eastM: number, northM: number, origin = TRAILHEAD): LatLon {
  return computeDestination(computeDestination(origin, northM, 0), eastM, 90);
}

/** Joins `corners` by straight legs, with a point at least every `spacingM`. */
export function createShape(corners: Corner[], spacingM = 50, origin = TRAILHEAD): RouteShape {
  const geometry = corners.flatMap((to, cornerIndex) => {
    const from = corners[cornerIndex - 1] ?? to;
    const legM = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const pointCount = Math.max(1, Math.ceil(legM / spacingM));
    return Array.from({ length: pointCount }, (_, index): GeometryPoint => {
      const interpolate = (start: number, end: number): number =>
        start + ((end - start) * (index + 1)) / pointCount;
      const { lat, lon } = offsetPosition(
        interpolate(from[0], to[0]),
        interpolate(from[1], to[1]),
        origin,
      );
      return from[2] === undefined || to[2] === undefined
        ? [lat, lon]
        : [lat, lon, interpolate(from[2], to[2])];
    });
  });
  return { geometry, segmentStartIndices: [0] };
}

/** Heads north from 1,000 m of elevation, at an even gradient. */
export function createStraightShape(lengthM: number, riseM = 0, origin = TRAILHEAD): RouteShape {
  return createShape(
    [
      [0, 0, 1000],
      [0, lengthM, 1000 + riseM],
    ],
    50,
    origin,
  );
}

/** A flat square, walked north first. It ends `endGapM` east of its start. */
export function createLoopShape(lengthM: number, endGapM = 0): RouteShape {
  const sideM = (lengthM + endGapM) / 4;
  return createShape([
    [0, 0, 1000],
    [0, sideM, 1000],
    [sideM, sideM, 1000],
    [sideM, 0, 1000],
    [endGapM, 0, 1000],
  ]);
}

/** Heads north for `oneWayM`, and returns on the same line. */
export function createOutAndBackShape(oneWayM: number): RouteShape {
  return createShape([
    [0, 0, 1000],
    [0, oneWayM, 1000],
    [0, 0, 1000],
  ]);
}

/** Flat legs that run east and west, each `spacingM` north of the one before. */
export function createSwitchbackShape(
  legCount: number,
  legM: number,
  spacingM: number,
): RouteShape {
  const corners = Array.from({ length: legCount }, (_, index): Corner[] => {
    const leg: Corner[] = [
      [0, index * spacingM, 1000],
      [legM, index * spacingM, 1000],
    ];
    return index % 2 === 0 ? leg : leg.reverse();
  });
  return createShape(corners.flat());
}

/** Returns a route for `routes.addRoute` and `session.startSession`. */
export function createRoute(shape: RouteShape, name = 'Marmot Trail', id = 'route-1'): Route {
  const createdAt = '2027-09-01T08:00:00.000Z';
  return buildRoute({
    ...shape,
    id,
    name,
    createdAt,
    updatedAt: createdAt,
    kind: 'imported',
    timestamps: null,
    waypoints: [],
  });
}
