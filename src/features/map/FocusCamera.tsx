import { useMemo, type ReactElement } from 'react';

import { computeBbox, computeOverviewBbox, getBboxCenter } from '@core/geo/bbox';
import { getRouteProfile } from '@core/route/profile';
import { getPositionAt } from '@core/route/sampling';
import type { CameraTarget } from '@services/map';
import { useAppStore } from '@state/StoresContext';

import { MapCamera } from './MapCamera';
import { REGION_ZOOM, useMapRegions } from './useMapRegions';
import { useShownRoute } from './useShownRoute';

/** About 11 m. Smaller changes do not move the camera, so the map stays idle while the hiker does. */
const FOLLOW_STEPS_PER_DEGREE = 10_000;
/** Below this zoom the map shows a continent, which is where it opens with nothing else to show. */
const MIN_REGIONAL_ZOOM = 4;

function useFixCoordinate(axis: 'lat' | 'lon'): number | null {
  return useAppStore(
    'position',
    ({ fix }) => fix && Math.round(fix[axis] * FOLLOW_STEPS_PER_DEGREE) / FOLLOW_STEPS_PER_DEGREE,
  );
}

/** Follows the hiker. While the Point sheet is open, it keeps that point in view too. */
function PositionCamera({ zoom }: { zoom: number }): ReactElement {
  const lat = useFixCoordinate('lat');
  const lon = useFixCoordinate('lon');
  const shape = useShownRoute();
  const pointM = useAppStore('map', ({ sheet }) => (sheet?.kind === 'point' ? sheet.alongM : null));
  const isZoomedOut = useAppStore(
    'map',
    ({ lastCamera }) => (lastCamera?.zoom ?? 0) < MIN_REGIONAL_ZOOM,
  );
  const [firstRegion] = useMapRegions();
  const fallbackBbox = isZoomedOut && lat === null ? firstRegion?.bbox : undefined;

  const target = useMemo((): CameraTarget | null => {
    if (lat === null || lon === null) {
      return fallbackBbox ? { center: getBboxCenter(fallbackBbox), zoom: REGION_ZOOM } : null;
    }
    if (shape === null || pointM === null) return { center: { lat, lon }, zoom };
    const point = getPositionAt(getRouteProfile(shape), pointM);
    return {
      bbox: computeOverviewBbox(
        computeBbox([
          [lat, lon],
          [point.lat, point.lon],
        ]),
      ),
    };
  }, [lat, lon, zoom, shape, pointM, fallbackBbox]);

  return <MapCamera target={target} />;
}

/** Moves the Map tab's camera as the map store's `cameraFocus` asks. */
export function FocusCamera(): ReactElement {
  const focus = useAppStore('map', (state) => state.cameraFocus);
  if (focus.kind === 'position') return <PositionCamera zoom={focus.zoom} />;
  return <MapCamera target={focus.kind === 'free' ? null : focus} />;
}
