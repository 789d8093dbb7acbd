import type { RouteShape } from '@core/models/route';
import { useAppStore } from '@state/StoresContext';

/** Returns the route on the Map tab: the followed one during a hike, otherwise the selected one. */
export function useShownRoute(): RouteShape | null {
  const selectedRoute = useAppStore('map', (state) => state.selectedRoute);
  return useAppStore('session', ({ session }) => (session ? session.followedRoute : selectedRoute));
}
