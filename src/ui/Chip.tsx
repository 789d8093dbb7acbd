import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  icon: IconName;
  label: string;
  isAccent?: boolean;
}

/** A read-only status above the map. */
export function Chip({ icon, label, isAccent = false }: ChipProps): ReactElement {
  return (
    <View
      style={[
        commonStyles.pill,
        commonStyles.row,
        commonStyles.ignoreTouches,
        styles.chip,
        isAccent && commonStyles.accentOutline,
      ]}
    >
      <Icon name={icon} size={24} color={isAccent ? colors.accent : colors.text} />
      <AppText variant="label" isAccent={isAccent} style={commonStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radii.sheet,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
  },
});
