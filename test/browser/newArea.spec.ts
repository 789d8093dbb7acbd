import { expect } from '@playwright/test';

import { PLACES } from '@dev/sample-region/places';

import { openNewArea } from './harness/offlineActions';
import type { PreviewDriver } from './harness/PreviewDriver';
import { test } from './harness/previewTest';

const { lat, lon } = PLACES.marmotHut;
/** A few points on the screen, at the zoom of New area. */
const TOLERANCE_DEG = 0.001;

interface Point {
  x: number;
  y: number;
}

async function locateHandle(preview: PreviewDriver, corner: string): Promise<Point> {
  const box = (await preview.app.getByTestId(`corner-${corner}`).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragMouse(preview: PreviewDriver, from: Point, to: Point): Promise<void> {
  const { mouse } = preview.page;
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 8 });
  await mouse.up();
  await preview.waitUntilSettled();
}

async function expectNorthWestCornerAtHut(preview: PreviewDriver): Promise<void> {
  await preview.press('Download');
  await preview.waitForText('Ready offline');
  const [west, , , north] = await preview.evaluate(
    ({ stores }) => stores.offline.getState().areas[0]!.bbox,
  );
  expect(Math.hypot(west - lon, north - lat)).toBeLessThan(TOLERANCE_DEG);
}

test.beforeEach(async ({ preview }) => {
  await openNewArea(preview, [lon, lat, lon, lat], 'Around the hut');
  await preview.waitForText(/\d tiles/);
  await preview.waitUntilSettled();
});

test('dragging a handle onto a hut makes the hut the corner of the area', async ({ preview }) => {
  const hut = await preview.controls.projectPosition({ lat, lon });

  await dragMouse(preview, await locateHandle(preview, 'top-left'), hut);

  await expectNorthWestCornerAtHut(preview);
});

test('panning a hut under a handle makes the hut the corner of the area', async ({ preview }) => {
  const hut = await preview.controls.projectPosition({ lat, lon });
  const handle = await locateHandle(preview, 'top-left');
  const start = { x: hut.x + 60, y: hut.y + 60 };

  await dragMouse(preview, start, { x: handle.x + 60, y: handle.y + 60 });

  await expectNorthWestCornerAtHut(preview);
});
