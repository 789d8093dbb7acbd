import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';

import type { GeometryPoint, LatLon } from '@core/models/geo';
import { findPressedWaypointId } from '@core/planner/waypointOverlay';
import { createCoordinatesPlace, findPressedPlace } from '@core/search/places';
import { goBack } from '@features/common/goBack';
import { ChartMarkerOverlay } from '@features/map/ChartMarkerOverlay';
import { CreditsButton } from '@features/map/CreditsButton';
import { LayerButton } from '@features/map/LayerButton';
import { MapLayout } from '@features/map/MapLayout';
import { RouteOverlay } from '@features/map/RouteOverlay';
import { ScaleBar } from '@features/map/ScaleBar';
import { PlaceSheet } from '@features/search/PlaceSheet';
import type { MapPress, MapViewport } from '@services/map';
import { useAppStore } from '@state/StoresContext';
import { IconButton } from '@ui/IconButton';

import { DraftSheet } from './DraftSheet';
import { EditRouteLoader } from './EditRouteLoader';
import { PlannerMap } from './PlannerMap';
import { ResultSheet } from './ResultSheet';
import { useMyPosition } from './useMyPosition';
import { usePlanResult } from './usePlanResult';
import { COLLAPSED_ROW_COUNT } from './WaypointList';
import { WaypointSheet } from './WaypointSheet';

function toGeometryPoint({ lat, lon }: LatLon): GeometryPoint {
  return [lat, lon];
}

/** With the parameter `routeId`, it edits that saved plan. */
export function PlannerScreen(): ReactElement {
  const { routeId } = useLocalSearchParams<{ routeId?: string }>();
  const planner = useAppStore('planner', (state) => state);
  const { selectedPlace, selectPlace, closeDraft } = planner;
  const { waypoints } = planner.draft;
  const { route, isCurrent, isShown, showResult, hideResult } = usePlanResult();
  const getMyPosition = useMyPosition();
  const [selectedWaypointId, setSelectedWaypointId] = useState<string | null>(null);
  const [selectedM, setSelectedM] = useState<number | null>(null);
  const [isExpansionRequested, setIsExpansionRequested] = useState(false);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  // A touch on the map frees the camera, so that the map does not move under the finger.
  const [isCameraFree, setIsCameraFree] = useState(false);

  useEffect(() => closeDraft, [closeDraft]);

  const selectedWaypoint = waypoints.find(({ id }) => id === selectedWaypointId);
  const selectedPosition = selectedPlace ?? selectedWaypoint;
  const shownRoute = isShown ? route : null;
  const isExpanded = isExpansionRequested && waypoints.length > COLLAPSED_ROW_COUNT;
  // The result and the expanded list need the room that these controls take.
  const hasMapControls = !isShown && !isExpanded;
  const focusPoints = useMemo(() => {
    if (isCameraFree) return [];
    if (selectedPosition) return [toGeometryPoint(selectedPosition)];
    return [...waypoints.map(toGeometryPoint), ...(shownRoute?.reply.geometry ?? [])];
  }, [isCameraFree, selectedPosition, waypoints, shownRoute]);

  const focusWaypoint = useCallback((waypointId: string) => {
    setSelectedWaypointId(waypointId);
    setIsCameraFree(false);
  }, []);

  function handleMapPress({ position, features }: MapPress): void {
    const waypointId = findPressedWaypointId(features);
    // A tap on bare ground offers to add that point, as the alternative to a long press.
    const isPointOffered = !isShown && !selectedPosition;
    const point = isPointOffered ? createCoordinatesPlace(position) : null;
    setIsCameraFree(true);
    setSelectedWaypointId(waypointId);
    selectPlace(waypointId === null ? (findPressedPlace(features) ?? point) : null);
  }

  function handleMapLongPress(position: LatLon): void {
    setIsCameraFree(true);
    selectPlace(null);
    if (selectedWaypoint) planner.relocateWaypoint(selectedWaypoint.id, position);
    else planner.addWaypoint(position);
  }

  function openSearch(): void {
    setIsCameraFree(false);
    setSelectedWaypointId(null);
    router.push({ pathname: '/search', params: { from: 'planner' } });
  }

  async function selectMyPosition(): Promise<void> {
    const place = await getMyPosition();
    if (place === null) return;
    setIsCameraFree(false);
    setSelectedWaypointId(null);
    selectPlace(place);
  }

  function computeAndFit(): void {
    setIsCameraFree(false);
    setSelectedM(null);
    showResult();
  }

  function renderSheet(): ReactElement {
    if (selectedPlace) {
      return (
        <PlaceSheet place={selectedPlace} onClose={() => selectPlace(null)} onAdded={hideResult} />
      );
    }
    if (selectedWaypoint) {
      return (
        <WaypointSheet waypoint={selectedWaypoint} onClose={() => setSelectedWaypointId(null)} />
      );
    }
    if (shownRoute) {
      return (
        <ResultSheet
          {...shownRoute}
          selectedM={selectedM}
          onSelect={setSelectedM}
          onEdit={hideResult}
        />
      );
    }
    return (
      <DraftSheet
        isExpanded={isExpanded}
        onExpandedChange={setIsExpansionRequested}
        onWaypointPress={focusWaypoint}
        onCompute={computeAndFit}
      />
    );
  }

  const editingButtons = [
    <IconButton key="search" icon="magnify" label="Search places" onPress={openSearch} />,
    <LayerButton key="layer" />,
    <IconButton
      key="position"
      icon="crosshairs-gps"
      label="My position"
      onPress={() => void selectMyPosition()}
    />,
  ];

  return (
    <>
      <MapLayout
        topLeft={<IconButton icon="arrow-left" label="Back" onPress={goBack} />}
        isTopLeftNarrow
        rail={hasMapControls ? editingButtons : []}
        bottomLeft={hasMapControls && <ScaleBar viewport={viewport} />}
        bottomRight={hasMapControls && <CreditsButton />}
        sheet={renderSheet()}
      >
        <PlannerMap
          focusPoints={focusPoints}
          onPress={handleMapPress}
          onLongPress={handleMapLongPress}
          onViewportChange={setViewport}
          onGestureStart={() => setIsCameraFree(true)}
        >
          {route && (
            // Drawn as fully walked, an out-of-date route is dimmed.
            <RouteOverlay
              shape={route.profile.shape}
              progressM={isCurrent ? null : route.profile.lengthM}
            />
          )}
          {shownRoute && <ChartMarkerOverlay shape={shownRoute.profile.shape} alongM={selectedM} />}
        </PlannerMap>
      </MapLayout>
      {routeId !== undefined && <EditRouteLoader key={routeId} routeId={routeId} />}
    </>
  );
}
