import { range } from 'd3-array';
import type { FeatureCollection, Position } from 'geojson';

import { computeDistanceM } from '../geo/distance';
import type { RouteProfile } from '../route/profile';
import { getPositionAt, sliceLines } from '../route/sampling';
import { toLineCoordinates, toLinesFeature } from './lineFeatures';
import { toFeatureCollection, toPointFeature } from './markerOverlays';

/*
 * The route goes to the map once, cut into numbered chunks. Progress then changes only layer
 * filters on the chunk number, and a small second source that draws the partly covered chunks.
 */

const MIN_CHUNK_LENGTH_M = 250;
const MAX_CHUNK_COUNT = 400;
/** A route that ends this close to its start gets no separate end marker. */
const LOOP_GAP_M = 50;

function getChunkLengthM(profile: RouteProfile): number {
  return Math.max(MIN_CHUNK_LENGTH_M, profile.lengthM / MAX_CHUNK_COUNT);
}

export function getChunkIndex(profile: RouteProfile, alongM: number): number {
  return Math.floor(alongM / getChunkLengthM(profile));
}

function sliceCoordinates(profile: RouteProfile, fromM: number, toM: number): Position[][] {
  return sliceLines(profile, fromM, toM).map(toLineCoordinates);
}

/** Joins each line to the previous one when it starts where that one ends. */
function joinLines(lines: Position[][]): Position[][] {
  const joinedLines: Position[][] = [];
  for (const line of lines) {
    const previousLine = joinedLines.at(-1);
    const isContinuation = previousLine && String(previousLine.at(-1)) === String(line[0]);
    if (isContinuation) previousLine.push(...line.slice(1));
    else joinedLines.push([...line]);
  }
  return joinedLines;
}

/** Each feature has a `part`: `whole`, or `chunk` with a `chunkIndex`. */
export function buildRouteFeatures(profile: RouteProfile): FeatureCollection {
  const chunkLengthM = getChunkLengthM(profile);
  const chunks = range(0, profile.lengthM, chunkLengthM).map((fromM) =>
    sliceCoordinates(profile, fromM, fromM + chunkLengthM),
  );
  return toFeatureCollection([
    toLinesFeature(joinLines(chunks.flat()), { part: 'whole' }),
    ...chunks.map((lines, chunkIndex) => toLinesFeature(lines, { part: 'chunk', chunkIndex })),
  ]);
}

/** Each feature has a `part`: `start` or `end`. A single point is drawn as the end. */
export function buildEndpointFeatures(profile: RouteProfile): FeatureCollection {
  const start = getPositionAt(profile, 0);
  const end = getPositionAt(profile, profile.lengthM);
  const isLoop = profile.lengthM > 0 && computeDistanceM(start, end) < LOOP_GAP_M;
  return toFeatureCollection([
    toPointFeature(start, { part: 'start' }),
    ...(isLoop ? [] : [toPointFeature(end, { part: 'end' })]),
  ]);
}

/** Returns the parts of the two chunks that `fromM` and `toM` cut, as far as they lie between. */
export function buildPartialChunkFeatures(
  profile: RouteProfile,
  fromM: number,
  toM: number,
): FeatureCollection {
  const chunkLengthM = getChunkLengthM(profile);
  const firstChunkEndM = Math.min((getChunkIndex(profile, fromM) + 1) * chunkLengthM, toM);
  const lastChunkStartM = Math.max(getChunkIndex(profile, toM) * chunkLengthM, firstChunkEndM);
  return toFeatureCollection([
    toLinesFeature([
      ...sliceCoordinates(profile, fromM, firstChunkEndM),
      ...sliceCoordinates(profile, lastChunkStartM, toM),
    ]),
  ]);
}
