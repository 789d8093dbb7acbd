import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { Route } from '@core/models/route';
import { createRouteRepository } from '@data/routeRepository';
import { createDocument } from '@dev/stand-ins/StandInDocuments';
import { createTestServices, setDiskFull } from '@test/fakes/createTestServices';
import { renderApp, type TestApp } from '@test/renderApp';
import { createLine, formatTrackGpx } from '@test/routes/gpxText';
import { createFinishedSession, createPlan, createRoute } from '@test/routes/samples';
import { importFile, pressButton } from '@test/routes/screenActions';

const LAKE_GPX = formatTrackGpx('Lake', createLine({ lengthM: 1000, pointCount: 5 }));

async function renderRoutes(routes: Route[] = [createRoute()]): Promise<TestApp> {
  const app = await renderApp({ url: '/routes' });
  await act(() => Promise.all(routes.map(app.stores.routes.getState().addRoute)));
  return app;
}

async function chooseAction(label: string, routeName = 'Ridge'): Promise<void> {
  await pressButton(`Actions for ${routeName}`);
  await pressButton(label);
}

async function renameRoute(name: string): Promise<void> {
  await chooseAction('Rename');
  fireEvent.changeText(screen.getByDisplayValue('Ridge'), name);
  await pressButton('Save');
}

describe('list', () => {
  it("describes a route in the hiker's units, with its offline status", async () => {
    const app = await renderRoutes();
    await act(async () => app.stores.settings.getState().updateSettings({ units: 'imperial' }));
    const name = 'Ridge, 2.5 mi, ascent 2,625 ft, Imported, 9 Sep, No offline map';
    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  it('renders only the first rows of many routes', async () => {
    const route = createRoute();
    await renderRoutes(Array.from({ length: 200 }, (_, index) => ({ ...route, id: `${index}` })));
    expect(screen.getAllByText('Ridge').length).toBeLessThan(30);
  });

  it('opens a route on the map', async () => {
    await renderRoutes();
    await pressButton(/^Ridge, /);
    expect(screen).toHavePathname('/');
    expect(await screen.findByRole('heading', { name: 'Ridge' })).toBeVisible();
  });

  it('says so when a route cannot be read', async () => {
    const app = await renderRoutes();
    app.services.files.entries.set('routes/ridge.jsonl', '{');
    await pressButton(/^Ridge, /);
    expect(screen.getByText('This route could not be read.')).toBeVisible();
  });

  it('does not open another route during a hike', async () => {
    const app = await renderRoutes();
    await act(() => app.stores.session.getState().startSession(null));
    await pressButton(/^Ridge, /);
    expect(screen.getByText(/^Stop your hike first/)).toBeVisible();
  });
});

describe('row menu', () => {
  it('keeps a new name across a restart', async () => {
    const app = await renderRoutes();
    await renameRoute(' North ridge ');
    await app.restart('/routes');
    expect(screen.getByText('North ridge')).toBeVisible();
  });

  it('keeps the typed name when the disk is full', async () => {
    const app = await renderRoutes();
    setDiskFull(app.services, true);
    await renameRoute('North ridge');
    expect(screen.getByText(/^Could not save/)).toBeVisible();
    expect(screen.getByDisplayValue('North ridge')).toBeVisible();
  });

  it('keeps a route when its deletion is cancelled', async () => {
    await renderRoutes();
    await chooseAction('Delete');
    await pressButton('Cancel');
    expect(screen.getByText('Ridge')).toBeVisible();
  });

  it('deletes a route and keeps the hike that was recorded on it', async () => {
    const app = await renderRoutes();
    const session = createFinishedSession({ routeId: 'ridge' });
    await act(() => app.stores.routes.getState().saveFinishedSession(session));
    await chooseAction('Delete');
    await pressButton('Delete');
    expect(screen.queryByText('Ridge')).toBeNull();
    expect(screen.getByText('Morning hike')).toBeVisible();
  });

  it('saves a reversed copy', async () => {
    await renderRoutes();
    await chooseAction('Reverse');
    expect(
      screen.getByRole('button', { name: /^Ridge \(reversed\), 4.0 km, ascent 0 m/ }),
    ).toBeVisible();
    expect(screen.getByText('Ridge')).toBeVisible();
  });

  it('shares a GPX file with a safe name', async () => {
    const app = await renderRoutes([createRoute({ name: 'Up / down' })]);
    await chooseAction('Export GPX', 'Up / down');
    expect(app.services.outputs.getAll('file')).toMatchObject([
      { fileName: 'Up down.gpx', xml: expect.stringContaining('<name>Up / down</name>') },
    ]);
  });

  it('opens a plan in the planner', async () => {
    const app = await renderRoutes([]);
    await act(() => app.stores.routes.getState().savePlan(createPlan()));
    await chooseAction('Edit plan', 'Lake tour');
    expect(screen).toHavePathname('/planner');
    expect(await screen.findByText(/^45 min/)).toBeVisible();
  });
});

describe('import', () => {
  it('shows progress and can be cancelled', async () => {
    const app = await renderRoutes([]);
    const document = createDocument('lake.gpx', LAKE_GPX);
    let finishRead = (): void => undefined;
    const read = new Promise<void>((resolve) => (finishRead = resolve));
    app.services.documents.nextPick = {
      ...document,
      readBytes: () => read.then(document.readBytes),
    };
    await pressButton('Import GPX');
    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeVisible();

    await pressButton('Cancel');
    await act(async () => finishRead());

    expect(screen.getByText(/^No routes yet/)).toBeVisible();
  });

  it('imports another file from the error sheet', async () => {
    const app = await renderRoutes([]);
    await importFile(app, 'lake.gpx', LAKE_GPX.slice(0, -20));
    expect(screen.getByText(/It is cut off before its end/)).toBeVisible();

    app.services.documents.nextPick = createDocument('lake.gpx', LAKE_GPX);
    await pressButton('Choose a file');

    expect(screen.getByText('Lake')).toBeVisible();
  });

  it('adds the file that launched the app to the saved routes', async () => {
    const services = createTestServices();
    await createRouteRepository(services.storage, services.files).saveRoute(createRoute(), null);
    services.documents.openDocument(createDocument(null, LAKE_GPX));

    await renderApp({ url: '/routes', services });

    expect(await screen.findByText('Lake')).toBeVisible();
    expect(screen.getByText('Ridge')).toBeVisible();
  });
});

describe('Track summary', () => {
  async function renderSummary(): Promise<TestApp> {
    const app = await renderRoutes([]);
    await act(() => app.stores.routes.getState().saveFinishedSession(createFinishedSession()));
    await pressButton(/^Morning hike, /);
    return app;
  }

  it('shows duration, moving time, distance, ascent and the chart', async () => {
    await renderSummary();
    expect(screen.getByLabelText('Duration: 2 h 30')).toBeVisible();
    expect(screen.getByLabelText('Moving time: 2 h 05')).toBeVisible();
    expect(screen.getByLabelText('Distance: 6.0 km')).toBeVisible();
    expect(screen.getByLabelText('Ascent: 600 m')).toBeVisible();
    expect(screen.getByLabelText('Elevation profile, from 1,500 m to 2,100 m')).toBeVisible();
  });

  it('marks the point that is selected on the chart', async () => {
    const app = await renderSummary();
    const event = { nativeEvent: { actionName: 'increment' } };
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', event);
    expect(screen.getByText('1,530 m at 300 m')).toBeVisible();
    expect(app.services.map.getView().getFeatures('selected-point')).toHaveLength(1);
  });

  it('returns to the list after Delete', async () => {
    await renderSummary();
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText(/^No routes yet/)).toBeVisible();
  });

  it('opens the track on the map, ready to start', async () => {
    await renderSummary();
    await pressButton('More actions');
    await pressButton('Follow this track');
    expect(screen).toHavePathname('/');
    expect(await screen.findByRole('heading', { name: 'Morning hike' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  it('does not offer to continue an earlier hike', async () => {
    await renderSummary();
    expect(screen.queryByText('Continue hike')).toBeNull();
  });

  it('continues the hike that was just stopped', async () => {
    const app = await renderRoutes([]);
    await app.placeHiker(createLine({ lengthM: 2000, pointCount: 2 }));
    await act(() => app.stores.session.getState().startSession(null));
    await app.walk(4, 300);
    await act(() => app.stores.session.getState().stopSession());
    await pressButton(/, Recorded, /);

    await pressButton('Continue hike');

    expect(screen).toHavePathname('/');
    expect(await screen.findByRole('button', { name: /^Stop/ })).toBeVisible();
  });
});
