/** Small records. A value must stay far below 2 MB, and all values together below 6 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns every entry whose key starts with `prefix`. */
  getEntries(prefix: string): Promise<[key: string, value: string][]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * UTF-8 text files. Paths are relative to the app's document directory, as in `routes/ID.json`.
 * Writes create missing directories, and reject when the disk is full.
 */
export interface FileStorage {
  /** Reads from `byteOffset` (default 0) to the end. Returns `null` when the file is missing. */
  readText(path: string, byteOffset?: number): Promise<string | null>;
  /** Replaces the file atomically: after a failure or a crash it has the old or the new text. */
  writeText(path: string, text: string): Promise<void>;
  /** Not atomic: a failure or a crash can leave a prefix of `text` appended. */
  appendText(path: string, text: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Returns an empty list when the directory is missing. */
  listFiles(directory: string): Promise<{ name: string; sizeBytes: number }[]>;
  getAvailableBytes(): Promise<number>;
}
