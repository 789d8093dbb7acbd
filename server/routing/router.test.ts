import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createWay, type TestPoint } from '../testing/testGraph';
import {
  EAST,
  LONG_DETOUR,
  planTestRoute,
  SHORT_DETOUR,
  visitsPoint,
  WEST,
} from '../testing/testRoutes';

const STRAIGHT_TRAIL = createWay({}, WEST, EAST);

describe('path choice', () => {
  it('prefers a slightly longer trail to a road', async () => {
    const ways = [
      createWay({ highway: 'residential' }, WEST, EAST),
      createWay({}, WEST, SHORT_DETOUR, EAST),
    ];
    const reply = await planTestRoute(ways, [WEST, EAST]);
    assert.equal(visitsPoint(reply, SHORT_DETOUR), true);
  });

  it('goes around a hill when that is faster', async () => {
    const ways = [
      createWay({}, WEST, [500, 0, 1200], EAST),
      createWay({}, WEST, LONG_DETOUR, EAST),
    ];
    const reply = await planTestRoute(ways, [WEST, EAST]);
    assert.equal(reply.ascentM, 0);
  });

  it('avoids T4 when an easier trail is less than twice as long', async () => {
    const ways = [
      createWay({ sac_scale: 'alpine_hiking' }, WEST, EAST),
      createWay({}, WEST, LONG_DETOUR, EAST),
    ];
    const reply = await planTestRoute(ways, [WEST, EAST]);
    assert.equal(reply.difficulty.alpineM, 0);
  });

  it('takes T4 and reports its length when the alternative is ten times as long', async () => {
    const ways = [
      createWay({ sac_scale: 'alpine_hiking' }, WEST, EAST),
      createWay({}, WEST, [500, 5000], EAST),
    ];
    const reply = await planTestRoute(ways, [WEST, EAST]);
    assert.ok(Math.abs(reply.difficulty.alpineM - 1000) <= 1);
  });

  it('does not walk against a one-way restriction', async () => {
    const ways = [
      createWay({ 'oneway:foot': 'yes' }, EAST, WEST),
      createWay({}, WEST, LONG_DETOUR, EAST),
    ];
    const reply = await planTestRoute(ways, [WEST, EAST]);
    assert.equal(visitsPoint(reply, LONG_DETOUR), true);
  });

  it('names the leg that one-way restrictions make impossible', async () => {
    const plan = planTestRoute([createWay({ 'oneway:foot': 'yes' }, EAST, WEST)], [WEST, EAST]);
    await assert.rejects(plan, /Only one-way trails link waypoint 1 to waypoint 2/);
  });
});

describe('snapping', () => {
  it('starts and ends in the middle of an edge', async () => {
    const reply = await planTestRoute(
      [STRAIGHT_TRAIL],
      [
        [700, 40],
        [200, -40],
      ],
    );
    assert.equal(Math.round(reply.distanceM), 500);
  });

  it('skips a nearer trail that does not connect to the other waypoints', async () => {
    const isolatedTrail = createWay({}, [0, 100], [50, 100]);
    const reply = await planTestRoute([STRAIGHT_TRAIL, isolatedTrail], [[0, 95], EAST]);
    assert.equal(visitsPoint(reply, WEST), true);
  });

  it('ends on the easy trail when a summit lies a few metres along an alpine ridge', async () => {
    const ridge = createWay({ sac_scale: 'alpine_hiking' }, EAST, [2000, 0]);
    const reply = await planTestRoute([STRAIGHT_TRAIL, ridge], [WEST, [1003, 0]]);
    assert.equal(reply.difficulty.alpineM, 0);
  });

  it('does not snap to a tunnel below the waypoint', async () => {
    const ways = [
      createWay({ tunnel: 'yes' }, WEST, EAST),
      createWay({}, WEST, SHORT_DETOUR, EAST),
    ];
    const reply = await planTestRoute(ways, [WEST, [500, 0]]);
    assert.equal(visitsPoint(reply, [500, 0]), false);
  });

  it('names the waypoint that has no trail within 500 m', async () => {
    const plan = planTestRoute([STRAIGHT_TRAIL], [WEST, [500, 510], EAST]);
    await assert.rejects(plan, /Waypoint 2 has no trail within 500 m/);
  });

  it('names the waypoint that is outside the imported regions', async () => {
    const plan = planTestRoute([STRAIGHT_TRAIL], [WEST, EAST, [0, 900_000]]);
    await assert.rejects(plan, /Waypoint 3 is outside the area/);
  });

  it('names the waypoint that is disconnected from the others', async () => {
    const ways = [STRAIGHT_TRAIL, createWay({}, [0, 3000], [100, 3000])];
    await assert.rejects(
      planTestRoute(ways, [[0, 3000], WEST, EAST]),
      /No trail connects waypoint 1 /,
    );
  });

  it('rejects waypoints that all snap to one position', async () => {
    await assert.rejects(planTestRoute([STRAIGHT_TRAIL], [WEST, [-50, 0]]), /same spot/);
  });
});

describe('via ferratas', () => {
  const viaFerrata = createWay({ highway: 'via_ferrata' }, WEST, EAST);
  const veryLongTrail = createWay({}, WEST, [500, 9000], EAST);

  it('takes none for waypoints at its ends, however long the trail is', async () => {
    const reply = await planTestRoute([viaFerrata, veryLongTrail], [[2, 0], EAST]);
    assert.equal(reply.difficulty.viaFerrataM, 0);
  });

  it('takes one that has a waypoint on it', async () => {
    const reply = await planTestRoute([viaFerrata, veryLongTrail], [WEST, [500, 10], EAST]);
    assert.ok(Math.abs(reply.difficulty.viaFerrataM - 1000) <= 1);
  });

  it('climbs on from a waypoint on one, and returns by the trail', async () => {
    const top: TestPoint = [200, 0, 1300];
    const ways = [
      createWay({ highway: 'via_ferrata' }, WEST, top),
      createWay({}, top, LONG_DETOUR, WEST),
    ];
    const reply = await planTestRoute(ways, [WEST, [100, 0]], { roundTrip: true });
    assert.equal(visitsPoint(reply, top), true);
  });

  const bridgedWays = [createWay({}, [-1000, 0], WEST), viaFerrata, createWay({}, EAST, [2000, 0])];

  it('finds no route when only a via ferrata without a waypoint connects the trails', async () => {
    await assert.rejects(
      planTestRoute(bridgedWays, [
        [-1000, 0],
        [2000, 0],
      ]),
      /No trail connects/,
    );
  });

  it('connects two trails through a via ferrata that has a waypoint on it', async () => {
    const reply = await planTestRoute(bridgedWays, [
      [-1000, 0],
      [500, 0],
      [2000, 0],
    ]);
    assert.equal(Math.round(reply.distanceM), 3000);
  });
});

describe('reply', () => {
  it('rounds three equal surfaces to percentages that sum to 100', async () => {
    const ways = ['asphalt', 'gravel', 'ground'].map((surface, index) =>
      createWay({ surface }, [index * 100, 0], [index * 100 + 100, 0]),
    );
    const { surface } = await planTestRoute(ways, [WEST, [300, 0]]);
    assert.deepEqual(Object.values(surface).sort(), [0, 33, 33, 34]);
  });

  it('gives ascent and descent in the walking direction', async () => {
    const ways = [createWay({}, WEST, [500, 0, 1300], [1000, 0, 1200])];
    const { ascentM, descentM } = await planTestRoute(ways, [EAST, WEST]);
    assert.deepEqual([ascentM, descentM], [100, 300]);
  });

  it('keeps a bridge level over a gorge', async () => {
    const ways = [createWay({ bridge: 'yes' }, WEST, [500, 0, 800], EAST)];
    const reply = await planTestRoute(ways, [WEST, EAST]);
    assert.deepEqual(
      reply.geometry.map((point) => point[2]),
      [1000, 1000, 1000],
    );
  });

  it('gives a tunnel of several ways an even grade between its portals', async () => {
    const eastPortal: TestPoint = [1000, 0, 1100];
    const ways = [
      createWay({}, [-100, 0], WEST),
      createWay({ tunnel: 'yes' }, WEST, [200, 0, 1500]),
      createWay({ tunnel: 'yes' }, [200, 0, 1500], [700, 0, 1900], eastPortal),
      createWay({}, eastPortal, [1100, 0, 1100]),
    ];
    const reply = await planTestRoute(ways, [
      [-100, 0],
      [1100, 0],
    ]);
    assert.deepEqual(
      reply.geometry.map((point) => point[2]),
      [1000, 1000, 1020, 1070, 1100, 1100],
    );
  });
});

describe('distance limits', () => {
  const longTrail = createWay({}, WEST, [0, 90_000], [0, 110_000]);

  it('names the waypoints of a leg above 100 km', async () => {
    const plan = planTestRoute([longTrail], [WEST, [0, 90_000], [0, 110_000]], { roundTrip: true });
    await assert.rejects(plan, /Waypoints 3 and 1 are more than 100 km apart/);
  });

  it('rejects a route above 500 km', async () => {
    const waypoints = Array.from({ length: 7 }, (_, index): TestPoint => [0, (index % 2) * 90_000]);
    await assert.rejects(planTestRoute([longTrail], waypoints), /longer than 500 km/);
  });
});
