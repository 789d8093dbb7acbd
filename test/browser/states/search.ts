import { PLACES } from '@dev/sample-region/places';

import type { PreviewDriver } from '../harness/PreviewDriver';
import type { PreviewStates } from '../harness/previewState';

const LONG_ROUTE_NAME =
  'Marmot Peak from Larchford by the chapel, the hut and Mirror Lake, and back down';

async function search(preview: PreviewDriver, query: string): Promise<void> {
  await preview.press('Search places');
  await preview.app.getByRole('searchbox').fill(query);
}

export const states: PreviewStates = {
  async empty(preview) {
    await search(preview, '');
    await preview.waitForText('Find a place');
  },
  async results(preview) {
    await preview.controls.loadSampleRoute(LONG_ROUTE_NAME);
    await search(preview, 'mar');
    await preview.waitForText(/^Peak ·/);
  },
  async offline(preview) {
    await preview.controls.loadSampleRoute(LONG_ROUTE_NAME);
    await preview.controls.setConditions({ isOnline: false });
    await search(preview, 'marmot');
    await preview.waitForText(/^Waypoint of/);
  },
  async 'no-results'(preview) {
    await search(preview, 'zzzz');
    await preview.waitForText('No places found');
  },
  async place(preview) {
    await preview.controls.placeHiker([[PLACES.larchford.lat, PLACES.larchford.lon]]);
    await search(preview, 'marmot hut');
    await preview.press(/^Marmot Hut, Hut/);
    await preview.waitForText('Add as');
  },
  async poi(preview) {
    const { lat, lon, name } = PLACES.chapel;
    await preview.controls.panMap([lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01]);
    await preview.page.waitForFunction(() => window.preview.stores.poi.getState().pois.length > 0);
    await preview.pressMap(PLACES.chapel);
    await preview.waitForText(name);
  },
};
