import { MY_POSITION_LABEL } from '@core/planner/draft';
import type { Place } from '@core/models/place';
import { MAX_CURRENT_FIX_AGE_MS } from '@core/session/fixes';
import { useServices } from '@services/ServicesContext';
import { useStores } from '@state/StoresContext';

/**
 * Returns a function that asks for location access if needed and resolves to the hiker's position.
 * Without a current, precise position it tells the hiker why, and resolves to `null`.
 */
export function useMyPosition(): () => Promise<Place | null> {
  const { clock } = useServices();
  const { messages, permissions, position } = useStores();

  return async () => {
    if (permissions.getState().locationAccess !== 'granted') {
      await permissions.getState().requestLocationAccess();
    }
    const { showMessage } = messages.getState();
    if (permissions.getState().locationAccess !== 'granted') {
      showMessage('To plan from your position, allow precise location in your phone’s settings.');
      return null;
    }
    const { fix } = position.getState();
    if (fix === null || clock.getNowMs() - fix.t > MAX_CURRENT_FIX_AGE_MS) {
      showMessage('Still looking for your position. Try again in a moment.');
      return null;
    }
    const { lat, lon, ele = null } = fix;
    return {
      id: 'my-position',
      label: MY_POSITION_LABEL,
      kind: 'other',
      lat,
      lon,
      elevationM: ele,
    };
  };
}
