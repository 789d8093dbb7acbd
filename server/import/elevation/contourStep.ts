import { copyRows, type CopyRow } from '../copyRows';
import type { ImportStep } from '../importStep';
import { formatCount } from '../progress';
import type { ElevationModel } from './elevationModel';
import { traceContours, type Contour } from './traceContours';

const WKB_LITTLE_ENDIAN = 1;
const WKB_LINE_STRING = 2;
const WKB_HEADER_BYTES = 9;

/** Hexadecimal well-known binary, which is several times faster to write and parse than text. */
function encodeLineString(positions: Contour['positions']): string {
  const bytes = Buffer.alloc(
    WKB_HEADER_BYTES + positions.length * 2 * Float64Array.BYTES_PER_ELEMENT,
  );
  let offset = bytes.writeUInt8(WKB_LITTLE_ENDIAN);
  offset = bytes.writeUInt32LE(WKB_LINE_STRING, offset);
  offset = bytes.writeUInt32LE(positions.length, offset);
  for (const [lon, lat] of positions) {
    offset = bytes.writeDoubleLE(lon, offset);
    offset = bytes.writeDoubleLE(lat, offset);
  }
  return bytes.toString('hex');
}

function* generateRows(model: ElevationModel): Generator<CopyRow> {
  for (const { elevationM, positions } of traceContours(model)) {
    yield [elevationM, encodeLineString(positions)];
  }
}

export const contourStep: ImportStep = {
  title: 'Tracing contours',
  async run({ client, region, elevationModel }) {
    await client.query(
      'CREATE TEMP TABLE traced_contours (elevation_m integer, geom geometry(LineString, 4326)) ON COMMIT DROP',
    );
    await copyRows(client, 'traced_contours', generateRows(elevationModel));
    const { rowCount } = await client.query(
      `INSERT INTO contours (region_id, elevation_m, geom)
       SELECT regions.id, elevation_m, ST_Transform(geom, 3857)
       FROM traced_contours JOIN regions ON regions.id = $1 AND geom && regions.bounds`,
      [region.id],
    );
    return formatCount(rowCount ?? 0, 'line');
  },
};
