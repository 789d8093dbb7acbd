import type { Settings } from '../models/settings';
import { computeEstimateS } from '../pace/estimate';
import { measureSection, type RouteProfile } from '../route/profile';
import { endsAtStart, getPositionAt } from '../route/sampling';
import { getDaylightDeadlineMs, getSunState } from '../sunset/sun';

export type StartLimit =
  | { kind: 'start-by'; atMs: number }
  | { kind: 'too-late' }
  | { kind: 'polar-day' }
  | { kind: 'polar-night' };

export interface LatestStart {
  toEnd: StartLimit;
  /** To the end and back the same way; `null` for a route that ends at its start. */
  withReturn: StartLimit | null;
}

/** Returns the latest times today at which the estimate still ends the margin before sunset. */
export function computeLatestStart(
  profile: RouteProfile,
  { baseSpeedKmh, sunsetMarginMin }: Pick<Settings, 'baseSpeedKmh' | 'sunsetMarginMin'>,
  nowMs: number,
): LatestStart {
  const sun = getSunState(getPositionAt(profile, 0), nowMs);

  function computeLimit(durationS: number): StartLimit {
    if (sun.kind === 'polar-night') return { kind: 'polar-night' };
    if (sun.sunsetMs === null) return { kind: 'polar-day' };
    const atMs = getDaylightDeadlineMs(sun, sunsetMarginMin) - durationS * 1000;
    return atMs >= nowMs ? { kind: 'start-by', atMs } : { kind: 'too-late' };
  }

  const outS = computeEstimateS(measureSection(profile, 0, profile.lengthM), baseSpeedKmh);
  const backS = computeEstimateS(measureSection(profile, profile.lengthM, 0), baseSpeedKmh);
  return {
    toEnd: computeLimit(outS),
    withReturn: endsAtStart(profile) ? null : computeLimit(outS + backS),
  };
}
