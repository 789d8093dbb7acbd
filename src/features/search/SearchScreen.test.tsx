import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { Place } from '@core/models/place';
import { buildPositionMessage } from '@core/share/positionMessage';
import { buildSamplePlan } from '@dev/sample-region/samplePlan';
import { CANNED_PLACES } from '@dev/stand-in-backend/replies';
import { REFUSAL_MESSAGE, type StandInMode } from '@dev/stand-in-backend/standInBackend';
import { renderApp, type TestApp } from '@test/renderApp';

const HUT = CANNED_PLACES.find(({ label }) => label === 'Marmot Hut')!;
const REPLY_DELAY_MS = 1000;
const TWO_TIMEOUTS_MS = 21_000;

let app: TestApp;

async function openSearch(mode: StandInMode = 'success'): Promise<void> {
  app = await renderApp();
  await app.advanceTime(0);
  app.services.backend.mode = mode;
  fireEvent.press(screen.getByRole('button', { name: 'Search places' }));
}

async function typeQuery(text: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await app.advanceTime(REPLY_DELAY_MS);
  await app.advanceTime(REPLY_DELAY_MS);
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await app.advanceTime(0);
}

async function saveRoute(name: string): Promise<void> {
  const plan = buildSamplePlan(app.services.system.createId, name);
  await act(() => app.stores.routes.getState().savePlan(plan));
}

function getSearchRequests() {
  return app.services.backend.requests.filter(({ path }) => path === '/search');
}

it('centres the map on a chosen result and offers start, via and end', async () => {
  await openSearch();
  await typeQuery('marmot h');

  await pressButton(/^Marmot Hut, Hut/);

  expect(screen).toHavePathname('/');
  expect(app.services.map.getView().cameraMoves.at(-1)).toMatchObject({
    center: { lat: HUT.lat, lon: HUT.lon },
  });
  expect(screen.getAllByRole('button', { name: /^Add as (start|via|end)$/ })).toHaveLength(3);
});

it('opens the planner with the place that was added', async () => {
  await openSearch();
  await typeQuery('marmot h');
  await pressButton(/^Marmot Hut, Hut/);

  await pressButton('Add as end');

  expect(screen.getByRole('button', { name: 'Waypoint 1, Marmot Hut' })).toBeVisible();
});

it('sends one request for a burst of keystrokes', async () => {
  await openSearch();

  fireEvent.changeText(screen.getByRole('searchbox'), 'm');
  await typeQuery('ma');

  expect(getSearchRequests().map(({ query }) => query.q)).toEqual(['ma']);
});

it('keeps the newer results when an older reply arrives late', async () => {
  await openSearch();
  let resolveOlderReply = (_places: Place[]): void => undefined;
  jest
    .spyOn(app.services.remoteApi, 'search')
    .mockReturnValueOnce(new Promise((resolve) => (resolveOlderReply = resolve)));
  await typeQuery('old');
  await typeQuery('marmot h');

  resolveOlderReply([{ ...HUT, label: 'Old Hut' }]);
  await app.advanceTime(REPLY_DELAY_MS);

  expect(screen.getByRole('button', { name: /^Marmot Hut/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Old Hut/ })).toBeNull();
});

it('reads a pasted position message without asking the server', async () => {
  await openSearch();

  await typeQuery(buildPositionMessage({ lat: -49.3315, lon: -72.8863, t: 0, acc: 5 }, 0, 'ios'));

  expect(screen.getByRole('button', { name: /^-49.33150, -72.88630/ })).toBeVisible();
  expect(getSearchRequests()).toEqual([]);
});

it('says that nothing was found in the mode empty', async () => {
  await openSearch('empty');

  await typeQuery('marmot');

  expect(screen.getByText('No places found')).toBeVisible();
});

it('shows progress, then "Needs connection", in the mode slow', async () => {
  await openSearch('slow');
  await typeQuery('marmot');
  expect(screen.getByText('Searching…')).toBeVisible();

  await app.advanceTime(TWO_TIMEOUTS_MS);

  expect(screen.getByText('Needs connection')).toBeVisible();
});

it("shows the server's message in the mode refusing", async () => {
  await openSearch('refusing');

  await typeQuery('marmot');

  expect(screen.getByText(REFUSAL_MESSAGE)).toBeVisible();
});

it('searches only saved routes and waypoints while offline', async () => {
  app = await renderApp();
  await saveRoute('Hut tour');
  await app.setOnline(false);
  await pressButton('Search places');

  await typeQuery('hut');

  expect(screen.getByText('Needs connection')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Hut tour, Your route/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Marmot Hut, Waypoint of Hut tour' })).toBeVisible();
  expect(getSearchRequests()).toEqual([]);
});

it('opens a saved route from the results', async () => {
  await openSearch();
  await saveRoute('Evening loop');
  await typeQuery('evening');

  await pressButton(/^Evening loop, Your route/);

  expect(screen).toHavePathname('/');
  expect(screen.getByText('Evening loop')).toBeVisible();
});
