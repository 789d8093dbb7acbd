import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { least } from 'd3-array';

import { containsPosition, getBboxCenter } from '../geo/bbox';
import { computeDistanceM } from '../geo/distance';
import { STYLE_TILE_SETS } from '../map/style/tileSchema';
import type { LatLon, MapStyleName } from '../models/geo';
import { getFullDetailZoom, getPackZoomRange } from '../tiles/styleResources';
import type { OfflineArea } from './area';

/** Why the stored areas cannot draw a view in full. */
export type StoredMapGap =
  | { kind: 'no-areas' }
  | { kind: 'outside'; nearestArea: OfflineArea }
  | { kind: 'other-style'; storedStyle: MapStyleName }
  | { kind: 'zoomed-out'; minZoom: number }
  | { kind: 'low-detail' };

export interface MapView {
  center: LatLon;
  zoom: number;
  styleName: MapStyleName;
}

function listDoneAreasAt(position: LatLon, areas: readonly OfflineArea[]): OfflineArea[] {
  return areas.filter(
    (area) =>
      area.state === 'done' && area.coveredBboxes.some((bbox) => containsPosition(bbox, position)),
  );
}

/** A satellite area also holds the topo tiles, so it draws both styles. */
function canDrawStyle(area: OfflineArea, styleName: MapStyleName): boolean {
  return STYLE_TILE_SETS[styleName].every((tileSet) =>
    STYLE_TILE_SETS[area.style].includes(tileSet),
  );
}

/** Returns `preferredStyle`, unless only the other style is stored at `position`. */
export function chooseStoredStyle(
  preferredStyle: MapStyleName,
  position: LatLon,
  areas: readonly OfflineArea[],
): MapStyleName {
  const areasHere = listDoneAreasAt(position, areas);
  if (areasHere.some((area) => canDrawStyle(area, preferredStyle))) return preferredStyle;
  return areasHere[0]?.style ?? preferredStyle;
}

export function findNearestDoneArea(
  position: LatLon,
  areas: readonly OfflineArea[],
): OfflineArea | undefined {
  return least(
    areas.filter((area) => area.state === 'done'),
    (area) => computeDistanceM(position, getBboxCenter(area.bbox)),
  );
}

/** Returns `null` when the view's centre is stored at its zoom. `style` is that of `view.styleName`. */
export function findStoredMapGap(
  view: MapView,
  style: StyleSpecification,
  areas: readonly OfflineArea[],
): StoredMapGap | null {
  const areasHere = listDoneAreasAt(view.center, areas);
  const [firstArea] = areasHere;
  if (firstArea === undefined) {
    const nearestArea = findNearestDoneArea(view.center, areas);
    return nearestArea ? { kind: 'outside', nearestArea } : { kind: 'no-areas' };
  }
  const ranges = areasHere
    .filter((area) => canDrawStyle(area, view.styleName))
    .map((area) => getPackZoomRange(style, area));
  if (ranges.length === 0) return { kind: 'other-style', storedStyle: firstArea.style };

  const minZoom = Math.min(...ranges.map((range) => range.minZoom));
  if (view.zoom < minZoom) return { kind: 'zoomed-out', minZoom };
  const tileZoom = Math.min(Math.floor(view.zoom), getFullDetailZoom(style));
  const isStored = ranges.some((range) => range.minZoom <= tileZoom && tileZoom <= range.maxZoom);
  return isStored ? null : { kind: 'low-detail' };
}
