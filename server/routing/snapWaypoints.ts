import { least, sum } from 'd3-array';

import type { LatLon } from '@core/models/geo';

import { RequestError } from '../requestError';
import { isViaFerrata, type RoutingGraph } from './graph';
import { findSnapCandidates, hasEdgeNearby, type SnapCandidate } from './nearbyEdges';
import type { EdgeLocation } from './span';

const MAX_SNAP_DISTANCE_M = 500;
/** With no way this near, a waypoint counts as outside the imported regions. */
const COVERAGE_DISTANCE_M = 5_000;
const MAX_VIA_FERRATA_SNAP_DISTANCE_M = 30;
/** A via ferrata must be this much nearer than any trail, as both often end on one summit. */
const VIA_FERRATA_MARGIN_M = 5;

export interface SnappedWaypoints {
  locations: EdgeLocation[];
  /** Components of the via ferratas that have a waypoint on them. */
  permittedViaFerratas: Set<number>;
}

/** Returns the one via ferrata that the waypoint is on, or else its other candidates. */
function findWaypointCandidates(
  graph: RoutingGraph,
  waypoint: LatLon,
  waypointNumber: number,
): SnapCandidate[] {
  const candidates = findSnapCandidates(graph, waypoint, MAX_SNAP_DISTANCE_M);
  const walkable = candidates.filter(({ edge }) => !isViaFerrata(graph, edge));
  const viaFerrata = candidates.find(({ edge }) => isViaFerrata(graph, edge));
  const viaFerrataLimitM = Math.min(
    MAX_VIA_FERRATA_SNAP_DISTANCE_M,
    (walkable[0]?.distanceM ?? Infinity) - VIA_FERRATA_MARGIN_M,
  );
  if (viaFerrata && viaFerrata.distanceM <= viaFerrataLimitM) return [viaFerrata];
  if (walkable.length > 0) return walkable;

  throw new RequestError(
    422,
    hasEdgeNearby(graph, waypoint, COVERAGE_DISTANCE_M)
      ? `Waypoint ${waypointNumber} has no trail within ${MAX_SNAP_DISTANCE_M} m. Move it closer to one.`
      : `Waypoint ${waypointNumber} is outside the area we have trails for. Move or remove it.`,
  );
}

/** Returns a union-find lookup in which each of `viaFerratas` joins the components it touches. */
function mergeComponents(
  graph: RoutingGraph,
  viaFerratas: Set<number>,
): (location: EdgeLocation) => number {
  const parents = new Map<number, number>();
  function findRoot(component: number): number {
    const parent = parents.get(component);
    return parent === undefined ? component : findRoot(parent);
  }
  for (const viaFerrata of viaFerratas) {
    for (const neighbor of graph.viaFerrataNeighbors.get(viaFerrata) ?? []) {
      const [root, neighborRoot] = [findRoot(viaFerrata), findRoot(neighbor)];
      if (root !== neighborRoot) parents.set(root, neighborRoot);
    }
  }
  return ({ edge }) => findRoot(graph.edgeComponents[edge]!);
}

/**
 * Snaps the waypoints to the component that is near all of them and moves them least in total.
 * Throws a `RequestError` that names the waypoint at fault.
 */
export function snapWaypoints(graph: RoutingGraph, waypoints: readonly LatLon[]): SnappedWaypoints {
  const candidateLists = waypoints.map((waypoint, index) =>
    findWaypointCandidates(graph, waypoint, index + 1),
  );
  const allCandidates = candidateLists.flat();
  const permittedViaFerratas = new Set(
    allCandidates
      .filter(({ edge }) => isViaFerrata(graph, edge))
      .map(({ edge }) => graph.edgeComponents[edge]!),
  );
  const getComponent = mergeComponents(graph, permittedViaFerratas);

  const options = [...new Set(allCandidates.map(getComponent))].map((component) => {
    const matches = candidateLists.map((candidates) =>
      candidates.find((candidate) => getComponent(candidate) === component),
    );
    return {
      locations: matches.filter((match) => match !== undefined),
      firstUnmatchedIndex: matches.indexOf(undefined),
      edgeCount: graph.componentEdgeCounts[component]!,
    };
  });

  const best = least(
    options.filter(({ locations }) => locations.length === waypoints.length),
    ({ locations }) => sum(locations, (location) => location.distanceM),
  );
  if (best) return { locations: best.locations, permittedViaFerratas };

  const mainOption = least(
    options,
    (a, b) => b.locations.length - a.locations.length || b.edgeCount - a.edgeCount,
  );
  const waypointNumber = (mainOption?.firstUnmatchedIndex ?? 0) + 1;
  throw new RequestError(
    422,
    `No trail connects waypoint ${waypointNumber} to the rest of the route. Move it to another trail.`,
  );
}
