import { fireEvent, screen } from 'expo-router/testing-library';

import { REFUSAL_MESSAGE, type StandInMode } from '@dev/stand-in-backend/standInBackend';
import { createTestServices } from '@test/fakes/createTestServices';
import { renderApp, type TestApp } from '@test/renderApp';

const URL = '/trail-preview?lat=46.49&lon=8.5';
const RETRY_MS = 1000;
const TWO_TIMEOUTS_MS = 21_000;

const IMAGES = [
  { id: '1', takenAt: '2026-08-14T12:00:00Z', credit: 'A. Hiker, CC BY 4.0' },
  { id: '2', takenAt: null, credit: null },
].map((image) => ({ ...image, lat: 46.49, lon: 8.5, url: `/photos/${image.id}.jpg` }));

async function openPreview(mode: StandInMode, url = URL): Promise<TestApp> {
  const services = createTestServices();
  services.backend.mode = mode;
  const app = await renderApp({ url, services });
  await app.advanceTime(RETRY_MS);
  return app;
}

async function openPager(): Promise<void> {
  const services = createTestServices();
  jest.spyOn(services.remoteApi, 'imagery').mockResolvedValue(IMAGES);
  await (await renderApp({ url: URL, services })).advanceTime(RETRY_MS);
}

it('shows the first photo in the mode success', async () => {
  await openPreview('success');

  expect(screen.getByRole('img', { name: 'Photo 1 of the trail' })).toBeVisible();
});

it('shows the position in the set, the date and the credit', async () => {
  await openPager();

  expect(screen.getByText('1 of 2')).toBeVisible();
  expect(screen.getByText(/^Taken 1[45] Aug 2026$/)).toBeVisible();
  expect(screen.getByText('Photo: A. Hiker, CC BY 4.0')).toBeVisible();
});

it('follows a swipe to the next photo', async () => {
  await openPager();

  fireEvent.scroll(screen.getByLabelText('Photos of the trail'), {
    nativeEvent: { contentOffset: { x: 390 }, layoutMeasurement: { width: 390 } },
  });

  expect(screen.getByText('2 of 2')).toBeVisible();
  expect(screen.getByText('Date unknown')).toBeVisible();
});

it('shows the next photo on a button press', async () => {
  await openPager();

  fireEvent.press(screen.getByRole('button', { name: 'Next photo' }));

  expect(screen.getByRole('img', { name: 'Photo 2 of the trail' })).toBeVisible();
});

it('says so when a photo fails to load', async () => {
  await openPager();

  fireEvent(screen.getByRole('img', { name: 'Photo 1 of the trail' }), 'error');

  expect(screen.getByText('This photo could not be loaded')).toBeVisible();
});

it('shows "No imagery here" in the mode empty', async () => {
  await openPreview('empty');

  expect(screen.getByText('No imagery here')).toBeVisible();
});

it('shows progress, then "Needs connection", in the mode slow', async () => {
  const app = await openPreview('slow');
  expect(screen.getByText('Looking for photos…')).toBeVisible();

  await app.advanceTime(TWO_TIMEOUTS_MS);

  expect(screen.getByText('Needs connection')).toBeVisible();
});

it("shows the server's message in the mode refusing", async () => {
  await openPreview('refusing');

  expect(screen.getByText(REFUSAL_MESSAGE)).toBeVisible();
});

it('loads the photos by itself when the connection returns', async () => {
  const app = await openPreview('failing');
  await app.setOnline(false);
  app.services.backend.mode = 'success';

  await app.setOnline(true);
  await app.advanceTime(RETRY_MS);

  expect(screen.getByRole('img', { name: 'Photo 1 of the trail' })).toBeVisible();
});

it('sends no request for a link with an invalid position', async () => {
  const app = await openPreview('success', '/trail-preview?lat=abc&lon=8');

  expect(screen.getByText('No imagery here')).toBeVisible();
  expect(app.services.backend.requests.map(({ path }) => path)).not.toContain('/imagery');
});
