import type { Place } from '@core/models/place';
import type { RouteShape } from '@core/models/route';
import { DEFAULT_SETTINGS } from '@core/models/settings';
import { getRouteProfile } from '@core/route/profile';
import { turnBack } from '@core/session/turnBack';
import { getSunState } from '@core/sunset/sun';
import { SimulatedSession, type SimulationOptions } from '@test/hikes/SimulatedSession';
import {
  createLoopShape,
  createShape,
  createStraightShape,
  offsetPosition,
  TRAILHEAD,
} from '@test/hikes/syntheticRoutes';

import { computeLatestStart } from './latestStart';
import { computeDaylightPlan } from './plan';
import { findSunsetAlongM } from './reach';

const MINUTE_MS = 60_000;
const SUNSET_MS = getSunState(TRAILHEAD, Date.parse('2027-09-12T12:00Z')).sunsetMs!;
const SVALBARD = { lat: 78.2, lon: 15.6 };
const POLAR_DAY_MS = Date.parse('2027-06-21T12:00Z');
const LINE = createStraightShape(12_000);
const ARCTIC_LINE = createStraightShape(12_000, 0, SVALBARD);

// At 4 km/h on the flat, a kilometre takes 15 min, and 17.25 min with breaks.

function startBeforeSunset(durationMin: number, path: RouteShape, options: SimulationOptions = {}) {
  return new SimulatedSession(path, {
    startMs: SUNSET_MS - durationMin * MINUTE_MS,
    intervalS: 15,
    ...options,
  });
}

function getPlan(hike: SimulatedSession) {
  return computeDaylightPlan(hike.session, hike.getStatus(), hike.huts, 60);
}

function getMinutesFromNow(hike: SimulatedSession, timeMs: number) {
  return (timeMs - hike.hiker.nowMs) / MINUTE_MS;
}

function setDeepSnow(hike: SimulatedSession) {
  return hike.update((session) => ({ ...session, snowType: 'deep' }));
}

function createHut(label: string, eastM: number, northM: number): Place {
  return { ...offsetPosition(eastM, northM), id: label, label, kind: 'hut', elevationM: null };
}

describe('arrival with breaks', () => {
  it('adds 15% for a hiker who keeps to the estimate', () => {
    const route = startBeforeSunset(600, LINE).walkTo(4000).getRouteStatus();

    expect(route.remainingWithBreaksS / route.remainingS).toBeCloseTo(1.15);
  });

  it('is never earlier than the ETA', () => {
    const route = startBeforeSunset(600, LINE).walk(6, 3600).walk(1.5, 1200).getRouteStatus();

    expect(route.arrivalWithBreaksMs).toBe(route.etaMs);
  });

  it('is flagged when only the breaks take it past sunset', () => {
    const route = startBeforeSunset(190, LINE).getRouteStatus();

    expect([route.etaMs < SUNSET_MS, route.isArrivalWithBreaksAfterSunset]).toEqual([true, true]);
  });
});

describe('findSunsetAlongM', () => {
  it('returns the point reached at sunset, with breaks', () => {
    expect(findSunsetAlongM(startBeforeSunset(138, LINE).getStatus())).toBeCloseTo(8000, -2);
  });

  it('halves the distance in deep snow', () => {
    expect(findSunsetAlongM(setDeepSnow(startBeforeSunset(138, LINE)).getStatus())).toBeCloseTo(
      4000,
      -2,
    );
  });

  it.each([
    ['the arrival comes first', startBeforeSunset(300, LINE)],
    ['there is no route', startBeforeSunset(30, LINE, { route: null })],
    ['the sun has set', startBeforeSunset(-30, LINE)],
    ['it is polar day', new SimulatedSession(ARCTIC_LINE, { startMs: POLAR_DAY_MS })],
  ])('returns null when %s', (_name, hike) => {
    expect(findSunsetAlongM(hike.getStatus())).toBeNull();
  });
});

describe('computeLatestStart', () => {
  const compute = (shape: RouteShape, nowMs = SUNSET_MS - 600 * MINUTE_MS) =>
    computeLatestStart(getRouteProfile(shape), DEFAULT_SETTINGS, nowMs);
  const startBy = (beforeSunsetMin: number) => ({
    kind: 'start-by',
    atMs: expect.closeTo(SUNSET_MS - beforeSunsetMin * MINUTE_MS, -4),
  });

  it('allows for the estimate and the margin, with and without the way back from a summit', () => {
    expect(compute(createStraightShape(4000, 800))).toEqual({
      toEnd: startBy(240),
      withReturn: startBy(360),
    });
  });

  it('gives no way back for a loop', () => {
    expect(compute(createLoopShape(8000))).toEqual({ toEnd: startBy(180), withReturn: null });
  });

  it('assumes flat ground without elevation', () => {
    expect(
      compute(
        createShape([
          [0, 0],
          [0, 4000],
        ]),
      ).toEnd,
    ).toEqual(startBy(120));
  });

  it.each([200, -30])('is too late at %i min before sunset', (beforeSunsetMin) => {
    expect(compute(LINE, SUNSET_MS - beforeSunsetMin * MINUTE_MS).toEnd.kind).toBe('too-late');
  });

  it.each([
    ['polar-day', POLAR_DAY_MS],
    ['polar-night', Date.parse('2027-12-21T12:00Z')],
  ])('has no time in %s', (kind, nowMs) => {
    expect(compute(ARCTIC_LINE, nowMs).toEnd).toEqual({ kind });
  });
});

describe('the way back', () => {
  it('has its own ascent and descent', () => {
    const { wayBack } = getPlan(
      startBeforeSunset(600, createStraightShape(8000, -800)).walkTo(2000),
    );

    expect(wayBack).toMatchObject({ ascentM: expect.closeTo(200, 0), descentM: 0 });
  });

  describe.each([
    ['the route', LINE],
    ['the recorded track', null],
    [
      'a route without elevation',
      createShape([
        [0, 0],
        [0, 12_000],
      ]),
    ],
  ])('along %s', (_name, route) => {
    const walk2Km = (beforeSunsetMin: number) =>
      startBeforeSunset(beforeSunsetMin, LINE, { route }).walkTo(2000);

    it('allows for breaks', () => {
      const hike = walk2Km(240);

      expect(getMinutesFromNow(hike, getPlan(hike).wayBack!.arrivalMs)).toBeCloseTo(34.5, 0);
    });

    it('takes twice as long in deep snow', () => {
      const hike = setDeepSnow(walk2Km(240));

      expect(getMinutesFromNow(hike, getPlan(hike).wayBack!.arrivalMs)).toBeCloseTo(69, 0);
    });

    it('sets the latest turn so that the start is reached at the margin', () => {
      const hike = walk2Km(240);

      // 150 min remain until the margin, and the 2 km already walked take 34.5 of them.
      const expectedAtMs = hike.hiker.nowMs + ((150 - 34.5) / 2) * MINUTE_MS;
      expect(getPlan(hike).wayBack!.limit).toEqual({
        kind: 'by',
        atMs: expect.closeTo(expectedAtMs, -5),
      });
    });

    it('says to turn now when the margin can no longer be kept', () => {
      expect(getPlan(walk2Km(110)).wayBack).toMatchObject({
        limit: { kind: 'now' },
        isAfterSunset: false,
      });
    });

    it('says to turn now after dark', () => {
      expect(getPlan(walk2Km(-30)).wayBack).toMatchObject({
        limit: { kind: 'now' },
        isAfterSunset: true,
      });
    });

    it('is not offered again after turning back', () => {
      expect(getPlan(walk2Km(240).update(turnBack)).wayBack).toBeNull();
    });
  });

  it('has no limit when the end and the way back both fit', () => {
    expect(getPlan(startBeforeSunset(600, LINE).walkTo(2000)).wayBack!.limit.kind).toBe(
      'not-needed',
    );
  });

  it('has no limit early in a loop that fits', () => {
    expect(
      getPlan(startBeforeSunset(240, createLoopShape(8000)).walkTo(1000)).wayBack!.limit.kind,
    ).toBe('not-needed');
  });

  it('has no limit in polar day', () => {
    const hike = new SimulatedSession(ARCTIC_LINE, { startMs: POLAR_DAY_MS }).walkTo(500);

    expect(getPlan(hike).wayBack!.limit.kind).toBe('not-needed');
  });

  it('says to go on late in a loop', () => {
    expect(
      getPlan(startBeforeSunset(120, createLoopShape(8000)).walkTo(6000)).wayBack!.limit.kind,
    ).toBe('go-on');
  });

  it('keeps its limit near a summit, although the summit is nearer', () => {
    const { wayBack } = getPlan(startBeforeSunset(150, createStraightShape(4000)).walkTo(3500));

    expect(wayBack).toMatchObject({ limit: { kind: 'now' }, isGoingOnQuicker: true });
  });

  it('gives the latest time to leave the summit after arriving', () => {
    const { wayBack } = getPlan(startBeforeSunset(300, createStraightShape(4000)).walkTo(4000));

    expect(wayBack!.limit).toEqual({
      kind: 'by',
      atMs: expect.closeTo(SUNSET_MS - 129 * MINUTE_MS, -5),
    });
  });
});

describe('huts', () => {
  const walkTo3Km = (huts: Place[], route: RouteShape | null = LINE) =>
    startBeforeSunset(120, route ?? LINE, { huts, route }).walkTo(3000);

  it('names the hut on the route that is quickest, not nearest', () => {
    const route = createShape([
      [0, 0, 1000],
      [0, 3000, 1000],
      [0, 6000, 1900],
    ]);

    const hike = walkTo3Km([createHut('Above', 20, 3600), createHut('Behind', 20, 2000)], route);

    expect(hike.getStatus().sunsetWarning!.hut).toMatchObject({
      place: { label: 'Behind' },
      direction: 'back',
      durationS: expect.closeTo(900, -1),
    });
  });

  it('never names a hut off the route in the warning', () => {
    expect(walkTo3Km([createHut('Aside', 300, 3000)]).getStatus().sunsetWarning!.hut).toBeNull();
  });

  it('lists a nearer hut off the route with its distance and direction', () => {
    const aside = createHut('Aside', 300, 3300);

    const plan = getPlan(walkTo3Km([aside, createHut('Ahead', 0, 5000)]));

    expect(plan.offRouteHut).toEqual({
      place: aside,
      straightLineM: expect.closeTo(424, -1),
      compassDirection: 'north-east',
    });
  });

  it('omits a hut off the route that is further than the one on it', () => {
    const plan = getPlan(walkTo3Km([createHut('Aside', 900, 3000), createHut('Ahead', 0, 3500)]));

    expect(plan).toMatchObject({ routeHut: { direction: 'ahead' }, offRouteHut: null });
  });

  it('gives only a straight line without a route', () => {
    const plan = getPlan(walkTo3Km([createHut('Aside', -500, 3000)], null));

    expect(plan).toMatchObject({ routeHut: null, offRouteHut: { compassDirection: 'west' } });
  });

  it('lists none without a stored area', () => {
    expect(getPlan(walkTo3Km([]))).toMatchObject({ routeHut: null, offRouteHut: null });
  });
});
