import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { computeDestination } from '@core/geo/distance';
import type { RouteShape } from '@core/models/route';
import type { TrackPoint } from '@core/models/session';
import { getRouteProfile, type RouteProfile } from '@core/route/profile';
import { getElevationAt, getPositionAt } from '@core/route/sampling';

/** Returns a generator of numbers from 0 to 1 that repeats for the same `seed`. */
export function createSeededRandom(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  return () => uniformFloat64(generator);
}

export interface FixOptions {
  intervalS: number;
  accuracyM: number;
  /** Each fix lands anywhere within this radius. */
  scatterM: number;
  /** Each elevation is wrong by up to this much, in either direction. */
  elevationNoiseM: number;
  seed: number;
}

const DEFAULT_OPTIONS: FixOptions = {
  intervalS: 5,
  accuracyM: 6,
  scatterM: 0,
  elevationNoiseM: 0,
  seed: 1,
};

/** Generates the fixes of a hiker on a path. It needs no services, so core tests and benchmarks use it. */
export class FixSequence {
  alongM = 0;
  readonly options: FixOptions;
  private profile: RouteProfile;
  private readonly getRandom: () => number;

  constructor(
    path: RouteShape,
    public nowMs: number,
    options: Partial<FixOptions> = {},
  ) {
    this.profile = getRouteProfile(path);
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.getRandom = createSeededRandom(this.options.seed);
  }

  /** Moves the hiker onto another path, with no time passing. */
  setPath(path: RouteShape, alongM = 0): void {
    this.profile = getRouteProfile(path);
    this.alongM = alongM;
  }

  /** Returns a fix for the present time and position. */
  createFix(): TrackPoint {
    const { scatterM, elevationNoiseM, accuracyM } = this.options;
    const position = getPositionAt(this.profile, this.alongM);
    const errorM = scatterM * Math.sqrt(this.getRandom());
    const elevationM = getElevationAt(this.profile, this.alongM);
    return {
      t: this.nowMs,
      ...computeDestination(position, errorM, this.getRandom() * 360),
      ...(elevationM === null
        ? {}
        : { ele: elevationM + (this.getRandom() * 2 - 1) * elevationNoiseM }),
      acc: accuracyM,
    };
  }

  /** A negative speed walks back along the path. The last fix is at `durationS` exactly. */
  walk(speedKmh: number, durationS: number): TrackPoint[] {
    const fixes: TrackPoint[] = [];
    for (let remainingS = durationS; remainingS > 0; remainingS -= this.options.intervalS) {
      const stepS = Math.min(this.options.intervalS, remainingS);
      const alongM = this.alongM + (speedKmh / 3.6) * stepS;
      this.alongM = Math.min(Math.max(alongM, 0), this.profile.lengthM);
      this.nowMs += Math.ceil(stepS * 1000);
      fixes.push(this.createFix());
    }
    return fixes;
  }

  walkTo(alongM: number, speedKmh = 4): TrackPoint[] {
    const distanceM = alongM - this.alongM;
    return this.walk(Math.sign(distanceM) * speedKmh, Math.abs(distanceM) / (speedKmh / 3.6));
  }

  stand(durationS: number): TrackPoint[] {
    return this.walk(0, durationS);
  }
}
