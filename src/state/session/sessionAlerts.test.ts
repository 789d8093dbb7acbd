import { getSunState } from '@core/sunset/sun';
import { TEST_START_MS } from '@test/fakes/createTestServices';
import { flushPromises } from '@test/hikes/launchStores';
import { SimulatedPhone, type PhoneOptions } from '@test/hikes/SimulatedPhone';
import {
  createShape,
  createStraightShape,
  offsetPosition,
  TRAILHEAD,
} from '@test/hikes/syntheticRoutes';
import { buildArea } from '@test/offline/offlineSamples';

const SUNSET_MS = getSunState(TRAILHEAD, TEST_START_MS).sunsetMs!;
/** Two hours at the base speed. */
const ROUTE = createStraightShape(8000);

function startBeforeSunset(
  durationMin: number,
  options: PhoneOptions = {},
): Promise<SimulatedPhone> {
  return SimulatedPhone.startHike(ROUTE, {
    startMs: SUNSET_MS - durationMin * 60_000,
    intervalS: 10,
    ...options,
  });
}

describe('the sunset notification', () => {
  it('is sent once while the warning lasts, across a restart too', async () => {
    const phone = await startBeforeSunset(150);

    await phone.walkTo(500);
    await phone.restart();
    await phone.walkTo(1000);

    expect(phone.getNotificationTitles('sunset')).toEqual(['Arrival 30 min before sunset']);
  });

  it('is not sent again when the warning ends and returns', async () => {
    const phone = await startBeforeSunset(240);

    for (const snowType of ['deep', 'none', 'deep'] as const)
      await phone.state.setSnowType(snowType);

    expect(phone.getNotificationTitles('sunset')).toHaveLength(1);
  });

  it('is not sent on a hike that stays 3 min outside the margin', async () => {
    const phone = await startBeforeSunset(183);

    await phone.walkTo(7900);

    expect(phone.getNotificationTitles('sunset')).toEqual([]);
  });

  it('is triggered by a long stop, although the ETA is frozen', async () => {
    const phone = await startBeforeSunset(200);
    await phone.walkTo(1000);

    await phone.stand(25 * 60);

    expect(phone.state.status).toMatchObject({
      state: 'paused',
      sunsetWarning: { kind: 'before-sunset' },
    });
    expect(phone.getNotificationTitles('sunset')).toHaveLength(1);
  });

  it('is scheduled for sunset minus the margin minus the remaining time', async () => {
    const phone = await startBeforeSunset(300);

    await phone.walkTo(4000);

    const atMs = phone.services.notifications.scheduled.get('sunset')!.atMs;
    expect(Math.abs(SUNSET_MS - 120 * 60_000 - atMs)).toBeLessThan(90_000);
  });

  it.each([false, true])(
    'arrives once for a hiker indoors with no fixes (restart: %s)',
    async (shouldRestart) => {
      const phone = await startBeforeSunset(200);
      await phone.walkTo(1000);

      phone.wait(3600);
      if (shouldRestart) await phone.restart();
      await phone.walkTo(1200);

      expect(phone.getNotificationTitles('sunset')).toEqual(['Arrival 1 h 00 before sunset']);
    },
  );

  it('is sent at once, and once only, when the system holds the scheduled one back', async () => {
    const phone = await startBeforeSunset(200);
    const scheduled = phone.services.notifications.scheduled.get('sunset')!;
    scheduled.atMs += 3_600_000;

    phone.wait(1800);
    await phone.stand(10);
    phone.wait(7200);

    expect(phone.getNotificationTitles('sunset')).toEqual(['Arrival 50 min before sunset']);
  });

  it('is sent at the next fix when sending fails', async () => {
    const phone = await startBeforeSunset(240);
    jest
      .spyOn(phone.services.notifications, 'sendNow')
      .mockRejectedValueOnce(new Error('unavailable'));
    await phone.state.setSnowType('deep');

    await phone.stand(10);

    expect(phone.getNotificationTitles('sunset')).toHaveLength(1);
  });

  it('is scheduled at the next fix when scheduling fails', async () => {
    const phone = await startBeforeSunset(400);
    jest
      .spyOn(phone.services.notifications, 'schedule')
      .mockRejectedValueOnce(new Error('unavailable'));
    await phone.state.setSnowType('deep');

    await phone.stand(10);

    const atMs = phone.services.notifications.scheduled.get('sunset')!.atMs;
    expect((SUNSET_MS - atMs) / 60_000).toBeCloseTo(300, 0);
  });

  it('is cancelled by Stop', async () => {
    const phone = await startBeforeSunset(300);

    await phone.state.stopSession();

    expect(phone.services.notifications.scheduled.size).toBe(0);
  });

  it('still arrives after Stop and "Continue hike"', async () => {
    const phone = await startBeforeSunset(200);
    await phone.state.stopSession();
    await phone.state.continueSession();

    phone.wait(3600);

    expect(phone.getNotificationTitles('sunset')).toHaveLength(1);
  });

  it('is kept for the evening after a start before dawn with no route', async () => {
    const phone = await startBeforeSunset(15 * 60, { route: null });
    await phone.walkTo(200);

    phone.wait(14 * 3600);

    expect(phone.getNotificationTitles('sunset')).toEqual(['Sunset in 1 h 00']);
  });
});

describe('the sunset warning', () => {
  it('names a hut from an area that finishes downloading during the hike', async () => {
    const phone = await startBeforeSunset(150);
    const hut = {
      ...offsetPosition(10, 2000),
      id: 'n1',
      label: 'Marmot Hut',
      kind: 'hut' as const,
      elevationM: null,
    };

    phone.stores.offline.setState({ areas: [buildArea()], loadHuts: async () => [hut] });
    await flushPromises();

    expect(phone.state.status!.sunsetWarning!.hut).toMatchObject({
      place: hut,
      direction: 'ahead',
    });
  });
});

describe('the off-route alert', () => {
  /** Heads east from the start of the route, so that `alongM` is the distance from the route. */
  const SIDE_PATH = createShape([
    [0, 0],
    [500, 0],
  ]);
  const startOnRoute = () =>
    SimulatedPhone.startHike(SIDE_PATH, { route: ROUTE, intervalS: 1, batchSize: 1 });
  const countAlerts = (phone: SimulatedPhone) => phone.getNotificationTitles('off-route').length;

  it.each([
    [25, 0],
    [30, 1],
    [300, 1],
  ])('after %i s beyond 50 m has been sent %i times', async (durationS, expectedCount) => {
    const phone = await startOnRoute();
    await phone.walkTo(51);

    await phone.stand(durationS);

    expect(countAlerts(phone)).toBe(expectedCount);
  });

  it('is not repeated after a restart', async () => {
    const phone = await startOnRoute();
    await phone.walkTo(87);

    await phone.restart();
    await phone.walkTo(200);

    expect(countAlerts(phone)).toBe(1);
  });

  it.each([
    [0, 2],
    [48, 1],
  ])(
    'after a return to %i m and a second excursion has been sent %i times',
    async (offsetM, expectedCount) => {
      const phone = await startOnRoute();

      for (const alongM of [100, offsetM, 100]) await phone.walkTo(alongM);

      expect(countAlerts(phone)).toBe(expectedCount);
    },
  );

  it('stays quiet until the hiker has reached the route', async () => {
    const phone = await SimulatedPhone.startHike(
      createShape([
        [500, 0],
        [0, 0],
      ]),
      { route: ROUTE },
    );

    await phone.walkTo(500);

    expect(countAlerts(phone)).toBe(0);
  });

  it('stays quiet while the fixes are inaccurate', async () => {
    const phone = await startOnRoute();
    phone.hiker.options.accuracyM = 40;

    await phone.walkTo(200);

    expect(countAlerts(phone)).toBe(0);
  });

  it('stays quiet when the setting is off', async () => {
    const phone = await startOnRoute();
    await phone.stores.settings.getState().updateSettings({ offRouteAlert: false });

    await phone.walkTo(200);

    expect(countAlerts(phone)).toBe(0);
  });
});
