import { setImmediate } from 'node:timers/promises';

import FlatQueue from 'flatqueue';

import {
  getArcEndVertex,
  getForwardArc,
  getReverseArc,
  getVertexCount,
  type RoutingGraph,
} from './graph';
import { createHeuristic } from './landmarks';
import { computeSpanCost, getArcSpan, type EdgeLocation, type Span } from './span';

/** Bounds the time between two turns of the event loop to a few milliseconds. */
const VERTICES_PER_TIME_SLICE = 10_000;

export interface PathQuery {
  start: EdgeLocation;
  end: EdgeLocation;
  /** Multiplies the cost of a span by at least 1; `Infinity` excludes the span. */
  getPenalty(span: Span): number;
  signal?: AbortSignal;
}

export interface Path {
  spans: Span[];
  cost: number;
}

function getEdgeArcs({ edge }: EdgeLocation): number[] {
  return [getForwardArc(edge), getReverseArc(getForwardArc(edge))];
}

/** A* search. An instance reuses its arrays, so it runs one query at a time. */
export class PathSearch {
  private readonly costs: Float64Array;
  /** The arc by which a vertex was reached; its bitwise complement for the first, partial arc. */
  private readonly incomingArcs: Int32Array;
  private readonly isSettled: Uint8Array;
  private readonly queue = new FlatQueue<number>();
  private reachedVertices: number[] = [];

  constructor(private readonly graph: RoutingGraph) {
    const vertexCount = getVertexCount(graph);
    this.costs = new Float64Array(vertexCount).fill(Infinity);
    this.incomingArcs = new Int32Array(vertexCount);
    this.isSettled = new Uint8Array(vertexCount);
  }

  /** Resolves to the path of least cost, or to `null` when there is none. */
  async findPath({ start, end, getPenalty, signal }: PathQuery): Promise<Path | null> {
    const { graph, costs, isSettled, queue } = this;
    const computeCost = (span: Span): number =>
      span.from === span.to ? 0 : computeSpanCost(graph, span) * getPenalty(span);
    const exits = getEdgeArcs(end).map((arc) => {
      const span = { ...getArcSpan(graph, arc), to: end.position };
      return { vertex: graph.arcStartVertices[arc]!, span, cost: computeCost(span) };
    });
    const estimateCost = createHeuristic(graph, exits);

    this.reset();
    for (const arc of getEdgeArcs(start)) {
      const vertex = getArcEndVertex(graph, arc);
      const span = { ...getArcSpan(graph, arc), from: start.position };
      this.relax(vertex, ~arc, computeCost(span), estimateCost(vertex));
    }
    const directSpan = { edge: start.edge, from: start.position, to: end.position };
    let bestCost = start.edge === end.edge ? computeCost(directSpan) : Infinity;
    let bestExit: (typeof exits)[number] | null = null;

    for (let count = 1; (queue.peekValue() ?? Infinity) < bestCost; count++) {
      if (count % VERTICES_PER_TIME_SLICE === 0) await setImmediate(undefined, { signal });
      const vertex = queue.pop()!;
      if (isSettled[vertex]) continue;
      isSettled[vertex] = 1;

      for (const exit of exits) {
        if (exit.vertex === vertex && costs[vertex]! + exit.cost < bestCost) {
          bestCost = costs[vertex]! + exit.cost;
          bestExit = exit;
        }
      }
      this.expand(vertex, getPenalty, estimateCost);
    }

    if (bestCost === Infinity) return null;
    const spans = bestExit
      ? [...this.traceSpans(start, bestExit.vertex), bestExit.span]
      : [directSpan];
    return { spans: spans.filter((span) => span.from !== span.to), cost: bestCost };
  }

  private reset(): void {
    for (const vertex of this.reachedVertices) {
      this.costs[vertex] = Infinity;
      this.isSettled[vertex] = 0;
    }
    this.reachedVertices = [];
    this.queue.clear();
  }

  private expand(
    vertex: number,
    getPenalty: PathQuery['getPenalty'],
    estimateCost: (vertex: number) => number,
  ): void {
    const { costs } = this;
    const { arcOffsets, outgoingArcs, arcStartVertices, arcStartPoints, arcCosts } = this.graph;
    const startCost = costs[vertex]!;
    // The innermost loop. It inlines the arc helpers, as tsx makes each imported call a getter call.
    for (let index = arcOffsets[vertex]!; index < arcOffsets[vertex + 1]!; index++) {
      const arc = outgoingArcs[index]!;
      const endVertex = arcStartVertices[arc ^ 1]!;
      if (startCost + arcCosts[arc]! >= costs[endVertex]!) continue;
      const span = { edge: arc >> 1, from: arcStartPoints[arc]!, to: arcStartPoints[arc ^ 1]! };
      this.relax(
        endVertex,
        arc,
        startCost + arcCosts[arc]! * getPenalty(span),
        estimateCost(endVertex),
      );
    }
  }

  private relax(vertex: number, incomingArc: number, cost: number, remainingCost: number): void {
    if (cost < this.costs[vertex]! && !this.isSettled[vertex]) {
      this.costs[vertex] = cost;
      this.incomingArcs[vertex] = incomingArc;
      this.reachedVertices.push(vertex);
      this.queue.push(vertex, cost + remainingCost);
    }
  }

  private traceSpans(start: EdgeLocation, lastVertex: number): Span[] {
    const spans: Span[] = [];
    let arc = this.incomingArcs[lastVertex]!;
    while (arc >= 0) {
      spans.push(getArcSpan(this.graph, arc));
      arc = this.incomingArcs[this.graph.arcStartVertices[arc]!]!;
    }
    spans.push({ ...getArcSpan(this.graph, ~arc), from: start.position });
    return spans.reverse();
  }
}
