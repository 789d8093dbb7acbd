import { computeDestination, computeDistanceM } from '@core/geo/distance';
import type { LatLon } from '@core/models/geo';

import { buildGraph } from '../routing/buildGraph';
import { classifyWay, type OsmTags } from '../routing/classifyWay';
import type { RoutingGraph } from '../routing/graph';
import { encodeWayPoints, WayTable } from '../routing/wayTable';

const ORIGIN: LatLon = { lat: 46.5, lon: 8.5 };

/** Metres east and north of a fixed origin. Points with equal coordinates are one node. */
export type TestPoint = [eastM: number, northM: number, elevationM?: number];

export interface TestWay {
  tags: OsmTags;
  points: TestPoint[];
}

export function toPosition([eastM, northM]: TestPoint): LatLon {
  return computeDestination(computeDestination(ORIGIN, eastM, 90), northM, 0);
}

export function isNearPoint(position: LatLon, point: TestPoint): boolean {
  return computeDistanceM(position, toPosition(point)) < 1;
}

/** The way is a `highway=path` unless `tags` say otherwise. */
export function createWay(tags: OsmTags, ...points: TestPoint[]): TestWay {
  return { tags: { highway: 'path', ...tags }, points };
}

export function buildTestGraph(testWays: TestWay[]): Promise<RoutingGraph> {
  const ways = new WayTable(testWays.flatMap((way) => way.points).length);
  const nodeIds = new Map<string, number>();
  for (const { tags, points } of testWays) {
    const profile = classifyWay(tags);
    if (profile === null) throw new Error(`tags ${JSON.stringify(tags)} are not walkable`);
    const wayPoints = points.map(([eastM, northM, elevationM = 1000]) => {
      const key = `${eastM},${northM}`;
      const nodeId = nodeIds.get(key) ?? nodeIds.size + 1;
      nodeIds.set(key, nodeId);
      return { nodeId, elevationM, ...toPosition([eastM, northM]) };
    });
    ways.addWay(profile, encodeWayPoints(wayPoints));
  }
  return buildGraph(ways);
}
