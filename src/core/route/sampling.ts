import { bisectRight, range } from 'd3-array';

import { computeDistanceM } from '../geo/distance';
import type { GeometryPoint, LatLon } from '../models/geo';
import { findEdgePosition, interpolateValue, type RouteProfile } from './profile';

const LOOP_CLOSING_DISTANCE_M = 200;

export interface ProfileSample {
  alongM: number;
  elevationM: number;
}

/** Returns the equivalent of `degrees` from -180 to 180. */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

export function getPositionAt(profile: RouteProfile, alongM: number): LatLon {
  const { index, fraction } = findEdgePosition(profile, alongM);
  const start = profile.shape.geometry[index];
  if (!start) throw new RangeError('profile.shape.geometry must have at least one point');
  const end = profile.shape.geometry[index + 1] ?? start;
  return {
    lat: start[0] + (end[0] - start[0]) * fraction,
    lon: wrapDegrees(start[1] + wrapDegrees(end[1] - start[1]) * fraction),
  };
}

/** `true` for a loop and for an out-and-back. */
export function endsAtStart(profile: RouteProfile): boolean {
  const end = getPositionAt(profile, profile.lengthM);
  return computeDistanceM(getPositionAt(profile, 0), end) <= LOOP_CLOSING_DISTANCE_M;
}

/** Returns `null` when the route has no elevation. */
export function getElevationAt(profile: RouteProfile, alongM: number): number | null {
  if (!profile.elevation) return null;
  return interpolateValue(profile.elevation.elevationsM, findEdgePosition(profile, alongM));
}

/** Returns evenly spaced samples from start to end, or none when the route has no elevation. */
export function sampleElevations(profile: RouteProfile, sampleCount: number): ProfileSample[] {
  return range(sampleCount).flatMap((index) => {
    const alongM = (profile.lengthM * index) / Math.max(1, sampleCount - 1);
    const elevationM = getElevationAt(profile, alongM);
    return elevationM === null ? [] : [{ alongM, elevationM }];
  });
}

/** Returns the lines to draw from `fromM` to `toM`: one for each segment, and none for a gap. */
export function sliceLines(profile: RouteProfile, fromM: number, toM: number): GeometryPoint[][] {
  const { geometry, segmentStartIndices } = profile.shape;
  const getPointAt = (alongM: number): GeometryPoint => {
    const { lat, lon } = getPositionAt(profile, alongM);
    return [lat, lon];
  };

  const findSegmentIndex = (alongM: number): number =>
    bisectRight(segmentStartIndices, findEdgePosition(profile, alongM).index) - 1;

  return range(findSegmentIndex(fromM), findSegmentIndex(toM) + 1).flatMap((segmentIndex) => {
    const firstIndex = segmentStartIndices[segmentIndex] ?? 0;
    const lastIndex = (segmentStartIndices[segmentIndex + 1] ?? geometry.length) - 1;
    const startM = Math.max(fromM, profile.alongM[firstIndex] ?? 0);
    const endM = Math.min(toM, profile.alongM[lastIndex] ?? 0);
    if (startM >= endM) return [];
    const innerPoints = geometry.slice(
      findEdgePosition(profile, startM).index + 1,
      findEdgePosition(profile, endM).index + 1,
    );
    return [[getPointAt(startM), ...innerPoints, getPointAt(endM)]];
  });
}
