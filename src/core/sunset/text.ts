import { describeRouteHut, type RouteHut } from '../daylight/huts';
import type { Formatters } from '../format/formatters';
import { formatDuration } from '../format/time';
import type { SunState } from './sun';
import type { SunsetWarning } from './warning';

export interface WarningText {
  title: string;
  detail: string;
}

/** Returns the text that replaces the sunset time, or `null` when `sun.sunsetMs` is to be shown. */
export function describeMissingSunset(sun: SunState): string | null {
  if (sun.kind !== 'up') return 'sun below horizon';
  return sun.sunsetMs === null ? 'no sunset today' : null;
}

function formatTitle({ kind, eventMs, arrivalMs, hasArrivalTime }: SunsetWarning): string {
  if (kind === 'before-sunrise' || kind === 'polar-night') {
    return hasArrivalTime ? 'Arrival in the dark' : 'The sun is down';
  }
  // Clock times drop their seconds, and the difference must agree with the two that are shown.
  const differenceMin = Math.abs(Math.floor(arrivalMs / 60_000) - Math.floor(eventMs / 60_000));
  if (differenceMin === 0) return hasArrivalTime ? 'Arrival at sunset' : 'The sun is setting';
  const difference = formatDuration(differenceMin * 60);
  if (kind === 'before-sunset') {
    return hasArrivalTime ? `Arrival ${difference} before sunset` : `Sunset in ${difference}`;
  }
  return hasArrivalTime ? `Arrival ${difference} after sunset` : `Sunset was ${difference} ago`;
}

function formatEvent({ kind, eventMs }: SunsetWarning, formatters: Formatters): string {
  if (kind === 'polar-night') return 'No sunrise today';
  const eventName = kind === 'before-sunrise' ? 'Sunrise' : 'Sunset';
  return `${eventName} at ${formatters.formatClockTime(eventMs)}`;
}

/** The wording of the banner, the lock screen and the notification. */
export function describeSunsetWarning(
  warning: SunsetWarning & { hut: RouteHut | null },
  formatters: Formatters,
): WarningText {
  return {
    title: formatTitle(warning),
    detail: warning.hut ? `Hut ${describeRouteHut(warning.hut)}` : formatEvent(warning, formatters),
  };
}
