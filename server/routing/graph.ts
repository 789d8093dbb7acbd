import type Flatbush from 'flatbush';

import type { WayProfile } from './wayProfile';

/**
 * Columns of typed arrays, indexed by these ids:
 *
 * - point: a position on a way. A segment joins point `i` to point `i + 1`.
 * - vertex: a junction or the end of a way.
 * - edge: the points of one way between two vertices.
 * - arc: an edge in one direction; `2 * edge` is forward and `2 * edge + 1` is backward.
 *
 * Every stored id is in range by construction, so lookups use non-null assertions.
 */
export interface Topology {
  lats: Float64Array;
  lons: Float64Array;
  elevationsM: Float32Array;
  segmentLengthsM: Float32Array;
  edgeProfiles: WayProfile[];
  /** The point and the vertex at which each arc starts. An arc ends where its reverse starts. */
  arcStartPoints: Uint32Array;
  arcStartVertices: Uint32Array;
  /** The arcs that leave vertex `i` are `outgoingArcs` from `arcOffsets[i]` up to the next offset. */
  arcOffsets: Uint32Array;
  outgoingArcs: Uint32Array;
}

export interface Components {
  /** Connected component of each edge, named by one of its edges. A via ferrata forms its own. */
  edgeComponents: Uint32Array;
  componentEdgeCounts: Uint32Array;
  /** For the component of each via ferrata, the other components that it touches. */
  viaFerrataNeighbors: Map<number, Set<number>>;
}

export interface RoutingGraph extends Topology, Components {
  /** `Infinity` against a one-way restriction. */
  arcCosts: Float64Array;
  /** Bounding boxes of the edges, in longitude and latitude. See edgeIndex.ts. */
  edgeIndexShards: Flatbush[];
  /** For each vertex, its costs from and to each landmark. See landmarks.ts. */
  landmarkCosts: Int32Array;
}

export function getVertexCount(topology: Topology): number {
  return topology.arcOffsets.length - 1;
}

export function getOutgoingArcs(topology: Topology, vertex: number): Uint32Array {
  const { outgoingArcs, arcOffsets } = topology;
  return outgoingArcs.subarray(arcOffsets[vertex], arcOffsets[vertex + 1]);
}

export function getForwardArc(edge: number): number {
  return 2 * edge;
}

export function getReverseArc(arc: number): number {
  return arc ^ 1;
}

export function getArcEdge(arc: number): number {
  return arc >> 1;
}

export function getArcEndVertex(topology: Topology, arc: number): number {
  return topology.arcStartVertices[getReverseArc(arc)]!;
}

export function getEdgeProfile(topology: Topology, edge: number): WayProfile {
  return topology.edgeProfiles[edge]!;
}

export function isViaFerrata(topology: Topology, edge: number): boolean {
  return getEdgeProfile(topology, edge).wayClass === 'via_ferrata';
}
