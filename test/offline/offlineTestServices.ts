import type { Manifest } from '@core/api/manifest';
import { createMessagesStore, type MessagesStore } from '@state/messagesStore';
import { createOfflineStore, type OfflineStore } from '@state/offline/offlineStore';

import {
  createTestServices,
  terminateProcess,
  type TestServices,
} from '../fakes/createTestServices';
import { buildManifest, FEATURES } from './offlineSamples';

/** Test services whose backend, in its mode `success`, answers with `manifest` and `FEATURES`. */
export function createOfflineTestServices(manifest: Manifest = buildManifest()): TestServices {
  const services = createTestServices();
  const { backend } = services;
  const { handleRequest } = backend;
  const bodies: Record<string, unknown> = { '/manifest.json': manifest, '/features': FEATURES };
  backend.handleRequest = (request) => {
    const reply = handleRequest(request);
    const body = backend.mode === 'success' ? bodies[request.path] : undefined;
    return { ...reply, body: body ?? reply.body };
  };
  return services;
}

/** Ends the previous process, and loads and verifies a new store. Needs Jest's fake timers. */
export async function launchOfflineStore(
  services: TestServices,
): Promise<{ store: OfflineStore; messages: MessagesStore }> {
  jest.clearAllTimers();
  terminateProcess(services);
  const messages = createMessagesStore();
  const store = createOfflineStore(services, { messages });
  await store.getState().load();
  await jest.advanceTimersByTimeAsync(10);
  return { store, messages };
}
