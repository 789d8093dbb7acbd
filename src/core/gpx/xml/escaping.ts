const STANDARD_ENTITIES = new Map([
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
]);

const MAX_CODE_POINT = 0x10ffff;
const REFERENCE_PATTERN = /&(?:#(\d+)|#x([\da-f]+)|([a-z]+));/gi;
/** Everything outside the `Char` production of XML 1.0, unpaired surrogates included. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Escapes element content, and removes the characters that XML cannot represent. */
export function escapeXmlText(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTER_PATTERN, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Expands character references and the five standard entities. Any other reference stays text. */
export function unescapeXmlText(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(
    REFERENCE_PATTERN,
    (reference, decimal?: string, hexadecimal?: string, name?: string) => {
      if (name !== undefined) return STANDARD_ENTITIES.get(name) ?? reference;
      const codePoint = Number(decimal ?? `0x${hexadecimal}`);
      return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
    },
  );
}
