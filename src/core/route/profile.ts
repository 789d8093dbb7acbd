import { bisectRight } from 'd3-array';

import { computeCumulativeClimb, type CumulativeClimb } from '../elevation/ascent';
import { interpolateElevations } from '../elevation/interpolation';
import { createRuler } from '../geo/distance';
import type { RouteShape } from '../models/route';
import { cacheByIdentity } from './cacheByIdentity';

/** Within this latitude difference, one ruler is accurate to about 0.01%. */
const RULER_RANGE_DEG = 0.005;

/**
 * Cumulative values for each point of a shape. A position on the route is given as `alongM`:
 * metres from the start, with the straight lines across gaps included.
 */
export interface RouteProfile {
  shape: RouteShape;
  /** `alongM` of the last point. */
  lengthM: number;
  alongM: Float64Array;
  /** The part of `alongM` that crosses gaps. */
  gapsM: Float64Array;
  /** `null` when no point has an elevation. */
  elevation: (CumulativeClimb & { elevationsM: Float64Array }) | null;
}

/** The figures of a route, or of a part of it, in the direction of travel. */
export interface Section {
  /** Excludes gaps. */
  distanceM: number;
  /** Straight-line length of the gaps. It counts in every time, and in no displayed distance. */
  gapM: number;
  /** `null` when no point has an elevation. */
  ascentM: number | null;
  descentM: number | null;
}

function computeRouteProfile(shape: RouteShape): RouteProfile {
  const { geometry } = shape;
  const segmentStartIndices = new Set(shape.segmentStartIndices);
  const alongM = new Float64Array(geometry.length);
  const gapsM = new Float64Array(geometry.length);
  let lengthM = 0;
  let gapM = 0;
  let rulerLat = 0;
  let ruler = createRuler(rulerLat);

  geometry.forEach((point, index) => {
    const previous = geometry[index - 1] ?? point;
    const middleLat = (previous[0] + point[0]) / 2;
    if (Math.abs(middleLat - rulerLat) > RULER_RANGE_DEG) {
      rulerLat = middleLat;
      ruler = createRuler(rulerLat);
    }
    const edgeM = ruler.distance([previous[1], previous[0]], [point[1], point[0]]);
    lengthM += edgeM;
    if (segmentStartIndices.has(index)) gapM += edgeM;
    alongM[index] = lengthM;
    gapsM[index] = gapM;
  });

  const elevationsM = interpolateElevations(geometry, alongM);
  const elevation = elevationsM && { elevationsM, ...computeCumulativeClimb(elevationsM) };
  return { shape, lengthM, alongM, gapsM, elevation };
}

/** The result is cached by the identity of `shape`, which must not be mutated afterwards. */
export const getRouteProfile = cacheByIdentity(computeRouteProfile);

/** A position between the points `index` and `index + 1`. */
export interface EdgePosition {
  index: number;
  fraction: number;
}

/** `alongM` is clamped to the route. */
export function findEdgePosition(profile: RouteProfile, alongM: number): EdgePosition {
  const index = Math.max(0, bisectRight(profile.alongM, alongM) - 1);
  const startM = profile.alongM[index] ?? 0;
  const edgeM = (profile.alongM[index + 1] ?? startM) - startM;
  return { index, fraction: edgeM > 0 ? Math.max(0, alongM - startM) / edgeM : 0 };
}

export function interpolateValue(values: Float64Array, { index, fraction }: EdgePosition): number {
  const startValue = values[index] ?? 0;
  return startValue + ((values[index + 1] ?? startValue) - startValue) * fraction;
}

/** Measures the way from `fromM` to `toM`. When `toM` is smaller, ascent and descent swap. */
export function measureSection(profile: RouteProfile, fromM: number, toM: number): Section {
  // Several points can share alongM 0, and their elevation changes belong to the route.
  const locate = (alongM: number): EdgePosition =>
    alongM <= 0 && profile.lengthM > 0
      ? { index: 0, fraction: 0 }
      : findEdgePosition(profile, alongM);
  const from = locate(fromM);
  const to = locate(toM);
  const measure = (values: Float64Array): number =>
    Math.abs(interpolateValue(values, to) - interpolateValue(values, from));

  const gapM = measure(profile.gapsM);
  const distanceM = Math.max(0, measure(profile.alongM) - gapM);
  if (!profile.elevation) return { distanceM, gapM, ascentM: null, descentM: null };
  const upM = measure(profile.elevation.ascentsM);
  const downM = measure(profile.elevation.descentsM);
  return toM >= fromM
    ? { distanceM, gapM, ascentM: upM, descentM: downM }
    : { distanceM, gapM, ascentM: downM, descentM: upM };
}

/** Returns the sum of both. An unknown ascent of `section` stays unknown. */
export function extendSection(section: Section, extension: Partial<Section>): Section {
  const { distanceM, gapM, ascentM, descentM } = section;
  return {
    distanceM: distanceM + (extension.distanceM ?? 0),
    gapM: gapM + (extension.gapM ?? 0),
    ascentM: ascentM === null ? null : ascentM + (extension.ascentM ?? 0),
    descentM: descentM === null ? null : descentM + (extension.descentM ?? 0),
  };
}

/** The one source of a route's distance, ascent and descent, in the app and on the server. */
export function computeGeometryStats(shape: RouteShape): Section {
  const profile = getRouteProfile(shape);
  return measureSection(profile, 0, profile.lengthM);
}
