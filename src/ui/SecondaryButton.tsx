import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SecondaryButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Amber, for a mode that is switched on. */
  isActive?: boolean;
  /** The screen must show the reason beside the button. */
  isDisabled?: boolean;
}

export function SecondaryButton({
  label,
  icon,
  onPress,
  accessibilityLabel = label,
  isActive = false,
  isDisabled = false,
}: SecondaryButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        commonStyles.pill,
        commonStyles.row,
        styles.button,
        isActive && commonStyles.accentOutline,
        isDisabled && commonStyles.disabledOutline,
      ]}
    >
      {icon && <Icon name={icon} color={isActive ? colors.accent : colors.text} />}
      <AppText variant="label" isAccent={isActive} isCentered style={commonStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: 14, paddingVertical: spacing.xs },
});
