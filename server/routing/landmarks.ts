import { max, min, range } from 'd3-array';
import FlatQueue from 'flatqueue';

import { getVertexCount, type RoutingGraph } from './graph';
import { forEachIndex } from './timeSlices';

/*
 * The A* heuristic (ALT). With the cost from a landmark L to every vertex, the triangle inequality
 * gives cost(v, target) >= cost(L, target) - cost(L, v), and likewise with the costs to L. In
 * mountains those bounds are far tighter than the straight line, which ignores ridges and valleys.
 */

/** One for each compass direction. */
const LANDMARK_COUNT = 4;
/** A vertex has a cost from each landmark, and a negated cost to it. */
const POTENTIAL_COUNT = 2 * LANDMARK_COUNT;
/** Smaller components are searched quickly without landmarks. */
const MIN_COMPONENT_EDGE_COUNT = 1_000;
/** Arc costs are rounded down to whole units, so the bounds are exact in 32 bits. */
const UNITS_PER_COST = 16;
const UNREACHED_UNITS = 2 ** 31 - 1;

type GraphWithoutLandmarks = Omit<RoutingGraph, 'landmarkCosts'>;

/** Returns, for each large component, its outermost vertex in the direction of `angleRad`. */
async function findOutermostVertices(
  graph: GraphWithoutLandmarks,
  angleRad: number,
): Promise<number[]> {
  const { lats, lons, edgeComponents, componentEdgeCounts } = graph;
  const minEdgeCount = Math.min(MIN_COMPONENT_EDGE_COUNT, max(componentEdgeCounts) ?? 0);
  const [east, north] = [Math.cos(angleRad), Math.sin(angleRad)];
  const outermostByComponent = new Map<number, { vertex: number; extent: number }>();
  await forEachIndex(edgeComponents.length, (edge) => {
    const component = edgeComponents[edge]!;
    if (componentEdgeCounts[component]! < minEdgeCount) return;
    const point = graph.arcStartPoints[2 * edge]!;
    const extent = east * lons[point]! + north * lats[point]!;
    if (extent > (outermostByComponent.get(component)?.extent ?? -Infinity)) {
      outermostByComponent.set(component, { vertex: graph.arcStartVertices[2 * edge]!, extent });
    }
  });
  return [...outermostByComponent.values()].map(({ vertex }) => vertex);
}

/** Dijkstra's algorithm. Returns each vertex's cost from or to the nearest of `sources`, in units. */
async function computeCostUnits(
  graph: GraphWithoutLandmarks,
  sources: number[],
  direction: 'from' | 'to',
): Promise<Int32Array> {
  const { arcOffsets, outgoingArcs, arcStartVertices, arcCosts } = graph;
  const units = new Int32Array(getVertexCount(graph)).fill(UNREACHED_UNITS);
  const queue = new FlatQueue<number>();
  for (const vertex of sources) {
    units[vertex] = 0;
    queue.push(vertex, 0);
  }
  // Each arc adds one queue entry at most.
  await forEachIndex(sources.length + outgoingArcs.length, () => {
    const queuedUnits = queue.peekValue();
    const vertex = queue.pop();
    if (vertex === undefined || queuedUnits !== units[vertex]) return;
    for (let index = arcOffsets[vertex]!; index < arcOffsets[vertex + 1]!; index++) {
      const arc = outgoingArcs[index]!;
      const endVertex = arcStartVertices[arc ^ 1]!;
      const endUnits =
        units[vertex]! +
        Math.floor(arcCosts[direction === 'from' ? arc : arc ^ 1]! * UNITS_PER_COST);
      if (endUnits < units[endVertex]!) {
        units[endVertex] = endUnits;
        queue.push(endVertex, endUnits);
      }
    }
  });
  return units;
}

export async function computeLandmarkCosts(graph: GraphWithoutLandmarks): Promise<Int32Array> {
  const landmarkCosts = new Int32Array(getVertexCount(graph) * POTENTIAL_COUNT);
  for (const landmark of range(LANDMARK_COUNT)) {
    const sources = await findOutermostVertices(graph, (2 * Math.PI * landmark) / LANDMARK_COUNT);
    const unitsFrom = await computeCostUnits(graph, sources, 'from');
    const unitsTo = await computeCostUnits(graph, sources, 'to');
    unitsFrom.forEach((units, vertex) => {
      landmarkCosts[vertex * POTENTIAL_COUNT + 2 * landmark] = units;
      landmarkCosts[vertex * POTENTIAL_COUNT + 2 * landmark + 1] = -unitsTo[vertex]!;
    });
  }
  return landmarkCosts;
}

/** Returns a consistent lower bound of the cost to a target that is reached through `exits`. */
export function createHeuristic(
  { landmarkCosts }: RoutingGraph,
  exits: readonly { vertex: number; cost: number }[],
): (vertex: number) => number {
  const targetUnits = Float64Array.from(
    range(POTENTIAL_COUNT),
    (index) =>
      min(
        exits,
        ({ vertex, cost }) =>
          landmarkCosts[vertex * POTENTIAL_COUNT + index]! + cost * UNITS_PER_COST,
      ) ?? 0,
  );
  return (vertex) => {
    let boundUnits = 0;
    for (let index = 0; index < POTENTIAL_COUNT; index++) {
      const units = targetUnits[index]! - landmarkCosts[vertex * POTENTIAL_COUNT + index]!;
      if (units > boundUnits) boundUnits = units;
    }
    return boundUnits / UNITS_PER_COST;
  };
}
