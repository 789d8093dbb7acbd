import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { sum } from 'd3-array';

import type { Manifest, TileSet } from '../api/manifest';
import { mapStyleNameSchema, type Bbox } from '../models/geo';
import { getPackZoomRange, listTileSources, listTileZooms } from '../tiles/styleResources';
import {
  countTiles,
  countTilesByAncestor,
  getTileRange,
  intersectTileRanges,
} from '../tiles/tileRange';
import { MAX_AREA_BYTES, type AreaSelection, type OfflineArea } from './area';
import { isAreaPending } from './areaTransitions';
import { clipBboxes, computeCoveredShare, mergeBboxes } from './bboxCover';

/** Left free for the recording of a hike and for SQLite's journal. */
export const RESERVED_DISK_BYTES = 50_000_000;

/** A tile that the server lacks has no size but costs a request, as between two distant regions. */
const MAX_TILE_COUNT = 200_000;

export interface DownloadEstimate {
  /** The selection's bbox, reduced to the extent of `coveredBboxes`. This is what is downloaded. */
  bbox: Bbox;
  /** The parts of the selection that the server has a map for. */
  coveredBboxes: Bbox[];
  /** Their share of the selection, from 0 to 1. */
  coveredShare: number;
  /** Share of the selection that has imagery; `null` for topo. Terrain draws in the rest. */
  imageryShare: number | null;
  tileCount: number;
  bytes: number;
}

export type DownloadBlocker =
  | { kind: 'no-coverage' }
  | { kind: 'no-imagery' }
  | { kind: 'too-large' }
  | { kind: 'no-space'; missingBytes: number };

function estimateZoomBytes(tileSet: TileSet, bbox: Bbox, zoom: number): number {
  const selectedRange = getTileRange(bbox, zoom);
  const levelCount = Math.max(zoom - tileSet.sizeGridZoom, 0);
  const tileCountByCell = new Map<string, number>();
  for (const coverageBbox of tileSet.coverage) {
    const servedRange = intersectTileRanges(selectedRange, getTileRange(coverageBbox, zoom));
    for (const [cell, tileCount] of countTilesByAncestor(servedRange, levelCount)) {
      // Coverage boxes can overlap, so their counts must not be added.
      tileCountByCell.set(cell, Math.max(tileCountByCell.get(cell) ?? 0, tileCount));
    }
  }
  const meanBytesByCell = tileSet.meanTileBytes[zoom] ?? {};
  return sum(tileCountByCell, ([cell, tileCount]) => tileCount * (meanBytesByCell[cell] ?? 0));
}

/** The id of each source of `style` must be a key of `manifest.tileSets`. */
export function estimateDownload(
  selection: AreaSelection,
  style: StyleSpecification,
  manifest: Manifest,
): DownloadEstimate {
  const { topo, satellite } = manifest.tileSets;
  const coveredBboxes = clipBboxes(topo.coverage, selection.bbox);
  const coverage = {
    coveredBboxes,
    coveredShare: computeCoveredShare(selection.bbox, coveredBboxes),
    imageryShare:
      selection.style === 'satellite'
        ? computeCoveredShare(selection.bbox, satellite.coverage)
        : null,
  };
  if (coveredBboxes.length === 0)
    return { ...coverage, bbox: selection.bbox, tileCount: 0, bytes: 0 };

  const bbox = mergeBboxes(coveredBboxes);
  const packRange = getPackZoomRange(style, selection);
  let tileCount = 0;
  let bytes = manifest.styleResourceBytes;
  for (const source of listTileSources(style)) {
    const tileSet = manifest.tileSets[mapStyleNameSchema.parse(source.id)];
    for (const zoom of listTileZooms(source, packRange)) {
      tileCount += countTiles(getTileRange(bbox, zoom));
      bytes += estimateZoomBytes(tileSet, bbox, zoom);
    }
  }
  return { ...coverage, bbox, tileCount, bytes: Math.round(bytes) };
}

/** Returns `availableBytes` less the reserve and what queued and running downloads still need. */
export function computeUsableBytes(availableBytes: number, areas: readonly OfflineArea[]): number {
  const pendingAreas = areas.filter(isAreaPending);
  const pendingBytes = sum(pendingAreas, (area) => Math.max(area.estimatedBytes - area.bytes, 0));
  return availableBytes - pendingBytes - RESERVED_DISK_BYTES;
}

export function findDownloadBlocker(
  estimate: DownloadEstimate,
  usableBytes: number,
): DownloadBlocker | null {
  if (estimate.coveredBboxes.length === 0) return { kind: 'no-coverage' };
  if (estimate.imageryShare === 0) return { kind: 'no-imagery' };
  if (estimate.bytes > MAX_AREA_BYTES || estimate.tileCount > MAX_TILE_COUNT) {
    return { kind: 'too-large' };
  }
  if (estimate.bytes > usableBytes) {
    return { kind: 'no-space', missingBytes: estimate.bytes - usableBytes };
  }
  return null;
}
