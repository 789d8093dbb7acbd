import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { manifestSchema, type Manifest, type TileSet } from '@core/api/manifest';
import { buildMapStyle } from '@core/map/style/buildMapStyle';
import { TILE_ZOOM_RANGES } from '@core/map/style/tileSchema';
import type { Bbox, MapStyleName } from '@core/models/geo';

import { listImageryRegions } from './imagery/imageryRegions';
import type { ImportStep } from './importStep';
import { writeNewFile } from './outputFiles';
import { formatCount } from './progress';
import { listRegions } from './regionTable';
import type { ReleaseContext } from './release';
import { getTilePath, getTileSetDirectory, listTiles } from './tiles/tileGrid';

const MANIFEST_FILE_NAME = 'manifest.json';
const SIZE_GRID_ZOOM = 13;
const OPENSTREETMAP_CREDIT = '© OpenStreetMap contributors, ODbL';

/** Resolves to `null` before the first import. */
export async function readManifest(releaseDirectory: string): Promise<Manifest | null> {
  const manifestPath = path.join(releaseDirectory, MANIFEST_FILE_NAME);
  return existsSync(manifestPath)
    ? manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')))
    : null;
}

async function describeTileSet(
  releaseDirectory: string,
  tileSet: MapStyleName,
  coverage: Bbox[],
): Promise<TileSet> {
  const tileSetDirectory = getTileSetDirectory(releaseDirectory, tileSet);
  const cells = new Map<string, { zoom: number; key: string; sizes: number[] }>();
  for (const tile of listTiles(tileSet, coverage)) {
    const [x, y, zoom] = tile;
    const shift = Math.max(zoom - SIZE_GRID_ZOOM, 0);
    const key = `${x >> shift}/${y >> shift}`;
    const cell = cells.get(`${zoom}/${key}`) ?? { zoom, key, sizes: [] };
    cell.sizes.push((await stat(getTilePath(tileSetDirectory, tile))).size);
    cells.set(`${zoom}/${key}`, cell);
  }
  const meanTileBytes: TileSet['meanTileBytes'] = {};
  for (const { zoom, key, sizes } of cells.values()) {
    const totalBytes = sizes.reduce((total, size) => total + size);
    (meanTileBytes[zoom] ??= {})[key] = Math.round(totalBytes / sizes.length);
  }
  const { min: minZoom, max: maxZoom } = TILE_ZOOM_RANGES[tileSet];
  return { minZoom, maxZoom, coverage, sizeGridZoom: SIZE_GRID_ZOOM, meanTileBytes };
}

async function measureStyleResources(releaseDirectory: string): Promise<number> {
  let byteCount = JSON.stringify(buildMapStyle('topo', '')).length;
  for (const directory of ['glyphs', 'sprites'].map((name) => path.join(releaseDirectory, name))) {
    for (const relativePath of await readdir(directory, { recursive: true })) {
      const status = await stat(path.join(directory, relativePath));
      byteCount += status.isFile() ? status.size : 0;
    }
  }
  return byteCount;
}

export const manifestStep: ImportStep<ReleaseContext> = {
  title: 'Writing the manifest',
  async run({ client, releaseDirectory }) {
    const regions = await listRegions(client);
    const topoCoverage = regions.map(({ bbox }) => bbox);
    const satelliteCoverage = listImageryRegions(releaseDirectory, regions).map(({ bbox }) => bbox);
    const manifest: Manifest = {
      regions: regions.map(({ title, bbox }) => ({ name: title, bbox })),
      tileSets: {
        topo: await describeTileSet(releaseDirectory, 'topo', topoCoverage),
        satellite: await describeTileSet(releaseDirectory, 'satellite', satelliteCoverage),
      },
      styleResourceBytes: await measureStyleResources(releaseDirectory),
      credits: [...new Set([OPENSTREETMAP_CREDIT, ...regions.flatMap(({ credits }) => credits)])],
    };
    const manifestPath = path.join(releaseDirectory, MANIFEST_FILE_NAME);
    await writeNewFile(manifestPath, Buffer.from(JSON.stringify(manifest)));
    return formatCount(regions.length, 'region');
  },
};
