import type { FeatureCollection } from 'geojson';
import { memo, useMemo, type ReactElement } from 'react';

import { toLineCoordinates, toLinesFeature } from '@core/map/lineFeatures';
import { REJOIN_LAYERS, SUNSET_POINT_LAYERS, toFeatureCollection } from '@core/map/markerOverlays';
import { buildTrackLayers } from '@core/map/routeLayers';
import type { LatLon } from '@core/models/geo';
import type { RouteShape } from '@core/models/route';
import { cacheByIdentity } from '@core/route/cacheByIdentity';
import { getRouteProfile } from '@core/route/profile';
import { getPositionAt } from '@core/route/sampling';
import { EMPTY_TRACK } from '@core/session/track';
import { MarkerOverlay } from '@features/map/MarkerOverlay';
import { RouteOverlay } from '@features/map/RouteOverlay';
import { useServices } from '@services/ServicesContext';
import { useAppStore } from '@state/StoresContext';

import { useNavigationStatus } from './useNavigationStatus';
import { useRouteMarks } from './useRouteMarks';

type Line = readonly LatLon[];

const getCoordinates = cacheByIdentity((line: Line) =>
  toLineCoordinates(line.map(({ lat, lon }) => [lat, lon])),
);

function buildLineData(lines: readonly Line[]): FeatureCollection {
  const drawableLines = lines.filter((line) => line.length > 1);
  return toFeatureCollection([toLinesFeature(drawableLines.map(getCoordinates))]);
}

const CHUNK_LAYERS = buildTrackLayers('track-chunks');
const TAIL_LAYERS = buildTrackLayers('track-tail');

/** The finished part of the track rarely changes, so a fix sends only the short tail. */
function RecordedTrackOverlay(): ReactElement {
  const { MapOverlay } = useServices().map;
  const { chunks, tail } = useAppStore('session', (state) => state.session?.track ?? EMPTY_TRACK);
  const chunkData = useMemo(() => buildLineData(chunks), [chunks]);
  const tailData = useMemo(() => buildLineData([tail]), [tail]);
  return (
    <>
      <MapOverlay id="track-chunks" anchor="track" data={chunkData} layers={CHUNK_LAYERS} />
      <MapOverlay id="track-tail" anchor="track" data={tailData} layers={TAIL_LAYERS} />
    </>
  );
}

function RejoinOverlay(): ReactElement {
  const { MapOverlay } = useServices().map;
  const target = useNavigationStatus(({ route }) =>
    route?.isOffRoute ? route.matchedPosition : null,
  );
  const fix = useAppStore('session', (state) => (target && state.session?.lastFix) ?? null);
  const data = useMemo(() => buildLineData(target && fix ? [[target, fix]] : []), [target, fix]);
  return <MapOverlay id="rejoin" anchor="lineDetail" data={data} layers={REJOIN_LAYERS} />;
}

function FollowedRouteOverlay({ shape }: { shape: RouteShape }): ReactElement {
  const marks = useRouteMarks();
  const sunsetPosition =
    marks.sunsetM === null ? null : getPositionAt(getRouteProfile(shape), marks.sunsetM);
  return (
    <>
      <RouteOverlay shape={shape} {...marks} />
      <MarkerOverlay id="sunset-point" layers={SUNSET_POINT_LAYERS} position={sunsetPosition} />
    </>
  );
}

/** What the map draws during a hike. */
export const HikeOverlays = memo(function HikeOverlays(): ReactElement {
  const shape = useAppStore('session', (state) => state.session?.followedRoute ?? null);
  return (
    <>
      <RecordedTrackOverlay />
      {shape && <FollowedRouteOverlay shape={shape} />}
      <RejoinOverlay />
    </>
  );
});
