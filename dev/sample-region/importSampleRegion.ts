import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { importRegion, type ImportOptions } from '../../server/import/importRegion';
import { generateSampleRegion } from './generateSampleRegion';
import { SAMPLE_REGION_NAME } from './places';

/** Generates the sample region in a temporary directory, and imports it. */
export async function importSampleRegion(
  options: Omit<ImportOptions, 'regionDirectory'>,
): Promise<void> {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), 'duskline-region-'));
  try {
    const regionDirectory = path.join(parentDirectory, SAMPLE_REGION_NAME);
    await generateSampleRegion(regionDirectory);
    await importRegion({ ...options, regionDirectory });
  } finally {
    await rm(parentDirectory, { recursive: true });
  }
}
