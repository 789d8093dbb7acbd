import { tileToBBOX } from '@mapbox/tilebelt';
import { sum } from 'd3-array';

import type { Bbox } from '../models/geo';
import { countTiles, countTilesByAncestor, getTileRange } from './tileRange';

describe('getTileRange', () => {
  it('spans every tile for the whole world', () => {
    expect(getTileRange([-180, -90, 180, 90], 3)).toEqual({ minX: 0, minY: 0, maxX: 7, maxY: 7 });
  });

  it('excludes the column that only touches the east edge', () => {
    const [west, south, east, north] = tileToBBOX([516, 378, 10]);
    const bbox: Bbox = [west, south + 0.01, east, north - 0.01];

    expect(getTileRange(bbox, 10)).toEqual({ minX: 516, minY: 378, maxX: 516, maxY: 378 });
  });

  it('has four tiles around the point 0, 0', () => {
    expect(countTiles(getTileRange([-0.001, -0.001, 0.001, 0.001], 14))).toBe(4);
  });
});

describe('countTilesByAncestor', () => {
  it('splits a range at the edges of the ancestors', () => {
    const counts = countTilesByAncestor({ minX: 3, minY: 0, maxX: 5, maxY: 1 }, 2);

    expect(Object.fromEntries(counts)).toEqual({ '0/0': 2, '1/0': 4 });
  });

  it('counts no tile in an empty range', () => {
    expect(sum(countTilesByAncestor({ minX: 3, minY: 0, maxX: 2, maxY: 1 }, 2).values())).toBe(0);
  });
});
