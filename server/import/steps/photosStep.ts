import { readFile } from 'node:fs/promises';
import path from 'node:path';

import exifr from 'exifr';
import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@core/models/geo';

import { copyRows, type CopyRow } from '../copyRows';
import type { ImportContext, ImportStep } from '../importStep';
import { readInputFile } from '../inputFile';
import { readImageCredits } from './imageCredits';
import { listImageFiles, publishImage, resizeImage } from './imageFiles';

const MAX_PHOTO_SIZE_PX = 1280;

const geotagSchema = z
  .object({
    latitude: latitudeSchema,
    longitude: longitudeSchema,
    DateTimeOriginal: z.string().optional().catch(undefined),
    OffsetTimeOriginal: z.string().optional().catch(undefined),
  })
  // Cameras without a fix write 0, 0.
  .refine(({ latitude, longitude }) => latitude !== 0 || longitude !== 0);
type Geotag = z.infer<typeof geotagSchema>;

async function readGeotag(image: Buffer): Promise<Geotag | null> {
  const exif = await exifr.parse(image, { reviveValues: false }).catch(() => undefined);
  return geotagSchema.safeParse(exif).data ?? null;
}

/** EXIF writes `2024:08:10 14:03:26` in local time. Without an offset it is taken as UTC. */
function parseCaptureTime({ DateTimeOriginal = '', OffsetTimeOriginal }: Geotag): string | null {
  const localTime = DateTimeOriginal.replace(/^(\d{4}):(\d{2}):(\d{2}) /, '$1-$2-$3T');
  const time = new Date(`${localTime}${OffsetTimeOriginal || 'Z'}`);
  return Number.isNaN(time.getTime()) ? null : time.toISOString();
}

async function* generatePhotoRows(
  context: ImportContext,
  directory: string,
  fileNames: string[],
): AsyncGenerator<CopyRow> {
  const getCredit = await readImageCredits(directory);
  for (const fileName of fileNames) {
    const filePath = path.join(directory, fileName);
    const original = await readInputFile(filePath, () => readFile(filePath));
    const geotag = await readGeotag(original);
    if (geotag === null) {
      context.reportWarning(`${filePath}: skipped: no GPS position in its EXIF data`);
      continue;
    }
    const jpeg = await resizeImage(context, filePath, MAX_PHOTO_SIZE_PX);
    if (jpeg === null) continue;
    const { id, url } = await publishImage(context, 'photos', jpeg);
    const credit = await getCredit(fileName, original);
    const position = `SRID=4326;POINT(${geotag.longitude} ${geotag.latitude})`;
    yield [context.region.id, id, url, parseCaptureTime(geotag), credit, position];
  }
}

export const photosStep: ImportStep = {
  title: 'Photos',
  async run(context) {
    const directory = path.join(context.region.directory, 'photos');
    const fileNames = await listImageFiles(directory);
    const photoCount = await copyRows(
      context.client,
      'photos (region_id, id, url, taken_at, credit, position)',
      generatePhotoRows(context, directory, fileNames),
    );
    return `${photoCount} of ${fileNames.length} photos`;
  },
};
