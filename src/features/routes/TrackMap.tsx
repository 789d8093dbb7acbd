import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { expandBbox } from '@core/geo/bbox';
import type { Route } from '@core/models/route';
import { colors, radii, sizes, spacing } from '@core/tokens';
import { BaseMap } from '@features/map/BaseMap';
import { ChartMarkerOverlay } from '@features/map/ChartMarkerOverlay';
import { CreditsButton } from '@features/map/CreditsButton';
import { MapCamera } from '@features/map/MapCamera';
import { MapPaddingContext } from '@features/map/MapLayout';
import { RouteOverlay } from '@features/map/RouteOverlay';
import { commonStyles } from '@ui/commonStyles';
import { useMeasuredHeight } from '@ui/useMeasuredHeight';

/** Keeps the camera from zooming in too far on a track of a few metres. */
const BBOX_MARGIN_M = 100;
const PADDING_HEIGHT_RATIO = 0.1;

interface TrackMapProps {
  route: Route;
  /** The point that is selected on the elevation chart. */
  selectedM: number | null;
}

/** A map that shows the whole track. It takes no gestures, so that the page scrolls over it. */
export function TrackMap({ route, selectedM }: TrackMapProps): ReactElement {
  const camera = useMemo(() => ({ bbox: expandBbox(route.bbox, BBOX_MARGIN_M) }), [route]);
  const [height, onLayout] = useMeasuredHeight();
  // The right edge leaves room for the credits button.
  const padding = useMemo(() => {
    if (height === null) return null;
    const margin = height * PADDING_HEIGHT_RATIO;
    return { top: margin, right: margin + sizes.touchTarget, bottom: margin, left: margin };
  }, [height]);

  return (
    <View style={styles.frame} onLayout={onLayout}>
      <View style={[StyleSheet.absoluteFill, commonStyles.ignoreTouches]}>
        <BaseMap initialCamera={camera} isInteractive={false}>
          <MapPaddingContext value={padding}>
            <MapCamera target={camera} />
          </MapPaddingContext>
          <RouteOverlay shape={route} />
          <ChartMarkerOverlay shape={route} alongM={selectedM} />
        </BaseMap>
      </View>
      <CreditsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 180,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
  },
});
