import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { THUMBNAIL_SIZE } from '@core/library/thumbnail';
import type { RouteSummary } from '@core/models/route';
import { colors, radii } from '@core/tokens';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';

const FRAME_SIZE = 72;
const MARGIN = 17;
const VIEW_BOX = [-MARGIN, -MARGIN, THUMBNAIL_SIZE + 2 * MARGIN, THUMBNAIL_SIZE + 2 * MARGIN];

/** The route's shape with a dot at its start, or a pin for a single position. */
export function RouteThumbnail({ summary }: { summary: RouteSummary }): ReactElement {
  const start = summary.thumbnail[0]?.[0];
  return (
    <View aria-hidden style={[commonStyles.centered, styles.frame]}>
      {start === undefined || summary.distanceM === 0 ? (
        <Icon name="map-marker" size={36} color={colors.accent} />
      ) : (
        <Svg viewBox={VIEW_BOX.join(' ')} width="100%" height="100%">
          <Path
            d={summary.thumbnail.map((polyline) => `M${polyline.join('L')}`).join('')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={start[0]} cy={start[1]} r={8} fill={colors.text} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
  },
});
