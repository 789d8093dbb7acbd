import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fontSizes, radii, sizes, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { fontFamilies } from './fonts';
import { Notice } from './Notice';
import { MAX_FONT_SCALE } from './theme';

/** iOS makes the highlight translucent itself. Android would draw white text on opaque amber. */
const SELECTION_COLOR = Platform.OS === 'android' ? `${colors.accent}66` : colors.accent;

/** A text input with the app's type and colors, and no frame. */
export function BareTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      cursorColor={colors.accent}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.accent}
      placeholderTextColor={colors.text}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText>{label}</AppText>
      <BareTextInput
        aria-label={label}
        style={[commonStyles.pill, styles.frame, !!errorMessage && commonStyles.accentOutline]}
        {...inputProps}
      />
      {errorMessage && <Notice text={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: { borderRadius: radii.field, paddingHorizontal: spacing.lg },
  input: {
    minHeight: sizes.touchTarget,
    color: colors.text,
    fontFamily: fontFamilies.bold,
    fontSize: fontSizes.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
