import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { createContext, memo, use, useMemo, type ReactElement } from 'react';

import { OVERLAY_ANCHORS, type Overlay, type OverlayLayer } from '@core/map/overlay';

// GeoJSONSource serialises its data on every render, and new children make it render. The layers
// therefore arrive through a context, which updates them without rendering the source.
const LayersContext = createContext<Pick<Overlay, 'anchor' | 'layers'>>({
  anchor: 'line',
  layers: [],
});

/** The Android bridge reads `icon-padding` as an array, and crashes on the number form. */
function toNativeLayer(layer: OverlayLayer): OverlayLayer {
  if (layer.type !== 'symbol') return layer;
  const padding = layer.layout?.['icon-padding'];
  if (typeof padding !== 'number') return layer;
  return { ...layer, layout: { ...layer.layout, 'icon-padding': [padding] } };
}

const MemoizedLayer = memo(Layer);

function OverlayLayers({ source }: { source: string }): ReactElement[] {
  const { anchor, layers } = use(LayersContext);
  const nativeLayers = useMemo(() => layers.map(toNativeLayer), [layers]);
  return nativeLayers.map((layer) => (
    <MemoizedLayer key={layer.id} {...layer} source={source} beforeId={OVERLAY_ANCHORS[anchor]} />
  ));
}

const OverlaySource = memo(function OverlaySource({ id, data }: Pick<Overlay, 'id' | 'data'>) {
  return (
    <GeoJSONSource id={id} data={data}>
      <OverlayLayers source={id} />
    </GeoJSONSource>
  );
});

export function MapOverlay({ id, anchor, data, layers }: Overlay): ReactElement {
  return (
    <LayersContext value={{ anchor, layers }}>
      <OverlaySource id={id} data={data} />
    </LayersContext>
  );
}
