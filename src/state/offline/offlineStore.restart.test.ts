import { buildMapStyle } from '@core/map/style/buildMapStyle';
import type { OfflineArea } from '@core/offline/area';
import type { TestServices } from '@test/fakes/createTestServices';
import { AREA_BBOX, buildArea } from '@test/offline/offlineSamples';
import { createOfflineTestServices, launchOfflineStore } from '@test/offline/offlineTestServices';
import { storeDoneArea } from '@test/offline/storeDoneArea';

import type { OfflineStore } from './offlineStore';

let services: TestServices;
let store: OfflineStore;

const getArea = (): OfflineArea => store.getState().areas[0]!;

async function launchApp(): Promise<void> {
  ({ store } = await launchOfflineStore(services));
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createOfflineTestServices();
  await storeDoneArea(services, buildArea());
});

describe('after a restart', () => {
  it('fails a done area whose pack is gone', async () => {
    services.offlinePacks.packs.clear();

    await launchApp();

    expect(getArea()).toMatchObject({ state: 'failed', failure: 'missing' });
  });

  it('fails a done area whose GeoJSON file is gone', async () => {
    services.files.entries.clear();

    await launchApp();

    expect(getArea()).toMatchObject({ state: 'failed', failure: 'missing' });
  });

  it('fails an area that was stored under another server address', async () => {
    services.serverUrl = 'https://maps.example';

    await launchApp();

    expect(getArea()).toMatchObject({ state: 'failed', failure: 'outdated' });
  });

  it('replaces the pack of an outdated area on resume', async () => {
    services.serverUrl = 'https://maps.example';
    services.remoteApi.getMapStyle = async (name) => buildMapStyle(name, services.serverUrl);
    await launchApp();

    await store.getState().resumeArea('area-1');
    await jest.advanceTimersByTimeAsync(10);
    await launchApp();

    const styleUrl = services.offlinePacks.packs.get('area-1')?.request.styleUrl;
    expect([getArea().state, styleUrl]).toEqual([
      'done',
      expect.stringContaining('https://maps.example/styles/topo.json'),
    ]);
  });

  it('keeps an unreadable record and rebuilds its area from the pack', async () => {
    services.storage.entries.set('areas/area-1', '{"version":');

    await launchApp();

    expect(getArea()).toMatchObject({ name: 'Marmot valley', state: 'done' });
    expect(services.storage.entries.get('unreadable/areas/area-1')).toBe('{"version":');
  });

  it('reports a failed verification when the pack store cannot be read', async () => {
    services.offlinePacks.listPackAreas = () => Promise.reject(new Error('database is corrupt'));

    await launchApp();

    expect(store.getState().verification).toBe('failed');
  });

  it('loads 50 areas without reading a file or making a request', async () => {
    for (let number = 2; number <= 50; number++) {
      await storeDoneArea(services, buildArea({ id: `area-${number}` }));
    }

    await launchApp();

    expect(store.getState().areas.map((area) => area.state)).toEqual(Array(50).fill('done'));
    expect([...services.files.readPaths, ...services.backend.requests]).toEqual([]);
  });

  it('lists a hut of two overlapping areas once', async () => {
    await storeDoneArea(services, buildArea({ id: 'area-2' }));
    await launchApp();

    expect(await store.getState().loadHuts(AREA_BBOX)).toEqual([
      { id: 'n1', kind: 'hut', label: 'Marmot Hut', lat: 46.497, lon: 8.488, elevationM: 1900 },
    ]);
  });

  it('fails an area whose GeoJSON turns out to be unreadable', async () => {
    services.files.entries.set('areas/area-1.json', '{"version":1,');
    await launchApp();

    await store.getState().loadHuts(AREA_BBOX);

    expect(getArea()).toMatchObject({ state: 'failed', failure: 'missing' });
  });
});
