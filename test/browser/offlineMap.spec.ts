import { expect } from '@playwright/test';
import sharp from 'sharp';

import type { Bbox, LatLon } from '@core/models/geo';
import { colors, mapColors } from '@core/tokens';
import { PLACES } from '@dev/sample-region/places';

import { downloadArea, openNewArea } from './harness/offlineActions';
import type { PreviewDriver } from './harness/PreviewDriver';
import { test } from './harness/previewTest';

const { marmotHut, mirrorLake, owlsTooth } = PLACES;
const LAKE_BBOX: Bbox = [mirrorLake.lon, marmotHut.lat, marmotHut.lon, mirrorLake.lat];
const MAP_REQUEST_PATTERN = /\/(tiles|glyphs|sprites|styles|features|manifest)/;

type Size = [width: number, height: number];
/** Includes the name above the point, and stays within the lake. */
const LABEL_SIZE: Size = [110, 80];
const PIN_SIZE: Size = [40, 40];
const TERRAIN_SIZE: Size = [180, 180];

/** Returns the share of the pixels around `position` that have exactly `color`. */
async function measureColorShare(
  preview: PreviewDriver,
  position: LatLon,
  [width, height]: Size,
  color: string,
): Promise<number> {
  await preview.waitUntilSettled();
  const { x, y } = await preview.controls.projectPosition(position);
  const clip = { x: x - width / 2, y: y - height / 2, width, height };
  const pixels = await sharp(await preview.page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (pixels.readUIntBE(offset, 3) === parseInt(color.slice(1), 16)) matchCount += 1;
  }
  return matchCount / (pixels.length / 3);
}

function expectColorShare(...parameters: Parameters<typeof measureColorShare>) {
  return expect.poll(() => measureColorShare(...parameters));
}

async function centerMap(preview: PreviewDriver, center: LatLon, zoom: number): Promise<void> {
  await preview.evaluate(
    ({ stores }, focus) => stores.map.getState().setCameraFocus({ kind: 'point', ...focus }),
    { center, zoom },
  );
}

/** Switches on airplane mode, blocks the server's map files as well, and restarts the app. */
async function restartOffline(preview: PreviewDriver): Promise<void> {
  await preview.controls.setConditions({ isOnline: false });
  await preview.page.route(MAP_REQUEST_PATTERN, (route) => route.abort());
  await preview.launch();
}

async function expectMapAtLake(preview: PreviewDriver): Promise<void> {
  await centerMap(preview, mirrorLake, 14);
  await expectColorShare(preview, mirrorLake, TERRAIN_SIZE, mapColors.lake).toBeGreaterThan(0.05);
  await expectColorShare(preview, mirrorLake, TERRAIN_SIZE, mapColors.missingTile).toBeLessThan(
    0.01,
  );
  await expectColorShare(preview, mirrorLake, LABEL_SIZE, colors.text).toBeGreaterThan(0.02);
  await centerMap(preview, marmotHut, 14);
  await expectColorShare(preview, marmotHut, PIN_SIZE, colors.text).toBeGreaterThan(0.05);
}

async function expectRouteAndPosition(preview: PreviewDriver): Promise<void> {
  await preview.controls.loadSampleRoute();
  const start = await preview.evaluate(({ stores }) => stores.position.getState().fix!);
  await centerMap(preview, start, 14);
  await expectColorShare(preview, start, TERRAIN_SIZE, colors.accent).toBeGreaterThan(0.005);
  await expectColorShare(preview, start, PIN_SIZE, colors.position).toBeGreaterThan(0.1);
}

test.beforeEach(({ preview }) => preview.controls.updateSettings({ showPoi: false }));

test('acceptance check 4: a downloaded topo area draws after a restart with no network', async ({
  preview,
}) => {
  await openNewArea(preview, LAKE_BBOX, 'Mirror Lake');
  // Tiles of lower zooms span the whole sample region, and would stand in outside the area.
  await preview.press('Zoom: 10 to 16');
  await preview.app.getByLabel('Widest zoom').selectOption('13');
  await preview.press('Done');
  await preview.press('Download');
  await preview.waitForText('Ready offline');

  await restartOffline(preview);

  await expectMapAtLake(preview);
  await centerMap(preview, owlsTooth, 14);
  await expectColorShare(preview, owlsTooth, TERRAIN_SIZE, mapColors.missingTile).toBeGreaterThan(
    0.99,
  );
  await preview.waitForText('No offline map here');
});

test('tiles, labels, icons, route and position draw offline in an area that was never viewed', async ({
  preview,
}) => {
  await downloadArea(preview, [8.45, 46.46, 8.55, 46.54], 'Marmot valley');

  await restartOffline(preview);

  await expectMapAtLake(preview);
  await expectRouteAndPosition(preview);
});

test('imagery, labels and icons draw offline in a satellite area', async ({ preview }) => {
  await preview.evaluate(({ stores }) => stores.map.getState().setStyleName('satellite'));
  await downloadArea(preview, [8.46, 46.48, 8.5, 46.52], 'Marmot valley', 'satellite');

  await restartOffline(preview);

  await centerMap(preview, mirrorLake, 14);
  await expectColorShare(preview, mirrorLake, LABEL_SIZE, colors.text).toBeGreaterThan(0.02);
  await centerMap(preview, marmotHut, 14);
  await expectColorShare(preview, marmotHut, PIN_SIZE, colors.text).toBeGreaterThan(0.05);
  await expectColorShare(preview, marmotHut, TERRAIN_SIZE, mapColors.ground).toBeLessThan(0.2);
  await expectColorShare(preview, marmotHut, TERRAIN_SIZE, mapColors.missingTile).toBeLessThan(
    0.01,
  );
});

test('the route and the position draw offline with no area at all', async ({ preview }) => {
  await restartOffline(preview);

  await expectRouteAndPosition(preview);
});
