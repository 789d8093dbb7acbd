import { least } from 'd3-array';
import type { ReactElement } from 'react';

import { getBboxCenter, intersectBboxes } from '@core/geo/bbox';
import { computeDistanceM } from '@core/geo/distance';
import { useIsOnline } from '@features/common/useSystemFlags';
import type { MapViewport } from '@services/map';
import { useStores } from '@state/StoresContext';
import { ActionChip } from '@ui/ActionChip';

import { useMapRegions } from './useMapRegions';

/** Online, explains a grey map outside the server's regions, and leads to the nearest one. */
export function CoverageNotice({
  viewport,
}: {
  viewport: MapViewport | null;
}): ReactElement | null {
  const { setCameraFocus } = useStores().map.getState();
  const regions = useMapRegions();
  const isOnline = useIsOnline();
  if (!isOnline || viewport === null) return null;
  if (regions.some(({ bbox }) => intersectBboxes(bbox, viewport.bbox))) return null;

  const center = getBboxCenter(viewport.bbox);
  const nearest = least(regions, ({ bbox }) => computeDistanceM(center, getBboxCenter(bbox)));
  if (nearest === undefined) return null;
  return (
    <ActionChip
      icon="map-marker-off-outline"
      label="No map of this area"
      actionLabel="Show the nearest"
      onPress={() => setCameraFocus({ kind: 'bbox', bbox: nearest.bbox })}
    />
  );
}
