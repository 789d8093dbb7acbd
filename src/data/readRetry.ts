import type { FileStorage, KeyValueStorage } from '@services/storage';

interface StorageServices {
  files: FileStorage;
  storage: KeyValueStorage;
}

function retryOnce<Result>(read: () => Promise<Result>): Promise<Result> {
  return read().catch(read);
}

/**
 * Repeats a failed read once. Most data is read once for each launch, so a transient error would
 * otherwise hide the routes, reset the settings or drop a running hike until the next launch.
 */
export function addReadRetry({ files, storage }: StorageServices): StorageServices {
  return {
    files: {
      readText: (path, byteOffset) => retryOnce(() => files.readText(path, byteOffset)),
      listFiles: (directory) => retryOnce(() => files.listFiles(directory)),
      writeText: (path, text) => files.writeText(path, text),
      appendText: (path, text) => files.appendText(path, text),
      deleteFile: (path) => files.deleteFile(path),
      getAvailableBytes: () => files.getAvailableBytes(),
    },
    storage: {
      getItem: (key) => retryOnce(() => storage.getItem(key)),
      getEntries: (prefix) => retryOnce(() => storage.getEntries(prefix)),
      setItem: (key, value) => storage.setItem(key, value),
      removeItem: (key) => storage.removeItem(key),
    },
  };
}
