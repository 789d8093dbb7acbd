import type { Writable } from 'node:stream';

import cors from '@fastify/cors';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { ServerConfig } from './config';
import { createPool } from './database/pool';
import { apiRoutes } from './http/apiRoutes';
import { handleError, handleNotFound } from './http/errors';
import { buildLoggerOptions, logResponse } from './http/logging';
import { staticRoutes } from './http/staticRoutes';
import { RouterSource } from './routing/routerSource';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 15_000;
/** Below the app's 10 s timeout, so that it gets a reply. */
const QUERY_TIMEOUT_MS = 8_000;

export interface ServerOptions {
  logStream?: Writable;
  /** How often to check whether an import has changed the regions. */
  regionPollIntervalMs?: number;
}

/** Builds the server and loads the routing graph. The database must be reachable and migrated. */
export async function buildServer(
  config: ServerConfig,
  { logStream = process.stdout, regionPollIntervalMs = 2_000 }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = fastify({
    logger: buildLoggerOptions(config.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);
  server.addHook('onResponse', logResponse);
  // close() ends only the connections that are idle at that moment, and waits for the others.
  server.addHook('onResponse', async () => {
    if (!server.server.listening) server.server.closeIdleConnections();
  });

  const requestPool = createPool(config.databaseUrl, {
    statement_timeout: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Reading a large graph takes longer than any request may.
  const graphPool = createPool(config.databaseUrl, { max: 1 });
  const routerSource = new RouterSource(graphPool, server.log);
  server.addHook('onReady', async () => routerSource.startPolling(regionPollIntervalMs));
  server.addHook('onClose', async () => {
    routerSource.stopPolling();
    await Promise.all([requestPool.end(), graphPool.end()]);
  });

  if (config.corsOrigins.length > 0) await server.register(cors, { origin: config.corsOrigins });
  await server.register(staticRoutes, { config });
  await server.register(apiRoutes, { config, database: requestPool, routerSource });
  server.get('/health', async (_request, reply) => {
    await requestPool.query('SELECT 1');
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });

  await routerSource.refresh();
  return server;
}
