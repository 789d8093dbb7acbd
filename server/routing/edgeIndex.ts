import Flatbush from 'flatbush';

import type { Bbox } from '@core/models/geo';

import { getForwardArc, type RoutingGraph, type Topology } from './graph';
import { getArcSpan } from './span';
import { forEachIndex } from './timeSlices';

/** Flatbush sorts its boxes without yielding, which takes about 50 ms for this many. */
const EDGES_PER_SHARD = 100_000;

function computeEdgeBbox(topology: Topology, edge: number): Bbox {
  const { from, to } = getArcSpan(topology, getForwardArc(edge));
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let point = from; point <= to; point++) {
    west = Math.min(west, topology.lons[point]!);
    east = Math.max(east, topology.lons[point]!);
    south = Math.min(south, topology.lats[point]!);
    north = Math.max(north, topology.lats[point]!);
  }
  return [west, south, east, north];
}

export async function buildEdgeIndexShards(topology: Topology): Promise<Flatbush[]> {
  const edgeCount = topology.edgeProfiles.length;
  const shards: Flatbush[] = [];
  for (let firstEdge = 0; firstEdge < edgeCount; firstEdge += EDGES_PER_SHARD) {
    const shard = new Flatbush(Math.min(EDGES_PER_SHARD, edgeCount - firstEdge));
    await forEachIndex(shard.numItems, (index) => {
      shard.add(...computeEdgeBbox(topology, firstEdge + index));
    });
    shard.finish();
    shards.push(shard);
  }
  return shards;
}

/** Returns the edges whose bounding boxes intersect `bbox`. */
export function findEdgesInBbox(graph: RoutingGraph, bbox: Bbox): number[] {
  return graph.edgeIndexShards.flatMap((shard, shardIndex) =>
    shard.search(...bbox).map((index) => shardIndex * EDGES_PER_SHARD + index),
  );
}
