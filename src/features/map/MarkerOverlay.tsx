import { useMemo, type ReactElement } from 'react';

import { toFeatureCollection, toPointFeature } from '@core/map/markerOverlays';
import type { OverlayLayer } from '@core/map/overlay';
import type { LatLon } from '@core/models/geo';
import { useServices } from '@services/ServicesContext';

interface MarkerOverlayProps {
  id: string;
  layers: OverlayLayer[];
  position: LatLon | null;
}

/** One marker, or none when `position` is `null`. */
export function MarkerOverlay({ id, layers, position }: MarkerOverlayProps): ReactElement {
  const { MapOverlay } = useServices().map;
  const lat = position?.lat;
  const lon = position?.lon;
  const data = useMemo(() => {
    const isHidden = lat === undefined || lon === undefined;
    return toFeatureCollection(isHidden ? [] : [toPointFeature({ lat, lon })]);
  }, [lat, lon]);
  return <MapOverlay id={id} anchor="pin" data={data} layers={layers} />;
}
