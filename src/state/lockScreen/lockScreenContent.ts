import type { Formatters } from '@core/format/formatters';
import { formatDayOffset, formatDuration } from '@core/format/time';
import type { NavigationStatus, RouteStatus } from '@core/session/status';
import { describeMissingSunset, describeSunsetWarning } from '@core/sunset/text';
import type { LockScreenDetails, LockScreenFigure } from '@services/lockScreen';

const UNKNOWN_VALUE = '–';

const ETA_LABELS: Record<Exclude<RouteStatus['etaKind'], 'arrived'>, string> = {
  estimate: 'estimate',
  live: 'arrival',
  stopped: 'stopped',
};

export interface LockScreenContent {
  distance: LockScreenFigure;
  time: LockScreenFigure;
  elevation: LockScreenFigure;
  details: Omit<LockScreenDetails, 'staleAtMs'>;
}

function formatDistanceFigure(
  { route, walkedM }: NavigationStatus,
  formatters: Formatters,
): LockScreenFigure {
  const { value, unit } = formatters.formatDistance(route?.remainingM ?? walkedM);
  if (route === null) return { value, label: `${unit} walked` };
  return { value, label: route.isOffRoute ? `${unit} left, off route` : `${unit} left` };
}

function formatTimeFigure(
  { route, elapsedS, nowMs }: NavigationStatus,
  formatters: Formatters,
): LockScreenFigure {
  if (route === null) return { value: formatDuration(elapsedS), label: 'elapsed' };
  if (route.etaKind === 'arrived') return { value: 'Arrived', label: '' };
  const { value, unit } = formatters.formatClockParts(route.etaMs);
  const label = `${unit} ${ETA_LABELS[route.etaKind]}`.trim();
  const dayOffset = formatDayOffset(route.etaMs, nowMs);
  return { value, label: dayOffset === null ? label : `${label}, ${dayOffset}` };
}

function formatElevationFigure(
  { elevationM }: NavigationStatus,
  formatters: Formatters,
): LockScreenFigure {
  const { value, unit } = formatters.formatLength(elevationM ?? 0);
  return { value: elevationM === null ? UNKNOWN_VALUE : value, label: unit };
}

function formatSunset({ sun }: NavigationStatus, formatters: Formatters): string {
  if (sun === null) return UNKNOWN_VALUE;
  if (sun.kind === 'up' && sun.sunsetMs !== null) return formatters.formatClockTime(sun.sunsetMs);
  return describeMissingSunset(sun) ?? UNKNOWN_VALUE;
}

export function buildLockScreenContent(
  status: NavigationStatus,
  formatters: Formatters,
): LockScreenContent {
  const { route, sunsetWarning } = status;
  return {
    distance: formatDistanceFigure(status, formatters),
    time: formatTimeFigure(status, formatters),
    elevation: formatElevationFigure(status, formatters),
    details: {
      sunset: formatSunset(status, formatters),
      warning: sunsetWarning && describeSunsetWarning(sunsetWarning, formatters).title,
      progress: route?.progressFraction ?? null,
    },
  };
}
