import { tileToBBOX, type Tile } from '@mapbox/tilebelt';
import type { GeoTIFFImage } from 'geotiff';

import { TILE_SIZE } from '@core/map/style/tileSchema';

import type { Georeference } from '../raster/geoRaster';
import { CHANNEL_COUNT, openPixels, type TileImage } from './tileImage';

/** Source pixels beyond the tile that the resampling filter reads. */
const FILTER_MARGIN = 3;
const OPAQUE = 255;
const PHOTOMETRIC_BLACK_IS_ZERO = 1;

type Window = [left: number, top: number, right: number, bottom: number];

async function readRgbaWindow(image: GeoTIFFImage, window: Window): Promise<Uint8Array> {
  // Some tools label a three-band image as grayscale, of which readRGB reads the first band only.
  const isMislabeled =
    image.getSamplesPerPixel() >= 3 &&
    image.fileDirectory.getValue('PhotometricInterpretation') === PHOTOMETRIC_BLACK_IS_ZERO;
  const samples = isMislabeled
    ? await image.readRasters({ window, interleave: true, samples: [0, 1, 2] })
    : await image.readRGB({ window, interleave: true, enableAlpha: true });

  const pixelCount = samples.width * samples.height;
  const bandCount = samples.length / pixelCount;
  const noDataValue = image.getGDALNoData();
  const pixels = new Uint8Array(pixelCount * CHANNEL_COUNT);
  for (let index = 0; index < pixelCount; index += 1) {
    const [source, target] = [index * bandCount, index * CHANNEL_COUNT];
    let hasData = false;
    for (let band = 0; band < 3; band += 1) {
      pixels[target + band] = samples[source + band] ?? 0;
      hasData ||= samples[source + band] !== noDataValue;
    }
    const alpha = bandCount > 3 ? (samples[source + 3] ?? OPAQUE) : OPAQUE;
    pixels[target + 3] = hasData ? alpha : 0;
  }
  return pixels;
}

/**
 * Resolves to the image of `tile`, transparent outside the raster. The projection is treated
 * as affine within the tile, which is accurate to a pixel at the last zoom only.
 */
export async function reprojectTile(
  image: GeoTIFFImage,
  { width, height, projectToPixel }: Georeference,
  tile: Tile,
): Promise<TileImage> {
  const [west, south, east, north] = tileToBBOX(tile);
  const [originX, originY] = projectToPixel(west, north);
  const [eastX, eastY] = projectToPixel(east, north);
  const [southX, southY] = projectToPixel(west, south);
  const cornerXs = [originX, eastX, southX, eastX + southX - originX];
  const cornerYs = [originY, eastY, southY, eastY + southY - originY];
  const left = Math.max(Math.floor(Math.min(...cornerXs)) - FILTER_MARGIN, 0);
  const top = Math.max(Math.floor(Math.min(...cornerYs)) - FILTER_MARGIN, 0);
  const right = Math.min(Math.ceil(Math.max(...cornerXs)) + FILTER_MARGIN, width);
  const bottom = Math.min(Math.ceil(Math.max(...cornerYs)) + FILTER_MARGIN, height);

  // MapLibre stretches an image over its tile, so a coarse raster needs only a small one.
  const sourceSize = Math.hypot(southX - originX, southY - originY);
  const size = sourceSize <= TILE_SIZE / 2 ? TILE_SIZE / 2 : TILE_SIZE;
  const tilePixels = new Uint32Array(size * size);
  const tileImage = { pixels: new Uint8Array(tilePixels.buffer), size };
  if (right <= left || bottom <= top) {
    return tileImage;
  }

  // sharp filters the window to the tile's resolution; the loop then only shifts and rotates it.
  const scale = size / sourceSize;
  const scaledWidth = Math.ceil((right - left) * scale);
  const scaledHeight = Math.ceil((bottom - top) * scale);
  const window = await readRgbaWindow(image, [left, top, right, bottom]);
  const scaledBytes = await openPixels(window, right - left, bottom - top)
    .resize(scaledWidth, scaledHeight, { fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  const scaledPixels = new Uint32Array(new Uint8Array(scaledBytes).buffer);

  const [scaleX, scaleY] = [scaledWidth / (right - left), scaledHeight / (bottom - top)];
  for (let row = 0; row < size; row += 1) {
    const down = (row + 0.5) / size;
    for (let column = 0; column < size; column += 1) {
      const across = (column + 0.5) / size;
      const x = (originX - left + across * (eastX - originX) + down * (southX - originX)) * scaleX;
      const y = (originY - top + across * (eastY - originY) + down * (southY - originY)) * scaleY;
      if (x >= 0 && x < scaledWidth && y >= 0 && y < scaledHeight) {
        tilePixels[row * size + column] =
          scaledPixels[Math.floor(y) * scaledWidth + Math.floor(x)] ?? 0;
      }
    }
  }
  return tileImage;
}
