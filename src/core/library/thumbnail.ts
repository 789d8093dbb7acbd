import simplify from 'simplify-js';

import { createRuler } from '../geo/distance';
import type { GeometryPoint } from '../models/geo';
import type { RouteShape, RouteSummary } from '../models/route';

export const THUMBNAIL_SIZE = 100;
/** Keeps a route's record near 1 KB; Android's AsyncStorage holds 6 MB in total. */
const MAX_THUMBNAIL_POINT_COUNT = 48;

const MAX_POLYLINE_COUNT = 12;
const MAX_SAMPLE_COUNT = 1000;

interface PlanePoint {
  x: number;
  y: number;
}

/** Returns every nth point of each segment, ends included. Excess segments are joined. */
function sampleSegments({ geometry, segmentStartIndices }: RouteShape): GeometryPoint[][] {
  const segmentStride = Math.ceil(segmentStartIndices.length / MAX_POLYLINE_COUNT);
  const pointStride = Math.ceil(geometry.length / MAX_SAMPLE_COUNT);
  const startIndices = segmentStartIndices.filter((_, index) => index % segmentStride === 0);
  return startIndices.map((startIndex, segmentIndex) => {
    const points = geometry.slice(startIndex, startIndices[segmentIndex + 1]);
    return points.filter((_, index) => index % pointStride === 0 || index === points.length - 1);
  });
}

/** Projects to metres east and south of `origin`. Longitudes wrap at the antimeridian. */
function projectSegments(segments: GeometryPoint[][], origin: GeometryPoint): PlanePoint[][] {
  const [originLat, originLon] = origin;
  const ruler = createRuler(originLat);
  const metersPerLonDeg = ruler.distance([0, originLat], [1, originLat]);
  const metersPerLatDeg = ruler.distance([0, 0], [0, 1]);
  return segments.map((segment) =>
    segment.map(([lat, lon]) => ({
      x: (((lon - originLon + 540) % 360) - 180) * metersPerLonDeg,
      y: (originLat - lat) * metersPerLatDeg,
    })),
  );
}

function fitToSquare(polylines: PlanePoint[][]): PlanePoint[][] {
  const xValues = polylines.flat().map(({ x }) => x);
  const yValues = polylines.flat().map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = THUMBNAIL_SIZE / Math.max(maxX - minX, maxY - minY, 1);
  return polylines.map((polyline) =>
    polyline.map(({ x, y }) => ({
      x: THUMBNAIL_SIZE / 2 + (x - (minX + maxX) / 2) * scale,
      y: THUMBNAIL_SIZE / 2 + (y - (minY + maxY) / 2) * scale,
    })),
  );
}

function simplifyToLimit(polylines: PlanePoint[][]): PlanePoint[][] {
  for (let tolerance = 1; ; tolerance *= 1.5) {
    const simplified = polylines.map((polyline) => simplify(polyline, tolerance));
    if (simplified.flat().length <= MAX_THUMBNAIL_POINT_COUNT) return simplified;
  }
}

/** Returns the shape centred in a square of `THUMBNAIL_SIZE`, with north up. */
export function buildThumbnail(shape: RouteShape): RouteSummary['thumbnail'] {
  const [origin] = shape.geometry;
  if (origin === undefined) return [];
  const polylines = fitToSquare(projectSegments(sampleSegments(shape), origin));
  return simplifyToLimit(polylines).map((polyline) =>
    // Math.abs turns the -0 that rounding can produce into 0.
    polyline.map(({ x, y }) => [Math.abs(Math.round(x)), Math.abs(Math.round(y))]),
  );
}
