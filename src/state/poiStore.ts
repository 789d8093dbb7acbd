import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Poi } from '@core/api/schemas';
import { mergeIntoCache, type CachedPoi } from '@core/poi/poiCache';
import { createPoiRepository } from '@data/poiRepository';
import type { Services } from '@services/services';

import type { MessagesStore } from './messagesStore';

/** No action rejects. */
export interface PoiState {
  /** Empty until `loadCache` has resolved. */
  pois: CachedPoi[];
  /** Reads the stored cache on the first call. It is large, so start-up does not wait for it. */
  loadCache(): Promise<void>;
  addPois(pois: Poi[]): Promise<void>;
}

export type PoiStore = StoreApi<PoiState>;

export function createPoiStore(
  { clock, files }: Pick<Services, 'clock' | 'files'>,
  { messages }: { messages: MessagesStore },
): PoiStore {
  const repository = createPoiRepository(files);
  let cacheRead: Promise<void> | null = null;

  return createStore<PoiState>()((set, get) => {
    async function readCache(): Promise<void> {
      const { value, isUnreadable } = await repository.load();
      if (value) set({ pois: value });
      if (isUnreadable) {
        messages.getState().showMessage('The saved points of interest could not be read.');
      }
    }

    return {
      pois: [],

      loadCache: () => (cacheRead ??= readCache()),

      async addPois(fetchedPois) {
        await get().loadCache();
        if (fetchedPois.length === 0) return;
        const fetchedAt = new Date(clock.getNowMs()).toISOString();
        const pois = mergeIntoCache(get().pois, fetchedPois, fetchedAt);
        set({ pois });
        // A failed write leaves the stored cache intact, and the next reply writes it again.
        await repository.save(pois).catch(() => undefined);
      },
    };
  });
}
