import { useCallback } from 'react';

import { useStores } from '@state/StoresContext';

import { goToMap } from './goToMap';

export const UNREADABLE_ROUTE_MESSAGE = 'This route could not be read.';

/** Returns a function that selects a route and goes to the Map tab, where Start follows it. */
export function useShowRouteOnMap(): (routeId: string) => Promise<void> {
  const { map, messages, session } = useStores();
  return useCallback(
    async (routeId) => {
      const { showMessage } = messages.getState();
      const runningSession = session.getState().session;
      if (runningSession !== null && runningSession.routeId !== routeId) {
        showMessage('Stop your hike first, then open another route.');
      } else if (runningSession !== null || (await map.getState().selectRoute(routeId))) {
        goToMap();
      } else {
        showMessage(UNREADABLE_ROUTE_MESSAGE);
      }
    },
    [map, messages, session],
  );
}
