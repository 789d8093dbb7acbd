import { pipeline } from 'node:stream/promises';

import type { ClientBase } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

export type CopyRow = readonly (string | number | boolean | null)[];

const CHUNK_LENGTH = 64 * 1024;

function formatCsvField(value: CopyRow[number]): string {
  if (typeof value === 'string') {
    // PostgreSQL text cannot hold U+0000.
    return `"${value.replaceAll('"', '""').replaceAll('\0', '')}"`;
  }
  return value === null ? '' : String(value);
}

/**
 * Streams `rows` into `target`, such as `photos (id, lat, lon)`, and resolves to the row count.
 * `client` can run no other query until then.
 */
export async function copyRows(
  client: ClientBase,
  target: string,
  rows: Iterable<CopyRow> | AsyncIterable<CopyRow>,
): Promise<number> {
  let rowCount = 0;
  async function* generateChunks(): AsyncGenerator<string> {
    let chunk = '';
    for await (const row of rows) {
      rowCount += 1;
      chunk += `${row.map(formatCsvField).join(',')}\n`;
      if (chunk.length >= CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
      }
    }
    if (chunk !== '') {
      yield chunk;
    }
  }
  await pipeline(generateChunks, client.query(copyFrom(`COPY ${target} FROM STDIN (FORMAT csv)`)));
  return rowCount;
}
