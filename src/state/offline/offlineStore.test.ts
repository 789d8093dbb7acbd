import { buildMapStyle } from '@core/map/style/buildMapStyle';
import { MAX_AREA_BYTES, type OfflineArea } from '@core/offline/area';
import { REFUSAL_MESSAGE } from '@dev/stand-in-backend/standInBackend';
import { ServerUnavailableError } from '@services/remoteApi';
import { setDiskFull, type TestServices } from '@test/fakes/createTestServices';
import { COMPLETE_PACK_STATUS } from '@test/fakes/fakeOfflinePacks';
import { buildManifest, SELECTION } from '@test/offline/offlineSamples';
import { createOfflineTestServices, launchOfflineStore } from '@test/offline/offlineTestServices';

import type { MessagesStore } from '../messagesStore';
import { STALL_TIMEOUT_MS } from './downloadPack';
import type { OfflineStore } from './offlineStore';

let services: TestServices;
let messages: MessagesStore;
let store: OfflineStore;

const runPendingTasks = (): Promise<void> => jest.advanceTimersByTimeAsync(10);
const getArea = (): OfflineArea => store.getState().areas[0]!;
const listStates = (): string[] => store.getState().areas.map((area) => area.state);

async function startArea(): Promise<string> {
  await store.getState().createArea('Valley', SELECTION, buildManifest());
  await runPendingTasks();
  return getArea().id;
}

async function completePack(id: string): Promise<void> {
  await runPendingTasks();
  services.offlinePacks.reportStatus(id, COMPLETE_PACK_STATUS);
  await runPendingTasks();
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createOfflineTestServices();
  services.offlinePacks.completesImmediately = false;
  ({ store, messages } = await launchOfflineStore(services));
});

afterEach(() => void jest.clearAllTimers());

describe('downloads', () => {
  it('runs one area at a time, oldest first', async () => {
    const firstId = await startArea();
    await startArea();
    await startArea();

    await completePack(firstId);

    expect(listStates()).toEqual(['queued', 'downloading', 'done']);
  });

  it('fails the area when its GeoJSON cannot be fetched', async () => {
    services.offlinePacks.completesImmediately = true;
    services.remoteApi.getAreaFeatures = () => Promise.reject(new ServerUnavailableError());

    await startArea();

    expect(getArea()).toMatchObject({ state: 'failed', failure: 'connection' });
  });

  it('shows the message of a server that refuses the area', async () => {
    services.backend.mode = 'refusing';

    await startArea();

    expect([getArea().failure, ...messages.getState().queue]).toEqual(['refused', REFUSAL_MESSAGE]);
  });

  it('fails the area when the server stops covering part of it during the download', async () => {
    const id = await startArea();
    services.remoteApi.getManifest = async () =>
      buildManifest({ coverage: [[8.4, 46.4, 8.5, 46.6]] });

    await completePack(id);

    expect(getArea()).toMatchObject({ state: 'failed', failure: 'incomplete' });
  });

  it('creates no pack when the server no longer covers the area', async () => {
    services.remoteApi.getManifest = async () => buildManifest({ coverage: [] });

    await startArea();

    expect(services.offlinePacks.packs.size).toBe(0);
  });

  it('creates no pack when the served style has other URLs than the displayed one', async () => {
    services.remoteApi.getMapStyle = async (name) => buildMapStyle(name, 'http://internal-host');

    await startArea();

    expect([getArea().failure, services.offlinePacks.packs.size]).toEqual(['incompatible', 0]);
  });

  it('stops a download that passes the size limit', async () => {
    const id = await startArea();

    services.offlinePacks.reportStatus(id, { bytes: MAX_AREA_BYTES + 1 });
    await runPendingTasks();

    expect(getArea()).toMatchObject({ state: 'failed', failure: 'too-large' });
    expect(services.offlinePacks.packs.get(id)?.listener).toBeNull();
  });

  it('does not resume an area that passed the size limit', async () => {
    const id = await startArea();
    services.offlinePacks.reportStatus(id, { bytes: MAX_AREA_BYTES + 1 });
    await runPendingTasks();

    await store.getState().resumeArea(id);

    expect(getArea().state).toBe('failed');
  });

  it('does not fail a slow download that makes progress', async () => {
    const id = await startArea();

    for (const bytes of [1, 2, 3]) {
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 5000);
      services.offlinePacks.reportStatus(id, { bytes });
    }

    expect(getArea().state).toBe('downloading');
  });

  it('does not count time in the background as a stall', async () => {
    await startArea();
    services.system.isForeground.setValue(false);

    await jest.advanceTimersByTimeAsync(10 * STALL_TIMEOUT_MS);

    expect(getArea().state).toBe('downloading');
  });

  it('attributes a stall to a full disk when no space is left', async () => {
    await startArea();
    setDiskFull(services, true);

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(getArea().failure).toBe('disk-full');
  });

  it('starts a queued area when the network returns', async () => {
    services.system.isOnline.setValue(false);
    await startArea();

    services.system.isOnline.setValue(true);
    await runPendingTasks();

    expect(getArea().state).toBe('downloading');
  });

  it('continues after a resume that directly follows a pause', async () => {
    const id = await startArea();

    await Promise.all([store.getState().pauseArea(id), store.getState().resumeArea(id)]);
    await completePack(id);

    expect(getArea().state).toBe('done');
  });

  it('counts the space that queued areas need against a new area', async () => {
    await startArea();
    services.files.availableBytes = 50_000_000 + 1.5 * getArea().estimatedBytes;

    const blocker = await store.getState().createArea('Second', SELECTION, buildManifest());

    expect(blocker?.kind).toBe('no-space');
  });
});

describe('deleteArea', () => {
  it('leaves nothing of an area that is downloading', async () => {
    const id = await startArea();

    await store.getState().deleteArea(id);

    const { files, offlinePacks, storage } = services;
    expect([files.entries.size, storage.entries.size, offlinePacks.packs.size]).toEqual([0, 0, 0]);
  });

  it('suspends the running download while another pack is deleted', async () => {
    const doneId = await startArea();
    await completePack(doneId);
    const runningId = await startArea();
    let wasActive: boolean | undefined;
    services.offlinePacks.deletePack = async () => {
      wasActive = services.offlinePacks.packs.get(runningId)?.listener !== null;
    };

    await store.getState().deleteArea(doneId);
    await runPendingTasks();

    expect({ wasActive, states: listStates() }).toEqual({
      wasActive: false,
      states: ['downloading'],
    });
  });

  it('keeps the area listed and says so when the pack cannot be deleted', async () => {
    const id = await startArea();
    services.offlinePacks.deletePack = () => Promise.reject(new Error('database is locked'));

    await store.getState().deleteArea(id);

    expect(listStates()).toEqual(['failed']);
    expect(messages.getState().queue).toEqual(['Could not delete “Valley”. Try again.']);
  });
});
