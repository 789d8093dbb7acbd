import {
  getArcEdge,
  getArcEndVertex,
  getForwardArc,
  getOutgoingArcs,
  isViaFerrata,
  type Components,
  type Topology,
} from './graph';

const UNLABELED = -1;

function forEachAdjacentEdge(
  topology: Topology,
  edge: number,
  visit: (adjacentEdge: number) => void,
): void {
  const arc = getForwardArc(edge);
  for (const vertex of [topology.arcStartVertices[arc]!, getArcEndVertex(topology, arc)]) {
    for (const outgoingArc of getOutgoingArcs(topology, vertex)) visit(getArcEdge(outgoingArc));
  }
}

/** Labels the connected components, ignoring one-way restrictions. */
export function findComponents(topology: Topology): Components {
  const edgeCount = topology.edgeProfiles.length;
  const edgeComponents = new Int32Array(edgeCount).fill(UNLABELED);
  const componentEdgeCounts: number[] = [];

  for (let seedEdge = 0; seedEdge < edgeCount; seedEdge++) {
    if (edgeComponents[seedEdge] !== UNLABELED) continue;
    const component = componentEdgeCounts.length;
    const isSeedViaFerrata = isViaFerrata(topology, seedEdge);
    const memberEdges = [seedEdge];
    edgeComponents[seedEdge] = component;
    // Breadth-first search: the iterator also visits the edges that the loop appends.
    for (const edge of memberEdges) {
      forEachAdjacentEdge(topology, edge, (adjacentEdge) => {
        if (edgeComponents[adjacentEdge] !== UNLABELED) return;
        if (isViaFerrata(topology, adjacentEdge) !== isSeedViaFerrata) return;
        edgeComponents[adjacentEdge] = component;
        memberEdges.push(adjacentEdge);
      });
    }
    componentEdgeCounts.push(memberEdges.length);
  }

  const viaFerrataNeighbors = new Map<number, Set<number>>();
  edgeComponents.forEach((component, edge) => {
    if (!isViaFerrata(topology, edge)) return;
    const neighbors = viaFerrataNeighbors.get(component) ?? new Set();
    forEachAdjacentEdge(topology, edge, (adjacentEdge) => {
      if (!isViaFerrata(topology, adjacentEdge)) neighbors.add(edgeComponents[adjacentEdge]!);
    });
    viaFerrataNeighbors.set(component, neighbors);
  });

  return { edgeComponents, componentEdgeCounts, viaFerrataNeighbors };
}
