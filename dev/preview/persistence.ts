import { createStore, del, entries, get, set } from 'idb-keyval';

import type { GeometryPoint } from '@core/models/geo';
import type { StandInDevice } from '@dev/stand-ins/createStandInDevice';
import type { StandInDisk } from '@dev/stand-ins/StandInDisk';

import { conditionsStore } from './conditions';

const PROGRESS_KEY = 'preview-progress';
const PATH_KEY = 'preview-path';

interface Progress {
  nowMs: number;
  distanceAlongM: number;
}

/** Mirrors `disk` to IndexedDB. A burst of writes to one key, as in a fast replay, is saved once. */
async function persistDisk(disk: StandInDisk, name: string): Promise<void> {
  const table = createStore(`preview-${name}`, name);
  for (const [key, text] of await entries<string, string>(table)) disk.entries.set(key, text);

  const changedKeys = new Set<string>();
  function saveChanges(): void {
    for (const key of changedKeys) {
      const text = disk.entries.get(key);
      void (text === undefined ? del(key, table) : set(key, text, table));
    }
    changedKeys.clear();
  }
  disk.changedKeys.subscribe((key) => {
    if (changedKeys.size === 0) setTimeout(saveChanges);
    changedKeys.add(key);
  });
}

async function persistHiker({ clock, hiker }: StandInDevice): Promise<void> {
  const progress: Progress | null = JSON.parse(localStorage.getItem(PROGRESS_KEY) ?? 'null');
  const geometry = await get<GeometryPoint[]>(PATH_KEY);
  if (progress) clock.setNowMs(progress.nowMs);
  if (geometry) await hiker.setPath(geometry, progress?.distanceAlongM);

  hiker.pathChanges.subscribe((newGeometry) => void set(PATH_KEY, newGeometry));
  addEventListener('pagehide', () => {
    const current: Progress = { nowMs: clock.getNowMs(), distanceAlongM: hiker.distanceAlongM };
    localStorage.setItem(PROGRESS_KEY, JSON.stringify(current));
  });
}

/** Restores the disk, the clock and the hiker, and keeps them for the next page load. */
export async function persistDevice(device: StandInDevice): Promise<void> {
  await Promise.all([persistDisk(device.storage, 'storage'), persistDisk(device.files, 'files')]);
  await persistHiker(device);
}

/** Deletes everything stored. Call it before any database is opened. */
export async function eraseDevice(): Promise<void> {
  localStorage.clear();
  conditionsStore.setState(conditionsStore.getInitialState());
  for (const { name } of await indexedDB.databases()) if (name) indexedDB.deleteDatabase(name);
}
