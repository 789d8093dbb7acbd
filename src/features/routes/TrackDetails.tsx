import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatDuration } from '@core/format/time';
import { describeTrackPeriod, getDurationS } from '@core/library/trackPeriod';
import type { Route } from '@core/models/route';
import type { SessionRecord } from '@core/models/session';
import { getRouteProfile, measureSection } from '@core/route/profile';
import { getElevationAt } from '@core/route/sampling';
import { spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { useServices } from '@services/ServicesContext';
import { AppText } from '@ui/AppText';
import { ElevationChart } from '@ui/ElevationChart';
import { FigureRow, UNKNOWN_QUANTITY } from '@ui/FigureRow';
import { Notice } from '@ui/Notice';

import { TrackMap } from './TrackMap';

const CHART_HEIGHT = 96;

interface TrackDetailsProps {
  route: Route;
  session: SessionRecord;
}

export function TrackDetails({ route, session }: TrackDetailsProps): ReactElement {
  const formatters = useFormatters();
  const { clock } = useServices();
  const [selectedM, setSelectedM] = useState<number | null>(null);
  const profile = getRouteProfile(route);
  const ascent = route.ascentM === null ? UNKNOWN_QUANTITY : formatters.formatLength(route.ascentM);

  function describePoint(alongM: number): string {
    const elevation = formatters.formatLengthText(getElevationAt(profile, alongM) ?? 0);
    const distance = formatters.formatDistanceText(measureSection(profile, 0, alongM).distanceM);
    return `${elevation} at ${distance}`;
  }

  return (
    <ScrollView contentContainerStyle={styles.content} indicatorStyle="white">
      <TrackMap route={route} selectedM={selectedM} />
      <AppText>{describeTrackPeriod(session, clock.getNowMs(), formatters)}</AppText>
      <FigureRow
        figures={[
          { label: 'Duration', value: formatDuration(getDurationS(session)), unit: '' },
          { label: 'Moving time', value: formatDuration(session.movingTimeS), unit: '' },
        ]}
      />
      <FigureRow
        figures={[
          { label: 'Distance', ...formatters.formatDistance(route.distanceM) },
          { label: 'Ascent', ...ascent },
        ]}
      />
      {profile.elevation === null && (
        <Notice isNeutral icon="information-outline" text="No elevation was recorded." />
      )}
      {profile.elevation !== null && profile.lengthM > 0 && (
        <View>
          <ElevationChart
            profile={profile}
            height={CHART_HEIGHT}
            formatters={formatters}
            hasAxisLabels
            selectedM={selectedM}
            onSelect={setSelectedM}
          />
          {selectedM !== null && (
            <AppText variant="label" isAccent style={styles.selection}>
              {describePoint(selectedM)}
            </AppText>
          )}
        </View>
      )}
      {route.segmentStartIndices.length > 1 && (
        <Notice
          isNeutral
          icon="information-outline"
          text="Part of this hike was not recorded. The distance leaves it out."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  // On the line of the chart's top label, so that a selection moves nothing under the finger.
  selection: { position: 'absolute', top: 0, right: 0 },
});
