import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getBboxCenter } from '@core/geo/bbox';
import { buildMapStyle } from '@core/map/style/buildMapStyle';
import type { MapStyleName } from '@core/models/geo';
import { findStoredMapGap, type StoredMapGap } from '@core/offline/storedMap';
import { colors, radii, spacing } from '@core/tokens';
import { useIsOnline } from '@features/common/useSystemFlags';
import type { MapViewport } from '@services/map';
import { useServices } from '@services/ServicesContext';
import { useAppStore, useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { Chip } from '@ui/Chip';
import { commonStyles } from '@ui/commonStyles';
import { Icon, type IconName } from '@ui/Icon';
import { Touchable } from '@ui/Touchable';

interface OfflineMapNoticeProps {
  viewport: MapViewport | null;
  /** The style that the hiker chose, which may not be the one that is drawn. */
  styleName: MapStyleName;
}

interface ActionChipProps {
  icon: IconName;
  label: string;
  actionLabel: string;
  onPress: () => void;
}

function ActionChip({ icon, label, actionLabel, onPress }: ActionChipProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}. ${actionLabel}`}
      onPress={onPress}
      style={[commonStyles.pill, commonStyles.row, commonStyles.accentOutline, styles.chip]}
    >
      <Icon name={icon} size={24} color={colors.accent} />
      <AppText variant="label" isAccent style={commonStyles.shrink}>
        {label}
        {'\n'}
        <AppText>{actionLabel}</AppText>
      </AppText>
    </Touchable>
  );
}

function GapChip({ gap }: { gap: StoredMapGap }): ReactElement {
  const { setCameraFocus } = useStores().map.getState();
  switch (gap.kind) {
    case 'no-areas':
      return <Chip icon="cloud-off-outline" label="No offline map" isAccent />;
    case 'other-style':
      return <Chip icon="layers-off-outline" label="Only topo is saved here" />;
    case 'low-detail':
      return <Chip icon="magnify-minus-outline" label="No closer detail saved" />;
    case 'outside':
      return (
        <ActionChip
          icon="map-marker-off-outline"
          label="No offline map here"
          actionLabel="Show the nearest"
          onPress={() => setCameraFocus({ kind: 'point', ...gap.storedView })}
        />
      );
    case 'zoomed-out':
      return (
        <ActionChip
          icon="magnify-plus-outline"
          label="Zoomed out too far"
          actionLabel="Show offline map"
          onPress={() => setCameraFocus({ kind: 'point', ...gap.storedView })}
        />
      );
  }
}

/** Offline, says when the Map tab shows a position, zoom or style that is not stored. */
export function OfflineMapNotice({
  viewport,
  styleName,
}: OfflineMapNoticeProps): ReactElement | null {
  const { serverUrl } = useServices();
  const isOnline = useIsOnline();
  const areas = useAppStore('offline', (state) => state.areas);
  const style = useMemo(() => buildMapStyle(styleName, serverUrl), [styleName, serverUrl]);
  if (isOnline || viewport === null) return null;

  const view = { center: getBboxCenter(viewport.bbox), zoom: viewport.zoom, styleName };
  const gap = findStoredMapGap(view, style, areas);
  return gap && <GapChip gap={gap} />;
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radii.sheet,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
