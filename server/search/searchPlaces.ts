import { greatest, sort } from 'd3-array';

import type { LatLon } from '@core/models/geo';
import type { Place, PlaceKind } from '@core/models/place';

import type { Queryable } from '../database/pool';
import {
  findNearbyCandidates,
  findPrefixCandidates,
  findSimilarCandidates,
} from './findCandidates';
import { buildMatchers, listTypoVariants, MIN_TYPO_TOKEN_LENGTH } from './matchers';
import { rankCandidates, selectDistinctPlaces } from './rankCandidates';
import { parseQuery, type ParsedQuery } from './terms';

const ROWS_PER_EXACT_PREFIX = 500;
const ROWS_PER_TYPO_PREFIX = 20;
/** Shorter words, such as `de`, start too many terms to be worth a lookup of their own. */
const MIN_LOOKUP_WORD_LENGTH = 3;
/** Shorter words share too few trigrams with a name to identify it. */
const MIN_SIMILAR_WORD_LENGTH = 6;

/** Words that hikers add to a local name, as in "Comapedrosa hut". */
const KIND_BY_WORD = new Map<string, PlaceKind>([
  ['hut', 'hut'],
  ['refuge', 'hut'],
  ['peak', 'peak'],
  ['summit', 'peak'],
  ['mount', 'peak'],
  ['mountain', 'peak'],
  ['pass', 'pass'],
  ['lake', 'lake'],
  ['lakes', 'lake'],
  ['village', 'settlement'],
  ['town', 'settlement'],
  ['trail', 'trail'],
]);

function getLongestWord(words: string[]): string {
  return greatest(words, (word) => word.length) ?? '';
}

/**
 * Looks among the names near `position` and in the global index. When nothing nearby matches, the
 * lookups run again with one typo in each word.
 */
async function findPlaces(
  database: Queryable,
  query: ParsedQuery,
  position: LatLon | null,
): Promise<Place[]> {
  const { phrase, words } = query;
  const { exact, typo } = buildMatchers(query);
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
    const tokens = [...new Set([phrase, getLongestWord(words)])];
    const variants = tokens.flatMap((token) => listTypoVariants(token));
    candidates.push(
      ...(await findPrefixCandidates(database, typo, variants, ROWS_PER_TYPO_PREFIX)),
    );
  }
  return rankCandidates(candidates, { exact, typo }, position);
}

/** For a query that no name matches: looks up its longest word alone, and then names like it. */
async function findFallbackPlaces(
  database: Queryable,
  { words }: ParsedQuery,
  position: LatLon | null,
): Promise<Place[]> {
  const word = getLongestWord(words.filter((candidate) => !KIND_BY_WORD.has(candidate)));
  if (words.length > 1 && word !== '') {
    const places = await findPlaces(database, { phrase: word, words: [word] }, position);
    if (places.length > 0) return places;
  }
  if (position === null || word.length < MIN_SIMILAR_WORD_LENGTH) return [];
  return selectDistinctPlaces(await findSimilarCandidates(database, word, position));
}

/** Returns the places whose names match `text`, best first. */
export async function searchPlaces(
  database: Queryable,
  text: string,
  position: LatLon | null,
): Promise<Place[]> {
  const query = parseQuery(text);
  if (query === null) return [];
  const places = await findPlaces(database, query, position);
  if (places.length > 0) return places;

  // The last such word decides, as in "mountain hut".
  const namedKind = query.words.flatMap((word) => KIND_BY_WORD.get(word) ?? []).at(-1);
  const fallbackPlaces = await findFallbackPlaces(database, query, position);
  return sort(fallbackPlaces, ({ kind }) => (kind === namedKind ? 0 : 1));
}
