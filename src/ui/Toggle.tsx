import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A labelled switch. The whole row is its touch target. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={commonStyles.row}
    >
      <AppText style={commonStyles.fill}>{label}</AppText>
      <View style={[commonStyles.pill, styles.track, isOn && styles.onTrack]}>
        <View style={[commonStyles.centered, styles.thumb, isOn && styles.onThumb]}>
          {isOn && <Icon name="check" size={20} color={colors.onAccent} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 68, padding: spacing.xs },
  onTrack: { alignItems: 'flex-end', borderColor: colors.accent },
  thumb: { width: 28, height: 28, borderRadius: radii.full, backgroundColor: colors.text },
  onThumb: { backgroundColor: colors.accent },
});
