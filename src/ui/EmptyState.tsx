import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon, type IconName } from './Icon';

const ICON_SIZE = 64;

interface EmptyStateProps {
  /** An icon in a ring, `spinner` for a loading state, or a picture. */
  icon: IconName | 'spinner' | ReactElement;
  title: string;
  message?: string;
  /** Buttons for the next step, when the screen's footer does not hold them. */
  children?: ReactNode;
}

/** Fills the screen for an empty, loading or failed state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[commonStyles.centered, styles.content]}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {typeof icon === 'string' ? (
        <View style={[commonStyles.pill, commonStyles.centered, styles.ring]}>
          {icon === 'spinner' ? (
            <ActivityIndicator size={ICON_SIZE} aria-hidden />
          ) : (
            <Icon name={icon} size={ICON_SIZE} color={colors.accent} />
          )}
        </View>
      ) : (
        icon
      )}
      <AppText variant="sheetTitle" isCentered aria-live="polite" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && <AppText isCentered>{message}</AppText>}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.xl },
  ring: { width: 2 * ICON_SIZE, height: 2 * ICON_SIZE },
  title: { marginTop: spacing.sm },
});
