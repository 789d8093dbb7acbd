import type { AreaFailure, OfflineArea, PackStatus } from './area';

/** What the device holds for an area at start-up. */
export interface StoredParts {
  /** `null` when the area has no pack. */
  packStatus: PackStatus | null;
  /** `null` when the area has no GeoJSON file. */
  featureBytes: number | null;
  /** The key of the style that the app displays now. */
  resourceKey: string;
}

/** MapLibre also reports a pack as complete when the server answered every request with 404. */
export function isPackUsable(status: PackStatus): boolean {
  return status.isComplete && status.tileBytes > 0 && !status.hasSkippedResources;
}

export function markAreaFailed(area: OfflineArea, failure: AreaFailure): OfflineArea {
  return { ...area, state: 'failed', failure };
}

/** Returns `area` with the state and size that its stored parts support. */
export function reconcileArea(record: OfflineArea, parts: StoredParts): OfflineArea {
  const { packStatus, featureBytes } = parts;
  const area: OfflineArea = {
    ...record,
    bytes: (packStatus?.bytes ?? 0) + (featureBytes ?? 0),
    progress: packStatus?.progress ?? 0,
  };
  if (area.resourceKey !== parts.resourceKey) return markAreaFailed(area, 'outdated');
  if (area.state === 'downloading') return { ...area, state: 'queued' };
  if (area.state !== 'done') return area;
  const isStored = packStatus !== null && isPackUsable(packStatus) && featureBytes !== null;
  return isStored ? area : markAreaFailed(area, 'missing');
}
