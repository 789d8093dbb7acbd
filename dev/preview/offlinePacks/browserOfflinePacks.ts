import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { sum } from 'd3-array';
import { createStore, del, delMany, get, keys, set, values } from 'idb-keyval';

import type { PackStatus } from '@core/offline/area';
import { EMPTY_PACK_STATUS } from '@dev/stand-ins/emptyPackStatus';
import type { OfflinePackService, PackListener, PackRequest } from '@services/offlinePacks';
import type { ObservableFlag } from '@services/system';

import { listPackUrls, type PackUrls } from './packUrls';

const BATCH_SIZE = 16;

interface StoredPack {
  request: PackRequest;
  /** The resources that the pack requires; other packs can require the same ones. */
  urls: string[];
  status: PackStatus;
}

export interface BrowserOfflinePacks extends OfflinePackService {
  /** Serves a map request from the packs, or else from the network. Rejects when both fail. */
  loadResource(url: string, signal?: AbortSignal): Promise<ArrayBuffer>;
}

/** Stores packs in IndexedDB. It has no ambient cache, so only a pack makes a map draw offline. */
export function createBrowserOfflinePacks(system: {
  isOnline: ObservableFlag;
}): BrowserOfflinePacks {
  const packTable = createStore('duskline-packs', 'packs');
  const resourceTable = createStore('duskline-pack-resources', 'resources');
  const downloads = new Map<string, { controller: AbortController; finished: Promise<void> }>();

  /** Returns `null` for a 404. */
  async function readResource(url: string, signal?: AbortSignal): Promise<ArrayBuffer | null> {
    const stored = await get<ArrayBuffer>(new URL(url).href, resourceTable);
    if (stored) return stored;
    if (!system.isOnline.getValue()) throw new Error(`offline, and no pack has ${url}`);
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
    return response.arrayBuffer();
  }

  async function storeResource(url: string, signal: AbortSignal): Promise<ArrayBuffer | null> {
    const body = await readResource(url, signal);
    if (body) await set(new URL(url).href, body, resourceTable);
    return body;
  }

  async function loadPackUrls(request: PackRequest, signal: AbortSignal): Promise<PackUrls> {
    const body = await readResource(request.styleUrl, signal);
    if (body === null) return { tileUrls: [], styleResourceUrls: [request.styleUrl] };
    const style: StyleSpecification = JSON.parse(new TextDecoder().decode(body));
    return listPackUrls(style, request.area.bbox, request);
  }

  async function downloadPack(
    request: PackRequest,
    listener: PackListener,
    signal: AbortSignal,
  ): Promise<void> {
    const { tileUrls, styleResourceUrls } = await loadPackUrls(request, signal);
    const urls = [...styleResourceUrls, ...tileUrls];
    const tileUrlSet = new Set(tileUrls);
    const status = { ...EMPTY_PACK_STATUS };
    for (let start = 0; start < urls.length; start += BATCH_SIZE) {
      const batch = urls.slice(start, start + BATCH_SIZE);
      await Promise.all(
        batch.map(async (url) => {
          const body = await storeResource(url, signal);
          status.bytes += body?.byteLength ?? 0;
          if (tileUrlSet.has(url)) status.tileBytes += body?.byteLength ?? 0;
          else if (body === null) status.hasSkippedResources = true;
        }),
      );
      signal.throwIfAborted();
      status.progress = (start + batch.length) / urls.length;
      status.isComplete = status.progress === 1;
      await set(request.area.id, { request, urls, status } satisfies StoredPack, packTable);
      listener({ ...status });
    }
  }

  async function stopDownload(areaId: string): Promise<void> {
    const download = downloads.get(areaId);
    downloads.delete(areaId);
    download?.controller.abort();
    await download?.finished;
  }

  return {
    async listPackAreas() {
      return (await values<StoredPack>(packTable)).map((pack) => pack.request.area);
    },
    async getStatus(areaId) {
      return (await get<StoredPack>(areaId, packTable))?.status ?? null;
    },
    async startDownload(request, listener) {
      const areaId = request.area.id;
      await stopDownload(areaId);
      if ((await get(areaId, packTable)) === undefined) {
        await set(areaId, { request, urls: [], status: EMPTY_PACK_STATUS }, packTable);
      }
      const controller = new AbortController();
      // As on a phone, an error is not reported: the download stops making progress.
      const finished = downloadPack(request, listener, controller.signal).catch(() => undefined);
      downloads.set(areaId, { controller, finished });
    },
    stopDownload,
    async deletePack(areaId) {
      await stopDownload(areaId);
      await del(areaId, packTable);
      const packs = await values<StoredPack>(packTable);
      const usedUrls = new Set(packs.flatMap((pack) => pack.urls.map((url) => new URL(url).href)));
      const unusedUrls = (await keys<string>(resourceTable)).filter((url) => !usedUrls.has(url));
      await delMany(unusedUrls, resourceTable);
    },
    async getStoredBytes() {
      return sum(await values<ArrayBuffer>(resourceTable), (body) => body.byteLength);
    },
    async loadResource(url, signal) {
      const body = await readResource(url, signal);
      if (body === null) throw new Error(`${url} returned status 404`);
      return body;
    },
  };
}
