import { sort, sum } from 'd3-array';

import type { RouteReply } from '@core/api/schemas';
import type { Difficulty, Surface } from '@core/models/route';
import { computeGeometryStats } from '@core/route/profile';

import { getEdgeProfile, type RoutingGraph } from './graph';
import { interpolateAt, measureSpan, type Span } from './span';
import { ALPINE_SAC_GRADE, type WayProfile } from './wayProfile';

const SURFACE_NAMES = ['paved', 'gravel', 'path', 'unknown'] as const;

function sumLengthM(
  graph: RoutingGraph,
  spans: readonly Span[],
  isIncluded: (profile: WayProfile) => boolean,
): number {
  return sum(spans, (span) =>
    isIncluded(getEdgeProfile(graph, span.edge)) ? measureSpan(graph, span).lengthM : 0,
  );
}

export function computeDifficulty(graph: RoutingGraph, spans: readonly Span[]): Difficulty {
  return {
    alpineM: Math.ceil(sumLengthM(graph, spans, (way) => way.sacGrade >= ALPINE_SAC_GRADE)),
    viaFerrataM: Math.ceil(sumLengthM(graph, spans, (way) => way.wayClass === 'via_ferrata')),
  };
}

/** Rounds to whole percentages that sum to 100, by the largest remainder method. */
function computeSurface(graph: RoutingGraph, spans: readonly Span[]): Surface {
  const surface: Surface = { paved: 0, gravel: 0, path: 0, unknown: 0 };
  for (const span of spans) {
    surface[getEdgeProfile(graph, span.edge).surface] += measureSpan(graph, span).lengthM;
  }
  const totalM = sum(Object.values(surface));
  for (const name of SURFACE_NAMES) surface[name] *= 100 / totalM;

  const namesByRemainder = sort(SURFACE_NAMES, (name) => -(surface[name] % 1));
  const roundUpCount = 100 - sum(Object.values(surface), Math.floor);
  namesByRemainder.forEach((name, index) => {
    surface[name] = Math.floor(surface[name]) + (index < roundUpCount ? 1 : 0);
  });
  return surface;
}

function buildGeometry(graph: RoutingGraph, spans: readonly Span[]): RouteReply['geometry'] {
  const geometry: RouteReply['geometry'] = [];
  function addPoint(position: number): void {
    const lat = Math.round(interpolateAt(graph.lats, position) * 1e6) / 1e6;
    const lon = Math.round(interpolateAt(graph.lons, position) * 1e6) / 1e6;
    const elevationM = Math.round(interpolateAt(graph.elevationsM, position) * 10) / 10;
    const previous = geometry.at(-1);
    if (previous?.[0] !== lat || previous[1] !== lon) geometry.push([lat, lon, elevationM]);
  }

  for (const { from, to } of spans) {
    addPoint(from);
    if (from < to) {
      for (let point = Math.floor(from) + 1; point < to; point++) addPoint(point);
    } else {
      for (let point = Math.ceil(from) - 1; point > to; point--) addPoint(point);
    }
    addPoint(to);
  }
  return geometry;
}

/** Returns `null` when `spans` have no length. */
export function summarizeRoute(graph: RoutingGraph, spans: readonly Span[]): RouteReply | null {
  const geometry = buildGeometry(graph, spans);
  if (geometry.length < 2) return null;
  // Measured on the rounded geometry, so that the app derives the same figures from it.
  const { distanceM, ascentM, descentM } = computeGeometryStats({
    geometry,
    segmentStartIndices: [0],
  });
  return {
    geometry,
    distanceM,
    ascentM: ascentM ?? 0,
    descentM: descentM ?? 0,
    surface: computeSurface(graph, spans),
    difficulty: computeDifficulty(graph, spans),
  };
}
