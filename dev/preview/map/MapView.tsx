import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap } from 'maplibre-gl';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import type { CameraTarget, MapViewProps } from '@services/map';

import { moveCamera } from './camera';
import { listenToMap } from './mapEvents';
import { LoadedStyleContext } from './MapOverlay';
import { mountedMaps } from './mountedMaps';
import { redirectRequest } from './resourceProtocol';
import { useLoadedStyle } from './useLoadedStyle';

function createMap(container: HTMLElement): MapLibreMap {
  const map = new MapLibreMap({
    container,
    transformRequest: redirectRequest,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
    renderWorldCopies: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  return map;
}

/** The maplibre-gl counterpart of the MapLibre Native view. */
export function MapView({ ref, ...props }: MapViewProps): ReactElement {
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const mapRef = useRef<MapLibreMap | null>(null);
  const containerRef = useRef<HTMLDivElement>(null);
  const earlyTargetRef = useRef<CameraTarget | null>(null);
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });

  const loadedStyle = useLoadedStyle(map, props);

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const newMap = createMap(containerRef.current);
    listenToMap(newMap, () => propsRef.current);
    moveCamera(newMap, earlyTargetRef.current ?? propsRef.current.initialCamera, 0);
    mountedMaps.add(newMap);
    mapRef.current = newMap;
    setMap(newMap);
    return () => {
      mapRef.current = null;
      mountedMaps.delete(newMap);
      newMap.remove();
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (target, durationMs) => {
        if (mapRef.current) moveCamera(mapRef.current, target, durationMs);
        else earlyTargetRef.current = target;
      },
    }),
    [],
  );

  return (
    <>
      <div
        ref={containerRef}
        style={{
          position: 'absolute',
          inset: 0,
          pointerEvents: props.isInteractive ? 'auto' : 'none',
        }}
      />
      <LoadedStyleContext value={loadedStyle}>{props.children}</LoadedStyleContext>
    </>
  );
}
