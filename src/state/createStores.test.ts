import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { createTestServices } from '@test/fakes/createTestServices';
import { launchStores } from '@test/hikes/launchStores';
import { SimulatedPhone } from '@test/hikes/SimulatedPhone';
import { createStraightShape } from '@test/hikes/syntheticRoutes';
import { mutateText } from '@test/routes/mutations';

/** Makes the first call for each path or key reject. */
function failFirstReads<Result>(read: (name: string, byteOffset?: number) => Promise<Result>) {
  const failedNames = new Set<string>();
  return async (name: string, byteOffset?: number): Promise<Result> => {
    if (failedNames.has(name)) return read(name, byteOffset);
    failedNames.add(name);
    throw new Error('I/O error');
  };
}

it('restores all stored data when each read fails once', async () => {
  const phone = await SimulatedPhone.startHike(createStraightShape(4000, 0));
  await phone.stores.settings.getState().updateSettings({ sunsetMarginMin: 120 });
  phone.stores.planner.getState().addWaypoint({ lat: 46.5, lon: 8.5 });
  const { files, storage } = phone.services;
  files.readText = failFirstReads(files.readText);
  files.listFiles = failFirstReads(files.listFiles);
  storage.getItem = failFirstReads(storage.getItem);
  storage.getEntries = failFirstReads(storage.getEntries);

  await phone.restart();

  const { messages, planner, routes, settings } = phone.stores;
  expect(messages.getState().queue).toEqual([]);
  expect(settings.getState().settings.sunsetMarginMin).toBe(120);
  expect(planner.getState().draft.waypoints).toHaveLength(1);
  expect(routes.getState().summaries).toHaveLength(1);
  expect(phone.state.status?.route).toBeTruthy();
});

test.each<['files' | 'storage', string, string]>([
  ['storage', 'settings', 'settings-v1.json'],
  ['storage', 'map', 'map-v1.json'],
  ['storage', 'planner-draft', 'planner-draft-v1.json'],
  ['files', 'planner/result.json', 'planner-result-v1.json'],
  ['files', 'poi/cache.json', 'poi-cache-v1.json'],
])('loads any corruption of %s %s and leaves it unchanged', async (disk, key, fixtureName) => {
  const readFixture = (name: string) => readFileSync(`test/fixtures/${name}`, 'utf8');
  const property = fc.asyncProperty(mutateText(readFixture(fixtureName)), async (text) => {
    const services = createTestServices();
    services.storage.entries.set('planner-draft', readFixture('planner-draft-v1.json'));
    services[disk].entries.set(key, text);

    const { planner, poi } = await launchStores(services);
    await Promise.all([planner.getState().loadResult(), poi.getState().loadCache()]);

    expect(services[disk].entries.get(key)).toBe(text);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
