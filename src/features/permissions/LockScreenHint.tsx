import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@core/tokens';
import { useServices } from '@services/ServicesContext';
import { useAppStore } from '@state/StoresContext';
import { Notice } from '@ui/Notice';
import { SecondaryButton } from '@ui/SecondaryButton';

import { LOCK_SCREEN_HINTS } from './permissionIssues';
import { useOpenSettings } from './useOpenSettings';

/** Appears when the lock-screen setting is on and the system does not permit the display. */
export function LockScreenHint(): ReactElement | null {
  const { platform } = useServices().system;
  const isEnabled = useAppStore('settings', (state) => state.settings.lockScreen);
  const isPermitted = useAppStore('permissions', (state) => state.isLockScreenPermitted);
  const openSettings = useOpenSettings();

  if (!isEnabled || isPermitted) return null;
  return (
    <View style={styles.hint}>
      <Notice text={LOCK_SCREEN_HINTS[platform]} />
      <SecondaryButton label="Open settings" icon="cog-outline" onPress={() => openSettings()} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: spacing.sm, paddingBottom: spacing.md },
});
