import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@core/tokens';
import { SecondaryButton } from '@ui/SecondaryButton';

/** Shown above the tab bar on the other tabs while a hike runs. */
export function BackToHikeBar(): ReactElement {
  return (
    <View style={styles.bar}>
      <SecondaryButton
        label="Back to your hike"
        icon="navigation-variant"
        isActive
        onPress={() => router.navigate('/')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
});
