import type { TrackPoint } from '../models/session';
import { cacheByIdentity } from '../route/cacheByIdentity';
import { findPasses } from '../route/passes';
import {
  extendSection,
  getRouteProfile,
  measureSection,
  type RouteProfile,
  type Section,
} from '../route/profile';
import { listTrackPoints, type RecordedTrack } from './track';
import { buildRecordedShape } from './trackShape';

/** Two recordings of one trail lie within this distance of each other. */
const SAME_TRAIL_DISTANCE_M = 30;
/** An earlier pass that saves less than this can be the switchback below. */
const MIN_SAVING_M = 1000;

function buildProfile(points: readonly TrackPoint[]): RouteProfile {
  return getRouteProfile(buildRecordedShape(points));
}

/** `chunks` changes once in 100 points, so the cost of a call ignores the track's length. */
const getChunksProfile = cacheByIdentity((chunks: RecordedTrack['chunks']) =>
  buildProfile(listTrackPoints({ chunks, tail: [] })),
);

/**
 * Measures the way from the end of `track` back to its start. For a hiker who has been at this
 * position before, as on the way down from a summit, it begins at that earlier pass.
 */
export function measureRetrace({ chunks, tail }: RecordedTrack): Section {
  const lastChunkPoint = chunks[chunks.length - 1]?.slice(-1) ?? [];
  const tailProfile = buildProfile([...lastChunkPoint, ...tail]);
  const tailSection = measureSection(tailProfile, tailProfile.lengthM, 0);
  const position = tail[tail.length - 1];
  if (chunks.length === 0 || !position) return tailSection;

  const profile = getChunksProfile(chunks);
  const earlierPass = findPasses(profile, position, SAME_TRAIL_DISTANCE_M).find(
    ({ alongM, offsetM }) =>
      offsetM <= SAME_TRAIL_DISTANCE_M &&
      profile.lengthM + tailProfile.lengthM - alongM >= MIN_SAVING_M,
  );
  return earlierPass
    ? measureSection(profile, earlierPass.alongM, 0)
    : extendSection(measureSection(profile, profile.lengthM, 0), tailSection);
}
