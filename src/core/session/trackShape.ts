import { computeDistanceM } from '../geo/distance';
import type { GeometryPoint } from '../models/geo';
import type { RouteShape } from '../models/route';
import type { TrackPoint } from '../models/session';

const GAP_MIN_DURATION_MS = 5 * 60_000;
const GAP_MIN_DISTANCE_M = 300;

export interface RecordedShape extends RouteShape {
  /** Epoch milliseconds for each point of `geometry`. */
  timestamps: number[];
}

/** `true` when the way between two consecutive track points was not recorded. */
export function isRecordingGap(from: TrackPoint, to: TrackPoint): boolean {
  return to.t - from.t > GAP_MIN_DURATION_MS && computeDistanceM(from, to) > GAP_MIN_DISTANCE_M;
}

/** Converts track points to a shape, with a new segment after each recording gap. */
export function buildRecordedShape(points: readonly TrackPoint[]): RecordedShape {
  const segmentStartIndices = [0];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (previous && isRecordingGap(previous, point)) segmentStartIndices.push(index);
  });
  return {
    geometry: points.map(({ lat, lon, ele }): GeometryPoint =>
      ele === undefined ? [lat, lon] : [lat, lon, ele],
    ),
    segmentStartIndices,
    timestamps: points.map(({ t }) => t),
  };
}
