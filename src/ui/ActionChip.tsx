import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ActionChipProps {
  icon: IconName;
  label: string;
  /** What a press does. */
  actionLabel: string;
  onPress: () => void;
}

/** A status above the map, with the action that resolves it. */
export function ActionChip({ icon, label, actionLabel, onPress }: ActionChipProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}. ${actionLabel}`}
      onPress={onPress}
      style={[commonStyles.pill, commonStyles.row, commonStyles.accentOutline, styles.chip]}
    >
      <Icon name={icon} size={24} color={colors.accent} />
      <View style={commonStyles.shrink}>
        <AppText variant="label" isAccent>
          {label}
        </AppText>
        <AppText>{actionLabel}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radii.sheet,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
