import type { Bbox } from '@core/models/geo';

import type { ElevationModel } from './elevation/elevationModel';
import type { ReleaseContext } from './release';

export interface Region {
  /** `regions.id`. Of two regions that hold the same feature, the higher id is the newer. */
  id: number;
  /** URL-safe form of the directory's name. */
  name: string;
  /** Path of the input files. */
  directory: string;
  bbox: Bbox;
}

/** `client` also has the temporary tables `osm_ways` and `osm_features`. */
export interface ImportContext extends ReleaseContext {
  region: Region;
  elevationModel: ElevationModel;
  /** Starts empty, and is served at `/regions/<region.name>/`. */
  regionOutputDirectory: string;
  /** Reports a problem that does not stop the import, such as a skipped photo. */
  reportWarning(message: string): void;
}

export interface ImportStep<Context = ImportContext> {
  title: string;
  /** Resolves to a summary for the progress output, such as `372 tiles`. */
  run(context: Context): Promise<string>;
}
