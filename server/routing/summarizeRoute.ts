import { sort, sum } from 'd3-array';

import type { RouteReply } from '@core/api/schemas';
import type { Difficulty, Surface } from '@core/models/route';
import { computeGeometryStats } from '@core/route/profile';

import { getEdgeProfile, type RoutingGraph } from './graph';
import { measureSpan, type Span } from './span';
import { ALPINE_SAC_GRADE, type WayProfile } from './wayProfile';

const SURFACE_NAMES = ['paved', 'gravel', 'path', 'unknown'] as const;

interface Section {
  profile: WayProfile;
  lengthM: number;
}

export function listSections(graph: RoutingGraph, spans: readonly Span[]): Section[] {
  return spans.map((span) => ({
    profile: getEdgeProfile(graph, span.edge),
    lengthM: measureSpan(graph, span).lengthM,
  }));
}

export function computeDifficulty(sections: Section[]): Difficulty {
  const sumLengthM = (isIncluded: (profile: WayProfile) => boolean): number =>
    Math.ceil(sum(sections, ({ profile, lengthM }) => (isIncluded(profile) ? lengthM : 0)));
  return {
    alpineM: sumLengthM((profile) => profile.sacGrade >= ALPINE_SAC_GRADE),
    viaFerrataM: sumLengthM((profile) => profile.wayClass === 'via_ferrata'),
  };
}

/** Rounds to whole percentages that sum to 100, by the largest remainder method. */
function computeSurface(sections: Section[]): Surface {
  const surface: Surface = { paved: 0, gravel: 0, path: 0, unknown: 0 };
  for (const { profile, lengthM } of sections) surface[profile.surface] += lengthM;
  const totalM = sum(Object.values(surface));
  for (const name of SURFACE_NAMES) surface[name] *= 100 / totalM;

  const namesByRemainder = sort(SURFACE_NAMES, (name) => -(surface[name] % 1));
  const roundUpCount = 100 - sum(Object.values(surface), Math.floor);
  namesByRemainder.forEach((name, index) => {
    surface[name] = Math.floor(surface[name]) + (index < roundUpCount ? 1 : 0);
  });
  return surface;
}

/** Reads a column of point values at a fractional point id. */
function interpolateAt(values: Float32Array | Float64Array, position: number): number {
  const point = Math.floor(position);
  const value = values[point]!;
  return point === position ? value : value + (position - point) * (values[point + 1]! - value);
}

function buildGeometry(graph: RoutingGraph, spans: readonly Span[]): RouteReply['geometry'] {
  const { lats, lons, elevationsM } = graph;
  const geometry: RouteReply['geometry'] = [];
  let [previousLat, previousLon] = [NaN, NaN];
  function addPoint(position: number): void {
    const lat = Math.round(interpolateAt(lats, position) * 1e6) / 1e6;
    const lon = Math.round(interpolateAt(lons, position) * 1e6) / 1e6;
    if (lat === previousLat && lon === previousLon) return;
    geometry.push([lat, lon, Math.round(interpolateAt(elevationsM, position) * 10) / 10]);
    previousLat = lat;
    previousLon = lon;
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
  const sections = listSections(graph, spans);
  return {
    geometry,
    distanceM,
    ascentM: ascentM ?? 0,
    descentM: descentM ?? 0,
    surface: computeSurface(sections),
    difficulty: computeDifficulty(sections),
  };
}
