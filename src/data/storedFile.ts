import type { FileStorage } from '@services/storage';

import { createStoredValue, type StoredValue } from './storedValue';
import type { VersionedFormat } from './versionedJson';

/** A `StoredValue` in a file, for a value that can be too large for key-value storage. */
export function createStoredFile<Value>(
  files: FileStorage,
  filePath: string,
  format: VersionedFormat<Value>,
): StoredValue<Value> {
  return createStoredValue(
    {
      getItem: (path) => files.readText(path),
      setItem: (path, text) => files.writeText(path, text),
      removeItem: (path) => files.deleteFile(path),
    },
    filePath,
    format,
  );
}
