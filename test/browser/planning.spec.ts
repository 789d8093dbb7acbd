import { expect, type Locator } from '@playwright/test';

import { PLACES } from '@dev/sample-region/places';

import { dragPointer } from './harness/dragPointer';
import type { PreviewDriver } from './harness/PreviewDriver';
import { test } from './harness/previewTest';

async function addFromSearch(preview: PreviewDriver, name: string, role: string): Promise<void> {
  await preview.press('Search places');
  await preview.app.getByRole('searchbox').fill(name);
  await preview.press(new RegExp(`^${name}, (Town or village|Hut|Peak)`));
  await preview.press(`Add as ${role}`);
}

function getWaypointRow(preview: PreviewDriver, number: number): Locator {
  return preview.app.getByRole('button', { name: new RegExp(`^Waypoint ${number},`) });
}

/** Holds the handle of a row, and moves it down by `offsetY`. Returns the release function. */
async function dragWaypoint(
  preview: PreviewDriver,
  number: number,
  offsetY: number,
): Promise<() => Promise<void>> {
  await preview.waitUntilSettled();
  const { x, y, width, height } = (await preview.app
    .getByTestId(`drag-handle-${number}`)
    .boundingBox())!;
  return dragPointer(preview, { x: x + width / 2, y: y + height / 2 }, offsetY);
}

test('a hiker searches, plans, reorders, computes, saves and starts a route', async ({
  preview,
}) => {
  await test.step('add three places from search, in the wrong order', async () => {
    await addFromSearch(preview, 'Larchford', 'start');
    await addFromSearch(preview, 'Marmot Hut', 'end');
    await addFromSearch(preview, 'Marmot Peak', 'via');
    await expect(getWaypointRow(preview, 2)).toContainText('Marmot Peak');
  });

  await test.step('drag the peak to the end', async () => {
    const releaseHandle = await dragWaypoint(preview, 2, 60);
    await releaseHandle();
    await expect(getWaypointRow(preview, 3)).toContainText('Marmot Peak');
  });

  await test.step('compute and save', async () => {
    await preview.press('Compute');
    await expect(preview.app.getByRole('slider', { name: /^Elevation profile/ })).toBeVisible();
    await preview.press('Save');
    await preview.fill('Name', 'Summit day');
    await preview.press('Save');
  });

  await test.step('start it from Routes', async () => {
    await preview.controls.placeHiker([[PLACES.larchford.lat, PLACES.larchford.lon]]);
    await preview.press(/^Summit day/);
    await preview.press('Start');
    await expect(preview.app.getByRole('button', { name: 'Arrival · estimate' })).toBeVisible();
  });
});

test('a drag scrolls a list of 25 waypoints on a small phone', async ({ preview }) => {
  await preview.setPhoneSize('360x640');
  await preview.evaluate(({ stores }, { lat, lon }) => {
    for (let index = 1; index <= 25; index++) {
      stores.planner.getState().addWaypoint({ lat: lat + index / 1000, lon, label: `P${index}` });
    }
  }, PLACES.larchford);
  await preview.controls.navigate('/planner');

  const releaseHandle = await dragWaypoint(preview, 1, 160);
  await expect(getWaypointRow(preview, 25)).toBeInViewport({ ratio: 1, timeout: 60_000 });
  await releaseHandle();

  await expect(getWaypointRow(preview, 25)).toHaveAccessibleName('Waypoint 25, P1');
});
