import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { routeRequestSchema } from '@core/api/schemas';

import type { ServerConfig } from '../config';
import { findAreaFeaturesJson } from '../content/findAreaFeatures';
import { findPhotos } from '../content/findPhotos';
import { findPois } from '../content/findPois';
import type { Queryable } from '../database/pool';
import { RequestError } from '../requestError';
import type { RouterSource } from '../routing/routerSource';
import { searchPlaces } from '../search/searchPlaces';
import { bboxQuerySchema, imageryQuerySchema, searchQuerySchema } from './querySchemas';

const RATE_LIMIT_WINDOW_MS = 60_000;
const CLIENT_CLOSED_STATUS = 499;

interface ApiOptions {
  config: ServerConfig;
  database: Queryable;
  routerSource: RouterSource;
}

/** `request.signal` does not serve here: it also aborts once a request's body has been read. */
function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort());
  return controller.signal;
}

/** The endpoints that compute their reply. Only these are rate limited. */
export const apiRoutes: FastifyPluginAsyncZod<ApiOptions> = async (server, options) => {
  const { config, database, routerSource } = options;
  await server.register(rateLimit, {
    max: config.apiRequestsPerMinute,
    timeWindow: RATE_LIMIT_WINDOW_MS,
  });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  // These URLs hold positions and queries, which a shared cache must not keep.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  server.post(
    '/route',
    {
      schema: { body: routeRequestSchema },
      config: { rateLimit: { max: config.routeRequestsPerMinute } },
    },
    async ({ body }, reply) => {
      const { router } = routerSource;
      if (router === null) throw new RequestError(422, 'This server has no trails yet.');
      const signal = createDisconnectSignal(reply);
      return router.planRoute(body, signal).catch((error: unknown) => {
        throw signal.aborted ? new RequestError(CLIENT_CLOSED_STATUS, 'Cancelled.') : error;
      });
    },
  );

  server.get('/search', { schema: { querystring: searchQuerySchema } }, ({ query }) => {
    const { q, lat, lon } = query;
    return searchPlaces(database, q, lat === undefined || lon === undefined ? null : { lat, lon });
  });

  server.get('/imagery', { schema: { querystring: imageryQuerySchema } }, ({ query }) =>
    findPhotos(database, query, query.radius),
  );

  server.get('/poi', { schema: { querystring: bboxQuerySchema } }, ({ query }) =>
    findPois(database, query.bbox),
  );

  server.get(
    '/features',
    { schema: { querystring: bboxQuerySchema } },
    async ({ query }, reply) => {
      const json = await findAreaFeaturesJson(database, query.bbox);
      return reply.type('application/json').send(json);
    },
  );
};
