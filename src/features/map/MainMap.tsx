import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getBboxCenter } from '@core/geo/bbox';
import type { LatLon } from '@core/models/geo';
import { HikeOverlays } from '@features/navigation/HikeOverlays';
import { useIsHiking } from '@features/navigation/useNavigationStatus';
import { AreaFeatureOverlay } from '@features/offline/AreaFeatureOverlay';
import { useAvailableMapStyle } from '@features/offline/useAvailableMapStyle';
import { PoiOverlay } from '@features/poi/PoiOverlay';
import { PlaceOverlay } from '@features/search/PlaceOverlay';
import type { CameraTarget } from '@services/map';
import { useAppStore, useStores } from '@state/StoresContext';

import { BaseMap } from './BaseMap';
import { ChartMarkerOverlay } from './ChartMarkerOverlay';
import { FocusCamera } from './FocusCamera';
import { PositionOverlay } from './PositionOverlay';
import { RouteOverlay } from './RouteOverlay';
import { PRESSABLE_LAYER_IDS, useMapPress } from './useMapPress';
import { useShownRoute } from './useShownRoute';

const WORLD_CAMERA: CameraTarget = { center: { lat: 30, lon: 0 }, zoom: 1 };

function SelectionOverlays(): ReactElement {
  const shape = useShownRoute();
  const sheet = useAppStore('map', (state) => state.sheet);
  return (
    <>
      {shape && sheet?.kind === 'point' && (
        <ChartMarkerOverlay shape={shape} alongM={sheet.alongM} />
      )}
      {sheet?.kind === 'place' && <PlaceOverlay place={sheet.place} />}
    </>
  );
}

/** The map of the Map tab, with everything that is drawn on it. */
export function MainMap(): ReactElement {
  const { map, planner } = useStores();
  const { setViewport, setCameraFocus } = map.getState();
  const [initialCamera] = useState(() => map.getState().lastCamera ?? WORLD_CAMERA);
  const viewport = useAppStore('map', (state) => state.viewport);
  const selectedRoute = useAppStore('map', (state) => state.selectedRoute);
  const chosenStyleName = useAppStore('map', (state) => state.styleName);
  const styleName = useAvailableMapStyle(chosenStyleName, viewport && getBboxCenter(viewport.bbox));
  const isHiking = useIsHiking();
  const handlePress = useMapPress();

  function addWaypoint(position: LatLon): void {
    planner.getState().addWaypoint(position);
    router.push('/planner');
  }

  return (
    <BaseMap
      styleName={styleName}
      initialCamera={initialCamera}
      pressableLayerIds={PRESSABLE_LAYER_IDS}
      onPress={handlePress}
      // During a hike, a wet or gloved touch must not replace the navigation with the planner.
      onLongPress={isHiking ? undefined : addWaypoint}
      onGestureStart={() => setCameraFocus({ kind: 'free' })}
      onViewportChange={setViewport}
    >
      <FocusCamera />
      <AreaFeatureOverlay viewport={viewport} />
      <PoiOverlay viewport={viewport} />
      {isHiking ? <HikeOverlays /> : selectedRoute && <RouteOverlay shape={selectedRoute} />}
      <SelectionOverlays />
      <PositionOverlay />
    </BaseMap>
  );
}
