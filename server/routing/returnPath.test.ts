import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { RouteReply } from '@core/api/schemas';

import { createWay, type TestWay } from '../testing/testGraph';
import {
  EAST,
  LONG_DETOUR,
  planTestRoute,
  SHORT_DETOUR,
  visitsPoint,
  WEST,
} from '../testing/testRoutes';

function planRoundTrip(...otherWays: TestWay[]): Promise<RouteReply> {
  return planTestRoute([createWay({}, WEST, EAST), ...otherWays], [WEST, EAST], {
    roundTrip: true,
  });
}

describe('round trip', () => {
  it('ends at its first point', async () => {
    const { geometry } = await planRoundTrip();
    assert.deepEqual(geometry.at(-1), geometry[0]);
  });

  it('returns by another trail that takes 8% longer', async () => {
    const reply = await planRoundTrip(createWay({}, WEST, SHORT_DETOUR, EAST));
    assert.equal(visitsPoint(reply, SHORT_DETOUR), true);
  });

  it('returns the same way when the other trail takes more than 25% longer', async () => {
    const reply = await planRoundTrip(createWay({}, WEST, LONG_DETOUR, EAST));
    assert.equal(Math.round(reply.distanceM), 2000);
  });

  it('returns the same way when the other trail is harder', async () => {
    const reply = await planRoundTrip(
      createWay({ sac_scale: 'mountain_hiking' }, WEST, SHORT_DETOUR, EAST),
    );
    assert.equal(Math.round(reply.distanceM), 2000);
  });

  it('completes a circular trail that is a single edge', async () => {
    const circle = createWay({}, [500, -100], WEST, SHORT_DETOUR, EAST, [500, -100]);
    const reply = await planTestRoute([circle], [WEST, EAST], { roundTrip: true });
    assert.equal(visitsPoint(reply, SHORT_DETOUR), true);
  });
});
