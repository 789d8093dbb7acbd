import imagery from '@dev/stand-in-backend/replies/imagery.json';

import type { PreviewDriver } from '../harness/PreviewDriver';
import type { PreviewStates } from '../harness/previewState';

async function openPreview(preview: PreviewDriver, expectedText: string | RegExp): Promise<void> {
  const { lat, lon } = imagery[0]!;
  await preview.controls.navigate(`/trail-preview?lat=${lat}&lon=${lon}`);
  await preview.waitForText(expectedText);
}

export const states: PreviewStates = {
  async photos(preview) {
    await openPreview(preview, /^1 of/);
    await preview.press('Next photo');
    await preview.waitForText(/^2 of/);
  },
  async 'failed-photo'(preview) {
    await preview.page.route('**/photos/**', (route) => route.abort());
    await openPreview(preview, 'This photo could not be loaded');
  },
  async 'no-imagery'(preview) {
    await preview.controls.setConditions({ backendMode: 'empty' });
    await openPreview(preview, 'No imagery here');
  },
  async offline(preview) {
    await preview.controls.setConditions({ isOnline: false });
    await openPreview(preview, 'Photos of the trail load when you are back online.');
  },
};
