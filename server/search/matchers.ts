import type { ParsedQuery } from './terms';

/** Shorter tokens are one edit away from too many names. */
export const MIN_TYPO_TOKEN_LENGTH = 4;

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** Stands for any one character, as in SQL's LIKE. */
export const WILDCARD = '_';

/** Matches a name that has a term that starts with one of `prefixes`. */
export interface TokenMatcher {
  prefixes: string[];
  /** Every match contains one of these. Testing them first spares most tests of `prefixes`. */
  fragments: string[];
}

/** A name must match the phrase, or else all of the words. */
export interface QueryMatcher {
  phrase: TokenMatcher;
  words: TokenMatcher[];
}

/** A number that differs by a digit, as in `GR 11` and `GR 1`, is another trail and no typo. */
function canHaveTypo(token: string): boolean {
  return token.length >= MIN_TYPO_TOKEN_LENGTH && !/\d/.test(token);
}

/** Returns the prefixes within one deletion, transposition, replacement or insertion of `token`. */
export function listTypoVariants(token: string, alphabet = LETTERS): string[] {
  if (!canHaveTypo(token)) return [token];
  const variants = new Set<string>();
  for (let index = 0; index < token.length; index++) {
    const head = token.slice(0, index);
    const tail = token.slice(index);
    variants.add(head + tail.slice(1));
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of alphabet) {
      variants.add(head + letter + tail.slice(1)).add(head + letter + tail);
    }
  }
  return [...variants];
}

function buildExactToken(token: string): TokenMatcher {
  return { prefixes: [token], fragments: [token] };
}

function buildTypoToken(token: string): TokenMatcher {
  if (!canHaveTypo(token)) return buildExactToken(token);
  // One edit cannot change the text both before and after the middle character.
  const middle = Math.floor((token.length - 1) / 2);
  return {
    prefixes: listTypoVariants(token, [WILDCARD]),
    fragments: [` ${token.slice(0, middle)}`, token.slice(middle + 1)],
  };
}

export function buildMatchers({
  phrase,
  words,
}: ParsedQuery): Record<'exact' | 'typo', QueryMatcher> {
  return {
    exact: { phrase: buildExactToken(phrase), words: words.map(buildExactToken) },
    typo: { phrase: buildTypoToken(phrase), words: words.map(buildTypoToken) },
  };
}
