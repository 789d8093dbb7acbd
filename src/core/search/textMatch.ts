/** Letters that Unicode normalization does not decompose. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', '’': "'" };

export interface TextPart {
  text: string;
  isMatch: boolean;
}

const NON_ASCII_CHARACTER = /[^ -~]/g;

function foldCharacter(character: string): string {
  const baseLetter = character.normalize('NFD').charAt(0).toLowerCase();
  return BASE_LETTERS[baseLetter] ?? baseLetter;
}

/** Removes case and accents. The result has the indices of `text`, which must be in NFC. */
function foldText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

function splitWords(query: string): string[] {
  return foldLabel(query).split(/\s+/).filter(Boolean);
}

/** Returns the form of `label` that the result of `createQueryMatcher` takes. */
export function foldLabel(label: string): string {
  return foldText(label.normalize());
}

/** Returns a predicate that is `true` for a folded label with every word of `query`. */
export function createQueryMatcher(query: string): (foldedLabel: string) => boolean {
  const words = splitWords(query);
  return (foldedLabel) => words.length > 0 && words.every((word) => foldedLabel.includes(word));
}

/** Returns `true` when `label` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(label: string, query: string): boolean {
  return createQueryMatcher(query)(foldLabel(label));
}

/** Prefers an occurrence at the start of a word. */
function findWordIndex(foldedLabel: string, word: string): number {
  const wordStartIndex = ` ${foldedLabel.replace(/['(-]/g, ' ')}`.indexOf(` ${word}`);
  return wordStartIndex >= 0 ? wordStartIndex : foldedLabel.indexOf(word);
}

/** Splits `label` into the parts that match a word of `query` and the parts between them. */
export function splitByMatch(label: string, query: string): TextPart[] {
  const text = label.normalize();
  const foldedLabel = foldText(text);
  const matchFlags = new Array<boolean>(text.length).fill(false);
  for (const word of splitWords(query)) {
    const index = findWordIndex(foldedLabel, word);
    if (index >= 0) matchFlags.fill(true, index, index + word.length);
  }

  const parts: TextPart[] = [];
  matchFlags.forEach((isMatch, index) => {
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += text.charAt(index);
    else parts.push({ text: text.charAt(index), isMatch });
  });
  return parts;
}
