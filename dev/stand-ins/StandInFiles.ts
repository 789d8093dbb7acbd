import type { FileStorage } from '@services/storage';

import { StandInDisk } from './StandInDisk';

function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export class StandInFiles extends StandInDisk implements FileStorage {
  /** The path of each `readText` call. */
  readonly readPaths: string[] = [];

  readText = async (path: string, byteOffset = 0): Promise<string | null> => {
    this.readPaths.push(path);
    const text = this.entries.get(path);
    if (text === undefined) return null;
    if (byteOffset === 0) return text;
    return new TextDecoder().decode(encodeUtf8(text).subarray(byteOffset));
  };

  writeText = async (path: string, text: string): Promise<void> => this.writeEntry(path, text);

  appendText = async (path: string, text: string): Promise<void> =>
    this.writeEntry(path, (this.entries.get(path) ?? '') + text);

  deleteFile = async (path: string): Promise<void> => this.deleteEntry(path);

  listFiles = async (directory: string): Promise<{ name: string; sizeBytes: number }[]> => {
    const prefix = directory.endsWith('/') ? directory : `${directory}/`;
    return this.getEntriesByPrefix(prefix)
      .map(([path, text]) => ({
        name: path.slice(prefix.length),
        sizeBytes: encodeUtf8(text).length,
      }))
      .filter(({ name }) => !name.includes('/'));
  };

  getAvailableBytes = async (): Promise<number> => this.availableBytes;
}
