import type { GeoTIFFImage } from 'geotiff';

import { readInputFile } from '../inputFile';
import { withGeoRaster, type Georeference } from '../raster/geoRaster';
import { fillVoids, type ElevationGrid } from './fillVoids';

/** The grid is held in memory at 4 bytes a pixel, and at 12 while voids are filled. */
const MAX_PIXEL_COUNT = 250_000_000;
const ROWS_PER_READ = 512;

/** Other values are voids, as rasters often use -9999 or -32768 without declaring it. */
const VALID_ELEVATION_RANGE_M = { min: -500, max: 9_000 };

export interface ElevationModel {
  georeference: Georeference;
  grid: ElevationGrid;
  /** Interpolates bilinearly, across voids too. Returns `null` outside the raster's data. */
  sampleElevationM(lon: number, lat: number): number | null;
}

async function readGrid(image: GeoTIFFImage): Promise<ElevationGrid> {
  const [width, height] = [image.getWidth(), image.getHeight()];
  if (image.getSamplesPerPixel() !== 1) {
    throw new Error(`expected 1 band of elevations, found ${image.getSamplesPerPixel()} bands`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new Error(
      `${width} x ${height} pixels exceeds the limit of ${MAX_PIXEL_COUNT}; ` +
        'resample the raster or split the region',
    );
  }
  const values = new Float32Array(width * height);
  for (let top = 0; top < height; top += ROWS_PER_READ) {
    const window = [0, top, width, Math.min(top + ROWS_PER_READ, height)];
    values.set(await image.readRasters({ window, interleave: true }), top * width);
  }
  const noDataValue = image.getGDALNoData();
  const { min, max } = VALID_ELEVATION_RANGE_M;
  values.forEach((value, index) => {
    if (value === noDataValue || value < min || value > max) {
      values[index] = NaN;
    }
  });
  if (values.every(Number.isNaN)) {
    throw new Error(`no pixel holds an elevation between ${min} and ${max} m`);
  }
  return { width, height, values };
}

/** Returns the value of the pixel, or of the nearest one when it is outside the grid. */
export function getGridValue(grid: ElevationGrid, column: number, row: number): number {
  const clampedColumn = Math.min(Math.max(column, 0), grid.width - 1);
  const clampedRow = Math.min(Math.max(row, 0), grid.height - 1);
  return grid.values[clampedRow * grid.width + clampedColumn] ?? NaN;
}

function sampleGrid(grid: ElevationGrid, x: number, y: number): number | null {
  if (!(x >= 0 && x <= grid.width && y >= 0 && y <= grid.height)) {
    return null;
  }
  const [column, row] = [Math.floor(x - 0.5), Math.floor(y - 0.5)];
  const [fractionX, fractionY] = [x - 0.5 - column, y - 0.5 - row];
  const sampleRow = (rowIndex: number): number =>
    getGridValue(grid, column, rowIndex) * (1 - fractionX) +
    getGridValue(grid, column + 1, rowIndex) * fractionX;
  const elevationM = sampleRow(row) * (1 - fractionY) + sampleRow(row + 1) * fractionY;
  return Number.isNaN(elevationM) ? null : elevationM;
}

export function readElevationModel(path: string): Promise<ElevationModel> {
  return readInputFile(path, () =>
    withGeoRaster(path, async (image, georeference) => {
      const grid = await readGrid(image);
      fillVoids(grid);
      return {
        georeference,
        grid,
        sampleElevationM: (lon, lat) => sampleGrid(grid, ...georeference.projectToPixel(lon, lat)),
      };
    }),
  );
}
