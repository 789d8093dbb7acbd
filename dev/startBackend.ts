import { existsSync } from 'node:fs';

import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import { buildServer } from '../server/buildServer';
import type { ServerConfig } from '../server/config';
import { runMigrations } from '../server/database/migrate';
import { createPool, formatDatabaseUrl } from '../server/database/pool';
import { formatProgressEvent } from '../server/import/progress';
import { getCurrentReleaseDirectory, getRegionOutputDirectory } from '../server/import/release';
import { importSampleRegion } from './sample-region/importSampleRegion';
import { SAMPLE_REGION_NAME } from './sample-region/places';
import { buildStandInMapServer } from './stand-in-backend/buildStandInMapServer';

export interface Backend {
  server: FastifyInstance;
  isStandIn: boolean;
}

/** Returns `false`, and prints the reason, when the database cannot be used. */
async function migrateDatabase(pool: Pool, databaseUrl: string): Promise<boolean> {
  try {
    await runMigrations(pool);
    return true;
  } catch (error) {
    // A refused connection to a host with several addresses has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    console.log(
      [
        `Cannot use the database at ${formatDatabaseUrl(databaseUrl)} (${message || code}).`,
        'For real routing and search, start PostgreSQL with PostGIS and give its address:',
        '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE npm run dev',
        'Continuing with the stand-in backend.',
      ].join('\n'),
    );
    return false;
  }
}

async function hasSampleRegion(pool: Pool, staticDirectory: string): Promise<boolean> {
  const releaseDirectory = getCurrentReleaseDirectory(staticDirectory);
  const { rowCount } = await pool.query('SELECT FROM regions WHERE name = $1', [
    SAMPLE_REGION_NAME,
  ]);
  return (
    rowCount === 1 && existsSync(getRegionOutputDirectory(releaseDirectory, SAMPLE_REGION_NAME))
  );
}

async function prepareDatabase({ databaseUrl, staticDirectory }: ServerConfig): Promise<boolean> {
  const pool = createPool(databaseUrl);
  try {
    if (!(await migrateDatabase(pool, databaseUrl))) return false;
    if (!(await hasSampleRegion(pool, staticDirectory))) {
      console.log('Generating and importing the sample region. This happens once.');
      await importSampleRegion({
        pool,
        staticDirectory,
        reportProgress: (event) => console.log(formatProgressEvent(event)),
      });
    }
    return true;
  } finally {
    await pool.end();
  }
}

/** Starts the real server with the sample region, or the stand-in when there is no database. */
export async function startBackend(config: ServerConfig): Promise<Backend> {
  const isStandIn = !(await prepareDatabase(config));
  const server = isStandIn ? await buildStandInMapServer() : await buildServer(config);
  try {
    await server.listen({ host: config.host, port: config.port });
  } catch (cause) {
    await server.close();
    throw new Error(`Cannot listen on port ${config.port}; set PORT to a free port`, { cause });
  }
  return { server, isStandIn };
}
