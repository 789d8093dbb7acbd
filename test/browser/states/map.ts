import { PLACES } from '@dev/sample-region/places';
import { createRoute } from '@test/hikes/syntheticRoutes';

import type { PreviewStates } from '../harness/previewState';

const LONG_NAME =
  'Marmot Peak by the Lantern Pass, Mirror Lake and the long way round to Larchford';

export const states: PreviewStates = {
  async 'first-launch'(preview) {
    await preview.waitForText('Search places');
  },
  async 'route-selected'(preview) {
    await preview.controls.loadSampleRoute();
    await preview.waitForText(/Start by/);
  },
  async 'route-with-notes'(preview) {
    const { lat, lon } = PLACES.larchford;
    const route = createRoute(
      {
        geometry: [
          [lat, lon],
          [lat + 0.01, lon - 0.01],
          [lat + 0.015, lon - 0.02],
          [lat + 0.02, lon - 0.04],
        ],
        segmentStartIndices: [0, 2],
      },
      LONG_NAME,
    );
    await preview.controls.setClock('2027-09-12T17:00:00Z');
    await preview.evaluate(async ({ stores }, newRoute) => {
      await stores.routes.getState().addRoute(newRoute);
      await stores.map.getState().selectRoute(newRoute.id);
    }, route);
    await preview.waitForText(/No longer fits/);
  },
  async satellite(preview) {
    await preview.controls.loadSampleRoute();
    await preview.press('Show satellite map');
  },
  async 'outside-coverage'(preview) {
    await preview.controls.placeHiker([[48.2, 16.37]]);
    await preview.waitForText('No map of this area');
  },
  async 'point-before-start'(preview) {
    await preview.controls.loadSampleRoute();
    await preview.press('Show profile and times');
    await preview.waitForText(/along the route/);
  },
  async message(preview) {
    await preview.press('Show my position');
    await preview.waitForText('Finding your position…');
  },
};
