import { createTestServices, type TestServices } from '@test/fakes/createTestServices';
import { flushPromises, launchStores } from '@test/hikes/launchStores';
import { createStraightShape } from '@test/hikes/syntheticRoutes';

import type { Stores } from './createStores';

let services: TestServices;
let stores: Stores;

async function startHike(): Promise<void> {
  await stores.session.getState().startSession(null);
  await flushPromises();
  await services.hiker.setPath(createStraightShape(5000).geometry);
}

async function setForeground(isForeground: boolean): Promise<void> {
  services.system.isForeground.setValue(isForeground);
  await flushPromises();
}

beforeEach(async () => {
  services = createTestServices();
  stores = await launchStores(services);
});

describe('location tracking', () => {
  it('records with the screen locked', async () => {
    await startHike();
    await setForeground(false);

    await services.hiker.walk(4, 900);

    expect(stores.session.getState().status?.walkedM).toBeCloseTo(1000, -2);
  });

  it('records foreground fixes when the background task stays silent', async () => {
    await startHike();
    services.location.backgroundTask = null;

    await services.hiker.walk(4, 900);
    await flushPromises();

    expect(stores.session.getState().status?.walkedM).toBeCloseTo(1000, -2);
  });

  it('stops the task with the session', async () => {
    await startHike();

    await stores.session.getState().stopSession();
    await flushPromises();

    expect(services.location.isBackgroundUpdating).toBe(false);
  });

  it('stops a task that has no session at launch', async () => {
    services.location.isBackgroundUpdating = true;

    await launchStores(services);

    expect(services.location.isBackgroundUpdating).toBe(false);
  });

  it('leaves the task running in a headless launch that restores a session', async () => {
    await startHike();
    await setForeground(false);

    await launchStores(services);

    expect(services.location.isBackgroundUpdating).toBe(true);
  });

  it('starts the task again on returning to the foreground', async () => {
    await startHike();
    await setForeground(false);
    services.location.isBackgroundUpdating = false;

    await setForeground(true);

    expect(services.location.isBackgroundUpdating).toBe(true);
  });

  it('starts the task when revoked access is granted again', async () => {
    await startHike();
    services.location.access.status = 'denied';
    services.location.isBackgroundUpdating = false;
    stores = await launchStores(services);

    services.location.access.status = 'granted';
    await stores.permissions.getState().load();
    await flushPromises();

    expect(services.location.isBackgroundUpdating).toBe(true);
  });

  it('tells the hiker when the task cannot start', async () => {
    services.location.startBackgroundUpdates = () => Promise.reject(new Error('Not allowed'));

    await startHike();

    expect(stores.messages.getState().queue).toEqual([
      'Duskline cannot record with the screen locked. Keep it open.',
    ]);
  });

  it("keeps the hike's last position for sharing after access is revoked", async () => {
    await startHike();
    await services.hiker.walk(4, 300);
    services.location.access.status = 'denied';

    stores = await launchStores(services);

    expect(stores.position.getState().fix?.lat).toBeCloseTo(46.483, 3);
  });
});
