import type { OfflinePackError, OfflinePackStatus } from '@maplibre/maplibre-react-native';
import { sum } from 'd3-array';

import { buildMapStyle } from '@core/map/style/buildMapStyle';
import { mapStyleNameSchema, type Bbox } from '@core/models/geo';
import { listPackUrls } from '@dev/preview/offlinePacks/packUrls';
import { Emitter } from '@dev/stand-ins/Emitter';

interface CreateOptions {
  mapStyle: string;
  bounds: Bbox;
  minZoom: number;
  maxZoom: number;
  metadata: string;
}

interface NativePack extends CreateOptions {
  id: string;
  /** The resources that the database links to this pack. */
  storedUrls: Set<string>;
  /** The rest is lost with the process. */
  skippedUrls: Set<string>;
  isActive: boolean;
  /** After an error that is not retried, the pack stays active and makes no request. */
  isHanging: boolean;
  hasReportedStatus: boolean;
}

/** The size of a response, or the status code of an error. */
type ServerReply = { bytes: number } | { status: 403 | 404 | 503 };

const isTileUrl = (url: string): boolean => url.includes('/tiles/');

/**
 * The native module below MapLibre React Native's `OfflineManager`, written from
 * MLRNOfflineModule.kt, MLRNOfflineModule.mm and MapLibre Native's offline_download.cpp.
 */
export class FakeNativeOfflineModule {
  /** The size of each resource by URL. One that no pack links to is in the ambient cache. */
  readonly database = new Map<string, number>();
  readonly packs = new Map<string, NativePack>();
  getServerReply: (url: string) => ServerReply = () => ({ bytes: 1000 });
  dropsProgressEvents = false;

  private readonly progressEvents = new Emitter<OfflinePackStatus>();
  private readonly errorEvents = new Emitter<OfflinePackError>();
  private createdCount = 0;

  constructor(private readonly platform: 'ios' | 'android') {}

  getActivePackCount(): number {
    return [...this.packs.values()].filter((pack) => pack.isActive).length;
  }

  /** Lets each active pack request up to `resourceCount` resources. */
  download(resourceCount = Infinity): void {
    for (const pack of this.packs.values()) {
      if (!pack.isActive || pack.isHanging) continue;
      const pendingUrls = this.listRequiredUrls(pack).filter((url) => !pack.storedUrls.has(url));
      pendingUrls.slice(0, resourceCount).every((url) => this.requestResource(pack, url));
      const status = this.buildStatus(pack);
      if (status.state === 'complete') pack.isActive = false;
      if (!this.dropsProgressEvents) this.progressEvents.emit(status);
    }
  }

  terminateProcess(): void {
    this.progressEvents.removeAllListeners();
    this.errorEvents.removeAllListeners();
    for (const pack of this.packs.values()) {
      Object.assign(pack, { isActive: false, isHanging: false, hasReportedStatus: false });
      pack.skippedUrls.clear();
    }
  }

  onProgress = (listener: (status: OfflinePackStatus) => void) => ({
    remove: this.progressEvents.subscribe(listener),
  });

  onError = (listener: (error: OfflinePackError) => void) => ({
    remove: this.errorEvents.subscribe(listener),
  });

  createPack = async (options: CreateOptions) => {
    const id = `native-${++this.createdCount}`;
    const urlSets = { storedUrls: new Set<string>(), skippedUrls: new Set<string>() };
    const flags = { isActive: true, isHanging: false, hasReportedStatus: true };
    this.packs.set(id, { ...options, ...urlSets, ...flags, id });
    return { id, bounds: options.bounds, metadata: options.metadata };
  };

  getPacks = async () =>
    [...this.packs.values()].map(({ id, bounds, metadata }) => ({ id, bounds, metadata }));

  getPackStatus = async (id: string): Promise<OfflinePackStatus | null> => {
    const pack = this.packs.get(id);
    if (!pack) return null;
    const hasCounts = this.platform === 'android' || pack.hasReportedStatus;
    pack.hasReportedStatus = true;
    const status = this.buildStatus(pack);
    return hasCounts ? status : { ...status, completedResourceSize: 0, completedTileSize: 0 };
  };

  setPackObserver = async (id: string): Promise<boolean> => {
    if (this.platform === 'android') await this.resumePackDownload(id);
    return true;
  };

  pausePackDownload = async (id: string): Promise<void> => {
    Object.assign(this.getPack(id), { isActive: false, isHanging: false });
  };

  resumePackDownload = async (id: string): Promise<void> => {
    const pack = this.getPack(id);
    if (pack.isActive || (this.platform === 'ios' && this.buildStatus(pack).state === 'complete'))
      return;
    pack.isActive = true;
    pack.skippedUrls.clear();
  };

  deletePack = async (id: string): Promise<void> => void this.packs.delete(id);

  clearAmbientCache = async (): Promise<void> => {
    const packs = [...this.packs.values()];
    for (const url of this.database.keys()) {
      if (!packs.some((pack) => pack.storedUrls.has(url))) this.database.delete(url);
    }
  };

  private getPack(id: string): NativePack {
    const pack = this.packs.get(id);
    if (!pack) throw new Error('Unknown offline region');
    return pack;
  }

  private listRequiredUrls(pack: NativePack): string[] {
    const [, serverUrl = '', name] = /^(https?:.*)\/styles\/(\w+)\.json/.exec(pack.mapStyle) ?? [];
    if (pack.skippedUrls.has(pack.mapStyle)) return [];
    const style = buildMapStyle(mapStyleNameSchema.parse(name), serverUrl);
    const { tileUrls, styleResourceUrls } = listPackUrls(style, pack.bounds, pack);
    return [pack.mapStyle, ...tileUrls, ...styleResourceUrls].filter(
      (url) => !pack.skippedUrls.has(url),
    );
  }

  /** Returns whether the download goes on. */
  private requestResource(pack: NativePack, url: string): boolean {
    const storedBytes = this.database.get(url);
    const reply = storedBytes === undefined ? this.getServerReply(url) : { bytes: storedBytes };
    if ('bytes' in reply || (reply.status === 404 && isTileUrl(url))) {
      this.database.set(url, 'bytes' in reply ? reply.bytes : 0);
      pack.storedUrls.add(url);
      return true;
    }
    this.errorEvents.emit({ id: pack.id, message: `HTTP status code ${reply.status}` });
    if (reply.status === 404) pack.skippedUrls.add(url);
    pack.isHanging = reply.status === 403;
    return reply.status === 404 && url !== pack.mapStyle;
  }

  private buildStatus(pack: NativePack): OfflinePackStatus {
    const storedUrls = [...pack.storedUrls];
    const tileUrls = storedUrls.filter(isTileUrl);
    const requiredResourceCount = this.listRequiredUrls(pack).length;
    const isComplete = storedUrls.length >= requiredResourceCount;
    const unfinishedState = pack.isActive ? 'active' : 'inactive';
    return {
      id: pack.id,
      state: isComplete ? 'complete' : unfinishedState,
      percentage: isComplete ? 100 : (100 * storedUrls.length) / requiredResourceCount,
      completedResourceCount: storedUrls.length,
      completedResourceSize: sum(storedUrls, (url) => this.database.get(url)),
      completedTileCount: tileUrls.length,
      completedTileSize: sum(tileUrls, (url) => this.database.get(url)),
      requiredResourceCount,
    };
  }
}
