import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { pointToTile, pointToTileFraction } from '@mapbox/tilebelt';
import { VectorTile } from '@mapbox/vector-tile';
import type { Feature } from 'geojson';
import Pbf from 'pbf';
import sharp from 'sharp';

import type { TileLayerName } from '@core/map/style/tileSchema';
import type { LatLon } from '@core/models/geo';

/** Decodes one layer of the topo tile that contains `position`. */
export async function readTileFeatures(
  releaseDirectory: string,
  layerName: TileLayerName,
  { lat, lon }: LatLon,
  zoom = 14,
): Promise<Feature[]> {
  const [x, y] = pointToTile(lon, lat, zoom);
  const bytes = await readFile(path.join(releaseDirectory, `tiles/topo/${zoom}/${x}/${y}`));
  const layer = new VectorTile(new Pbf(gunzipSync(bytes))).layers[layerName];
  return layer
    ? Array.from({ length: layer.length }, (_, index) => layer.feature(index).toGeoJSON(x, y, zoom))
    : [];
}

/** Names the strongest channel of the imagery at `position`, which survives lossy compression. */
export async function readImageryColor(
  tileDirectory: string,
  { lat, lon }: LatLon,
  zoom = 14,
): Promise<string | undefined> {
  const [x, y] = pointToTileFraction(lon, lat, zoom);
  const tilePath = path.join(tileDirectory, `${zoom}/${Math.floor(x)}/${Math.floor(y)}`);
  const image = sharp(await readFile(tilePath));
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const index = Math.floor((y % 1) * info.height) * info.width + Math.floor((x % 1) * info.width);
  const channels = [...data.subarray(index * 4, index * 4 + 3)];
  const isTransparent = data[index * 4 + 3] === 0;
  return isTransparent
    ? 'transparent'
    : ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
}
