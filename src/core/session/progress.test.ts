import fc from 'fast-check';

import { getRouteProfile } from '@core/route/profile';
import { reverseShape } from '@core/route/reversal';
import { SimulatedSession } from '@test/hikes/SimulatedSession';
import {
  createLoopShape,
  createOutAndBackShape,
  createShape,
  createStraightShape,
  createSwitchbackShape,
  offsetPosition,
  type Corner,
} from '@test/hikes/syntheticRoutes';

import { applyLocationFix } from './applyLocationFix';

const getRemainingKm = (hike: SimulatedSession) => hike.getRouteStatus().remainingM / 1000;

describe('progress along the route', () => {
  it('begins a loop at its start when the first fix is nearer to its end', () => {
    const hike = new SimulatedSession(createShape([[6, 0]]), { route: createLoopShape(10_000, 8) });

    expect(getRemainingKm(hike)).toBeCloseTo(10, 1);
  });

  it('begins a loop at its start after an approach that is nearer to its end', () => {
    const approach = createShape([
      [400, -200],
      [0, -70],
      [0, 20],
    ]);

    const hike = new SimulatedSession(approach, { route: createLoopShape(10_000) }).walkPath(
      approach,
    );

    expect(getRemainingKm(hike)).toBeCloseTo(10, 1);
  });

  it('leaves a whole loop to walk at a car park that is nearer to its end', () => {
    const hike = new SimulatedSession(createShape([[300, -200]]), {
      route: createLoopShape(10_000),
    });

    expect(getRemainingKm(hike)).toBeCloseTo(10, 1);
  });

  it('joins an out-and-back on the way out', () => {
    const hike = new SimulatedSession(createOutAndBackShape(5000), { startAlongM: 2000 });

    expect(getRemainingKm(hike)).toBeCloseTo(8, 1);
  });

  it('moves to the way back when the hiker turns before the far end of an out-and-back', () => {
    const hike = new SimulatedSession(createOutAndBackShape(5000)).walkTo(3000).walkTo(2600);

    expect(getRemainingKm(hike)).toBeCloseTo(2.6, 1);
  });

  it('stays on the way out when the hiker walks back 100 m', () => {
    const hike = new SimulatedSession(createOutAndBackShape(5000)).walkTo(3000).walkTo(2900);

    expect(getRemainingKm(hike)).toBeCloseTo(7.1, 1);
  });

  it('rejoins a loop further on', () => {
    const hike = new SimulatedSession(createLoopShape(10_000)).walkTo(2000);

    hike.walkPath(
      createShape([
        [0, 2000],
        [-200, 2250],
        [0, 2500],
      ]),
    );

    expect(hike.getRouteStatus()).toMatchObject({
      remainingM: expect.closeTo(7500, -2),
      isOffRoute: false,
    });
  });

  it('measures from the nearest point of the route beyond 50 m', () => {
    const hike = new SimulatedSession(createShape([[60, 1000]]), {
      route: createStraightShape(3000),
    });

    expect(hike.getRouteStatus()).toMatchObject({
      remainingM: expect.closeTo(2000, -1),
      isOffRoute: true,
    });
  });

  it('is on the route at 45 m', () => {
    const hike = new SimulatedSession(createShape([[45, 1000]]), {
      route: createStraightShape(3000),
    });

    expect(hike.getRouteStatus().isOffRoute).toBe(false);
  });

  it.each([20, 100, 170, 190])(
    'moves by less than 30 m when a fix at %i m lands towards the next switchback',
    (alongM) => {
      const hike = new SimulatedSession(createSwitchbackShape(6, 200, 15), { intervalS: 1 }).walkTo(
        alongM,
      );

      hike.wait(1).applyFixes([{ ...hike.hiker.createFix(), ...offsetPosition(alongM, 10) }]);

      expect(Math.abs(hike.getRouteStatus().progressM - alongM)).toBeLessThan(30);
    },
  );

  it('finds the right leg again after a hiker cuts across switchbacks', () => {
    const shortcut = createShape([
      [0, 0],
      [100, 0],
      [100, 120],
      [200, 120],
      [200, 135],
      [50, 135],
    ]);

    const hike = new SimulatedSession(shortcut, {
      route: createSwitchbackShape(10, 200, 15),
    }).walkPath(shortcut);

    expect(hike.getRouteStatus().remainingM).toBeCloseTo(50, -1);
  });

  it('follows fixes that are too inaccurate to record', () => {
    const hike = new SimulatedSession(createStraightShape(3000), { accuracyM: 60 }).walkTo(1000);

    expect(getRemainingKm(hike)).toBeCloseTo(2, 1);
  });
});

describe('progress on generated routes', () => {
  // Corners on a coarse grid make routes that cross themselves, repeat legs and double back.
  const gridCoordinate = fc.integer({ min: 0, max: 3 }).map((index) => index * 150);
  const shapeArbitrary = fc
    .array(fc.tuple(gridCoordinate, gridCoordinate), { minLength: 3, maxLength: 7 })
    .map((corners: Corner[]) => createShape(corners));

  it('stays near the true position under GPS noise', () => {
    const property = fc.property(
      shapeArbitrary,
      fc.nat(),
      fc.constantFrom(2, 5, 20),
      (shape, seed, intervalS) => {
        const hike = new SimulatedSession(shape, { scatterM: 8, seed, intervalS });
        let worstErrorM = 0;
        while (hike.hiker.alongM < getRouteProfile(shape).lengthM) {
          hike.walk(4, intervalS);
          worstErrorM = Math.max(
            worstErrorM,
            Math.abs(hike.session.progress.alongM - hike.hiker.alongM),
          );
        }
        // Where the route doubles back, the first two fixes after the turn also fit the way there.
        expect(worstErrorM).toBeLessThan(50 + 4 * (4 / 3.6) * intervalS);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('stays within the route for any sequence of positions', () => {
    const coordinate = fc.integer({ min: -2000, max: 2000 });
    const property = fc.property(
      shapeArbitrary,
      fc.array(fc.tuple(coordinate, coordinate)),
      (shape, offsets) => {
        const hike = new SimulatedSession(shape);
        for (const [eastM, northM] of offsets) {
          const fix = { ...hike.wait(30).hiker.createFix(), ...offsetPosition(eastM, northM) };
          hike.update((session) => applyLocationFix(session, fix));
        }
        const { progressFraction, remainingS } = hike.getRouteStatus();
        expect(progressFraction >= 0 && progressFraction <= 1 && remainingS >= 0).toBe(true);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('arrival', () => {
  it('arrives at the end of a loop', () => {
    const hike = new SimulatedSession(createLoopShape(2000)).walkTo(2000);

    expect(hike.getRouteStatus()).toMatchObject({ etaKind: 'arrived', remainingM: 0 });
  });

  it('stays arrived while the hiker walks on past the start of the loop', () => {
    const hike = new SimulatedSession(createLoopShape(2000)).walkTo(2000);

    hike.walkPath(createStraightShape(120));

    expect(hike.getRouteStatus().etaKind).toBe('arrived');
  });

  it('stays arrived on the way from a finished loop to a car park', () => {
    const hike = new SimulatedSession(createLoopShape(2000)).walkTo(2000);

    hike.walkPath(
      createShape([
        [0, 0],
        [-400, 400],
      ]),
    );

    expect(hike.getRouteStatus().etaKind).toBe('arrived');
  });

  it('does not arrive by walking the last 300 m of a loop to reach its start', () => {
    const hike = new SimulatedSession(createLoopShape(4000), { startAlongM: 3700 }).walkTo(4000);

    expect(hike.getRouteStatus()).toMatchObject({
      etaKind: 'estimate',
      remainingM: expect.closeTo(4000, -2),
    });
  });

  it('does not arrive by starting at the end', () => {
    const hike = new SimulatedSession(createStraightShape(2000), { startAlongM: 2000 });

    expect(hike.getRouteStatus().etaKind).toBe('estimate');
  });
});

describe('walking backwards', () => {
  it.each([
    ['line', createStraightShape(4000)],
    ['loop', createLoopShape(4000)],
  ])('is detected after 300 m on a %s', (_name, route) => {
    const hike = new SimulatedSession(reverseShape(route), { route }).walkTo(300);

    expect(hike.getRouteStatus().isWalkingBackwards).toBe(true);
  });

  it('is detected when fixes are two minutes apart', () => {
    const route = createStraightShape(4000);

    const hike = new SimulatedSession(reverseShape(route), { route, intervalS: 120 }).walkTo(400);

    expect(hike.getRouteStatus().isWalkingBackwards).toBe(true);
  });

  it('is not detected for 100 m', () => {
    const hike = new SimulatedSession(createStraightShape(4000)).walkTo(1000).walkTo(900);

    expect(hike.getRouteStatus().isWalkingBackwards).toBe(false);
  });

  it('ends when the hiker walks forwards again', () => {
    const hike = new SimulatedSession(createStraightShape(4000))
      .walkTo(1000)
      .walkTo(500)
      .walkTo(600);

    expect(hike.getRouteStatus().isWalkingBackwards).toBe(false);
  });
});
