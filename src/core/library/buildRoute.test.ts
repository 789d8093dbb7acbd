import { createLine } from '@test/routes/gpxText';
import { createFinishedSession, createPlan, createRoute } from '@test/routes/samples';

import { buildPlannedRoute, buildRecordedRoute, buildReversedRoute } from './buildRoute';

const NOW = '2027-09-12T08:00:00.000Z';
const IDENTITY = { id: 'new', createdAt: NOW, updatedAt: NOW };

describe('buildReversedRoute', () => {
  it('starts at the end and swaps ascent and descent', () => {
    const route = createRoute();
    const reversed = buildReversedRoute(route, IDENTITY);
    expect(reversed.geometry[0]).toEqual(route.geometry.at(-1));
    expect(reversed).toMatchObject({ id: 'new', ascentM: 0, descentM: 800 });
  });

  it('turns a recording into a plan without timestamps', () => {
    const route = buildRecordedRoute(createFinishedSession(), NOW);
    expect(buildReversedRoute(route, IDENTITY)).toMatchObject({
      kind: 'planned',
      timestamps: null,
    });
  });

  it.each([
    [false, ['Lake', 'Spring', 'Village']],
    [true, ['Village', 'Lake', 'Spring']],
  ])('orders the waypoints when roundTrip is %s', (roundTrip, expected) => {
    const route = buildPlannedRoute(createPlan({ roundTrip }), IDENTITY);
    const { waypoints } = buildReversedRoute(route, IDENTITY);
    expect(waypoints).toMatchObject(expected.map((label, order) => ({ label, order })));
  });

  it.each([
    ['Ridge', 'Ridge (reversed)'],
    ['Ridge (reversed)', 'Ridge'],
    ['x'.repeat(80), `${'x'.repeat(68)}… (reversed)`],
  ])('names the reverse of %j', (name, expected) => {
    expect(buildReversedRoute(createRoute({ name }), IDENTITY).name).toBe(expected);
  });
});

describe('thumbnail', () => {
  it('centres a line to the north and draws it upwards', () => {
    const geometry = createLine({ lengthM: 1000, pointCount: 50 });
    expect(createRoute({ geometry }).thumbnail).toEqual([
      [
        [50, 100],
        [50, 0],
      ],
    ]);
  });

  it('shortens degrees of longitude by the latitude', () => {
    const { thumbnail } = createRoute({
      geometry: [
        [60, 10],
        [60.01, 10.01],
      ],
    });
    expect(thumbnail).toEqual([
      [
        [25, 100],
        [75, 0],
      ],
    ]);
  });

  it('crosses the antimeridian by the short way', () => {
    const { thumbnail } = createRoute({
      geometry: [
        [0, 179.99],
        [0, -179.99],
      ],
    });
    expect(thumbnail).toEqual([
      [
        [0, 50],
        [100, 50],
      ],
    ]);
  });
});
