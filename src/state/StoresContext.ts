import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { ExtractState } from 'zustand/vanilla';

import { useServices } from '@services/ServicesContext';

import type { Stores } from './createStores';

type StoreName = Exclude<keyof Stores, 'loaded'>;

export const StoresContext = createContext<Stores | null>(null);

/** For calling actions: `useStores().routes.getState().loadRoute(id)`. It never re-renders. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (stores === null) throw new Error('useStores must be called below StoresContext');
  return stores;
}

/**
 * Subscribes to part of a store. `selector` must return a stable value; wrap one that builds an
 * object in `useShallow`. In the background nothing re-renders, and on return everything is read again.
 */
export function useAppStore<Name extends StoreName, Selection>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  const store = useStores()[name];
  const { isForeground } = useServices().system;

  const subscribe = useCallback(
    (onChange: () => void) => {
      const notifyInForeground = (): void => {
        if (isForeground.getValue()) onChange();
      };
      const unsubscribeFromStore = store.subscribe(notifyInForeground);
      const unsubscribeFromSystem = isForeground.subscribe(notifyInForeground);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromSystem();
      };
    },
    [store, isForeground],
  );

  return useSyncExternalStore(subscribe, () =>
    selector(store.getState() as ExtractState<Stores[Name]>),
  );
}
