import type { Map as MapLibreMap } from 'maplibre-gl';

import type { LatLon } from '@core/models/geo';

/** In the order of mounting. Browser tests wait for these maps and press on them. */
export const mountedMaps = new Set<MapLibreMap>();

export function areMapsIdle(): boolean {
  return [...mountedMaps].every((map) => map.loaded() && !map.isMoving());
}

export function getTopMap(): MapLibreMap {
  const map = [...mountedMaps].findLast((candidate) => candidate.getContainer().checkVisibility());
  if (!map) throw new Error('No map is visible');
  return map;
}

/** Returns the window coordinates of `position` on the top map. */
export function projectPosition({ lat, lon }: LatLon): { x: number; y: number } {
  const map = getTopMap();
  const { x, y } = map.project([lon, lat]);
  const { left, top } = map.getContainer().getBoundingClientRect();
  return { x: left + x, y: top + y };
}
