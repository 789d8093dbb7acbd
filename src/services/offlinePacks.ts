import type { AreaDefinition, PackStatus } from '@core/offline/area';

export interface PackRequest {
  area: AreaDefinition;
  /** An HTTP(S) URL. The pack stores the tiles, glyphs and sprites that this style declares. */
  styleUrl: string;
  /** The zoom range to download, which can be wider than the area's. */
  minZoom: number;
  maxZoom: number;
}

/** Calls are throttled, so the final status of a download can be dropped. */
export type PackListener = (status: PackStatus) => void;

/**
 * The map library's offline store, with one pack for each area. A pack with a network error stays
 * active without progress, so the caller needs a timeout. No pack is active after a restart.
 */
export interface OfflinePackService {
  /** Returns the area of each stored pack. Starts no download. */
  listPackAreas(): Promise<AreaDefinition[]>;
  /** Returns `null` when the area has no pack. Starts no download. */
  getStatus(areaId: string): Promise<PackStatus | null>;
  /** Creates the area's pack, or resumes it. Resolves when the download has started. */
  startDownload(request: PackRequest, listener: PackListener): Promise<void>;
  /** Also removes the listener. Does nothing when the area has no pack. */
  stopDownload(areaId: string): Promise<void>;
  /** Keeps the resources that other packs use. Does nothing when the area has no pack. */
  deletePack(areaId: string): Promise<void>;
  /** Returns the size of the whole store, in which shared resources count once. */
  getStoredBytes(): Promise<number>;
}
