import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildRoute } from '@core/library/buildRoute';
import type { Bbox, GeometryPoint } from '@core/models/geo';
import type { OfflineArea } from '@core/offline/area';
import { ServerUnavailableError } from '@services/remoteApi';
import { STALL_TIMEOUT_MS } from '@state/offline/downloadPack';
import type { TestServices } from '@test/fakes/createTestServices';
import { AREA_BBOX, buildArea, buildManifest, FEATURES } from '@test/offline/offlineSamples';
import { createOfflineTestServices } from '@test/offline/offlineTestServices';
import { storeDoneArea } from '@test/offline/storeDoneArea';
import { renderApp, type TestApp } from '@test/renderApp';

import { PROBE_INTERVAL_MS } from './useIsServerUnreachable';

const ROUTE_GEOMETRY: GeometryPoint[] = [
  [46.48, 8.48, 1500],
  [46.52, 8.52, 2000],
];
const OUTSIDE_BBOX: Bbox = [9, 47, 9.1, 47.1];

async function launchApp(url: string, services = createOfflineTestServices()): Promise<TestApp> {
  const app = await renderApp({ url, services });
  await app.advanceTime(10);
  return app;
}

async function createServicesWith(...areas: OfflineArea[]): Promise<TestServices> {
  const services = createOfflineTestServices();
  for (const area of areas) await storeDoneArea(services, area);
  return services;
}

function openNewArea(bbox = AREA_BBOX, services?: TestServices): Promise<TestApp> {
  return launchApp(`/new-area?bbox=${bbox.join()}&name=Valley`, services);
}

async function pressButton(app: TestApp, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await app.advanceTime(10);
}

async function startSlowDownload(): Promise<TestApp> {
  const services = createOfflineTestServices();
  services.offlinePacks.completesImmediately = false;
  const app = await openNewArea(AREA_BBOX, services);
  await pressButton(app, 'Download');
  return app;
}

async function openRoute(services: TestServices): Promise<TestApp> {
  const app = await launchApp('/', services);
  const createdAt = '2027-09-01T08:00:00.000Z';
  const route = buildRoute({
    ...{ id: 'route-1', name: 'Marmot Peak', kind: 'imported', createdAt, updatedAt: createdAt },
    ...{ geometry: ROUTE_GEOMETRY, segmentStartIndices: [0], timestamps: null, waypoints: [] },
  });
  await act(async () => {
    await app.stores.routes.getState().addRoute(route);
    await app.stores.map.getState().selectRoute(route.id);
  });
  await app.advanceTime(10);
  return app;
}

function expectBlockedDownload(reason: RegExp): void {
  expect(screen.getByText(reason)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Download', disabled: true })).toBeTruthy();
}

describe('New area', () => {
  it('downloads the area with the chosen name, style and zoom range', async () => {
    const app = await openNewArea();
    await pressButton(app, 'Rename area');
    fireEvent.changeText(screen.getByDisplayValue('Valley'), 'Sunday hike');
    await pressButton(app, 'Save');
    await pressButton(app, 'Map: Topo');
    fireEvent(screen.getByLabelText('Map style'), 'valueChange', 'satellite', 1);
    await pressButton(app, 'Done');
    await pressButton(app, 'Zoom: 10 to 16');
    fireEvent(screen.getByLabelText('Closest zoom'), 'valueChange', 13, 3);
    await pressButton(app, 'Done');

    await pressButton(app, 'Download');

    expect(screen.getByRole('button', { name: 'Ready offline' })).toHaveTextContent(
      /Sunday hike.*Satellite.*Zoom 10 to 13/,
    );
  });

  it('resizes the area with buttons', async () => {
    const app = await openNewArea();
    await pressButton(app, 'Adjust area with buttons');
    expect(screen.getByText('9.4 km')).toBeTruthy();

    await pressButton(app, 'Increase width');

    expect(screen.getByText('11.7 km')).toBeTruthy();
  });

  it('blocks an area above 250 MB', async () => {
    await openNewArea(AREA_BBOX, createOfflineTestServices(buildManifest({ tileBytes: 9e6 })));

    expectBlockedDownload(/Over the 250.MB limit/);
  });

  it('blocks an area that does not fit on the phone', async () => {
    const services = createOfflineTestServices();
    services.files.availableBytes = 51e6;

    await openNewArea(AREA_BBOX, services);

    expectBlockedDownload(/Not enough space/);
  });

  it('blocks the download offline', async () => {
    const app = await openNewArea();

    await app.setOnline(false);

    expectBlockedDownload(/Needs connection/);
  });

  it('leads from an area without coverage to the nearest region', async () => {
    const app = await openNewArea(OUTSIDE_BBOX);
    expectBlockedDownload(/no map of this area/);

    await pressButton(app, 'Go to Glimmerdale');

    expect(screen.getByRole('button', { name: 'Download', disabled: false })).toBeTruthy();
  });

  it('shows partial coverage before the download', async () => {
    await openNewArea([8.65, 46.5, 8.75, 46.55]);

    expect(screen.getByText('Only 50% of this area has a map.')).toBeTruthy();
  });
});

describe('Offline tab', () => {
  it('pauses a download', async () => {
    const app = await startSlowDownload();

    await pressButton(app, 'Pause Valley');

    expect(screen.getByText('Paused at 0%')).toBeTruthy();
  });

  it('resumes a download that stalled', async () => {
    const app = await startSlowDownload();
    await app.advanceTime(STALL_TIMEOUT_MS);
    expect(screen.getByText('Download failed')).toBeTruthy();
    app.services.offlinePacks.completesImmediately = true;

    await pressButton(app, 'Resume Valley');

    expect(screen.getByText('Ready offline')).toBeTruthy();
  });

  it('deletes an area only after confirmation', async () => {
    const app = await launchApp('/offline', await createServicesWith(buildArea()));
    await pressButton(app, 'Delete Marmot valley');
    expect(app.services.offlinePacks.packs.size).toBe(1);

    await pressButton(app, /^Delete$/);

    expect(screen.getByText('No offline maps yet')).toBeTruthy();
  });

  it('renders only the first rows of 50 areas', async () => {
    const areas = Array.from({ length: 50 }, (_, index) => buildArea({ id: `area-${index}` }));

    await launchApp('/offline', await createServicesWith(...areas));

    expect(screen.getAllByText('Ready offline').length).toBeLessThan(20);
  });
});

describe('Map tab', () => {
  it('downloads the map of a route in one tap', async () => {
    const app = await openRoute(createOfflineTestServices());

    await pressButton(app, 'Download map');

    expect(screen.getByText('Map ready offline')).toBeTruthy();
  });

  it('keeps Start enabled for a route whose map is partly offline', async () => {
    await openRoute(await createServicesWith(buildArea({ bbox: [8.47, 46.47, 8.5, 46.5] })));

    expect(screen.getByText('Map partly offline')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Start', disabled: false })).toBeTruthy();
  });

  it('opens offline on the stored style when the chosen one is not stored', async () => {
    const app = await launchApp('/', await createServicesWith(buildArea()));
    act(() => app.stores.map.getState().setStyleName('satellite'));
    await app.setOnline(false);

    const restarted = await app.restart();
    await restarted.placeHiker([[46.5, 8.5]]);

    expect(Object.keys(app.services.map.getView().props.mapStyle.sources)).toEqual(['topo']);
  });

  it('leads back to the nearest area after a pan out of it offline', async () => {
    const app = await launchApp('/', await createServicesWith(buildArea()));
    await app.setOnline(false);
    await app.panMap({ bbox: OUTSIDE_BBOX, zoom: 13 });

    await pressButton(app, /No offline map here/);

    expect(screen.queryByText(/No offline map/)).toBeNull();
  });

  it('says that the view is not stored on a connection that carries no data', async () => {
    const app = await launchApp('/', await createServicesWith(buildArea()));
    await app.panMap({ bbox: OUTSIDE_BBOX, zoom: 13 });
    app.services.remoteApi.getManifest = () => Promise.reject(new ServerUnavailableError());

    await app.advanceTime(PROBE_INTERVAL_MS + 1000);

    expect(screen.getByText('No offline map here')).toBeTruthy();
  });

  it.each([
    { index: 0, name: 'Marmot Hut' },
    { index: 1, name: 'Ibex Ladder' },
  ])('opens the sheet of the stored feature $name offline', async ({ index, name }) => {
    const app = await launchApp('/', await createServicesWith(buildArea()));
    await app.setOnline(false);
    await app.panMap({ bbox: AREA_BBOX, zoom: 13 });
    const features = app.services.map.getView().getFeatures('area-features');
    expect(features).toEqual(FEATURES.features);

    await app.pressMap({ lat: 46.51, lon: 8.5 }, [features[index]!]);

    expect(screen.getByRole('heading', { name })).toBeTruthy();
  });
});
