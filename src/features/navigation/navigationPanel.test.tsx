import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { RouteShape } from '@core/models/route';
import { createTestServices } from '@test/fakes/createTestServices';
import { startHike, startRecording } from '@test/hikes/hikeScreen';
import { createShape, createStraightShape, offsetPosition } from '@test/hikes/syntheticRoutes';
import { pressButton } from '@test/routes/screenActions';

const CLIMB = createStraightShape(6000, 600);
const TROMSO_ROUTE = createStraightShape(4000, 0, { lat: 69.6492, lon: 18.9553 });

describe('panel', () => {
  it('shows the distance left, elevation and pace', async () => {
    const app = await startHike(CLIMB);

    await app.walk(3, 20 * 60);

    expect(screen.getByLabelText('Left: 5.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Elevation: 1,(09\d|100) m/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pace: 3.0 km/h')).toBeOnTheScreen();
  });

  it('shows imperial units when they are chosen', async () => {
    const app = await startHike(CLIMB);
    await app.walk(3, 20 * 60);

    await act(() => app.stores.settings.getState().updateSettings({ units: 'imperial' }));

    expect(screen.getByLabelText('Left: 3.1 mi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pace: 1.9 mph')).toBeOnTheScreen();
    expect(screen.getByText(/GPS ±20\sft/)).toBeOnTheScreen();
  });

  it('collapses to the arrival time and the distance left', async () => {
    await startHike(CLIMB);

    await pressButton(/^Arrival/);

    expect(screen.getByLabelText(/^Left: 6\.0\skm/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
  });

  it('opens the Point sheet from the profile', async () => {
    await startHike(CLIMB);

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('heading', { name: /^300\sm along the route/ })).toBeOnTheScreen();
  });

  it('says that times assume flat ground on a route without elevation', async () => {
    const shape: RouteShape = createShape([
      [0, 0],
      [0, 4000],
    ]);

    await startHike(shape);

    expect(screen.getByText(/times assume flat ground/)).toBeOnTheScreen();
  });

  it('shows "Arrived" at the end and keeps the session running', async () => {
    const app = await startHike(createStraightShape(600));

    await app.walk(4, 10 * 60);

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it('offers the way back at the end of a one-way route', async () => {
    const app = await startHike(createStraightShape(600));
    await app.walk(4, 10 * 60);

    await pressButton('Way back');

    expect(screen.getByRole('button', { name: 'Turn back' })).toBeOnTheScreen();
  });

  it('shows distance and moving time without a route', async () => {
    const app = await startRecording(CLIMB);

    await app.walk(4, 30 * 60);

    expect(screen.getByRole('button', { name: /^Recording: 2\.0\skm/ })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Moving: 30\smin/)).toBeOnTheScreen();
  });

  it.each([
    ['2027-05-18T10:00:00Z', 'no sunset today'],
    ['2027-11-28T11:00:00Z', 'sun below horizon'],
  ])('in Tromsø at %s shows "%s"', async (time, expectedText) => {
    await startHike(TROMSO_ROUTE, { services: createTestServices(Date.parse(time)) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('Stop opens the Track summary', async () => {
    const app = await startHike(CLIMB);
    await app.walk(4, 5 * 60);

    await pressButton('Stop');

    expect(await screen.findByText('Moving time')).toBeOnTheScreen();
  });
});

describe('chips', () => {
  it('shows the distance to the route beyond 50 m', async () => {
    const app = await startHike(CLIMB);
    const { lat, lon } = offsetPosition(200, 0);

    await app.placeHiker([CLIMB.geometry[0]!, [lat, lon]]);
    await app.walk(4, 3 * 60);

    expect(screen.getByText(/^off route · (190|200)\sm/)).toBeOnTheScreen();
  });

  it('shows the age of the last fix, and no stop, when fixes cease', async () => {
    const app = await startHike(CLIMB);
    await app.walk(4, 60);

    await app.advanceTime(5 * 60_000);

    expect(screen.getByText(/^No GPS for 5\smin/)).toBeOnTheScreen();
    expect(screen.queryByText(/stopped/)).toBeNull();
  });
});

describe('other screens during a hike', () => {
  it('hides the tab bar on the map', async () => {
    await startHike(CLIMB);

    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('leads from Settings back to the hike', async () => {
    await startHike(CLIMB);
    await pressButton('Settings');

    await pressButton('Back to your hike');

    expect(screen).toHavePathname('/');
  });
});

describe('recovery', () => {
  it('shows the panel again after a restart', async () => {
    const app = await startHike(CLIMB);
    await app.walk(3, 20 * 60);

    await app.restart();

    expect(screen.getByLabelText('Left: 5.0 km')).toBeOnTheScreen();
  });

  it('offers a hike that was left running for days for saving', async () => {
    const app = await startHike(CLIMB);
    await app.walk(3, 20 * 60);
    app.services.clock.advanceMs(3 * 24 * 3_600_000);
    await app.restart();

    await pressButton('Save');

    expect(await screen.findByText('Moving time')).toBeOnTheScreen();
  });
});

describe('map updates', () => {
  it('sends the route geometry once, however many fixes arrive', async () => {
    const app = await startHike(CLIMB);
    const { sentData } = app.services.map.getView();
    const sendCount = sentData.get('route')!.length;

    for (let minute = 0; minute < 10; minute++) await app.walk(4, 60);

    expect(sentData.get('route')).toHaveLength(sendCount);
  });

  it('sends nothing to the map in the background', async () => {
    const app = await startHike(CLIMB);
    await app.setForeground(false);
    const countSends = () => [...app.services.map.getView().sentData.values()].flat().length;
    const sendCount = countSends();

    await app.walk(4, 10 * 60);

    expect(countSends()).toBe(sendCount);
  });
});
