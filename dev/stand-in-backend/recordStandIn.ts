// Rewrites replies/ and static/ from the real server, running on the sample region.

import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { tileToBBOX } from '@mapbox/tilebelt';
import axios from 'axios';

import { routeReplySchema, searchReplySchema } from '@core/api/schemas';
import { computeBbox, intersectBboxes } from '@core/geo/bbox';
import type { Bbox } from '@core/models/geo';

import { getCurrentReleaseDirectory } from '../../server/import/release';
import { PLACES, SAMPLE_BBOX, SAMPLE_ROUTE_PLACES } from '../sample-region/places';
import { startSampleServer } from '../sample-region/startSampleServer';

const MIN_BUNDLED_ZOOM = 9;

function getReplyPath(name: string): string {
  return path.join(__dirname, 'replies', `${name}.json`);
}

async function writeReply(name: string, body: unknown): Promise<void> {
  await writeFile(getReplyPath(name), `${JSON.stringify(body)}\n`);
}

/** Returns the bbox of the sample route. */
async function recordReplies(serverUrl: string): Promise<Bbox> {
  const client = axios.create({ baseURL: serverUrl, proxy: false });
  const getReply = async (url: string, params?: object): Promise<unknown> =>
    (await client.get(url, { params })).data;

  const searchReplies = await Promise.all(
    Object.values(PLACES).map(({ name }) => getReply('/search', { q: name })),
  );
  const places = searchReplies.flatMap((reply) => searchReplySchema.parse(reply));
  const { lat, lon } = PLACES.marmotHut;
  const bbox = SAMPLE_BBOX.join();
  const routeRequest = { waypoints: SAMPLE_ROUTE_PLACES, roundTrip: false };
  const route = routeReplySchema.parse((await client.post('/route', routeRequest)).data);

  await writeReply('search', [...new Map(places.map((place) => [place.id, place])).values()]);
  await writeReply('imagery', await getReply('/imagery', { lat, lon }));
  await writeReply('poi', await getReply('/poi', { bbox }));
  await writeReply('features', await getReply('/features', { bbox }));
  await writeReply('manifest', await getReply('/manifest.json'));
  await writeReply('route', route);
  return computeBbox(route.geometry);
}

function isTileInBbox(filePath: string, bbox: Bbox): boolean {
  const [zoom = 0, x, y] =
    /^tiles\/\w+\/(\d+)\/(\d+)\/(\d+)$/.exec(filePath)?.slice(1).map(Number) ?? [];
  if (x === undefined || y === undefined || zoom < MIN_BUNDLED_ZOOM) return false;
  return intersectBboxes(tileToBBOX([x, y, zoom]) as Bbox, bbox) !== null;
}

/** Keeps the tiles under the sample route, and the pictures that the replies name. */
async function recordStaticFiles(releaseDirectory: string, routeBbox: Bbox): Promise<void> {
  const outputDirectory = path.join(__dirname, 'static');
  const replies = ['imagery', 'poi'].map((name) => readFile(getReplyPath(name), 'utf8'));
  const replyText = (await Promise.all(replies)).join();
  await rm(outputDirectory, { recursive: true, force: true });
  for (const filePath of await readdir(releaseDirectory, { recursive: true })) {
    if (isTileInBbox(filePath, routeBbox) || replyText.includes(`"/${filePath}"`)) {
      await cp(path.join(releaseDirectory, filePath), path.join(outputDirectory, filePath));
    }
  }
}

async function recordStandIn(): Promise<void> {
  const server = await startSampleServer();
  try {
    const routeBbox = await recordReplies(server.url);
    await recordStaticFiles(getCurrentReleaseDirectory(server.staticDirectory), routeBbox);
  } finally {
    await server.close();
  }
}

void recordStandIn();
