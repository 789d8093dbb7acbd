import type { Feature, GeoJsonProperties, Position } from 'geojson';
import simplify from 'simplify-js';

import type { GeometryPoint } from '../models/geo';
import { wrapDegrees } from '../route/sampling';

/** About 1 m, which is less than a point at the closest zoom. */
const SIMPLIFY_TOLERANCE_DEG = 0.00001;

/** Returns simplified GeoJSON coordinates. Longitudes stay continuous across the antimeridian. */
export function toLineCoordinates(line: readonly GeometryPoint[]): Position[] {
  const firstLon = line[0]?.[1] ?? 0;
  const points = line.map(([lat, lon]) => ({ x: firstLon + wrapDegrees(lon - firstLon), y: lat }));
  return simplify(points, SIMPLIFY_TOLERANCE_DEG).map(({ x, y }) => [x, y]);
}

export function toLinesFeature(lines: Position[][], properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', properties, geometry: { type: 'MultiLineString', coordinates: lines } };
}
