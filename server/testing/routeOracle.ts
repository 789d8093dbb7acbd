import { min, pairs, range, sum } from 'd3-array';
import createGraph, { type Link, type NodeId } from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { computeCostFactor, computeWalkingTimeS } from '../routing/cost';
import { isViaFerrata, type RoutingGraph } from '../routing/graph';
import type { SnappedWaypoints } from '../routing/snapWaypoints';
import type { EdgeLocation } from '../routing/span';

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

interface Stop extends EdgeLocation {
  node: NodeId;
}

/**
 * Returns a function that gives the least cost from the first to the second of two snapped
 * waypoints, by ngraph.path's Dijkstra search, or `Infinity` when there is no path.
 */
export function createRouteOracle(graph: RoutingGraph): (snapped: SnappedWaypoints) => number {
  const oracleGraph = createGraph<unknown, number>({ multigraph: true });
  const search = aStar(oracleGraph, { oriented: true, distance: (_from, _to, link) => link.data });

  /** Adds an edge in both directions, split at those of `waypointStops` that are on it. */
  function addLinks(edge: number, waypointStops: Stop[]): Link<number>[] {
    const [first, last] = [2 * edge, 2 * edge + 1].map((arc) => ({
      edge,
      node: graph.arcStartVertices[arc]!,
      position: graph.arcStartPoints[arc]!,
    }));
    const innerStops = waypointStops
      .filter((stop) => stop.edge === edge)
      .sort((a, b) => a.position - b.position);
    const stops = [first!, ...innerStops, last!];
    return [...pairs(stops), ...pairs(stops.reverse())]
      .map(([from, to]) => ({
        from,
        to,
        cost: computeCost(graph, edge, from.position, to.position),
      }))
      .filter(({ cost }) => cost < Infinity)
      .map(({ from, to, cost }) => oracleGraph.addLink(from.node, to.node, cost));
  }

  function getLinkCost(from: NodeId, to: NodeId): number | undefined {
    const links = [...(oracleGraph.getLinks(from) ?? [])];
    return min(links, (link) => (link.fromId === from && link.toId === to ? link.data : undefined));
  }

  const edges = range(graph.edgeProfiles.length);
  const viaFerrataEdges = edges.filter((edge) => isViaFerrata(graph, edge));
  for (const edge of edges) if (!isViaFerrata(graph, edge)) addLinks(edge, []);

  return ({ locations, permittedViaFerratas }) => {
    const stops = locations.map((location, index) => ({ ...location, node: `waypoint ${index}` }));
    for (const { node } of stops) oracleGraph.addNode(node);
    const queryEdges = new Set([
      ...stops.map(({ edge }) => edge),
      ...viaFerrataEdges.filter((edge) => permittedViaFerratas.has(graph.edgeComponents[edge]!)),
    ]);
    const queryLinks = [...queryEdges].flatMap((edge) => addLinks(edge, stops));
    const nodes = search.find('waypoint 0', 'waypoint 1').reverse();
    const cost = sum(pairs(nodes, (from, to) => getLinkCost(from.id, to.id)));
    for (const link of queryLinks) oracleGraph.removeLink(link);
    return nodes.length > 0 ? cost : Infinity;
  };
}
