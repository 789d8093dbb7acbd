import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, getLaunchOptions } from './harness/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './harness/globalSetup.ts',
  outputDir: '../../build/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...CONTEXT_OPTIONS, launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
});
