import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

import { buildMapStyle } from '@core/map/style/buildMapStyle';
import { mapStyleNameSchema } from '@core/models/geo';

import type { ServerConfig } from '../config';
import { getCurrentReleaseDirectory } from '../import/release';

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;

// Never add `must-revalidate`: MapLibre then refuses to draw an expired resource offline.
const MAP_RESOURCE_CACHING = `public, max-age=${7 * DAY_S}`;

/** Reply headers by URL pattern. A URL's path is the file's path in the current release. */
const HEADERS_BY_ROUTE: Record<string, Record<string, string>> = {
  '/tiles/topo/*': {
    'cache-control': MAP_RESOURCE_CACHING,
    'content-type': 'application/vnd.mapbox-vector-tile',
    'content-encoding': 'gzip',
  },
  '/tiles/satellite/*': { 'cache-control': MAP_RESOURCE_CACHING, 'content-type': 'image/webp' },
  '/glyphs/*': {
    'cache-control': MAP_RESOURCE_CACHING,
    'content-type': 'application/x-protobuf',
    'content-encoding': 'gzip',
  },
  '/sprites/*': { 'cache-control': MAP_RESOURCE_CACHING },
  // Photos and thumbnails, which are named by their hash.
  '/regions/*': { 'cache-control': `public, max-age=${365 * DAY_S}, immutable` },
  '/manifest.json': { 'cache-control': 'public, max-age=60' },
};

/** Everything that an offline pack downloads. None of it needs the database. */
export const staticRoutes: FastifyPluginAsync<{ config: ServerConfig }> = async (
  server,
  { config },
) => {
  await server.register(fastifyStatic, {
    // A symbolic link that each import replaces, so it is resolved on every request.
    root: getCurrentReleaseDirectory(config.staticDirectory),
    serve: false,
    index: false,
    cacheControl: false,
    acceptRanges: false,
  });

  for (const [url, headers] of Object.entries(HEADERS_BY_ROUTE)) {
    server.get<{ Params: { '*'?: string } }>(
      url,
      {
        async onSend(_request, reply) {
          if (reply.statusCode < 400) reply.headers(headers);
        },
      },
      ({ params: { '*': filePath = '' } }, reply) =>
        reply.sendFile(url.replace('*', () => filePath)),
    );
  }

  for (const name of mapStyleNameSchema.options) {
    server.get(`/styles/${name}.json`, (request, reply) => {
      // MapLibre keys stored tiles by URL template, so this base must equal the app's.
      const baseUrl = config.publicUrl ?? `${request.protocol}://${request.host}`;
      // A style that depends on the request's headers must not reach other clients.
      const visibility = config.publicUrl === null ? 'private' : 'public';
      return reply
        .header('cache-control', `${visibility}, max-age=${HOUR_S}`)
        .send(buildMapStyle(name, baseUrl));
    });
  }
};
