import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fontSizes } from '@core/tokens';

import { fontFamilies } from './fonts';

type TypeStyle = MD3Theme['fonts']['bodyLarge'];

/**
 * Text starts at 20 pt, so the system text size is followed up to 130% (26 pt). Figures and screen
 * titles are larger than that already, and keep their size.
 */
export const MAX_FONT_SCALE = 1.3;

function createTypeStyle(fontFamily: string, fontSize: number, lineHeight: number): TypeStyle {
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 };
}

export const typeScale = {
  body: createTypeStyle(fontFamilies.medium, fontSizes.body, 26),
  label: createTypeStyle(fontFamilies.bold, fontSizes.body, 26),
  rowTitle: createTypeStyle(fontFamilies.bold, fontSizes.rowTitle, 28),
  primaryAction: createTypeStyle(fontFamilies.extraBold, fontSizes.sheetTitle, 30),
  sheetTitle: createTypeStyle(fontFamilies.extraBold, fontSizes.sheetTitle, 30),
  figure: createTypeStyle(fontFamilies.extraBold, fontSizes.figure, 34),
  screenTitle: createTypeStyle(fontFamilies.extraBold, fontSizes.screenTitle, 44),
  arrivalTime: createTypeStyle(fontFamilies.extraBold, fontSizes.arrivalTime, 68),
};

export type TextVariant = keyof typeof typeScale;

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  // Paper's own variants start at 11 pt; all of them become the body style.
  fonts: { ...configureFonts({ config: typeScale.body }), ...typeScale },
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    error: colors.accent,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.background,
    onSurface: colors.text,
    surfaceVariant: colors.divider,
    onSurfaceVariant: colors.text,
    outline: colors.outline,
    outlineVariant: colors.divider,
    backdrop: colors.scrim,
  },
};
