import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildRouteFeatures } from '@core/map/routeFeatures';
import type { RouteShape } from '@core/models/route';
import { getRouteProfile } from '@core/route/profile';
import { getPositionAt } from '@core/route/sampling';
import { getSunState } from '@core/sunset/sun';

import { createTestServices, TEST_START_MS, type TestServices } from '../fakes/createTestServices';
import { renderApp, type TestApp } from '../renderApp';
import { pressButton } from '../routes/screenActions';
import { createRoute, TRAILHEAD } from './syntheticRoutes';

const MINUTES_PER_DAY = 24 * 60;

/** At the trailhead, on the date that tests start on. */
export const SUNSET_MS = getSunState(TRAILHEAD, TEST_START_MS).sunsetMs!;

export function createServicesBeforeSunset(minuteCount: number): TestServices {
  return createTestServices(SUNSET_MS - minuteCount * 60_000);
}

/** Launches the app with `shape` saved and selected on the Map tab. */
export async function openRoute(shape: RouteShape, services?: TestServices): Promise<TestApp> {
  const app = await renderApp({ services });
  await act(async () => {
    const { id } = await app.stores.routes.getState().addRoute(createRoute(shape));
    await app.stores.map.getState().selectRoute(id);
  });
  return app;
}

/** Presses Start, and delivers the first fix at `alongM`. */
export async function startHike(
  shape: RouteShape,
  { services, alongM = 0 }: { services?: TestServices; alongM?: number } = {},
): Promise<TestApp> {
  const app = await openRoute(shape, services);
  await pressButton('Start');
  await app.placeHiker(shape.geometry, alongM);
  return app;
}

/** Presses Start with no route selected. The hiker walks along `shape`. */
export async function startRecording(shape: RouteShape, services?: TestServices): Promise<TestApp> {
  const app = await renderApp({ services });
  await pressButton('Start');
  await app.placeHiker(shape.geometry);
  return app;
}

export async function pressRouteAt(app: TestApp, shape: RouteShape, alongM: number): Promise<void> {
  const profile = getRouteProfile(shape);
  const [wholeLine] = buildRouteFeatures(profile).features;
  await app.pressMap(getPositionAt(profile, alongM), [wholeLine!]);
}

export async function chooseSnow(label: string): Promise<void> {
  await pressButton(/^Snow mode/);
  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${label}`) })),
  );
}

/** Returns the minutes from the phone's clock to the first 24-hour time in `text`. */
export function parseMinutesFromNow({ services }: TestApp, text: string): number {
  const [, hours, minutes] = /(\d\d):(\d\d)/.exec(text)!;
  const now = new Date(services.clock.getNowMs());
  const difference = (Number(hours) - now.getHours()) * 60 + Number(minutes) - now.getMinutes();
  return (difference + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the accessible name of the element whose name matches `pattern`. */
export function readLabel(pattern: RegExp): string {
  const { props } = screen.getByLabelText(pattern);
  return props['aria-label'] ?? props.accessibilityLabel;
}

export function readMinutesToArrival(app: TestApp): number {
  return parseMinutesFromNow(app, readLabel(/^Arrival.* · /));
}
