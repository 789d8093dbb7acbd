import sharp, { type Exif } from 'sharp';

/** EXIF GPS tags for 46.5° N, 8.5° E, the origin of `toPosition`. */
export const ORIGIN_GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '46/1 30/1 0/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '8/1 30/1 0/1',
};

export function createJpeg(
  exif: Exif = {},
  { width = 40, background = 'green' } = {},
): Promise<Buffer> {
  return sharp({ create: { width, height: width / 2, channels: 3, background } })
    .withExif(exif)
    .jpeg()
    .toBuffer();
}
