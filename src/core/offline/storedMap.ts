import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { least } from 'd3-array';

import { containsPosition, getBboxCenter } from '../geo/bbox';
import { computeDistanceM } from '../geo/distance';
import { STYLE_TILE_SETS } from '../map/style/tileSchema';
import type { LatLon, MapStyleName } from '../models/geo';
import { getFullDetailZoom, getPackZoomRange } from '../tiles/styleResources';
import type { OfflineArea } from './area';

const OVERVIEW_ZOOM = 12;

/** Why the stored areas cannot draw a view in full. `storedView` is a view that they can draw. */
export type StoredMapGap =
  | { kind: 'no-areas' | 'other-style' | 'low-detail' }
  | { kind: 'outside' | 'zoomed-out'; storedView: { center: LatLon; zoom: number } };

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
  const storedTileSets = STYLE_TILE_SETS[area.style];
  return STYLE_TILE_SETS[styleName].every((tileSet) => storedTileSets.includes(tileSet));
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

function findOutsideGap(position: LatLon, areas: readonly OfflineArea[]): StoredMapGap {
  const storedViews = areas
    .filter((area) => area.state === 'done')
    .flatMap(({ coveredBboxes, minZoom }) =>
      coveredBboxes.map((bbox) => ({
        center: getBboxCenter(bbox),
        zoom: Math.max(minZoom, OVERVIEW_ZOOM),
      })),
    );
  const storedView = least(storedViews, ({ center }) => computeDistanceM(position, center));
  return storedView ? { kind: 'outside', storedView } : { kind: 'no-areas' };
}

/** Returns `null` when the view's centre is stored at its zoom. `style` is that of `view.styleName`. */
export function findStoredMapGap(
  view: MapView,
  style: StyleSpecification,
  areas: readonly OfflineArea[],
): StoredMapGap | null {
  const areasHere = listDoneAreasAt(view.center, areas);
  if (areasHere.length === 0) return findOutsideGap(view.center, areas);

  const ranges = areasHere.map((area) => getPackZoomRange(style, area));
  const minZoom = Math.min(...ranges.map((range) => range.minZoom));
  if (view.zoom < minZoom) {
    // A camera animation can end just below its target, so the target is not the limit itself.
    return { kind: 'zoomed-out', storedView: { center: view.center, zoom: minZoom + 0.5 } };
  }
  const tileZoom = Math.min(Math.floor(view.zoom), getFullDetailZoom(style));
  const areasAtZoom = areasHere.filter((area) => {
    const range = getPackZoomRange(style, area);
    return range.minZoom <= tileZoom && tileZoom <= range.maxZoom;
  });
  if (areasAtZoom.length === 0) return { kind: 'low-detail' };
  return areasAtZoom.some((area) => canDrawStyle(area, view.styleName))
    ? null
    : { kind: 'other-style' };
}
