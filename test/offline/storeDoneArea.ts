import type { OfflineArea } from '@core/offline/area';
import { createAreaRepository } from '@data/areaRepository';

import type { TestServices } from '../fakes/createTestServices';
import { COMPLETE_PACK_STATUS } from '../fakes/fakeOfflinePacks';
import { FEATURES } from './offlineSamples';

/** Stores the record, the GeoJSON and a complete pack, as an earlier launch would have. */
export async function storeDoneArea(services: TestServices, area: OfflineArea): Promise<void> {
  const repository = createAreaRepository(services.storage, services.files);
  await repository.save(area);
  await repository.saveFeatures(area.id, FEATURES);
  services.offlinePacks.packs.set(area.id, {
    request: { area, styleUrl: '', minZoom: area.minZoom, maxZoom: area.maxZoom },
    status: COMPLETE_PACK_STATUS,
    listener: null,
  });
}
