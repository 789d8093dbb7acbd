import { least, min } from 'd3-array';
import Flatbush from 'flatbush';

import { computeDistanceM } from '../geo/distance';
import type { LatLon } from '../models/geo';
import { cacheByIdentity } from './cacheByIdentity';
import type { RouteProfile } from './profile';
import { getPositionAt, wrapDegrees } from './sampling';

/** Denser points are merged into chords of this length, so a query's cost ignores point density. */
const CHORD_LENGTH_M = 12;
/** Local minima this close along the route belong to one pass. */
const SAME_PASS_M = 20;
/** A tap does not distinguish between passes whose offsets differ by less than this. */
const TAP_TOLERANCE_M = 20;
const METERS_PER_DEGREE = 111_320;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_MERCATOR_LAT = 89;

/** The point where one stretch of the route comes closest to a position. */
export interface Pass {
  alongM: number;
  /** Distance from the position to that point. */
  offsetM: number;
}

/** `x` and `y` are Mercator degrees: conformal, so the nearest point is the same as on the ground. */
interface Vertex {
  x: number;
  y: number;
  alongM: number;
}

interface ChordIndex {
  /** Chord `index` joins vertices `index` and `index + 1`. */
  vertices: Vertex[];
  tree: Flatbush;
}

interface Projection {
  chordIndex: number;
  fraction: number;
  alongM: number;
  offsetDeg: number;
}

function projectLatitude(lat: number): number {
  const clampedLat = Math.min(Math.max(lat, -MAX_MERCATOR_LAT), MAX_MERCATOR_LAT);
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

const getChordIndex = cacheByIdentity((profile: RouteProfile): ChordIndex => {
  const vertices: Vertex[] = [];
  let previous: Vertex | undefined;
  profile.shape.geometry.forEach((point, index) => {
    const nextAlongM = profile.alongM[index + 1] ?? Infinity;
    if (previous && nextAlongM - previous.alongM <= CHORD_LENGTH_M) return;
    // x is continuous across the antimeridian.
    const x = previous ? previous.x + wrapDegrees(point[1] - previous.x) : point[1];
    previous = { x, y: projectLatitude(point[0]), alongM: profile.alongM[index] ?? 0 };
    vertices.push(previous);
  });

  const tree = new Flatbush(Math.max(1, vertices.length - 1));
  vertices.slice(0, tree.numItems).forEach((start, index) => {
    const end = vertices[index + 1] ?? start;
    tree.add(
      Math.min(start.x, end.x),
      Math.min(start.y, end.y),
      Math.max(start.x, end.x),
      Math.max(start.y, end.y),
    );
  });
  tree.finish();
  return { vertices, tree };
});

function projectOntoChord(
  vertices: Vertex[],
  chordIndex: number,
  x: number,
  y: number,
): Projection {
  const start = vertices[chordIndex];
  if (!start) throw new RangeError(`chordIndex ${chordIndex} is out of range`);
  const end = vertices[chordIndex + 1] ?? start;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = (x - start.x) * deltaX + (y - start.y) * deltaY;
  const fraction = squaredLength > 0 ? Math.min(Math.max(dotProduct / squaredLength, 0), 1) : 0;
  return {
    chordIndex,
    fraction,
    alongM: start.alongM + (end.alongM - start.alongM) * fraction,
    offsetDeg: Math.hypot(start.x + deltaX * fraction - x, start.y + deltaY * fraction - y),
  };
}

/** Covers at least every chord within `toleranceDeg` of the nearest one, in route order. */
function projectOntoNearbyChords(
  { vertices, tree }: ChordIndex,
  x: number,
  y: number,
  toleranceDeg: number,
): Projection[] {
  const projectOntoChords = (chordIndices: number[]): Projection[] =>
    chordIndices
      .sort((first, second) => first - second)
      .map((chordIndex) => projectOntoChord(vertices, chordIndex, x, y));

  // A box search is several times faster than a nearest-neighbour search, and suffices on the route.
  const radiusDeg = toleranceDeg * 1.5;
  const nearby = projectOntoChords(
    tree.search(x - radiusDeg, y - radiusDeg, x + radiusDeg, y + radiusDeg),
  );
  if (nearby.some(({ offsetDeg }) => offsetDeg + toleranceDeg <= radiusDeg)) return nearby;

  // The chord with the nearest bounding box gives an upper bound for the nearest offset.
  const boundDeg = projectOntoChords(tree.neighbors(x, y, 1))[0]?.offsetDeg ?? 0;
  return projectOntoChords(tree.neighbors(x, y, Infinity, boundDeg + toleranceDeg));
}

/** Keeps the local minima of the offset. `projections` is sorted by `chordIndex`. */
function selectLocalMinima(projections: Projection[]): Projection[] {
  return projections.filter(({ chordIndex, fraction, offsetDeg }, index) => {
    if (fraction > 0 && fraction < 1) return true;
    const step = fraction === 0 ? -1 : 1;
    const neighbor = projections[index + step];
    return neighbor?.chordIndex !== chordIndex + step || neighbor.offsetDeg >= offsetDeg;
  });
}

function mergeAdjacentPasses(passes: Pass[]): Pass[] {
  const merged: Pass[] = [];
  let groupStartM = 0;
  for (const pass of passes) {
    const nearest = merged[merged.length - 1];
    if (!nearest || pass.alongM - groupStartM > SAME_PASS_M) {
      merged.push(pass);
      groupStartM = pass.alongM;
    } else if (pass.offsetM < nearest.offsetM) {
      merged[merged.length - 1] = pass;
    }
  }
  return merged;
}

/** Returns the nearest pass and those at most `toleranceM` further away, in route order. */
export function findPasses(profile: RouteProfile, position: LatLon, toleranceM: number): Pass[] {
  const index = getChordIndex(profile);
  const centerX = (index.tree.minX + index.tree.maxX) / 2;
  const x = centerX + wrapDegrees(position.lon - centerX);
  const y = projectLatitude(position.lat);
  const metersPerDegree = METERS_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  const toleranceDeg = toleranceM / metersPerDegree;

  const minima = selectLocalMinima(projectOntoNearbyChords(index, x, y, toleranceDeg));
  const nearestDeg = min(minima, ({ offsetDeg }) => offsetDeg) ?? 0;
  return mergeAdjacentPasses(
    minima
      .filter(({ offsetDeg }) => offsetDeg <= nearestDeg + toleranceDeg)
      .map(({ alongM }) => ({
        alongM,
        offsetM: computeDistanceM(position, getPositionAt(profile, alongM)),
      })),
  );
}

/** Returns `alongM` for a tap. Where passes overlap, the first one beyond `progressM` wins. */
export function findTappedAlongM(profile: RouteProfile, position: LatLon, progressM = 0): number {
  const passes = findPasses(profile, position, TAP_TOLERANCE_M);
  const pass =
    passes.find(({ alongM }) => alongM >= progressM) ?? least(passes, ({ offsetM }) => offsetM);
  return pass?.alongM ?? 0;
}
