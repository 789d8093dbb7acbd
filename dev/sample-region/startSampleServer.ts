import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildServer } from '../../server/buildServer';
import { readConfig } from '../../server/config';
import { createScratchDatabase } from '../../server/testing/scratchDatabase';
import { importSampleRegion } from './importSampleRegion';

export interface SampleServer {
  url: string;
  staticDirectory: string;
  /** Stops the server, and deletes its database and files. */
  close(): Promise<void>;
}

/** Starts the real server on a free loopback port, with the sample region in a scratch database. */
export async function startSampleServer(): Promise<SampleServer> {
  const database = await createScratchDatabase();
  const staticDirectory = await mkdtemp(path.join(tmpdir(), 'duskline-static-'));

  async function deleteData(): Promise<void> {
    await database.drop();
    await rm(staticDirectory, { recursive: true });
  }

  try {
    await importSampleRegion({ pool: database.pool, staticDirectory });
    const server = await buildServer(
      readConfig({
        DATABASE_URL: database.url,
        STATIC_DIRECTORY: staticDirectory,
        CORS_ORIGINS: '*',
        LOG_LEVEL: 'error',
      }),
    );
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    return { url, staticDirectory, close: () => server.close().then(deleteData) };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
