import type { PreviewStates } from '../harness/previewState';

export const states: PreviewStates = {
  async default(preview) {
    await preview.controls.loadSampleRoute();
    await preview.press('Settings', 'tab');
    await preview.waitForText(/^Maps/);
  },
  async 'during-hike'(preview) {
    await preview.controls.updateSettings({ baseSpeedKmh: 2, sunsetMarginMin: 180 });
    await preview.startSampleHike();
    await preview.press('Settings');
    await preview.waitForText('Back to your hike');
  },
  async about(preview) {
    await preview.controls.navigate('/about');
    await preview.waitForText(/OpenStreetMap/);
  },
};
