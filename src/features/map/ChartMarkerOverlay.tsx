import type { ReactElement } from 'react';

import { SELECTED_POINT_LAYERS } from '@core/map/markerOverlays';
import type { RouteShape } from '@core/models/route';
import { getRouteProfile } from '@core/route/profile';
import { getPositionAt } from '@core/route/sampling';

import { MarkerOverlay } from './MarkerOverlay';

interface ChartMarkerOverlayProps {
  shape: RouteShape;
  /** The chart's `selectedM`. */
  alongM: number | null;
}

/** Marks the route point that is selected on the elevation chart. */
export function ChartMarkerOverlay({ shape, alongM }: ChartMarkerOverlayProps): ReactElement {
  const position = alongM === null ? null : getPositionAt(getRouteProfile(shape), alongM);
  return <MarkerOverlay id="selected-point" layers={SELECTED_POINT_LAYERS} position={position} />;
}
