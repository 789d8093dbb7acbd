import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Bbox } from '@core/models/geo';

import type { StoredRegion } from '../regionTable';
import { getRegionOutputDirectory } from '../release';

export interface ImageryRegion {
  bbox: Bbox;
  tileDirectory: string;
}

/** A region keeps its own imagery tiles, so that overlaps can be merged again without its input. */
export function getImageryTileDirectory(releaseDirectory: string, regionName: string): string {
  return path.join(getRegionOutputDirectory(releaseDirectory, regionName), 'imagery');
}

/** Returns those of `regions` that have imagery tiles in the release, in the same order. */
export function listImageryRegions(
  releaseDirectory: string,
  regions: StoredRegion[],
): ImageryRegion[] {
  return regions.flatMap(({ name, imageryBbox }) => {
    const tileDirectory = getImageryTileDirectory(releaseDirectory, name);
    return imageryBbox && existsSync(tileDirectory) ? [{ bbox: imageryBbox, tileDirectory }] : [];
  });
}
