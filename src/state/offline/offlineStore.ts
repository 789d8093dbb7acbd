import { sum } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Manifest } from '@core/api/manifest';
import type { AreaFeatures } from '@core/api/schemas';
import { buildMapStyle } from '@core/map/style/buildMapStyle';
import type { Bbox } from '@core/models/geo';
import type { Place } from '@core/models/place';
import { areaDefinitionSchema, type AreaSelection, type OfflineArea } from '@core/offline/area';
import { listDoneAreasIn, listHuts } from '@core/offline/areaFeatures';
import {
  canResumeArea,
  createEmptyArea,
  isAreaPending,
  markAreaFailed,
} from '@core/offline/areaTransitions';
import {
  computeUsableBytes,
  estimateDownload,
  findDownloadBlocker,
  type DownloadBlocker,
} from '@core/offline/downloadEstimate';
import { computeResourceKey } from '@core/tiles/styleResources';
import { createAreaRepository } from '@data/areaRepository';
import type { Services } from '@services/services';

import type { MessagesStore } from '../messagesStore';
import type { AreaList } from './areaList';
import { createDownloadQueue } from './downloadQueue';
import { createFeatureLoader } from './featureLoader';
import { recoverAreas, verifyAreas } from './verifyAreas';

export interface OfflineState {
  /** Newest first. */
  areas: OfflineArea[];
  /** Until the records have been compared with the map library's store, a done area may not be. */
  verification: 'pending' | 'passed' | 'failed';
  /** Resolves when the records are read. Verification continues afterwards. */
  load(): Promise<void>;
  /** Queues the area, or returns what prevents that. Rejects when the record cannot be written. */
  createArea(
    name: string,
    selection: AreaSelection,
    manifest: Manifest,
  ): Promise<DownloadBlocker | null>;
  pauseArea(id: string): Promise<void>;
  resumeArea(id: string): Promise<void>;
  deleteArea(id: string): Promise<void>;
  /** Returns the huts, via ferratas and trail names of `areas`, which must be done. */
  loadFeatures(areas: readonly OfflineArea[]): Promise<AreaFeatures>;
  loadHuts(bbox: Bbox): Promise<Place[]>;
  /** Returns the bytes that packs and GeoJSON files occupy. */
  getStorageBytes(): Promise<number>;
}

export type OfflineStore = StoreApi<OfflineState>;

export function createOfflineStore(
  services: Services,
  { messages }: { messages: MessagesStore },
): OfflineStore {
  const { clock, files, offlinePacks, serverUrl, system } = services;
  const { showMessage } = messages.getState();
  const repository = createAreaRepository(services.storage, files);
  // Actions wait for this, so that verification cannot overwrite their changes.
  let verified = Promise.resolve();

  const getAreas = (): OfflineArea[] => store.getState().areas;
  const findArea = (id: string): OfflineArea | undefined =>
    getAreas().find((area) => area.id === id);

  function setAreas(areas: OfflineArea[]): void {
    store.setState({ areas: [...areas].sort((a, b) => b.createdAt.localeCompare(a.createdAt)) });
  }

  const areaList: AreaList = {
    getAreas,
    updateArea(id, update) {
      store.setState({ areas: getAreas().map((area) => (area.id === id ? update(area) : area)) });
    },
    async saveArea(id, update) {
      areaList.updateArea(id, update);
      const area = findArea(id);
      try {
        if (area) await repository.save(area);
      } catch {
        showMessage('Could not save the list of offline areas. Free some space on your phone.');
      }
    },
  };
  const queue = createDownloadQueue({ services, repository, areaList, showMessage });
  const loadFeatures = createFeatureLoader(repository, areaList);

  async function verifyStoredAreas(): Promise<void> {
    try {
      const recoveredAreas = await recoverAreas(services, repository, getAreas());
      setAreas(await verifyAreas(services, repository, [...getAreas(), ...recoveredAreas]));
      store.setState({ verification: 'passed' });
      await Promise.all(recoveredAreas.map(({ id }) => areaList.saveArea(id, (area) => area)));
    } catch {
      store.setState({ verification: 'failed' });
      showMessage('Could not check your offline maps. Restart Duskline before you rely on them.');
    }
    system.isOnline.subscribe(queue.startNextDownload);
    system.isForeground.subscribe(queue.startNextDownload);
    queue.startNextDownload();
  }

  async function removeStoredArea(area: OfflineArea): Promise<void> {
    try {
      await offlinePacks.deletePack(area.id);
      await repository.remove(area.id);
    } catch {
      // The pack may already be gone, so the area must not return as done.
      setAreas([...getAreas(), markAreaFailed(area, area.failure ?? 'missing')]);
      showMessage(`Could not delete “${area.name}”. Try again.`);
    }
  }

  const store: OfflineStore = createStore<OfflineState>(() => ({
    areas: [],
    verification: 'pending',

    async load() {
      try {
        const { records, unreadableIds } = await repository.loadAll();
        setAreas(records);
        if (unreadableIds.length > 0) {
          showMessage('Some offline areas could not be read. Check the Offline tab.');
        }
      } catch {
        showMessage('Could not read the list of offline areas.');
      }
      verified = verifyStoredAreas();
    },

    async createArea(name, selection, manifest) {
      await verified;
      const style = buildMapStyle(selection.style, serverUrl);
      const estimate = estimateDownload(selection, style, manifest);
      const usableBytes = computeUsableBytes(await files.getAvailableBytes(), getAreas());
      const blocker = findDownloadBlocker(estimate, usableBytes);
      if (blocker) return blocker;

      const definition = areaDefinitionSchema.parse({
        ...selection,
        id: system.createId(),
        name,
        createdAt: new Date(clock.getNowMs()).toISOString(),
        bbox: estimate.bbox,
        coveredBboxes: estimate.coveredBboxes,
        tileCount: estimate.tileCount,
        estimatedBytes: estimate.bytes,
        resourceKey: computeResourceKey(style),
      });
      const area = createEmptyArea(definition, 'queued');
      await repository.save(area);
      setAreas([area, ...getAreas()]);
      queue.startNextDownload();
      return null;
    },

    async pauseArea(id) {
      await verified;
      await Promise.all([
        areaList.saveArea(id, (area) =>
          isAreaPending(area) ? { ...area, state: 'paused' } : area,
        ),
        queue.abortDownload(id),
      ]);
    },

    async resumeArea(id) {
      await verified;
      await areaList.saveArea(id, (area) =>
        canResumeArea(area) ? { ...area, state: 'queued' } : area,
      );
      queue.startNextDownload();
    },

    async deleteArea(id) {
      await verified;
      const area = findArea(id);
      if (area === undefined) return;
      setAreas(getAreas().filter((other) => other !== area));
      // MapLibre links the tiles that a running download finds in its database to that download's
      // pack in batches. Deleting an overlapping pack in between would remove them.
      await queue.runExclusively(() => removeStoredArea(area));
    },

    loadFeatures,

    loadHuts: async (bbox) => listHuts(await loadFeatures(listDoneAreasIn(bbox, getAreas())), bbox),

    async getStorageBytes() {
      const featureSizes = await repository.getFeatureSizes();
      return (await offlinePacks.getStoredBytes()) + sum(featureSizes.values());
    },
  }));

  return store;
}
