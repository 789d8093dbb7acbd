import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildOsmElements } from './buildOsmElements';
import { encodeOsmPbf } from './osmPbf';
import { writeEncyclopedia, writePhotos } from './pictures';
import { SAMPLE_BBOX } from './places';
import { drawImagery, encodeGeoTiff } from './rasters';
import { buildElevations } from './terrain';

const CREDITS =
  'Glimmerdale is a fictional valley, generated as sample data. Do not hike with it.\n';

/** Writes Glimmerdale in the import format. The output is the same on every run. */
export async function generateSampleRegion(outputDirectory: string): Promise<void> {
  const elevations = buildElevations();
  const files = {
    'extract.osm.pbf': encodeOsmPbf(buildOsmElements(elevations), SAMPLE_BBOX),
    'elevation.tif': encodeGeoTiff(elevations),
    'imagery.tif': encodeGeoTiff(drawImagery(elevations)),
    'credits.txt': CREDITS,
  };
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(outputDirectory, fileName), content);
  }
  await writeEncyclopedia(outputDirectory);
  await writePhotos(outputDirectory);
}
