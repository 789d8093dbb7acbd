import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import type { Bbox, MapStyleName } from '@core/models/geo';
import {
  isFrameUsable,
  projectBbox,
  unprojectFrame,
  type Frame,
} from '@core/offline/selectionFrame';
import { spacing } from '@core/tokens';
import { BaseMap } from '@features/map/BaseMap';
import { MapHandleContext } from '@features/map/MapCamera';
import { MapPaddingContext } from '@features/map/MapLayout';
import type { MapViewport } from '@services/map';
import { commonStyles } from '@ui/commonStyles';

import { SelectionFrame } from './SelectionFrame';

/** Left around a fitted frame, so that its handles can be dragged outwards. */
const FIT_MARGIN = spacing.lg;

/** Fits the camera to `bbox` without animation, because the frame follows only a camera at rest. */
function CameraFit({ bbox }: { bbox: Bbox }): null {
  const handle = use(MapHandleContext);
  const padding = use(MapPaddingContext);

  useEffect(() => {
    if (padding === null) return;
    const fitPadding = {
      ...padding,
      left: padding.left + FIT_MARGIN,
      right: padding.right + FIT_MARGIN,
    };
    handle?.current?.moveCamera({ bbox, padding: fitPadding }, 0);
  }, [handle, bbox, padding]);

  return null;
}

interface AreaSelectorProps {
  bbox: Bbox;
  styleName: MapStyleName;
  onChange: (bbox: Bbox) => void;
  /** Map overlays. */
  children: ReactNode;
}

/**
 * The map with the frame of `bbox`, for `MapLayout`. A pan or zoom moves the map under the frame and
 * so changes `bbox`. When the layout changes, `bbox` stays and the camera moves.
 */
export function AreaSelector({
  bbox,
  styleName,
  onChange,
  children,
}: AreaSelectorProps): ReactElement {
  const padding = use(MapPaddingContext);
  const [mapSize, setMapSize] = useState<LayoutRectangle | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const isGestureActive = useRef(false);

  const frame = mapSize && viewport && projectBbox(bbox, { ...mapSize, bbox: viewport.bbox });
  const bounds = mapSize &&
    padding && {
      left: padding.left,
      top: padding.top,
      right: mapSize.width - padding.right,
      bottom: mapSize.height - padding.bottom,
    };

  function selectFrame(selectedFrame: Frame | null, mapViewport: MapViewport | null): void {
    if (!selectedFrame || !mapViewport || !mapSize) return;
    onChange(unprojectFrame(selectedFrame, { ...mapSize, bbox: mapViewport.bbox }) ?? bbox);
  }

  function handleViewportChange(nextViewport: MapViewport): void {
    if (isGestureActive.current) selectFrame(frame, nextViewport);
    isGestureActive.current = false;
    setViewport(nextViewport);
  }

  return (
    <View
      style={commonStyles.fill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMapSize(layout)}
    >
      <BaseMap
        styleName={styleName}
        initialCamera={{ bbox }}
        onGestureStart={() => (isGestureActive.current = true)}
        onViewportChange={handleViewportChange}
      >
        {children}
        {frame && bounds && !isFrameUsable(frame, bounds) && <CameraFit bbox={bbox} />}
      </BaseMap>
      {frame && bounds && mapSize && (
        <SelectionFrame
          frame={frame}
          bounds={bounds}
          mapSize={mapSize}
          onChange={(draggedFrame) => selectFrame(draggedFrame, viewport)}
        />
      )}
    </View>
  );
}
