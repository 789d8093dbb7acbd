import { extent } from 'd3-array';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Formatters } from '@core/format/formatters';
import { measureSection, type RouteProfile } from '@core/route/profile';
import { getElevationAt, sampleElevations } from '@core/route/sampling';

import { AppText } from './AppText';
import { ChartDrawing } from './ChartDrawing';
import { createChartGeometry } from './chartGeometry';
import { commonStyles } from './commonStyles';

const SAMPLE_COUNT = 120;
const DRAG_ACTIVATION_DISTANCE = 8;
const SCREEN_READER_STEP_COUNT = 20;

interface ElevationChartProps {
  /** It must have elevations. */
  profile: RouteProfile;
  /** Of the plot, without the axis labels. At least 56 when the chart takes touches. */
  height: number;
  formatters: Formatters;
  /** Also shows the elevation and distance at `selectedM`. */
  hasAxisLabels?: boolean;
  /** Distances along the route: the hiker, the point reached at sunset, and the chosen point. */
  progressM?: number | null;
  sunsetM?: number | null;
  selectedM?: number | null;
  /** Called on a tap, during a drag, and by a screen reader's adjust gestures. */
  onSelect?: (alongM: number) => void;
}

export function ElevationChart({
  profile,
  height,
  formatters: { formatDistanceText, formatLengthText },
  hasAxisLabels = false,
  progressM = null,
  sunsetM = null,
  selectedM = null,
  onSelect,
}: ElevationChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () => createChartGeometry(sampleElevations(profile, SAMPLE_COUNT), width, height),
    [profile, width, height],
  );

  const gesture = useMemo(() => {
    const selectAt = ({ x }: { x: number }): void => onSelect?.(geometry.toAlongM(x));
    const isEnabled = onSelect !== undefined;
    return Gesture.Race(
      Gesture.Pan()
        .enabled(isEnabled)
        .runOnJS(true)
        .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .onUpdate(selectAt),
      Gesture.Tap().enabled(isEnabled).runOnJS(true).onStart(selectAt),
    );
  }, [geometry, onSelect]);

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepM = (direction * profile.lengthM) / SCREEN_READER_STEP_COUNT;
    onSelect?.(Math.min(Math.max((selectedM ?? progressM ?? 0) + stepM, 0), profile.lengthM));
  }

  const toPixel = (alongM: number | null): number | null =>
    alongM === null ? null : Math.round(geometry.toX(alongM));
  const [lowestM = 0, highestM = 0] = useMemo(
    () => extent(profile.elevation?.elevationsM ?? []),
    [profile],
  );
  const lengthText = formatDistanceText(measureSection(profile, 0, profile.lengthM).distanceM);
  const lowestText = formatLengthText(lowestM);
  const highestText = formatLengthText(highestM);

  function describePoint(alongM: number): string {
    const elevationText = formatLengthText(getElevationAt(profile, alongM) ?? 0);
    return `${elevationText} at ${formatDistanceText(measureSection(profile, 0, alongM).distanceM)}`;
  }

  return (
    <View>
      {hasAxisLabels && (
        <View>
          <AppText>{highestText}</AppText>
          {selectedM !== null && (
            <AppText variant="label" isAccent style={styles.selection}>
              {describePoint(selectedM)}
            </AppText>
          )}
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role={onSelect ? 'slider' : 'img'}
          aria-label={`Elevation profile, from ${lowestText} to ${highestText}`}
          aria-valuetext={selectedM === null ? undefined : formatDistanceText(selectedM)}
          accessibilityActions={onSelect && [{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={stepSelection}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height }}
        >
          <ChartDrawing
            geometry={geometry}
            width={width}
            height={height}
            progressX={toPixel(progressM)}
            sunsetX={toPixel(sunsetM)}
            selectedX={toPixel(selectedM)}
          />
        </View>
      </GestureDetector>
      {hasAxisLabels && (
        <View style={commonStyles.spreadRow}>
          <AppText>{lowestText}</AppText>
          <AppText>{lengthText}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On the line of the top label, so that a selection moves nothing under the finger.
  selection: { position: 'absolute', top: 0, right: 0 },
});
