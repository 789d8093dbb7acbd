import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@core/tokens';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Children at both ends; the second moves to its own line when they do not fit. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  pill: {
    backgroundColor: colors.background,
    borderColor: colors.outline,
    borderWidth: sizes.outlineWidth,
    borderRadius: radii.full,
  },
  accentOutline: { borderColor: colors.accent },
  disabledOutline: { borderColor: colors.outline, borderStyle: 'dashed' },
  /** For small text nested in large text. On a phone, its line height would clip the large text. */
  inheritLineHeight: { lineHeight: undefined },
  /** For layout views above the map, which must not take its touches. */
  passThrough: { pointerEvents: 'box-none' },
  ignoreTouches: { pointerEvents: 'none' },
});
