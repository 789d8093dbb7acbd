import type { LatLon } from '@core/models/geo';
import type { Place } from '@core/models/place';

import type { Queryable } from '../database/pool';

export interface Candidate extends Place {
  terms: string;
  importance: number;
}

/** Regular expressions for `search_names.terms`. A name matches the phrase, or all of the words. */
export interface TermPatterns {
  phrase: string;
  words: string[];
}

const NEARBY_NAME_COUNT = 3_000;
const MAX_CANDIDATE_COUNT = 300;

const CANDIDATE_COLUMNS = `
  place_id AS id, label, kind, elevation_m AS "elevationM", importance, terms,
  round(ST_Y(ST_Transform(geom, 4326))::numeric, 6)::float8 AS lat,
  round(ST_X(ST_Transform(geom, 4326))::numeric, 6)::float8 AS lon`;
const MATCH_CONDITION = '(terms ~ $1 OR terms ~ ALL($2))';

/** Filters the names nearest to `position`. The work does not grow with the size of the table. */
export async function findNearbyCandidates(
  database: Queryable,
  patterns: TermPatterns,
  position: LatLon,
): Promise<Candidate[]> {
  const { rows } = await database.query<Candidate>(
    `SELECT ${CANDIDATE_COLUMNS}
     FROM (
       SELECT * FROM search_names
       ORDER BY geom <-> ST_Transform(ST_Point($3, greatest(-85, least(85, $4::float8)), 4326), 3857)
       LIMIT ${NEARBY_NAME_COUNT}
     ) AS nearby
     WHERE ${MATCH_CONDITION}
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    [patterns.phrase, patterns.words, position.lon, position.lat],
  );
  return rows;
}

/** Filters the first `rowsPerPrefix` index entries of each prefix, from anywhere in the world. */
export async function findPrefixCandidates(
  database: Queryable,
  patterns: TermPatterns,
  prefixes: string[],
  rowsPerPrefix: number,
): Promise<Candidate[]> {
  // '{' sorts after every character of a term.
  const { rows } = await database.query<Candidate>(
    `SELECT ${CANDIDATE_COLUMNS}
     FROM search_names
     WHERE id = ANY(ARRAY(
       SELECT name_id FROM unnest($3::text[]) AS prefix, LATERAL (
         SELECT name_id FROM search_terms
         WHERE term >= prefix AND term < prefix || '{'
         ORDER BY term, importance DESC
         LIMIT $4
       ) AS entry
     )) AND ${MATCH_CONDITION}
     ORDER BY importance DESC
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    [patterns.phrase, patterns.words, prefixes, rowsPerPrefix],
  );
  return rows;
}
