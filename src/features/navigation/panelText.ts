import type { Formatters } from '@core/format/formatters';
import type { Quantity } from '@core/format/quantities';
import { formatDayOffset, formatDuration } from '@core/format/time';
import type { GpsStatus, NavigationStatus } from '@core/session/status';
import type { IconName } from '@ui/Icon';

const ETA_KIND_LABELS = { estimate: 'estimate', live: 'live pace', stopped: 'stopped' } as const;

export interface Headline extends Quantity {
  label: string;
  isAccent: boolean;
  hasArrived: boolean;
}

/** The panel's largest figure: the arrival time, or the distance walked when there is no route. */
export function describeHeadline(status: NavigationStatus, formatters: Formatters): Headline {
  const { route, state, nowMs } = status;
  if (route === null) {
    const isStopped = state === 'paused';
    const label = isStopped ? 'Recording · stopped' : 'Recording';
    const distance = formatters.formatDistance(status.walkedM);
    return { label, ...distance, isAccent: isStopped, hasArrived: false };
  }
  if (route.etaKind === 'arrived') {
    const label = 'End of the route';
    return { label, value: 'Arrived', unit: '', isAccent: false, hasArrived: true };
  }
  const dayOffset = formatDayOffset(route.etaMs, nowMs);
  return {
    label: `Arrival${dayOffset ? ` ${dayOffset}` : ''} · ${ETA_KIND_LABELS[route.etaKind]}`,
    ...formatters.formatClockParts(route.etaMs),
    isAccent: status.sunsetWarning !== null,
    hasArrived: false,
  };
}

export function describeGps(
  gps: GpsStatus,
  { formatLengthText }: Formatters,
): { icon: IconName; label: string; isAccent: boolean } {
  switch (gps.kind) {
    case 'searching':
      return { icon: 'crosshairs-question', label: 'Finding GPS…', isAccent: true };
    case 'lost':
      return {
        icon: 'crosshairs-off',
        label: `No GPS for ${formatDuration(gps.ageS)}`,
        isAccent: true,
      };
    case 'weak':
      return {
        icon: 'satellite-variant',
        label: `Weak GPS ±${formatLengthText(gps.accuracyM)}`,
        isAccent: true,
      };
    case 'good':
      return {
        icon: 'satellite-variant',
        label: `GPS ±${formatLengthText(gps.accuracyM)}`,
        isAccent: false,
      };
  }
}
