import type { Manifest, TileSet } from '@core/api/manifest';
import type { AreaFeatures } from '@core/api/schemas';
import { buildMapStyle } from '@core/map/style/buildMapStyle';
import type { Bbox } from '@core/models/geo';
import type { AreaSelection, OfflineArea } from '@core/offline/area';
import { computeResourceKey } from '@core/tiles/styleResources';
import { countTilesByAncestor, getTileRange } from '@core/tiles/tileRange';

export const SERVER_URL = 'http://localhost:8080';
const REGION_BBOX: Bbox = [8.4, 46.4, 8.7, 46.6];
export const AREA_BBOX: Bbox = [8.47, 46.47, 8.54, 46.53];
export const STYLE_RESOURCE_BYTES = 1_000_000;

export const SELECTION: AreaSelection = {
  bbox: AREA_BBOX,
  style: 'topo',
  minZoom: 10,
  maxZoom: 16,
};

export const FEATURES: AreaFeatures = {
  type: 'FeatureCollection',
  features: [
    {
      type: 'Feature',
      properties: { id: 'n1', kind: 'hut', name: 'Marmot Hut', elevationM: 1900 },
      geometry: { type: 'Point', coordinates: [8.488, 46.497] },
    },
    {
      type: 'Feature',
      properties: { id: 'w2', kind: 'via_ferrata', name: 'Ibex Ladder' },
      geometry: {
        type: 'LineString',
        coordinates: [
          [8.5, 46.51],
          [8.51, 46.52],
        ],
      },
    },
  ],
};

function buildTileSet(coverage: Bbox[], tileBytes: number): TileSet {
  const sizeGridZoom = 12;
  const meanTileBytes: TileSet['meanTileBytes'] = {};
  for (let zoom = 0; zoom <= 14; zoom++) {
    const cells = coverage.flatMap((bbox) => [
      ...countTilesByAncestor(getTileRange(bbox, Math.min(zoom, sizeGridZoom)), 0).keys(),
    ]);
    meanTileBytes[zoom] = Object.fromEntries(cells.map((cell) => [cell, tileBytes]));
  }
  return { minZoom: 0, maxZoom: 14, coverage, meanTileBytes, sizeGridZoom };
}

/** A server on which every tile has the same size. */
export function buildManifest({
  tileBytes = 50_000,
  coverage = [REGION_BBOX],
  imageryCoverage = coverage,
}: { tileBytes?: number; coverage?: Bbox[]; imageryCoverage?: Bbox[] } = {}): Manifest {
  return {
    regions: coverage.map((bbox) => ({ name: 'Glimmerdale', bbox })),
    tileSets: {
      topo: buildTileSet(coverage, tileBytes),
      satellite: buildTileSet(imageryCoverage, tileBytes),
    },
    styleResourceBytes: STYLE_RESOURCE_BYTES,
    credits: [],
  };
}

/** A done topo area of `AREA_BBOX`, unless `changes` says otherwise. */
export function buildArea(changes: Partial<OfflineArea> = {}): OfflineArea {
  return {
    ...SELECTION,
    id: 'area-1',
    name: 'Marmot valley',
    createdAt: '2027-09-01T08:00:00.000Z',
    tileCount: 40,
    estimatedBytes: 3_000_000,
    coveredBboxes: [changes.bbox ?? AREA_BBOX],
    resourceKey: computeResourceKey(buildMapStyle(changes.style ?? 'topo', SERVER_URL)),
    state: 'done',
    failure: null,
    bytes: 3_000_000,
    progress: 1,
    ...changes,
  };
}
