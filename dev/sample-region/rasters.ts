import { writeArrayBuffer } from 'geotiff';

import {
  CELL_SIZE_M,
  getCellCenter,
  GRID_HEIGHT,
  GRID_WIDTH,
  interpolate,
  sampleCells,
  type GridPoint,
} from './grid';
import { getNoise } from './noise';
import { SAMPLE_BBOX } from './places';
import { getForestDensity, isInLake } from './terrain';

type Color = [red: number, green: number, blue: number];

const MEADOW: Color = [104, 132, 68];
const HEATH: Color = [128, 122, 86];
const ROCK: Color = [136, 130, 124];
const SNOW: Color = [232, 236, 242];
const FOREST: Color = [36, 68, 42];
const WATER: Color = [22, 72, 104];

/** `values` has one or three samples for each cell. */
export function encodeGeoTiff(values: Float32Array | Uint8Array): Buffer {
  const [west, south, east, north] = SAMPLE_BBOX;
  return Buffer.from(
    writeArrayBuffer(values, {
      width: GRID_WIDTH,
      height: GRID_HEIGHT,
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ModelPixelScale: [(east - west) / GRID_WIDTH, (north - south) / GRID_HEIGHT, 0],
      ModelTiepoint: [0, 0, 0, west, north, 0],
    }),
  );
}

function mixColors(from: Color, to: Color, fraction: number): Color {
  return [
    interpolate(from[0], to[0], fraction),
    interpolate(from[1], to[1], fraction),
    interpolate(from[2], to[2], fraction),
  ];
}

function getGroundColor(elevations: Float32Array, point: GridPoint): number[] {
  if (isInLake(point)) return WATER;
  const [x, y] = point;
  const elevationM = sampleCells(elevations, point);
  const slopeEast = (sampleCells(elevations, [x + 1, y]) - elevationM) / CELL_SIZE_M;
  const slopeSouth = (sampleCells(elevations, [x, y + 1]) - elevationM) / CELL_SIZE_M;
  const variedM = elevationM + 160 * getNoise(x, y, 10);

  let color = mixColors(MEADOW, HEATH, (variedM - 1900) / 400);
  color = mixColors(color, ROCK, (variedM - 2650) / 250 + Math.hypot(slopeEast, slopeSouth) * 1.5);
  color = mixColors(color, SNOW, (variedM - 2780) / 60 + slopeSouth * 2);
  color = mixColors(color, FOREST, getForestDensity(point, elevationM) * 4 + 0.5);
  const light =
    0.92 + 0.4 * Math.tanh(slopeEast * 0.8 + slopeSouth * 0.6) + 0.1 * getNoise(x, y, 2, 2);
  return color.map((channel) => Math.min(channel * light, 255));
}

/** Draws a shaded view of the ground cover, in place of a satellite image. */
export function drawImagery(elevations: Float32Array): Uint8Array {
  const pixels = new Uint8Array(elevations.length * 3);
  for (const index of elevations.keys()) {
    pixels.set(getGroundColor(elevations, getCellCenter(index)), index * 3);
  }
  return pixels;
}
