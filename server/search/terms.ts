import anyAscii from 'any-ascii';

/** Bounds the size of an index entry and the number of typo variants. */
const MAX_TERM_LENGTH = 40;
const MAX_QUERY_TOKEN_LENGTH = 24;
const MAX_QUERY_WORD_COUNT = 6;

/** Transliterates `text` and splits it into words of `a-z` and `0-9`, which are safe in patterns. */
export function splitWords(text: string): string[] {
  return (
    anyAscii(text)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

/**
 * Returns the name from each of its words onward, without separators, and with a space before each
 * term: `Pic de Coma` gives ` picdecoma decoma coma`. A prefix of any term is a match, so a query
 * may start at any word and may join or split words.
 */
export function buildSearchTerms(name: string): string {
  return splitWords(name)
    .map((_, index, words) => ` ${words.slice(index).join('').slice(0, MAX_TERM_LENGTH)}`)
    .join('');
}

export interface ParsedQuery {
  /** All words, joined like a term. */
  phrase: string;
  words: string[];
}

/** Returns `null` when `text` has no letter or digit. */
export function parseQuery(text: string): ParsedQuery | null {
  const words = splitWords(text);
  if (words.length === 0) return null;
  return {
    phrase: words.join('').slice(0, MAX_QUERY_TOKEN_LENGTH),
    words: words
      .slice(0, MAX_QUERY_WORD_COUNT)
      .map((word) => word.slice(0, MAX_QUERY_TOKEN_LENGTH)),
  };
}
