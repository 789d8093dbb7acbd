import type { Map as MapLibreMap } from 'maplibre-gl';

import { clampBbox } from '@core/geo/bbox';
import type { CameraTarget, MapPadding, MapViewport } from '@services/map';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const MAX_PADDED_FRACTION = 0.9;
const MAX_FITTED_ZOOM = 17;

/** Shrinks a padding that would leave no room, for which `fitBounds` does nothing. */
function limitPadding(map: MapLibreMap, { top, right, bottom, left }: MapPadding): MapPadding {
  const { clientWidth, clientHeight } = map.getCanvas();
  const scaleX = Math.min(1, (clientWidth * MAX_PADDED_FRACTION + 1) / (left + right));
  const scaleY = Math.min(1, (clientHeight * MAX_PADDED_FRACTION + 1) / (top + bottom));
  return { top: top * scaleY, right: right * scaleX, bottom: bottom * scaleY, left: left * scaleX };
}

export function moveCamera(map: MapLibreMap, target: CameraTarget, durationMs: number): void {
  const padding = limitPadding(map, target.padding ?? NO_PADDING);
  if ('bbox' in target) {
    const options = { padding, duration: durationMs, linear: true, maxZoom: MAX_FITTED_ZOOM };
    map.fitBounds(target.bbox, options);
    return;
  }
  // The `padding` option of `easeTo` would persist, and add to that of the next `fitBounds`.
  map.easeTo({
    center: [target.center.lon, target.center.lat],
    zoom: target.zoom ?? map.getZoom(),
    offset: [(padding.left - padding.right) / 2, (padding.top - padding.bottom) / 2],
    duration: durationMs,
  });
}

export function getViewport(map: MapLibreMap): MapViewport {
  const bounds = map.getBounds();
  return {
    bbox: clampBbox([bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()]),
    zoom: map.getZoom(),
  };
}
