import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';

import sharp from 'sharp';

import { encodeTestRaster, type TestRaster } from '@test/import/geoTiff';
import { writeTemporaryFile } from '@test/import/temporaryFile';

import { readElevationModel, type ElevationModel } from './elevationModel';
import { traceContours } from './traceContours';

const getPlaneElevationM = (lon: number, lat: number): number =>
  1000 + (lon - 8) * 2000 + (lat - 46) * 5000;

async function readModel(
  context: TestContext,
  raster: Partial<TestRaster>,
): Promise<ElevationModel> {
  const content = encodeTestRaster({
    bbox: [8, 46, 8.1, 46.1],
    size: 20,
    arrayType: Float32Array,
    getSamples: (lon, lat) => [getPlaneElevationM(lon, lat)],
    ...raster,
  });
  return readElevationModel(await writeTemporaryFile(context, 'elevation.tif', content));
}

function assertNear(actual: number | null, expected: number, tolerance = 0.05): void {
  assert.ok(
    actual !== null && Math.abs(actual - expected) <= tolerance,
    `${actual} is not ${expected}`,
  );
}

function getSamplesWithVoid(voidValue: number): TestRaster['getSamples'] {
  return (lon, lat) => [
    Math.hypot(lon - 8.05, lat - 46.05) < 0.02 ? voidValue : getPlaneElevationM(lon, lat),
  ];
}

describe('readElevationModel', () => {
  it('interpolates between pixel centers', async (context) => {
    const model = await readModel(context, {});
    assertNear(model.sampleElevationM(8.0312, 46.0741), getPlaneElevationM(8.0312, 46.0741));
  });

  it('returns null outside the raster', async (context) => {
    const model = await readModel(context, {});
    assert.equal(model.sampleElevationM(8.11, 46.05), null);
  });

  it('fills a void of the declared no-data value', async (context) => {
    const model = await readModel(context, { noDataValue: 0, getSamples: getSamplesWithVoid(0) });
    assertNear(model.sampleElevationM(8.05, 46.05), getPlaneElevationM(8.05, 46.05));
  });

  for (const voidValue of [-32_768, NaN]) {
    it(`fills an undeclared void of ${voidValue}`, async (context) => {
      const model = await readModel(context, { getSamples: getSamplesWithVoid(voidValue) });
      assertNear(model.sampleElevationM(8.05, 46.05), getPlaneElevationM(8.05, 46.05));
    });
  }

  it('does not extrapolate into the void margin of a clipped raster', async (context) => {
    const model = await readModel(context, { getSamples: (lon) => [lon > 8.07 ? NaN : 1500] });
    assert.equal(model.sampleElevationM(8.09, 46.05), null);
  });

  it('reads a raster in ETRS89 UTM coordinates', async (context) => {
    const model = await readModel(context, {
      epsgCode: 25_832,
      bbox: [499_000, 5_093_000, 501_000, 5_095_000],
      getSamples: (easting) => [easting - 498_000],
    });
    // The central meridian of zone 32, 9° E, has an easting of 500,000 m.
    assertNear(model.sampleElevationM(9, 46), 2000);
  });

  it('rejects a raster that has only voids', async (context) => {
    await assert.rejects(
      readModel(context, { getSamples: () => [-9999] }),
      /elevation\.tif: no pixel/,
    );
  });

  it('rejects a color image', async (context) => {
    const raster = { arrayType: Uint8Array, getSamples: () => [1, 2, 3] };
    await assert.rejects(readModel(context, raster), /expected 1 band of elevations, found 3/);
  });

  it('names an unsupported coordinate system', async (context) => {
    await assert.rejects(readModel(context, { epsgCode: 2056 }), /EPSG:2056 is not supported/);
  });

  it('rejects a TIFF without a coordinate system', async (context) => {
    const image = sharp({ create: { width: 2, height: 2, channels: 3, background: 'red' } });
    const path = await writeTemporaryFile(context, 'elevation.tif', await image.tiff().toBuffer());
    await assert.rejects(readElevationModel(path), /expected a GeoTIFF/);
  });
});

describe('traceContours', () => {
  it('puts every vertex at the elevation of its contour, across windows', async (context) => {
    const contours = [...traceContours(await readModel(context, { size: 200 }))];
    assert.ok(contours.length > 40);
    for (const { elevationM, positions } of contours) {
      positions.forEach(([lon, lat]) => assertNear(getPlaneElevationM(lon, lat), elevationM, 0.5));
    }
  });

  it('traces the multiples of 20 m and of 50 m', async (context) => {
    const model = await readModel(context, { getSamples: (lon) => [1001 + (lon - 8) * 1100] });
    const elevationsM = [...traceContours(model)].map(({ elevationM }) => elevationM);
    assert.deepEqual(elevationsM, [1020, 1040, 1050, 1060, 1080, 1100]);
  });
});
