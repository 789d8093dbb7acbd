import { SimulatedPhone } from '@test/hikes/SimulatedPhone';
import { createStraightShape } from '@test/hikes/syntheticRoutes';

/** Makes the first call for each path or key reject. */
function failFirstReads<Result>(read: (name: string, byteOffset?: number) => Promise<Result>) {
  const failedNames = new Set<string>();
  return async (name: string, byteOffset?: number): Promise<Result> => {
    if (failedNames.has(name)) return read(name, byteOffset);
    failedNames.add(name);
    throw new Error('I/O error');
  };
}

test('restores all stored data when each read fails once', async () => {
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
