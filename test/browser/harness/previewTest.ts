import { test as baseTest, expect } from '@playwright/test';

import { CONTEXT_OPTIONS } from './chromium';
import { PreviewDriver } from './PreviewDriver';

/** Provides the launched app on an empty phone, and fails a test that prints a console warning. */
export const test = baseTest.extend<{ preview: PreviewDriver }, { workerDriver: PreviewDriver }>({
  workerDriver: [
    async ({ browser }, runTests) => {
      const previewUrl = process.env.PREVIEW_URL!;
      const serverUrl = process.env.SERVER_URL;
      const page = await browser.newPage(CONTEXT_OPTIONS);
      await runTests(await PreviewDriver.attach(page, { previewUrl, serverUrl }));
      await page.close();
    },
    { scope: 'worker' },
  ],
  async preview({ workerDriver }, runTest) {
    await workerDriver.reset();
    await runTest(workerDriver);
    expect(workerDriver.consoleMessages).toEqual([]);
  },
});
