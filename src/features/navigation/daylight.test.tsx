import { screen } from 'expo-router/testing-library';

import type { RouteShape } from '@core/models/route';
import { createTestServices } from '@test/fakes/createTestServices';
import {
  chooseSnow,
  createServicesBeforeSunset,
  parseMinutesFromNow,
  readLabel,
  readMinutesToArrival,
  startHike,
  startRecording,
  SUNSET_MS,
} from '@test/hikes/hikeScreen';
import { createLoopShape, createShape, createStraightShape } from '@test/hikes/syntheticRoutes';
import { buildArea } from '@test/offline/offlineSamples';
import { createOfflineTestServices } from '@test/offline/offlineTestServices';
import { storeDoneArea } from '@test/offline/storeDoneArea';
import { pressButton } from '@test/routes/screenActions';

const CLIMB = createStraightShape(8000, 800);
/** Marmot Hut, the hut of the stored area, is 1.9 km along this route. */
const ROUTE_PAST_HUT = createStraightShape(8000, 0, { lat: 46.48, lon: 8.488 });

async function openDaylightSheet(): Promise<void> {
  await pressButton(/^Sunset:/);
}

async function startLateWithStoredArea(shape: RouteShape, alongM: number) {
  const services = createOfflineTestServices();
  services.clock.setNowMs(SUNSET_MS - 30 * 60_000);
  await storeDoneArea(services, buildArea());
  return startHike(shape, { services, alongM });
}

describe('arrival with breaks', () => {
  it('is later than the ETA', async () => {
    const app = await startHike(CLIMB);

    await app.walk(3, 20 * 60);

    const minutesWithBreaks = parseMinutesFromNow(app, readLabel(/^With breaks/));
    expect(minutesWithBreaks).toBeGreaterThan(readMinutesToArrival(app));
  });

  it('is marked when it is after sunset', async () => {
    await startHike(CLIMB, { services: createServicesBeforeSunset(4 * 60 + 15) });

    expect(screen.getByLabelText(/^With breaks about .*, after sunset/)).toBeOnTheScreen();
  });
});

describe('sunset point', () => {
  it('is absent when the hiker arrives in daylight', async () => {
    const app = await startHike(CLIMB);

    expect(app.services.map.getView().getFeatures('sunset-point')).toEqual([]);
  });

  it('moves towards the hiker in snow', async () => {
    const app = await startHike(CLIMB, { services: createServicesBeforeSunset(120) });
    const readLatitude = () =>
      app.services.map.getView().getFeatures('sunset-point')[0].geometry.coordinates[1];
    const startLatitude = CLIMB.geometry[0][0];
    const reachWithoutSnow = readLatitude() - startLatitude;

    await chooseSnow('Deep');

    expect((readLatitude() - startLatitude) / reachWithoutSnow).toBeCloseTo(0.5, 1);
  });
});

describe('Daylight sheet', () => {
  it('gives the way back with its own descent', async () => {
    await startHike(CLIMB, { alongM: 3000 });

    await openDaylightSheet();

    expect(readLabel(/^Back at the start/)).toMatch(/3\.0\skm · ↑0\sm · ↓300\sm/);
  });

  it('gives a time to turn back when the way there and back does not fit', async () => {
    await startHike(CLIMB, { services: createServicesBeforeSunset(6 * 60), alongM: 1000 });

    await openDaylightSheet();

    expect(screen.getByLabelText(/^Turn back by: \d\d:\d\d/)).toBeOnTheScreen();
  });

  it('says to turn back now after dark', async () => {
    await startHike(CLIMB, { services: createServicesBeforeSunset(-30), alongM: 2000 });

    await pressButton(/^Sunset warning/);

    expect(screen.getByLabelText('Sunset: sun below horizon')).toBeOnTheScreen();
    expect(screen.getByLabelText('Turn back by: now')).toBeOnTheScreen();
  });

  it('sets no limit in polar day', async () => {
    const shape = createStraightShape(8000, 0, { lat: 69.6492, lon: 18.9553 });
    const services = createTestServices(Date.parse('2027-06-21T18:00:00Z'));
    await startHike(shape, { services, alongM: 2000 });

    await openDaylightSheet();

    expect(screen.getByLabelText('Turn back by: no need today')).toBeOnTheScreen();
  });

  it('says that going on is quicker late in a loop', async () => {
    await startHike(createLoopShape(10_000), { alongM: 8000 });

    await openDaylightSheet();

    expect(screen.getByText(/Going on to the end is quicker/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Turn back by|Back at the start)/)).toBeNull();
  });

  it('makes both turning and going on conditional near a summit', async () => {
    await startHike(CLIMB, { services: createServicesBeforeSunset(120), alongM: 7500 });

    await openDaylightSheet();

    expect(screen.getByLabelText('Turn back by: now, If you are coming back')).toBeOnTheScreen();
    expect(screen.getByText(/^Not coming back\? Going on/)).toBeOnTheScreen();
  });

  it('gives only the distance of the way back without elevation', async () => {
    const shape = createShape([
      [0, 0],
      [0, 6000],
    ]);
    await startHike(shape, { alongM: 2000 });

    await openDaylightSheet();

    expect(readLabel(/^Back at the start/)).toMatch(/, 2\.0\skm$/);
  });
});

describe('Turn back', () => {
  it('leaves the distance back to the start', async () => {
    await startHike(CLIMB, { alongM: 3000 });
    await openDaylightSheet();

    await pressButton('Turn back');

    expect(screen.getByLabelText('Left: 3.0 km')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await startHike(CLIMB, { alongM: 3000 });
    await openDaylightSheet();
    await pressButton('Turn back');
    await openDaylightSheet();

    await pressButton('Undo turn back');

    expect(screen.getByLabelText('Left: 5.0 km')).toBeOnTheScreen();
  });

  it('follows the recorded track without a route', async () => {
    const app = await startRecording(CLIMB);
    await app.walk(4, 30 * 60);
    await openDaylightSheet();

    await pressButton('Turn back');

    expect(screen.getByLabelText('Left: 2.0 km')).toBeOnTheScreen();
  });

  it('is offered to a hiker who walks the route backwards', async () => {
    const app = await startHike(CLIMB, { alongM: 7000 });
    await app.placeHiker([...CLIMB.geometry].reverse(), 1000);
    await app.walk(4, 15 * 60);

    await pressButton(/^Wrong way/);

    expect(screen.getByLabelText('Left: 6.0 km')).toBeOnTheScreen();
  });
});

describe('nearest hut', () => {
  it('the banner names a hut on the route with its time', async () => {
    await startLateWithStoredArea(ROUTE_PAST_HUT, 3220);

    expect(await screen.findByText(/^Hut 20\smin back on the route/)).toBeOnTheScreen();
  });

  it('the banner does not name a hut off the route', async () => {
    await startLateWithStoredArea(CLIMB, 1900);

    expect(readLabel(/^Sunset warning/)).not.toMatch(/Hut/);
  });

  it('the sheet lists a hut off the route by straight line, without a time', async () => {
    await startLateWithStoredArea(CLIMB, 1900);

    await openDaylightSheet();

    expect(readLabel(/^Marmot Hut/)).toMatch(/Off the route, 920\sm west in a straight line$/);
  });

  it('the banner gives the sunset time when no area is stored', async () => {
    await startHike(ROUTE_PAST_HUT, { services: createServicesBeforeSunset(30) });

    expect(readLabel(/^Sunset warning/)).toMatch(/Sunset at \d\d:\d\d$/);
  });
});
