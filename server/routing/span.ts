import { computeCostFactor, computeWalkingTimeS } from './cost';
import { getArcEdge, getEdgeProfile, getReverseArc, type Topology } from './graph';

/** A place on an edge. `position` is a fractional point id: 7.5 is midway from point 7 to 8. */
export interface EdgeLocation {
  edge: number;
  position: number;
}

/** A part of an edge, walked from one fractional point id to another in either direction. */
export interface Span {
  edge: number;
  from: number;
  to: number;
}

export function getArcSpan({ arcStartPoints }: Topology, arc: number): Span {
  return {
    edge: getArcEdge(arc),
    from: arcStartPoints[arc]!,
    to: arcStartPoints[getReverseArc(arc)]!,
  };
}

interface SpanMeasurements {
  lengthM: number;
  timeS: number;
  /** Net elevation change, negative downhill. */
  riseM: number;
}

export function measureSpan(topology: Topology, span: Span): SpanMeasurements {
  const { segmentLengthsM, elevationsM } = topology;
  const lower = Math.min(span.from, span.to);
  const upper = Math.max(span.from, span.to);
  const directionSign = Math.sign(span.to - span.from);
  let lengthM = 0;
  let timeS = 0;
  let riseM = 0;
  for (let point = Math.floor(lower); point < upper; point++) {
    const fraction = Math.min(upper, point + 1) - Math.max(lower, point);
    const segmentLengthM = segmentLengthsM[point]!;
    const segmentRiseM = directionSign * (elevationsM[point + 1]! - elevationsM[point]!);
    lengthM += fraction * segmentLengthM;
    timeS += fraction * computeWalkingTimeS(segmentLengthM, segmentRiseM);
    riseM += fraction * segmentRiseM;
  }
  return { lengthM, timeS, riseM };
}

export function computeSpanCost(topology: Topology, span: Span): number {
  if (span.from === span.to) return 0;
  const { timeS, riseM } = measureSpan(topology, span);
  return timeS * computeCostFactor(getEdgeProfile(topology, span.edge), span.to > span.from, riseM);
}
