import type { Bbox } from '@core/models/geo';

export interface ElevationModel {
  bbox: Bbox;
  /** Interpolates bilinearly, across voids too. Returns `null` outside the raster. */
  sampleElevationM(lon: number, lat: number): number | null;
}
