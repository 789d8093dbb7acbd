import { range } from 'd3-array';

import { computeBbox, containsBbox, expandBbox, intersectBboxes } from '../geo/bbox';
import type { Bbox, GeometryPoint } from '../models/geo';
import type { RouteShape, RouteSummary } from '../models/route';
import { AREA_ZOOM_RANGE, type AreaSelection, type OfflineArea } from './area';
import { listUncoveredBboxes } from './bboxCover';

/** Map around a route, for a detour or an escape to the next valley. */
const ROUTE_MARGIN_M = 2000;

/** Below this zoom the tiles lack the 20 m contours and the minor trails. */
export const MIN_NAVIGATION_ZOOM = 13;

/** Edges are checked one by one only in a section of this many points that is partly covered. */
const SECTION_POINT_COUNT = 100;

export type RouteCoverage = 'full' | 'partial' | 'none';

interface CoverSets {
  stored: Bbox[];
  /** The subset of `stored` that has enough detail to navigate by. */
  detailed: Bbox[];
}

function listCovers(routeBbox: Bbox, areas: readonly OfflineArea[]): CoverSets {
  const listBboxes = (matches: readonly OfflineArea[]): Bbox[] =>
    matches
      .flatMap((area) => area.coveredBboxes)
      .filter((bbox) => intersectBboxes(bbox, routeBbox) !== null);
  const doneAreas = areas.filter((area) => area.state === 'done');
  return {
    stored: listBboxes(doneAreas),
    detailed: listBboxes(doneAreas.filter((area) => area.maxZoom >= MIN_NAVIGATION_ZOOM)),
  };
}

function isCovered(bbox: Bbox, covers: readonly Bbox[]): boolean {
  return (
    covers.some((cover) => containsBbox(cover, bbox)) ||
    listUncoveredBboxes(bbox, covers).length === 0
  );
}

/** Returns `null` when the result depends on the route's geometry. */
export function getCoverageFromBbox(
  routeBbox: Bbox,
  areas: readonly OfflineArea[],
): RouteCoverage | null {
  const { stored, detailed } = listCovers(routeBbox, areas);
  if (stored.length === 0) return 'none';
  return isCovered(routeBbox, detailed) ? 'full' : null;
}

/** Returns the bbox of each edge that ends at one of `indices`, or of the point after a gap. */
function listEdgeBboxes(
  geometry: readonly GeometryPoint[],
  segmentStarts: ReadonlySet<number>,
  indices: readonly number[],
): Bbox[] {
  return indices.map((index) =>
    computeBbox(geometry.slice(segmentStarts.has(index) ? index : index - 1, index + 1)),
  );
}

/** An edge between two points counts as covered only when its whole bbox is. Gaps are skipped. */
export function computeRouteCoverage(
  { geometry, segmentStartIndices }: RouteShape,
  areas: readonly OfflineArea[],
): RouteCoverage {
  const { stored, detailed } = listCovers(computeBbox(geometry), areas);
  const segmentStarts = new Set(segmentStartIndices);
  const isStored = (bbox: Bbox): boolean =>
    stored.some((cover) => intersectBboxes(cover, bbox) !== null);
  let isAnyStored = false;
  let isAllDetailed = true;
  for (const startIndex of range(0, geometry.length, SECTION_POINT_COUNT)) {
    const endIndex = Math.min(startIndex + SECTION_POINT_COUNT, geometry.length);
    const sectionBbox = computeBbox(geometry.slice(Math.max(startIndex - 1, 0), endIndex));
    const isUniform = !isStored(sectionBbox) || isCovered(sectionBbox, detailed);
    const bboxes = isUniform
      ? [sectionBbox]
      : listEdgeBboxes(geometry, segmentStarts, range(startIndex, endIndex));
    isAnyStored ||= bboxes.some(isStored);
    isAllDetailed &&= bboxes.every((bbox) => isCovered(bbox, detailed));
    if (isAnyStored && !isAllDetailed) return 'partial';
  }
  return isAllDetailed ? 'full' : 'none';
}

/** Returns the area that a one-tap download of the route stores. */
export function selectRouteArea(routeBbox: Bbox): AreaSelection {
  return {
    bbox: expandBbox(routeBbox, ROUTE_MARGIN_M),
    style: 'topo',
    minZoom: AREA_ZOOM_RANGE.min,
    maxZoom: AREA_ZOOM_RANGE.max,
  };
}

/** Returns an area that is not done yet and will cover the route, or was made for it. */
export function findUnfinishedRouteArea(
  route: Pick<RouteSummary, 'name' | 'bbox'>,
  areas: readonly OfflineArea[],
): OfflineArea | undefined {
  return areas.find(
    (area) =>
      area.state !== 'done' &&
      area.failure !== 'too-large' &&
      area.maxZoom >= MIN_NAVIGATION_ZOOM &&
      // The area of a route that leaves the server's coverage does not contain the route.
      (containsBbox(area.bbox, route.bbox) ||
        (area.name === route.name && intersectBboxes(area.bbox, route.bbox) !== null)),
  );
}

/** Returns `false` when all that the server has of the route's bbox is stored in detail. */
export function canImproveCoverage(
  routeBbox: Bbox,
  serverCoverage: readonly Bbox[],
  areas: readonly OfflineArea[],
): boolean {
  const { detailed } = listCovers(routeBbox, areas);
  return serverCoverage.some((coverageBbox) => {
    const servedPart = intersectBboxes(coverageBbox, routeBbox);
    return servedPart !== null && !isCovered(servedPart, detailed);
  });
}
