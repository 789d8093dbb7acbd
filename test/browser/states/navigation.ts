import { SAMPLE_BBOX } from '@dev/sample-region/places';

import { downloadArea } from '../harness/offlineActions';
import type { PreviewDriver } from '../harness/PreviewDriver';
import type { PreviewStates } from '../harness/previewState';

async function walkWithLivePace(preview: PreviewDriver): Promise<void> {
  await preview.startSampleHike(2500);
  await preview.controls.walk(2.6, 15 * 60);
  await preview.waitForText('Arrival · live pace');
}

async function walkTowardsSunset(preview: PreviewDriver): Promise<void> {
  await downloadArea(preview, SAMPLE_BBOX, 'Glimmerdale');
  await preview.controls.setClock('2027-09-12T16:45:00Z');
  await preview.startSampleHike(4500);
  await preview.controls.walk(2.1, 15 * 60);
  await preview.controls.stand(3 * 60);
  await preview.waitForText(/after sunset/);
}

async function openPointSheet(preview: PreviewDriver, fraction: number): Promise<void> {
  await walkWithLivePace(preview);
  await preview.waitUntilSettled();
  const chart = preview.app.getByRole('slider');
  const { width } = (await chart.boundingBox())!;
  await chart.click({ position: { x: width * fraction, y: 30 } });
  await preview.waitForText(/along the route/);
}

export const states: PreviewStates = {
  async 'finding-gps'(preview) {
    await preview.press('Start');
    await preview.waitForText('Finding GPS…');
  },
  'live-pace': walkWithLivePace,
  'sunset-warning': walkTowardsSunset,
  async 'several-warnings'(preview) {
    await walkTowardsSunset(preview);
    await preview.controls.setConditions({ isOffRoute: true });
    await preview.controls.walk(3, 5 * 60);
    await preview.controls.setConditions({ hasGpsSignal: false });
    await preview.controls.stand(5 * 60);
    await preview.waitForText(/^No GPS for/);
  },
  async daylight(preview) {
    await walkTowardsSunset(preview);
    await preview.press(/^Sunset warning/);
    await preview.waitForText('Back at the start');
  },
  async 'off-route-compact'(preview) {
    await walkWithLivePace(preview);
    await preview.controls.setConditions({ isOffRoute: true });
    await preview.controls.walk(3, 5 * 60);
    await preview.press(/^Arrival/);
    await preview.waitForText(/off route/);
  },
  async 'point-ahead'(preview) {
    await openPointSheet(preview, 0.8);
  },
  async 'point-passed'(preview) {
    await openPointSheet(preview, 0.15);
  },
  async snow(preview) {
    await walkWithLivePace(preview);
    await preview.press(/^Snow mode/);
    await preview.waitForText('Snow ahead');
  },
  async 'recording-after-dark'(preview) {
    await preview.controls.setClock('2027-09-12T18:30:00Z');
    await preview.controls.loadSampleRoute();
    await preview.press('Close');
    await preview.press('Start');
    await preview.waitForText('Recording');
    await preview.controls.walk(4, 20 * 60);
    await preview.waitForText('sun below horizon');
  },
  async arrived(preview) {
    await preview.startSampleHike(6000);
    await preview.controls.walk(4, 60 * 60);
    await preview.waitForText('Arrived');
  },
  async 'left-running'(preview) {
    await walkWithLivePace(preview);
    await preview.controls.setClock('2027-09-15T08:00:00Z');
    await preview.waitForText('Save your last hike?');
  },
};
