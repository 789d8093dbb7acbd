import { formatBytes, joinQuantity } from '@core/format/quantities';
import type { MapStyleName } from '@core/models/geo';
import { MAX_AREA_BYTES, type AreaFailure, type OfflineArea } from '@core/offline/area';
import type { DownloadBlocker, DownloadEstimate } from '@core/offline/downloadEstimate';
import { MIN_NAVIGATION_ZOOM, type RouteCoverage } from '@core/offline/routeCoverage';
import type { IconName } from '@ui/Icon';

export const STYLE_LABELS: Record<MapStyleName, string> = { topo: 'Topo', satellite: 'Satellite' };

export const COVERAGE_LABELS: Record<RouteCoverage, { text: string; icon: IconName }> = {
  full: { text: 'Map ready offline', icon: 'check-circle' },
  partial: { text: 'Map partly offline', icon: 'circle-half-full' },
  none: { text: 'No offline map', icon: 'cloud-outline' },
};

function formatSize(byteCount: number): string {
  return joinQuantity(formatBytes(byteCount));
}

const SIZE_LIMIT_TEXT = formatSize(MAX_AREA_BYTES);

export const FAILURE_TEXTS: Record<AreaFailure, string> = {
  connection: 'Check your connection, then resume.',
  refused: 'The server refused this area. Try again, or choose a smaller one.',
  incompatible: 'The server’s map does not match this app. Update Duskline or try again later.',
  'disk-full': 'Your phone is full. Free some space, then resume.',
  'too-large': `It is over the ${SIZE_LIMIT_TEXT} limit. Delete it and choose a smaller area.`,
  incomplete: 'The server left out part of the map. Try again later.',
  missing: 'Part of this map is no longer on your phone. Download it again.',
  outdated: 'The map has moved to a new address. Download it again.',
  unknown: 'Something went wrong. Resume to try again.',
};

/** Returns `31 of 48 MB`, or the size alone for a done area. */
export function formatAreaSize({ state, bytes, estimatedBytes }: OfflineArea): string {
  if (state === 'done' || bytes >= estimatedBytes) return formatSize(bytes);
  const stored = formatBytes(bytes);
  const total = formatBytes(estimatedBytes);
  const storedText =
    stored.unit === total.unit || bytes === 0 ? stored.value : joinQuantity(stored);
  return `${storedText} of ${joinQuantity(total)}`;
}

export function formatAreaStatus(area: OfflineArea, isOnline: boolean): string {
  const percent = Math.round(area.progress * 100);
  switch (area.state) {
    case 'queued':
      return isOnline ? 'Queued' : 'Needs connection';
    case 'downloading':
      return `Downloading ${percent}%`;
    case 'paused':
      return `Paused at ${percent}%`;
    case 'done':
      return 'Ready offline';
    case 'failed':
      return area.failure === 'missing' || area.failure === 'outdated'
        ? 'Not ready offline'
        : 'Download failed';
  }
}

/** The reason and the way out. */
export function formatBlocker(blocker: DownloadBlocker): string {
  switch (blocker.kind) {
    case 'no-coverage':
      return 'There is no map of this area yet.';
    case 'no-imagery':
      return 'No satellite images here. Choose Topo.';
    case 'too-large':
      return `Over the ${SIZE_LIMIT_TEXT} limit. Shrink the area or lower the zoom.`;
    case 'no-space':
      return `Not enough space. Free ${formatSize(blocker.missingBytes)} or shrink the area.`;
  }
}

function formatPartialShare(share: number): string {
  return `${Math.min(Math.max(Math.round(share * 100), 1), 99)}%`;
}

/** Returns what the hiker will not get from a download that is allowed. */
export function formatLimitation(estimate: DownloadEstimate, maxZoom: number): string | null {
  if (estimate.coveredShare < 1) {
    return `Only ${formatPartialShare(estimate.coveredShare)} of this area has a map.`;
  }
  if (estimate.imageryShare !== null && estimate.imageryShare < 1) {
    return `Satellite covers ${formatPartialShare(estimate.imageryShare)}. The rest is topo.`;
  }
  return maxZoom < MIN_NAVIGATION_ZOOM
    ? `Too coarse to hike by. Zoom ${MIN_NAVIGATION_ZOOM} adds the detail.`
    : null;
}
