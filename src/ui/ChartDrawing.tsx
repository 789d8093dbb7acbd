import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { colors, radii } from '@core/tokens';

import type { ChartGeometry } from './chartGeometry';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';

const MARKER_SIZE = 18;
const SUNSET_ICON_SIZE = 24;
const STROKE = { fill: 'none', strokeWidth: 3, strokeLinejoin: 'round' } as const;

interface ChartDrawingProps {
  geometry: ChartGeometry;
  width: number;
  height: number;
  /** Positions are whole pixels, so that progress redraws the chart only when it is visible. */
  progressX: number | null;
  sunsetX: number | null;
  selectedX: number | null;
}

export const ChartDrawing = memo(function ChartDrawing({
  geometry,
  width,
  height,
  progressX,
  sunsetX,
  selectedX,
}: ChartDrawingProps): ReactElement {
  const aheadFromX = progressX ?? 0;
  const aheadToX = sunsetX ?? width;

  function renderMarker(x: number | null, color: string): ReactElement | null {
    if (x === null) return null;
    const position = { left: x - MARKER_SIZE / 2, top: geometry.getY(x) - MARKER_SIZE / 2 };
    return <View style={[styles.marker, position, { backgroundColor: color }]} />;
  }

  return (
    <View style={[StyleSheet.absoluteFill, commonStyles.ignoreTouches]}>
      <Svg width={width} height={height}>
        <Path d={geometry.buildAreaPath(aheadFromX, aheadToX)} fill={colors.chartFill} />
        <Line x1={0} x2={width} y1={height - 0.5} y2={height - 0.5} stroke={colors.outline} />
        <Path d={geometry.buildLinePath(0, aheadFromX)} stroke={colors.routeWalked} {...STROKE} />
        <Path d={geometry.buildLinePath(aheadFromX, aheadToX)} stroke={colors.accent} {...STROKE} />
        <Path
          d={geometry.buildLinePath(aheadToX, width)}
          stroke={colors.accent}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
          {...STROKE}
          strokeWidth={4}
        />
        {sunsetX !== null && (
          <Line x1={sunsetX} x2={sunsetX} y2={height} stroke={colors.text} strokeWidth={2} />
        )}
      </Svg>
      {sunsetX !== null && (
        <View style={[styles.sunsetIcon, placeSunsetIcon(geometry, sunsetX, width, height)]}>
          <Icon name="weather-sunset-down" size={SUNSET_ICON_SIZE} />
        </View>
      )}
      {renderMarker(progressX, colors.position)}
      {renderMarker(selectedX, colors.accent)}
    </View>
  );
});

/** Returns the corner beside the sunset line that the profile leaves free. */
function placeSunsetIcon(
  geometry: ChartGeometry,
  sunsetX: number,
  width: number,
  height: number,
): { left: number; top: number } {
  const hasRoomAtRight = sunsetX + SUNSET_ICON_SIZE + 4 <= width;
  const left = hasRoomAtRight ? sunsetX + 4 : sunsetX - SUNSET_ICON_SIZE - 4;
  const isProfileHigh = geometry.getY(left + SUNSET_ICON_SIZE / 2) < height / 2;
  return { left, top: isProfileHigh ? height - SUNSET_ICON_SIZE - 2 : 0 };
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.text,
  },
  sunsetIcon: { position: 'absolute' },
});
