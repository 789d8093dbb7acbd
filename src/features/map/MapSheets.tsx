import type { ReactElement } from 'react';

import { DaylightSheet } from '@features/navigation/DaylightSheet';
import { NavigationPanel } from '@features/navigation/NavigationPanel';
import { PointSheet } from '@features/navigation/PointSheet';
import { SnowSheet } from '@features/navigation/SnowSheet';
import { useIsHiking } from '@features/navigation/useNavigationStatus';
import { PoiSheet } from '@features/poi/PoiSheet';
import { PlaceSheet } from '@features/search/PlaceSheet';
import { useAppStore, useStores } from '@state/StoresContext';
import { Sheet } from '@ui/Sheet';

import { RouteSheet } from './RouteSheet';
import { StartButtons } from './StartButtons';
import { useShownRoute } from './useShownRoute';

/** The one sheet of the Map tab: the one that the hiker opened, or else the default for the mode. */
export function MapSheets(): ReactElement | null {
  const { closeSheet } = useStores().map.getState();
  const sheet = useAppStore('map', (state) => state.sheet);
  const selectedRoute = useAppStore('map', (state) => state.selectedRoute);
  const shape = useShownRoute();
  const isHiking = useIsHiking();

  switch (sheet?.kind) {
    case 'point':
      return shape && <PointSheet shape={shape} alongM={sheet.alongM} onClose={closeSheet} />;
    case 'place':
      return <PlaceSheet place={sheet.place} onClose={closeSheet} />;
    case 'poi':
      return <PoiSheet poi={sheet.poi} onClose={closeSheet} />;
    case 'daylight':
      return <DaylightSheet onClose={closeSheet} />;
    case 'snow':
      return <SnowSheet onClose={closeSheet} />;
    case undefined:
      if (isHiking) return <NavigationPanel />;
      if (selectedRoute) return <RouteSheet route={selectedRoute} />;
      return <Sheet footer={<StartButtons route={null} />} />;
  }
}
