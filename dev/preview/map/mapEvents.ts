import type { Feature } from 'geojson';
import type { LngLat, Map as MapLibreMap, MapMouseEvent, MapTouchEvent, Point } from 'maplibre-gl';

import type { LatLon } from '@core/models/geo';
import { sizes } from '@core/tokens';
import type { MapViewProps } from '@services/map';

import { getViewport } from './camera';
import { isResourceError } from './resourceProtocol';

const LONG_PRESS_DELAY_MS = 500;

function toPosition({ lat, lng }: LngLat): LatLon {
  return { lat, lon: lng };
}

function queryFeatures(map: MapLibreMap, { x, y }: Point, layerIds: string[]): Feature[] {
  const layers = layerIds.filter((id) => map.getLayer(id));
  if (layers.length === 0) return [];
  const radius = sizes.touchTarget / 2;
  const features = map.queryRenderedFeatures(
    [
      [x - radius, y - radius],
      [x + radius, y + radius],
    ],
    { layers },
  );
  return features.map(({ id, geometry, properties }) => ({
    type: 'Feature',
    id,
    geometry,
    properties,
  }));
}

function listenForPresses(map: MapLibreMap, getProps: () => MapViewProps): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  function startPress({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    clearTimeout(longPressTimer);
    wasLongPress = false;
    longPressTimer = setTimeout(() => {
      wasLongPress = true;
      getProps().onLongPress?.(toPosition(lngLat));
    }, LONG_PRESS_DELAY_MS);
  }

  map.on('mousedown', startPress);
  map.on('touchstart', startPress);
  for (const type of ['mouseup', 'touchend', 'dragstart', 'remove'] as const) {
    map.on(type, () => clearTimeout(longPressTimer));
  }
  map.on('click', ({ lngLat, point }) => {
    if (wasLongPress) return;
    const { onPress, pressableLayerIds } = getProps();
    const features = queryFeatures(map, point, pressableLayerIds);
    onPress?.({ position: toPosition(lngLat), features });
  });
}

/** Translates the events of `map` into the callbacks of the current props. */
export function listenToMap(map: MapLibreMap, getProps: () => MapViewProps): void {
  listenForPresses(map, getProps);
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) getProps().onGestureStart?.();
  });
  map.on('moveend', () => getProps().onViewportChange?.(getViewport(map)));
  map.on('error', ({ error }) => {
    if (!isResourceError(error)) console.error(error);
  });
}
