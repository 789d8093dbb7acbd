import { least } from 'd3-array';

import type { Manifest } from '../api/manifest';
import { containsPosition, expandBbox, getBboxCenter } from '../geo/bbox';
import { computeDistanceM, createRuler } from '../geo/distance';
import { bboxSchema, type Bbox, type LatLon } from '../models/geo';
import { MAX_NAME_LENGTH } from '../models/route';

const DEFAULT_RADIUS_M = 5000;
const RESIZE_FACTOR = 1.25;
/** Share of the bbox's width or height that one step moves it by. */
const MOVE_SHARE = 0.1;
const MAX_LAT = 85;

export const SIDE_LENGTH_RANGE_M = { min: 500, max: 500_000 } as const;

export type BboxSide = 'width' | 'height';
type Region = Manifest['regions'][number];

/** Parses `west,south,east,north`. Returns `null` for any other text. */
export function parseBboxParameter(text: string | undefined): Bbox | null {
  const { data: bbox } = bboxSchema.safeParse(text?.split(',').map(parseFloat));
  return bbox && bbox[0] <= bbox[2] && bbox[1] <= bbox[3] ? bbox : null;
}

export function selectBboxAround({ lat, lon }: LatLon): Bbox {
  return expandBbox([lon, lat, lon, lat], DEFAULT_RADIUS_M);
}

export function measureBbox(bbox: Bbox): Record<BboxSide, number> {
  const [west, south, east, north] = bbox;
  const ruler = createRuler(getBboxCenter(bbox).lat);
  const metersPerDegree = {
    lon: ruler.distance([0, 0], [1, 0]),
    lat: ruler.distance([0, 0], [0, 1]),
  };
  return {
    width: (east - west) * metersPerDegree.lon,
    height: (north - south) * metersPerDegree.lat,
  };
}

function keepIfValid(candidate: Bbox, fallback: Bbox): Bbox {
  const [west, south, east, north] = candidate;
  return west >= -180 && east <= 180 && south >= -MAX_LAT && north <= MAX_LAT
    ? candidate
    : fallback;
}

/** Grows (`direction` 1) or shrinks (-1) one side by a step, about the centre. */
export function resizeBbox(bbox: Bbox, side: BboxSide, direction: -1 | 1): Bbox {
  const [west, south, east, north] = bbox;
  const growth = (RESIZE_FACTOR ** direction - 1) / 2;
  const lonDelta = side === 'width' ? (east - west) * growth : 0;
  const latDelta = side === 'height' ? (north - south) * growth : 0;
  return keepIfValid([west - lonDelta, south - latDelta, east + lonDelta, north + latDelta], bbox);
}

export function moveBbox(bbox: Bbox, eastSteps: number, northSteps: number): Bbox {
  const [west, south, east, north] = bbox;
  const lonDelta = (east - west) * MOVE_SHARE * eastSteps;
  const latDelta = (north - south) * MOVE_SHARE * northSteps;
  return keepIfValid([west + lonDelta, south + latDelta, east + lonDelta, north + latDelta], bbox);
}

export function findNearestRegion(bbox: Bbox, regions: readonly Region[]): Region | undefined {
  const center = getBboxCenter(bbox);
  return (
    regions.find((region) => containsPosition(region.bbox, center)) ??
    least(regions, (region) => computeDistanceM(center, getBboxCenter(region.bbox)))
  );
}

/** Returns `baseName`, or `baseName 2`, `baseName 3` and so on when it is taken. */
export function suggestAreaName(baseName: string, takenNames: readonly string[]): string {
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const name = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!takenNames.includes(name)) return name;
  }
}
