import type { AreaFeatures } from '@core/api/schemas';
import type { Bbox } from '@core/models/geo';
import type { OfflineArea } from '@core/offline/area';
import { listDoneAreasIn, mergeAreaFeatures } from '@core/offline/areaFeatures';
import { markAreaFailed } from '@core/offline/areaTransitions';
import type { AreaRepository } from '@data/areaRepository';

import type { AreaList } from './areaList';

/** Returns a function that reads the GeoJSON of the done areas that intersect a bbox. */
export function createFeatureLoader(
  repository: AreaRepository,
  areaList: AreaList,
): (bbox: Bbox) => Promise<AreaFeatures> {
  // Holds the files of the latest call only, so that memory does not grow with the area count.
  let cache = new Map<OfflineArea, Promise<AreaFeatures | null>>();

  async function readFeatures({ id }: OfflineArea): Promise<AreaFeatures | null> {
    const features = await repository.loadFeatures(id).catch(() => null);
    if (features === null) await areaList.saveArea(id, (area) => markAreaFailed(area, 'missing'));
    return features;
  }

  return async (bbox) => {
    const areas = listDoneAreasIn(bbox, areaList.getAreas());
    cache = new Map(areas.map((area) => [area, cache.get(area) ?? readFeatures(area)]));
    const collections = await Promise.all(cache.values());
    return mergeAreaFeatures(collections.filter((collection) => collection !== null));
  };
}
