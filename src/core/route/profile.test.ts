import type { RouteShape } from '@core/models/route';
import { computeEstimateS } from '@core/pace/estimate';
import { createShape, createStraightShape } from '@test/hikes/syntheticRoutes';

import { computeGeometryStats, getRouteProfile, measureSection } from './profile';
import { reverseShape } from './reversal';
import { getPositionAt, sampleElevations, sliceLines } from './sampling';

/** Segments of 1 km and 500 m, 5 km apart. */
function createGappedShape(): RouteShape {
  const first = createShape([
    [0, 0],
    [0, 1000],
  ]).geometry;
  const second = createShape([
    [0, 6000],
    [0, 6500],
  ]).geometry;
  return { geometry: [...first, ...second], segmentStartIndices: [0, first.length] };
}

const ANTIMERIDIAN_SHAPE: RouteShape = {
  geometry: [
    [0, 179.995],
    [0, -179.995],
  ],
  segmentStartIndices: [0],
};

describe('computeGeometryStats', () => {
  it('interpolates a missing elevation', () => {
    const geometry: RouteShape['geometry'] = [
      [46, 8, 1000],
      [46.001, 8],
      [46.002, 8, 1050],
    ];

    expect(computeGeometryStats({ geometry, segmentStartIndices: [0] })).toMatchObject({
      ascentM: 50,
      descentM: 0,
    });
  });

  it('does not climb from zero when the first elevation is missing', () => {
    const geometry: RouteShape['geometry'] = [
      [46, 8],
      [46.001, 8, 1000],
      [46.002, 8],
    ];

    expect(computeGeometryStats({ geometry, segmentStartIndices: [0] })).toMatchObject({
      ascentM: 0,
      descentM: 0,
    });
  });

  it('returns an unknown ascent when no point has an elevation', () => {
    expect(computeGeometryStats(createGappedShape())).toMatchObject({
      ascentM: null,
      descentM: null,
    });
  });

  it('separates a gap from the distance', () => {
    expect(computeGeometryStats(createGappedShape())).toMatchObject({
      distanceM: expect.closeTo(1500, -1),
      gapM: expect.closeTo(5000, -1),
    });
  });

  it('takes the short way across the antimeridian', () => {
    expect(computeGeometryStats(ANTIMERIDIAN_SHAPE).distanceM).toBeCloseTo(1113, 0);
  });

  it('returns zeros for a single point', () => {
    expect(computeGeometryStats(createShape([[0, 0, 1000]]))).toEqual({
      distanceM: 0,
      gapM: 0,
      ascentM: 0,
      descentM: 0,
    });
  });
});

describe('measureSection', () => {
  it('swaps ascent and descent against the direction of the route', () => {
    const profile = getRouteProfile(createStraightShape(2000, 200));

    expect(measureSection(profile, 1500, 500)).toMatchObject({
      distanceM: expect.closeTo(1000),
      ascentM: 0,
      descentM: expect.closeTo(100, 1),
    });
  });
});

describe('computeEstimateS', () => {
  const computeMinutes = (shape: RouteShape) =>
    Math.round(computeEstimateS(computeGeometryStats(shape), 4) / 60);

  it('gives 33 min for 420 m that rise from 2,346 m to 2,523 m', () => {
    expect(
      computeMinutes(
        createShape([
          [0, 0, 2346],
          [0, 420, 2523],
        ]),
      ),
    ).toBe(33);
  });

  it('adds an hour for 800 m of descent', () => {
    expect(computeMinutes(createStraightShape(4000, -800))).toBe(120);
  });

  it('counts the straight line of a gap', () => {
    expect(computeEstimateS(computeGeometryStats(createGappedShape()), 6.5)).toBeCloseTo(3600, -1);
  });
});

describe('sampling', () => {
  it('samples elevations evenly from start to end', () => {
    const samples = sampleElevations(getRouteProfile(createStraightShape(1000, 100)), 3);

    expect(samples.map(({ elevationM }) => Math.round(elevationM))).toEqual([1000, 1050, 1100]);
  });

  it('interpolates a position across the antimeridian', () => {
    const profile = getRouteProfile(ANTIMERIDIAN_SHAPE);

    expect(getPositionAt(profile, profile.lengthM * 0.75).lon).toBeCloseTo(-179.9975, 5);
  });

  it('slices no line across a gap', () => {
    const lines = sliceLines(getRouteProfile(createGappedShape()), 800, 6100);

    const lengthsM = lines.map(
      (geometry) => computeGeometryStats({ geometry, segmentStartIndices: [0] }).distanceM,
    );
    expect(lengthsM).toEqual([expect.closeTo(200, -1), expect.closeTo(100, -1)]);
  });
});

describe('reverseShape', () => {
  it('keeps a gap between the same points', () => {
    expect(computeGeometryStats(reverseShape(createGappedShape())).gapM).toBeCloseTo(5000, -1);
  });
});
