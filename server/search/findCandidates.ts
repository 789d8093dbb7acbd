import type { LatLon } from '@core/models/geo';
import type { Place } from '@core/models/place';

import type { Queryable } from '../database/pool';
import type { QueryMatcher, TokenMatcher } from './matchers';

export interface Candidate extends Place {
  terms: string;
  importance: number;
}

const NEARBY_NAME_COUNT = 2_000;
const MAX_CANDIDATE_COUNT = 300;

const CANDIDATE_COLUMNS = `
  place_id AS id, label, kind, elevation_m AS "elevationM", importance, terms,
  round(ST_Y(ST_Transform(geom, 4326))::numeric, 6)::float8 AS lat,
  round(ST_X(ST_Transform(geom, 4326))::numeric, 6)::float8 AS lon`;

/** Returns an SQL condition on `terms`, and appends the values of its placeholders to `values`. */
function buildCondition({ phrase, words }: QueryMatcher, values: unknown[]): string {
  const bindValue = (value: unknown): string => `$${values.push(value)}`;
  const buildTokenCondition = ({ prefixes, fragments }: TokenMatcher): string =>
    `terms LIKE ANY(${bindValue(fragments.map((fragment) => `%${fragment}%`))}) AND ` +
    `terms LIKE ANY(${bindValue(prefixes.map((prefix) => `% ${prefix}%`))})`;
  const alternatives = words.length > 1 ? [[phrase], words] : [[phrase]];
  return alternatives.map((tokens) => tokens.map(buildTokenCondition).join(' AND ')).join(' OR ');
}

/** Filters the names nearest to `position`. The work does not grow with the size of the table. */
export async function findNearbyCandidates(
  database: Queryable,
  matcher: QueryMatcher,
  position: LatLon,
): Promise<Candidate[]> {
  const values = [position.lon, position.lat];
  const { rows } = await database.query<Candidate>(
    `SELECT ${CANDIDATE_COLUMNS}
     FROM (
       SELECT * FROM search_names
       ORDER BY geom <-> ST_Transform(ST_Point($1, greatest(-85, least(85, $2::float8)), 4326), 3857)
       LIMIT ${NEARBY_NAME_COUNT}
     ) AS nearby
     WHERE (${buildCondition(matcher, values)})
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    values,
  );
  return rows;
}

/** Filters the first `rowsPerPrefix` index entries of each prefix, from anywhere in the world. */
export async function findPrefixCandidates(
  database: Queryable,
  matcher: QueryMatcher,
  prefixes: string[],
  rowsPerPrefix: number,
): Promise<Candidate[]> {
  const values = [prefixes, rowsPerPrefix];
  // '{' sorts after every character of a term.
  const { rows } = await database.query<Candidate>(
    `SELECT ${CANDIDATE_COLUMNS}
     FROM search_names
     WHERE id = ANY(ARRAY(
       SELECT name_id FROM unnest($1::text[]) AS prefix, LATERAL (
         SELECT name_id FROM search_terms
         WHERE term >= prefix AND term < prefix || '{'
         ORDER BY term, importance DESC
         LIMIT $2
       ) AS entry
     )) AND (${buildCondition(matcher, values)})
     ORDER BY importance DESC
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    values,
  );
  return rows;
}
