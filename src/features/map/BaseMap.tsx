import { useMemo, useRef, type ReactElement } from 'react';

import { buildMapStyle } from '@core/map/style/buildMapStyle';
import type { MapStyleName } from '@core/models/geo';
import type { MapHandle, MapViewProps } from '@services/map';
import { useServices } from '@services/ServicesContext';
import { useAppStore } from '@state/StoresContext';

import { MapHandleContext } from './MapCamera';
import { MAP_IMAGES } from './mapImages';

const NO_LAYER_IDS: string[] = [];

interface BaseMapProps
  extends
    Pick<MapViewProps, 'initialCamera'>,
    Partial<Omit<MapViewProps, 'mapStyle' | 'images' | 'ref' | 'initialCamera'>> {
  /** Defaults to the style chosen with the layer switch. */
  styleName?: MapStyleName;
}

/** The topo or satellite map. Its children are overlays and a `MapCamera`. */
export function BaseMap({
  styleName,
  isInteractive = true,
  pressableLayerIds = NO_LAYER_IDS,
  ...viewProps
}: BaseMapProps): ReactElement {
  const { map, serverUrl } = useServices();
  const handle = useRef<MapHandle>(null);
  const units = useAppStore('settings', (state) => state.settings.units);
  const shownStyleName = useAppStore('map', (state) => styleName ?? state.styleName);
  const mapStyle = useMemo(
    () => buildMapStyle(shownStyleName, serverUrl, units),
    [shownStyleName, serverUrl, units],
  );

  return (
    <MapHandleContext value={handle}>
      <map.MapView
        ref={handle}
        mapStyle={mapStyle}
        images={MAP_IMAGES}
        isInteractive={isInteractive}
        pressableLayerIds={pressableLayerIds}
        {...viewProps}
      />
    </MapHandleContext>
  );
}
