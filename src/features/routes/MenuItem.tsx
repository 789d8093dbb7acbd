import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@core/tokens';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon, type IconName } from '@ui/Icon';
import { Touchable } from '@ui/Touchable';

interface MenuItemProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function MenuItem({ label, icon, onPress, isBusy = false }: MenuItemProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.item}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} aria-hidden />
      ) : (
        <Icon name={icon} color={colors.accent} />
      )}
      <AppText variant="rowTitle" style={commonStyles.shrink}>
        {label}
      </AppText>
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
