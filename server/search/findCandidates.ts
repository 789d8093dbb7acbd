import { range } from 'd3-array';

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
/** The share of a query's trigrams that a name must have. */
const MIN_SIMILARITY = 0.4;

const CANDIDATE_COLUMNS = `
  place_id AS id, label, kind, elevation_m AS "elevationM", importance, terms,
  round(ST_Y(ST_Transform(geom, 4326))::numeric, 6)::float8 AS lat,
  round(ST_X(ST_Transform(geom, 4326))::numeric, 6)::float8 AS lon`;

/** The names nearest to longitude `$1` and latitude `$2`. The work does not grow with the table. */
const NEARBY_NAMES_SQL = `(
  SELECT * FROM search_names
  ORDER BY geom <-> ST_Transform(ST_Point($1, greatest(-85, least(85, $2::float8)), 4326), 3857)
  LIMIT ${NEARBY_NAME_COUNT}
) AS nearby`;

/** Returns an SQL condition on `terms`, and appends the values of its placeholders to `values`. */
function buildCondition({ phrase, words }: QueryMatcher, values: unknown[]): string {
  const bindValue = (value: unknown): string => `$${values.push(value)}`;
  const buildTokenCondition = ({ prefixes, fragments }: TokenMatcher): string =>
    `terms LIKE ANY(${bindValue(fragments.map((fragment) => `%${fragment}%`))}) AND ` +
    `terms LIKE ANY(${bindValue(prefixes.map((prefix) => `% ${prefix}%`))})`;
  const alternatives = words.length > 1 ? [[phrase], words] : [[phrase]];
  return alternatives.map((tokens) => tokens.map(buildTokenCondition).join(' AND ')).join(' OR ');
}

/** Filters the names nearest to `position`. */
export async function findNearbyCandidates(
  database: Queryable,
  matcher: QueryMatcher,
  position: LatLon,
): Promise<Candidate[]> {
  const values = [position.lon, position.lat];
  const { rows } = await database.query<Candidate>(
    `SELECT ${CANDIDATE_COLUMNS}
     FROM ${NEARBY_NAMES_SQL}
     WHERE (${buildCondition(matcher, values)})
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    values,
  );
  return rows;
}

/** Every similar name matches one of these patterns, which cost far less than its similarity. */
function listTrigramPatterns(word: string): string[] {
  return range(word.length - 2).map((index) => `%${word.slice(index, index + 3)}%`);
}

/** Returns those of the names nearest to `position` that resemble `word`, the most similar first. */
export async function findSimilarCandidates(
  database: Queryable,
  word: string,
  position: LatLon,
): Promise<Candidate[]> {
  const { rows } = await database.query<Candidate>(
    `SELECT ${CANDIDATE_COLUMNS}
     FROM ${NEARBY_NAMES_SQL}
     WHERE terms LIKE ANY($4) AND word_similarity($3, terms) >= ${MIN_SIMILARITY}
     ORDER BY word_similarity($3, terms) DESC, importance DESC
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    [position.lon, position.lat, word, listTrigramPatterns(word)],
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
