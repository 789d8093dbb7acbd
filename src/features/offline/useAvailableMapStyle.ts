import type { LatLon, MapStyleName } from '@core/models/geo';
import { chooseStoredStyle } from '@core/offline/storedMap';
import { useIsOnline } from '@features/common/useSystemFlags';
import { useAppStore } from '@state/StoresContext';

/** Returns `preferredStyle`, except offline at a `position` where only the other style is stored. */
export function useAvailableMapStyle(
  preferredStyle: MapStyleName,
  position: LatLon | null,
): MapStyleName {
  const isOnline = useIsOnline();
  return useAppStore('offline', ({ areas }) =>
    isOnline || position === null
      ? preferredStyle
      : chooseStoredStyle(preferredStyle, position, areas),
  );
}
