import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  valueText: string;
  isAtMinimum: boolean;
  isAtMaximum: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function Stepper({
  label,
  valueText,
  isAtMinimum,
  isAtMaximum,
  onStep,
}: StepperProps): ReactElement {
  return (
    <View style={commonStyles.row}>
      <View style={commonStyles.fill}>
        <AppText>{label}</AppText>
        <AppText variant="figure" isAccent aria-live="polite">
          {valueText}
          {isAtMinimum && <AppText style={commonStyles.inheritLineHeight}> lowest</AppText>}
          {isAtMaximum && <AppText style={commonStyles.inheritLineHeight}> highest</AppText>}
        </AppText>
      </View>
      <IconButton
        icon="minus"
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={isAtMinimum}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="plus"
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={isAtMaximum}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
