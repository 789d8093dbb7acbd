import { buildTopology } from './buildTopology';
import { findComponents } from './components';
import { buildEdgeIndexShards } from './edgeIndex';
import type { RoutingGraph, Topology } from './graph';
import { computeLandmarkCosts } from './landmarks';
import { computeSpanCost, getArcSpan } from './span';
import { levelStructures } from './structureElevations';
import { forEachIndex } from './timeSlices';
import type { WayTable } from './wayTable';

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
    edgeIndexShards: await buildEdgeIndexShards(topology),
  };
  return { ...graph, landmarkCosts: await computeLandmarkCosts(graph) };
}
