import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackErrorListener,
  type OfflinePackProgressListener,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import { sum } from 'd3-array';

import type { PackStatus } from '@core/offline/area';
import type { OfflinePackService } from '@services/offlinePacks';

import { getDatabaseBytes } from './databaseSize';
import { createPackMetadata, parsePackMetadata } from './packMetadata';

const NOT_FOUND_MESSAGE = 'status code 404';
const INITIALIZATION_DELAY_MS = 100;

/** Both native modules resolve with `null` for an unknown pack, contrary to the typings. */
async function readNativeStatus(pack: OfflinePack): Promise<OfflinePackStatus | null> {
  const status: OfflinePackStatus | null = await pack.status();
  // On iOS the first status after a launch can have the state but not yet the counts.
  return status?.completedResourceSize === 0 ? pack.status() : status;
}

async function stopPack(pack: OfflinePack): Promise<void> {
  OfflineManager.removeListener(pack.id);
  await pack.pause();
}

export function createDeviceOfflinePacks(): OfflinePackService {
  // MapLibre reports a 404 for a style, glyph range or sprite only as an error event. It then
  // drops the resource from the required count, and the pack completes.
  const packIdsWithSkippedResources = new Set<string>();

  const recordError: OfflinePackErrorListener = (pack, error) => {
    if (error.message.includes(NOT_FOUND_MESSAGE)) packIdsWithSkippedResources.add(pack.id);
  };

  // On Android the library is initialised on the UI thread after its import, and a call before
  // that throws. Timers also fire from the UI thread, so this one is queued behind it.
  const initialized = new Promise((resolve) => setTimeout(resolve, INITIALIZATION_DELAY_MS));

  async function listPacks(): Promise<OfflinePack[]> {
    await initialized;
    return OfflineManager.getPacks();
  }

  async function findPack(areaId: string): Promise<OfflinePack | undefined> {
    const packs = await listPacks();
    return packs.find((pack) => parsePackMetadata(pack.metadata)?.id === areaId);
  }

  function toPackStatus(status: OfflinePackStatus): PackStatus {
    return {
      isComplete: status.state === 'complete',
      hasSkippedResources: packIdsWithSkippedResources.has(status.id),
      progress: Math.min(status.percentage / 100, 1),
      bytes: status.completedResourceSize,
      tileBytes: status.completedTileSize,
    };
  }

  return {
    async listPackAreas() {
      const packs = await listPacks();
      return packs.flatMap((pack) => parsePackMetadata(pack.metadata) ?? []);
    },

    async getStatus(areaId) {
      const pack = await findPack(areaId);
      const status = pack && (await readNativeStatus(pack));
      return status ? toPackStatus(status) : null;
    },

    async startDownload({ area, styleUrl, minZoom, maxZoom }, listener) {
      const reportStatus: OfflinePackProgressListener = (_pack, status) =>
        listener(toPackStatus(status));
      const pack = await findPack(area.id);
      if (pack === undefined) {
        const metadata = createPackMetadata(area);
        const options = { mapStyle: styleUrl, bounds: area.bbox, minZoom, maxZoom, metadata };
        await OfflineManager.createPack(options, reportStatus, recordError);
        return;
      }
      // Only a pause makes an active pack repeat a request that has failed permanently.
      await stopPack(pack);
      // On Android addListener also resumes the download, so no other method may call it.
      await OfflineManager.addListener(pack.id, reportStatus, recordError);
      await pack.resume();
    },

    async stopDownload(areaId) {
      const pack = await findPack(areaId);
      if (pack) await stopPack(pack);
    },

    async deletePack(areaId) {
      const pack = await findPack(areaId);
      if (pack === undefined) return;
      OfflineManager.removeListener(pack.id);
      await OfflineManager.deletePack(pack.id);
      // Up to 50 MB of the pack would otherwise stay in the ambient cache.
      await OfflineManager.clearAmbientCache();
    },

    async getStoredBytes() {
      const packs = await listPacks();
      const databaseBytes = getDatabaseBytes();
      if (databaseBytes !== null) return databaseBytes;
      const statuses = await Promise.all(packs.map(readNativeStatus));
      return sum(statuses, (status) => status?.completedResourceSize);
    },
  };
}
