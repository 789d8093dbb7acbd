import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { createContext, memo, use, type ReactElement } from 'react';

import { OVERLAY_ANCHORS, type Overlay } from '@core/map/overlay';

// GeoJSONSource serialises its data on every render, and new children make it render. The layers
// therefore arrive through a context, which updates them without rendering the source.
const LayersContext = createContext<Pick<Overlay, 'anchor' | 'layers'>>({
  anchor: 'line',
  layers: [],
});

const MemoizedLayer = memo(Layer);

function OverlayLayers({ source }: { source: string }): ReactElement[] {
  const { anchor, layers } = use(LayersContext);
  return layers.map((layer) => (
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
