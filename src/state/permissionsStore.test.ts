import { createTestServices, type TestServices } from '@test/fakes/createTestServices';
import { flushPromises } from '@test/hikes/launchStores';

import { createPermissionsStore, type PermissionsStore } from './permissionsStore';

let services: TestServices;
let store: PermissionsStore;

beforeEach(() => {
  services = createTestServices();
  store = createPermissionsStore(services);
});

describe('the permissions store', () => {
  it('shows no prompt when it loads', async () => {
    services.location.access.status = 'undetermined';

    await store.getState().load();

    expect(services.location.access.promptCount).toBe(0);
  });

  it('reads a change made in the system settings on returning to the foreground', async () => {
    await store.getState().load();
    services.system.isForeground.setValue(false);
    services.location.access.status = 'approximate';

    services.system.isForeground.setValue(true);
    await flushPromises();

    expect(store.getState().locationAccess).toBe('approximate');
  });

  it('reads the other permissions when one system call fails', async () => {
    services.notifications.getPermission = () => Promise.reject(new Error('Context lost'));

    await store.getState().load();

    expect(store.getState().locationAccess).toBe('granted');
  });
});
