import { mkdir } from 'node:fs/promises';

import type { ClientBase, Pool } from 'pg';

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
import { linkDirectory } from './outputFiles';
import { formatCount, ProgressReporter, type ProgressListener } from './progress';
import { readRegionDirectory, type RegionInput } from './regionDirectory';
import { listRegions, replaceRegion } from './regionTable';
import {
  createRelease,
  deleteUnusedReleases,
  getCurrentReleaseDirectory,
  getRegionOutputDirectory,
  publishRelease,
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

async function prepareRegionDirectories(context: ImportContext): Promise<void> {
  await mkdir(context.regionOutputDirectory, { recursive: true });
  for (const { name } of await listRegions(context.client)) {
    if (name !== context.region.name) {
      await linkDirectory(
        getRegionOutputDirectory(context.previousReleaseDirectory, name),
        getRegionOutputDirectory(context.releaseDirectory, name),
      );
    }
  }
}

async function runSteps(
  client: ClientBase,
  releaseDirectory: string,
  options: ImportOptions,
): Promise<Region> {
  const progress = new ProgressReporter(STEP_COUNT, options.reportProgress);
  const input = await readRegionDirectory(options.regionDirectory);

  progress.startStep('Reading the elevation model');
  if (input.credits.length === 0) {
    progress.reportWarning('without credits.txt, the map credits OpenStreetMap only');
  }
  const elevationModel = await readElevationModel(input.elevationPath);
  progress.finishStep(`${elevationModel.grid.width} x ${elevationModel.grid.height} pixels`);

  progress.startStep('Reading OpenStreetMap data');
  const extract = await loadOsmExtract(client, input.extractPath);
  const bbox = computeRegionBbox(input, extract.bbox, elevationModel.georeference.bbox);
  const id = await replaceRegion(client, { ...input, bbox });
  progress.finishStep(formatCount(extract.elementCount, 'element'));

  const context: ImportContext = {
    client,
    region: { id, name: input.name, directory: options.regionDirectory, bbox },
    elevationModel,
    previousReleaseDirectory: getCurrentReleaseDirectory(options.staticDirectory),
    releaseDirectory,
    regionOutputDirectory: getRegionOutputDirectory(releaseDirectory, input.name),
    reportWarning: (message) => progress.reportWarning(message),
  };
  await prepareRegionDirectories(context);
  for (const step of STEPS) {
    progress.startStep(step.title);
    progress.finishStep(await step.run(context));
  }
  return context.region;
}

/**
 * Adds a region, or replaces the one of the same name. Rows are written in one transaction and
 * files to a new release, so nothing that is served changes unless every step succeeds.
 */
export async function importRegion(options: ImportOptions): Promise<Region> {
  const { pool, staticDirectory } = options;
  const client = await pool.connect();
  try {
    // Held until the connection closes, so that concurrent imports run one after the other.
    await client.query("SELECT pg_advisory_lock(hashtext('duskline region import'))");
    const releaseDirectory = await createRelease(staticDirectory);
    try {
      // JIT compilation takes longer than these queries run.
      await client.query("BEGIN; SET LOCAL jit = off; SET LOCAL work_mem = '64MB'");
      const region = await runSteps(client, releaseDirectory, options);
      await publishRelease(staticDirectory, releaseDirectory, () => client.query('COMMIT'));
      return region;
    } finally {
      await deleteUnusedReleases(staticDirectory);
    }
  } finally {
    // Closing the connection also rolls back an uncommitted transaction.
    client.release(true);
  }
}
