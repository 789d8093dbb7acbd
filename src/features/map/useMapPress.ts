import { ROUTE_PRESS_LAYER_ID } from '@core/map/routeLayers';
import { PLACE_LAYER_IDS } from '@core/map/style/placeLayers';
import { findPressedPoi, POI_LAYER_ID } from '@core/poi/poiOverlay';
import { findTappedAlongM } from '@core/route/passes';
import { getRouteProfile } from '@core/route/profile';
import { findPressedLinePlace, findPressedPlace } from '@core/search/places';
import { AREA_PLACE_LAYER_IDS } from '@features/offline/AreaFeatureOverlay';
import type { MapPress } from '@services/map';
import type { MapSheet } from '@state/mapStore';
import { useStores } from '@state/StoresContext';

import { useShownRoute } from './useShownRoute';

export const PRESSABLE_LAYER_IDS = [
  ROUTE_PRESS_LAYER_ID,
  POI_LAYER_ID,
  ...PLACE_LAYER_IDS,
  ...AREA_PLACE_LAYER_IDS,
];

/** Returns the handler that opens the sheet for what was pressed, or closes the open one. */
export function useMapPress(): (press: MapPress) => void {
  const { map, poi: poiStore, session } = useStores();
  const shape = useShownRoute();

  function findSheet({ position, features }: MapPress): MapSheet | null {
    const poi = findPressedPoi(features, poiStore.getState().pois);
    const place = findPressedPlace(features);
    const isRoutePressed = features.some(({ properties }) => properties?.part === 'whole');
    const { status } = session.getState();
    // During a hike, the time to a hut on the route matters more than the hut's details.
    if (shape && isRoutePressed && (status !== null || (!poi && !place))) {
      const alongM = findTappedAlongM(getRouteProfile(shape), position, status?.route?.progressM);
      return { kind: 'point', alongM };
    }
    if (place) return { kind: 'place', place };
    if (poi) return { kind: 'poi', poi };
    const linePlace = findPressedLinePlace(features, position);
    return linePlace && { kind: 'place', place: linePlace };
  }

  return (press) => {
    const sheet = findSheet(press);
    if (sheet) map.getState().openSheet(sheet);
    else map.getState().closeSheet();
  };
}
