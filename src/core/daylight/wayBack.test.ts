import { SimulatedSession } from '@test/hikes/SimulatedSession';
import {
  createLoopShape,
  createOutAndBackShape,
  createShape,
  createStraightShape,
  createSwitchbackShape,
  TRAILHEAD,
} from '@test/hikes/syntheticRoutes';

import { computeDaylightPlan, type DaylightPlan } from './plan';

const ROUTE = createStraightShape(12_000);
/** Climbs 200 m over the 2 km to the start of `ROUTE`, and then follows it. */
const FROM_CAR_PARK = createShape([
  [0, -2000, 800],
  [0, 0, 1000],
  [0, 12_000, 1000],
]);
const AFTERNOON_MS = Date.parse('2027-09-12T12:00Z');

function getPlan(hike: SimulatedSession): DaylightPlan {
  return computeDaylightPlan(hike.session, hike.getStatus(), hike.huts, 60);
}

function getMinutesBack(hike: SimulatedSession): number {
  return (getPlan(hike).wayBack!.arrivalMs - hike.hiker.nowMs) / 60_000;
}

describe('the way back to a car park 2 km from the route', () => {
  const startAtCarPark = () =>
    new SimulatedSession(FROM_CAR_PARK, { route: ROUTE, intervalS: 15, startMs: AFTERNOON_MS });

  it('is the walk so far before the route is reached', () => {
    expect(getPlan(startAtCarPark().walkTo(1000)).wayBack!.distanceM).toBeCloseTo(1000, -2);
  });

  it('includes the approach and its descent from a point on the route', () => {
    expect(getPlan(startAtCarPark().walkTo(3000)).wayBack).toMatchObject({
      distanceM: expect.closeTo(2950, -2),
      descentM: expect.closeTo(190, -1),
    });
  });

  it('sets a latest turn that reaches the car park at the margin', () => {
    const hike = startAtCarPark().walkTo(3000);
    const { limit } = getPlan(hike).wayBack!;
    const turnAtMs = limit.kind === 'by' ? limit.atMs : NaN;

    // Every minute onwards on the flat route costs a minute back.
    const backAtMs = turnAtMs + (turnAtMs - hike.hiker.nowMs) + getMinutesBack(hike) * 60_000;
    expect((hike.getStatus().sun!.sunsetMs! - backAtMs) / 60_000).toBeCloseTo(60, -1);
  });

  it('leaves out the drive there', () => {
    const road = createShape([
      [0, -20_000],
      [0, -2000],
    ]);

    const hike = new SimulatedSession(road, { route: ROUTE }).walkPath(road, 60);

    expect(getMinutesBack(hike)).toBeLessThan(2);
  });

  it('does not call a hut at the start of the route "here"', () => {
    const hut = { ...TRAILHEAD, id: 'n1', label: 'Hut', kind: 'hut' as const, elevationM: null };

    const hike = new SimulatedSession(FROM_CAR_PARK, { route: ROUTE, huts: [hut] });

    expect(getPlan(hike).routeHut).toMatchObject({
      direction: 'ahead',
      durationS: expect.closeTo(30 * 60, -1),
    });
  });
});

describe('the way back along a route', () => {
  it('includes the return to the route from 1 km off it', () => {
    const detour = createShape([
      [0, 1000, 1000],
      [1000, 1000, 1000],
    ]);

    const hike = new SimulatedSession(ROUTE).walkTo(1000).walkPath(detour);

    expect(getMinutesBack(hike)).toBeCloseTo(34.5, 0);
  });

  it('is absent at the end of a loop', () => {
    expect(getPlan(new SimulatedSession(createLoopShape(2000)).walkTo(2000)).wayBack).toBeNull();
  });
});

describe('the way back along the recorded track', () => {
  it('omits the part that the hiker has already walked back', () => {
    const hike = new SimulatedSession(createOutAndBackShape(2000), { route: null }).walkTo(3500);

    expect(getPlan(hike).wayBack!.distanceM).toBeCloseTo(500, -2);
  });

  it('does not cut across switchbacks', () => {
    const path = createSwitchbackShape(10, 200, 15);

    const hike = new SimulatedSession(path, { route: null }).walkTo(1600);

    expect(getPlan(hike).wayBack!.distanceM).toBeCloseTo(hike.session.track.distanceM, -1);
  });
});
