import { existsSync } from 'node:fs';
import { link, mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

/** Creates the parent directories, and resolves to the size of the file. */
export async function writeNewFile(filePath: string, content: Buffer): Promise<number> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content, { flag: 'wx' });
  return content.length;
}

export function writeGzipFile(filePath: string, content: Buffer): Promise<number> {
  return writeNewFile(filePath, gzipSync(content, { level: 9 }));
}

export async function linkFile(sourcePath: string, targetPath: string): Promise<void> {
  await mkdir(path.dirname(targetPath), { recursive: true });
  await link(sourcePath, targetPath);
}

/** Copies a directory tree as hard links. Does nothing when `sourceDirectory` does not exist. */
export async function linkDirectory(
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> {
  if (!existsSync(sourceDirectory)) {
    return;
  }
  await mkdir(targetDirectory, { recursive: true });
  for (const entry of await readdir(sourceDirectory, { withFileTypes: true })) {
    const linkEntry = entry.isDirectory() ? linkDirectory : link;
    await linkEntry(path.join(sourceDirectory, entry.name), path.join(targetDirectory, entry.name));
  }
}
