import { range } from 'd3-array';
import { curveBasis, curveBasisClosed, line, lineRadial } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, mapColors, sizes } from '@core/tokens';
import { commonStyles } from '@ui/commonStyles';

const VIEW_SIZE = 228;
const SUMMIT = { x: 142, y: 72 };
const CONTOUR_COUNT = 26;
const CONTOUR_SPACING = 8.5;
const INDEX_CONTOUR_INTERVAL = 5;
const ANGLES_RAD = range(0, 2 * Math.PI, Math.PI / 36);

/** A sum of sine waves gives ridges and gullies; the phase shift bends them downhill. */
function computeRadius(level: number, angleRad: number): number {
  const relief =
    0.2 * Math.sin(3 * angleRad + 0.4 + level * 0.03) +
    0.08 * Math.sin(5 * angleRad + 2 - level * 0.09) +
    0.03 * Math.sin(11 * angleRad + level * 0.2);
  return (6 + level * CONTOUR_SPACING + 3 * Math.sin(level * 0.8)) * (1 + relief);
}

function buildContourPath(level: number): string {
  const points = ANGLES_RAD.map((angle): [number, number] => [angle, computeRadius(level, angle)]);
  return lineRadial().curve(curveBasisClosed)(points) ?? '';
}

const CONTOUR_PATHS = range(CONTOUR_COUNT).map(buildContourPath);
const STREAM_PATH = 'M138 104 C134 122 141 134 139 150 S146 180 143 196 S150 218 149 230';
const TRAILHEAD = { x: 52, y: 176 };
const ROUTE_PATH = line().curve(curveBasis)([
  [TRAILHEAD.x, TRAILHEAD.y],
  [78, 178],
  [112, 166],
  [84, 148],
  [58, 128],
  [92, 126],
  [122, 116],
  [98, 98],
  [104, 82],
  [126, 86],
  [SUMMIT.x, SUMMIT.y],
]);

/** A mountain's contours with a route to its summit, in a circle. */
export function TerrainIllustration({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={[commonStyles.pill, styles.frame, { width: size, height: size }]}>
      <Svg viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`} width="100%" height="100%" fill="none">
        <G transform={`translate(${SUMMIT.x} ${SUMMIT.y})`}>
          {CONTOUR_PATHS.map((path, level) =>
            level % INDEX_CONTOUR_INTERVAL === 2 ? (
              <Path key={level} d={path} stroke={mapColors.indexContour} strokeWidth={1.6} />
            ) : (
              <Path key={level} d={path} stroke={mapColors.contour} strokeWidth={1} />
            ),
          )}
        </G>
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path d={STREAM_PATH} stroke={mapColors.stream} strokeWidth={2} />
          <Path d={ROUTE_PATH ?? ''} stroke={colors.background} strokeWidth={12} />
          <Path d={ROUTE_PATH ?? ''} stroke={colors.accent} strokeWidth={sizes.routeLineWidth} />
        </G>
        <G stroke={colors.background} strokeWidth={3}>
          <Circle cx={TRAILHEAD.x} cy={TRAILHEAD.y} r={8} fill={colors.text} />
          <Circle cx={SUMMIT.x} cy={SUMMIT.y} r={8} fill={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
