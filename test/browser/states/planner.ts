import type { DraftWaypoint } from '@core/planner/draft';
import { PLACES, SAMPLE_BBOX, SAMPLE_ROUTE_PLACES } from '@dev/sample-region/places';

import type { PreviewDriver } from '../harness/PreviewDriver';
import type { PreviewStates } from '../harness/previewState';

type NewWaypoint = Omit<DraftWaypoint, 'id'>;

const SAMPLE_WAYPOINTS = SAMPLE_ROUTE_PLACES.map(({ name, lat, lon }) => ({
  label: name,
  lat,
  lon,
}));

async function openPlanner(preview: PreviewDriver, waypoints: NewWaypoint[]): Promise<void> {
  await preview.evaluate(({ stores }, items) => {
    for (const item of items) stores.planner.getState().addWaypoint(item);
  }, waypoints);
  await preview.controls.navigate('/planner');
  await preview.waitForText('Plan a route');
}

export const states: PreviewStates = {
  async empty(preview) {
    await preview.controls.panMap(SAMPLE_BBOX);
    await preview.waitUntilSettled();
    await openPlanner(preview, []);
  },
  async waypoints(preview) {
    await openPlanner(preview, SAMPLE_WAYPOINTS);
  },
  async 'no-trail-for-25-waypoints'(preview) {
    const { lat, lon } = PLACES.foxHead;
    const waypoints = Array.from({ length: 25 }, (_, index) => ({
      lat: lat + 0.02 * (index % 5),
      lon: lon + 0.015 * Math.floor(index / 5),
    }));
    await openPlanner(preview, waypoints);
    await preview.press('Compute');
    await preview.waitForText(/has no trail/);
    await preview.press('Show more waypoints');
  },
  async 'selected-waypoint'(preview) {
    await openPlanner(preview, SAMPLE_WAYPOINTS);
    await preview.press(/^Waypoint 2/);
    await preview.waitForText('Waypoint 2 of 3');
  },
  async result(preview) {
    await openPlanner(preview, SAMPLE_WAYPOINTS);
    await preview.press('Compute');
    await preview.app.getByRole('slider').click();
    await preview.waitForText(/m at /);
  },
  async offline(preview) {
    await openPlanner(preview, SAMPLE_WAYPOINTS);
    await preview.waitUntilSettled();
    await preview.controls.setConditions({ isOnline: false });
    await preview.press('Compute');
    await preview.waitForText(/Your waypoints are kept/);
  },
};
