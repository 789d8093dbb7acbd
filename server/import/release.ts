import { mkdir, readdir, readlink, rename, rm, symlink } from 'node:fs/promises';
import path from 'node:path';

import type { ClientBase, Pool } from 'pg';

import { linkDirectory } from './outputFiles';
import { listRegions } from './regionTable';

/*
 * Each import writes a complete set of static files, a release, to `releases/<id>/`. The symbolic
 * link `current` points to the one being served, and is replaced in one atomic rename.
 */

const RELEASES_DIRECTORY_NAME = 'releases';

export interface ReleaseContext {
  /** Inside the transaction that commits when the release goes live. */
  client: ClientBase;
  /** Root of the static files being served. It does not exist before the first import. */
  previousReleaseDirectory: string;
  /** Root of the new static files. It starts empty. */
  releaseDirectory: string;
}

export function getCurrentReleaseDirectory(staticDirectory: string): string {
  return path.join(staticDirectory, 'current');
}

export function getRegionOutputDirectory(releaseDirectory: string, regionName: string): string {
  return path.join(releaseDirectory, 'regions', regionName);
}

/** Carries the photos and imagery of every stored region but `excludedName` into the new release. */
export async function linkRegionDirectories(
  { client, previousReleaseDirectory, releaseDirectory }: ReleaseContext,
  excludedName: string,
): Promise<void> {
  for (const { name } of await listRegions(client)) {
    if (name !== excludedName) {
      await linkDirectory(
        getRegionOutputDirectory(previousReleaseDirectory, name),
        getRegionOutputDirectory(releaseDirectory, name),
      );
    }
  }
}

async function createRelease(staticDirectory: string): Promise<string> {
  const releaseId = new Date().toISOString().replace(/\D/g, '');
  const releaseDirectory = path.join(staticDirectory, RELEASES_DIRECTORY_NAME, releaseId);
  await mkdir(releaseDirectory, { recursive: true });
  return releaseDirectory;
}

/** Creates the new link before `commit`, so that only a rename can fail after it. */
async function publishRelease(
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
async function deleteUnusedReleases(staticDirectory: string): Promise<void> {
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

/**
 * Runs `build`, which writes rows in one transaction and files to a new release. Nothing that is
 * served changes unless it succeeds.
 */
export async function buildRelease<Result>(
  pool: Pool,
  staticDirectory: string,
  build: (context: ReleaseContext) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    // Held until the connection closes, so that concurrent builds run one after the other.
    await client.query("SELECT pg_advisory_lock(hashtext('duskline region import'))");
    const previousReleaseDirectory = getCurrentReleaseDirectory(staticDirectory);
    const releaseDirectory = await createRelease(staticDirectory);
    try {
      // JIT compilation takes longer than these queries run.
      await client.query("BEGIN; SET LOCAL jit = off; SET LOCAL work_mem = '64MB'");
      const result = await build({ client, previousReleaseDirectory, releaseDirectory });
      await publishRelease(staticDirectory, releaseDirectory, () => client.query('COMMIT'));
      return result;
    } finally {
      await deleteUnusedReleases(staticDirectory);
    }
  } finally {
    // Closing the connection also rolls back an uncommitted transaction.
    client.release(true);
  }
}
