import { getDaylightDeadlineMs, type SunState } from './sun';

/** A warning ends only when the arrival is this far on the safe side, so it does not flicker. */
const HYSTERESIS_MS = 5 * 60_000;

export interface SunsetWarning {
  /** `before-sunset` is within the safety margin. */
  kind: 'before-sunset' | 'after-sunset' | 'before-sunrise' | 'polar-night';
  /** The sunset or sunrise that `kind` names; the arrival itself in polar night. */
  eventMs: number;
  /** The arrival if the hiker walks on from now. Without `hasArrivalTime` it is the current time. */
  arrivalMs: number;
  /** `false` without a route, and after arrival. */
  hasArrivalTime: boolean;
}

export interface SunsetWarningInput {
  sun: SunState;
  nowMs: number;
  /** `null` without a route, and after arrival. */
  remainingS: number | null;
  marginMin: number;
  wasActive: boolean;
}

export function evaluateSunsetWarning(input: SunsetWarningInput): SunsetWarning | null {
  const { sun, nowMs, remainingS } = input;
  const arrivalMs = nowMs + (remainingS ?? 0) * 1000;
  const arrival = { arrivalMs, hasArrivalTime: remainingS !== null };
  const hysteresisMs = input.wasActive ? HYSTERESIS_MS : 0;

  if (sun.kind === 'polar-night') return { ...arrival, kind: 'polar-night', eventMs: arrivalMs };
  if (sun.kind === 'before-sunrise' && arrivalMs < sun.sunriseMs + hysteresisMs) {
    return { ...arrival, kind: 'before-sunrise', eventMs: sun.sunriseMs };
  }
  if (sun.sunsetMs === null) return null;
  if (arrivalMs <= getDaylightDeadlineMs(sun, input.marginMin) - hysteresisMs) return null;
  const kind = arrivalMs > sun.sunsetMs ? 'after-sunset' : 'before-sunset';
  return { ...arrival, kind, eventMs: sun.sunsetMs };
}
