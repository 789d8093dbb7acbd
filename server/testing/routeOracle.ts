import { pairs, sum } from 'd3-array';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { computeCostFactor, computeWalkingTimeS } from '../routing/cost';
import { isViaFerrata, type RoutingGraph } from '../routing/graph';
import type { SnappedWaypoints } from '../routing/snapWaypoints';

/** Sums the segments between two fractional point ids, without the router's own span code. */
function computeCost(graph: RoutingGraph, edge: number, from: number, to: number): number {
  if (from === to) return 0;
  const [lower, upper] = [Math.min(from, to), Math.max(from, to)];
  let timeS = 0;
  let totalRiseM = 0;
  for (let point = Math.floor(lower); point < Math.ceil(upper); point++) {
    const riseM =
      Math.sign(to - from) * (graph.elevationsM[point + 1]! - graph.elevationsM[point]!);
    const share = 1 - Math.max(0, lower - point) - Math.max(0, point + 1 - upper);
    timeS += share * computeWalkingTimeS(graph.segmentLengthsM[point]!, riseM);
    totalRiseM += share * riseM;
  }
  return timeS * computeCostFactor(graph.edgeProfiles[edge]!, from < to, totalRiseM);
}

/**
 * Returns the least cost from the first to the second of two snapped waypoints, by ngraph.path's
 * Dijkstra search on a graph that is split at both. Returns `Infinity` when there is no path.
 */
export function computeOracleCost(graph: RoutingGraph, snapped: SnappedWaypoints): number {
  const oracleGraph = createGraph<unknown, number>();
  const waypointStops = snapped.locations.map((location, index) => ({
    ...location,
    node: `waypoint ${index}`,
  }));
  for (const { node } of waypointStops) oracleGraph.addNode(node);

  graph.edgeProfiles.forEach((_, edge) => {
    const isPermitted = snapped.permittedViaFerratas.has(graph.edgeComponents[edge]!);
    if (isViaFerrata(graph, edge) && !isPermitted) return;
    const [first, last] = [2 * edge, 2 * edge + 1].map((arc) => ({
      node: graph.arcStartVertices[arc]!,
      position: graph.arcStartPoints[arc]!,
    }));
    const innerStops = waypointStops
      .filter((stop) => stop.edge === edge)
      .sort((a, b) => a.position - b.position);
    const stops = [first!, ...innerStops, last!];
    for (const [from, to] of [...pairs(stops), ...pairs(stops.reverse())]) {
      const cost = computeCost(graph, edge, from.position, to.position);
      const parallelCost = oracleGraph.getLink(from.node, to.node)?.data ?? Infinity;
      if (cost < parallelCost) oracleGraph.addLink(from.node, to.node, cost);
    }
  });

  const nodes = aStar(oracleGraph, { oriented: true, distance: (_from, _to, link) => link.data })
    .find('waypoint 0', 'waypoint 1')
    .reverse();
  if (nodes.length === 0) return Infinity;
  return sum(pairs(nodes, (from, to) => oracleGraph.getLink(from.id, to.id)?.data));
}
