import { test as baseTest, expect } from '@playwright/test';

import { PreviewDriver } from './PreviewDriver';

/** Provides the launched app on an empty phone, and fails a test that prints a console warning. */
export const test = baseTest.extend<{ preview: PreviewDriver }>({
  async preview({ page }, runTest) {
    const { PREVIEW_URL: previewUrl = '', SERVER_URL: serverUrl } = process.env;
    const preview = new PreviewDriver(page, { previewUrl, serverUrl });
    await preview.launch();
    await runTest(preview);
    expect(preview.consoleMessages).toEqual([]);
  },
});
