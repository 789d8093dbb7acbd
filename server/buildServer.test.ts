import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import type { InjectOptions } from 'fastify';

import {
  areaFeaturesSchema,
  imageryReplySchema,
  poiReplySchema,
  routeReplySchema,
  searchReplySchema,
} from '@core/api/schemas';
import { buildMapStyle } from '@core/map/style/buildMapStyle';

import { createWay } from './testing/testGraph';
import { createJpeg, ORIGIN_GPS_TAGS } from './testing/testImages';
import { TEST_BBOX, TestEnvironment, writeFiles } from './testing/testRegion';
import { EAST, WEST } from './testing/testRoutes';
import { createRouteRequest, createTestServer } from './testing/testServer';

const TILE_URL = '/tiles/topo/14/8578/5795';

const environment = new TestEnvironment(async () => {
  await environment.importRegion({
    ways: [createWay({ name: 'Ibex Trail' }, WEST, EAST)],
    nodes: [
      { point: WEST, kind: 'hut', tags: { name: 'Marmot Hut', wikipedia: 'en:Marmot Hut' } },
      { point: EAST, kind: 'peak', tags: { name: 'Dusk Horn' } },
    ],
    files: { 'photos/a.jpg': await createJpeg({ IFD3: ORIGIN_GPS_TAGS }) },
  });
  await writeFiles(environment.releaseDirectory, { [TILE_URL]: gzipSync('tile') });
  await writeFiles(environment.staticDirectory, { 'private.txt': 'private' });
});

describe('replies', () => {
  it('routes between two waypoints', async (test) => {
    const { server } = await createTestServer(test, environment);
    const response = await server.inject(createRouteRequest(WEST, EAST));
    assert.equal(Math.round(routeReplySchema.parse(response.json()).distanceM), 1000);
  });

  it('finds a place', async (test) => {
    const { server } = await createTestServer(test, environment);
    const response = await server.inject('/search?q=dusk&lat=46.5&lon=8.5');
    assert.equal(searchReplySchema.parse(response.json())[0]?.label, 'Dusk Horn');
  });

  it('lists the points of interest in a bbox', async (test) => {
    const { server } = await createTestServer(test, environment);
    const response = await server.inject(`/poi?bbox=${TEST_BBOX}`);
    assert.equal(poiReplySchema.parse(response.json())[0]?.title, 'Marmot Hut');
  });

  it('serves the photo that /imagery lists', async (test) => {
    const { server } = await createTestServer(test, environment);
    const [image] = imageryReplySchema.parse(
      (await server.inject('/imagery?lat=46.5&lon=8.5')).json(),
    );
    assert.equal((await server.inject(image!.url)).headers['content-type'], 'image/jpeg');
  });

  it('gives huts and trail names, and no peaks, as GeoJSON', async (test) => {
    const { server } = await createTestServer(test, environment);
    const { features } = areaFeaturesSchema.parse(
      (await server.inject('/features?bbox=-180,-90,180,90')).json(),
    );
    assert.deepEqual(features.map(({ properties }) => properties.name).sort(), [
      'Ibex Trail',
      'Marmot Hut',
    ]);
  });
});

describe('invalid input', () => {
  const postRoute = (payload: object | string): InjectOptions => ({
    method: 'POST',
    url: '/route',
    headers: { 'content-type': 'application/json' },
    payload,
  });
  const invalidWaypoints = [
    { lat: 46.5, lon: 8.5 },
    { lat: 91, lon: 8.5 },
  ];
  const cases: [string, InjectOptions | string, number, RegExp][] = [
    ['1 waypoint', createRouteRequest(WEST), 400, /2 to 25 waypoints/],
    ['26 waypoints', createRouteRequest(...Array(26).fill(WEST)), 400, /2 to 25 waypoints/],
    ['an oversized body', createRouteRequest(...Array(5000).fill(WEST)), 413, /too large/],
    [
      'a latitude of 91',
      postRoute({ waypoints: invalidWaypoints, roundTrip: false }),
      400,
      /^Waypoint 2 /,
    ],
    ['a waypoint far from any trail', createRouteRequest(WEST, [0, 900]), 422, /^Waypoint 2 /],
    ['malformed JSON', postRoute('{'), 400, /could not be read/],
    ['a query of 101 characters', `/search?q=${'a'.repeat(101)}`, 400, /100 characters/],
    ['lat without lon', '/search?q=a&lat=46', 400, /position is not valid/],
    ['a blank lat', '/imagery?lat=&lon=8', 400, /position is not valid/],
    ['a radius of 501', '/imagery?lat=46&lon=8&radius=501', 400, /radius/],
    ['a bbox of 3 numbers', '/poi?bbox=8,46,9', 400, /map area/],
    ['an inverted bbox', '/features?bbox=8,47,9,46', 400, /map area/],
    ['a malformed URL', '/tiles/topo/%zz', 400, /could not be read/],
    ['a missing tile', '/tiles/topo/14/0/0', 404, /nothing at this address/],
    ['an unknown style', '/styles/street.json', 404, /nothing at this address/],
  ];
  for (const [description, request, statusCode, message] of cases) {
    it(`replies ${statusCode} to ${description}`, async (test) => {
      const { server } = await createTestServer(test, environment);
      const response = await server.inject(request);
      assert.equal(response.statusCode, statusCode);
      assert.match(response.json().message, message);
    });
  }

  it('serves no file outside the current release', async (test) => {
    const { server } = await createTestServer(test, environment);
    const response = await server.inject('/sprites/..%2f..%2fprivate.txt');
    assert.equal(response.statusCode, 403);
  });
});

describe('map resources', () => {
  it('serves a tile gzipped, and cacheable without revalidation', async (test) => {
    const { server } = await createTestServer(test, environment);
    const { headers } = await server.inject(TILE_URL);
    assert.deepEqual(
      [headers['content-type'], headers['content-encoding'], headers['cache-control']],
      ['application/vnd.mapbox-vector-tile', 'gzip', 'public, max-age=604800'],
    );
  });

  const forwardedHeaders = { 'x-forwarded-proto': 'https', 'x-forwarded-host': 'maps.example.org' };

  it('builds the style on the address that a trusted proxy forwards', async (test) => {
    const { server } = await createTestServer(test, environment);
    const response = await server.inject({ url: '/styles/topo.json', headers: forwardedHeaders });
    assert.equal(response.body, JSON.stringify(buildMapStyle('topo', 'https://maps.example.org')));
  });

  it('ignores the forwarded address of an untrusted client', async (test) => {
    const { server } = await createTestServer(test, environment);
    const response = await server.inject({
      url: '/styles/topo.json',
      headers: forwardedHeaders,
      remoteAddress: '203.0.113.7',
    });
    assert.doesNotMatch(response.body, /maps\.example\.org/);
  });

  it('builds the style on PUBLIC_URL when it is set', async (test) => {
    const { server } = await createTestServer(test, environment, {
      PUBLIC_URL: 'https://example.org/hike/',
    });
    const response = await server.inject({
      url: '/styles/satellite.json',
      headers: forwardedHeaders,
    });
    assert.equal(
      response.body,
      JSON.stringify(buildMapStyle('satellite', 'https://example.org/hike')),
    );
  });
});

describe('rate limits', () => {
  const limits = { API_RATE_LIMIT: '1', ROUTE_RATE_LIMIT: '2' };
  const searchFrom = (address: string): InjectOptions => ({
    url: '/search?q=a',
    headers: { 'x-forwarded-for': address },
  });
  const route = createRouteRequest(WEST, EAST);
  const cases: [string, (InjectOptions | string)[], number[]][] = [
    [
      'limit each client behind a proxy separately',
      ['203.0.113.7', '203.0.113.7', '203.0.113.8'].map(searchFrom),
      [200, 429, 200],
    ],
    ['give /route a limit of its own', [route, route, route, '/search?q=a'], [200, 200, 429, 200]],
    [
      'do not apply to a pack download',
      [TILE_URL, TILE_URL, '/styles/topo.json', '/styles/topo.json'],
      [200, 200, 200, 200],
    ],
  ];
  for (const [description, requests, expectedStatusCodes] of cases) {
    it(description, async (test) => {
      const { server } = await createTestServer(test, environment, limits);
      const statusCodes = [];
      for (const request of requests) statusCodes.push((await server.inject(request)).statusCode);
      assert.deepEqual(statusCodes, expectedStatusCodes);
    });
  }
});

describe('logs', () => {
  const PRIVATE_TEXT = /46\.5|8578|marmot|203\.0\.113|127\.0\.0/i;
  /** The timestamp and the process id can contain any digits. */
  const stripMetadata = (lines: string[]): string =>
    lines.join('').replace(/"time".*?"hostname":"[^"]*"/g, '');

  it('hold no coordinates, tile numbers, queries or client addresses', async (test) => {
    const { server, logLines } = await createTestServer(test, environment);
    const urls = [
      '/search?q=marmot&lat=46.5&lon=8.5',
      '/imagery?lat=46.5',
      TILE_URL,
      `${TILE_URL}0`,
      '/marmot',
      '/tiles/topo/8578/%zz',
    ];
    for (const url of urls) await server.inject({ url, remoteAddress: '203.0.113.7' });
    await server.inject(createRouteRequest(WEST, EAST));
    assert.match(stripMetadata(logLines), /"route":"\/search"/);
    assert.doesNotMatch(stripMetadata(logLines), PRIVATE_TEXT);
  });

  it('omit the message of an unexpected error', async (test) => {
    const { server, logLines } = await createTestServer(test, environment);
    server.get('/failure', () => Promise.reject(new Error('invalid point\n    at 46.5, 8.5')));
    await server.inject('/failure');
    assert.match(stripMetadata(logLines), /request failed/);
    assert.doesNotMatch(stripMetadata(logLines), PRIVATE_TEXT);
  });

  it('omit the URL that a Fastify warning quotes', async (test) => {
    const { server, logLines } = await createTestServer(test, environment);
    server.get('/twice', (_request, reply) => void reply.send('first').send('second'));
    await server.inject('/twice?q=marmot');
    assert.match(stripMetadata(logLines), /"level":40/);
    assert.doesNotMatch(stripMetadata(logLines), PRIVATE_TEXT);
  });
});
