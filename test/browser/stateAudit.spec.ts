import { expect } from '@playwright/test';

import { loadPreviewStates } from './harness/previewState';
import { test } from './harness/previewTest';
import { applyVariant, VARIANTS } from './harness/variants';

for (const { name, arrange } of loadPreviewStates()) {
  test(`${name} meets the rules for text, targets and layout`, async ({ preview }) => {
    await arrange(preview);

    for (const variant of VARIANTS) {
      await applyVariant(preview, variant);
      expect.soft(await preview.controls.auditScreen(), variant.name).toEqual([]);
    }
  });
}
