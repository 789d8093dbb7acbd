import sharp, { type Sharp } from 'sharp';

import { TILE_SIZE } from '@core/map/style/tileSchema';

export const CHANNEL_COUNT = 4;

/** Interleaved RGBA pixels. */
export function openPixels(pixels: Uint8Array, width = TILE_SIZE, height = TILE_SIZE): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

export function createTransparentImage(size = TILE_SIZE): Sharp {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  return sharp({ create: { width: size, height: size, channels: CHANNEL_COUNT, background } });
}

/** WebP, because it is as small as JPEG and keeps the transparency at the edge of the imagery. */
export function encodeTileImage(image: Sharp): Promise<Buffer> {
  return image.webp({ quality: 78, effort: 2 }).toBuffer();
}
