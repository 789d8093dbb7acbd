import { group, max, sum } from 'd3-array';

import { getEdgeProfile, type RoutingGraph } from './graph';
import type { Path, PathQuery } from './pathSearch';
import { measureSpan, type Span } from './span';
import { computeDifficulty, listSections } from './summarizeRoute';

const MAX_TIME_RATIO = 1.25;
/** Tried in order. A lower penalty gives a shorter return that repeats more of the outbound path. */
const REPEAT_PENALTIES = [4, 2, 1.4];

/** Returns a function that gives the share of a span, from 0 to 1, that `outbound` covers. */
function createOverlapLookup(outbound: readonly Span[]): (span: Span) => number {
  const spansByEdge = group(outbound, (span) => span.edge);
  return ({ edge, from, to }) => {
    const overlap = sum(spansByEdge.get(edge) ?? [], (other) => {
      const lower = Math.max(Math.min(from, to), Math.min(other.from, other.to));
      const upper = Math.min(Math.max(from, to), Math.max(other.from, other.to));
      return Math.max(0, upper - lower);
    });
    return Math.min(1, overlap / Math.abs(to - from));
  };
}

/**
 * Returns a path back that avoids `outbound`, if one takes at most 25% longer than `direct` and is
 * no harder. Returns `direct` otherwise.
 */
export async function chooseReturnPath(
  graph: RoutingGraph,
  outbound: readonly Span[],
  direct: Path,
  findReturnPath: (getPenalty: PathQuery['getPenalty']) => Promise<Path | null>,
): Promise<Path> {
  const getOverlap = createOverlapLookup(outbound);
  if (!direct.spans.some((span) => getOverlap(span) > 0)) return direct;

  const getSacGrade = (span: Span): number => getEdgeProfile(graph, span.edge).sacGrade;
  const computeTimeS = (path: Path): number =>
    sum(path.spans, (span) => measureSpan(graph, span).timeS);
  const maxSacGrade = max(direct.spans, getSacGrade) ?? 1;
  const maxTimeS = MAX_TIME_RATIO * computeTimeS(direct);
  const maxDifficulty = computeDifficulty(listSections(graph, direct.spans));

  for (const repeatPenalty of REPEAT_PENALTIES) {
    const alternative = await findReturnPath((span) =>
      getSacGrade(span) > maxSacGrade ? Infinity : 1 + (repeatPenalty - 1) * getOverlap(span),
    );
    if (alternative === null || computeTimeS(alternative) > maxTimeS) continue;
    const { alpineM, viaFerrataM } = computeDifficulty(listSections(graph, alternative.spans));
    if (alpineM <= maxDifficulty.alpineM && viaFerrataM <= maxDifficulty.viaFerrataM) {
      return alternative;
    }
  }
  return direct;
}
