import { setDiskFull } from '@test/fakes/createTestServices';
import { SimulatedPhone } from '@test/hikes/SimulatedPhone';
import { createStraightShape } from '@test/hikes/syntheticRoutes';
import { createStores } from '@state/createStores';

const ROUTE = createStraightShape(9000);

function listRecordedRoutes({ stores }: SimulatedPhone) {
  return stores.routes.getState().summaries.filter(({ kind }) => kind === 'recorded');
}

function listSessionKeys({ services }: SimulatedPhone): string[] {
  const keys = [...services.files.entries.keys(), ...services.storage.entries.keys()];
  return keys.filter((key) => key.startsWith('session'));
}

async function walk1Km(): Promise<SimulatedPhone> {
  const phone = await SimulatedPhone.startHike(ROUTE);
  await phone.walkTo(1000);
  return phone;
}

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

describe('stopSession', () => {
  it('saves the track and its session', async () => {
    const phone = await walk1Km();

    const id = await phone.state.stopSession();

    expect(listRecordedRoutes(phone)).toMatchObject([
      { id, name: 'Marmot Trail', distanceM: expect.closeTo(1000, 0) },
    ]);
    expect(phone.stores.routes.getState().sessions).toMatchObject([
      { id, routeId: 'route-1', movingTimeS: 900 },
    ]);
  });

  it('removes the files of the running session', async () => {
    const phone = await walk1Km();

    await phone.state.stopSession();

    expect(listSessionKeys(phone)).toEqual([]);
  });

  it('saves nothing, and says so, when no position was recorded', async () => {
    const phone = await SimulatedPhone.startHike(ROUTE, { accuracyM: 500 });

    expect(await phone.state.stopSession()).toBeNull();

    expect(phone.stores.messages.getState().queue).toEqual([
      expect.stringContaining('No position was recorded'),
    ]);
  });

  it('lists the track exactly once, whichever write the process dies after', async () => {
    const phone = await walk1Km();
    const { files, storage } = phone.services;
    const diskStates: { files: [string, string][]; storage: [string, string][] }[] = [];
    const captureDisk = () =>
      diskStates.push({ files: [...files.entries], storage: [...storage.entries] });
    const unsubscribes = [files, storage].map((disk) => disk.changedKeys.subscribe(captureDisk));
    await phone.state.stopSession();
    unsubscribes.forEach((unsubscribe) => unsubscribe());

    for (const diskState of diskStates) {
      for (const name of ['files', 'storage'] as const) {
        phone.services[name].entries.clear();
        diskState[name].forEach(([key, text]) => phone.services[name].entries.set(key, text));
      }
      await phone.restart();
      // Before its first snapshot, Stop has not taken effect, and the hiker presses it again.
      await phone.state.stopSession();

      expect(listRecordedRoutes(phone)).toMatchObject([{ distanceM: expect.closeTo(1000, -2) }]);
    }
    expect(diskStates.length).toBeGreaterThan(5);
  });
});

describe('continueSession', () => {
  async function stopAndContinue(): Promise<SimulatedPhone> {
    const phone = await walk1Km();
    await phone.state.stopSession();
    await phone.state.continueSession();
    return phone;
  }

  it('resumes with the progress and the pace, after a restart too', async () => {
    const phone = await stopAndContinue();

    await phone.restart();

    expect(phone.state.status!.route).toMatchObject({
      progressM: expect.closeTo(1000, 0),
      etaKind: 'live',
    });
  });

  it('replaces the saved track at the next Stop', async () => {
    const phone = await stopAndContinue();
    await phone.walkTo(1500);

    await phone.state.stopSession();

    expect(listRecordedRoutes(phone)).toMatchObject([{ distanceM: expect.closeTo(1500, 0) }]);
  });

  it('is no longer offered once another hike has started', async () => {
    const phone = await walk1Km();
    await phone.state.stopSession();

    await phone.state.startSession(null);

    expect(phone.state.continuableSessionId).toBeNull();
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

describe('a session left running for days', () => {
  async function leaveRunning(): Promise<SimulatedPhone> {
    const phone = await walk1Km();
    phone.wait(3 * 86_400);
    await phone.restart();
    return phone;
  }

  it('is offered for saving, not resumed', async () => {
    expect((await leaveRunning()).state).toMatchObject({
      session: null,
      unsavedHikes: [{ reason: 'stale', name: 'Marmot Trail' }],
    });
  });

  it('ends at the next fix when the process has survived', async () => {
    const phone = await walk1Km();
    phone.wait(3 * 86_400);

    await phone.stand(5);

    expect(phone.state).toMatchObject({ session: null, unsavedHikes: [{ reason: 'stale' }] });
  });

  it('is saved as ending at its last movement', async () => {
    const phone = await leaveRunning();

    await phone.state.saveUnsavedHike(phone.state.unsavedHikes[0]!.id);

    const { startedAt, endedAt } = phone.stores.routes.getState().sessions[0]!;
    expect((Date.parse(endedAt!) - Date.parse(startedAt)) / 60_000).toBeCloseTo(15, 0);
  });

  it('leaves nothing behind when it is discarded', async () => {
    const phone = await leaveRunning();

    await phone.state.discardUnsavedHike(phone.state.unsavedHikes[0]!.id);

    expect([...listSessionKeys(phone), ...listRecordedRoutes(phone)]).toEqual([]);
  });

  it('is resumed after only a night in a hut', async () => {
    const phone = await walk1Km();
    phone.wait(16 * 3600);

    await phone.restart();

    expect(phone.state.session).not.toBeNull();
  });
});
