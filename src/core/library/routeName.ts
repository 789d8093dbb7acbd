import { MAX_NAME_LENGTH } from '../models/route';

const REVERSED_SUFFIX = ' (reversed)';

/** Truncates with an ellipsis to `maxLength` UTF-16 code units, without splitting a pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${prefix.trimEnd()}…`;
}

/** Returns `text` as one line that satisfies `nameSchema`, or `null` when it is blank. */
export function normalizeName(text: string): string | null {
  const line = text.replace(/[\s\u0000-\u001F\u007F]+/g, ' ').trim();
  return line === '' ? null : truncateText(line, MAX_NAME_LENGTH);
}

export function getReversedName(name: string): string {
  if (name.endsWith(REVERSED_SUFFIX)) return name.slice(0, -REVERSED_SUFFIX.length);
  return truncateText(name, MAX_NAME_LENGTH - REVERSED_SUFFIX.length) + REVERSED_SUFFIX;
}
