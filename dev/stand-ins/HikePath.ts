import { bisectRight } from 'd3-array';

import { computeBearingDeg, computeDistanceM, toLatLon } from '@core/geo/distance';
import type { GeometryPoint, LatLon } from '@core/models/geo';

export interface PathSample extends LatLon {
  ele?: number;
  bearingDeg: number;
}

function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[Math.min(Math.max(index, 0), items.length - 1)];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

/** Returns the fractional index of `value` in `ascendingValues`, clamped to their range. */
function findFractionalIndex(ascendingValues: number[], value: number): number {
  const index = Math.max(bisectRight(ascendingValues, value) - 1, 0);
  const start = getItem(ascendingValues, index);
  const span = getItem(ascendingValues, index + 1) - start;
  return span > 0 ? index + Math.max(value - start, 0) / span : index;
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** A polyline that can be sampled by distance. It is independent of the app's route matching. */
export class HikePath {
  readonly lengthM: number;
  private readonly distancesM: number[];

  constructor(private readonly geometry: readonly GeometryPoint[]) {
    let lengthM = 0;
    this.distancesM = geometry.map((point, index) => {
      lengthM += computeDistanceM(toLatLon(getItem(geometry, index - 1)), toLatLon(point));
      return lengthM;
    });
    this.lengthM = lengthM;
  }

  getSample(distanceM: number): PathSample {
    const fractionalIndex = findFractionalIndex(this.distancesM, distanceM);
    const index = Math.min(Math.floor(fractionalIndex), this.geometry.length - 2);
    const fraction = fractionalIndex - index;
    const from = getItem(this.geometry, index);
    const to = getItem(this.geometry, index + 1);
    return {
      lat: interpolate(from[0], to[0], fraction),
      lon: interpolate(from[1], to[1], fraction),
      ele: from[2] === undefined ? to[2] : interpolate(from[2], to[2] ?? from[2], fraction),
      bearingDeg: computeBearingDeg(toLatLon(from), toLatLon(to)),
    };
  }

  /** Returns the distance reached at `timeMs`, given one timestamp for each point. */
  getDistanceAtTimeM(timestamps: number[], timeMs: number): number {
    const fractionalIndex = findFractionalIndex(timestamps, timeMs);
    const index = Math.floor(fractionalIndex);
    const fromM = getItem(this.distancesM, index);
    return interpolate(fromM, getItem(this.distancesM, index + 1), fractionalIndex - index);
  }
}
