import { getChildren, type Tile } from '@mapbox/tilebelt';
import type { GeoTIFFImage } from 'geotiff';
import type { OverlayOptions } from 'sharp';

import { TILE_SIZE, TILE_ZOOM_RANGES } from '@core/map/style/tileSchema';
import type { Bbox } from '@core/models/geo';

import { writeNewFile } from '../outputFiles';
import type { Georeference } from '../raster/geoRaster';
import { getTilePath, intersectsTile } from '../tiles/tileGrid';
import { reprojectTile } from './reprojectTile';
import { CHANNEL_COUNT, createTransparentImage, encodeTileImage, openPixels } from './tileImage';

const QUADRANT_SIZE = TILE_SIZE / 2;
const MAX_ZOOM = TILE_ZOOM_RANGES.satellite.max;

/**
 * Writes every tile that intersects `bbox`, and resolves to their total size. Tiles of the last
 * zoom come from the raster and the others from their children, depth first, so memory use does
 * not grow with the raster.
 */
export async function writeTilePyramid(
  image: GeoTIFFImage,
  georeference: Georeference,
  bbox: Bbox,
  tileDirectory: string,
): Promise<number> {
  let byteCount = 0;

  async function writeQuadrant(tile: Tile): Promise<OverlayOptions> {
    const [x, y] = tile;
    const image = openPixels(await writeTile(tile));
    return {
      input: await image.resize(QUADRANT_SIZE).raw().toBuffer(),
      raw: { width: QUADRANT_SIZE, height: QUADRANT_SIZE, channels: CHANNEL_COUNT },
      left: (x % 2) * QUADRANT_SIZE,
      top: (y % 2) * QUADRANT_SIZE,
    };
  }

  async function mergeChildren(tile: Tile): Promise<Uint8Array> {
    const quadrants: OverlayOptions[] = [];
    for (const child of getChildren(tile).filter((candidate) => intersectsTile(bbox, candidate))) {
      quadrants.push(await writeQuadrant(child));
    }
    return createTransparentImage().composite(quadrants).raw().toBuffer();
  }

  async function writeTile(tile: Tile): Promise<Uint8Array> {
    const [, , zoom] = tile;
    const pixels =
      zoom === MAX_ZOOM
        ? await reprojectTile(image, georeference, tile)
        : await mergeChildren(tile);
    const content = await encodeTileImage(openPixels(pixels));
    await writeNewFile(getTilePath(tileDirectory, tile), content);
    byteCount += content.length;
    return pixels;
  }

  await writeTile([0, 0, 0]);
  return byteCount;
}
