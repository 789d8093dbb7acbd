import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import { readConfig } from '../../server/config';
import { staticRoutes } from '../../server/http/staticRoutes';
import { getCurrentReleaseDirectory } from '../../server/import/release';
import { writeGlyphs } from '../../server/import/resources/writeGlyphs';
import { writeSprites } from '../../server/import/resources/writeSprites';
import { API_PATHS } from './replies';
import { createStandInBackend } from './standInBackend';
import { buildStandInServer } from './standInServer';

const STATIC_DIRECTORY = path.resolve(__dirname, '../../build/stand-in');
const MANIFEST_PATH = '/manifest.json';

/**
 * The stand-in API with the bundled tiles and pictures. Styles, glyphs, sprites and headers come
 * from the real server's code, none of which needs a database.
 */
export async function buildStandInMapServer(): Promise<FastifyInstance> {
  const releaseDirectory = getCurrentReleaseDirectory(STATIC_DIRECTORY);
  await rm(releaseDirectory, { recursive: true, force: true });
  await cp(path.join(__dirname, 'static'), releaseDirectory, { recursive: true });
  await cp(
    path.join(__dirname, 'replies', MANIFEST_PATH),
    path.join(releaseDirectory, MANIFEST_PATH),
  );
  await writeGlyphs(releaseDirectory);
  await writeSprites(releaseDirectory);

  const apiPaths = API_PATHS.filter((apiPath) => apiPath !== MANIFEST_PATH);
  const server = buildStandInServer(createStandInBackend(), apiPaths);
  await server.register(staticRoutes, {
    config: readConfig({ STATIC_DIRECTORY }),
  });
  return server;
}
