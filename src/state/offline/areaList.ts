import type { OfflineArea } from '@core/offline/area';

/** The store's areas, as its parts see them. An update of an absent id does nothing. */
export interface AreaList {
  getAreas(): OfflineArea[];
  /** Changes the area in memory only. */
  updateArea(id: string, update: (area: OfflineArea) => OfflineArea): void;
  /** Also writes the record. A failed write is reported to the hiker and does not reject. */
  saveArea(id: string, update: (area: OfflineArea) => OfflineArea): Promise<void>;
}
