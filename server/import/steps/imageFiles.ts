import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import type { ImportContext } from '../importStep';
import { readInputFile } from '../inputFile';

const IMAGE_EXTENSION = /\.(jpe?g|png|webp|tiff?|gif|svg|heic|avif)$/i;
const JPEG_QUALITY = 78;

/** Returns the sorted paths of the images below `directory`, relative to it; none if it is absent. */
export async function listImageFiles(directory: string): Promise<string[]> {
  if (!existsSync(directory)) return [];
  const fileNames = await readInputFile(directory, () => readdir(directory, { recursive: true }));
  return fileNames.filter((fileName) => IMAGE_EXTENSION.test(fileName)).sort();
}

/** Encodes an upright JPEG without metadata. Warns and resolves to `null` for a damaged image. */
export async function resizeImage(
  context: ImportContext,
  filePath: string,
  maxSizePx: number,
): Promise<Buffer | null> {
  try {
    return await sharp(filePath, { failOn: 'error' })
      .autoOrient()
      .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (error) {
    context.reportWarning(
      `${filePath}: skipped: ${error instanceof Error ? error.message : error}`,
    );
    return null;
  }
}

/** Writes `jpeg` under its hash, which keeps the original file name private. */
export async function publishImage(
  { region, regionOutputDirectory }: ImportContext,
  directoryName: 'photos' | 'thumbnails',
  jpeg: Buffer,
): Promise<{ id: string; url: string }> {
  const id = createHash('sha256').update(jpeg).digest('hex').slice(0, 20);
  const outputDirectory = path.join(regionOutputDirectory, directoryName);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${id}.jpg`), jpeg);
  return { id, url: `/regions/${region.name}/${directoryName}/${id}.jpg` };
}
