import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { computeBbox, expandBbox } from '@core/geo/bbox';
import { PLACE_LAYER_IDS } from '@core/map/style/placeLayers';
import type { GeometryPoint } from '@core/models/geo';
import { buildWaypointOverlay, WAYPOINT_LAYER_ID } from '@core/planner/waypointOverlay';
import { BaseMap } from '@features/map/BaseMap';
import { MapCamera } from '@features/map/MapCamera';
import { PositionOverlay } from '@features/map/PositionOverlay';
import { PlaceOverlay } from '@features/search/PlaceOverlay';
import type { CameraTarget, MapViewProps } from '@services/map';
import { useServices } from '@services/ServicesContext';
import { useAppStore, useStores } from '@state/StoresContext';

const PRESSABLE_LAYER_IDS = [WAYPOINT_LAYER_ID, ...PLACE_LAYER_IDS];
const SINGLE_POINT_MARGIN_M = 800;
const PLAN_MARGIN_M = 100;
const WORLD_CAMERA: CameraTarget = { center: { lat: 30, lon: 0 }, zoom: 1 };

function fitPoints(points: GeometryPoint[]): CameraTarget | null {
  if (points.length === 0) return null;
  const marginM = points.length === 1 ? SINGLE_POINT_MARGIN_M : PLAN_MARGIN_M;
  return { bbox: expandBbox(computeBbox(points), marginM) };
}

interface PlannerMapProps extends Pick<
  MapViewProps,
  'onPress' | 'onLongPress' | 'onGestureStart' | 'onViewportChange'
> {
  /** The camera keeps these in view; it stays where it is for an empty list. Memoize it. */
  focusPoints: GeometryPoint[];
  /** Further overlays. */
  children: ReactNode;
}

/** The map with the numbered waypoints and the selected place. */
export function PlannerMap({ focusPoints, children, ...handlers }: PlannerMapProps): ReactElement {
  const { MapOverlay } = useServices().map;
  const stores = useStores();
  const waypoints = useAppStore('planner', (state) => state.draft.waypoints);
  const selectedPlace = useAppStore('planner', (state) => state.selectedPlace);
  const waypointOverlay = useMemo(() => buildWaypointOverlay(waypoints), [waypoints]);
  const target = useMemo(() => fitPoints(focusPoints), [focusPoints]);
  const [initialCamera] = useState(
    () => target ?? stores.map.getState().lastCamera ?? WORLD_CAMERA,
  );

  return (
    <BaseMap initialCamera={initialCamera} pressableLayerIds={PRESSABLE_LAYER_IDS} {...handlers}>
      <MapCamera target={target} />
      {children}
      {selectedPlace && <PlaceOverlay place={selectedPlace} />}
      <PositionOverlay />
      <MapOverlay {...waypointOverlay} />
    </BaseMap>
  );
}
