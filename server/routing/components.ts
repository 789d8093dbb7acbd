import {
  getArcEdge,
  getOutgoingArcs,
  getVertexCount,
  isViaFerrata,
  type Components,
  type Topology,
} from './graph';
import { forEachIndex } from './timeSlices';

function listVertexEdges(
  topology: Topology,
  vertex: number,
): Record<'walkable' | 'viaFerrata', number[]> {
  const edges = { walkable: [] as number[], viaFerrata: [] as number[] };
  for (const arc of getOutgoingArcs(topology, vertex)) {
    const edge = getArcEdge(arc);
    edges[isViaFerrata(topology, edge) ? 'viaFerrata' : 'walkable'].push(edge);
  }
  return edges;
}

/** Labels the connected components by union-find, ignoring one-way restrictions. */
export async function findComponents(topology: Topology): Promise<Components> {
  const edgeCount = topology.edgeProfiles.length;
  const parents = new Uint32Array(edgeCount).map((_, edge) => edge);
  function findRoot(edge: number): number {
    while (parents[edge] !== edge) {
      parents[edge] = parents[parents[edge]!]!;
      edge = parents[edge]!;
    }
    return edge;
  }
  function joinEdges(edges: number[]): void {
    for (const edge of edges) parents[findRoot(edge)] = findRoot(edges[0]!);
  }

  const contacts: [viaFerrataEdge: number, walkableEdge: number][] = [];
  await forEachIndex(getVertexCount(topology), (vertex) => {
    const { walkable, viaFerrata } = listVertexEdges(topology, vertex);
    joinEdges(walkable);
    joinEdges(viaFerrata);
    if (viaFerrata[0] !== undefined && walkable[0] !== undefined) {
      contacts.push([viaFerrata[0], walkable[0]]);
    }
  });

  const edgeComponents = parents.map((_, edge) => findRoot(edge));
  const componentEdgeCounts = new Uint32Array(edgeCount);
  for (const component of edgeComponents) componentEdgeCounts[component]! += 1;

  const viaFerrataNeighbors = new Map<number, Set<number>>();
  for (const [viaFerrataEdge, walkableEdge] of contacts) {
    const component = findRoot(viaFerrataEdge);
    const neighbors = viaFerrataNeighbors.get(component) ?? new Set();
    viaFerrataNeighbors.set(component, neighbors.add(findRoot(walkableEdge)));
  }
  return { edgeComponents, componentEdgeCounts, viaFerrataNeighbors };
}
