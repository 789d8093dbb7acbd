import { expect, type Locator } from '@playwright/test';

import type { PreviewDriver } from './harness/PreviewDriver';
import { test } from './harness/previewTest';

function getPanelButton({ page }: PreviewDriver, name: string): Locator {
  return page.getByRole('complementary').getByRole('button', { name });
}

test.beforeEach(({ preview }) => preview.page.setViewportSize({ width: 1360, height: 900 }));

test('the control panel walks the sample route in accelerated time', async ({ preview }) => {
  await getPanelButton(preview, 'Load the sample route').click();
  await preview.press('Start');

  await getPanelButton(preview, 'Move on').click();
  await preview.page.getByLabel('Time runs').selectOption('300×');

  await expect(preview.app.getByText('Arrival · live pace')).toBeVisible();
});

test('the control panel shows the text that the app shares', async ({ preview }) => {
  await getPanelButton(preview, 'Load the sample route').click();

  await preview.press('Share position');

  await expect(preview.page.getByRole('log')).toContainText('My position: 46.47800, 8.52800');
});

test('going offline stops all requests to the server', async ({ preview }) => {
  await preview.waitUntilSettled();
  await preview.page.getByLabel('Go offline').check();
  const requestedUrls: string[] = [];
  await preview.page.route(/\/(tiles|glyphs|sprites|poi)\b/, (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });

  await getPanelButton(preview, 'Load the sample route').click();
  await preview.waitForText('Marmot Peak from Larchford');
  await preview.waitUntilSettled();

  expect(requestedUrls).toEqual([]);
});
