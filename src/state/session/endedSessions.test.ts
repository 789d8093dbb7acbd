import { listRecordedRoutes, listSessionKeys, ROUTE, walk1Km } from '@test/hikes/phoneSessions';
import { SimulatedPhone } from '@test/hikes/SimulatedPhone';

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
