import type { DaylightPlan, WayBack } from '@core/daylight/plan';
import type { Formatters } from '@core/format/formatters';
import { formatDayOffset } from '@core/format/time';
import type { NavigationStatus } from '@core/session/status';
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

function buildLimitRow({ limit }: WayBack, { formatClockTime }: Formatters): DaylightRow | null {
  const label = 'Turn back by';
  switch (limit.kind) {
    case 'by':
      return { label, value: formatClockTime(limit.atMs), isTime: true, isAccent: false };
    case 'now':
      return { label, value: 'now', isTime: true, isAccent: true };
    case 'not-needed':
      return { label, value: 'no need today', isTime: false, isAccent: false };
    case 'go-on':
      return null;
  }
}

/** The times on the Daylight sheet. Those that do not apply to the hike are left out. */
export function buildDaylightRows(
  { sun, sunsetWarning, nowMs }: NavigationStatus,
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
    arrivalMs === null ? null : buildTimeRow('Arrival', arrivalMs, sunsetWarning !== null),
    wayBack && {
      ...buildTimeRow('Back at the start', wayBack.arrivalMs, wayBack.isAfterSunset),
      detail: describeWayBack(wayBack, formatters),
    },
    wayBack && buildLimitRow(wayBack, formatters),
  ];
  return rows.filter((row) => row !== null);
}
