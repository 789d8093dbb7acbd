import type { Bbox, GeometryPoint, LatLon } from '../models/geo';
import { createRuler } from './distance';

const OVERVIEW_MARGIN_M = 150;

/** `geometry` must have at least one point. */
export function computeBbox(geometry: readonly GeometryPoint[]): Bbox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  // Without a JIT compiler, destructuring each point takes several times as long.
  geometry.forEach((point) => {
    if (point[1] < west) west = point[1];
    if (point[0] < south) south = point[0];
    if (point[1] > east) east = point[1];
    if (point[0] > north) north = point[0];
  });
  return [west, south, east, north];
}

export function getBboxCenter([west, south, east, north]: Bbox): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function clampBbox([west, south, east, north]: Bbox): Bbox {
  return [Math.max(west, -180), Math.max(south, -90), Math.min(east, 180), Math.min(north, 90)];
}

export function expandBbox(bbox: Bbox, marginM: number): Bbox {
  return clampBbox(createRuler(getBboxCenter(bbox).lat).bufferBBox(bbox, marginM));
}

/** Adds a margin, so that a camera fitted to a tiny box or a point still shows its surroundings. */
export function computeOverviewBbox(bbox: Bbox): Bbox {
  return expandBbox(bbox, OVERVIEW_MARGIN_M);
}

export function containsPosition([west, south, east, north]: Bbox, { lat, lon }: LatLon): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function containsBbox(outer: Bbox, [west, south, east, north]: Bbox): boolean {
  return west >= outer[0] && south >= outer[1] && east <= outer[2] && north <= outer[3];
}

/** Returns `null` when the boxes do not overlap. */
export function intersectBboxes(first: Bbox, second: Bbox): Bbox | null {
  const west = Math.max(first[0], second[0]);
  const south = Math.max(first[1], second[1]);
  const east = Math.min(first[2], second[2]);
  const north = Math.min(first[3], second[3]);
  return west <= east && south <= north ? [west, south, east, north] : null;
}
