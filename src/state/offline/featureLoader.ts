import type { AreaFeatures } from '@core/api/schemas';
import type { OfflineArea } from '@core/offline/area';
import { mergeAreaFeatures } from '@core/offline/areaFeatures';
import { markAreaFailed } from '@core/offline/areaTransitions';
import type { AreaRepository } from '@data/areaRepository';

import type { AreaList } from './areaList';

/** Returns a function that reads and merges the GeoJSON of areas. An unreadable file fails its area. */
export function createFeatureLoader(
  repository: AreaRepository,
  areaList: AreaList,
): (areas: readonly OfflineArea[]) => Promise<AreaFeatures> {
  // Holds the files of the latest call only, so that memory does not grow with the area count.
  let cache = new Map<OfflineArea, Promise<AreaFeatures | null>>();

  async function readFeatures({ id }: OfflineArea): Promise<AreaFeatures | null> {
    const features = await repository.loadFeatures(id).catch(() => null);
    if (features === null) await areaList.saveArea(id, (area) => markAreaFailed(area, 'missing'));
    return features;
  }

  return async (areas) => {
    cache = new Map(areas.map((area) => [area, cache.get(area) ?? readFeatures(area)]));
    const collections = await Promise.all(cache.values());
    return mergeAreaFeatures(collections.filter((collection) => collection !== null));
  };
}
