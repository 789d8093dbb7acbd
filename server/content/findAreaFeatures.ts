import type { Bbox } from '@core/models/geo';

import type { Queryable } from '../database/pool';
import { RequestError } from '../requestError';

const MAX_FEATURE_COUNT = 30_000;
/** Web Mercator is undefined at the poles. */
const MAX_MERCATOR_LAT = 85;
const SIMPLIFICATION_TOLERANCE_M = 3;

/**
 * Returns the huts, via ferratas and named trails that touch `bbox`, as the JSON text of
 * `AreaFeatures`. PostgreSQL serializes them, which keeps a large area off the event loop.
 */
export async function findAreaFeaturesJson(database: Queryable, bbox: Bbox): Promise<string> {
  const [west, south, east, north] = bbox;
  const clampLat = (lat: number): number =>
    Math.min(MAX_MERCATOR_LAT, Math.max(-MAX_MERCATOR_LAT, lat));
  const { rows } = await database.query<{ json: string }>(
    `SELECT json_strip_nulls(json_build_object(
       'type', 'Feature',
       'properties',
         json_build_object('id', id, 'kind', kind, 'name', name, 'elevationM', elevation_m),
       'geometry',
         ST_AsGeoJSON(ST_Transform(ST_Simplify(geom, ${SIMPLIFICATION_TOLERANCE_M}, true), 4326), 5)::json
     ))::text AS json
     FROM map_features AS feature
     WHERE ST_Intersects(geom, ST_Transform(ST_MakeEnvelope($1, $2, $3, $4, 4326), 3857))
       AND (layer = 'trail_name' OR (layer = 'place' AND kind = 'hut'))
       AND NOT EXISTS (
         SELECT FROM map_features AS newer
         WHERE (newer.id, newer.layer) = (feature.id, feature.layer)
           AND newer.region_id > feature.region_id
       )
     LIMIT ${MAX_FEATURE_COUNT + 1}`,
    [west, clampLat(south), east, clampLat(north)],
  );
  if (rows.length > MAX_FEATURE_COUNT) {
    throw new RequestError(422, 'This area has too many trails to download. Draw a smaller one.');
  }
  return `{"type":"FeatureCollection","features":[${rows.map((row) => row.json).join()}]}`;
}
