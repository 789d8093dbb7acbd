import { createFormatters } from '@core/format/formatters';
import { DEFAULT_SETTINGS } from '@core/models/settings';
import { createSession } from '@core/session/session';
import { computeNavigationStatus } from '@core/session/status';
import { createRoute, createStraightShape, TRAILHEAD } from '@test/hikes/syntheticRoutes';

import { getSunState, type SunState } from './sun';
import { describeMissingSunset, describeSunsetWarning } from './text';
import { evaluateSunsetWarning, type SunsetWarningInput } from './warning';

const MINUTE_MS = 60_000;
const REYKJAVIK = { lat: 64.1466, lon: -21.9426 };
const TROMSO = { lat: 69.6492, lon: 18.9553 };

function expectSunsetWithinMinute({ sunsetMs }: SunState, expected: string): void {
  expect(Math.abs(sunsetMs! - Date.parse(expected))).toBeLessThan(MINUTE_MS);
}

describe('getSunState', () => {
  it('returns a sunset that falls after midnight', () => {
    expectSunsetWithinMinute(
      getSunState(REYKJAVIK, Date.parse('2027-06-21T20:00Z')),
      '2027-06-22T00:04Z',
    );
  });

  it('keeps that sunset at one minute past midnight', () => {
    expectSunsetWithinMinute(
      getSunState(REYKJAVIK, Date.parse('2027-06-22T00:01Z')),
      '2027-06-22T00:04Z',
    );
  });

  it('says "sun below horizon" late at night, not the next sunset', () => {
    const sun = getSunState({ lat: -14.415, lon: 128.525 }, Date.parse('2022-04-14T23:40+08:00'));

    expect(describeMissingSunset(sun)).toBe('sun below horizon');
  });

  it.each([
    ['2027-05-18T12:00+02:00', 'no sunset today'],
    ['2027-11-28T12:00+01:00', 'sun below horizon'],
  ])('in Tromsø at %s says "%s"', (time, expected) => {
    expect(describeMissingSunset(getSunState(TROMSO, Date.parse(time)))).toBe(expected);
  });

  it('returns the first sunset after polar day, at 00:17 local time', () => {
    expectSunsetWithinMinute(
      getSunState(TROMSO, Date.parse('2027-07-26T12:00+02:00')),
      '2027-07-26T22:17Z',
    );
  });

  it("uses the route's start before the first fix", () => {
    const nowMs = Date.parse('2027-06-21T20:00Z');
    const session = createSession(
      'id',
      nowMs,
      createRoute(createStraightShape(1000, 0, REYKJAVIK)),
    );

    const { sun } = computeNavigationStatus(session, {
      nowMs,
      settings: DEFAULT_SETTINGS,
      huts: [],
      wasWarningActive: false,
    });

    expectSunsetWithinMinute(sun!, '2027-06-22T00:04Z');
  });

  it('is unknown with neither a fix nor a route', () => {
    const context = { nowMs: 0, settings: DEFAULT_SETTINGS, huts: [], wasWarningActive: false };

    expect(computeNavigationStatus(createSession('id', 0, null), context)).toMatchObject({
      sun: null,
      sunsetWarning: null,
    });
  });
});

const SUNSET_MS = getSunState(TRAILHEAD, Date.parse('2027-09-12T12:00Z')).sunsetMs!;

/** `nowMin` and `arrivalMin` are minutes after the sunset at the trailhead. */
function evaluate(
  nowMin: number,
  arrivalMin: number | null,
  changes: Partial<SunsetWarningInput> = {},
) {
  const nowMs = SUNSET_MS + nowMin * MINUTE_MS;
  const remainingS = arrivalMin === null ? null : (arrivalMin - nowMin) * 60;
  const sun = getSunState(TRAILHEAD, nowMs);
  return evaluateSunsetWarning({
    sun,
    nowMs,
    remainingS,
    marginMin: 60,
    wasActive: false,
    ...changes,
  });
}

describe('evaluateSunsetWarning', () => {
  it.each([
    ['an arrival just outside the margin', -180, -61, undefined],
    ['an arrival just inside the margin', -180, -59, 'before-sunset'],
    ['an arrival after sunset', -180, 38, 'after-sunset'],
    ['an evening walk that arrives after midnight', 120, 360, 'after-sunset'],
    ['a walk past solar midnight that arrives in the dark', 420, 480, 'before-sunrise'],
    ['a start before dawn that arrives in daylight', -900, -600, undefined],
    ['a start before dawn that arrives after sunset', -900, 30, 'after-sunset'],
    ['no route, outside the margin', -61, null, undefined],
    ['no route, inside the margin', -59, null, 'before-sunset'],
  ])('for %s (%i to %s min) gives %s', (_name, nowMin, arrivalMin, expectedKind) => {
    expect(evaluate(nowMin, arrivalMin)?.kind).toBe(expectedKind);
  });

  it('stays on when the arrival moves just outside the margin', () => {
    expect(evaluate(-180, -62, { wasActive: true })).not.toBeNull();
  });

  it('ends when the arrival moves well outside the margin', () => {
    expect(evaluate(-180, -66, { wasActive: true })).toBeNull();
  });

  it('is off in Reykjavik for an arrival at 22:00 on the solstice', () => {
    const nowMs = Date.parse('2027-06-21T20:00Z');

    expect(evaluate(0, 120, { nowMs, sun: getSunState(REYKJAVIK, nowMs) })).toBeNull();
  });

  it('is off in polar day', () => {
    expect(evaluate(0, 600, { sun: { kind: 'up', sunsetMs: null } })).toBeNull();
  });

  it('is on in polar night', () => {
    expect(evaluate(0, 60, { sun: { kind: 'polar-night', sunsetMs: null } })?.kind).toBe(
      'polar-night',
    );
  });
});

describe('describeSunsetWarning', () => {
  const formatters = createFormatters('metric', true);
  const replaceNoBreakSpaces = (text: string) => text.replaceAll('\u00A0', ' ');

  it.each([
    [-180, 38, 'Arrival 38 min after sunset'],
    [-180, -30, 'Arrival 30 min before sunset'],
    [-180, 0, 'Arrival at sunset'],
    [420, 480, 'Arrival in the dark'],
    [-40, null, 'Sunset in 40 min'],
    [65, null, 'Sunset was 1 h 05 ago'],
  ])('titles %i to %s min as "%s"', (nowMin, arrivalMin, expected) => {
    const { title } = describeSunsetWarning(
      { ...evaluate(nowMin, arrivalMin)!, hut: null },
      formatters,
    );

    expect(replaceNoBreakSpaces(title)).toBe(expected);
  });

  it('gives the sunset time when no hut is on the route', () => {
    const { detail } = describeSunsetWarning({ ...evaluate(-180, 38)!, hut: null }, formatters);

    expect(detail).toBe(`Sunset at ${formatters.formatClockTime(SUNSET_MS)}`);
  });

  it('gives the time to a hut on the route', () => {
    const place = {
      ...TRAILHEAD,
      id: 'hut',
      label: 'Marmot Hut',
      kind: 'hut' as const,
      elevationM: null,
    };
    const hut = { place, direction: 'back' as const, durationS: 1200 };

    const { detail } = describeSunsetWarning({ ...evaluate(-180, 38)!, hut }, formatters);

    expect(replaceNoBreakSpaces(detail)).toBe('Hut 20 min back on the route');
  });
});
