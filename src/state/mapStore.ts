import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Poi } from '@core/api/schemas';
import { computeOverviewBbox, getBboxCenter } from '@core/geo/bbox';
import type { Bbox, LatLon, MapStyleName } from '@core/models/geo';
import type { Place } from '@core/models/place';
import type { Route } from '@core/models/route';
import { wrapDegrees } from '@core/route/sampling';
import {
  createMapPreferencesRepository,
  type MapPreferences,
} from '@data/mapPreferencesRepository';
import type { MapViewport } from '@services/map';
import type { Services } from '@services/services';

import type { RoutesStore } from './routesStore';
import type { SessionStore } from './session/sessionState';

const OPENING_ZOOM = 13;
const HIKING_ZOOM = 14.5;

/** A sheet that replaces the route sheet or the navigation panel. */
export type MapSheet =
  | { kind: 'point'; alongM: number }
  | { kind: 'place'; place: Place }
  | { kind: 'poi'; poi: Poi }
  | { kind: 'daylight' }
  | { kind: 'snow' };

/** What the camera keeps in the uncovered part of the map. A pan or zoom makes it `free`. */
export type CameraFocus =
  | { kind: 'free' }
  | { kind: 'position'; zoom: number }
  | { kind: 'point'; center: LatLon; zoom?: number }
  | { kind: 'bbox'; bbox: Bbox };

export interface MapState extends MapPreferences {
  selectedRoute: Route | null;
  sheet: MapSheet | null;
  cameraFocus: CameraFocus;
  /** Of the Map tab; `null` until its map has loaded. */
  viewport: MapViewport | null;
  load(): Promise<void>;
  setStyleName(styleName: MapStyleName): void;
  setViewport(viewport: MapViewport): void;
  setCameraFocus(cameraFocus: CameraFocus): void;
  /** Keeps the current zoom, unless it is too far out to show trails. */
  followPosition(): void;
  /** Loads the route and fits the camera to it. Returns `false` when it cannot be read. */
  selectRoute(routeId: string): Promise<boolean>;
  clearRoute(): void;
  /** A place or point of interest is also brought into view. */
  openSheet(sheet: MapSheet): void;
  /** During a hike, a camera that the sheet had moved follows the hiker again. */
  closeSheet(): void;
}

export type MapStore = StoreApi<MapState>;

export function createMapStore(
  services: Pick<Services, 'storage' | 'system'>,
  { routes, session }: { routes: RoutesStore; session: SessionStore },
): MapStore {
  const repository = createMapPreferencesRepository(services.storage);

  function savePreferences(): void {
    const { styleName, lastCamera } = store.getState();
    // A failed write costs only the next launch's camera and style, so it is not reported.
    repository.save({ styleName, lastCamera }).catch(() => undefined);
  }

  const store = createStore<MapState>((set, get) => ({
    styleName: 'topo',
    lastCamera: null,
    selectedRoute: null,
    sheet: null,
    cameraFocus: { kind: 'position', zoom: OPENING_ZOOM },
    viewport: null,
    async load() {
      const { value } = await repository.load();
      if (value) set(value);
      services.system.isForeground.subscribe((isForeground) => {
        if (!isForeground) savePreferences();
      });
    },
    setStyleName(styleName) {
      set({ styleName });
      savePreferences();
    },
    setViewport(viewport) {
      // The bounds of a map that was panned across the antimeridian exceed 180 degrees.
      const { lat, lon } = getBboxCenter(viewport.bbox);
      const center = { lat, lon: wrapDegrees(lon) };
      set({ viewport, lastCamera: { center, zoom: viewport.zoom } });
    },
    setCameraFocus: (cameraFocus) => set({ cameraFocus }),
    followPosition() {
      const zoom = Math.max(get().viewport?.zoom ?? 0, OPENING_ZOOM);
      set({ cameraFocus: { kind: 'position', zoom } });
    },
    async selectRoute(routeId) {
      const route = await routes.getState().loadRoute(routeId);
      if (route === null) return false;
      const bbox = computeOverviewBbox(route.bbox);
      set({ selectedRoute: route, sheet: null, cameraFocus: { kind: 'bbox', bbox } });
      return true;
    },
    clearRoute: () => set({ selectedRoute: null, sheet: null }),
    openSheet(sheet) {
      set({ sheet });
      if (sheet.kind === 'place') set({ cameraFocus: { kind: 'point', center: sheet.place } });
      if (sheet.kind === 'poi') set({ cameraFocus: { kind: 'point', center: sheet.poi } });
    },
    closeSheet() {
      set({ sheet: null });
      const isCenteredOnSheet = get().cameraFocus.kind === 'point';
      if (isCenteredOnSheet && session.getState().session) get().followPosition();
    },
  }));

  async function reloadSelectedRoute(routeId: string): Promise<void> {
    const route = await routes.getState().loadRoute(routeId);
    if (store.getState().selectedRoute?.id !== routeId) return;
    store.setState({ selectedRoute: route, sheet: null });
  }

  // Keeps the selected route in step with a rename, a replacement or a deletion.
  routes.subscribe(({ summaries }, previous) => {
    const { selectedRoute, clearRoute } = store.getState();
    if (selectedRoute === null) return;
    const hasSelectedId = ({ id }: { id: string }): boolean => id === selectedRoute.id;
    const summary = summaries.find(hasSelectedId);
    if (summary === undefined) clearRoute();
    else if (summary !== previous.summaries.find(hasSelectedId))
      void reloadSelectedRoute(summary.id);
  });

  // A session has its own copy of the route, which the map shows instead of the selected one.
  session.subscribe((current, previous) => {
    if (current.session?.id === previous.session?.id) return;
    store.getState().clearRoute();
    if (current.session) store.setState({ cameraFocus: { kind: 'position', zoom: HIKING_ZOOM } });
  });

  // The Point sheet's `alongM` refers to the previous direction.
  session.subscribe((current, previous) => {
    const isRouteChanged = current.session?.followedRoute !== previous.session?.followedRoute;
    if (isRouteChanged && store.getState().sheet?.kind === 'point') store.getState().closeSheet();
  });

  return store;
}
