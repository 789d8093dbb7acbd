import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@core/tokens';

interface ScreenProps {
  /** Has no side padding, so that a list can scroll edge to edge; use `spacing.lg`. */
  children: ReactNode;
  /** Buttons at the bottom edge. */
  footer?: ReactNode;
}

/** A black page inside the safe area. */
export function Screen({ children, footer }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = Math.max(insets.bottom, footer ? spacing.md : 0);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomPadding }]}>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
});
