import type { ReactElement } from 'react';

import { useAppStore } from '@state/StoresContext';

import { BaseMap } from './BaseMap';
import { LayerButton } from './LayerButton';
import { MapLayout } from './MapLayout';
import { PositionOverlay } from './PositionOverlay';
import { RouteOverlay } from './RouteOverlay';

export function MapScreen(): ReactElement {
  const route = useAppStore('map', (state) => state.selectedRoute);
  return (
    <MapLayout rail={[<LayerButton key="layers" />]}>
      <BaseMap initialCamera={{ center: { lat: 46.5, lon: 8.5 }, zoom: 12 }}>
        {route && <RouteOverlay shape={route} />}
        <PositionOverlay />
      </BaseMap>
    </MapLayout>
  );
}
