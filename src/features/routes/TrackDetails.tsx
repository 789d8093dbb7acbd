import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatDuration } from '@core/format/time';
import { describeTrackPeriod, getDurationS } from '@core/library/trackPeriod';
import type { Route } from '@core/models/route';
import type { SessionRecord } from '@core/models/session';
import { getRouteProfile } from '@core/route/profile';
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
        <ElevationChart
          profile={profile}
          height={CHART_HEIGHT}
          formatters={formatters}
          hasAxisLabels
          selectedM={selectedM}
          onSelect={setSelectedM}
        />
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
});
