import { MAX_AREA_BYTES, type AreaFailure, type PackStatus } from '@core/offline/area';
import { isPackUsable } from '@core/offline/areaTransitions';
import type { PackRequest } from '@services/offlinePacks';
import type { Services } from '@services/services';

const POLL_INTERVAL_MS = 2000;
export const STALL_TIMEOUT_MS = 30_000;

export type DownloadResult = 'done' | 'aborted' | AreaFailure;

/**
 * Runs a pack's download until it completes, stalls, exceeds the size limit or is aborted, and
 * leaves the pack inactive. `onBytes` receives the pack's size.
 */
export async function downloadPack(
  { offlinePacks, system }: Pick<Services, 'offlinePacks' | 'system'>,
  request: PackRequest,
  signal: AbortSignal,
  onBytes: (bytes: number) => void,
): Promise<DownloadResult> {
  if (signal.aborted) return 'aborted';
  const areaId = request.area.id;
  let lastStatus: PackStatus | null = null;
  let stalledMs = 0;
  let isFinished = false;
  let finish: (result: DownloadResult) => void;
  const result = new Promise<DownloadResult>((resolve) => (finish = resolve));

  function handleStatus(status: PackStatus | null): void {
    if (status === null || isFinished) return;
    if (status.progress !== lastStatus?.progress || status.bytes !== lastStatus.bytes)
      stalledMs = 0;
    lastStatus = status;
    onBytes(status.bytes);
    if (status.bytes > MAX_AREA_BYTES) finish('too-large');
    else if (status.isComplete) finish(isPackUsable(status) ? 'done' : 'incomplete');
  }

  // The last event can be dropped, and a pack that is already complete sends none.
  function pollStatus(): void {
    offlinePacks.getStatus(areaId).then(handleStatus, () => finish('unknown'));
  }

  // Intervals are counted instead of clock time, because iOS suspends downloads in the background.
  const timer = setInterval(() => {
    if (system.isForeground.getValue()) stalledMs += POLL_INTERVAL_MS;
    if (stalledMs >= STALL_TIMEOUT_MS) finish('connection');
    else pollStatus();
  }, POLL_INTERVAL_MS);
  signal.addEventListener('abort', () => finish('aborted'));

  try {
    await offlinePacks.startDownload(request, handleStatus);
    pollStatus();
    return await result;
  } finally {
    isFinished = true;
    clearInterval(timer);
    await offlinePacks.stopDownload(areaId);
  }
}
