import { addReadRetry } from '@data/readRetry';
import type { Services } from '@services/services';

import { connectLocationTracking } from './connectLocationTracking';
import { connectPositionLostAlert } from './connectPositionLostAlert';
import { connectLockScreen } from './lockScreen/connectLockScreen';
import { createMapStore, type MapStore } from './mapStore';
import { createMessagesStore, type MessagesStore } from './messagesStore';
import { createOfflineStore, type OfflineStore } from './offline/offlineStore';
import { createPermissionsStore, type PermissionsStore } from './permissionsStore';
import { createPlannerStore, type PlannerStore } from './plannerStore';
import { createPoiStore, type PoiStore } from './poiStore';
import { createPositionStore, type PositionStore } from './positionStore';
import { createRouteImportStore, type RouteImportStore } from './routeImportStore';
import { createRoutesStore, type RoutesStore } from './routesStore';
import type { SessionStore } from './session/sessionState';
import { createSessionStore } from './session/sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export interface Stores {
  map: MapStore;
  messages: MessagesStore;
  offline: OfflineStore;
  permissions: PermissionsStore;
  planner: PlannerStore;
  poi: PoiStore;
  position: PositionStore;
  routeImport: RouteImportStore;
  routes: RoutesStore;
  session: SessionStore;
  settings: SettingsStore;
  /** Resolves when every store has read its stored state. */
  loaded: Promise<void>;
}

/** Creates the stores and starts loading them. It needs no React, so a headless launch uses it. */
export function createStores(baseServices: Services): Stores {
  const services = { ...baseServices, ...addReadRetry(baseServices) };
  const messages = createMessagesStore();
  const settings = createSettingsStore(services, { messages });
  const routes = createRoutesStore(services, { messages });
  const offline = createOfflineStore(services, { messages });
  const session = createSessionStore(services, { messages, offline, routes, settings });
  const routeImport = createRouteImportStore(services, { messages, routes });
  const permissions = createPermissionsStore(services);
  const position = createPositionStore(services, { permissions });
  const planner = createPlannerStore(services, { messages, routes });
  const poi = createPoiStore(services, { messages });
  const map = createMapStore(services, { routes, session });

  async function loadStores(): Promise<void> {
    await Promise.all(
      [settings, routes, planner, offline, permissions, map].map((store) =>
        store.getState().load(),
      ),
    );
    // Restoring a session needs the settings, and can save it to the routes.
    await session.getState().load();
    connectLocationTracking(services, { messages, permissions, position, session });
    connectPositionLostAlert(services, { session });
    connectLockScreen(services, { session, settings });
  }

  return {
    map,
    messages,
    offline,
    permissions,
    planner,
    poi,
    position,
    routeImport,
    routes,
    session,
    settings,
    loaded: loadStores(),
  };
}
