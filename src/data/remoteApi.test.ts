import { CANNED_PLACES, CANNED_POIS, CANNED_ROUTE } from '@dev/stand-in-backend/replies';
import { createStandInBackend, REFUSAL_MESSAGE } from '@dev/stand-in-backend/standInBackend';
import { createStandInAdapter } from '@dev/stand-in-backend/standInAdapter';
import { buildStandInServer } from '@dev/stand-in-backend/standInServer';
import { RequestRejectedError, ServerUnavailableError, type RemoteApi } from '@services/remoteApi';

import { createRemoteApi } from './remoteApi';

const POSITION = { lat: 46.5, lon: 8.5 };
const ROUTE_REQUEST = { waypoints: [POSITION, { lat: 46.6, lon: 8.6 }], roundTrip: false };

const backend = createStandInBackend();
const server = buildStandInServer(backend);
let serverUrl: string;
let remoteApi: RemoteApi;

beforeAll(async () => {
  serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  remoteApi = createRemoteApi(serverUrl, { retryDelayMs: 0 });
});
afterAll(() => server.close());

beforeEach(() => {
  backend.mode = 'success';
  backend.requests.length = 0;
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function replyOnceWith(status: number, body: unknown): void {
  jest.spyOn(backend, 'handleRequest').mockReturnValueOnce({ status, body, delayMs: 0 });
}

it('posts the waypoints and returns the route', async () => {
  await expect(remoteApi.route(ROUTE_REQUEST)).resolves.toEqual(CANNED_ROUTE);
  expect(backend.requests).toEqual([{ path: '/route', query: {}, body: ROUTE_REQUEST }]);
});

it('sends a search query with reserved characters unchanged', async () => {
  await remoteApi.search('Hütte & Süd #1', POSITION);

  expect(backend.requests[0]?.query).toEqual({ q: 'Hütte & Süd #1', lat: '46.5', lon: '8.5' });
});

it('omits the position from a search without one', async () => {
  await remoteApi.search('hut', null);

  expect(backend.requests[0]?.query).toEqual({ q: 'hut' });
});

it('requests imagery within 50 m', async () => {
  await remoteApi.imagery(POSITION);

  expect(backend.requests[0]?.query).toEqual({ lat: '46.5', lon: '8.5', radius: '50' });
});

it.each(['/photos/1.jpg', '//example.org/1.jpg', 'https://example.org/1.jpg'])(
  'resolves the image path %s against serverUrl',
  async (url) => {
    replyOnceWith(200, [{ id: '1', url, ...POSITION, takenAt: null, credit: null }]);

    const [image] = await remoteApi.imagery(POSITION);

    expect(new URL(image!.url).origin).toBe(serverUrl);
  },
);

it('resolves the thumbnail path of a point of interest against serverUrl', async () => {
  replyOnceWith(200, [{ ...CANNED_POIS[0], imageUrl: '/images/1.jpg' }]);

  const [poi] = await remoteApi.poi([-180, -90, 180, 90]);

  expect(poi?.imageUrl).toBe(`${serverUrl}/images/1.jpg`);
});

it('returns the manifest and the area features', async () => {
  const { regions } = await remoteApi.getManifest();
  const { features } = await remoteApi.getAreaFeatures(regions[0]!.bbox);

  expect(features.map((feature) => feature.properties.kind)).toContain('hut');
});

it('returns an empty list for an empty reply', async () => {
  backend.mode = 'empty';

  await expect(remoteApi.imagery(POSITION)).resolves.toEqual([]);
});

it("rejects a 4xx reply with the server's message, without a retry", async () => {
  backend.mode = 'refusing';

  const error = await remoteApi.route(ROUTE_REQUEST).catch((cause: unknown) => cause);

  expect(error).toBeInstanceOf(RequestRejectedError);
  expect(error).toHaveProperty('message', REFUSAL_MESSAGE);
  expect(backend.requests).toHaveLength(1);
});

it.each([
  ['a 429 reply', 429, { message: 'Too many requests.' }],
  ['a 500 reply', 500, { message: 'Error.' }],
  ['a 4xx reply without a message', 403, '<html>Forbidden</html>'],
])('retries after %s', async (_name, status, body) => {
  replyOnceWith(status, body);

  await expect(remoteApi.route(ROUTE_REQUEST)).resolves.toEqual(CANNED_ROUTE);
});

it('reports an outage after two failed attempts', async () => {
  backend.mode = 'failing';

  await expect(remoteApi.search('hut', null)).rejects.toThrow(ServerUnavailableError);
  expect(backend.requests).toHaveLength(2);
});

it('reports an outage when the HTTP server replies after the timeout', async () => {
  backend.mode = 'slow';
  const client = createRemoteApi(serverUrl, { timeoutMs: 50, retryDelayMs: 0 });

  await expect(client.search('hut', null)).rejects.toThrow(ServerUnavailableError);
});

it('gives each of two attempts 10 s by default', async () => {
  jest.useFakeTimers();
  const slowBackend = Object.assign(createStandInBackend(), { mode: 'slow' as const });
  const adapter = createStandInAdapter(slowBackend, () => true);
  const onRejected = jest.fn();

  createRemoteApi(serverUrl, { adapter, retryDelayMs: 1 }).search('hut', null).catch(onRejected);

  await jest.advanceTimersByTimeAsync(9999);
  expect(slowBackend.requests).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(slowBackend.requests).toHaveLength(2);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2);
  expect(onRejected).toHaveBeenCalledWith(expect.any(ServerUnavailableError));
});

it('reports an outage for a reply that is not JSON', async () => {
  backend.mode = 'malformed';

  await expect(remoteApi.search('hut', null)).rejects.toThrow(ServerUnavailableError);
});

it('reports an outage for a reply that does not match its schema', async () => {
  replyOnceWith(200, [{ ...CANNED_PLACES[0], lat: 123 }]);

  await expect(remoteApi.search('hut', null)).rejects.toThrow(ServerUnavailableError);
});

it('sends no request for an aborted signal', async () => {
  await expect(remoteApi.search('hut', null, AbortSignal.abort())).rejects.toThrow();
  expect(backend.requests).toHaveLength(0);
});

test.each<[string, object, () => Promise<unknown>]>([
  ['search', { label: 'Gotthard Pass' }, () => remoteApi.search('pass', null)],
  ['imagery', { url: '/photos/1.jpg' }, () => remoteApi.imagery(POSITION)],
  [
    'poi',
    { title: 'Gotthard Pass', summary: 'Mountain pass in Switzerland.', imageUrl: null },
    () => remoteApi.poi([8, 46, 9, 47]),
  ],
])('accepts a %s reply without the optional fields', async (_, fields, sendRequest) => {
  replyOnceWith(200, [{ id: 'Q1', lat: 46.55, lon: 8.56, ...fields }]);

  await expect(sendRequest()).resolves.toMatchObject([{ id: 'Q1' }]);
});

it('gives the features of an area 60 s for each attempt', async () => {
  const adapter = jest.fn(createStandInAdapter(backend, () => true));

  await createRemoteApi(serverUrl, { adapter }).getAreaFeatures([8, 46, 9, 47]);

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 60_000 }));
});
