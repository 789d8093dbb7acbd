import { extent } from 'd3-array';
import { area, line } from 'd3-shape';

import type { ProfileSample } from '@core/route/sampling';

type Pixel = [x: number, y: number];

/** Leaves room for a marker at the highest and the lowest point. */
const VERTICAL_INSET = 10;
/** Keeps a nearly flat route from looking like a mountain. */
const MIN_ELEVATION_SPAN_M = 100;

export interface ChartGeometry {
  toX(alongM: number): number;
  toAlongM(x: number): number;
  getY(x: number): number;
  buildLinePath(fromX: number, toX: number): string;
  buildAreaPath(fromX: number, toX: number): string;
}

/** Maps `samples`, sorted by distance and starting at 0, to a chart of `width` by `height`. */
export function createChartGeometry(
  samples: readonly ProfileSample[],
  width: number,
  height: number,
): ChartGeometry {
  const lengthM = samples.at(-1)?.alongM ?? 0;
  const [minElevationM = 0, maxElevationM = 0] = extent(samples, (sample) => sample.elevationM);
  const spanM = Math.max(maxElevationM - minElevationM, MIN_ELEVATION_SPAN_M);
  const toX = (alongM: number): number => (lengthM > 0 ? (alongM / lengthM) * width : 0);
  const pixels = samples.map(({ alongM, elevationM }): Pixel => {
    const share = (elevationM - minElevationM) / spanM;
    return [toX(alongM), height - VERTICAL_INSET - share * (height - 2 * VERTICAL_INSET)];
  });

  function getY(x: number): number {
    const nextIndex = pixels.findIndex(([pixelX]) => pixelX >= x);
    const next = pixels.at(nextIndex) ?? [0, height];
    const previous = pixels[nextIndex - 1];
    if (previous === undefined) return next[1];
    return previous[1] + ((x - previous[0]) / (next[0] - previous[0])) * (next[1] - previous[1]);
  }

  function slicePixels(fromX: number, toX: number): Pixel[] {
    if (toX <= fromX) return [];
    const inner = pixels.filter(([x]) => x > fromX && x < toX);
    return [[fromX, getY(fromX)], ...inner, [toX, getY(toX)]];
  }

  return {
    toX,
    toAlongM: (x) => (width > 0 ? Math.min(Math.max(x / width, 0), 1) * lengthM : 0),
    getY,
    buildLinePath: (fromX, toX) => line()(slicePixels(fromX, toX)) ?? '',
    buildAreaPath: (fromX, toX) => area().y0(height)(slicePixels(fromX, toX)) ?? '',
  };
}
