import type { Bbox, MapStyleName } from '@core/models/geo';

import type { PreviewDriver } from './PreviewDriver';

/** Opens New area on `bbox` plus the route margin. */
export async function openNewArea(preview: PreviewDriver, bbox: Bbox, name: string): Promise<void> {
  await preview.controls.navigate(`/new-area?bbox=${bbox.join()}&name=${encodeURIComponent(name)}`);
  await preview.waitForText(name);
}

/** Queues an area without showing it on a map, and waits until it is done. */
export async function downloadArea(
  preview: PreviewDriver,
  bbox: Bbox,
  name: string,
  style: MapStyleName = 'topo',
): Promise<void> {
  await preview.evaluate(
    async ({ services, stores }, area) => {
      const selection = { bbox: area.bbox, style: area.style, minZoom: 10, maxZoom: 16 } as const;
      const manifest = await services.remoteApi.getManifest();
      await stores.offline.getState().createArea(area.name, selection, manifest);
    },
    { bbox, name, style },
  );
  await preview.page.waitForFunction(
    () => window.preview.stores.offline.getState().areas[0]?.state === 'done',
  );
}
