import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { CameraTarget, MapHandle } from '@services/map';

import { MapPaddingContext } from './MapLayout';

const MOVE_DURATION_MS = 450;

export const MapHandleContext = createContext<RefObject<MapHandle | null> | null>(null);

/**
 * Keeps `target` in the uncovered part of the map: it moves the camera when the identity of
 * `target` or the layout changes. Render it inside `BaseMap`; pass `null` to leave the camera alone.
 */
export function MapCamera({ target }: { target: CameraTarget | null }): null {
  const handle = use(MapHandleContext);
  const padding = use(MapPaddingContext);
  const isMotionReduced = useReducedMotion();
  const hasMoved = useRef(false);

  useEffect(() => {
    if (target === null) return;
    const durationMs = hasMoved.current && !isMotionReduced ? MOVE_DURATION_MS : 0;
    handle?.current?.moveCamera({ ...target, padding: padding ?? undefined }, durationMs);
    hasMoved.current = padding !== null;
  }, [handle, target, padding, isMotionReduced]);

  return null;
}
