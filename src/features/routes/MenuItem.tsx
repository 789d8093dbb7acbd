import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@core/tokens';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon, type IconName } from '@ui/Icon';
import { Touchable } from '@ui/Touchable';

interface MenuItemProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Disables the item, and is shown below its label. */
  disabledReason?: string;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function MenuItem({
  label,
  icon,
  onPress,
  disabledReason,
  isBusy = false,
}: MenuItemProps): ReactElement {
  const isDisabled = disabledReason !== undefined;
  return (
    <Touchable
      aria-label={isDisabled ? `${label}. ${disabledReason}` : label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.item}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} aria-hidden />
      ) : (
        <Icon name={icon} color={isDisabled ? colors.outline : colors.accent} />
      )}
      <View style={commonStyles.fill}>
        <AppText variant="rowTitle">{label}</AppText>
        {isDisabled && <AppText>{disabledReason}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.icon },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
});
