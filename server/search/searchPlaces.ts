import { greatest } from 'd3-array';

import type { LatLon } from '@core/models/geo';
import type { Place } from '@core/models/place';

import type { Queryable } from '../database/pool';
import { findNearbyCandidates, findPrefixCandidates, type TermPatterns } from './findCandidates';
import { rankCandidates } from './rankCandidates';
import { parseQuery, type ParsedQuery } from './terms';
import { buildTypoPattern, listTypoVariants, MIN_TYPO_TOKEN_LENGTH } from './typos';

const ROWS_PER_EXACT_PREFIX = 500;
const ROWS_PER_TYPO_PREFIX = 20;
/** Shorter words, such as `de`, start too many terms to be worth a lookup of their own. */
const MIN_LOOKUP_WORD_LENGTH = 3;

function buildPatterns(query: ParsedQuery, toPattern: (token: string) => string): TermPatterns {
  return {
    phrase: ` ${toPattern(query.phrase)}`,
    words: query.words.map((word) => ` ${toPattern(word)}`),
  };
}

/**
 * Finds places by name prefix, among the names near `position` and in a global index. When nothing
 * nearby matches, both lookups run again and allow one typo in each word.
 */
export async function searchPlaces(
  database: Queryable,
  text: string,
  position: LatLon | null,
): Promise<Place[]> {
  const query = parseQuery(text);
  if (query === null) return [];
  const { phrase, words } = query;
  const exact = buildPatterns(query, (token) => token);
  const typo = buildPatterns(query, buildTypoPattern);
  const lookupWords = words.filter((word) => word.length >= MIN_LOOKUP_WORD_LENGTH);

  const nearby = position ? await findNearbyCandidates(database, exact, position) : [];
  const prefixes = [...new Set([phrase, ...lookupWords])];
  const global = await findPrefixCandidates(database, exact, prefixes, ROWS_PER_EXACT_PREFIX);
  const candidates = [...nearby, ...global];

  const canHaveTypo = nearby.length === 0 && phrase.length >= MIN_TYPO_TOKEN_LENGTH;
  if (canHaveTypo && position) {
    candidates.push(...(await findNearbyCandidates(database, typo, position)));
  }
  if (canHaveTypo && global.length === 0) {
    const longestWord = greatest(words, (word) => word.length) ?? phrase;
    const variants = [...new Set([phrase, longestWord].flatMap(listTypoVariants))];
    candidates.push(
      ...(await findPrefixCandidates(database, typo, variants, ROWS_PER_TYPO_PREFIX)),
    );
  }
  return rankCandidates(candidates, { exact, typo }, position);
}
