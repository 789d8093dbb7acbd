import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';

import type { Bbox } from '@core/models/geo';
import { encodeOsmPbf, type OsmElements } from '@dev/sample-region/osmPbf';

import { importRegion } from '../../server/import/importRegion';
import { writeFiles, type TestEnvironment } from '../../server/testing/testRegion';
import { encodeTestRaster } from './geoTiff';

export type RegionFiles = Record<string, Buffer | string>;

/** A slope that rises northward, from `baseElevationM` at latitude 46.5 by 100 m per 0.01°. */
export function encodeSlope(bbox: Bbox, baseElevationM = 1000): Buffer {
  return encodeTestRaster({
    bbox,
    size: 32,
    arrayType: Float32Array,
    getSamples: (_, lat) => [baseElevationM + (lat - 46.5) * 10_000],
  });
}

export function encodePlainImagery(bbox: Bbox, color: number[]): Buffer {
  return encodeTestRaster({ bbox, size: 8, arrayType: Uint8Array, getSamples: () => color });
}

export function buildRequiredFiles(bbox: Bbox, elements: OsmElements): RegionFiles {
  return { 'extract.osm.pbf': encodeOsmPbf(elements, bbox), 'elevation.tif': encodeSlope(bbox) };
}

/** Writes `files` to a new directory called `name`, and runs the whole import on it. */
export async function importFiles(
  { database, staticDirectory }: TestEnvironment,
  name: string,
  files: RegionFiles,
): Promise<void> {
  const regionDirectory = path.join(await mkdtemp(path.join(staticDirectory, 'input-')), name);
  await writeFiles(regionDirectory, files);
  await importRegion({ pool: database.pool, regionDirectory, staticDirectory });
}
