import { POI_CACHE_PATH } from '@data/poiRepository';
import { CANNED_POIS } from '@dev/stand-in-backend/replies';
import { createTestServices, type TestServices } from '@test/fakes/createTestServices';
import cacheVersion1 from '@test/fixtures/poi-cache-v1.json';

import { createMessagesStore } from './messagesStore';
import { createPoiStore } from './poiStore';

let services: TestServices;

function createStore() {
  const messages = createMessagesStore();
  return { messages, poi: createPoiStore(services, { messages }) };
}

beforeEach(async () => {
  services = createTestServices();
  await services.files.writeText(POI_CACHE_PATH, JSON.stringify(cacheVersion1));
});

it('reads a version 1 cache', async () => {
  const { poi } = createStore();

  await poi.getState().loadCache();

  expect(poi.getState().pois).toEqual(cacheVersion1.data);
});

it('keeps stored entries when a reply arrives before the cache is read', async () => {
  await createStore()
    .poi.getState()
    .addPois([{ ...CANNED_POIS[0]!, id: 'new' }]);
  const { poi } = createStore();

  await poi.getState().loadCache();

  expect(poi.getState().pois.map(({ id }) => id)).toEqual(['new', 'Q1']);
});

it('keeps a copy of a cache whose read failed', async () => {
  jest.spyOn(services.files, 'readText').mockRejectedValueOnce(new Error('I/O error'));

  await createStore().poi.getState().addPois(CANNED_POIS);

  expect(await services.files.readText(`unreadable/${POI_CACHE_PATH}`)).toBe(
    JSON.stringify(cacheVersion1),
  );
});

it('reports an unreadable cache and keeps a copy of it', async () => {
  await services.files.writeText(POI_CACHE_PATH, '{"version":2}');
  const { messages, poi } = createStore();

  await poi.getState().addPois(CANNED_POIS);

  expect(messages.getState().queue).toEqual(['The saved points of interest could not be read.']);
  expect(await services.files.readText(`unreadable/${POI_CACHE_PATH}`)).toBe('{"version":2}');
});
