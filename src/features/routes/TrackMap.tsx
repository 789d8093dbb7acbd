import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { expandBbox } from '@core/geo/bbox';
import type { Route } from '@core/models/route';
import { colors, radii, spacing } from '@core/tokens';
import { BaseMap } from '@features/map/BaseMap';
import { ChartMarkerOverlay } from '@features/map/ChartMarkerOverlay';
import { CreditsButton } from '@features/map/CreditsButton';
import { MapCamera } from '@features/map/MapCamera';
import { RouteOverlay } from '@features/map/RouteOverlay';
import { commonStyles } from '@ui/commonStyles';

/** Keeps the camera from zooming in too far on a track of a few metres. */
const BBOX_MARGIN_M = 100;

interface TrackMapProps {
  route: Route;
  /** The point that is selected on the elevation chart. */
  selectedM: number | null;
}

/** A map that shows the whole track. It takes no gestures, so that the page scrolls over it. */
export function TrackMap({ route, selectedM }: TrackMapProps): ReactElement {
  const camera = useMemo(() => ({ bbox: expandBbox(route.bbox, BBOX_MARGIN_M) }), [route]);
  return (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, commonStyles.ignoreTouches]}>
        <BaseMap initialCamera={camera} isInteractive={false}>
          <MapCamera target={camera} />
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
