import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceButtonProps {
  label: string;
  /** Shown at the right end. With it the button is a full-width row; without it, a pill. */
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a radio group. */
export function ChoiceButton({
  label,
  detail,
  isSelected,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const isRow = detail !== undefined;
  return (
    <Touchable
      role="radio"
      aria-label={isRow ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        commonStyles.pill,
        commonStyles.row,
        styles.button,
        isRow && styles.row,
        isSelected && commonStyles.accentOutline,
      ]}
    >
      {isSelected && <Icon name="check" size={24} color={colors.accent} />}
      <AppText variant="label" isAccent={isSelected} style={isRow && styles.rowLabel}>
        {label}
      </AppText>
      {isRow && (
        <AppText variant="label" isAccent={isSelected} style={commonStyles.shrink}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  row: { borderRadius: radii.field },
  rowLabel: { flexGrow: 1 },
});
