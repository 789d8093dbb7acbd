import type { Track } from '../library/buildRoute';
import type { GeometryPoint } from '../models/geo';

/** Collects the points of one kind of GPX element: tracks, routes or waypoints. */
export class TrackBuilder {
  /** The first name among the tracks or routes that have points. */
  name: string | null = null;

  private readonly geometry: GeometryPoint[] = [];
  private readonly segmentStartIndices: number[] = [];
  private readonly timestamps: (number | null)[] = [];
  private isSegmentEmpty = true;
  private hasTime = false;
  private hasNonZeroElevation = false;
  private hasElevation = false;
  private elementName: string | null = null;
  private isElementEmpty = true;

  /** Starts a `trk` or an `rte`. */
  startElement(): void {
    this.elementName = null;
    this.isElementEmpty = true;
    this.startSegment();
  }

  setElementName(name: string | null): void {
    this.elementName = name;
    if (!this.isElementEmpty) this.name ??= name;
  }

  startSegment(): void {
    this.isSegmentEmpty = true;
  }

  addPoint(lat: number, lon: number): void {
    if (this.isSegmentEmpty) {
      this.segmentStartIndices.push(this.geometry.length);
      this.name ??= this.elementName;
      this.isSegmentEmpty = false;
      this.isElementEmpty = false;
    }
    this.geometry.push([lat, lon]);
    this.timestamps.push(null);
  }

  getLastPoint(): GeometryPoint | undefined {
    return this.geometry[this.geometry.length - 1];
  }

  setLastElevation(elevationM: number): void {
    const point = this.getLastPoint();
    if (point === undefined) return;
    // Growing the existing array would reserve room for 17 more elements.
    this.geometry[this.geometry.length - 1] = [point[0], point[1], elevationM];
    this.hasElevation = true;
    this.hasNonZeroElevation ||= elevationM !== 0;
  }

  setLastTime(timeMs: number): void {
    this.timestamps[this.timestamps.length - 1] = timeMs;
    this.hasTime = true;
  }

  /** Returns `null` when there is no point. */
  build(): Track | null {
    const { geometry, segmentStartIndices } = this;
    if (geometry.length === 0) return null;
    // Planners without an elevation model write 0 for every point, which would read as flat.
    const isElevationUnknown = this.hasElevation && !this.hasNonZeroElevation;
    return {
      geometry: isElevationUnknown ? geometry.map((point) => [point[0], point[1]]) : geometry,
      segmentStartIndices,
      timestamps: this.hasTime ? this.timestamps : null,
    };
  }
}
