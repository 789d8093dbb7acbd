import type { Manifest } from '@core/api/manifest';
import type { Bbox } from '@core/models/geo';
import type { OfflineArea } from '@core/offline/area';

import { buildArea } from '../../offline/offlineSamples';
import { downloadArea, openNewArea } from '../harness/offlineActions';
import type { PreviewDriver } from '../harness/PreviewDriver';
import type { PreviewStates } from '../harness/previewState';

const VALLEY_BBOX: Bbox = [8.47, 46.47, 8.54, 46.53];
const LONG_NAME = 'Larchford, Marmot Hut, Mirror Lake and the whole long ridge up to the Dusk Horn';

async function showAreas(preview: PreviewDriver, changes: Partial<OfflineArea>[]): Promise<void> {
  // Out of the Map tab's view, which would look for the GeoJSON files of these areas.
  const bbox: Bbox = [0, 0, 1, 1];
  const areas = changes.map((change, index) => buildArea({ id: `area-${index}`, bbox, ...change }));
  await preview.controls.navigate('/offline');
  await preview.waitForText('No offline maps yet');
  await preview.evaluate(({ stores }, areas) => stores.offline.setState({ areas }), areas);
}

async function openRouteArea(preview: PreviewDriver): Promise<void> {
  await preview.controls.loadSampleRoute();
  await preview.controls.navigate('/new-area');
  await preview.waitForText(/\d tiles/);
}

export const states: PreviewStates = {
  async empty(preview) {
    await preview.controls.navigate('/offline');
    await preview.waitForText('No offline maps yet');
  },

  async list(preview) {
    const satellite = { style: 'satellite', estimatedBytes: 48e6 } as const;
    await showAreas(preview, [
      { name: 'Dusk Horn', ...satellite, state: 'downloading', bytes: 31e6, progress: 0.64 },
      { name: 'Lantern Pass', state: 'failed', failure: 'connection', bytes: 1.2e6, progress: 0.4 },
      { name: 'Marmot valley' },
      { name: LONG_NAME, state: 'paused', maxZoom: 13, bytes: 0.6e6, progress: 0.2 },
    ]);
    await preview.waitForText('Ready offline');
  },

  async delete(preview) {
    await showAreas(preview, [
      { name: LONG_NAME, state: 'failed', failure: 'missing', bytes: 0, progress: 0 },
    ]);
    await preview.press(/^Delete Larchford/);
    await preview.waitForText('Delete this area?');
  },

  'new-area': openRouteArea,

  async 'new-area-zoom'(preview) {
    await openRouteArea(preview);
    await preview.press('Zoom: 10 to 16');
    await preview.waitForText('Widest');
  },

  async 'new-area-adjust'(preview) {
    await openRouteArea(preview);
    await preview.press('Adjust area with buttons');
    await preview.press('Decrease height');
  },

  async 'new-area-partial'(preview) {
    await openNewArea(preview, [8.53, 46.5, 8.62, 46.54], LONG_NAME);
    await preview.waitForText(/of this area has a map/);
  },

  async 'new-area-too-large'(preview) {
    await preview.page.route('**/manifest.json', async (route) => {
      const response = await route.fetch();
      const manifest: Manifest = await response.json();
      await route.fulfill({ response, json: { ...manifest, styleResourceBytes: 310e6 } });
    });
    await preview.launch();
    await openNewArea(preview, VALLEY_BBOX, 'Marmot valley');
    await preview.press('Map: Topo');
    await preview.app.getByLabel('Map style').selectOption('satellite');
    await preview.press('Done');
    await preview.waitForText(/Over the 250/);
  },

  async 'new-area-no-coverage'(preview) {
    await openNewArea(preview, [2.3, 48.8, 2.4, 48.9], 'City walk');
    await preview.waitForText('There is no map of this area yet.');
  },

  async 'new-area-offline'(preview) {
    await preview.controls.setConditions({ isOnline: false });
    await openNewArea(preview, VALLEY_BBOX, 'Marmot valley');
    await preview.waitForText(/Needs connection/);
  },

  async 'route-downloading'(preview) {
    await preview.controls.loadSampleRoute();
    const area = buildArea({ bbox: [8.4, 46.4, 8.6, 46.6], state: 'downloading', progress: 0.64 });
    await preview.waitForText('No offline map');
    await preview.evaluate(({ stores }, areas) => stores.offline.setState({ areas }), [area]);
    await preview.waitForText(/downloading 64%/);
  },

  async 'map-outside-area'(preview) {
    await downloadArea(preview, VALLEY_BBOX, 'Marmot valley');
    await preview.controls.setConditions({ isOnline: false });
    await preview.controls.panMap([8.75, 46.47, 8.8, 46.53]);
    await preview.waitForText(/No offline map here/);
  },
};
