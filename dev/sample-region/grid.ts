import { createRuler } from '@core/geo/distance';
import type { LatLon } from '@core/models/geo';

import { SAMPLE_BBOX } from './places';

/** Position in cells of the elevation grid, from the north-west corner. */
export type GridPoint = [x: number, y: number];

export const CELL_SIZE_M = 30;

const [WEST, SOUTH, EAST, NORTH] = SAMPLE_BBOX;
const ruler = createRuler((SOUTH + NORTH) / 2);

export const GRID_WIDTH = Math.round(ruler.distance([WEST, SOUTH], [EAST, SOUTH]) / CELL_SIZE_M);
export const GRID_HEIGHT = Math.round(ruler.distance([WEST, SOUTH], [WEST, NORTH]) / CELL_SIZE_M);

export function toGridPoint({ lat, lon }: LatLon): GridPoint {
  return [
    ((lon - WEST) / (EAST - WEST)) * GRID_WIDTH,
    ((NORTH - lat) / (NORTH - SOUTH)) * GRID_HEIGHT,
  ];
}

export function toPosition([x, y]: GridPoint): LatLon {
  return {
    lat: NORTH - (y / GRID_HEIGHT) * (NORTH - SOUTH),
    lon: WEST + (x / GRID_WIDTH) * (EAST - WEST),
  };
}

export function getCellIndex([x, y]: GridPoint): number {
  const column = Math.min(Math.max(Math.floor(x), 0), GRID_WIDTH - 1);
  const row = Math.min(Math.max(Math.floor(y), 0), GRID_HEIGHT - 1);
  return row * GRID_WIDTH + column;
}

export function getCellCenter(index: number): GridPoint {
  return [(index % GRID_WIDTH) + 0.5, Math.floor(index / GRID_WIDTH) + 0.5];
}

/** Returns one value for each cell, row by row. */
export function mapCells(getValue: (center: GridPoint) => number): Float32Array {
  return new Float32Array(GRID_WIDTH * GRID_HEIGHT).map((_, index) =>
    getValue(getCellCenter(index)),
  );
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * Math.min(Math.max(fraction, 0), 1);
}

function sampleRow(values: Float32Array, x: number, row: number): number {
  const left = Math.floor(x - 0.5);
  const leftValue = values[getCellIndex([left, row])] ?? 0;
  return interpolate(leftValue, values[getCellIndex([left + 1, row])] ?? 0, x - 0.5 - left);
}

/** Interpolates bilinearly between cell centers. */
export function sampleCells(values: Float32Array, [x, y]: GridPoint): number {
  const top = Math.floor(y - 0.5);
  return interpolate(sampleRow(values, x, top), sampleRow(values, x, top + 1), y - 0.5 - top);
}
