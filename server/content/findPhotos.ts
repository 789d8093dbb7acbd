import type { TrailImage } from '@core/api/schemas';
import type { LatLon } from '@core/models/geo';

import type { Queryable } from '../database/pool';

const MAX_PHOTO_COUNT = 20;

/** Returns the photos within `radiusM`, nearest first. */
export async function findPhotos(
  database: Queryable,
  { lat, lon }: LatLon,
  radiusM: number,
): Promise<TrailImage[]> {
  const { rows } = await database.query<Omit<TrailImage, 'takenAt'> & { takenAt: Date | null }>(
    `SELECT id, url, ST_Y(position::geometry) AS lat, ST_X(position::geometry) AS lon,
       taken_at AS "takenAt", credit
     FROM (
       SELECT DISTINCT ON (id) * FROM photos
       WHERE ST_DWithin(position, ST_Point($1, $2, 4326)::geography, $3)
       ORDER BY id, region_id DESC
     ) AS photo
     ORDER BY position <-> ST_Point($1, $2, 4326)::geography, id
     LIMIT ${MAX_PHOTO_COUNT}`,
    [lon, lat, radiusM],
  );
  return rows.map((row) => ({ ...row, takenAt: row.takenAt?.toISOString() ?? null }));
}
