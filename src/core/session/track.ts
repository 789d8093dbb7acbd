import { computeDistanceM } from '../geo/distance';
import type { TrackPoint } from '../models/session';
import { isRecordingGap } from './trackShape';

const CHUNK_POINT_COUNT = 100;

/**
 * The recorded points, as polylines to draw. A line repeats the last point of the line before it,
 * unless a recording gap separates them.
 */
export interface RecordedTrack {
  /** Finished lines. The array and its lines keep their identity until a line is added. */
  chunks: readonly (readonly TrackPoint[])[];
  /** The growing line, with at most `CHUNK_POINT_COUNT` points. */
  tail: readonly TrackPoint[];
  /** Excludes recording gaps. */
  distanceM: number;
}

export const EMPTY_TRACK: RecordedTrack = { chunks: [], tail: [], distanceM: 0 };

/** Keeps 1 cm of position and 10 cm of elevation, so that stored tracks stay short. */
function roundPoint({ t, lat, lon, ele, acc }: TrackPoint): TrackPoint {
  return {
    t,
    lat: Math.round(lat * 1e7) / 1e7,
    lon: Math.round(lon * 1e7) / 1e7,
    ...(ele === undefined ? {} : { ele: Math.round(ele * 10) / 10 }),
    acc: Math.round(acc),
  };
}

export function appendTrackPoint(track: RecordedTrack, exactPoint: TrackPoint): RecordedTrack {
  const { chunks, tail } = track;
  const point = roundPoint(exactPoint);
  const previous = tail[tail.length - 1];
  if (!previous) return { ...track, tail: [point] };
  if (isRecordingGap(previous, point))
    return { ...track, chunks: [...chunks, tail], tail: [point] };

  const distanceM = track.distanceM + computeDistanceM(previous, point);
  return tail.length < CHUNK_POINT_COUNT
    ? { chunks, tail: [...tail, point], distanceM }
    : { chunks: [...chunks, tail], tail: [previous, point], distanceM };
}

/** Returns -Infinity for an empty track. */
export function getTrackEndMs({ tail }: RecordedTrack): number {
  return tail[tail.length - 1]?.t ?? -Infinity;
}

/** Returns each point later than `afterMs` once, in time order. */
export function listTrackPoints(
  { chunks, tail }: Pick<RecordedTrack, 'chunks' | 'tail'>,
  afterMs = -Infinity,
): TrackPoint[] {
  return [...chunks, tail]
    .filter((line) => (line[line.length - 1]?.t ?? afterMs) > afterMs)
    .flat()
    .filter((point, index, points) => point.t > afterMs && point !== points[index - 1]);
}
