/** Shorter tokens are one edit away from too many names. */
export const MIN_TYPO_TOKEN_LENGTH = 4;

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns the strings within one deletion, transposition, replacement or insertion of `token`. */
function listEdits(token: string, alphabet: readonly string[]): string[] {
  if (token.length < MIN_TYPO_TOKEN_LENGTH) return [token];
  const edits = new Set<string>();
  // As a prefix, the token without its last character covers every edit of that character.
  edits.add(token.slice(0, -1));
  for (let index = 0; index < token.length - 1; index++) {
    const head = token.slice(0, index);
    const tail = token.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of alphabet)
      edits.add(head + letter + tail.slice(1)).add(head + letter + tail);
  }
  return [...edits];
}

/** Returns the term prefixes that `token` can stand for if it has one typo at most. */
export function listTypoVariants(token: string): string[] {
  return listEdits(token, LETTERS);
}

/** The same set as a regular expression, valid in JavaScript and in PostgreSQL. */
export function buildTypoPattern(token: string): string {
  return `(?:${listEdits(token, ['[a-z]']).join('|')})`;
}
