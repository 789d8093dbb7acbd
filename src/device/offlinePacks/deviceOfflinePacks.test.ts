import type { AreaSelection, OfflineArea } from '@core/offline/area';
import type { OfflinePackService } from '@services/offlinePacks';
import { createMessagesStore } from '@state/messagesStore';
import { STALL_TIMEOUT_MS } from '@state/offline/downloadPack';
import { createOfflineStore, type OfflineStore } from '@state/offline/offlineStore';
import { terminateProcess, type TestServices } from '@test/fakes/createTestServices';
import { FakeNativeOfflineModule } from '@test/fakes/FakeNativeOfflineModule';
import { buildManifest, SELECTION } from '@test/offline/offlineSamples';
import { createOfflineTestServices } from '@test/offline/offlineTestServices';

// The library's own OfflineManager runs in these tests; only the native module below it is a fake.
const LIBRARY_DIRECTORY =
  '../../../node_modules/@maplibre/maplibre-react-native/src/modules/offline';

let native: FakeNativeOfflineModule;
let services: TestServices;
let store: OfflineStore;
let databaseBytes: number | null;

function createAdapterInNewProcess(): OfflinePackService {
  jest.resetModules();
  jest.doMock(`${LIBRARY_DIRECTORY}/NativeOfflineModule`, () => native);
  jest.doMock('@maplibre/maplibre-react-native', () =>
    jest.requireActual(`${LIBRARY_DIRECTORY}/OfflineManager`),
  );
  jest.doMock('./databaseSize', () => ({ getDatabaseBytes: () => databaseBytes }));
  return jest
    .requireActual<typeof import('./deviceOfflinePacks')>('./deviceOfflinePacks')
    .createDeviceOfflinePacks();
}

async function launchApp(): Promise<void> {
  jest.clearAllTimers();
  terminateProcess(services);
  native.terminateProcess();
  const offlinePacks = createAdapterInNewProcess();
  store = createOfflineStore({ ...services, offlinePacks }, { messages: createMessagesStore() });
  await store.getState().load();
  await jest.advanceTimersByTimeAsync(200);
}

async function startArea(changes: Partial<AreaSelection> = {}): Promise<string> {
  await store.getState().createArea('Valley', { ...SELECTION, ...changes }, buildManifest());
  await jest.advanceTimersByTimeAsync(0);
  return getArea().id;
}

async function download(resourceCount?: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
  native.download(resourceCount);
  await jest.advanceTimersByTimeAsync(0);
}

/** The newest area. */
function getArea(): OfflineArea {
  return store.getState().areas[0]!;
}

function failRequests(urlPart: string, status: 403 | 404 | 503): void {
  native.getServerReply = (url) => (url.includes(urlPart) ? { status } : { bytes: 1000 });
}

function repairServer(): void {
  native.getServerReply = () => ({ bytes: 1000 });
}

describe.each(['ios', 'android'] as const)('device offline packs on %s', (platform) => {
  beforeEach(async () => {
    jest.useFakeTimers();
    native = new FakeNativeOfflineModule(platform);
    services = createOfflineTestServices();
    databaseBytes = null;
    await launchApp();
  });

  afterEach(() => void jest.clearAllTimers());

  it('stores the estimated tile count', async () => {
    await startArea({ style: 'satellite' });
    await download();

    const tileUrls = [...native.database.keys()].filter((url) => url.includes('/tiles/'));
    expect(getArea()).toMatchObject({ state: 'done', tileCount: tileUrls.length });
  });

  it('stores tiles for a zoom range that is wholly above the source limit', async () => {
    await startArea({ minZoom: 15, maxZoom: 16 });
    await download();

    expect(getArea().state).toBe('done');
  });

  it('keeps the state and size of a done area after a restart', async () => {
    await startArea();
    await download();
    const expectedArea = getArea();

    await launchApp();

    expect(getArea()).toEqual(expectedArea);
  });

  it('keeps a paused pack inactive after a restart', async () => {
    const id = await startArea();
    await download(10);
    await store.getState().pauseArea(id);

    await launchApp();

    expect(getArea().state).toBe('paused');
    expect(native.getActivePackCount()).toBe(0);
  });

  it('continues an interrupted download in the same pack after a restart', async () => {
    await startArea();
    await download(10);

    await launchApp();
    await download();

    expect(getArea().state).toBe('done');
    expect([...native.packs.keys()]).toEqual(['native-1']);
  });

  it('finishes when the final progress event is dropped', async () => {
    native.dropsProgressEvents = true;
    await startArea();
    await download();

    await jest.advanceTimersByTimeAsync(5000);

    expect(getArea().state).toBe('done');
  });

  it.each([403, 503] as const)(
    'fails and deactivates a pack that stalls on status %i',
    async (status) => {
      failRequests('/tiles/', status);
      await startArea();
      await download();

      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

      expect(getArea()).toMatchObject({ state: 'failed', failure: 'connection' });
      expect(native.getActivePackCount()).toBe(0);
    },
  );

  it('completes a hanging pack on resume', async () => {
    failRequests('/tiles/', 403);
    const id = await startArea();
    await download();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
    repairServer();

    await store.getState().resumeArea(id);
    await download();

    expect(getArea().state).toBe('done');
  });

  describe.each(['/styles/', '/tiles/', '/0-255.pbf', '@2x.png'])('with 404 for %s', (urlPart) => {
    beforeEach(async () => {
      failRequests(urlPart, 404);
      await startArea();
      await download();
    });

    it('fails the area although the pack completes', () => {
      expect(getArea()).toMatchObject({ state: 'failed', failure: 'incomplete' });
    });

    it('requests the resource again on resume', async () => {
      repairServer();

      await store.getState().resumeArea(getArea().id);
      await download();

      const [, bytes] = [...native.database].find(([url]) => url.includes(urlPart)) ?? [];
      expect({ state: getArea().state, bytes }).toEqual({ state: 'done', bytes: 1000 });
    });
  });

  it('keeps exactly the resources of an overlapping area on delete', async () => {
    await startArea();
    await download();
    const expectedUrls = [...native.database.keys()];
    const overlappingId = await startArea({ bbox: [8.5, 46.5, 8.6, 46.58] });
    await download();

    await store.getState().deleteArea(overlappingId);

    expect([...native.database.keys()]).toEqual(expectedUrls);
  });

  it('rebuilds a lost record from the metadata of its pack', async () => {
    await startArea();
    await download();
    const expectedArea = getArea();
    services.storage.entries.clear();

    await launchApp();

    expect(getArea()).toEqual(expectedArea);
  });

  it('reports the size of the database file as the stored bytes', async () => {
    databaseBytes = 4_200_000;

    expect(await store.getState().getStorageBytes()).toBe(4_200_000);
  });

  it('reports the sum of the packs when the database file is not found', async () => {
    await startArea();
    await download();

    expect(await store.getState().getStorageBytes()).toBe(getArea().bytes);
  });
});
