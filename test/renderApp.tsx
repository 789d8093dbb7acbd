import { act, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import type { Feature } from 'geojson';

import type { GeometryPoint, LatLon } from '@core/models/geo';
import type { MapViewport } from '@services/map';
import { createStores, type Stores } from '@state/createStores';

import { AppProviders } from '../src/AppProviders';
import {
  createTestServices,
  terminateProcess,
  type TestServices,
} from './fakes/createTestServices';

const ROUTES_DIRECTORY = './app';

// With a cold cache, compiling the screens can take a minute. Loading them with this module keeps
// that time out of the first test's timeout.
const routeContext = getMockContext(ROUTES_DIRECTORY);
routeContext.keys().forEach(routeContext);

interface RenderAppOptions {
  /** The first screen, as in `/routes`. */
  url?: string;
  /** Pass services to arrange stored data, permissions or the clock before the launch. */
  services?: TestServices;
}

/** Every method runs inside `act`. Map methods address the map that was mounted last. */
export interface TestApp {
  services: TestServices;
  stores: Stores;
  /** Kills the process and launches the app again on the same phone. */
  restart(url?: string): Promise<TestApp>;
  /** Puts the hiker on `geometry`, which may be a single point, and delivers a fix there. */
  placeHiker(geometry: readonly GeometryPoint[], distanceAlongM?: number): Promise<void>;
  walk(speedKmh: number, durationS: number): Promise<void>;
  stand(durationS: number): Promise<void>;
  /** Advances the clock and the timers, and delivers no fix. */
  advanceTime(durationMs: number): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  setForeground(isForeground: boolean): Promise<void>;
  pressMap(position: LatLon, features?: Feature[]): Promise<void>;
  longPressMap(position: LatLon): Promise<void>;
  panMap(viewport: MapViewport): Promise<void>;
}

/** The period at which screens read the clock. */
const SCREEN_REFRESH_MS = 1000;

async function runInAct(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
}

async function runHiker(action: () => Promise<void>): Promise<void> {
  await runInAct(action);
  await runInAct(() => jest.advanceTimersByTimeAsync(SCREEN_REFRESH_MS));
}

/** Launches the whole app on fakes, with Jest's fake timers, and waits until it has loaded. */
export async function renderApp({
  url = '/',
  services = createTestServices(),
}: RenderAppOptions = {}): Promise<TestApp> {
  const { clock, hiker, location, map, system } = services;

  // The stores start timers before `renderRouter` would install the fake ones.
  jest.useFakeTimers();
  const stores = createStores(services);
  location.backgroundTask = (fixes) => stores.session.getState().applyFixes(fixes);
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} stores={stores}>
        {children}
      </AppProviders>
    ),
  });
  await runInAct(() => stores.loaded);

  return {
    services,
    stores,
    async restart(nextUrl) {
      screen.unmount();
      jest.clearAllTimers();
      terminateProcess(services);
      return renderApp({ url: nextUrl, services });
    },
    placeHiker: (geometry, distanceAlongM) =>
      runInAct(() => hiker.setPath(geometry, distanceAlongM)),
    walk: (speedKmh, durationS) => runHiker(() => hiker.walk(speedKmh, durationS)),
    stand: (durationS) => runHiker(() => hiker.stand(durationS)),
    advanceTime: (durationMs) =>
      runInAct(() => {
        clock.advanceMs(durationMs);
        return jest.advanceTimersByTimeAsync(durationMs);
      }),
    setOnline: (isOnline) => runInAct(() => system.isOnline.setValue(isOnline)),
    setForeground: (isForeground) => runInAct(() => system.isForeground.setValue(isForeground)),
    pressMap: (position, features) => runInAct(() => map.getView().press(position, features)),
    longPressMap: (position) => runInAct(() => map.getView().longPress(position)),
    panMap: (viewport) => runInAct(() => map.getView().pan(viewport)),
  };
}
