import type { ClientBase } from 'pg';

import type { Bbox } from '@core/models/geo';

import type { ElevationModel } from './elevation/elevationModel';

export interface Region {
  /** `regions.id`. Of two regions that hold the same feature, the higher id is the newer. */
  id: number;
  /** URL-safe form of the directory's name. */
  name: string;
  /** Path of the input files. */
  directory: string;
  bbox: Bbox;
}

export interface ImportContext {
  /** Inside the import's transaction, with the temporary `osm_ways` and `osm_features`. */
  client: ClientBase;
  region: Region;
  elevationModel: ElevationModel;
  /** Root of the static files being served. It does not exist before the first import. */
  previousReleaseDirectory: string;
  /** Root of the static files that go live when the import succeeds. */
  releaseDirectory: string;
  /** Starts empty, and is served at `/regions/<region.name>/`. */
  regionOutputDirectory: string;
  /** Reports a problem that does not stop the import, such as a skipped photo. */
  reportWarning(message: string): void;
}

export interface ImportStep {
  title: string;
  /** Resolves to a summary for the progress output, such as `372 tiles`. */
  run(context: ImportContext): Promise<string>;
}
