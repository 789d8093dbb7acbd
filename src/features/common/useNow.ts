import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@services/ServicesContext';

import { useIsForeground } from './useSystemFlags';

/**
 * Returns the clock's time, rounded down to `intervalMs`, and re-renders when that value changes.
 * The timer stops in the background.
 */
export function useNow(intervalMs = 10_000): number {
  const { clock } = useServices();
  const isForeground = useIsForeground();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = isForeground ? setInterval(onChange, 1000) : undefined;
      return () => clearInterval(timer);
    },
    [isForeground],
  );

  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getNowMs() / intervalMs) * intervalMs,
  );
}
