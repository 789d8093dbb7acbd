import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { customText } from 'react-native-paper';

import { colors } from '@core/tokens';

import { MAX_FONT_SCALE, type TextVariant } from './theme';

const PaperText = customText<TextVariant>();

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  isAccent?: boolean;
  isCentered?: boolean;
  children: ReactNode;
}

/** All text in the app: white or amber, at least 20 pt. It can be nested to mix variants. */
export function AppText({
  variant = 'body',
  isAccent = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const isFigure = variant === 'figure' || variant === 'arrivalTime';
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={isFigure || variant === 'screenTitle' ? 1 : MAX_FONT_SCALE}
      style={[
        isAccent && styles.accent,
        isCentered && styles.centered,
        isFigure && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  accent: { color: colors.accent },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
