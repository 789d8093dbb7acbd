import Flatbush from 'flatbush';

import { buildTopology } from './buildTopology';
import { findComponents } from './components';
import { getForwardArc, type RoutingGraph, type Topology } from './graph';
import { computeLandmarkCosts } from './landmarks';
import { computeSpanCost, getArcSpan } from './span';
import { levelStructures } from './structureElevations';
import { forEachIndex } from './timeSlices';
import type { WayTable } from './wayTable';

async function buildEdgeIndex(topology: Topology): Promise<Flatbush> {
  const index = new Flatbush(topology.edgeProfiles.length);
  await forEachIndex(topology.edgeProfiles.length, (edge) => {
    const { from, to } = getArcSpan(topology, getForwardArc(edge));
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let point = from; point <= to; point++) {
      west = Math.min(west, topology.lons[point]!);
      east = Math.max(east, topology.lons[point]!);
      south = Math.min(south, topology.lats[point]!);
      north = Math.max(north, topology.lats[point]!);
    }
    index.add(west, south, east, north);
  });
  index.finish();
  return index;
}

async function computeArcCosts(topology: Topology): Promise<Float64Array> {
  const arcCosts = new Float64Array(topology.arcStartPoints.length);
  await forEachIndex(arcCosts.length, (arc) => {
    arcCosts[arc] = computeSpanCost(topology, getArcSpan(topology, arc));
  });
  return arcCosts;
}

/** `ways` must hold at least one way. The graph takes over its point arrays. */
export async function buildGraph(ways: WayTable): Promise<RoutingGraph> {
  const topology = await buildTopology(ways);
  levelStructures(topology);
  const graph = {
    ...topology,
    ...(await findComponents(topology)),
    arcCosts: await computeArcCosts(topology),
    edgeIndex: await buildEdgeIndex(topology),
  };
  return { ...graph, landmarkCosts: await computeLandmarkCosts(graph) };
}
