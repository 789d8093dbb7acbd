import { memo, useMemo, type ReactElement } from 'react';

import {
  buildEndpointFeatures,
  buildPartialChunkFeatures,
  buildRouteFeatures,
  getChunkIndex,
} from '@core/map/routeFeatures';
import { buildRouteLayers, ENDPOINT_LAYERS, PARTIAL_CHUNK_LAYERS } from '@core/map/routeLayers';
import type { RouteShape } from '@core/models/route';
import { getRouteProfile } from '@core/route/profile';
import { useServices } from '@services/ServicesContext';

interface RouteOverlayProps {
  /** Keep its identity stable: a new object is sent to the map again. */
  shape: RouteShape;
  /** The line is dimmed up to here. */
  progressM?: number | null;
  /** The line is dotted from here on. It applies only together with `progressM`. */
  sunsetM?: number | null;
}

/** The amber route line with its direction, start and end. */
export const RouteOverlay = memo(function RouteOverlay({
  shape,
  progressM = null,
  sunsetM = null,
}: RouteOverlayProps): ReactElement {
  const { MapOverlay } = useServices().map;
  const profile = getRouteProfile(shape);
  const endM = sunsetM ?? profile.lengthM;
  const progressIndex = progressM === null ? null : getChunkIndex(profile, progressM);
  const endIndex = getChunkIndex(profile, endM);

  const features = useMemo(() => buildRouteFeatures(profile), [profile]);
  const endpoints = useMemo(() => buildEndpointFeatures(profile), [profile]);
  const layers = useMemo(
    () => buildRouteLayers(progressIndex === null ? null : { progressIndex, endIndex }),
    [progressIndex, endIndex],
  );
  const partialChunks = useMemo(
    () => buildPartialChunkFeatures(profile, progressM ?? endM, endM),
    [profile, progressM, endM],
  );

  return (
    <>
      <MapOverlay id="route" anchor="line" data={features} layers={layers} />
      <MapOverlay
        id="route-partial-chunks"
        anchor="lineDetail"
        data={partialChunks}
        layers={PARTIAL_CHUNK_LAYERS}
      />
      <MapOverlay
        id="route-endpoints"
        anchor="lineDetail"
        data={endpoints}
        layers={ENDPOINT_LAYERS}
      />
    </>
  );
});
