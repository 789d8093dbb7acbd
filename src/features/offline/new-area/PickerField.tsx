import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@core/tokens';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { ModalSheet } from '@ui/ModalSheet';
import { PrimaryButton } from '@ui/PrimaryButton';
import { Touchable } from '@ui/Touchable';

interface PickerFieldProps {
  label: string;
  valueText: string;
  /** Replaces the label and the value with one short text. */
  compactText?: string;
  /** The pickers, shown in a sheet: on iOS each is a wheel 216 pt high. */
  children: ReactNode;
}

export function PickerField({
  label,
  valueText,
  compactText,
  children,
}: PickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[commonStyles.pill, styles.field]}
      >
        {compactText === undefined && <AppText style={styles.label}>{label}</AppText>}
        <AppText variant="label" isAccent>
          {compactText ?? valueText}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <ModalSheet
          title={label}
          onClose={closeSheet}
          footer={<PrimaryButton label="Done" icon="check" onPress={closeSheet} />}
        >
          {children}
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.field,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  label: { flexGrow: 1 },
});
