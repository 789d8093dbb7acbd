import { copyRows, type CopyRow } from '../copyRows';
import type { ImportStep } from '../importStep';
import { formatCount } from '../progress';
import type { ElevationModel } from './elevationModel';
import { traceContours } from './traceContours';

function* generateRows(model: ElevationModel): Generator<CopyRow> {
  for (const { elevationM, positions } of traceContours(model)) {
    const points = positions.map(([lon, lat]) => `${lon.toFixed(7)} ${lat.toFixed(7)}`);
    yield [elevationM, `SRID=4326;LINESTRING(${points.join(',')})`];
  }
}

export const contourStep: ImportStep = {
  title: 'Tracing contours',
  async run({ client, region, elevationModel }) {
    await client.query(
      'CREATE TEMP TABLE traced_contours (elevation_m integer, geom geometry) ON COMMIT DROP',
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
