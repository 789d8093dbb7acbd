import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './harness/chromium';

/** Tests that read the pixels of the map. */
const PIXEL_TESTS = ['blackPixels.spec.ts', 'offlineMap.spec.ts'];

export default defineConfig({
  globalSetup: './harness/globalSetup.ts',
  outputDir: '../../build/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { screenshot: 'only-on-failure' },
  projects: [
    { name: 'pixels', testMatch: PIXEL_TESTS, use: { launchOptions: getLaunchOptions() } },
    {
      name: 'layout',
      testMatch: '*.spec.ts',
      testIgnore: PIXEL_TESTS,
      // Maps load, place their labels and take presses, but stay blank. That halves the CPU time.
      use: {
        launchOptions: getLaunchOptions([
          '--disable-gl-drawing-for-tests',
          '--disable-gpu-compositing',
        ]),
      },
    },
  ],
});
