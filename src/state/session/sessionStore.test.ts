import { createStores } from '@state/createStores';
import { setDiskFull } from '@test/fakes/createTestServices';
import { listRecordedRoutes, ROUTE, walk1Km } from '@test/hikes/phoneSessions';
import { SimulatedPhone } from '@test/hikes/SimulatedPhone';

describe('applyFixes', () => {
  it('gives the same track for a shuffled batch with repeats as for an ordered one', async () => {
    const expected = (await walk1Km()).state.session!.track;
    const phone = await SimulatedPhone.startHike(ROUTE, { batchSize: 1000 });
    const fixes = phone.hiker.walkTo(1000);

    await phone.deliverFixes([...[...fixes].reverse(), ...fixes]);

    expect(phone.state.session!.track).toEqual(expected);
  });

  it('drops a cached fix from before the session', async () => {
    const phone = await SimulatedPhone.startHike(ROUTE);
    await phone.state.stopSession();
    const cachedFix = phone.hiker.createFix();
    phone.wait(60);
    await phone.state.startSession(null);

    await phone.state.applyFixes([cachedFix]);

    expect(phone.state.session!.lastFix).toBeNull();
  });

  it('goes on after a fix that is dated years ahead', async () => {
    const phone = await SimulatedPhone.startHike(ROUTE);

    await phone.state.applyFixes([{ ...phone.hiker.createFix(), t: Date.parse('2047-01-01') }]);
    await phone.walkTo(100);

    expect(phone.state.status!.route!.progressM).toBeCloseTo(100, 0);
  });

  it('reports no GPS while a fix that is dated an hour ahead blocks the later ones', async () => {
    const phone = await SimulatedPhone.startHike(ROUTE);
    await phone.state.applyFixes([
      { ...phone.hiker.createFix(), t: phone.hiker.nowMs + 3_600_000 },
    ]);
    await phone.stand(120);

    await phone.state.refreshStatus();

    expect(phone.state.status!.gps).toEqual({ kind: 'lost', ageS: 120 });
  });

  it('waits for the session to load in a launch with no screen', async () => {
    const phone = await walk1Km();
    const { session } = createStores(phone.services);

    await session.getState().applyFixes(phone.hiker.walkTo(1100));

    expect(session.getState().status!.route!.progressM).toBeCloseTo(1100, 0);
  });

  it('appends to the journal at most every 10 s', async () => {
    const phone = await SimulatedPhone.startHike(ROUTE, { intervalS: 1, batchSize: 1 });
    const writtenPaths: string[] = [];
    phone.services.files.changedKeys.subscribe((path) => writtenPaths.push(path));

    await phone.stand(60);

    expect(writtenPaths).toHaveLength(6);
  });
});

describe('a running session', () => {
  it('is not replaced by a second Start', async () => {
    const phone = await walk1Km();
    const { session } = phone.state;

    await phone.state.startSession(null);

    expect(phone.state.session).toBe(session);
  });

  it('applies a changed base speed at once', async () => {
    const phone = await SimulatedPhone.startHike(ROUTE);

    await phone.stores.settings.getState().updateSettings({ baseSpeedKmh: 3 });
    await phone.state.applyFixes([]);

    expect(phone.state.status!.route!.remainingS).toBeCloseTo(3 * 3600, -1);
  });

  it('keeps its route after that route is deleted and the app restarts', async () => {
    const phone = await walk1Km();

    await phone.stores.routes.getState().deleteRoute('route-1');
    await phone.restart();

    expect(phone.state.status!.route!.remainingM).toBeCloseTo(8000, -2);
  });

  it('is saved with routeId null after its route is deleted', async () => {
    const phone = await walk1Km();
    await phone.stores.routes.getState().deleteRoute('route-1');

    await phone.state.stopSession();

    expect(phone.stores.routes.getState().sessions).toMatchObject([{ routeId: null }]);
  });
});

describe('a full disk', () => {
  async function walkOnFullDisk(): Promise<SimulatedPhone> {
    const phone = await walk1Km();
    setDiskFull(phone.services, true);
    await phone.walkTo(2000);
    return phone;
  }

  it('does not stop the navigation', async () => {
    expect((await walkOnFullDisk()).state.status!.route!.progressM).toBeCloseTo(2000, 0);
  });

  it('is reported once', async () => {
    const phone = await walkOnFullDisk();
    const { queue, dismissMessage } = phone.stores.messages.getState();
    dismissMessage();

    await phone.walkTo(2200);

    expect(queue).toEqual([expect.stringContaining('not being saved')]);
    expect(phone.stores.messages.getState().queue).toEqual([]);
  });

  it('loses nothing once space is freed', async () => {
    const phone = await walkOnFullDisk();
    setDiskFull(phone.services, false);
    await phone.walkTo(2100);
    const { track } = phone.state.session!;

    await phone.restart();

    expect(phone.state).toMatchObject({ isStorageFailing: false, session: { track } });
  });

  it('keeps a stopped hike until it can be saved', async () => {
    const phone = await walkOnFullDisk();
    await phone.state.stopSession();
    setDiskFull(phone.services, false);

    await phone.state.saveUnsavedHike(phone.state.unsavedHikes[0]!.id);

    expect(listRecordedRoutes(phone)).toMatchObject([{ distanceM: expect.closeTo(2000, 0) }]);
    expect(phone.state.unsavedHikes).toEqual([]);
  });
});
