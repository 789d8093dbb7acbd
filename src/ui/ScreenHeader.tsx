import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Adds a back button, for screens that are not tabs. */
  onBack?: () => void;
  /** A button at the right end. */
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps): ReactElement {
  if (onBack) {
    return (
      <View style={[styles.header, styles.stackHeader]}>
        <IconButton icon="arrow-left" label="Back" isPlain onPress={onBack} />
        <AppText variant="figure" role="heading" numberOfLines={2} style={styles.stackTitle}>
          {title}
        </AppText>
        {action}
      </View>
    );
  }
  return (
    <View style={[styles.header, commonStyles.spreadRow]}>
      <AppText variant="screenTitle" role="heading">
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    alignContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stackHeader: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  stackTitle: { flex: 1, fontVariant: [] },
});
