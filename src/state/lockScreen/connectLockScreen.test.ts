import { createTestServices, type TestServices } from '@test/fakes/createTestServices';
import { flushPromises, launchStores } from '@test/hikes/launchStores';
import { createRoute, createStraightShape } from '@test/hikes/syntheticRoutes';

import type { Stores } from '../createStores';

const HOUR_MS = 3_600_000;
const ROUTE = createRoute(createStraightShape(9000));

let services: TestServices;
let stores: Stores;

async function walk(durationS: number): Promise<void> {
  await services.hiker.walk(4, durationS);
  await flushPromises();
}

async function updateSettings(changes: { lockScreen?: boolean; units?: 'imperial' }) {
  await stores.settings.getState().updateSettings(changes);
  await flushPromises();
}

beforeEach(async () => {
  services = createTestServices();
  stores = await launchStores(services);
  await stores.session.getState().startSession(ROUTE);
  await flushPromises();
  await services.hiker.setPath(ROUTE.geometry);
});

describe('the lock screen', () => {
  it('appears at Start, while the app is still in the foreground', () => {
    expect(services.lockScreen.updates).toMatchObject([{ distance: { value: '9.0' } }]);
  });

  it('updates every 15 s with a fix each second and the phone locked', async () => {
    services.hiker.fixIntervalS = 1;
    services.system.isForeground.setValue(false);
    const startMs = services.clock.getNowMs();

    await walk(60);

    const offsetsS = services.lockScreen.updates.map(({ atMs }) => (atMs - startMs) / 1000);
    expect(offsetsS).toEqual([0, 15, 30, 45, 60]);
  });

  it('is updated by a headless launch', async () => {
    services.system.isForeground.setValue(false);
    await launchStores(services);

    await walk(900);

    expect(services.lockScreen.updates.at(-1)?.distance.value).toBe('8.0');
  });

  it('goes out of date two minutes after the last fix, however often the status refreshes', async () => {
    const lastFixMs = services.clock.getNowMs();

    services.clock.advanceMs(5 * 60_000);
    await stores.session.getState().refreshStatus();
    await flushPromises();

    expect(services.lockScreen.updates.at(-1)).toMatchObject({
      atMs: lastFixMs + 5 * 60_000,
      details: { staleAtMs: lastFixMs + 2 * 60_000 },
    });
  });

  it('follows a change of units', async () => {
    await updateSettings({ units: 'imperial' });

    await walk(15);

    expect(services.lockScreen.updates.at(-1)).toMatchObject({
      distance: { value: '5.6', label: 'mi left' },
      elevation: { value: '3,281', label: 'ft' },
    });
  });

  it('ends with the session', async () => {
    await stores.session.getState().stopSession();
    await flushPromises();

    expect(services.lockScreen.isVisible).toBe(false);
  });

  it('stays visible until 12 hours have passed, and then ends', async () => {
    services.clock.advanceMs(12 * HOUR_MS - 60_000);
    await walk(55);
    expect(services.lockScreen.isVisible).toBe(true);

    await walk(5);

    expect(services.lockScreen.isVisible).toBe(false);
  });

  it('stays hidden while the setting is off', async () => {
    await updateSettings({ lockScreen: false });

    await walk(60);

    expect(services.lockScreen.isVisible).toBe(false);
  });

  it('returns when the setting is switched on again', async () => {
    await updateSettings({ lockScreen: false });

    await updateSettings({ lockScreen: true });

    expect(services.lockScreen.isVisible).toBe(true);
  });

  it('ends a display that an earlier process left behind', async () => {
    services = createTestServices();
    services.lockScreen.isVisible = true;

    await launchStores(services);

    expect(services.lockScreen.isVisible).toBe(false);
  });

  it('carries on after a failed update', async () => {
    const { update } = services.lockScreen;
    services.lockScreen.update = () => Promise.reject(new Error('Context lost'));
    await walk(15);
    services.lockScreen.update = update;

    await walk(15);

    expect(services.lockScreen.updates.at(-1)?.atMs).toBe(services.clock.getNowMs());
  });
});
