import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it, type TestContext } from 'node:test';

import proj4 from 'proj4';

import type { LatLon } from '@core/models/geo';
import { encodeTestRaster, type TestRaster } from '@test/import/geoTiff';
import { readImageryColor } from '@test/import/readTiles';
import { writeTemporaryFile } from '@test/import/temporaryFile';

import { withGeoRaster } from '../raster/geoRaster';
import { writeTilePyramid } from './writeTilePyramid';

/** At the edge of its UTM zone, where the grid is rotated most. */
const MARKER: LatLon = { lat: 46.505, lon: 11.94 };
/** About 25 m. */
const OFFSET_DEG = 0.0003;

/** Tiles a green raster around `MARKER`, which is a red square about 30 m wide. */
async function writeMarkerTiles(
  context: TestContext,
  epsgCode: number,
  overrides: Partial<TestRaster> = {},
): Promise<string> {
  const [markerX, markerY] = proj4(`EPSG:${epsgCode}`, [MARKER.lon, MARKER.lat]) as [
    number,
    number,
  ];
  const unitsPerMeter = epsgCode === 4326 ? 1e-5 : 1;
  const radius = 500 * unitsPerMeter;
  const content = encodeTestRaster({
    epsgCode,
    bbox: [markerX - radius, markerY - radius, markerX + radius, markerY + radius],
    size: 200,
    arrayType: Uint8Array,
    getSamples: (x, y) =>
      Math.max(Math.abs(x - markerX), Math.abs(y - markerY)) < 15 * unitsPerMeter
        ? [255, 0, 0]
        : [0, 255, 0],
    ...overrides,
  });
  const imageryPath = await writeTemporaryFile(context, 'imagery.tif', content);
  const tileDirectory = path.join(path.dirname(imageryPath), 'tiles');
  await withGeoRaster(imageryPath, (image, georeference) =>
    writeTilePyramid(image, georeference, georeference.bbox, tileDirectory),
  );
  return tileDirectory;
}

describe('writeTilePyramid', () => {
  for (const epsgCode of [4326, 3857, 32_632]) {
    it(`keeps a feature of an EPSG:${epsgCode} raster at its position`, async (context) => {
      const tileDirectory = await writeMarkerTiles(context, epsgCode);
      const { lat, lon } = MARKER;
      const positions = [MARKER, { lat: lat + OFFSET_DEG, lon }, { lat, lon: lon - OFFSET_DEG }];
      for (const zoom of [14, 13]) {
        const colors = positions.map((position) => readImageryColor(tileDirectory, position, zoom));
        assert.deepEqual(await Promise.all(colors), ['red', 'green', 'green']);
      }
    });
  }

  it('makes pixels of the no-data value transparent', async (context) => {
    const overrides = { noDataValue: 0, getSamples: () => [0, 0, 0] };
    const tileDirectory = await writeMarkerTiles(context, 4326, overrides);
    assert.equal(await readImageryColor(tileDirectory, MARKER), 'transparent');
  });
});
