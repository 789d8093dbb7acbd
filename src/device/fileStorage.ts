import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FileStorage } from '@services/storage';

// Every call is synchronous. That orders all operations on a file, and keeps the garbage collector
// from releasing a File while native code reads it.

// An overwriting move deletes the target before it renames, so a replacement takes three steps:
// write PATH.partial, rename it to PATH.complete, and move that over PATH. After a crash, a
// `.complete` file is whole and newer than its target, and a `.partial` file is discarded.
const PARTIAL_SUFFIX = '.partial';
const COMPLETE_SUFFIX = '.complete';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** Finishes a replacement of `path` that has reached its last step, and returns the file. */
function commitReplacement(path: string): File {
  const completeFile = getFile(path + COMPLETE_SUFFIX);
  if (completeFile.exists) completeFile.moveSync(getFile(path), { overwrite: true });
  return getFile(path);
}

function withHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

function readTextFromOffset(file: File, byteOffset: number): string {
  const byteCount = file.size - byteOffset;
  if (byteCount <= 0) return '';
  return withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = byteOffset;
    return new TextDecoder().decode(handle.readBytes(byteCount));
  });
}

function listFileEntries(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

export function createFileStorage(): FileStorage {
  return {
    async readText(path, byteOffset = 0) {
      const file = commitReplacement(path);
      if (!file.exists) return null;
      return byteOffset === 0 ? file.textSync() : readTextFromOffset(file, byteOffset);
    },

    async writeText(path, text) {
      commitReplacement(path);
      const partialFile = getFile(path + PARTIAL_SUFFIX);
      try {
        partialFile.create({ intermediates: true, overwrite: true });
        partialFile.write(text);
      } catch (error) {
        deleteIfPresent(partialFile);
        throw error;
      }
      partialFile.moveSync(getFile(path + COMPLETE_SUFFIX));
      commitReplacement(path);
    },

    async appendText(path, text) {
      const file = commitReplacement(path);
      if (!file.exists) file.create({ intermediates: true });
      // On iOS, File.write with `append` raises an Objective-C exception when the disk is full.
      // A handle throws an error that JavaScript can catch.
      withHandle(file, FileMode.Append, (handle) =>
        handle.writeBytes(new TextEncoder().encode(text)),
      );
    },

    async deleteFile(path) {
      deleteIfPresent(commitReplacement(path));
      deleteIfPresent(getFile(path + PARTIAL_SUFFIX));
    },

    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      for (const file of listFileEntries(directory)) {
        if (file.name.endsWith(PARTIAL_SUFFIX)) file.delete();
        if (file.name.endsWith(COMPLETE_SUFFIX)) {
          commitReplacement(`${directoryPath}/${file.name.slice(0, -COMPLETE_SUFFIX.length)}`);
        }
      }
      return listFileEntries(directory).map((file) => ({ name: file.name, sizeBytes: file.size }));
    },

    getAvailableBytes: async () => Paths.availableDiskSpace,
  };
}
