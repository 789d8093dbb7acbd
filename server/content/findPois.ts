import type { Poi } from '@core/api/schemas';
import type { Bbox } from '@core/models/geo';

import type { Queryable } from '../database/pool';

const MAX_POI_COUNT = 200;

/** Returns the best-known points of interest in `bbox`. Of overlapping regions, the newest wins. */
export async function findPois(database: Queryable, bbox: Bbox): Promise<Poi[]> {
  const { rows } = await database.query<Poi>(
    `SELECT id, ST_Y(geom) AS lat, ST_X(geom) AS lon, title, summary, image_url AS "imageUrl",
       image_credit AS "imageCredit", article_url AS "articleUrl"
     FROM pois AS poi
     WHERE geom && ST_MakeEnvelope($1, $2, $3, $4, 4326)
       AND NOT EXISTS (
         SELECT FROM pois AS newer WHERE newer.id = poi.id AND newer.region_id > poi.region_id
       )
     ORDER BY article_count DESC, id
     LIMIT ${MAX_POI_COUNT}`,
    bbox,
  );
  return rows;
}
