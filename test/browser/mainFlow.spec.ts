import { expect } from '@playwright/test';

import { computeDistanceM, toLatLon } from '@core/geo/distance';
import type { GeometryPoint } from '@core/models/geo';
import { CANNED_ROUTE } from '@dev/stand-in-backend/replies';
import { formatGpx, formatTrackGpx } from '@test/routes/gpxText';

import type { PreviewDriver } from './harness/PreviewDriver';
import { test } from './harness/previewTest';

const ROUTE: GeometryPoint[] = CANNED_ROUTE.geometry.slice(0, CANNED_ROUTE.geometry.length / 2);
const START_MINUTE_OF_DAY = 9 * 60;
/** Much quicker than the estimate, so that only the live pace predicts the arrival. */
const MINUTES_PER_EFFORT_KM = 9;

/** Returns the minute at which a hiker with an even effort reaches each point of the route. */
function computeArrivalMinutes(): number[] {
  let effortKm = 0;
  return ROUTE.map((point, index) => {
    const previous = ROUTE[index - 1] ?? point;
    const riseM = point[2]! - previous[2]!;
    effortKm += computeDistanceM(toLatLon(previous), toLatLon(point)) / 1000;
    effortKm += riseM > 0 ? riseM / 100 : -riseM / 200;
    return effortKm * MINUTES_PER_EFFORT_KM;
  });
}

function formatRecording(arrivalMinutes: number[]): string {
  const points = ROUTE.map(([lat, lon, ele], index) => {
    const time = new Date(arrivalMinutes[index]! * 60_000).toISOString();
    return `<trkpt lat="${lat}" lon="${lon}"><ele>${ele}</ele><time>${time}</time></trkpt>`;
  });
  return formatGpx(`<trk><trkseg>${points.join('')}</trkseg></trk>`);
}

async function importRoute(preview: PreviewDriver, name: string): Promise<void> {
  await preview.press('Routes', 'tab');
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.press('Import GPX');
  const buffer = Buffer.from(formatTrackGpx(name, ROUTE));
  await (await fileChooser).setFiles({ name: 'hike.gpx', mimeType: 'application/gpx+xml', buffer });
}

/** Returns the minutes from the start to the arrival time that the panel shows under `label`. */
async function readArrivalMinutes(preview: PreviewDriver, label: string): Promise<number> {
  const text = await preview.app.getByRole('button', { name: label }).innerText();
  const [, hours, minutes] = /(\d+):(\d+)/.exec(text)!;
  return Number(hours) * 60 + Number(minutes) - START_MINUTE_OF_DAY;
}

test('a hiker imports a GPX, follows it with a live arrival time, and gets a summary', async ({
  preview,
}) => {
  const arrivalMinutes = computeArrivalMinutes();
  const hikeMinutes = arrivalMinutes.at(-1)!;

  await test.step('import the route and start', async () => {
    await importRoute(preview, 'To Marmot Hut');
    await preview.press(/^To Marmot Hut/);
    await preview.controls.startReplay(formatRecording(arrivalMinutes));
    await preview.press('Start');
  });

  await test.step('the estimate is far too late for this hiker', async () => {
    const estimateMinutes = await readArrivalMinutes(preview, 'Arrival · estimate');
    expect(estimateMinutes).toBeGreaterThan(hikeMinutes * 1.4);
  });

  await test.step('the live pace predicts the real arrival within 10%', async () => {
    await preview.controls.advance(30 * 60);
    const liveMinutes = await readArrivalMinutes(preview, 'Arrival · live pace');
    expect(Math.abs(liveMinutes / hikeMinutes - 1)).toBeLessThan(0.1);
  });

  await test.step('arrive and stop', async () => {
    await preview.controls.advance((hikeMinutes - 30) * 60);
    await preview.waitForText('Arrived');
    await preview.press('Stop');
    await expect(preview.app.getByText('Moving time')).toBeVisible();
    await expect(preview.app.getByRole('button', { name: 'Export' })).toBeVisible();
  });
});

test('a hike continues after the app restarts', async ({ preview }) => {
  await preview.startSampleHike();
  await preview.controls.walk(2.5, 30 * 60);
  const arrivalMinutes = await readArrivalMinutes(preview, 'Arrival · live pace');
  await preview.controls.waitForStableLayout();

  await preview.launch();

  expect(await readArrivalMinutes(preview, 'Arrival · live pace')).toBe(arrivalMinutes);
});
