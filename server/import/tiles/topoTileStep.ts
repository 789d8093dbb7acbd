import { rm } from 'node:fs/promises';

import type { Tile } from '@mapbox/tilebelt';
import type { ClientBase } from 'pg';

import { TILE_ZOOM_RANGES } from '@core/map/style/tileSchema';
import type { Bbox } from '@core/models/geo';

import type { ImportStep } from '../importStep';
import { readManifest } from '../manifest';
import { linkDirectory, writeGzipFile } from '../outputFiles';
import { formatCount, formatMegabytes } from '../progress';
import { listRegions, type StoredRegion } from '../regionTable';
import type { ReleaseContext } from '../release';
import { readSqlFile } from '../sqlFile';
import { getTilePath, getTileSetDirectory, intersectsTile, listTiles } from './tileGrid';

/** The first entry whose `minZoom` a tile reaches applies. Lower zooms have no contours. */
const CONTOUR_INTERVALS = [
  { minZoom: 14, intervalM: 20, indexIntervalM: 100 },
  { minZoom: 12, intervalM: 50, indexIntervalM: 250 },
  { minZoom: 11, intervalM: 100, indexIntervalM: 500 },
  { minZoom: 10, intervalM: 200, indexIntervalM: 1000 },
];

/** Tiles of the last zoom also hold the places that only closer views show. */
const MAX_FEATURE_ZOOM = 22;

async function encodeTile(client: ClientBase, sql: string, [x, y, zoom]: Tile): Promise<Buffer> {
  const contours = CONTOUR_INTERVALS.find(({ minZoom }) => zoom >= minZoom);
  const featureZoom = zoom === TILE_ZOOM_RANGES.topo.max ? MAX_FEATURE_ZOOM : zoom;
  const { rows } = await client.query<{ bytes: Buffer }>({
    name: 'topo-tile',
    text: sql,
    values: [zoom, x, y, featureZoom, contours?.intervalM, contours?.indexIntervalM],
  });
  return rows[0]?.bytes ?? Buffer.alloc(0);
}

/**
 * Returns the old and new extent of the region `changedName`, and that of any region which only the
 * database or only the static files have, as after a removal or a restore from a backup.
 */
async function listChangedBboxes(
  context: ReleaseContext,
  regions: StoredRegion[],
  changedName: string,
): Promise<Bbox[]> {
  const publishedRegions = (await readManifest(context.previousReleaseDirectory))?.regions ?? [];
  const isUnchanged = (title: string): boolean =>
    regions.some((region) => region.title === title && region.name !== changedName) &&
    publishedRegions.some((region) => region.name === title);
  return [
    ...regions.filter((region) => !isUnchanged(region.title)),
    ...publishedRegions.filter((region) => !isUnchanged(region.name)),
  ].map(({ bbox }) => bbox);
}

/** Rewrites the tiles that the region `changedName` touches, and resolves to a summary. */
export async function updateTopoTiles(
  context: ReleaseContext,
  changedName: string,
): Promise<string> {
  const { client, previousReleaseDirectory, releaseDirectory } = context;
  const tileSetDirectory = getTileSetDirectory(releaseDirectory, 'topo');
  await linkDirectory(getTileSetDirectory(previousReleaseDirectory, 'topo'), tileSetDirectory);

  await client.query('ANALYZE regions, map_features, contours');
  const sql = await readSqlFile('tiles/topoTile.sql');
  const regions = await listRegions(client);
  let tileCount = 0;
  let byteCount = 0;
  for (const tile of listTiles('topo', await listChangedBboxes(context, regions, changedName))) {
    const tilePath = getTilePath(tileSetDirectory, tile);
    // The file is a hard link to the one being served, so it must not be written in place.
    await rm(tilePath, { force: true });
    if (regions.some(({ bbox }) => intersectsTile(bbox, tile))) {
      byteCount += await writeGzipFile(tilePath, await encodeTile(client, sql, tile));
      tileCount += 1;
    }
  }
  return `${formatCount(tileCount, 'tile')}, ${formatMegabytes(byteCount)}`;
}

export const topoTileStep: ImportStep = {
  title: 'Writing topo tiles',
  run: (context) => updateTopoTiles(context, context.region.name),
};
