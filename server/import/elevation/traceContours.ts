import maplibreContour from 'maplibre-contour';

import { createRuler } from '@core/geo/distance';

import { getGridValue, type ElevationModel } from './elevationModel';

export interface Contour {
  elevationM: number;
  positions: [lon: number, lat: number][];
}

/** Every contour interval of the tiles is a multiple of one of these. */
const CONTOUR_INTERVALS_M = [20, 50];
const TRACE_INTERVAL_M = 10;

/** Tracing time grows faster than the area, so the grid is traced in windows of this many cells. */
const WINDOW_CELL_COUNT = 128;
/** maplibre-contour rounds to integers, which this scale makes negligible. */
const UNITS_PER_CELL = 256;
/** Finer models are subsampled, because tiles cannot show their detail. */
const MIN_CELL_SIZE_M = 15;

/** A value exactly on a contour would give zero-length segments in integer models. */
const TIE_BREAK_M = 0.01;

function getPixelStride({ georeference }: ElevationModel): number {
  const origin = georeference.projectToLonLat(0, 0);
  const pixelSizeM = createRuler(origin[1]).distance(origin, georeference.projectToLonLat(0, 1));
  return Math.max(1, Math.floor(MIN_CELL_SIZE_M / pixelSizeM));
}

function* traceWindow(
  { grid, georeference }: ElevationModel,
  left: number,
  top: number,
  stride: number,
): Generator<Contour> {
  // The blur removes the noise that tree tops add to a surface model.
  const getSmoothedValue = (x: number, y: number): number => {
    const [column, row] = [left + x * stride, top + y * stride];
    if (column >= grid.width || row >= grid.height) {
      return NaN;
    }
    const neighborSum =
      getGridValue(grid, column - stride, row) +
      getGridValue(grid, column + stride, row) +
      getGridValue(grid, column, row - stride) +
      getGridValue(grid, column, row + stride);
    return getGridValue(grid, column, row) / 2 + neighborSum / 8 + TIE_BREAK_M;
  };
  const pointCount = WINDOW_CELL_COUNT + 1;
  const linesByElevation = maplibreContour.generateIsolines(
    TRACE_INTERVAL_M,
    new maplibreContour.HeightTile(pointCount, pointCount, getSmoothedValue),
    WINDOW_CELL_COUNT * UNITS_PER_CELL,
    0,
  );
  const toPixel = (origin: number, units = 0): number =>
    origin + (units / UNITS_PER_CELL) * stride + 0.5;

  for (const [key, lines] of Object.entries(linesByElevation)) {
    const elevationM = Number(key);
    if (!CONTOUR_INTERVALS_M.some((intervalM) => elevationM % intervalM === 0)) {
      continue;
    }
    for (const line of lines) {
      const positions = Array.from({ length: line.length / 2 }, (_, index) =>
        georeference.projectToLonLat(
          toPixel(left, line[2 * index]),
          toPixel(top, line[2 * index + 1]),
        ),
      );
      yield { elevationM, positions };
    }
  }
}

/** A contour that crosses windows comes in parts, whose ends coincide. */
export function* traceContours(model: ElevationModel): Generator<Contour> {
  const stride = getPixelStride(model);
  for (let top = 0; top < model.grid.height; top += WINDOW_CELL_COUNT * stride) {
    for (let left = 0; left < model.grid.width; left += WINDOW_CELL_COUNT * stride) {
      yield* traceWindow(model, left, top, stride);
    }
  }
}
