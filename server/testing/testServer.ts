import { Writable } from 'node:stream';
import type { TestContext } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import type { FastifyInstance, InjectOptions } from 'fastify';

import { buildServer } from '../buildServer';
import { readConfig } from '../config';
import { toPosition, type TestPoint } from './testGraph';
import type { TestEnvironment } from './testRegion';

const POLL_INTERVAL_MS = 20;
const WAIT_TIMEOUT_MS = 60_000;

/** Builds a server that closes when `test` ends. `variables` override the default settings. */
export async function createTestServer(
  test: TestContext,
  environment: TestEnvironment,
  variables: Record<string, string> = {},
): Promise<{ server: FastifyInstance; logLines: string[] }> {
  const logLines: string[] = [];
  const logStream = new Writable({
    write(line: Buffer, _encoding, done): void {
      logLines.push(line.toString());
      done();
    },
  });
  const config = readConfig({
    DATABASE_URL: environment.database.url,
    STATIC_DIRECTORY: environment.staticDirectory,
    ...variables,
  });
  const server = await buildServer(config, { logStream, regionPollIntervalMs: POLL_INTERVAL_MS });
  test.after(() => server.close());
  return { server, logLines };
}

export function createRouteRequest(...points: TestPoint[]): InjectOptions {
  const payload = { waypoints: points.map(toPosition), roundTrip: false };
  return { method: 'POST', url: '/route', payload };
}

export async function waitUntil(isMet: () => boolean | Promise<boolean>): Promise<void> {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (!(await isMet())) await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
}
