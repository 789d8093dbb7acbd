import { buildMapStyle } from '@core/map/style/buildMapStyle';
import type { OfflineArea } from '@core/offline/area';
import { setAreaBytes } from '@core/offline/areaTransitions';
import { listUncoveredBboxes } from '@core/offline/bboxCover';
import { RESERVED_DISK_BYTES } from '@core/offline/downloadEstimate';
import { computeResourceKey, getPackZoomRange } from '@core/tiles/styleResources';
import type { AreaRepository } from '@data/areaRepository';
import { RequestRejectedError, ServerUnavailableError } from '@services/remoteApi';
import type { Services } from '@services/services';

import type { AreaList } from './areaList';
import { downloadPack, type DownloadResult } from './downloadPack';

export interface DownloadContext {
  services: Pick<Services, 'files' | 'offlinePacks' | 'remoteApi' | 'serverUrl' | 'system'>;
  repository: AreaRepository;
  areaList: AreaList;
  showMessage: (text: string) => void;
}

/** Returns the size of the GeoJSON file. A readable file from an earlier attempt is kept. */
async function storeFeatures(
  { services, repository }: DownloadContext,
  area: OfflineArea,
  signal: AbortSignal,
): Promise<number> {
  const storedFeatures = await repository.loadFeatures(area.id).catch(() => null);
  if (storedFeatures === null) {
    await repository.saveFeatures(
      area.id,
      await services.remoteApi.getAreaFeatures(area.bbox, signal),
    );
  }
  return (await repository.getFeatureSizes()).get(area.id) ?? 0;
}

/** MapLibre stores a tile that the server answers with 404 as empty, and reports nothing. */
async function isAreaServed(
  { services }: DownloadContext,
  area: OfflineArea,
  signal: AbortSignal,
): Promise<boolean> {
  const { coverage } = (await services.remoteApi.getManifest(signal)).tileSets.topo;
  return area.coveredBboxes.every((bbox) => listUncoveredBboxes(bbox, coverage).length === 0);
}

async function storeParts(
  context: DownloadContext,
  area: OfflineArea,
  signal: AbortSignal,
): Promise<DownloadResult> {
  const { services, areaList } = context;
  const style = buildMapStyle(area.style, services.serverUrl);
  const resourceKey = computeResourceKey(style);
  // A server with a wrong PUBLIC_URL would fill the pack under URLs that the map never requests.
  const servedStyle = await services.remoteApi.getMapStyle(area.style, signal);
  if (computeResourceKey(servedStyle) !== resourceKey) return 'incompatible';
  if (!(await isAreaServed(context, area, signal))) return 'incomplete';

  // A complete pack requests nothing more, and the URLs of a pack cannot be changed.
  if (area.failure === 'incomplete' || area.resourceKey !== resourceKey) {
    await services.offlinePacks.deletePack(area.id);
    await areaList.saveArea(area.id, (current) =>
      setAreaBytes({ ...current, resourceKey, failure: null }, 0),
    );
  }
  const featureBytes = await storeFeatures(context, area, signal);
  const request = {
    area: { ...area, resourceKey },
    // The query keeps the pack from reusing an older style that another pack has stored.
    styleUrl: `${services.serverUrl}/styles/${area.style}.json?key=${encodeURIComponent(resourceKey)}`,
    ...getPackZoomRange(style, area),
  };
  // A resumed pack counts its stored resources again from zero.
  const result = await downloadPack(services, request, signal, (packBytes) =>
    areaList.updateArea(area.id, (current) =>
      setAreaBytes(current, Math.max(current.bytes, featureBytes + packBytes)),
    ),
  );
  if (result !== 'done') return result;
  return (await isAreaServed(context, area, signal)) ? 'done' : 'incomplete';
}

/** Stores the area's GeoJSON and its pack. Never rejects. */
export async function downloadArea(
  context: DownloadContext,
  area: OfflineArea,
  signal: AbortSignal,
): Promise<DownloadResult> {
  const result = await storeParts(context, area, signal).catch((error: unknown) => {
    if (error instanceof ServerUnavailableError) return 'connection';
    if (!(error instanceof RequestRejectedError)) return 'unknown';
    context.showMessage(error.message);
    return 'refused';
  });
  if (result !== 'connection' && result !== 'unknown') return result;
  if (signal.aborted) return 'aborted';
  // A full disk appears as a failed write, or as a pack that stops making progress.
  const availableBytes = await context.services.files.getAvailableBytes().catch(() => Infinity);
  return availableBytes < RESERVED_DISK_BYTES ? 'disk-full' : result;
}
