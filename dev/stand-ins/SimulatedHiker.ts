import { computeDestination } from '@core/geo/distance';
import type { GeometryPoint } from '@core/models/geo';

import { Emitter } from './Emitter';
import { HikePath } from './HikePath';
import type { StandInClock } from './StandInClock';
import type { StandInLocation } from './StandInLocation';

export type Activity =
  | { kind: 'stand' }
  /** A negative speed walks back along the path. */
  | { kind: 'walk'; speedKmh: number }
  /** `timestamps` has an entry for each point of the path; `timeMs` is the playback position. */
  | { kind: 'replay'; timestamps: number[]; timeMs: number };

/** Moves along a path while the clock advances, and reports each position as a fix. */
export class SimulatedHiker {
  activity: Activity = { kind: 'stand' };
  distanceAlongM = 0;
  /** Displacement of every fix from the path, to leave the route. */
  offset = { distanceM: 0, bearingDeg: 0 };
  hasSignal = true;
  accuracyM = 6;
  fixIntervalS = 5;
  readonly pathChanges = new Emitter<readonly GeometryPoint[]>();
  private path: HikePath | null = null;

  constructor(
    private readonly clock: StandInClock,
    private readonly location: StandInLocation,
  ) {}

  /** Puts the hiker on `geometry`, which may be a single point, and emits a fix there. */
  async setPath(geometry: readonly GeometryPoint[], distanceAlongM = 0): Promise<void> {
    this.path = new HikePath(geometry);
    this.pathChanges.emit(geometry);
    this.distanceAlongM = distanceAlongM;
    this.activity = { kind: 'stand' };
    await this.emitFix();
  }

  /** Puts the hiker at the start of a recording, which `advance` then plays back. */
  async setRecording(geometry: readonly GeometryPoint[], timestamps: number[]): Promise<void> {
    await this.setPath(geometry);
    this.activity = { kind: 'replay', timestamps, timeMs: timestamps[0] ?? 0 };
  }

  async walk(speedKmh: number, durationS: number): Promise<void> {
    this.activity = { kind: 'walk', speedKmh };
    await this.advance(durationS);
  }

  async stand(durationS: number): Promise<void> {
    this.activity = { kind: 'stand' };
    await this.advance(durationS);
  }

  /** Continues the current activity, with a fix every `fixIntervalS` and one at the end. */
  async advance(durationS: number): Promise<void> {
    for (let remainingS = durationS; remainingS > 0; remainingS -= this.fixIntervalS) {
      const stepS = Math.min(this.fixIntervalS, remainingS);
      this.clock.advanceMs(Math.round(stepS * 1000));
      this.move(stepS);
      await this.emitFix();
    }
  }

  private move(durationS: number): void {
    const { activity, path } = this;
    if (path === null) return;
    if (activity.kind === 'walk') {
      const distanceM = this.distanceAlongM + (activity.speedKmh / 3.6) * durationS;
      this.distanceAlongM = Math.min(Math.max(distanceM, 0), path.lengthM);
    } else if (activity.kind === 'replay') {
      activity.timeMs += durationS * 1000;
      this.distanceAlongM = path.getDistanceAtTimeM(activity.timestamps, activity.timeMs);
    }
  }

  private async emitFix(): Promise<void> {
    if (this.path === null || !this.hasSignal) return;
    const { ele, bearingDeg, ...position } = this.path.getSample(this.distanceAlongM);
    const isWalkingBack = this.activity.kind === 'walk' && this.activity.speedKmh < 0;
    this.location.headings.emit(isWalkingBack ? (bearingDeg + 180) % 360 : bearingDeg);
    await this.location.emitFix({
      t: this.clock.getNowMs(),
      ...computeDestination(position, this.offset.distanceM, this.offset.bearingDeg),
      ...(ele === undefined ? {} : { ele }),
      acc: this.accuracyM,
    });
  }
}
