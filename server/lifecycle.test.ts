import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { beforeEach, describe, it, type TestContext } from 'node:test';

import { startDatabaseProxy } from './testing/databaseProxy';
import { createWay } from './testing/testGraph';
import { TestEnvironment } from './testing/testRegion';
import { EAST, WEST } from './testing/testRoutes';
import { createRouteRequest, createTestServer, waitUntil } from './testing/testServer';

const environment = new TestEnvironment();
beforeEach(() => environment.importRegion({ ways: [createWay({}, WEST, EAST)] }));

describe('after an import', () => {
  it('routes on the new ways without a restart', async (test) => {
    const { server } = await createTestServer(test, environment);
    const request = createRouteRequest(WEST, [3000, 0]);
    assert.equal((await server.inject(request)).statusCode, 422);
    await environment.importRegion({ ways: [createWay({}, WEST, [3000, 0])] });
    await waitUntil(async () => (await server.inject(request)).statusCode === 200);
  });

  it('says so when no region has a trail', async (test) => {
    await environment.importRegion({});
    const { server } = await createTestServer(test, environment);
    const response = await server.inject(createRouteRequest(WEST, EAST));
    assert.deepEqual(response.json(), { message: 'This server has no trails yet.' });
  });
});

describe('during a database outage', () => {
  async function startOutage(test: TestContext) {
    const proxy = await startDatabaseProxy(environment.database.url);
    const { server, logLines } = await createTestServer(test, environment, {
      DATABASE_URL: proxy.url,
    });
    test.after(() => proxy.stop());
    await server.inject('/health');
    proxy.stop();
    await waitUntil(() => logLines.some((line) => line.includes('refresh failed')));
    return { server, proxy };
  }

  for (const url of ['/health', '/search?q=hut']) {
    it(`replies 503 to ${url}`, async (test) => {
      const { server } = await startOutage(test);
      assert.equal((await server.inject(url)).statusCode, 503);
    });
  }

  it('keeps routing', async (test) => {
    const { server } = await startOutage(test);
    assert.equal((await server.inject(createRouteRequest(WEST, EAST))).statusCode, 200);
  });

  it('searches again once the database is back', async (test) => {
    const { server, proxy } = await startOutage(test);
    await proxy.start();
    assert.equal((await server.inject('/search?q=hut')).statusCode, 200);
  });

  it('picks up an import that it missed', async (test) => {
    const { server, proxy } = await startOutage(test);
    await environment.importRegion({ ways: [createWay({ surface: 'gravel' }, WEST, EAST)] });
    await proxy.start();
    await waitUntil(async () => {
      const response = await server.inject(createRouteRequest(WEST, EAST));
      return response.json().surface.gravel === 100;
    });
  });
});

describe('the server process', () => {
  function spawnServer(test: TestContext, databaseUrl: string) {
    const child = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, 'main.ts')], {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
      },
    });
    test.after(() => child.kill('SIGKILL'));
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => (output += chunk));
    return { child, getOutput: () => output, closed: once(child, 'close') };
  }

  it('finishes a request in progress on SIGTERM, and exits with 0', async (test) => {
    const { child, getOutput, closed } = spawnServer(test, environment.database.url);
    await waitUntil(() => getOutput().includes('server started'));
    const port = /"port":(\d+)/.exec(getOutput())?.[1];
    // The lock holds the request in the database until the shutdown has begun.
    const { pool } = environment.database;
    const lockClient = await pool.connect();
    test.after(() => lockClient.release(true));
    await lockClient.query('BEGIN; LOCK pois');
    const response = fetch(`http://127.0.0.1:${port}/poi?bbox=8,46,9,47`);
    const waitingSql = `SELECT FROM pg_locks WHERE relation = 'pois'::regclass AND NOT granted`;
    await waitUntil(async () => (await pool.query(waitingSql)).rowCount === 1);

    child.kill('SIGTERM');
    await waitUntil(() => getOutput().includes('shutting down'));
    await lockClient.query('COMMIT');

    assert.equal((await response).status, 200);
    assert.deepEqual(await closed, [0, null]);
  });

  it('exits with the address it tried, less the password, when no database answers', async (test) => {
    const proxy = await startDatabaseProxy(environment.database.url);
    proxy.stop();
    const { host } = new URL(proxy.url);
    const { getOutput, closed } = spawnServer(test, `postgres://hiker:secret@${host}/maps`);
    assert.deepEqual(await closed, [1, null]);
    assert.equal(
      getOutput(),
      `Cannot migrate postgres://hiker@${host}/maps (DATABASE_URL): connect ECONNREFUSED ${host}\n`,
    );
  });
});
