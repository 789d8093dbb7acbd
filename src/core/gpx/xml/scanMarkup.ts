import { GpxError } from '../gpxError';
import { escapeXmlText } from './escaping';
import type { FragmentBuilder } from './fragmentBuilder';

const MAX_TAG_LENGTH = 20_000;
const START_TAG_PATTERN =
  /^<([^\s/>"'=]+)((?:\s+[^\s/>"'=@]+\s*=\s*(?:"[^"]*"|'[^']*'))*)\s*(\/?)>/;
const CDATA_START = '<![CDATA[';
const CDATA_END = ']]>';

function createEndOfTextError(builder: FragmentBuilder): GpxError {
  return new GpxError(builder.isInsideRoot() ? 'truncated' : 'unreadable');
}

/** Returns the index after the next `terminator`. */
function skipPast(
  text: string,
  index: number,
  terminator: string,
  builder: FragmentBuilder,
): number {
  const terminatorIndex = text.indexOf(terminator, index);
  if (terminatorIndex === -1) throw createEndOfTextError(builder);
  return terminatorIndex + terminator.length;
}

function scanStartTag(text: string, index: number, builder: FragmentBuilder): number {
  // Hermes runs a pattern slowly on a large string. A tag contains no `<`, so it ends before one.
  const nextIndex = text.indexOf('<', index + 1);
  const endIndex = Math.min(nextIndex === -1 ? text.length : nextIndex, index + MAX_TAG_LENGTH);
  const match = START_TAG_PATTERN.exec(text.slice(index, endIndex));
  if (match === null) {
    throw nextIndex === -1 ? createEndOfTextError(builder) : new GpxError('unreadable');
  }
  const name = match[1] ?? '';
  builder.openElement(name, match[2] ?? '');
  if (match[3] === '/') builder.closeElement(name);
  return index + match[0].length;
}

function scanEndTag(text: string, index: number, builder: FragmentBuilder): number {
  const endIndex = skipPast(text, index, '>', builder);
  builder.closeElement(text.slice(index + '</'.length, endIndex - 1).trimEnd());
  return endIndex;
}

function scanCdata(text: string, index: number, builder: FragmentBuilder): number {
  const endIndex = skipPast(text, index, CDATA_END, builder);
  const content = text.slice(index + CDATA_START.length, endIndex - CDATA_END.length);
  builder.addText(escapeXmlText(content.slice(0, MAX_TAG_LENGTH)));
  return endIndex;
}

/** Skips the declaration with its internal subset, so that no entity of it is ever expanded. */
function skipDoctype(text: string, index: number, builder: FragmentBuilder): number {
  const endIndex = skipPast(text, index, '>', builder);
  if (!text.slice(index, endIndex).includes('[')) return endIndex;
  const subsetEnd = /\]\s*>/.exec(text.slice(index, index + MAX_TAG_LENGTH));
  if (subsetEnd === null) throw new GpxError('unreadable');
  return index + subsetEnd.index + subsetEnd[0].length;
}

function scanDeclaration(text: string, index: number, builder: FragmentBuilder): number {
  if (text.startsWith('<!--', index)) return skipPast(text, index + '<!--'.length, '-->', builder);
  if (text.startsWith(CDATA_START, index)) return scanCdata(text, index, builder);
  if (text.startsWith('<!DOCTYPE', index)) return skipDoctype(text, index, builder);
  throw text.includes('>', index) ? new GpxError('unreadable') : createEndOfTextError(builder);
}

/**
 * Passes the text at `index` and the markup after it to `builder`, and returns the next index.
 * Throws `GpxError` when the markup is malformed or incomplete.
 */
export function scanMarkup(text: string, index: number, builder: FragmentBuilder): number {
  const markupIndex = text.indexOf('<', index);
  if (markupIndex === -1) {
    builder.addText(text.slice(index));
    return text.length;
  }
  if (markupIndex > index) builder.addText(text.slice(index, markupIndex));
  switch (text[markupIndex + 1]) {
    case '/':
      return scanEndTag(text, markupIndex, builder);
    case '!':
      return scanDeclaration(text, markupIndex, builder);
    case '?':
      return skipPast(text, markupIndex, '?>', builder);
    default:
      return scanStartTag(text, markupIndex, builder);
  }
}

/** Throws `GpxError` unless the root element has been opened and closed. */
export function assertDocumentComplete(builder: FragmentBuilder): void {
  if (!builder.isComplete()) throw createEndOfTextError(builder);
}
