import Flatbush from 'flatbush';

import { buildTopology } from './buildTopology';
import { findComponents } from './components';
import { getForwardArc, type RoutingGraph, type Topology } from './graph';
import { computeSpanCost, getArcSpan } from './span';
import { levelStructures } from './structureElevations';
import type { WayTable } from './wayTable';

function buildEdgeIndex(topology: Topology): Flatbush {
  const index = new Flatbush(topology.edgeProfiles.length);
  topology.edgeProfiles.forEach((_, edge) => {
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

/** `ways` must hold at least one way. The graph takes over its point arrays. */
export function buildGraph(ways: WayTable): RoutingGraph {
  const topology = buildTopology(ways);
  levelStructures(topology);
  return {
    ...topology,
    ...findComponents(topology),
    arcCosts: new Float64Array(topology.arcStartPoints.length).map((_, arc) =>
      computeSpanCost(topology, getArcSpan(topology, arc)),
    ),
    edgeIndex: buildEdgeIndex(topology),
  };
}
