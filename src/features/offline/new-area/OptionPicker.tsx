import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontSizes, radii, sizes, spacing } from '@core/tokens';
import { commonStyles } from '@ui/commonStyles';
import { fontFamilies } from '@ui/fonts';

interface OptionPickerProps<Value extends string | number> {
  /** For screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker in the app's colours and type size. */
export function OptionPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionPickerProps<Value>): ReactElement {
  return (
    <View style={[commonStyles.pill, styles.frame]}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        dropdownIconColor={colors.text}
        selectedValue={value}
        onValueChange={(selectedValue, index) => onChange(options[index]?.value ?? selectedValue)}
        style={[styles.item, styles.picker]}
        itemStyle={styles.item}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} color={colors.text} style={styles.item} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.field, paddingHorizontal: spacing.sm },
  picker: { minHeight: sizes.touchTarget, borderWidth: 0 },
  item: {
    color: colors.text,
    backgroundColor: colors.background,
    fontFamily: fontFamilies.bold,
    fontSize: fontSizes.sheetTitle,
  },
});
