import { sum } from 'd3-array';
import FlatQueue from 'flatqueue';

import {
  getArcEdge,
  getArcEndVertex,
  getEdgeProfile,
  getForwardArc,
  getOutgoingArcs,
  getReverseArc,
  type Topology,
} from './graph';
import { getArcSpan, measureSpan } from './span';

/** A vertex where a bridge or tunnel meets the ground, as seen from a vertex on that structure. */
interface Anchor {
  vertex: number;
  elevationM: number;
  distanceM: number;
}

const MAX_ANCHOR_COUNT = 2;

function isStructureArc(topology: Topology, arc: number): boolean {
  return getEdgeProfile(topology, getArcEdge(arc)).structure !== 'none';
}

/**
 * Returns each structure vertex's nearest anchors along the structure. One tunnel is often mapped
 * as several ways, whose shared vertices lie far below the terrain.
 */
function findAnchors(topology: Topology, structureEdges: number[]): Map<number, Anchor[]> {
  const anchorsByVertex = new Map<number, Anchor[]>();
  const groundVertices = new Set<number>();
  const queue = new FlatQueue<{ vertex: number; anchor: Anchor }>();

  for (const arc of structureEdges.map(getForwardArc).flatMap((id) => [id, getReverseArc(id)])) {
    const vertex = topology.arcStartVertices[arc]!;
    if (getOutgoingArcs(topology, vertex).every((id) => isStructureArc(topology, id))) continue;
    groundVertices.add(vertex);
    const elevationM = topology.elevationsM[topology.arcStartPoints[arc]!]!;
    queue.push({ vertex, anchor: { vertex, elevationM, distanceM: 0 } }, 0);
  }

  for (let item = queue.pop(); item !== undefined; item = queue.pop()) {
    const { vertex, anchor } = item;
    const anchors = anchorsByVertex.get(vertex) ?? [];
    const isDuplicate = anchors.some((other) => other.vertex === anchor.vertex);
    if (isDuplicate || anchors.length === MAX_ANCHOR_COUNT) continue;
    anchorsByVertex.set(vertex, [...anchors, anchor]);

    for (const arc of getOutgoingArcs(topology, vertex)) {
      const endVertex = getArcEndVertex(topology, arc);
      if (!isStructureArc(topology, arc) || groundVertices.has(endVertex)) continue;
      const distanceM = anchor.distanceM + measureSpan(topology, getArcSpan(topology, arc)).lengthM;
      queue.push({ vertex: endVertex, anchor: { ...anchor, distanceM } }, distanceM);
    }
  }
  return anchorsByVertex;
}

/** Inverse distance weighting, which is linear interpolation between two anchors. */
function interpolateAnchors(anchors: Anchor[]): number {
  const getWeight = (anchor: Anchor): number => 1 / Math.max(anchor.distanceM, 0.001);
  return sum(anchors, (anchor) => anchor.elevationM * getWeight(anchor)) / sum(anchors, getWeight);
}

/** Overwrites the terrain elevations of bridges and tunnels with an even grade between their ends. */
export function levelStructures(topology: Topology): void {
  const { elevationsM, segmentLengthsM, arcStartPoints, arcStartVertices } = topology;
  const structureEdges: number[] = [];
  topology.edgeProfiles.forEach((profile, edge) => {
    if (profile.structure !== 'none') structureEdges.push(edge);
  });
  const anchorsByVertex = findAnchors(topology, structureEdges);

  function getArcStartElevationM(arc: number): number {
    const anchors = anchorsByVertex.get(arcStartVertices[arc]!);
    return anchors ? interpolateAnchors(anchors) : elevationsM[arcStartPoints[arc]!]!;
  }

  for (const arc of structureEdges.map(getForwardArc)) {
    const span = getArcSpan(topology, arc);
    const startElevationM = getArcStartElevationM(arc);
    const riseM = getArcStartElevationM(getReverseArc(arc)) - startElevationM;
    const { lengthM } = measureSpan(topology, span);
    let distanceM = 0;
    for (let point = span.from; point <= span.to; point++) {
      elevationsM[point] = startElevationM + (lengthM > 0 ? (riseM * distanceM) / lengthM : 0);
      distanceM += segmentLengthsM[point]!;
    }
  }
}
