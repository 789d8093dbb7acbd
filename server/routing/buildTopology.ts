import { bisectLeft } from 'd3-array';

import { computeDistanceM } from '@core/geo/distance';

import type { Topology } from './graph';
import { findJunctionNodeIds } from './junctions';
import { forEachIndex } from './timeSlices';
import type { WayProfile } from './wayProfile';
import { BARRIER_NODE_ID, type WayTable } from './wayTable';

async function computeSegmentLengthsM(ways: WayTable): Promise<Float32Array> {
  const { lats, lons, pointOffsets } = ways;
  const lengthsM = new Float32Array(lats.length);
  await forEachIndex(ways.profiles.length, (way) => {
    for (let point = pointOffsets[way]!; point < pointOffsets[way + 1]! - 1; point++) {
      lengthsM[point] = computeDistanceM(
        { lat: lats[point]!, lon: lons[point]! },
        { lat: lats[point + 1]!, lon: lons[point + 1]! },
      );
    }
  });
  return lengthsM;
}

/** Groups the arcs by their start vertex, with a counting sort. */
function buildAdjacency(
  arcStartVertices: readonly number[],
  vertexCount: number,
): Pick<Topology, 'arcOffsets' | 'outgoingArcs'> {
  const arcOffsets = new Uint32Array(vertexCount + 1);
  for (const vertex of arcStartVertices) arcOffsets[vertex + 1]! += 1;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    arcOffsets[vertex + 1]! += arcOffsets[vertex]!;
  }
  const nextOffsets = arcOffsets.slice();
  const outgoingArcs = new Uint32Array(arcStartVertices.length);
  arcStartVertices.forEach((vertex, arc) => {
    outgoingArcs[nextOffsets[vertex]!++] = arc;
  });
  return { arcOffsets, outgoingArcs };
}

/** Splits the ways into edges at junctions and barriers. */
export async function buildTopology(ways: WayTable): Promise<Topology> {
  const { nodeIds, pointOffsets } = ways;
  const junctionNodeIds = await findJunctionNodeIds(nodeIds);
  let vertexCount = junctionNodeIds.length;

  function findJunctionVertex(point: number): number | null {
    const vertex = bisectLeft(junctionNodeIds, nodeIds[point]!);
    return junctionNodeIds[vertex] === nodeIds[point] ? vertex : null;
  }

  const edgeProfiles: WayProfile[] = [];
  const arcStartPoints: number[] = [];
  const arcStartVertices: number[] = [];
  function addArc(startPoint: number): void {
    arcStartPoints.push(startPoint);
    // Each side of a barrier gets a vertex of its own, which disconnects them.
    arcStartVertices.push(findJunctionVertex(startPoint) ?? vertexCount++);
  }

  await forEachIndex(ways.profiles.length, (way) => {
    const lastPoint = pointOffsets[way + 1]! - 1;
    let edgeStartPoint = pointOffsets[way]!;
    for (let point = edgeStartPoint + 1; point <= lastPoint; point++) {
      const isBarrier = nodeIds[point] === BARRIER_NODE_ID;
      if (point === lastPoint || isBarrier || findJunctionVertex(point) !== null) {
        edgeProfiles.push(ways.profiles[way]!);
        addArc(edgeStartPoint);
        addArc(point);
        edgeStartPoint = point;
      }
    }
  });

  return {
    lats: ways.lats,
    lons: ways.lons,
    elevationsM: ways.elevationsM,
    segmentLengthsM: await computeSegmentLengthsM(ways),
    edgeProfiles,
    arcStartPoints: new Uint32Array(arcStartPoints),
    arcStartVertices: new Uint32Array(arcStartVertices),
    ...buildAdjacency(arcStartVertices, vertexCount),
  };
}
