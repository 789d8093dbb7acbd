import { existsSync } from 'node:fs';
import path from 'node:path';

import { intersectBboxes } from '@core/geo/bbox';

import type { ImportContext, ImportStep } from '../importStep';
import { readInputFile } from '../inputFile';
import { linkFile, writeNewFile } from '../outputFiles';
import { formatCount, formatMegabytes } from '../progress';
import { withGeoRaster } from '../raster/geoRaster';
import { listRegions, setImageryBbox } from '../regionTable';
import type { ReleaseContext } from '../release';
import { getTilePath, getTileSetDirectory, intersectsTile, listTiles } from '../tiles/tileGrid';
import { getImageryTileDirectory, listImageryRegions } from './imageryRegions';
import { overlayTileFiles } from './tileImage';
import { writeTilePyramid } from './writeTilePyramid';

const IMAGERY_FILE_NAME = 'imagery.tif';

function writeRegionTiles(context: ImportContext, imageryPath: string): Promise<string> {
  const { client, region, releaseDirectory } = context;
  return withGeoRaster(imageryPath, async (image, georeference) => {
    if (image.getBitsPerSample() !== 8) {
      throw new Error(
        `expected 8 bits per sample, found ${image.getBitsPerSample()} ` +
          '(convert with gdal_translate -ot Byte -scale)',
      );
    }
    const overlap = intersectBboxes(georeference.bbox, region.bbox);
    if (!overlap) {
      context.reportWarning(`${imageryPath} lies outside the region, so it has no trails over it`);
    }
    const bbox = overlap ?? georeference.bbox;
    const tileDirectory = getImageryTileDirectory(releaseDirectory, region.name);
    const byteCount = await writeTilePyramid(image, georeference, bbox, tileDirectory);
    await setImageryBbox(client, region.id, bbox);
    const tileCount = listTiles('satellite', [bbox]).length;
    return `${formatCount(tileCount, 'tile')}, ${formatMegabytes(byteCount)}`;
  });
}

/** Fills the served tile set. Where regions share a tile, the newest imagery is on top. */
export async function mergeSatelliteTiles({
  client,
  releaseDirectory,
}: ReleaseContext): Promise<void> {
  const regions = listImageryRegions(releaseDirectory, await listRegions(client));
  const coverage = regions.map(({ bbox }) => bbox);
  for (const tile of listTiles('satellite', coverage)) {
    const targetPath = getTilePath(getTileSetDirectory(releaseDirectory, 'satellite'), tile);
    const sourcePaths = regions
      .filter(({ bbox }) => intersectsTile(bbox, tile))
      .map(({ tileDirectory }) => getTilePath(tileDirectory, tile));
    if (sourcePaths[0] && sourcePaths.length === 1) {
      await linkFile(sourcePaths[0], targetPath);
    } else {
      await writeNewFile(targetPath, await overlayTileFiles(sourcePaths));
    }
  }
}

export const satelliteTileStep: ImportStep = {
  title: 'Writing satellite tiles',
  async run(context) {
    const imageryPath = path.join(context.region.directory, IMAGERY_FILE_NAME);
    const summary = existsSync(imageryPath)
      ? await readInputFile(imageryPath, () => writeRegionTiles(context, imageryPath))
      : `no ${IMAGERY_FILE_NAME}`;
    await mergeSatelliteTiles(context);
    return summary;
  },
};
