import { createStores, type Stores } from '@state/createStores';

import { terminateProcess, type TestServices } from '../fakes/createTestServices';

/** Lets the calls that stores make without awaiting them run to completion. */
export function flushPromises(): Promise<void> {
  return new Promise(setImmediate);
}

/** Starts a new process on `services` without React, as a headless launch does. */
export async function launchStores(services: TestServices): Promise<Stores> {
  terminateProcess(services);
  const stores = createStores(services);
  services.location.backgroundTask = (fixes) => stores.session.getState().applyFixes(fixes);
  await stores.loaded;
  await flushPromises();
  return stores;
}
