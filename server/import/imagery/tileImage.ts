import sharp, { type Sharp } from 'sharp';

import { TILE_SIZE } from '@core/map/style/tileSchema';

export const CHANNEL_COUNT = 4;

/** A square of interleaved RGBA pixels. */
export interface TileImage {
  pixels: Uint8Array;
  size: number;
}

export function openPixels(pixels: Uint8Array, width: number, height = width): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

/** WebP, because it is as small as JPEG and keeps the transparency at the edge of the imagery. */
export function encodeTileImage(image: Sharp): Promise<Buffer> {
  return image.webp({ quality: 78, effort: 2 }).toBuffer();
}

/** Encodes one tile from several files of the same tile, listed bottom to top. */
export async function overlayTileFiles(paths: string[]): Promise<Buffer> {
  const layers = await Promise.all(
    paths.map(async (path) => ({ input: await sharp(path).resize(TILE_SIZE).png().toBuffer() })),
  );
  const transparentPixels = new Uint8Array(TILE_SIZE * TILE_SIZE * CHANNEL_COUNT);
  return encodeTileImage(openPixels(transparentPixels, TILE_SIZE).composite(layers));
}
