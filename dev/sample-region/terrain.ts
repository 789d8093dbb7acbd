import { pairs } from 'd3-array';

import { CELL_SIZE_M, interpolate, mapCells, toGridPoint, type GridPoint } from './grid';
import { LAKES, RIDGES, STREAMS, type ControlPoint } from './landforms';
import { getNoise } from './noise';

interface Vertex {
  x: number;
  y: number;
  elevationM: number;
}

type Lake = (typeof LAKES)[number];

const TREELINE_M = 1950;
const MAX_ROUGHNESS_M = 110;

/** Returns the line with a vertex about every `spacing` cells, bent between its control points. */
export function buildWindingLine(controlPoints: ControlPoint[], spacing: number): Vertex[] {
  return pairs(controlPoints).flatMap(([from, to], segmentIndex) => {
    const [fromX, fromY] = toGridPoint({ lat: from[0], lon: from[1] });
    const [toX, toY] = toGridPoint({ lat: to[0], lon: to[1] });
    const length = Math.hypot(toX - fromX, toY - fromY);
    const stepCount = Math.ceil(length / spacing);
    const vertices = Array.from({ length: stepCount + 1 }, (_, step) => {
      const fraction = step / stepCount;
      const x = interpolate(fromX, toX, fraction);
      const y = interpolate(fromY, toY, fraction);
      const amplitude = Math.min(length / 10, 4) * Math.sin(fraction * Math.PI);
      return {
        x: x + amplitude * getNoise(x, y, 40),
        y: y + amplitude * getNoise(y, x, 40),
        elevationM: interpolate(from[2], to[2], fraction),
      };
    });
    return segmentIndex === 0 ? vertices : vertices.slice(1);
  });
}

/** Returns the distance to the nearest segment, and an elevation in which near segments dominate. */
function measureSegments(
  segments: [Vertex, Vertex][],
  [x, y]: GridPoint,
): { distance: number; elevationM: number } {
  let minSquaredDistance = Infinity;
  let weightSum = 0;
  let elevationSum = 0;
  for (const segment of segments) {
    const from = segment[0];
    const to = segment[1];
    const deltaX = to.x - from.x;
    const deltaY = to.y - from.y;
    const projection =
      ((x - from.x) * deltaX + (y - from.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
    const fraction = Math.min(Math.max(projection, 0), 1);
    const squaredDistance =
      (from.x + fraction * deltaX - x) ** 2 + (from.y + fraction * deltaY - y) ** 2;
    const weight = 1 / (squaredDistance * squaredDistance + 0.01);
    minSquaredDistance = Math.min(minSquaredDistance, squaredDistance);
    weightSum += weight;
    elevationSum += weight * (from.elevationM + fraction * (to.elevationM - from.elevationM));
  }
  return { distance: Math.sqrt(minSquaredDistance), elevationM: elevationSum / weightSum };
}

/** Returns less than 1 inside the lake, and 1 on its shore. */
export function getRelativeLakeDistance({ place, radiusM }: Lake, [x, y]: GridPoint): number {
  const [centerX, centerY] = toGridPoint(place);
  const distanceM = Math.hypot((x - centerX) * 1.3, y - centerY) * CELL_SIZE_M;
  return distanceM > radiusM * 4 ? Infinity : distanceM / radiusM + 0.3 * getNoise(x, y, 12, 2);
}

export function isInLake(point: GridPoint): boolean {
  return LAKES.some((lake) => getRelativeLakeDistance(lake, point) < 1.1);
}

/** Slopes rise from the streams to the ridges, with spurs and gullies of noise between them. */
export function buildElevations(): Float32Array {
  const ridgeSegments = RIDGES.flatMap((ridge) => pairs(buildWindingLine(ridge, 14)));
  const streamSegments = STREAMS.flatMap(({ course }) => pairs(buildWindingLine(course, 10)));
  return mapCells((point) => {
    const ridge = measureSegments(ridgeSegments, point);
    const stream = measureSegments(streamSegments, point);
    const rise = stream.distance / (stream.distance + ridge.distance);
    const roughness = Math.min(stream.distance / 22, ridge.distance / 12, 1);
    const relief = getNoise(...point, 45, 4) + 0.3 - Math.abs(getNoise(...point, 34, 2));
    const elevationM =
      interpolate(stream.elevationM, ridge.elevationM, rise ** 1.3) +
      MAX_ROUGHNESS_M * roughness * relief * 0.6;
    return LAKES.reduce(
      (current, lake) =>
        interpolate(lake.elevationM, current, (getRelativeLakeDistance(lake, point) - 1) / 1.5),
      elevationM,
    );
  });
}

/** Returns a positive value in forest, which grows between the valley's meadows and the treeline. */
export function getForestDensity([x, y]: GridPoint, elevationM: number): number {
  const belowTreeline = (TREELINE_M - elevationM) / 250;
  const aboveMeadows = (elevationM - interpolate(1880, 1200, y / 520)) / 120;
  return Math.min(belowTreeline, aboveMeadows, 0.45) + 0.7 * getNoise(x, y, 28);
}
