import { getChildren, type Tile } from '@mapbox/tilebelt';
import type { GeoTIFFImage } from 'geotiff';

import { TILE_SIZE, TILE_ZOOM_RANGES } from '@core/map/style/tileSchema';
import type { Bbox } from '@core/models/geo';

import { writeNewFile } from '../outputFiles';
import type { Georeference } from '../raster/geoRaster';
import { getTilePath, intersectsTile } from '../tiles/tileGrid';
import { reprojectTile } from './reprojectTile';
import { CHANNEL_COUNT, encodeTileImage, openPixels, type TileImage } from './tileImage';

const QUADRANT_SIZE = TILE_SIZE / 2;
const MAX_ZOOM = TILE_ZOOM_RANGES.satellite.max;

/** Draws the image of `child` into its quarter of the parent's pixels. */
async function drawQuadrant(
  parentPixels: Uint8Array,
  child: Tile,
  image: TileImage,
): Promise<void> {
  const pixels =
    image.size === QUADRANT_SIZE
      ? image.pixels
      : await openPixels(image.pixels, image.size)
          .resize({ width: QUADRANT_SIZE, kernel: 'linear' })
          .raw()
          .toBuffer();
  const [left, top] = [(child[0] % 2) * QUADRANT_SIZE, (child[1] % 2) * QUADRANT_SIZE];
  const rowLength = QUADRANT_SIZE * CHANNEL_COUNT;
  for (let row = 0; row < QUADRANT_SIZE; row += 1) {
    const rowPixels = pixels.subarray(row * rowLength, (row + 1) * rowLength);
    parentPixels.set(rowPixels, ((top + row) * TILE_SIZE + left) * CHANNEL_COUNT);
  }
}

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

  async function mergeChildren(tile: Tile): Promise<TileImage> {
    const pixels = new Uint8Array(TILE_SIZE * TILE_SIZE * CHANNEL_COUNT);
    for (const child of getChildren(tile).filter((candidate) => intersectsTile(bbox, candidate))) {
      await drawQuadrant(pixels, child, await writeTile(child));
    }
    return { pixels, size: TILE_SIZE };
  }

  async function writeTile(tile: Tile): Promise<TileImage> {
    const [, , zoom] = tile;
    const tileImage =
      zoom === MAX_ZOOM
        ? await reprojectTile(image, georeference, tile)
        : await mergeChildren(tile);
    const content = await encodeTileImage(openPixels(tileImage.pixels, tileImage.size));
    byteCount += await writeNewFile(getTilePath(tileDirectory, tile), content);
    return tileImage;
  }

  await writeTile([0, 0, 0]);
  return byteCount;
}
