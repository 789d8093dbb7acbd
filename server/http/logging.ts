import type { Writable } from 'node:stream';

import type { FastifyError, FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

import type { ServerConfig } from '../config';

/** Our own messages are plain words. Some of Fastify's warnings quote the URL. */
const PLAIN_MESSAGE = /^[a-z ,-]*$/i;

/**
 * Logs must not reveal where a hiker is or plans to go. URLs hold coordinates, tile numbers and
 * queries, and error messages can quote them, so these serializers pass on neither.
 */
export function buildLoggerOptions(
  level: ServerConfig['logLevel'],
  stream: Writable,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      msg: (message: string) => (PLAIN_MESSAGE.test(message) ? message : 'omitted'),
      req: (request) => ({ method: request.method }),
      err: (error: FastifyError) => ({
        type: error.name,
        code: error.code,
        message: 'omitted',
        stack: (error.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? []).join('\n'),
      }),
    },
  };
}

/** Logs the route's pattern, such as `/tiles/topo/*`, in place of the URL. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const entry = {
    method: request.method,
    route: request.routeOptions.url,
    statusCode: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  };
  request.log.info(entry, 'request completed');
}
