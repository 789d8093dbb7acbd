import { exportGpx } from '@core/gpx/exportGpx';
import type { SnowType } from '@core/models/session';
import { computePointForecast, getForecastOrigin } from '@core/pace/pointForecast';
import { computeGeometryStats, getRouteProfile } from '@core/route/profile';
import { SimulatedSession } from '@test/hikes/SimulatedSession';
import { createShape, createStraightShape } from '@test/hikes/syntheticRoutes';
import { importContent } from '@test/routes/importContent';

import { summarizeSession } from './session';

const getRemainingMin = (hike: SimulatedSession) => hike.getRouteStatus().remainingS / 60;
const computeRelativeError = (actual: number, expected: number) => Math.abs(actual / expected - 1);

describe('live pace', () => {
  it('uses the estimate before 10 minutes of moving time', () => {
    const hike = new SimulatedSession(createStraightShape(9000)).walk(3, 595);

    const { etaKind, remainingM, remainingS } = hike.getRouteStatus();
    expect({ etaKind, speedKmh: (remainingM / remainingS) * 3.6 }).toEqual({
      etaKind: 'estimate',
      speedKmh: expect.closeTo(4),
    });
  });

  it('replaces the estimate at 10 minutes', () => {
    const hike = new SimulatedSession(createStraightShape(9000)).walk(3, 600);

    expect(hike.getRouteStatus()).toMatchObject({
      etaKind: 'live',
      remainingS: expect.closeTo(170 * 60, -1),
    });
  });

  it('uses only the last 20 minutes', () => {
    const hike = new SimulatedSession(createStraightShape(9000)).walk(6, 1800).walk(3, 1220);

    expect(hike.getStatus().speedKmh).toBeCloseTo(3, 1);
  });

  it('keeps 45 min for 3 km after a detour of 100 m off the route and back', () => {
    const hike = new SimulatedSession(createStraightShape(4000)).walkTo(1000);

    hike.walkPath(
      createShape([
        [0, 1000, 1000],
        [100, 1000, 1000],
        [0, 1000, 1000],
      ]),
    );

    expect(computeRelativeError(getRemainingMin(hike), 45)).toBeLessThan(0.1);
  });

  it('predicts the same speed for the rest of an even descent', () => {
    const hike = new SimulatedSession(createStraightShape(8000, -400)).walk(4, 1200);

    const expectedMin = (hike.getRouteStatus().remainingM / 4000) * 60;
    expect(computeRelativeError(getRemainingMin(hike), expectedMin)).toBeLessThan(0.05);
  });

  it('ignores GPS climbing on a route without elevation', () => {
    const route = createShape([
      [0, 0],
      [0, 4000],
    ]);

    const hike = new SimulatedSession(
      createShape([
        [80, 0, 1000],
        [80, 1000, 1200],
      ]),
      { route },
    ).walkTo(1000);

    expect(getRemainingMin(hike)).toBeCloseTo(45, 0);
  });

  it('ignores a ride in a cable car', () => {
    const hike = new SimulatedSession(createStraightShape(9000)).walk(3, 900).walk(25, 300);

    expect(hike.getStatus().speedKmh).toBeCloseTo(3, 1);
  });

  it('ignores a ride in a chairlift at 8 km/h', () => {
    const route = createShape([
      [0, 0, 1000],
      [0, 1000, 1000],
      [0, 2500, 1500],
      [0, 6500, 1500],
    ]);

    const hike = new SimulatedSession(route).walkTo(1000).walkTo(2500, 8);

    expect(computeRelativeError(getRemainingMin(hike), 60)).toBeLessThan(0.15);
  });

  it('ignores fixes less accurate than 30 m', () => {
    const hike = new SimulatedSession(createStraightShape(9000), { accuracyM: 31 }).walk(3, 900);

    expect(hike.getStatus()).toMatchObject({ movingTimeS: 0, walkedM: 0, gps: { kind: 'weak' } });
  });

  it.each<[SnowType, number]>([
    ['packed', 1.25],
    ['fresh', 1.5],
    ['deep', 2],
  ])('multiplies the remaining time in %s snow by %d', (snowType, factor) => {
    const hike = new SimulatedSession(createStraightShape(9000)).walk(3, 900);
    const remainingMin = getRemainingMin(hike);

    hike.update((session) => ({ ...session, snowType }));

    expect(getRemainingMin(hike)).toBeCloseTo(remainingMin * factor);
  });
});

describe('a 300 m climb in an hour, with a fix a second and 4 m of elevation noise', () => {
  const climb = createStraightShape(3000, 300);
  const recordClimb = (elevationNoiseM: number) =>
    new SimulatedSession(climb, { route: null, intervalS: 1, elevationNoiseM }).walk(3, 3600);
  const noisyHike = recordClimb(4);
  const { track } = summarizeSession(noisyHike.session, noisyHike.hiker.nowMs);
  const ascentM = computeGeometryStats(track).ascentM!;

  it('has an ascent of 270 to 330 m', () => {
    expect(computeRelativeError(ascentM, 300)).toBeLessThan(0.1);
  });

  it('has a pace within 10% of the clean run', () => {
    const cleanPaceS = recordClimb(0).getStatus().pace.livePaceS!;

    expect(computeRelativeError(noisyHike.getStatus().pace.livePaceS!, cleanPaceS)).toBeLessThan(
      0.1,
    );
  });

  it('keeps its ascent within 1% through export and import', async () => {
    const imported = await importContent(
      await exportGpx({ ...track, name: 'Climb', waypoints: [] }),
    );

    expect(computeRelativeError(imported.ascentM!, ascentM)).toBeLessThan(0.01);
  });
});

describe('point forecast', () => {
  const shape = createShape([
    [0, 0, 1000],
    [0, 2000, 1000],
    [0, 6240, 1180],
    [0, 8000, 1180],
  ]);
  const profile = getRouteProfile(shape);
  const status = new SimulatedSession(shape).walkTo(2000).getStatus();

  it('gives 4.24 km, 180 m and 91 min from km 2 to km 6.24 at 15 min per effort km', () => {
    const forecast = computePointForecast(
      profile,
      6240,
      getForecastOrigin(status, 2, status.nowMs),
    );

    expect(forecast).toMatchObject({
      distanceM: expect.closeTo(4240, 0),
      ascentM: expect.closeTo(180, 0),
      isEstimate: false,
    });
    expect(Math.round((forecast.etaMs - status.nowMs) / 60_000)).toBe(91);
  });

  it('marks a point behind the hiker as passed', () => {
    expect(
      computePointForecast(profile, 1900, getForecastOrigin(status, 4, status.nowMs)).isPassed,
    ).toBe(true);
  });

  it('uses the estimate from the start before a session', () => {
    const forecast = computePointForecast(profile, 2000, getForecastOrigin(null, 2, 0));

    expect(forecast).toMatchObject({ durationS: expect.closeTo(3600, 0), isEstimate: true });
  });
});
