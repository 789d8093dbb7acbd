import { greatest } from 'd3-array';

import type { LatLon } from '@core/models/geo';
import type { Place } from '@core/models/place';

import type { Queryable } from '../database/pool';
import { findNearbyCandidates, findPrefixCandidates } from './findCandidates';
import { buildMatchers, listTypoVariants, MIN_TYPO_TOKEN_LENGTH } from './matchers';
import { rankCandidates } from './rankCandidates';
import { parseQuery, type ParsedQuery } from './terms';

const ROWS_PER_EXACT_PREFIX = 500;
const ROWS_PER_TYPO_PREFIX = 20;
/** Shorter words, such as `de`, start too many terms to be worth a lookup of their own. */
const MIN_LOOKUP_WORD_LENGTH = 3;

function getLongestWord({ phrase, words }: ParsedQuery): string {
  return greatest(words, (word) => word.length) ?? phrase;
}

/**
 * Looks among the names near `position` and in the global index. When nothing nearby matches and
 * `allowsTypos` is set, the lookups run again with one typo in each word.
 */
async function findPlaces(
  database: Queryable,
  query: ParsedQuery,
  position: LatLon | null,
  allowsTypos: boolean,
): Promise<Place[]> {
  const { phrase, words } = query;
  const { exact, typo } = buildMatchers(query);
  const lookupWords = words.filter((word) => word.length >= MIN_LOOKUP_WORD_LENGTH);

  const nearby = position ? await findNearbyCandidates(database, exact, position) : [];
  const prefixes = [...new Set([phrase, ...lookupWords])];
  const global = await findPrefixCandidates(database, exact, prefixes, ROWS_PER_EXACT_PREFIX);
  const candidates = [...nearby, ...global];

  const canHaveTypo = allowsTypos && nearby.length === 0 && phrase.length >= MIN_TYPO_TOKEN_LENGTH;
  if (canHaveTypo && position) {
    candidates.push(...(await findNearbyCandidates(database, typo, position)));
  }
  if (canHaveTypo && global.length === 0) {
    const tokens = [...new Set([phrase, getLongestWord(query)])];
    const variants = tokens.flatMap((token) => listTypoVariants(token));
    candidates.push(
      ...(await findPrefixCandidates(database, typo, variants, ROWS_PER_TYPO_PREFIX)),
    );
  }
  return rankCandidates(candidates, { exact, typo }, position);
}

/** Returns the places whose names match `text`, best first. */
export async function searchPlaces(
  database: Queryable,
  text: string,
  position: LatLon | null,
): Promise<Place[]> {
  const query = parseQuery(text);
  if (query === null) return [];
  const places = await findPlaces(database, query, position, true);
  if (places.length > 0 || query.words.length === 1) return places;

  // Hikers add words that the name lacks, as in "Comapedrosa hut".
  const word = getLongestWord(query);
  return findPlaces(database, { phrase: word, words: [word] }, position, false);
}
