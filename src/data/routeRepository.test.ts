import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { routeSummarySchema } from '@core/models/route';
import { computeGeometryStats } from '@core/route/profile';
import { createTestServices, setDiskFull } from '@test/fakes/createTestServices';
import { mutateText } from '@test/routes/mutations';
import { createRoute } from '@test/routes/samples';

import { createRouteRepository } from './routeRepository';

const V1_FILE = readFileSync('test/fixtures/routes-v1/route.jsonl', 'utf8');
const V1_RECORD = readFileSync('test/fixtures/routes-v1/record.json', 'utf8');
const V1_FILE_PATH = 'routes/track-1.jsonl';
const V1_RECORD_KEY = 'routes/track-1';

function setUp(stored: { file?: string; record?: string } = {}) {
  const services = createTestServices();
  const { files, storage } = services;
  if (stored.file !== undefined) files.entries.set(V1_FILE_PATH, stored.file);
  if (stored.record !== undefined) storage.entries.set(V1_RECORD_KEY, stored.record);
  return { services, files, storage, repository: createRouteRepository(storage, files) };
}

describe('version 1', () => {
  it('opens a record without reading the file', async () => {
    const { repository, files } = setUp({ file: V1_FILE, record: V1_RECORD });
    expect((await repository.loadRecords()).records).toMatchObject([
      { summary: { name: 'Höhenweg', ascentM: 50 }, session: { movingTimeS: 1200 } },
    ]);
    expect(files.readPaths).toEqual([]);
  });

  it('opens a file', async () => {
    const route = await setUp({ file: V1_FILE }).repository.loadRoute('track-1');
    expect(route.geometry.slice(0, 2)).toEqual([
      [46.5, 8.5, 1500],
      [46.501, 8.5],
    ]);
    expect(route).toMatchObject({
      segmentStartIndices: [0, 3],
      timestamps: [1820736000000, 1820736120000, null, 1820737200000, 1820737320000],
      waypoints: [{ label: 'Hütte' }],
    });
  });
});

describe('saving', () => {
  it('returns the route that was saved', async () => {
    const { repository } = setUp();
    const route = createRoute();
    await repository.saveRoute(route, null);
    expect(await repository.loadRoute(route.id)).toEqual(route);
  });

  it.each([undefined, NaN])('stores an elevation of %s as missing', async (elevationM) => {
    const { repository } = setUp();
    await repository.saveRoute({ ...createRoute(), geometry: [[1, 2, elevationM]] }, null);
    expect((await repository.loadRoute('ridge')).geometry).toStrictEqual([[1, 2]]);
  });

  it('keeps the record below 1.5 KB, so that 4,000 fit in 6 MB', async () => {
    const { repository, storage } = setUp();
    const geometry = fc.sample(fc.tuple(fc.noBias(fc.nat(50)), fc.noBias(fc.nat(50))), {
      seed: 1,
      numRuns: 5000,
    });
    const segmentStartIndices = Array.from({ length: 500 }, (_, index) => index * 10);
    const route = createRoute({ name: 'x'.repeat(80), geometry, segmentStartIndices });
    await repository.saveRoute(route, null);
    expect(storage.entries.get('routes/ridge')?.length).toBeLessThan(1500);
  });

  it('saves a route when only the key-value storage is full', async () => {
    const { repository, storage } = setUp();
    storage.setFull(true);
    await repository.saveRoute(createRoute(), null);
    expect((await repository.loadRecords()).records).toMatchObject([{ id: 'ridge' }]);
  });

  it('keeps the previous version when a replacement meets a full disk', async () => {
    const { repository, services } = setUp();
    await repository.saveRoute(createRoute(), null);
    setDiskFull(services, true);
    await expect(repository.saveRoute(createRoute({ name: 'New' }), null)).rejects.toThrow();
    expect((await repository.loadRecords()).records).toMatchObject([
      { summary: { name: 'Ridge' } },
    ]);
  });

  it('lists the new version when the record write of a replacement is lost', async () => {
    const { repository, storage } = setUp();
    await repository.saveRoute(createRoute(), null);
    storage.setFull(true);
    await repository.renameRoute('ridge', 'New', '2027-09-12T08:00:00.000Z');
    expect((await repository.loadRecords()).records).toMatchObject([{ summary: { name: 'New' } }]);
  });
});

describe('recovery', () => {
  it('rebuilds a missing record from the file', async () => {
    const { repository, storage } = setUp({ file: V1_FILE });
    await repository.loadRecords();
    expect(JSON.parse(storage.entries.get(V1_RECORD_KEY) ?? '')).toEqual(JSON.parse(V1_RECORD));
  });

  it('completes a deletion that removed only the file', async () => {
    const { repository, storage } = setUp({ record: V1_RECORD });
    expect(await repository.loadRecords()).toEqual({ records: [], unreadableCount: 0 });
    expect(storage.entries.size).toBe(0);
  });

  it('deletes a route when the removal of its record fails', async () => {
    const { repository, storage } = setUp({ file: V1_FILE, record: V1_RECORD });
    jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await repository.deleteRoute('track-1');
    expect((await repository.loadRecords()).records).toEqual([]);
  });

  it('keeps a copy of an unreadable record when it rebuilds it', async () => {
    const { repository, storage } = setUp({ file: V1_FILE, record: '{"vers' });
    expect((await repository.loadRecords()).records).toHaveLength(1);
    expect(storage.entries.get(`unreadable/${V1_RECORD_KEY}`)).toBe('{"vers');
  });

  it('counts a route of a later version as unreadable and leaves it unchanged', async () => {
    const file = V1_FILE.replaceAll('"version":1', '"version":2');
    const record = '{"version":2}';
    const { repository, files, storage } = setUp({ file, record });
    expect(await repository.loadRecords()).toEqual({ records: [], unreadableCount: 1 });
    expect([...files.entries.values(), ...storage.entries.values()]).toEqual([file, record]);
  });

  it('accounts for a mutated route, changes no file, and opens the other route', async () => {
    const record = fc.oneof(fc.constant(undefined), fc.constant(V1_RECORD), mutateText(V1_RECORD));
    await fc.assert(
      fc.asyncProperty(mutateText(V1_FILE), record, async (file, record) => {
        const { repository, files } = setUp({ file, record });
        await repository.saveRoute(createRoute(), null);

        const { records, unreadableCount } = await repository.loadRecords();

        expect(records.length + unreadableCount).toBe(2);
        expect(files.entries.get(V1_FILE_PATH)).toBe(file);
        expect((await repository.loadRoute('ridge')).name).toBe('Ridge');
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('returns a usable route or rejects for any mutation of a file', async () => {
    await fc.assert(
      fc.asyncProperty(mutateText(V1_FILE), async (file) => {
        const route = await setUp({ file })
          .repository.loadRoute('track-1')
          .catch(() => null);
        if (route === null) return true;
        const { distanceM, ascentM } = computeGeometryStats(route);
        return routeSummarySchema.safeParse({ ...route, distanceM, ascentM }).success;
      }),
      { seed: 1, numRuns: 1500 },
    );
  });
});
