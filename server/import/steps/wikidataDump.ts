import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import split2 from 'split2';

import { InputFileError } from '../inputFile';
import { parseWikidataEntity, type WikidataPlace } from './wikidataEntity';

/** The largest entities are a few megabytes. The limit stops a file without line breaks. */
const MAX_LINE_LENGTH = 64 * 1024 * 1024;

function parseEntityLine(line: string, lineNumber: number): WikidataPlace | null {
  try {
    // Most entities have no coordinates. Parse those only when the line may be truncated.
    const isComplete = line.startsWith('{') && line.endsWith('},');
    if (isComplete && !line.includes('"P625"')) return null;
    return parseWikidataEntity(JSON.parse(line.replace(/,$/, '')));
  } catch (cause) {
    throw new Error(`line ${lineNumber} is not a complete Wikidata entity`, { cause });
  }
}

/**
 * Streams a gzipped dump with one entity on each line, and yields `null` for each entity that is
 * not a place. The enclosing brackets are optional, so a filtered dump or its head is valid.
 */
export async function* readWikidataDump(filePath: string): AsyncGenerator<WikidataPlace | null> {
  // The pipeline destroys `lines` with the error of any stage, and the loop below throws it.
  const lines: AsyncIterable<string> = pipeline(
    createReadStream(filePath),
    createGunzip(),
    split2({ maxLength: MAX_LINE_LENGTH }),
    () => {},
  );
  let lineNumber = 0;
  try {
    for await (const rawLine of lines) {
      lineNumber += 1;
      const line = rawLine.trim();
      if (!['', '[', ']'].includes(line)) yield parseEntityLine(line, lineNumber);
    }
  } catch (error) {
    throw new InputFileError(filePath, error);
  }
}
