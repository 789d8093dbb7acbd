import { buildMapStyle } from '@core/map/style/buildMapStyle';
import type { OfflineArea } from '@core/offline/area';
import { createEmptyArea, reconcileArea } from '@core/offline/areaTransitions';
import { computeResourceKey } from '@core/tiles/styleResources';
import type { AreaRepository } from '@data/areaRepository';
import type { Services } from '@services/services';

type PackServices = Pick<Services, 'offlinePacks' | 'serverUrl'>;

/** Rebuilds the record of each pack whose record is lost or unreadable. */
export async function recoverAreas(
  { offlinePacks }: PackServices,
  repository: AreaRepository,
  records: readonly OfflineArea[],
): Promise<OfflineArea[]> {
  const recordIds = new Set(records.map((record) => record.id));
  const definitions = (await offlinePacks.listPackAreas()).filter(({ id }) => !recordIds.has(id));
  await Promise.all(definitions.map(({ id }) => repository.preserveUnreadableRecord(id)));
  return definitions.map((definition) => createEmptyArea(definition, 'paused'));
}

/** Compares each record with its pack and its GeoJSON file. It reads no file and writes nothing. */
export async function verifyAreas(
  { offlinePacks, serverUrl }: PackServices,
  repository: AreaRepository,
  records: readonly OfflineArea[],
): Promise<OfflineArea[]> {
  const featureSizes = await repository.getFeatureSizes();
  const resourceKeys = {
    topo: computeResourceKey(buildMapStyle('topo', serverUrl)),
    satellite: computeResourceKey(buildMapStyle('satellite', serverUrl)),
  };
  return Promise.all(
    records.map(async (record) =>
      reconcileArea(record, {
        packStatus: await offlinePacks.getStatus(record.id),
        featureBytes: featureSizes.get(record.id) ?? null,
        resourceKey: resourceKeys[record.style],
      }),
    ),
  );
}
