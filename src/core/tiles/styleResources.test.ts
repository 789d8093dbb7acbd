import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { buildMapStyle } from '../map/style/buildMapStyle';
import {
  computeResourceKey,
  getPackZoomRange,
  listTileSources,
  listTileZooms,
} from './styleResources';

function buildRasterStyle(tileSize: number, maxzoom: number): StyleSpecification {
  const source = {
    type: 'raster' as const,
    tiles: ['https://maps.example/{z}'],
    tileSize,
    maxzoom,
  };
  return { version: 8, layers: [], sources: { imagery: source } };
}

describe('listTileZooms', () => {
  it.each([
    { tileSize: 512, maxzoom: 14, expected: [10, 11, 12, 13, 14] },
    { tileSize: 256, maxzoom: 18, expected: [11, 12, 13, 14, 15, 16, 17] },
  ])(
    'maps zooms 10 to 16 for tileSize $tileSize and maxzoom $maxzoom',
    ({ tileSize, maxzoom, expected }) => {
      const [source] = listTileSources(buildRasterStyle(tileSize, maxzoom));

      expect(listTileZooms(source!, { minZoom: 10, maxZoom: 16 })).toEqual(expected);
    },
  );
});

describe('getPackZoomRange', () => {
  it('lowers minZoom to the maxzoom of the source', () => {
    const range = getPackZoomRange(buildRasterStyle(512, 14), { minZoom: 15, maxZoom: 16 });

    expect(range).toEqual({ minZoom: 14, maxZoom: 16 });
  });
});

describe('computeResourceKey', () => {
  // A change of this key marks every area on every phone as outdated.
  it('is stable for the released style', () => {
    expect(
      computeResourceKey(buildMapStyle('satellite', 'https://maps.example')).split(' '),
    ).toEqual([
      'https://maps.example/tiles/satellite/{z}/{x}/{y}',
      'https://maps.example/tiles/topo/{z}/{x}/{y}',
      'https://maps.example/glyphs/{fontstack}/{range}.pbf',
      'https://maps.example/sprites/map',
      'duskline-bold',
    ]);
  });
});
