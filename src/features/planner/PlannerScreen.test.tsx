import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { formatDuration } from '@core/format/time';
import { computeEstimateS } from '@core/pace/estimate';
import { buildSamplePlan } from '@dev/sample-region/samplePlan';
import { CANNED_ROUTE, NO_ROUTE_MESSAGE } from '@dev/stand-in-backend/replies';
import { REFUSAL_MESSAGE } from '@dev/stand-in-backend/standInBackend';
import { createTestServices } from '@test/fakes/createTestServices';
import { renderApp, type TestApp } from '@test/renderApp';

const VILLAGE = { lat: 46.478, lon: 8.528, label: 'Village' };
const HUT = { lat: 46.497, lon: 8.488, label: 'Hut' };
const POINT = { lat: 46.5, lon: 8.5 };
const POINT_LABEL = '46.50000, 8.50000';
const RETRY_MS = 1000;
const TWO_TIMEOUTS_MS = 21_000;

let app: TestApp;

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await app.advanceTime(RETRY_MS);
}

async function openPlanner(waypoints = [VILLAGE, HUT], services = createTestServices()) {
  app = await renderApp({ url: '/planner', services });
  await act(async () => {
    for (const waypoint of waypoints) app.stores.planner.getState().addWaypoint(waypoint);
  });
}

async function openResult(): Promise<void> {
  await openPlanner();
  await pressButton('Compute');
}

async function editSavedPlan(): Promise<void> {
  const plan = buildSamplePlan(app.services.system.createId, 'Saved plan');
  const { id } = await act(() => app.stores.routes.getState().savePlan(plan));
  await act(async () => router.push({ pathname: '/planner', params: { routeId: id } }));
}

function getWaypointLabels(): string[] {
  const rows = screen.queryAllByRole('button', { name: /^Waypoint \d/ });
  return rows.map((row) => row.props.accessibilityLabel.replace(/^Waypoint \d+, /, ''));
}

describe('waypoints', () => {
  it('opens the planner with the point of a long press on the Map tab', async () => {
    app = await renderApp();

    await app.longPressMap(POINT);

    expect(getWaypointLabels()).toEqual([POINT_LABEL]);
    expect(screen.getByRole('button', { name: 'Compute' })).toBeDisabled();
  });

  it('adds a tapped point as a via', async () => {
    await openPlanner();
    await app.pressMap(POINT);

    await pressButton('Add as via');

    expect(getWaypointLabels()).toEqual(['Village', POINT_LABEL, 'Hut']);
  });

  it("starts at the hiker's position", async () => {
    await openPlanner([]);
    await app.placeHiker([[POINT.lat, POINT.lon]]);

    await pressButton('Start at my position');

    expect(getWaypointLabels()).toEqual(['My position']);
  });

  it('does not start at a position older than a minute', async () => {
    await openPlanner([]);
    await app.placeHiker([[POINT.lat, POINT.lon]]);
    app.services.clock.advanceMs(61_000);

    await pressButton('Start at my position');

    expect(screen.getByText(/Still looking for your position/)).toBeVisible();
    expect(getWaypointLabels()).toEqual([]);
  });

  it('refuses a 26th waypoint', async () => {
    await openPlanner(Array(25).fill(HUT));

    await app.longPressMap(POINT);

    expect(screen.getByText(/A route can have 25 waypoints/)).toBeVisible();
    expect(getWaypointLabels()).toHaveLength(25);
  });

  it('moves the selected waypoint to the point of a long press', async () => {
    await openPlanner();
    await pressButton('Waypoint 1, Village');

    await app.longPressMap(POINT);
    await pressButton('Close');

    expect(getWaypointLabels()).toEqual([POINT_LABEL, 'Hut']);
  });

  it('reorders with a button', async () => {
    await openPlanner();
    await pressButton('Waypoint 2, Hut');

    await pressButton('Move up');
    await pressButton('Close');

    expect(getWaypointLabels()).toEqual(['Hut', 'Village']);
  });

  it('reorders with an accessibility action', async () => {
    await openPlanner();

    fireEvent(screen.getByRole('button', { name: 'Waypoint 1, Village' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(getWaypointLabels()).toEqual(['Hut', 'Village']);
  });

  it('restores an unsaved plan and its result after a restart', async () => {
    await openResult();

    app = await app.restart('/planner');
    await app.advanceTime(0);
    await pressButton('Edit waypoints');

    expect(getWaypointLabels()).toEqual(['Village', 'Hut']);
  });
});

describe('computing', () => {
  it('shows the estimate, the profile and the surface in the mode success', async () => {
    await openResult();

    const estimateText = formatDuration(computeEstimateS(CANNED_ROUTE, 4));
    expect(screen.getByText(estimateText)).toBeVisible();
    expect(screen.getByRole('slider', { name: /^Elevation profile/ })).toBeVisible();
    expect(screen.getByText(`Path ${CANNED_ROUTE.surface.path}%`)).toBeVisible();
  });

  it('warns of alpine terrain and of a via ferrata', async () => {
    await openPlanner();
    const difficulty = { alpineM: 1600, viaFerrataM: 3 };
    jest.spyOn(app.services.remoteApi, 'route').mockResolvedValue({ ...CANNED_ROUTE, difficulty });

    await pressButton('Compute');

    expect(screen.getByText(/^1.6.km of alpine terrain/)).toBeVisible();
    expect(screen.getByText(/^10.m of via ferrata/)).toBeVisible();
  });

  it('warns of an alpine step of a few meters', async () => {
    await openPlanner();
    const difficulty = { alpineM: 3, viaFerrataM: 0 };
    jest.spyOn(app.services.remoteApi, 'route').mockResolvedValue({ ...CANNED_ROUTE, difficulty });

    await pressButton('Compute');

    expect(screen.getByText(/^10.m of alpine terrain/)).toBeVisible();
  });

  it('requests a round trip when its toggle is on', async () => {
    await openPlanner();
    fireEvent.press(screen.getByRole('switch', { name: 'Round trip' }));

    await pressButton('Compute');

    const request = app.services.backend.requests.find(({ path }) => path === '/route');
    expect(request?.body).toMatchObject({ roundTrip: true });
  });

  it('marks the result as out of date after an edit', async () => {
    await openResult();

    await app.longPressMap(POINT);

    expect(screen.getByText('The route is out of date')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it.each([
    ['empty', NO_ROUTE_MESSAGE],
    ['refusing', REFUSAL_MESSAGE],
    ['malformed', /^Needs connection/],
  ] as const)('explains the failure and keeps the waypoints in the mode %s', async (mode, text) => {
    await openPlanner();
    app.services.backend.mode = mode;

    await pressButton('Compute');

    expect(screen.getByText(text)).toBeVisible();
    expect(getWaypointLabels()).toEqual(['Village', 'Hut']);
  });

  it('shows progress, then "Needs connection", in the mode slow', async () => {
    await openPlanner();
    app.services.backend.mode = 'slow';
    await pressButton('Compute');
    expect(screen.getByRole('button', { name: 'Computing…' })).toBeBusy();

    await app.advanceTime(TWO_TIMEOUTS_MS);

    expect(screen.getByText(/^Needs connection/)).toBeVisible();
  });
});

describe('saving', () => {
  it('saves under the typed name and opens Routes', async () => {
    await openResult();
    await pressButton('Save');
    fireEvent.changeText(screen.getByDisplayValue('Village to Hut'), 'Sunday hike');

    await pressButton('Save');

    expect(screen).toHavePathname('/routes');
    expect(screen.getByText('Sunday hike')).toBeVisible();
  });

  it('saves the route and opens New area for it on "Download area"', async () => {
    await openResult();

    await pressButton('Download area');

    const [summary] = app.stores.routes.getState().summaries;
    expect(screen).toHavePathname('/new-area');
    expect(screen).toHaveSearchParams({
      bbox: summary!.bbox.join(','),
      name: 'Village to Hut',
      routeId: summary!.id,
    });
  });

  it('replaces a saved plan that was edited', async () => {
    app = await renderApp();
    await editSavedPlan();
    await pressButton('Edit waypoints');
    await pressButton('Remove waypoint 2');
    await pressButton('Compute');

    await pressButton('Save');
    await pressButton('Save');

    const { summaries } = app.stores.routes.getState();
    expect(summaries).toMatchObject([{ name: 'Saved plan', waypointCount: 2 }]);
  });

  it('keeps an unsaved plan when the hiker declines to discard it', async () => {
    await openPlanner();
    await pressButton('Back');
    await editSavedPlan();

    await pressButton('Cancel');

    expect(getWaypointLabels()).toEqual(['Village', 'Hut']);
  });
});
