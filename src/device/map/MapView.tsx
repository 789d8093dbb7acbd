import {
  Camera,
  Images,
  Map,
  type CameraRef,
  type CameraStop,
  type InitialViewState,
  type LngLat,
  type MapRef,
  type PressEvent,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import { useImperativeHandle, useMemo, useRef, useState, type ReactElement } from 'react';

import type { LatLon } from '@core/models/geo';
import { sizes } from '@core/tokens';
import type { CameraTarget, MapViewProps } from '@services/map';

/** Half the usual rate, to save battery. */
const FRAMES_PER_SECOND = 30;
const MAX_ZOOM = 18;
const PRESS_RADIUS = sizes.touchTarget / 2;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function fromLngLat([lon, lat]: LngLat): LatLon {
  return { lat, lon };
}

function toViewState(target: CameraTarget): InitialViewState {
  const padding = target.padding ?? NO_PADDING;
  if ('bbox' in target) return { bounds: target.bbox, padding };
  const center: LngLat = [target.center.lon, target.center.lat];
  return target.zoom === undefined ? { center, padding } : { center, padding, zoom: target.zoom };
}

function toCameraStop(target: CameraTarget, durationMs: number): CameraStop {
  const viewState = toViewState(target);
  return durationMs > 0 ? { ...viewState, duration: durationMs, easing: 'ease' } : viewState;
}

export function MapView({
  ref,
  mapStyle,
  images,
  initialCamera,
  isInteractive,
  pressableLayerIds,
  onPress,
  onLongPress,
  onGestureStart,
  onViewportChange,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const isLoadedRef = useRef(false);
  const pendingTargetRef = useRef<CameraTarget | null>(null);
  const [initialViewState] = useState(() => toViewState(initialCamera));
  // Map would serialise a style object on every render.
  const mapStyleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  async function moveCamera(target: CameraTarget, durationMs: number): Promise<void> {
    if (!isLoadedRef.current) {
      pendingTargetRef.current = target;
      return;
    }
    // Native calls reject when the view unmounts before they run, and then nothing needs them.
    await cameraRef.current?.setStop(toCameraStop(target, durationMs)).catch(() => undefined);
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (target, durationMs) => void moveCamera(target, durationMs),
  }));

  function reportViewport({ bounds, zoom }: ViewState): void {
    // Before the style loads, the camera is at the library's default position.
    if (isLoadedRef.current) onViewportChange?.({ bbox: bounds, zoom });
  }

  // The style is inline, so it loads without a network. The map's own load event waits for tiles.
  async function handleStyleLoad(): Promise<void> {
    isLoadedRef.current = true;
    const pendingTarget = pendingTargetRef.current;
    pendingTargetRef.current = null;
    if (pendingTarget !== null) await moveCamera(pendingTarget, 0);
    await mapRef.current?.getViewState().then(reportViewport, () => undefined);
  }

  async function queryFeatures([x, y]: PressEvent['point']): Promise<Feature[]> {
    // An empty layer list would query every layer.
    if (mapRef.current === null || pressableLayerIds.length === 0) return [];
    return mapRef.current.queryRenderedFeatures(
      [
        [x - PRESS_RADIUS, y - PRESS_RADIUS],
        [x + PRESS_RADIUS, y + PRESS_RADIUS],
      ],
      { layers: pressableLayerIds },
    );
  }

  async function handlePress({ lngLat, point }: PressEvent): Promise<void> {
    const features = await queryFeatures(point).catch(() => []);
    onPress?.({ position: fromLngLat(lngLat), features });
  }

  return (
    <Map
      ref={mapRef}
      mapStyle={mapStyleJson}
      // A SurfaceView ignores rounded corners and flashes during screen transitions.
      androidView="texture"
      preferredFramesPerSecond={FRAMES_PER_SECOND}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      // The app draws its own credits and scale bar, in type that is large enough.
      attribution={false}
      logo={false}
      compass={false}
      scaleBar={false}
      onPress={({ nativeEvent }) => void handlePress(nativeEvent)}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromLngLat(nativeEvent.lngLat))}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGestureStart?.()}
      onRegionDidChange={({ nativeEvent }) => reportViewport(nativeEvent)}
      onDidFinishLoadingStyle={() => void handleStyleLoad()}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
      <Images images={images} />
      {children}
    </Map>
  );
}
