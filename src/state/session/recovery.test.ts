import { range } from 'd3-array';

import type { TrackPoint } from '@core/models/session';
import { listTrackPoints } from '@core/session/track';
import { reverseShape } from '@core/route/reversal';
import { getSessionPaths } from '@data/sessionWriter';
import { createSeededRandom } from '@test/hikes/FixSequence';
import { flushPromises } from '@test/hikes/launchStores';
import { SimulatedPhone } from '@test/hikes/SimulatedPhone';
import { SimulatedSession } from '@test/hikes/SimulatedSession';
import {
  createOutAndBackShape,
  createShape,
  createStraightShape,
} from '@test/hikes/syntheticRoutes';

const ROUTE = createStraightShape(4000, 800);

/** Walks with a fix a second; `fixCount` includes the first fix. */
async function recordFixes(fixCount: number): Promise<SimulatedPhone> {
  const phone = await SimulatedPhone.startHike(ROUTE, { intervalS: 1, batchSize: 1 });
  await phone.deliverFixes(phone.hiker.walk(4, fixCount - 1));
  return phone;
}

describe('after the process dies', () => {
  it('restores the session, its progress and its snow type, less at most the last batch', async () => {
    const phone = await recordFixes(1);
    await phone.state.setSnowType('fresh');
    await phone.deliverFixes(phone.hiker.walk(4, 499));
    const { id, progress } = phone.state.session!;

    await phone.restart();

    const session = phone.state.session!;
    expect(session).toMatchObject({ id, snowType: 'fresh' });
    expect(phone.hiker.nowMs - session.lastFix!.t).toBeLessThan(10_000);
    expect(progress.alongM - session.progress.alongM).toBeLessThan(11);
  });

  it('loses nothing that was recorded before the app went to the background', async () => {
    const phone = await recordFixes(705);
    phone.services.system.isForeground.setValue(false);
    await flushPromises();
    const { status } = phone.state;

    await phone.restart();

    expect(phone.state.status).toMatchObject({
      pace: status!.pace,
      route: { etaMs: status!.route!.etaMs },
    });
  });

  it('keeps the estimate of 3 h for 4 km with 800 m of ascent', async () => {
    const phone = await recordFixes(1);
    const beforeS = phone.state.status!.route!.remainingS;

    await phone.restart();

    expect([beforeS, phone.state.status!.route!.remainingS]).toEqual([
      expect.closeTo(10_800, 0),
      beforeS,
    ]);
  });

  it('keeps the whole track when the phone restarts with its clock reset', async () => {
    const phone = await recordFixes(701);
    const { track } = phone.state.session!;
    phone.services.clock.setNowMs(Date.parse('2001-01-01'));

    await phone.restart();

    expect(phone.state.session!.track).toEqual(track);
  });

  it('stays on the way back of an out-and-back', async () => {
    const phone = await SimulatedPhone.startHike(createOutAndBackShape(5000), { intervalS: 15 });
    await phone.walkTo(7980);

    await phone.restart();
    await phone.walkTo(8000);

    expect(phone.state.status!.route!.remainingM).toBeCloseTo(2000, -1);
  });

  it.each([
    ['a route', ROUTE],
    ['no route', null],
  ])('stays turned back with %s', async (_name, route) => {
    const phone = await SimulatedPhone.startHike(ROUTE, { route });
    await phone.walkTo(1000);
    await phone.state.turnBack();
    await phone.walkTo(620);

    await phone.restart();
    await phone.walkTo(600);

    expect(phone.state.status!.route!.remainingM).toBeCloseTo(600, -1);
  });

  it('keeps the direction of a route that is walked from its end', async () => {
    const phone = await SimulatedPhone.startHike(reverseShape(ROUTE), { route: ROUTE });
    await phone.walkTo(300);
    await phone.state.followWalkingDirection();

    await phone.restart();

    expect(phone.state.status!.route!.progressM).toBeCloseTo(300, -1);
  });
});

describe('damaged files', () => {
  function truncateJournal({ services, state }: SimulatedPhone): void {
    const { journal } = getSessionPaths(state.session!.id);
    services.files.entries.set(journal, services.files.entries.get(journal)!.slice(0, -9));
  }

  it('a truncated journal loses only its last line', async () => {
    const phone = await recordFixes(101);
    truncateJournal(phone);

    await phone.restart();

    expect(phone.state.session!.lastFix!.t).toBe(phone.hiker.nowMs - 1000);
  });

  it('a truncated line does not damage the line that is appended next', async () => {
    const phone = await recordFixes(101);
    const { id } = phone.state.session!;
    truncateJournal(phone);
    await phone.restart();
    await phone.deliverFixes(phone.hiker.walk(4, 1));
    phone.services.storage.entries.delete(`session/${id}`);

    await phone.restart();
    await phone.state.saveUnsavedHike(id);

    expect(phone.stores.routes.getState().sessions).toMatchObject([{ movingTimeS: 101 }]);
  });

  it('an unreadable snapshot is kept, and the hike is rebuilt from its journal', async () => {
    const phone = await recordFixes(901);
    const { id } = phone.state.session!;
    phone.services.storage.entries.set(`session/${id}`, '{"version":2}');

    await phone.restart();
    const { unsavedHikes } = phone.state;
    await phone.state.saveUnsavedHike(id);

    expect(unsavedHikes).toMatchObject([
      { id, reason: 'damaged', distanceM: expect.closeTo(1000, -2) },
    ]);
    expect(phone.services.storage.entries.get(`session/${id}`)).toBe('{"version":2}');
  });

  it('a journal of an unknown version is kept and reported', async () => {
    const phone = await recordFixes(1);
    phone.services.files.entries.set('sessions/other.journal', '\n[2,"unknown"]');

    await phone.restart();

    expect(phone.services.files.entries.has('sessions/other.journal')).toBe(true);
    expect(phone.stores.messages.getState().queue).toEqual([
      expect.stringContaining('could not be read'),
    ]);
  });

  it('an unreadable route copy is reported, and the recording goes on', async () => {
    const phone = await recordFixes(101);
    phone.services.files.entries.set(getSessionPaths(phone.state.session!.id).route, '{');

    await phone.restart();

    expect(phone.state.status).toMatchObject({ route: null, movingTimeS: 100 });
    expect(phone.stores.messages.getState().queue).toEqual([
      expect.stringContaining('route of your hike'),
    ]);
  });
});

describe('a 12-hour hike at a fix a second, with 100 restarts at random moments', () => {
  it('ends with the track and ETA of an uninterrupted hike, less the unwritten batches, and one notification', async () => {
    const route = createShape([
      [0, 0, 1000],
      [0, 12_000, 2200],
      [9000, 12_000, 1500],
      [9000, -3000, 1900],
    ]);
    const options = {
      startMs: Date.parse('2027-09-12T04:30Z'),
      intervalS: 1,
      scatterM: 3,
      elevationNoiseM: 3,
    };
    const phone = await SimulatedPhone.startHike(route, { ...options, batchSize: 7 });
    const fixes = range(12).flatMap(() => [
      ...phone.hiker.walk(3.3, 3000),
      ...phone.hiker.stand(600),
    ]);
    const getRandom = createSeededRandom(12);
    const restartIndices = range(100)
      .map(() => Math.floor(getRandom() * fixes.length))
      .sort((first, second) => first - second);

    const lostFixes = new Set<TrackPoint>();
    let deliveredCount = 0;
    for (const restartIndex of restartIndices) {
      const deliveredFixes = fixes.slice(deliveredCount, restartIndex);
      deliveredCount = restartIndex;
      await phone.deliverFixes(deliveredFixes);
      await phone.restart();
      const unwrittenFixes = deliveredFixes.filter(({ t }) => t > phone.state.session!.lastFix!.t);
      expect(unwrittenFixes.length).toBeLessThan(10);
      unwrittenFixes.forEach((fix) => lostFixes.add(fix));
    }
    await phone.deliverFixes(fixes.slice(deliveredCount));

    const uninterrupted = new SimulatedSession(route, options)
      .applyFixes(fixes.filter((fix) => !lostFixes.has(fix)))
      .wait(12 * 3600);
    expect(listTrackPoints(phone.state.session!.track)).toEqual(
      listTrackPoints(uninterrupted.session.track),
    );
    expect(phone.state.status!.route!.etaMs).toBe(uninterrupted.getRouteStatus().etaMs);
    expect(phone.getNotificationTitles('sunset')).toHaveLength(1);
  });
});
