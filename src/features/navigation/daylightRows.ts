import type { DaylightPlan, WayBack } from '@core/daylight/plan';
import type { Formatters } from '@core/format/formatters';
import { formatDayOffset } from '@core/format/time';
import type { NavigationStatus, RouteStatus } from '@core/session/status';
import { describeMissingSunset } from '@core/sunset/text';

export interface DaylightRow {
  label: string;
  value: string;
  detail?: string;
  /** `false` when `value` is a phrase, which is set smaller than a time. */
  isTime: boolean;
  isAccent: boolean;
}

function describeWayBack(
  { distanceM, ascentM, descentM }: WayBack,
  { formatDistanceText, formatLengthText }: Formatters,
): string {
  const parts = [formatDistanceText(distanceM)];
  if (ascentM !== null && descentM !== null) {
    parts.push(`↑${formatLengthText(ascentM)}`, `↓${formatLengthText(descentM)}`);
  }
  return parts.join(' · ');
}

/** The way back allows for breaks, so the arrival needs that figure too to be comparable. */
function describeArrival(route: RouteStatus, formatters: Formatters): string {
  const withBreaks = `With breaks about ${formatters.formatClockTime(route.arrivalWithBreaksMs)}`;
  if (!route.isOffRoute) return withBreaks;
  return `${withBreaks}, plus ${formatters.formatDistanceText(route.offsetM)} to the route`;
}

/** The end of a one-way route can be a summit, and going on to it then delays the return. */
export function describeGoingOn({ limit }: WayBack): string {
  return limit.kind === 'go-on'
    ? 'Going on to the end is quicker than turning back'
    : 'Not coming back? Going on to the end is quicker';
}

function buildLimitRow(
  { limit, isGoingOnQuicker }: WayBack,
  { formatClockTime }: Formatters,
): DaylightRow | null {
  const label = 'Turn back by';
  const detail = isGoingOnQuicker ? 'If you are coming back' : undefined;
  switch (limit.kind) {
    case 'by':
      return { label, detail, value: formatClockTime(limit.atMs), isTime: true, isAccent: false };
    case 'now':
      return { label, detail, value: 'now', isTime: true, isAccent: true };
    case 'not-needed':
      return { label, value: 'no need today', isTime: false, isAccent: false };
    case 'go-on':
      return null;
  }
}

/** The times on the Daylight sheet. Those that do not apply to the hike are left out. */
export function buildDaylightRows(
  { sun, route, sunsetWarning, nowMs }: NavigationStatus,
  { arrivalMs, wayBack }: DaylightPlan,
  formatters: Formatters,
): DaylightRow[] {
  function buildTimeRow(label: string, timeMs: number, isAccent: boolean): DaylightRow {
    const dayOffset = formatDayOffset(timeMs, nowMs);
    const value = formatters.formatClockTime(timeMs);
    return { label: dayOffset ? `${label} ${dayOffset}` : label, value, isTime: true, isAccent };
  }

  const missingSunset = sun ? describeMissingSunset(sun) : 'waiting for GPS';
  const rows = [
    missingSunset === null && sun?.sunsetMs
      ? buildTimeRow('Sunset', sun.sunsetMs, false)
      : { label: 'Sunset', value: missingSunset ?? '', isTime: false, isAccent: false },
    route && arrivalMs !== null
      ? {
          ...buildTimeRow('Arrival', arrivalMs, sunsetWarning !== null),
          detail: describeArrival(route, formatters),
        }
      : null,
    wayBack && wayBack.limit.kind !== 'go-on'
      ? {
          ...buildTimeRow('Back at the start', wayBack.arrivalMs, wayBack.isAfterSunset),
          detail: describeWayBack(wayBack, formatters),
        }
      : null,
    wayBack && buildLimitRow(wayBack, formatters),
  ];
  return rows.filter((row) => row !== null);
}
