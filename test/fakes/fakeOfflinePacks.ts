import type { PackStatus } from '@core/offline/area';
import { EMPTY_PACK_STATUS } from '@dev/stand-ins/emptyPackStatus';
import type { OfflinePackService, PackListener, PackRequest } from '@services/offlinePacks';

export const COMPLETE_PACK_STATUS: PackStatus = {
  isComplete: true,
  hasSkippedResources: false,
  progress: 1,
  bytes: 3_000_000,
  tileBytes: 2_000_000,
};

interface FakePack {
  request: PackRequest;
  status: PackStatus;
  /** `null` while the pack is inactive. */
  listener: PackListener | null;
}

export interface FakeOfflinePacks extends OfflinePackService {
  /** By area id. */
  packs: Map<string, FakePack>;
  /** When `false`, a download advances only through `reportStatus`. */
  completesImmediately: boolean;
  reportStatus(areaId: string, changes: Partial<PackStatus>): void;
}

/** Keeps the status of packs in memory. It stores no tiles. */
export function createFakeOfflinePacks(): FakeOfflinePacks {
  const packs = new Map<string, FakePack>();
  const fake: FakeOfflinePacks = {
    packs,
    completesImmediately: true,
    reportStatus(areaId, changes) {
      const pack = packs.get(areaId);
      if (!pack) throw new Error(`areaId ${areaId} has no pack`);
      pack.status = { ...pack.status, ...changes };
      pack.listener?.(pack.status);
    },
    listPackAreas: async () => [...packs.values()].map((pack) => pack.request.area),
    getStatus: async (areaId) => packs.get(areaId)?.status ?? null,
    async startDownload(request, listener) {
      const areaId = request.area.id;
      packs.set(areaId, { request, status: EMPTY_PACK_STATUS, ...packs.get(areaId), listener });
      if (fake.completesImmediately) fake.reportStatus(areaId, COMPLETE_PACK_STATUS);
    },
    async stopDownload(areaId) {
      const pack = packs.get(areaId);
      if (pack) pack.listener = null;
    },
    async deletePack(areaId) {
      packs.delete(areaId);
    },
    getStoredBytes: async () =>
      [...packs.values()].reduce((total, pack) => total + pack.status.bytes, 0),
  };
  return fake;
}
