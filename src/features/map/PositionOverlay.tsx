import { useMemo, type ReactElement } from 'react';

import { POSITION_LAYERS, toFeatureCollection, toPointFeature } from '@core/map/markerOverlays';
import { MAX_CURRENT_FIX_AGE_MS } from '@core/session/fixes';
import { useNow } from '@features/common/useNow';
import { useServices } from '@services/ServicesContext';
import { useAppStore } from '@state/StoresContext';

/** The hiker's position and heading. An old fix is a hollow ring. */
export function PositionOverlay(): ReactElement {
  const { MapOverlay } = useServices().map;
  const fix = useAppStore('position', (state) => state.fix);
  const headingDeg = useAppStore('position', (state) => state.headingDeg);
  const nowMs = useNow();
  const isStale = fix !== null && nowMs - fix.t > MAX_CURRENT_FIX_AGE_MS;

  const data = useMemo(() => {
    const properties = headingDeg === null ? { isStale } : { isStale, headingDeg };
    return toFeatureCollection(fix ? [toPointFeature(fix, properties)] : []);
  }, [fix, headingDeg, isStale]);

  return <MapOverlay id="position" anchor="position" data={data} layers={POSITION_LAYERS} />;
}
