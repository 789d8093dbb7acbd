import { getTimes } from 'suncalc';

import type { LatLon } from '../models/geo';

const DAY_MS = 86_400_000;
/** Positions are rounded to 0.001°, so that consecutive fixes share one cached solar day. */
const POSITION_STEPS_PER_DEGREE = 1000;

/** The sun at one moment of a solar day, which runs from solar midnight to solar midnight. */
export type SunState =
  /** `sunsetMs` is `null` in polar day. */
  | { kind: 'up'; sunsetMs: number | null }
  | { kind: 'before-sunrise'; sunriseMs: number; sunsetMs: number | null }
  | { kind: 'after-sunset'; sunsetMs: number }
  | { kind: 'polar-night'; sunsetMs: null };

interface SolarDay extends LatLon {
  noonMs: number;
  sunriseMs: number | null;
  sunsetMs: number | null;
  isPolarNight: boolean;
}

let cachedDay: SolarDay | null = null;

function computeSolarDay(position: LatLon, timeMs: number): SolarDay {
  const times = getTimes(new Date(timeMs), position.lat, position.lon);
  return {
    ...position,
    noonMs: times.solarNoon.getTime(),
    sunriseMs: times.sunrise?.getTime() ?? null,
    sunsetMs: times.sunset?.getTime() ?? null,
    isPolarNight: times.alwaysDown === true,
  };
}

function getSolarDay(position: LatLon, nowMs: number): SolarDay {
  const lat = Math.round(position.lat * POSITION_STEPS_PER_DEGREE) / POSITION_STEPS_PER_DEGREE;
  const lon = Math.round(position.lon * POSITION_STEPS_PER_DEGREE) / POSITION_STEPS_PER_DEGREE;
  const containsNow = ({ noonMs }: SolarDay): boolean => Math.abs(nowMs - noonMs) <= DAY_MS / 2;
  if (cachedDay?.lat === lat && cachedDay.lon === lon && containsNow(cachedDay)) return cachedDay;

  // suncalc selects the day by mean solar time, which is up to 16 minutes from true solar time.
  const day = computeSolarDay({ lat, lon }, nowMs);
  cachedDay = containsNow(day)
    ? day
    : computeSolarDay({ lat, lon }, day.noonMs + Math.sign(nowMs - day.noonMs) * DAY_MS);
  return cachedDay;
}

/** Uses the sea-level horizon. The sunset can fall after civil midnight. */
export function getSunState(position: LatLon, nowMs: number): SunState {
  const { sunriseMs, sunsetMs, isPolarNight } = getSolarDay(position, nowMs);
  if (isPolarNight) return { kind: 'polar-night', sunsetMs: null };
  if (sunriseMs !== null && nowMs < sunriseMs)
    return { kind: 'before-sunrise', sunriseMs, sunsetMs };
  if (sunsetMs !== null && nowMs > sunsetMs) return { kind: 'after-sunset', sunsetMs };
  return { kind: 'up', sunsetMs };
}

/** Returns the sunset minus `marginMin`: Infinity in polar day, and -Infinity in polar night. */
export function getDaylightDeadlineMs(sun: SunState, marginMin: number): number {
  if (sun.kind === 'polar-night') return -Infinity;
  return sun.sunsetMs === null ? Infinity : sun.sunsetMs - marginMin * 60_000;
}
