import type { PreviewStates } from '../harness/previewState';

export const states: PreviewStates = {
  async hiking(preview) {
    await preview.startSampleHike();
    await preview.controls.setConditions({ isLocked: true });
    await preview.controls.walk(2.5, 3600);
    await preview.page.getByRole('status', { name: 'Hike on the lock screen' }).waitFor();
  },
};
