import { router } from 'expo-router';
import { useCallback } from 'react';

import { useStores } from '@state/StoresContext';

export const UNREADABLE_ROUTE_MESSAGE = 'This route could not be read.';

/** Returns a function that selects a route and goes to the Map tab, where Start follows it. */
export function useShowRouteOnMap(): (routeId: string) => Promise<void> {
  const { map, messages } = useStores();
  return useCallback(
    async (routeId) => {
      if (await map.getState().selectRoute(routeId)) router.navigate('/');
      else messages.getState().showMessage(UNREADABLE_ROUTE_MESSAGE);
    },
    [map, messages],
  );
}
