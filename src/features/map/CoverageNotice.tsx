import type { ReactElement } from 'react';

import { getBboxCenter, intersectBboxes } from '@core/geo/bbox';
import { findNearestRegion } from '@core/offline/selectionBbox';
import { useIsOnline } from '@features/common/useSystemFlags';
import type { MapViewport } from '@services/map';
import { useAppStore, useStores } from '@state/StoresContext';
import { ActionChip } from '@ui/ActionChip';
import { Chip } from '@ui/Chip';

import { REGION_ZOOM, useMapRegions } from './useMapRegions';

const NO_MAP_STATUS = { icon: 'map-marker-off-outline', label: 'No map of this area' } as const;

/** Online, explains a grey map outside the server's regions, and leads to the nearest one. */
export function CoverageNotice({
  viewport,
}: {
  viewport: MapViewport | null;
}): ReactElement | null {
  const { setCameraFocus } = useStores().map.getState();
  const regions = useMapRegions();
  const isOnline = useIsOnline();
  const hasRoute = useAppStore('map', (state) => state.selectedRoute !== null);
  if (!isOnline || viewport === null) return null;
  if (regions.some(({ bbox }) => intersectBboxes(bbox, viewport.bbox))) return null;

  const nearest = findNearestRegion(viewport.bbox, regions);
  if (nearest === undefined) return null;
  // The action would lead away from the selected route, and its second line would cover it.
  if (hasRoute) return <Chip {...NO_MAP_STATUS} isAccent />;
  return (
    <ActionChip
      {...NO_MAP_STATUS}
      actionLabel="Show the nearest"
      onPress={() =>
        setCameraFocus({ kind: 'point', center: getBboxCenter(nearest.bbox), zoom: REGION_ZOOM })
      }
    />
  );
}
