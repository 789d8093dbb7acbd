import type { PreviewStates } from '../harness/previewState';

export const states: PreviewStates = {
  async position(preview) {
    await preview.startSampleHike(1500);
    await preview.controls.walk(3, 60);
    await preview.press('Share position');
    await preview.waitForText('Latitude');
  },

  async 'old-position'(preview) {
    await preview.controls.placeHiker([[-49.3315, -172.8863, 2840]]);
    await preview.controls.setConditions({ hasGpsSignal: false });
    await preview.controls.stand(12 * 60);
    await preview.press('Share position');
    await preview.waitForText('Last known position');
  },

  async 'no-position'(preview) {
    await preview.press('Share position');
    await preview.waitForText('No position yet');
  },
};
