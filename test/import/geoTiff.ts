import { writeArrayBuffer } from 'geotiff';

import type { Bbox } from '@core/models/geo';

export interface TestRaster {
  /** In the units of `epsgCode`. */
  bbox: Bbox;
  size: number;
  epsgCode?: number;
  noDataValue?: number;
  arrayType: Float32ArrayConstructor | Uint8ArrayConstructor | Uint16ArrayConstructor;
  /** Returns the samples of the pixel whose center is at `x`, `y`. */
  getSamples(x: number, y: number): number[];
}

/** Encodes a raster of `size` x `size` pixels. */
export function encodeTestRaster(raster: TestRaster): Buffer {
  const { bbox, size, epsgCode = 4326, noDataValue } = raster;
  const [west, south, east, north] = bbox;
  const [pixelWidth, pixelHeight] = [(east - west) / size, (north - south) / size];
  const samples = Array.from({ length: size * size }, (_, index) =>
    raster.getSamples(
      west + ((index % size) + 0.5) * pixelWidth,
      north - (Math.floor(index / size) + 0.5) * pixelHeight,
    ),
  );
  return Buffer.from(
    writeArrayBuffer(new raster.arrayType(samples.flat()), {
      width: size,
      height: size,
      ModelPixelScale: [pixelWidth, pixelHeight, 0],
      ModelTiepoint: [0, 0, 0, west, north, 0],
      ...(epsgCode === 4326
        ? { GTModelTypeGeoKey: 2, GeographicTypeGeoKey: epsgCode }
        : { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: epsgCode }),
      ...(noDataValue !== undefined && { GDAL_NODATA: `${noDataValue}\0` }),
    }),
  );
}
