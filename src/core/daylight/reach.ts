import { computeTimeWithBreaksS } from '../pace/pace';
import { measureSection } from '../route/profile';
import type { NavigationStatus } from '../session/status';

/** Results are multiples of this, so that the map redraws the mark only when it has really moved. */
const RESOLUTION_M = 20;

/** Bisects for the furthest `alongM` that is reachable. `isReachable(fromM)` is taken as `true`. */
export function findFurthestAlongM(
  fromM: number,
  toM: number,
  isReachable: (alongM: number) => boolean,
): number {
  let reachableIndex = Math.floor(fromM / RESOLUTION_M);
  let unreachableIndex = Math.ceil(toM / RESOLUTION_M);
  while (unreachableIndex - reachableIndex > 1) {
    const middleIndex = Math.floor((reachableIndex + unreachableIndex) / 2);
    if (isReachable(middleIndex * RESOLUTION_M)) reachableIndex = middleIndex;
    else unreachableIndex = middleIndex;
  }
  return reachableIndex * RESOLUTION_M;
}

/**
 * Returns the `alongM` that the hiker will have reached at sunset, breaks included. It is `null`
 * when the arrival comes first, and once the sun has set.
 */
export function findSunsetAlongM({ route, sun, pace, nowMs }: NavigationStatus): number | null {
  const sunsetMs = sun?.sunsetMs ?? null;
  if (!route?.isArrivalWithBreaksAfterSunset || sunsetMs === null || sunsetMs < nowMs) return null;
  const { profile, progressM } = route;
  return findFurthestAlongM(progressM, profile.lengthM, (alongM) => {
    const durationS = computeTimeWithBreaksS(measureSection(profile, progressM, alongM), pace);
    return nowMs + durationS * 1000 <= sunsetMs;
  });
}
