import path from 'node:path';

import { pointToTile, type Tile } from '@mapbox/tilebelt';

import { TILE_ZOOM_RANGES } from '@core/map/style/tileSchema';
import type { Bbox, MapStyleName } from '@core/models/geo';

/** Web Mercator's extent, less enough to keep the east and south edges inside the last tile. */
export const TILE_GRID_BBOX: Bbox = [-180, -85.05, 179.999999, 85.05];

function* listTilesAtZoom([west, south, east, north]: Bbox, zoom: number): Generator<Tile> {
  const [minX, minY] = pointToTile(west, north, zoom);
  const [maxX, maxY] = pointToTile(east, south, zoom);
  for (let x = minX; x <= maxX; x += 1) {
    for (let y = minY; y <= maxY; y += 1) {
      yield [x, y, zoom];
    }
  }
}

/** Lists, once each, the tiles of every zoom of `tileSet` that intersect any of `bboxes`. */
export function listTiles(tileSet: MapStyleName, bboxes: Bbox[]): Tile[] {
  const tilesByPath = new Map<string, Tile>();
  for (let zoom = TILE_ZOOM_RANGES[tileSet].min; zoom <= TILE_ZOOM_RANGES[tileSet].max; zoom += 1) {
    for (const bbox of bboxes) {
      for (const tile of listTilesAtZoom(bbox, zoom)) {
        tilesByPath.set(getTilePath('', tile), tile);
      }
    }
  }
  return [...tilesByPath.values()];
}

export function intersectsTile([west, south, east, north]: Bbox, [x, y, zoom]: Tile): boolean {
  const [minX, minY] = pointToTile(west, north, zoom);
  const [maxX, maxY] = pointToTile(east, south, zoom);
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

export function getTileSetDirectory(releaseDirectory: string, tileSet: MapStyleName): string {
  return path.join(releaseDirectory, 'tiles', tileSet);
}

export function getTilePath(tileSetDirectory: string, [x, y, zoom]: Tile): string {
  return path.join(tileSetDirectory, `${zoom}/${x}/${y}`);
}
