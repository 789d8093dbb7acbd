import type { ClientBase } from 'pg';

import type { Bbox } from '@core/models/geo';

export interface StoredRegion {
  name: string;
  title: string;
  bbox: Bbox;
  imageryBbox: Bbox | null;
  credits: string[];
}

function selectBbox(column: string): string {
  return `CASE WHEN ${column} IS NOT NULL THEN
    ARRAY[ST_XMin(${column}), ST_YMin(${column}), ST_XMax(${column}), ST_YMax(${column})] END`;
}

/** Oldest first. */
export async function listRegions(client: ClientBase): Promise<StoredRegion[]> {
  const { rows } = await client.query<StoredRegion>(
    `SELECT name, title, credits, ${selectBbox('bounds')} AS bbox,
       ${selectBbox('imagery_bounds')} AS "imageryBbox"
     FROM regions ORDER BY id`,
  );
  return rows;
}

/** Deletes a region with all its rows. Resolves to `false` when none has that name. */
export async function deleteRegion(client: ClientBase, name: string): Promise<boolean> {
  const { rowCount } = await client.query('DELETE FROM regions WHERE name = $1', [name]);
  return rowCount === 1;
}

/** Deletes the region of that name, if any, and resolves to the id of the new one. */
export async function replaceRegion(
  client: ClientBase,
  { name, title, bbox, credits }: Omit<StoredRegion, 'imageryBbox'>,
): Promise<number> {
  await deleteRegion(client, name);
  const { rows } = await client.query<{ id: number }>(
    `INSERT INTO regions (name, title, credits, bounds)
     VALUES ($1, $2, $3, ST_MakeEnvelope($4, $5, $6, $7, 4326)) RETURNING id`,
    [name, title, credits, ...bbox],
  );
  if (!rows[0]) {
    throw new Error(`INSERT of region ${name} returned no row`);
  }
  return rows[0].id;
}

export async function setImageryBbox(
  client: ClientBase,
  regionId: number,
  bbox: Bbox,
): Promise<void> {
  await client.query(
    'UPDATE regions SET imagery_bounds = ST_MakeEnvelope($2, $3, $4, $5, 4326) WHERE id = $1',
    [regionId, ...bbox],
  );
}
