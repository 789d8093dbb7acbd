import { act, screen } from 'expo-router/testing-library';

import { FakeMapView } from '@test/fakes/FakeMap';
import { createServicesBeforeSunset, openRoute, startHike } from '@test/hikes/hikeScreen';
import {
  createLoopShape,
  createShape,
  createStraightShape,
  TRAILHEAD,
} from '@test/hikes/syntheticRoutes';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/routes/screenActions';

const CLIMB = createStraightShape(4000, 800);
const FAR_VIEWPORT = { bbox: [16.3, 48.1, 16.4, 48.2], zoom: 14 };

describe('route sheet', () => {
  it('shows distance, ascent and the estimate', async () => {
    await openRoute(CLIMB);

    expect(screen.getByText(/^4\.0\skm\s· ↑800\sm\s· 3\sh\s00\sestimate$/)).toBeOnTheScreen();
  });

  it('gives the latest start, and another for a route that needs a way back', async () => {
    await openRoute(CLIMB);

    expect(screen.getByText(/^Start by \d\d:\d\d to finish before sunset$/)).toBeOnTheScreen();
    expect(screen.getByText(/^With the way back, by \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('gives no time for the way back of a loop', async () => {
    await openRoute(createLoopShape(8000));

    expect(screen.queryByText(/way back/)).toBeNull();
  });

  it('says when the route no longer fits today', async () => {
    await openRoute(CLIMB, createServicesBeforeSunset(3 * 60));

    expect(screen.getByText('No longer fits before sunset today')).toBeOnTheScreen();
  });

  it('names a gap between segments', async () => {
    const { geometry } = createShape(
      [
        [0, 0, 1000],
        [0, 3000, 1000],
      ],
      1000,
    );

    await openRoute({ geometry, segmentStartIndices: [0, 2] });

    expect(screen.getByText(/^Has a gap of 1\.0\skm/)).toBeOnTheScreen();
  });

  it('closes when its route is deleted', async () => {
    const app = await openRoute(CLIMB);

    await act(() => app.stores.routes.getState().deleteRoute('route-1'));

    expect(screen.queryByRole('heading', { name: 'Marmot Trail' })).toBeNull();
  });
});

describe('camera', () => {
  it('follows the hiker during a hike', async () => {
    const app = await startHike(CLIMB);

    await app.walk(4, 15 * 60);

    const { center } = app.services.map.getView().cameraMoves.at(-1);
    expect(center.lat).toBeCloseTo(TRAILHEAD.lat + 0.009, 3);
  });

  it('stays where the hiker panned it', async () => {
    const app = await startHike(CLIMB);
    await app.panMap(FAR_VIEWPORT);

    await app.walk(4, 60);

    expect(app.services.map.getView().viewport).toEqual(FAR_VIEWPORT);
  });

  it('returns to the hiker with the position button', async () => {
    const app = await startHike(CLIMB);
    await app.panMap(FAR_VIEWPORT);

    await pressButton('Show my position');

    expect(app.services.map.getView().cameraMoves.at(-1)).toMatchObject({ center: TRAILHEAD });
  });

  it('opens where it was left when there is no fix', async () => {
    const app = await renderApp();
    await app.panMap(FAR_VIEWPORT);
    await app.setForeground(false);
    await app.setForeground(true);

    await app.restart();

    expect(app.services.map.getView().props.initialCamera.center.lon).toBeCloseTo(16.35);
  });

  it('stays where it was left when the server answers before the map has loaded', async () => {
    const app = await renderApp();
    await app.panMap(FAR_VIEWPORT);
    await app.setForeground(false);
    await app.setForeground(true);
    const setViewport = jest.spyOn(FakeMapView.prototype, 'setViewport').mockReturnValue();

    await (await app.restart()).advanceTime(1000);
    setViewport.mockRestore();

    expect(app.services.map.getView().cameraMoves).toEqual([]);
  });
});

it('keeps the chosen layer after a restart', async () => {
  const app = await renderApp();
  await pressButton('Show satellite map');

  await app.restart();

  expect(app.services.map.getView().props.mapStyle.name).toBe('Duskline satellite');
});

it("explains the missing map outside the server's regions", async () => {
  const app = await renderApp();

  await app.panMap(FAR_VIEWPORT);

  expect(await screen.findByText('No map of this area')).toBeOnTheScreen();
});

it('a long press during a hike does not open the planner', async () => {
  const app = await startHike(CLIMB);

  await app.longPressMap(TRAILHEAD);

  expect(screen).toHavePathname('/');
});
