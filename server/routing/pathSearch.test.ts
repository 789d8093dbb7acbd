import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { range, sum } from 'd3-array';
import fc from 'fast-check';

import { RequestError } from '../requestError';
import { createRouteOracle } from '../testing/routeOracle';
import { buildTestGraph, createWay, toPosition, type TestPoint } from '../testing/testGraph';
import type { OsmTags } from './classifyWay';
import { Router } from './router';
import { snapWaypoints } from './snapWaypoints';

const GRID_SIZE = 5;
const GRID_SPACING_M = 200;

const tagsArbitrary = fc.constantFrom<OsmTags>(
  {},
  { highway: 'secondary' },
  { sac_scale: 'alpine_hiking' },
  { 'oneway:foot': 'yes' },
  { bridge: 'yes' },
  { highway: 'via_ferrata' },
);
const gridPointArbitrary = fc
  .tuple(fc.nat(GRID_SIZE), fc.nat(GRID_SIZE))
  .map(([x, y]): TestPoint => [
    x * GRID_SPACING_M,
    y * GRID_SPACING_M,
    1000 + ((x * 37 + y * 91) % 120),
  ]);
const wayArbitrary = fc
  .tuple(tagsArbitrary, fc.array(gridPointArbitrary, { minLength: 2, maxLength: 6 }))
  .map(([tags, points]) => createWay(tags, ...points));
const waypointArbitrary = fc.oneof(
  gridPointArbitrary,
  fc.tuple(fc.nat(GRID_SIZE * GRID_SPACING_M), fc.nat(GRID_SIZE * GRID_SPACING_M)),
);

describe('path search', () => {
  it('finds the same cost as ngraph.path on random networks', async () => {
    const property = fc.asyncProperty(
      fc.array(wayArbitrary, { minLength: 10, maxLength: 25 }),
      fc.tuple(waypointArbitrary, waypointArbitrary),
      async (ways, points) => {
        const graph = await buildTestGraph(ways);
        const waypoints = points.map(toPosition);
        const legs = await new Router(graph)
          .findLegPaths({ waypoints, roundTrip: false })
          .catch((error: unknown) =>
            error instanceof RequestError ? error : Promise.reject(error),
          );
        // Only waypoints that snap have an oracle cost.
        fc.pre(!(legs instanceof RequestError) || legs.message.includes('one-way'));

        const cost = legs instanceof RequestError ? Infinity : sum(legs, (leg) => leg.cost);
        const expected = createRouteOracle(graph)(snapWaypoints(graph, waypoints));
        assert.ok(cost === expected || Math.abs(cost - expected) < 1e-6, `${cost} != ${expected}`);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  describe('on a trail of 40,000 edges', () => {
    const ways = range(40_000).map((index) => createWay({}, [0, index * 2], [0, index * 2 + 2]));
    let router: Router;
    before(async () => {
      router = new Router(await buildTestGraph(ways));
    });
    const createRequest = (northM: number) => ({
      waypoints: [toPosition([0, 0]), toPosition([0, northM])],
      roundTrip: false,
    });

    it('finishes a short search that starts after a long one first', async () => {
      const first = await Promise.race([
        router.planRoute(createRequest(80_000)),
        router.planRoute(createRequest(100)),
      ]);
      assert.equal(Math.round(first.distanceM), 100);
    });

    it('stops a search when its signal aborts', async () => {
      const controller = new AbortController();
      const plan = router.planRoute(createRequest(80_000), controller.signal);
      await router.planRoute(createRequest(100));
      controller.abort();
      await assert.rejects(plan, { name: 'AbortError' });
    });
  });
});
