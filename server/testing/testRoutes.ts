import type { RouteReply } from '@core/api/schemas';

import { Router } from '../routing/router';
import { buildTestGraph, isNearPoint, toPosition, type TestPoint, type TestWay } from './testGraph';

export const WEST: TestPoint = [0, 0];
export const EAST: TestPoint = [1000, 0];
/** A way from `WEST` to `EAST` through this point is 8% longer than the straight line. */
export const SHORT_DETOUR: TestPoint = [500, 200];
/** A way from `WEST` to `EAST` through this point is 89% longer than the straight line. */
export const LONG_DETOUR: TestPoint = [500, -800];

export async function planTestRoute(
  ways: TestWay[],
  waypoints: TestPoint[],
  { roundTrip = false } = {},
): Promise<RouteReply> {
  const router = new Router(await buildTestGraph(ways));
  return router.planRoute({ waypoints: waypoints.map(toPosition), roundTrip });
}

export function visitsPoint({ geometry }: RouteReply, point: TestPoint): boolean {
  return geometry.some(([lat, lon]) => isNearPoint({ lat, lon }, point));
}
