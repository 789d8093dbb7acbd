import { sort } from 'd3-array';

import { computeDistanceM } from '@core/geo/distance';
import type { LatLon } from '@core/models/geo';
import type { Place } from '@core/models/place';

import type { Candidate } from './findCandidates';
import { WILDCARD, type QueryMatcher, type TokenMatcher } from './matchers';

const MAX_RESULT_COUNT = 15;

// A score is the match score plus the importance (0 to 1), less the distance penalty.
const MATCH_SCORES = { wholeName: 4.2, nameEnd: 3.1, nameStart: 3, phrase: 2.7, allWords: 2.2 };
const TYPO_PENALTY = 2.2;
/** The penalty is 1 at nine times this distance, and grows by 1 for each further factor of 10. */
const DISTANCE_SCALE_M = 2_000;

/** Results with the same label and kind within this distance are one place. */
const DUPLICATE_DISTANCE_M = { line: 3_000, point: 300 };

function buildPattern({ prefixes }: TokenMatcher): string {
  return ` (?:${prefixes.join('|').replaceAll(WILDCARD, '.')})`;
}

/** Returns a function that scores `terms` by the best kind of match, or with 0 for none. */
function createMatchScorer(matcher: QueryMatcher): (terms: string) => number {
  const phrase = buildPattern(matcher.phrase);
  const rules = [
    { score: MATCH_SCORES.wholeName, patterns: [`^${phrase}(?: |$)`] },
    { score: MATCH_SCORES.nameEnd, patterns: [`${phrase}(?: |$)`] },
    { score: MATCH_SCORES.nameStart, patterns: [`^${phrase}`] },
    { score: MATCH_SCORES.phrase, patterns: [phrase] },
    { score: MATCH_SCORES.allWords, patterns: matcher.words.map(buildPattern) },
  ].map(({ score, patterns }) => ({ score, regexes: patterns.map((text) => new RegExp(text)) }));
  return (terms) =>
    rules.find(({ regexes }) => regexes.every((regex) => regex.test(terms)))?.score ?? 0;
}

function isSamePlace(first: Place, second: Place): boolean {
  if (first.kind !== second.kind) return false;
  if (first.id === second.id) return true;
  const isLine = first.kind === 'trail' || first.kind === 'via_ferrata';
  return (
    first.label === second.label &&
    computeDistanceM(first, second) < DUPLICATE_DISTANCE_M[isLine ? 'line' : 'point']
  );
}

/** Returns the first distinct places of `candidates`, up to the result limit. */
export function selectDistinctPlaces(candidates: Candidate[]): Place[] {
  const places: Place[] = [];
  for (const { terms, importance, ...place } of candidates) {
    if (!places.some((other) => isSamePlace(place, other))) places.push(place);
    if (places.length === MAX_RESULT_COUNT) break;
  }
  return places;
}

/** Returns the best distinct places, best first. */
export function rankCandidates(
  candidates: Candidate[],
  matchers: Record<'exact' | 'typo', QueryMatcher>,
  position: LatLon | null,
): Place[] {
  const scoreExactMatch = createMatchScorer(matchers.exact);
  const scoreTypoMatch = createMatchScorer(matchers.typo);
  const computeScore = (candidate: Candidate): number => {
    const distanceM = position ? computeDistanceM(position, candidate) : 0;
    const distancePenalty = Math.log10(1 + distanceM / DISTANCE_SCALE_M);
    const { terms } = candidate;
    const matchScore = scoreExactMatch(terms) || scoreTypoMatch(terms) - TYPO_PENALTY;
    return matchScore + candidate.importance - distancePenalty;
  };
  return selectDistinctPlaces(sort(candidates, (candidate) => -computeScore(candidate)));
}
