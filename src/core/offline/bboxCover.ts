import { sum } from 'd3-array';

import { intersectBboxes } from '../geo/bbox';
import type { Bbox } from '../models/geo';

function computeAreaDeg2([west, south, east, north]: Bbox): number {
  return (east - west) * (north - south);
}

/** Returns up to four disjoint boxes: the strips of `bbox` on each side of `hole`. */
function subtractBbox(bbox: Bbox, hole: Bbox): Bbox[] {
  const overlap = intersectBboxes(bbox, hole);
  if (overlap === null) return [bbox];
  const [west, south, east, north] = bbox;
  const [overlapWest, overlapSouth, overlapEast, overlapNorth] = overlap;
  const strips: Bbox[] = [];
  if (west < overlapWest) strips.push([west, south, overlapWest, north]);
  if (overlapEast < east) strips.push([overlapEast, south, east, north]);
  if (south < overlapSouth) strips.push([overlapWest, south, overlapEast, overlapSouth]);
  if (overlapNorth < north) strips.push([overlapWest, overlapNorth, overlapEast, north]);
  return strips;
}

/** Returns the parts of `bbox` that no box of `covers` contains, as disjoint boxes. */
export function listUncoveredBboxes(bbox: Bbox, covers: readonly Bbox[]): Bbox[] {
  return covers.reduce<Bbox[]>(
    (remainder, cover) => remainder.flatMap((part) => subtractBbox(part, cover)),
    [bbox],
  );
}

/** Returns the share of `bbox` inside the union of `covers`, from 0 to 1. `bbox` must have an area. */
export function computeCoveredShare(bbox: Bbox, covers: readonly Bbox[]): number {
  const uncoveredDeg2 = sum(listUncoveredBboxes(bbox, clipBboxes(covers, bbox)), computeAreaDeg2);
  return Math.max(1 - uncoveredDeg2 / computeAreaDeg2(bbox), 0);
}

/** Returns the part of each box of `covers` that is inside `bbox` and has an area. */
export function clipBboxes(covers: readonly Bbox[], bbox: Bbox): Bbox[] {
  return covers
    .map((cover) => intersectBboxes(cover, bbox))
    .filter((part): part is Bbox => part !== null && computeAreaDeg2(part) > 0);
}

/** `bboxes` must not be empty. */
export function mergeBboxes(bboxes: readonly Bbox[]): Bbox {
  return bboxes.reduce((merged, bbox) => [
    Math.min(merged[0], bbox[0]),
    Math.min(merged[1], bbox[1]),
    Math.max(merged[2], bbox[2]),
    Math.max(merged[3], bbox[3]),
  ]);
}
