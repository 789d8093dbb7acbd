import { min, range } from 'd3-array';
import fc from 'fast-check';

import { computeDistanceM } from '@core/geo/distance';
import { createOutAndBackShape, createShape, offsetPosition } from '@test/hikes/syntheticRoutes';

import { findPasses, findTappedAlongM } from './passes';
import { getRouteProfile } from './profile';
import { getPositionAt } from './sampling';

describe('findPasses', () => {
  it('finds the offset that an exhaustive search finds, on any route', () => {
    const coordinate = fc.integer({ min: -300, max: 300 });
    const corner = fc.tuple(coordinate, coordinate);
    const property = fc.property(
      fc.array(corner, { minLength: 1, maxLength: 6 }),
      corner,
      (corners, [eastM, northM]) => {
        const profile = getRouteProfile(createShape(corners));
        const position = offsetPosition(eastM * 3, northM * 3);

        const offsetM = min(findPasses(profile, position, 50), (pass) => pass.offsetM)!;

        const expectedM = min(range(0, profile.lengthM + 4, 4), (alongM) =>
          computeDistanceM(position, getPositionAt(profile, alongM)),
        )!;
        expect(Math.abs(offsetM - expectedM)).toBeLessThan(7);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('finds a pass on the other side of the antimeridian', () => {
    const profile = getRouteProfile({
      geometry: [
        [0, 179.995],
        [0, -179.995],
      ],
      segmentStartIndices: [0],
    });

    expect(findPasses(profile, { lat: 0, lon: -179.999 }, 50)).toEqual([
      { alongM: expect.closeTo(668, 0), offsetM: expect.closeTo(0) },
    ]);
  });
});

describe('findTappedAlongM', () => {
  const profile = getRouteProfile(createOutAndBackShape(5000));

  it('chooses the way out while that point is ahead', () => {
    expect(findTappedAlongM(profile, offsetPosition(10, 2000), 1000)).toBeCloseTo(2000, -1);
  });

  it('chooses the way back once the way out has passed that point', () => {
    expect(findTappedAlongM(profile, offsetPosition(10, 2000), 3000)).toBeCloseTo(8000, -1);
  });
});
