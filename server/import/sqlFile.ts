import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** `relativePath` starts at this directory. */
export function readSqlFile(relativePath: string): Promise<string> {
  return readFile(path.join(__dirname, relativePath), 'utf8');
}
