import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

/**
 * Ids of invisible layers in every base style, bottom to top. An overlay is inserted below its
 * anchor, so the drawing order does not depend on the order of mounting.
 */
export const OVERLAY_ANCHORS = {
  /** Below the opaque ground of the tiles, so visible only where a tile is missing. */
  belowTiles: 'anchor-below-tiles',
  /** The recorded track, below the route. */
  track: 'anchor-track',
  /** Below the base map's labels and icons. */
  line: 'anchor-line',
  /** Above `line`, still below the base map's labels and icons. */
  lineDetail: 'anchor-line-detail',
  pin: 'anchor-pin',
  position: 'anchor-position',
} as const;

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source with its layers. */
export interface Overlay {
  /** Source id; constant while the overlay is mounted. */
  id: string;
  anchor: keyof typeof OVERLAY_ANCHORS;
  /** Sent to the map only when its identity changes. */
  data: FeatureCollection;
  /** The ids stay the same while the overlay is mounted; filter, layout and paint may change. */
  layers: OverlayLayer[];
}

/** Images in assets/map/. */
export type OverlayImageName =
  'heading-arrow' | 'poi-pin' | 'route-arrow' | 'route-end' | 'sunset-pin' | 'waypoint-disc';

/** Pixels per point in those images; a layer sets `icon-size` to its inverse. */
export const OVERLAY_IMAGE_SCALE = 3;
