import { measureSection, type RouteProfile, type Section } from '../route/profile';
import type { NavigationStatus } from '../session/status';
import { computeMovingTimeS, createEstimateModel, type PaceModel } from './pace';

/** The way from the hiker to a point of the route. */
export interface PointForecast extends Section {
  /** Distance from the start of the route to the point. */
  distanceFromStartM: number;
  /** `true` for a point behind the hiker. The other figures then describe the way back to it. */
  isPassed: boolean;
  durationS: number;
  etaMs: number;
  isEstimate: boolean;
}

/** Where the hiker is, and how fast they go. */
export interface ForecastOrigin {
  progressM: number;
  pace: PaceModel;
  nowMs: number;
}

/** Before Start (`status` is `null`), the hiker sets off from the start now, at the estimate. */
export function getForecastOrigin(
  status: NavigationStatus | null,
  baseSpeedKmh: number,
  nowMs: number,
): ForecastOrigin {
  return status?.route
    ? { progressM: status.route.progressM, pace: status.pace, nowMs: status.nowMs }
    : { progressM: 0, pace: createEstimateModel(baseSpeedKmh), nowMs };
}

export function computePointForecast(
  profile: RouteProfile,
  alongM: number,
  { progressM, pace, nowMs }: ForecastOrigin,
): PointForecast {
  const section = measureSection(profile, progressM, alongM);
  const durationS = computeMovingTimeS(section, pace);
  return {
    ...section,
    distanceFromStartM: measureSection(profile, 0, alongM).distanceM,
    isPassed: alongM < progressM,
    durationS,
    etaMs: nowMs + durationS * 1000,
    isEstimate: pace.livePaceS === null,
  };
}
