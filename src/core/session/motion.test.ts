import { SimulatedSession } from '@test/hikes/SimulatedSession';
import { createStraightShape, createSwitchbackShape } from '@test/hikes/syntheticRoutes';

const ROUTE = createStraightShape(9000);

describe('stops', () => {
  describe.each([
    { speedKmh: 1.5, intervalS: 1 },
    { speedKmh: 3, intervalS: 5 },
    { speedKmh: 4, intervalS: 1 },
    { speedKmh: 6, intervalS: 10 },
    { speedKmh: 4, intervalS: 30 },
  ])('after $speedKmh km/h with a fix every $intervalS s', ({ speedKmh, intervalS }) => {
    const walk = () => new SimulatedSession(ROUTE, { intervalS }).walk(speedKmh, 600);

    it('is still active after 2 minutes of standing', () => {
      expect(walk().stand(120).getStatus().state).toBe('active');
    });

    it('is paused after 3 minutes of standing', () => {
      expect(walk().stand(180).getStatus().state).toBe('paused');
    });
  });

  it('pauses while the hiker moves at 0.4 km/h', () => {
    const hike = new SimulatedSession(ROUTE).walk(4, 600).walk(0.4, 300);

    expect(hike.getStatus().state).toBe('paused');
  });

  it('counts all of a climb at 0.7 km/h as moving', () => {
    expect(new SimulatedSession(ROUTE).walk(0.7, 1800).getStatus().movingTimeS).toBeCloseTo(1800);
  });

  it('counts all of a walk through hairpin bends as moving', () => {
    const hike = new SimulatedSession(createSwitchbackShape(6, 200, 8), { route: null }).walk(
      3,
      1200,
    );

    expect(hike.getStatus().movingTimeS).toBeCloseTo(1200);
  });

  it('freezes the ETA during a stop', () => {
    const hike = new SimulatedSession(ROUTE, { scatterM: 4 }).walk(4, 900).stand(180);
    const { etaMs } = hike.getRouteStatus();

    hike.stand(1800);

    expect(hike.getRouteStatus()).toMatchObject({ etaMs, etaKind: 'stopped' });
  });

  it('delays the ETA by the length of the stop when the hiker moves again', () => {
    const hike = new SimulatedSession(ROUTE).walk(4, 900);
    const { etaMs } = hike.getRouteStatus();

    hike.stand(1800).walk(4, 30);

    const route = hike.getRouteStatus();
    expect(route.etaKind).toBe('live');
    expect((route.etaMs - etaMs) / 60_000).toBeCloseTo(30, 0);
  });

  it('does not pause again in the minutes after a long stop', () => {
    const hike = new SimulatedSession(ROUTE).walk(4, 900).stand(3600).walk(4, 30);

    const states = Array.from({ length: 60 }, () => hike.walk(4, 5).getStatus().state);

    expect(states).not.toContain('paused');
  });

  it('ends a stop on an inaccurate fix that is clearly elsewhere', () => {
    const hike = new SimulatedSession(ROUTE).walk(4, 900).stand(300);
    hike.hiker.options.accuracyM = 50;

    expect(hike.walk(4, 90).getStatus().state).toBe('active');
  });

  describe('10 minutes of fixes scattered within 5 m', () => {
    const hike = new SimulatedSession(ROUTE, { intervalS: 1 }).walk(4, 1200);
    const before = hike.getStatus();
    hike.hiker.options.scatterM = 5;
    const after3Min = hike.stand(180).getStatus();
    const after10Min = hike.stand(420).getStatus();

    it('pause the session within 3 minutes, and keep it paused', () => {
      expect([after3Min.state, after10Min.state]).toEqual(['paused', 'paused']);
    });

    it('add less than 20 m', () => {
      expect(after10Min.walkedM - before.walkedM).toBeLessThan(20);
    });

    it('leave the pace unchanged', () => {
      expect(after10Min.speedKmh).toBeCloseTo(before.speedKmh!, 2);
    });
  });
});

describe('missing fixes', () => {
  it('shows the age of the last fix, and no stop, after 5 minutes', () => {
    const hike = new SimulatedSession(ROUTE).walk(4, 900).wait(300);

    expect(hike.getStatus()).toMatchObject({
      state: 'active',
      gps: { kind: 'lost', ageS: 300 },
      route: { etaKind: 'live' },
    });
  });

  it.each([1, 5, 30])(
    'gives 31 min of moving in 36 min for a 5 min stop without fixes, at a fix every %i s',
    (intervalS) => {
      const hike = new SimulatedSession(ROUTE, { intervalS }).walk(4, 1800).wait(300).walk(4, 60);

      expect(hike.getStatus()).toMatchObject({
        movingTimeS: expect.closeTo(31 * 60, -1),
        elapsedS: 36 * 60,
        state: 'active',
      });
    },
  );

  it('does not count all of a gap that held a 40 min break and 400 m of walking', () => {
    const hike = new SimulatedSession(ROUTE).walk(4, 1800).wait(2400);
    hike.hiker.walk(4, 360);

    expect(hike.walk(4, 5).getStatus().movingTimeS / 60).toBeCloseTo(41, 0);
  });

  it('learns a slow pace from fixes that are 5 minutes apart', () => {
    const hike = new SimulatedSession(ROUTE, { intervalS: 300 }).walk(1, 2400);

    expect(hike.getStatus().speedKmh).toBeCloseTo(1, 1);
  });

  it('counts a gap as moving when the hiker has covered ground', () => {
    const hike = new SimulatedSession(ROUTE).walk(4, 900);
    hike.hiker.walk(4, 600);

    expect(hike.walk(4, 60).getStatus()).toMatchObject({
      movingTimeS: 1560,
      speedKmh: expect.closeTo(4, 1),
    });
  });
});
