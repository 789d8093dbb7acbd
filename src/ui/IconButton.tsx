import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@core/tokens';

import { commonStyles } from './commonStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  /** Without the outlined disc, for headers and list rows. */
  isPlain?: boolean;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain = false,
  isActive = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const enabledColor = isActive ? colors.accent : colors.text;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        commonStyles.centered,
        styles.button,
        !isPlain && commonStyles.pill,
        isActive && commonStyles.accentOutline,
        isDisabled && commonStyles.disabledOutline,
      ]}
    >
      <Icon name={icon} color={isDisabled ? colors.outline : enabledColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.full },
});
