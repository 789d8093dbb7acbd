import type { OfflineArea } from '@core/offline/area';
import { markAreaDone, markAreaFailed } from '@core/offline/areaTransitions';

import { downloadArea, type DownloadContext } from './downloadArea';
import type { DownloadResult } from './downloadPack';

export interface DownloadQueue {
  /** Starts the oldest queued area, if none is running and the app is online and in the foreground. */
  startNextDownload(): void;
  /** Resolves when the area's download, if it is the running one, has stopped. */
  abortDownload(areaId: string): Promise<void>;
  /** Runs `task` with no download active. An interrupted download continues afterwards. */
  runExclusively(task: () => Promise<void>): Promise<void>;
}

interface ActiveDownload {
  areaId: string;
  controller: AbortController;
  finished: Promise<void>;
}

function applyResult(area: OfflineArea, result: DownloadResult): OfflineArea {
  if (result === 'done') return markAreaDone(area);
  if (result !== 'aborted') return markAreaFailed(area, result);
  return area.state === 'downloading' ? { ...area, state: 'queued' } : area;
}

/** Downloads one area at a time: iOS throttles the progress events of all packs together. */
export function createDownloadQueue(context: DownloadContext): DownloadQueue {
  const { areaList, services } = context;
  let active: ActiveDownload | null = null;
  let exclusiveTaskCount = 0;

  async function runDownload(area: OfflineArea, signal: AbortSignal): Promise<void> {
    await areaList.saveArea(area.id, (current) => ({ ...current, state: 'downloading' }));
    const result = await downloadArea(context, area, signal);
    await areaList.saveArea(area.id, (current) => applyResult(current, result));
    active = null;
    startNextDownload();
  }

  function startNextDownload(): void {
    const { isForeground, isOnline } = services.system;
    if (active || exclusiveTaskCount > 0 || !isOnline.getValue() || !isForeground.getValue())
      return;
    const area = areaList
      .getAreas()
      .filter(({ state }) => state === 'queued')
      .at(-1);
    if (area === undefined) return;
    const controller = new AbortController();
    active = { areaId: area.id, controller, finished: runDownload(area, controller.signal) };
  }

  async function abortActiveDownload(): Promise<void> {
    active?.controller.abort();
    await active?.finished;
  }

  return {
    startNextDownload,
    async abortDownload(areaId) {
      if (active?.areaId === areaId) await abortActiveDownload();
    },
    async runExclusively(task) {
      exclusiveTaskCount += 1;
      try {
        await abortActiveDownload();
        await task();
      } finally {
        exclusiveTaskCount -= 1;
        startNextDownload();
      }
    },
  };
}
