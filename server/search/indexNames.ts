import type { ClientBase } from 'pg';

import type { Place } from '@core/models/place';

import { buildSearchTerms } from './terms';

export interface SearchName extends Place {
  /** The text that queries match; `label` is the text that results show. */
  name: string;
  /** From 0 to 1. */
  importance: number;
}

/** Adds `names` to the search index. Names without a letter or digit are skipped. */
export async function indexNames(
  client: Pick<ClientBase, 'query'>,
  regionId: number,
  names: readonly SearchName[],
): Promise<void> {
  const rows = names.map(({ name, ...place }) => ({ ...place, terms: buildSearchTerms(name) }));
  await client.query(
    `WITH inserted AS (
       INSERT INTO search_names (region_id, place_id, label, kind, elevation_m, importance, terms, geom)
       SELECT $1, id, label, kind, "elevationM", importance, terms,
         ST_Transform(ST_Point(lon, lat, 4326), 3857)
       FROM json_to_recordset($2) AS name (
         id text, label text, kind text, "elevationM" integer, importance real, terms text,
         lat float8, lon float8
       )
       WHERE terms <> ''
       RETURNING id, importance, terms
     )
     INSERT INTO search_terms (region_id, term, importance, name_id)
     SELECT $1, string_to_table(ltrim(terms), ' '), importance, id FROM inserted`,
    [regionId, JSON.stringify(rows)],
  );
}
