import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { getWaypointLabel, type DraftWaypoint } from '@core/planner/draft';
import { colors, sizes, spacing } from '@core/tokens';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { Touchable } from '@ui/Touchable';

const BADGE_SIZE = 38;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface WaypointRowProps {
  waypoint: DraftWaypoint;
  index: number;
  onPress: (waypointId: string) => void;
}

/** The handle drags the row. A press opens buttons that move it, as do its accessibility actions. */
export const WaypointRow = memo(function WaypointRow({
  waypoint,
  index,
  onPress,
}: WaypointRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  const moveWaypoint = useAppStore('planner', (state) => state.moveWaypoint);
  const removeWaypoint = useAppStore('planner', (state) => state.removeWaypoint);
  const label = getWaypointLabel(waypoint);

  function runMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    moveWaypoint(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1);
  }

  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID={`drag-handle-${index + 1}`}
        onPressIn={startDrag}
        style={[commonStyles.centered, styles.handle]}
      >
        <Icon name="drag-horizontal-variant" />
      </Pressable>
      <Touchable
        aria-label={`Waypoint ${index + 1}, ${label}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={runMoveAction}
        onPress={() => onPress(waypoint.id)}
        style={[commonStyles.row, commonStyles.fill]}
      >
        <View style={[commonStyles.pill, commonStyles.accentOutline, styles.badge]}>
          <AppText variant="label" isAccent isCentered>
            {index + 1}
          </AppText>
        </View>
        <AppText variant="label" numberOfLines={2} style={commonStyles.fill}>
          {label}
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        label={`Remove waypoint ${index + 1}`}
        isPlain
        onPress={() => removeWaypoint(waypoint.id)}
      />
      <View style={styles.divider} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.xs,
    paddingBottom: 1,
    backgroundColor: colors.background,
  },
  divider: {
    position: 'absolute',
    right: spacing.md,
    bottom: 0,
    left: spacing.md,
    height: 1,
    backgroundColor: colors.divider,
  },
  handle: { width: sizes.touchTarget, height: sizes.touchTarget },
  badge: { minWidth: BADGE_SIZE, height: BADGE_SIZE, justifyContent: 'center' },
});
