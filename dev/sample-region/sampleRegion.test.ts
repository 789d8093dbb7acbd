import assert from 'node:assert/strict';
import { it } from 'node:test';

import { createRuler } from '@core/geo/distance';

import { CANNED_ROUTE } from '../stand-in-backend/replies';
import { buildOsmElements } from './buildOsmElements';
import { PLACES } from './places';
import { buildElevations } from './terrain';

const { nodes, ways } = buildOsmElements(buildElevations());
const walkableWays = ways.filter(({ tags }) => 'highway' in tags);

it('the sample route follows the ways of the region', () => {
  const ruler = createRuler(PLACES.larchford.lat);
  const wayNodeIds = new Set(walkableWays.flatMap(({ nodeIds }) => nodeIds));
  const wayNodes = nodes.filter(({ id }) => wayNodeIds.has(id));

  const strayPoints = CANNED_ROUTE.geometry.filter(([lat, lon]) =>
    wayNodes.every((node) => ruler.distance([lon, lat], [node.lon, node.lat]) > 15),
  );

  assert.equal(strayPoints.length, 0, 'run `npm run stand-in:record` after changing the region');
});

it('every way can be reached from every other', () => {
  const reachedIds = new Set(walkableWays[0]?.nodeIds);
  const isReached = ({ nodeIds }: { nodeIds: number[] }): boolean =>
    nodeIds.some((id) => reachedIds.has(id));

  for (let pass = 0; pass < walkableWays.length; pass += 1) {
    for (const { nodeIds } of walkableWays.filter(isReached)) {
      for (const id of nodeIds) reachedIds.add(id);
    }
  }

  assert.deepEqual(
    walkableWays.filter((way) => !isReached(way)),
    [],
  );
});
