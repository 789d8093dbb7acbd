import { measureSection } from '@core/route/profile';
import { reverseShape } from '@core/route/reversal';
import { SimulatedSession } from '@test/hikes/SimulatedSession';
import { createLoopShape, createOutAndBackShape, createShape } from '@test/hikes/syntheticRoutes';

import { canTurnBack, followWalkingDirection, turnBack, undoTurnBack } from './turnBack';

const CLIMB = createShape([
  [0, 0, 1000],
  [0, 3000, 1400],
  [0, 8000, 1500],
]);

function measureRemaining(hike: SimulatedSession) {
  const { profile, progressM } = hike.getRouteStatus();
  return measureSection(profile, progressM, profile.lengthM);
}

describe.each([
  ['with a route', CLIMB],
  ['without a route', null],
])('turning back at km 3 %s', (_name, route) => {
  const walkUp = () => new SimulatedSession(CLIMB, { route }).walkTo(3000, 3);

  it('leaves 3 km and 400 m of descent', () => {
    const { distanceM, ascentM, descentM } = measureRemaining(walkUp().update(turnBack));

    expect([distanceM / 1000, ascentM, descentM]).toEqual([
      expect.closeTo(3, 1),
      0,
      expect.closeTo(400, -1),
    ]);
  });

  it('keeps the measured pace', () => {
    const hike = walkUp();
    const { pace } = hike.getStatus();

    expect(hike.update(turnBack).getStatus().pace).toEqual(pace);
  });

  it('goes on recording, and arrives at the start', () => {
    const status = walkUp().update(turnBack).walkTo(0).getStatus();

    expect(status).toMatchObject({
      walkedM: expect.closeTo(6000, -2),
      route: { etaKind: 'arrived' },
    });
  });

  it('stays turned back when it is repeated', () => {
    expect(walkUp().update(turnBack).update(turnBack).getRouteStatus().remainingM).toBeCloseTo(
      3000,
      -2,
    );
  });

  it('restores the original route when it is undone', () => {
    const hike = walkUp();
    const { followedRoute } = hike.session;

    expect(hike.update(turnBack).walkTo(2800).update(undoTurnBack).session.followedRoute).toBe(
      followedRoute,
    );
  });
});

describe('turning back', () => {
  it('counts the distance walked back when it is undone', () => {
    const hike = new SimulatedSession(CLIMB)
      .walkTo(3000)
      .update(turnBack)
      .walkTo(2800)
      .update(undoTurnBack);

    expect(hike.getRouteStatus().remainingM).toBeCloseTo(5200, -1);
  });

  it('heads for the trailhead on an out-and-back', () => {
    const hike = new SimulatedSession(createOutAndBackShape(5000))
      .walkTo(1000)
      .update(turnBack)
      .walkTo(800);

    expect(hike.getRouteStatus().remainingM).toBeCloseTo(800, -1);
  });

  it('follows the rest of a loop that is being walked backwards', () => {
    const route = createLoopShape(4000);

    const hike = new SimulatedSession(reverseShape(route), { route })
      .walkTo(300)
      .update(turnBack)
      .walkTo(400);

    expect(hike.getRouteStatus()).toMatchObject({
      remainingM: expect.closeTo(3600, -1),
      isWalkingBackwards: false,
    });
  });

  it('follows the recorded track before the route is reached', () => {
    const approach = createShape([
      [0, -2000],
      [0, 0],
    ]);

    const hike = new SimulatedSession(approach, { route: CLIMB }).walkTo(1000).update(turnBack);

    expect(hike.getRouteStatus().remainingM).toBeCloseTo(1000, -2);
  });

  it('does not lead over the far end of a recorded track again', () => {
    const hike = new SimulatedSession(createOutAndBackShape(2000), { route: null })
      .walkTo(3500)
      .update(turnBack)
      .walkTo(3600);

    expect(hike.getRouteStatus().remainingM).toBeCloseTo(400, -2);
  });

  it('counts the frozen ETA from the turn during a long stop', () => {
    const hike = new SimulatedSession(CLIMB).walkTo(500).stand(3600).update(turnBack);

    const { etaMs, remainingS } = hike.getRouteStatus();
    expect(etaMs).toBe(hike.hiker.nowMs + remainingS * 1000);
  });

  it('does nothing with neither a route nor a track', () => {
    const { session } = new SimulatedSession(CLIMB, { route: null });

    expect(turnBack(session)).toBe(session);
  });
});

describe('followWalkingDirection', () => {
  const walkFromEnd = () =>
    new SimulatedSession(reverseShape(CLIMB), { route: CLIMB })
      .walkTo(400)
      .update(followWalkingDirection);

  it('reverses the route for a hiker who came from its end', () => {
    expect(walkFromEnd().getRouteStatus().remainingM).toBeCloseTo(7600, -1);
  });

  it('lets that hiker turn back later', () => {
    const hike = walkFromEnd().walkTo(1000).update(turnBack);

    expect(hike.getRouteStatus().remainingM).toBeCloseTo(1000, -1);
  });

  it('turns back a hiker who came from the start', () => {
    const hike = new SimulatedSession(CLIMB).walkTo(5000).walkTo(4600);

    expect(canTurnBack(hike.update(followWalkingDirection).session)).toBe(false);
  });
});
