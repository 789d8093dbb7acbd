import { least, sum } from 'd3-array';

import type { LatLon } from '@core/models/geo';

import { RequestError } from '../requestError';
import { isViaFerrata, type RoutingGraph } from './graph';
import { findSnapCandidates, hasEdgeNearby, type SnapCandidate } from './nearbyEdges';
import type { EdgeLocation } from './span';

/** Tried first. It suffices for most waypoints, and in a town it holds far fewer edges. */
const NEAR_SNAP_DISTANCE_M = 100;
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

/** The result of snapping to one component. `locations` omits the waypoints that are not near it. */
interface SnapOption extends SnappedWaypoints {
  locations: SnapCandidate[];
  firstUnmatchedIndex: number;
  edgeCount: number;
}

/** Returns the one via ferrata that the waypoint is on, or else its other candidates. */
function findWaypointCandidates(
  graph: RoutingGraph,
  waypoint: LatLon,
  radiusM: number,
): SnapCandidate[] {
  const candidates = findSnapCandidates(graph, waypoint, radiusM);
  const walkable = candidates.filter(({ edge }) => !isViaFerrata(graph, edge));
  const viaFerrata = candidates.find(({ edge }) => isViaFerrata(graph, edge));
  const viaFerrataLimitM = Math.min(
    MAX_VIA_FERRATA_SNAP_DISTANCE_M,
    (walkable[0]?.distanceM ?? Infinity) - VIA_FERRATA_MARGIN_M,
  );
  return viaFerrata && viaFerrata.distanceM <= viaFerrataLimitM ? [viaFerrata] : walkable;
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

function listSnapOptions(graph: RoutingGraph, candidateLists: SnapCandidate[][]): SnapOption[] {
  const allCandidates = candidateLists.flat();
  const permittedViaFerratas = new Set(
    allCandidates
      .filter(({ edge }) => isViaFerrata(graph, edge))
      .map(({ edge }) => graph.edgeComponents[edge]!),
  );
  const getComponent = mergeComponents(graph, permittedViaFerratas);

  return [...new Set(allCandidates.map(getComponent))].map((component) => {
    const matches = candidateLists.map((candidates) =>
      candidates.find((candidate) => getComponent(candidate) === component),
    );
    return {
      locations: matches.filter((match) => match !== undefined),
      permittedViaFerratas,
      firstUnmatchedIndex: matches.indexOf(undefined),
      edgeCount: graph.componentEdgeCounts[component]!,
    };
  });
}

/** Names the waypoint that keeps `waypoints` from snapping to one component. */
function describeSnapFailure(graph: RoutingGraph, waypoints: readonly LatLon[]): string {
  const candidateLists = waypoints.map((waypoint) =>
    findWaypointCandidates(graph, waypoint, MAX_SNAP_DISTANCE_M),
  );
  const isolatedIndex = candidateLists.findIndex((candidates) => candidates.length === 0);
  if (isolatedIndex !== -1) {
    return hasEdgeNearby(graph, waypoints[isolatedIndex]!, COVERAGE_DISTANCE_M)
      ? `Waypoint ${isolatedIndex + 1} has no trail within ${MAX_SNAP_DISTANCE_M} m. Move it closer to one.`
      : `Waypoint ${isolatedIndex + 1} is outside the area we have trails for. Move or remove it.`;
  }
  const mainOption = least(
    listSnapOptions(graph, candidateLists),
    (a, b) => b.locations.length - a.locations.length || b.edgeCount - a.edgeCount,
  );
  const waypointNumber = (mainOption?.firstUnmatchedIndex ?? 0) + 1;
  return `No trail connects waypoint ${waypointNumber} to the rest of the route. Move it to another trail.`;
}

/**
 * Snaps the waypoints to the component that is near all of them and moves them least in total.
 * Throws a `RequestError` that names the waypoint at fault.
 */
export function snapWaypoints(graph: RoutingGraph, waypoints: readonly LatLon[]): SnappedWaypoints {
  for (const radiusM of [NEAR_SNAP_DISTANCE_M, MAX_SNAP_DISTANCE_M]) {
    const candidateLists = waypoints.map((waypoint) =>
      findWaypointCandidates(graph, waypoint, radiusM),
    );
    const best = least(
      listSnapOptions(graph, candidateLists).filter(
        ({ locations }) => locations.length === waypoints.length,
      ),
      ({ locations }) => sum(locations, (location) => location.distanceM),
    );
    if (best) return best;
  }
  throw new RequestError(422, describeSnapFailure(graph, waypoints));
}
