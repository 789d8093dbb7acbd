import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteReply } from '@core/api/schemas';
import { formatDuration } from '@core/format/time';
import { computeEstimateS } from '@core/pace/estimate';
import type { RouteProfile } from '@core/route/profile';
import { spacing } from '@core/tokens';
import { LatestStartText } from '@features/common/LatestStartText';
import { useFormatters } from '@features/common/useFormatters';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { Divider } from '@ui/Divider';
import { ElevationChart } from '@ui/ElevationChart';
import { FigureRow } from '@ui/FigureRow';
import { IconButton } from '@ui/IconButton';
import { Sheet } from '@ui/Sheet';

import { DifficultyWarning } from './DifficultyWarning';
import { SaveButtons } from './SaveButtons';
import { SurfaceBar } from './SurfaceBar';

const CHART_HEIGHT = 64;

interface ResultSheetProps {
  reply: RouteReply;
  profile: RouteProfile;
  /** The point that is selected on the chart. */
  selectedM: number | null;
  onSelect: (alongM: number) => void;
  onEdit: () => void;
}

export function ResultSheet({
  reply,
  profile,
  selectedM,
  onSelect,
  onEdit,
}: ResultSheetProps): ReactElement {
  const formatters = useFormatters();
  const baseSpeedKmh = useAppStore('settings', (state) => state.settings.baseSpeedKmh);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const estimateText = formatDuration(computeEstimateS(reply, baseSpeedKmh));

  const header = (
    <View style={styles.header}>
      <View accessible style={styles.estimate}>
        <AppText variant="screenTitle">{estimateText}</AppText>
        <AppText>estimate</AppText>
      </View>
      <IconButton
        icon={isCollapsed ? 'chevron-up' : 'chevron-down'}
        label={isCollapsed ? 'Show route details' : 'Show more of the map'}
        isPlain
        onPress={() => setIsCollapsed(!isCollapsed)}
      />
      <IconButton icon="pencil-outline" label="Edit waypoints" onPress={onEdit} />
    </View>
  );

  return (
    <View style={styles.frame}>
      <Sheet
        header={header}
        footer={<SaveButtons />}
        onSwipe={(direction) => setIsCollapsed(direction === 'down')}
      >
        <FigureRow
          figures={[
            { label: 'Distance', ...formatters.formatDistance(reply.distanceM) },
            { label: 'Ascent', ...formatters.formatLength(reply.ascentM) },
            { label: 'Descent', ...formatters.formatLength(reply.descentM) },
          ]}
        />
        <DifficultyWarning difficulty={reply.difficulty} />
        {!isCollapsed && (
          <>
            <LatestStartText shape={profile.shape} />
            <Divider />
            <ElevationChart
              profile={profile}
              height={CHART_HEIGHT}
              formatters={formatters}
              hasAxisLabels
              selectedM={selectedM}
              onSelect={onSelect}
            />
            <SurfaceBar surface={reply.surface} />
          </>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // The rest of the screen shows the route.
  frame: { maxHeight: '70%', flexShrink: 1 },
  estimate: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
});
