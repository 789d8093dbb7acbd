import { setTimeout as waitForDelay } from 'node:timers/promises';

import cors from '@fastify/cors';
import fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';

import { API_PATHS } from './replies';
import { STAND_IN_MODES, type StandInBackend } from './standInBackend';

const modeRequestSchema = z.object({ mode: z.enum(STAND_IN_MODES) });

/** Serves `backend` over HTTP. `PUT /stand-in/mode` with the body `{ mode }` changes its mode. */
export function buildStandInServer(backend: StandInBackend, paths = API_PATHS): FastifyInstance {
  const server = fastify({ forceCloseConnections: true });
  void server.register(cors, { methods: ['GET', 'POST', 'PUT'] });

  for (const path of paths) {
    server.route<{ Querystring: Record<string, string> }>({
      method: path === '/route' ? 'POST' : 'GET',
      url: path,
      async handler(request, reply) {
        const query = { ...request.query };
        const { status, body, delayMs } = backend.handleRequest({
          path,
          query,
          body: request.body,
        });
        if (delayMs > 0) await waitForDelay(delayMs, undefined, { ref: false });
        return reply.status(status).send(body);
      },
    });
  }

  server.get('/health', () => ({ status: 'ok' }));

  server.put('/stand-in/mode', (request, reply) => {
    const body = modeRequestSchema.safeParse(request.body);
    if (!body.success) {
      const message = `mode must be one of ${STAND_IN_MODES.join(', ')}`;
      return reply.status(400).send({ message });
    }
    backend.mode = body.data.mode;
    return reply.send(body.data);
  });

  return server;
}
