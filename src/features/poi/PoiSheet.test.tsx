import { act, fireEvent, screen } from 'expo-router/testing-library';

import { expandBbox } from '@core/geo/bbox';
import { CANNED_POIS } from '@dev/stand-in-backend/replies';
import { REFUSAL_MESSAGE } from '@dev/stand-in-backend/standInBackend';
import type { MapViewport } from '@services/map';
import { renderApp, type TestApp } from '@test/renderApp';

const POI = CANNED_POIS.find(({ imageUrl, articleUrl }) => imageUrl && articleUrl)!;
const RETRY_MS = 1000;
const TWO_TIMEOUTS_MS = 21_000;

let app: TestApp;

function getViewport(radiusM: number, zoom = 13): MapViewport {
  return { bbox: expandBbox([POI.lon, POI.lat, POI.lon, POI.lat], radiusM), zoom };
}

async function showViewport(viewport: MapViewport): Promise<void> {
  await app.panMap(viewport);
  await app.advanceTime(RETRY_MS);
}

function findPin() {
  const pins = app.services.map.getView().getFeatures('poi');
  return pins.find(({ properties }) => properties?.poiId === POI.id);
}

beforeEach(async () => {
  app = await renderApp();
});

describe('with a fetched point of interest', () => {
  beforeEach(() => showViewport(getViewport(1000)));

  it('opens a sheet with the title, summary, thumbnail and credit', async () => {
    await app.pressMap(POI, [findPin()!]);

    expect(screen.getByRole('heading', { name: POI.title })).toBeVisible();
    expect(screen.getByText(POI.summary)).toBeVisible();
    expect(screen.getByRole('img', { name: `Photo of ${POI.title}` })).toBeVisible();
    expect(screen.getByText(`Photo: ${POI.imageCredit}`)).toBeVisible();
  });

  it('opens the article', async () => {
    const openUrl = jest.spyOn(app.services.system, 'openUrl');
    await app.pressMap(POI, [findPin()!]);

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Open article' })));

    expect(openUrl).toHaveBeenCalledWith(POI.articleUrl);
  });

  it('removes the pins when the setting is off', async () => {
    await act(() => app.stores.settings.getState().updateSettings({ showPoi: false }));

    expect(findPin()).toBeUndefined();
  });

  it('shows the cached pins after a restart without a connection', async () => {
    await app.setOnline(false);

    app = await app.restart();
    await showViewport(getViewport(1000));

    expect(findPin()).toBeDefined();
    expect(screen.getByText(/^Needs connection/)).toBeVisible();
  });

  it('hides "Needs connection" after a few seconds, for the rest of the outage', async () => {
    await app.setOnline(false);
    await showViewport(getViewport(5000));
    await app.advanceTime(6000);

    await showViewport(getViewport(9000));

    expect(screen.queryByText(/^Needs connection/)).toBeNull();
  });

  it('requests the pins again on return to an area that the cache has evicted', async () => {
    await showViewport(getViewport(5000));
    await act(async () => app.stores.poi.setState({ pois: [] }));

    await showViewport(getViewport(1000));

    expect(findPin()).toBeDefined();
  });

  it('keeps the pins in the mode empty', async () => {
    app.services.backend.mode = 'empty';

    await showViewport(getViewport(5000));

    expect(findPin()).toBeDefined();
  });

  it('keeps the pins and shows "Needs connection" in the mode slow', async () => {
    app.services.backend.mode = 'slow';

    await showViewport(getViewport(5000));
    await app.advanceTime(TWO_TIMEOUTS_MS);

    expect(findPin()).toBeDefined();
    expect(screen.getByText(/^Needs connection/)).toBeVisible();
  });

  it("keeps the pins and shows the server's message in the mode refusing", async () => {
    app.services.backend.mode = 'refusing';

    await showViewport(getViewport(5000));

    expect(findPin()).toBeDefined();
    expect(screen.getByText(REFUSAL_MESSAGE)).toBeVisible();
  });
});

it('requests nothing for a map that is zoomed far out', async () => {
  app.services.backend.requests.length = 0;

  await showViewport(getViewport(100_000, 7));

  expect(app.services.backend.requests).toEqual([]);
});

it('opens a sheet for a hut of the base map', async () => {
  const properties = { id: 'n1', kind: 'hut', name: 'High Hut', elevationM: 2250 };

  await app.pressMap(POI, [
    { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [8.1, 46.1] } },
  ]);

  expect(screen.getByRole('heading', { name: 'High Hut' })).toBeVisible();
  expect(screen.getByText(/^Hut · 2,250.m/)).toBeVisible();
});
