import type { AreaDefinition, AreaFailure, OfflineArea, PackStatus } from './area';

/** The estimate can be too low, and only a done area may show 100%. */
const MAX_UNFINISHED_PROGRESS = 0.99;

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

export function createEmptyArea(
  definition: AreaDefinition,
  state: 'queued' | 'paused',
): OfflineArea {
  return { ...definition, state, failure: null, bytes: 0, progress: 0 };
}

/** Progress follows the bytes: most of a small pack's resources are empty glyph ranges. */
export function setAreaBytes(area: OfflineArea, bytes: number): OfflineArea {
  const share = Math.min(bytes / Math.max(area.estimatedBytes, 1), MAX_UNFINISHED_PROGRESS);
  return { ...area, bytes, progress: area.state === 'done' ? 1 : share };
}

export function markAreaDone(area: OfflineArea): OfflineArea {
  return { ...area, state: 'done', failure: null, progress: 1 };
}

export function markAreaFailed(area: OfflineArea, failure: AreaFailure): OfflineArea {
  return setAreaBytes({ ...area, state: 'failed', failure }, area.bytes);
}

export function isAreaPending({ state }: OfflineArea): boolean {
  return state === 'queued' || state === 'downloading';
}

export function canResumeArea({ state, failure }: OfflineArea): boolean {
  return state === 'paused' || (state === 'failed' && failure !== 'too-large');
}

/** Returns `record` with the state and size that its stored parts support. */
export function reconcileArea(record: OfflineArea, parts: StoredParts): OfflineArea {
  const { packStatus, featureBytes } = parts;
  const area = setAreaBytes(record, (packStatus?.bytes ?? 0) + (featureBytes ?? 0));
  if (area.resourceKey !== parts.resourceKey) return markAreaFailed(area, 'outdated');
  const isStored = packStatus !== null && isPackUsable(packStatus) && featureBytes !== null;
  if (area.state === 'failed') return area;
  if (isStored) return markAreaDone(area);
  if (area.state === 'done') return markAreaFailed(area, 'missing');
  return area.state === 'downloading' ? { ...area, state: 'queued' } : area;
}
