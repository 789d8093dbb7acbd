import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import type { ComponentType, ReactNode, Ref } from 'react';

import type { Overlay } from '@core/map/overlay';
import type { Bbox, LatLon } from '@core/models/geo';

/** Points along each edge of the map that other views cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Without `zoom`, the camera keeps its current zoom. */
export type CameraTarget =
  { center: LatLon; zoom?: number; padding?: MapPadding } | { bbox: Bbox; padding?: MapPadding };

/** `bbox` spans the whole map view, covered parts included. North is always up. */
export interface MapViewport {
  bbox: Bbox;
  zoom: number;
}

export interface MapPress {
  position: LatLon;
  /** Features of `pressableLayerIds` within a touch target around the press, topmost first. */
  features: Feature[];
}

export interface MapHandle {
  /** A call made before the map has loaded is applied when it has. */
  moveCamera(target: CameraTarget, durationMs: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  mapStyle: StyleSpecification;
  /** Bundled images for overlay layers, by `icon-image` name. They need no network. */
  images: Record<string, number>;
  initialCamera: CameraTarget;
  isInteractive: boolean;
  /** Ids that are not in the style at the time of a press are ignored. */
  pressableLayerIds: string[];
  onPress?: (press: MapPress) => void;
  onLongPress?: (position: LatLon) => void;
  /** Called when the user starts to pan or zoom. */
  onGestureStart?: () => void;
  /** Called after the map has loaded, and each time the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  children?: ReactNode;
}

export interface MapService {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Render it at any depth below `MapView`. */
  MapOverlay: ComponentType<Overlay>;
}
