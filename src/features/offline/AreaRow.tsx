import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AREA_ZOOM_RANGE, type OfflineArea } from '@core/offline/area';
import { canResumeArea, isAreaPending } from '@core/offline/areaTransitions';
import { colors, radii, spacing } from '@core/tokens';
import { useIsOnline } from '@features/common/useSystemFlags';
import { useAppStore, useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { Notice } from '@ui/Notice';
import { ProgressBar } from '@ui/ProgressBar';
import { Touchable } from '@ui/Touchable';

import { FAILURE_TEXTS, formatAreaSize, formatAreaStatus, STYLE_LABELS } from './offlineText';

interface AreaRowProps {
  area: OfflineArea;
  onShow: (area: OfflineArea) => void;
  onDelete: (area: OfflineArea) => void;
}

function AreaStatus({ area }: { area: OfflineArea }): ReactElement {
  const isOnline = useIsOnline();
  const verification = useAppStore('offline', (state) => state.verification);
  const text = formatAreaStatus(area, isOnline);
  if (area.state === 'failed') return <Notice text={text} />;
  if (area.state !== 'done') {
    return (
      <AppText variant="label" isAccent={area.state === 'downloading'}>
        {text}
      </AppText>
    );
  }
  if (verification === 'pending') return <AppText variant="label">Checking…</AppText>;
  if (verification === 'failed') return <Notice text="Could not be checked" />;
  return (
    <View style={commonStyles.row}>
      <Icon name="check-circle" size={24} color={colors.accent} />
      <AppText variant="label" style={commonStyles.shrink}>
        {text}
      </AppText>
    </View>
  );
}

export const AreaRow = memo(function AreaRow({
  area,
  onShow,
  onDelete,
}: AreaRowProps): ReactElement {
  const { pauseArea, resumeArea } = useStores().offline.getState();
  const hasAllZooms = area.minZoom === AREA_ZOOM_RANGE.min && area.maxZoom === AREA_ZOOM_RANGE.max;

  return (
    <View style={styles.row}>
      <View style={commonStyles.row}>
        <Touchable
          accessibilityHint="Shows the area on the map"
          onPress={() => onShow(area)}
          style={styles.details}
        >
          <AppText variant="rowTitle" numberOfLines={2}>
            {area.name}
          </AppText>
          <AppText>{`${STYLE_LABELS[area.style]} · ${formatAreaSize(area)}`}</AppText>
          {!hasAllZooms && <AppText>{`Zoom ${area.minZoom} to ${area.maxZoom}`}</AppText>}
          {area.state !== 'done' && (
            <View style={styles.progress}>
              <ProgressBar progress={area.progress} label={`Download of ${area.name}`} />
            </View>
          )}
          <AreaStatus area={area} />
        </Touchable>
        {isAreaPending(area) && (
          <IconButton
            icon="pause"
            label={`Pause ${area.name}`}
            onPress={() => void pauseArea(area.id)}
          />
        )}
        {canResumeArea(area) && (
          <IconButton
            icon="play"
            label={`Resume ${area.name}`}
            isActive
            onPress={() => void resumeArea(area.id)}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${area.name}`}
          onPress={() => onDelete(area)}
        />
      </View>
      {area.state === 'failed' && <AppText>{FAILURE_TEXTS[area.failure ?? 'unknown']}</AppText>}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, gap: spacing.xs },
  details: { flex: 1, borderRadius: radii.field / 2 },
  progress: { paddingVertical: spacing.sm },
});
