import { mkdir, readdir, readlink, rename, rm, symlink } from 'node:fs/promises';
import path from 'node:path';

/*
 * Each import writes a complete set of static files, a release, to `releases/<id>/`. The symbolic
 * link `current` points to the one being served, and is replaced in one atomic rename.
 */

const RELEASES_DIRECTORY_NAME = 'releases';

export function getCurrentReleaseDirectory(staticDirectory: string): string {
  return path.join(staticDirectory, 'current');
}

export function getRegionOutputDirectory(releaseDirectory: string, regionName: string): string {
  return path.join(releaseDirectory, 'regions', regionName);
}

export async function createRelease(staticDirectory: string): Promise<string> {
  const releaseId = new Date().toISOString().replace(/\D/g, '');
  const releaseDirectory = path.join(staticDirectory, RELEASES_DIRECTORY_NAME, releaseId);
  await mkdir(releaseDirectory, { recursive: true });
  return releaseDirectory;
}

/** Creates the new link before `commit`, so that only a rename can fail after it. */
export async function publishRelease(
  staticDirectory: string,
  releaseDirectory: string,
  commit: () => Promise<unknown>,
): Promise<void> {
  const nextLinkPath = `${releaseDirectory}.link`;
  await symlink(path.relative(staticDirectory, releaseDirectory), nextLinkPath);
  await commit();
  await rename(nextLinkPath, getCurrentReleaseDirectory(staticDirectory));
}

/** Deletes superseded releases, and those left by failed or interrupted imports. */
export async function deleteUnusedReleases(staticDirectory: string): Promise<void> {
  const currentPath = await readlink(getCurrentReleaseDirectory(staticDirectory)).catch(
    (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? '' : Promise.reject(error)),
  );
  const releasesDirectory = path.join(staticDirectory, RELEASES_DIRECTORY_NAME);
  for (const name of await readdir(releasesDirectory)) {
    if (name !== path.basename(currentPath)) {
      await rm(path.join(releasesDirectory, name), { recursive: true });
    }
  }
}
