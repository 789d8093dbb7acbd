import { useSyncExternalStore } from 'react';

import { useServices } from '@services/ServicesContext';

export function useIsOnline(): boolean {
  const { isOnline } = useServices().system;
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}

export function useIsForeground(): boolean {
  const { isForeground } = useServices().system;
  return useSyncExternalStore(isForeground.subscribe, isForeground.getValue);
}
