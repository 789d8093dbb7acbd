import { mkdir } from 'node:fs/promises';

import type { Pool } from 'pg';

import { intersectBboxes } from '@core/geo/bbox';
import type { Bbox } from '@core/models/geo';

import { contourStep } from './elevation/contourStep';
import { readElevationModel } from './elevation/elevationModel';
import { satelliteTileStep } from './imagery/satelliteTileStep';
import type { ImportContext, ImportStep, Region } from './importStep';
import { InputFileError } from './inputFile';
import { manifestStep } from './manifest';
import { loadOsmExtract } from './osm/loadOsmExtract';
import { mapFeatureStep } from './osm/mapFeatureStep';
import { formatCount, ProgressReporter, type ProgressListener } from './progress';
import { readRegionDirectory, type RegionInput } from './regionDirectory';
import { replaceRegion } from './regionTable';
import {
  buildRelease,
  getRegionOutputDirectory,
  linkRegionDirectories,
  type ReleaseContext,
} from './release';
import { styleResourceStep } from './resources/styleResourceStep';
import { DATA_STEPS } from './steps/dataSteps';
import { TILE_GRID_BBOX } from './tiles/tileGrid';
import { topoTileStep } from './tiles/topoTileStep';

export interface ImportOptions {
  /** Connected to a migrated database. */
  pool: Pool;
  regionDirectory: string;
  staticDirectory: string;
  reportProgress?: ProgressListener;
}

const STEPS: ImportStep[] = [
  mapFeatureStep,
  ...DATA_STEPS,
  satelliteTileStep,
  contourStep,
  topoTileStep,
  styleResourceStep,
  manifestStep,
];
/** The elevation model and the extract are read before `STEPS`. */
const STEP_COUNT = STEPS.length + 2;

/** A region covers the area where both the extract and the elevation model have data. */
function computeRegionBbox(input: RegionInput, extractBbox: Bbox, elevationBbox: Bbox): Bbox {
  const overlap = intersectBboxes(extractBbox, elevationBbox);
  const bbox = overlap && intersectBboxes(overlap, TILE_GRID_BBOX);
  if (!bbox || bbox[0] === bbox[2] || bbox[1] === bbox[3]) {
    const formatBbox = (edges: Bbox): string => edges.map((edge) => edge.toFixed(3)).join(', ');
    throw new InputFileError(
      input.elevationPath,
      `its bbox (${formatBbox(elevationBbox)}) does not overlap that of the extract ` +
        `(${formatBbox(extractBbox)})`,
    );
  }
  return bbox;
}

async function runSteps(release: ReleaseContext, options: ImportOptions): Promise<Region> {
  const { client, releaseDirectory } = release;
  const progress = new ProgressReporter(STEP_COUNT, options.reportProgress);
  const input = await readRegionDirectory(options.regionDirectory);

  progress.startStep('Reading the elevation model');
  if (input.credits.length === 0) {
    progress.reportWarning(
      'no credits.txt: the app credits only OpenStreetMap for this region. ' +
        'Add the credits that the licenses of its elevation model and imagery require.',
    );
  }
  const elevationModel = await readElevationModel(input.elevationPath);
  progress.finishStep(`${elevationModel.grid.width} x ${elevationModel.grid.height} pixels`);

  progress.startStep('Reading OpenStreetMap data');
  const extract = await loadOsmExtract(client, input.extractPath);
  const bbox = computeRegionBbox(input, extract.bbox, elevationModel.georeference.bbox);
  const id = await replaceRegion(client, { ...input, bbox });
  progress.finishStep(formatCount(extract.elementCount, 'element'));

  const context: ImportContext = {
    ...release,
    region: { id, name: input.name, directory: options.regionDirectory, bbox },
    elevationModel,
    regionOutputDirectory: getRegionOutputDirectory(releaseDirectory, input.name),
    reportWarning: (message) => progress.reportWarning(message),
  };
  await mkdir(context.regionOutputDirectory, { recursive: true });
  await linkRegionDirectories(release, input.name);
  for (const step of STEPS) {
    progress.startStep(step.title);
    progress.finishStep(await step.run(context));
  }
  return context.region;
}

/** Adds a region, or replaces the one of the same name. A failure changes nothing that is served. */
export function importRegion(options: ImportOptions): Promise<Region> {
  return buildRelease(options.pool, options.staticDirectory, (release) =>
    runSteps(release, options),
  );
}
