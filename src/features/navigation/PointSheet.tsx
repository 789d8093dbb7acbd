import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayOffset, formatDuration } from '@core/format/time';
import type { RouteShape } from '@core/models/route';
import {
  computePointForecast,
  getForecastOrigin,
  type PointForecast,
} from '@core/pace/pointForecast';
import { getRouteProfile } from '@core/route/profile';
import { getPositionAt } from '@core/route/sampling';
import { spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { useNow } from '@features/common/useNow';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { FigureRow, UNKNOWN_QUANTITY } from '@ui/FigureRow';
import { QuantityText } from '@ui/QuantityText';
import { SecondaryButton } from '@ui/SecondaryButton';
import { Sheet } from '@ui/Sheet';

import { RouteProfileChart } from './RouteProfileChart';

interface PointSheetProps {
  shape: RouteShape;
  alongM: number;
  onClose: () => void;
}

function PointArrival({
  forecast,
  nowMs,
}: {
  forecast: PointForecast;
  nowMs: number;
}): ReactElement {
  const { formatClockParts } = useFormatters();
  const { isPassed, isEstimate, etaMs, durationS } = forecast;
  const basis = isEstimate ? 'estimate' : 'at your pace';
  const dayOffset = formatDayOffset(etaMs, nowMs);

  return (
    <View style={[commonStyles.spreadRow, styles.arrival]}>
      {isPassed ? (
        <AppText variant="figure" isAccent style={styles.passed}>
          already passed
        </AppText>
      ) : (
        <View>
          <AppText variant="label">{`You get there ${dayOffset ? `${dayOffset} ` : ''}at`}</AppText>
          <QuantityText variant="arrivalTime" quantity={formatClockParts(etaMs)} />
        </View>
      )}
      <View style={styles.duration}>
        <AppText variant="figure">{formatDuration(durationS)}</AppText>
        <AppText>{isPassed ? 'to go back' : basis}</AppText>
      </View>
    </View>
  );
}

/** The way to one point of the route: at the live pace, or at the estimate before Start. */
export function PointSheet({ shape, alongM, onClose }: PointSheetProps): ReactElement {
  const { formatDistance, formatDistanceText, formatLength } = useFormatters();
  const status = useAppStore('session', (state) => state.status);
  const baseSpeedKmh = useAppStore('settings', (state) => state.settings.baseSpeedKmh);
  const origin = getForecastOrigin(status, baseSpeedKmh, useNow());
  const profile = getRouteProfile(shape);
  const forecast = computePointForecast(profile, alongM, origin);
  const { ascentM, descentM } = forecast;

  function openTrailPreview(): void {
    router.push({ pathname: '/trail-preview', params: { ...getPositionAt(profile, alongM) } });
  }

  return (
    <Sheet
      title={`${formatDistanceText(forecast.distanceFromStartM)} along the route`}
      onClose={onClose}
      footer={
        <SecondaryButton
          label="Preview the trail"
          icon="image-outline"
          onPress={openTrailPreview}
        />
      }
    >
      <PointArrival forecast={forecast} nowMs={origin.nowMs} />
      <FigureRow
        figures={[
          { label: forecast.isPassed ? 'Behind' : 'Ahead', ...formatDistance(forecast.distanceM) },
          { label: 'Ascent', ...(ascentM === null ? UNKNOWN_QUANTITY : formatLength(ascentM)) },
          { label: 'Descent', ...(descentM === null ? UNKNOWN_QUANTITY : formatLength(descentM)) },
        ]}
      />
      <RouteProfileChart shape={shape} selectedM={alongM} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The same height for a passed point keeps the sheet still while a finger drags on the chart.
  arrival: { alignItems: 'flex-end', alignContent: 'flex-end', minHeight: 94 },
  passed: { paddingBottom: spacing.lg, fontVariant: [] },
  duration: { alignItems: 'flex-end', marginLeft: 'auto', paddingBottom: spacing.xs },
});
