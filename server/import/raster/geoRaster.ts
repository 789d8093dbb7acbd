import { stat } from 'node:fs/promises';

import { fromFile, type GeoTIFFImage } from 'geotiff';
import proj4 from 'proj4';

import { computeBbox } from '@core/geo/bbox';
import type { Bbox, GeometryPoint } from '@core/models/geo';

type Point = [x: number, y: number];

/** Pixel coordinates are continuous: the center of the first pixel is at 0.5, 0.5. */
export interface Georeference {
  width: number;
  height: number;
  bbox: Bbox;
  projectToPixel(lon: number, lat: number): Point;
  projectToLonLat(column: number, row: number): Point;
}

/** `forward` converts longitude and latitude to the raster's coordinates. */
type Converter = Record<'forward' | 'inverse', (point: Point) => Point>;

/** proj4 is slow even between equal systems, and contours have millions of points. */
const IDENTITY_CONVERTER: Converter = { forward: (point) => point, inverse: (point) => point };

const WGS84_NAME = 'EPSG:4326';
const ETRS89_GEOGRAPHIC_CODE = 4258;
const ETRS89_UTM_CODES = { base: 25_800, first: 25_828, last: 25_838 };
const WGS84_UTM_NORTH_BASE_CODE = 32_600;
const RASTER_TYPE_PIXEL_IS_POINT = 2;
const BBOX_SAMPLES_PER_EDGE = 8;
/** Up to this decoded size, blocks are decoded once instead of for every tile that reads them. */
const MAX_CACHED_BYTES = 128e6;

/** ETRS89 is within a meter of WGS 84, so its codes are read as their WGS 84 equivalents. */
function getWgs84Code(epsgCode: number): number {
  if (epsgCode >= ETRS89_UTM_CODES.first && epsgCode <= ETRS89_UTM_CODES.last) {
    return epsgCode - ETRS89_UTM_CODES.base + WGS84_UTM_NORTH_BASE_CODE;
  }
  return epsgCode === ETRS89_GEOGRAPHIC_CODE ? 4326 : epsgCode;
}

function createConverter(image: GeoTIFFImage): Converter {
  const geoKeys = image.getGeoKeys();
  const epsgCode: unknown = geoKeys?.ProjectedCSTypeGeoKey ?? geoKeys?.GeographicTypeGeoKey;
  if (typeof epsgCode !== 'number') {
    throw new Error('the TIFF has no coordinate reference system; expected a GeoTIFF');
  }
  const definitionName = `EPSG:${getWgs84Code(epsgCode)}`;
  if (!proj4.defs(definitionName)) {
    throw new Error(
      `EPSG:${epsgCode} is not supported; expected geographic, Web Mercator or UTM coordinates ` +
        '(convert with gdalwarp -t_srs EPSG:4326)',
    );
  }
  return definitionName === WGS84_NAME ? IDENTITY_CONVERTER : proj4(WGS84_NAME, definitionName);
}

function readGeoreference(image: GeoTIFFImage): Georeference {
  const converter = createConverter(image);
  const transformation = image.fileDirectory.getValue('ModelTransformation');
  if (transformation && (transformation[1] !== 0 || transformation[4] !== 0)) {
    throw new Error('rotated rasters are not supported (convert with gdalwarp)');
  }
  const [originX = 0, originY = 0] = image.getOrigin();
  const [scaleX = 1, scaleY = 1] = transformation
    ? [transformation[0], transformation[5]]
    : image.getResolution();
  const originPixel =
    image.getGeoKeys()?.GTRasterTypeGeoKey === RASTER_TYPE_PIXEL_IS_POINT ? 0.5 : 0;

  const projectToLonLat = (column: number, row: number): Point =>
    converter.inverse([
      originX + (column - originPixel) * scaleX,
      originY + (row - originPixel) * scaleY,
    ]);
  const projectToPixel = (lon: number, lat: number): Point => {
    const [x, y] = converter.forward([lon, lat]);
    return [(x - originX) / scaleX + originPixel, (y - originY) / scaleY + originPixel];
  };

  // The edges of a UTM raster are curves in geographic coordinates.
  const [width, height] = [image.getWidth(), image.getHeight()];
  const samples: GeometryPoint[] = [];
  for (let row = 0; row <= BBOX_SAMPLES_PER_EDGE; row += 1) {
    for (let column = 0; column <= BBOX_SAMPLES_PER_EDGE; column += 1) {
      const [lon, lat] = projectToLonLat(
        (column * width) / BBOX_SAMPLES_PER_EDGE,
        (row * height) / BBOX_SAMPLES_PER_EDGE,
      );
      samples.push([lat, lon]);
    }
  }
  return { width, height, bbox: computeBbox(samples), projectToPixel, projectToLonLat };
}

/** geotiff reads the missing bytes of a truncated file as zeros, which would be sea level. */
async function checkCompleteness(image: GeoTIFFImage, fileBytes: number): Promise<void> {
  const { fileDirectory, isTiled } = image;
  const offsets = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const sizes = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  const blockEnds = Array.from(
    offsets ?? [],
    (offset, index) => Number(offset) + Number(sizes?.[index]),
  );
  if (blockEnds.some((end) => end > fileBytes)) {
    throw new Error(`the file is truncated at ${fileBytes} bytes; download it again`);
  }
}

/** Opens the GeoTIFF at `path`, passes its first image to `read`, and closes the file. */
export async function withGeoRaster<Result>(
  path: string,
  read: (image: GeoTIFFImage, georeference: Georeference) => Promise<Result>,
): Promise<Result> {
  const tiff = await fromFile(path).catch((error: Error) => {
    throw new Error(`not a readable TIFF file (${error.message})`);
  });
  try {
    const image = await tiff.getImage();
    const georeference = readGeoreference(image);
    await checkCompleteness(image, (await stat(path)).size);
    tiff.cache =
      image.getWidth() * image.getHeight() * image.getBytesPerPixel() <= MAX_CACHED_BYTES;
    return await read(await tiff.getImage(), georeference);
  } finally {
    await tiff.close();
  }
}
