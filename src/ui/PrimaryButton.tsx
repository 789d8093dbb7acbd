import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, radii, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DISC_SIZE = 42;

interface PrimaryButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** The screen must show the reason beside the button. */
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** The one main action of a screen. */
export function PrimaryButton({
  label,
  icon,
  onPress,
  isDisabled = false,
  isBusy = false,
}: PrimaryButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[commonStyles.pill, styles.button, isDisabled && commonStyles.disabledOutline]}
    >
      <View style={[commonStyles.centered, styles.disc, isDisabled && styles.disabledDisc]}>
        {isBusy ? (
          <ActivityIndicator color={colors.onAccent} aria-hidden />
        ) : (
          <Icon name={icon} color={colors.onAccent} />
        )}
      </View>
      <AppText variant="primaryAction" isAccent={!isDisabled} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  disabledDisc: { backgroundColor: colors.outline },
  label: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.sm, paddingRight: spacing.md },
});
