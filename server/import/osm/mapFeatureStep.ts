import type { ImportStep } from '../importStep';
import { formatCount } from '../progress';
import { readSqlFile } from '../sqlFile';

const COLUMNS = 'id, layer, kind, name, elevation_m, icon, rank, min_zoom, geom';

export const mapFeatureStep: ImportStep = {
  title: 'Classifying map features',
  async run({ client, region }) {
    await client.query(await readSqlFile('osm/classifyFeatures.sql'));
    await client.query(await readSqlFile('osm/classifyPlaces.sql'));
    const { rowCount } = await client.query(
      `INSERT INTO map_features (region_id, ${COLUMNS})
       SELECT $1, ${COLUMNS} FROM classified_features
       WHERE geom && (SELECT ST_Transform(bounds, 3857) FROM regions WHERE id = $1)`,
      [region.id],
    );
    return formatCount(rowCount ?? 0, 'feature');
  },
};
