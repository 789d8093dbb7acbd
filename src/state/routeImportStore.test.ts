import { createDocument } from '@dev/stand-ins/StandInDocuments';
import { createTestServices, setDiskFull } from '@test/fakes/createTestServices';
import { createLine, formatTrackGpx } from '@test/routes/gpxText';

import { createMessagesStore } from './messagesStore';
import { createRouteImportStore } from './routeImportStore';
import { createRoutesStore } from './routesStore';

function createGpxDocument(name: string) {
  const line = createLine({ lengthM: 1000, pointCount: 5 });
  return createDocument(`${name}.gpx`, formatTrackGpx(name, line));
}

function launch() {
  const services = createTestServices();
  const messages = createMessagesStore();
  const routes = createRoutesStore(services, { messages });
  const store = createRouteImportStore(services, { messages, routes });
  return {
    services,
    getState: store.getState,
    getRouteNames: () => routes.getState().summaries.map(({ name }) => name),
    waitUntilIdle: () =>
      new Promise<void>((resolve) =>
        store.subscribe(({ status }) => status.phase === 'idle' && resolve()),
      ),
  };
}

it('stays idle when the picker is cancelled', async () => {
  const { getState } = launch();
  await getState().pickDocument();
  expect(getState().status).toEqual({ phase: 'idle' });
});

it('stores nothing when the import is cancelled', async () => {
  const { services, getState } = launch();
  const result = getState().importDocument(createGpxDocument('Ridge'));
  getState().closeImport();
  await result;
  expect(getState().status).toEqual({ phase: 'idle' });
  expect([...services.files.entries, ...services.storage.entries]).toEqual([]);
});

it('reports a file that cannot be read', async () => {
  const { getState } = launch();
  const readBytes = () => Promise.reject(new Error('EACCES'));
  await getState().importDocument({ name: 'a.gpx', sizeBytes: 1, readBytes });
  expect(getState().status).toMatchObject({ phase: 'failed', code: 'readFailed' });
});

it('reports a full disk and keeps the saved routes', async () => {
  const { services, getState, getRouteNames } = launch();
  await getState().importDocument(createGpxDocument('First'));
  setDiskFull(services, true);
  await getState().importDocument(createGpxDocument('Second'));
  expect(getState().status).toMatchObject({ phase: 'failed', code: 'saveFailed' });
  expect(getRouteNames()).toEqual(['First']);
});

it('imports every document of several that are opened at once', async () => {
  const { services, getRouteNames, waitUntilIdle } = launch();
  services.documents.openDocument(createGpxDocument('First'));
  services.documents.openDocument(createGpxDocument('Second'));
  await waitUntilIdle();
  expect(getRouteNames()).toEqual(['Second', 'First']);
});

it('replaces an error with the import of a document that is opened later', async () => {
  const { getState, getRouteNames } = launch();
  await getState().importDocument(createDocument('notes.gpx', 'text'));
  await getState().importDocument(createGpxDocument('Ridge'));
  expect(getRouteNames()).toEqual(['Ridge']);
});

it('opens one picker when Import is pressed twice', async () => {
  const { services, getState } = launch();
  const pickDocument = jest.spyOn(services.documents, 'pickDocument');
  await Promise.all([getState().pickDocument(), getState().pickDocument()]);
  expect(pickDocument).toHaveBeenCalledTimes(1);
});
