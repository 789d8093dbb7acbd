import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@core/tokens';
import { useIsForeground } from '@features/common/useSystemFlags';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { IconButton } from '@ui/IconButton';

const MIN_DISPLAY_MS = 4000;
const DISPLAY_MS_PER_CHARACTER = 60;

/** Shows the oldest queued message at the top edge, where it covers no primary action. */
export function MessageToast(): ReactElement | null {
  const message = useAppStore('messages', (state) => state.queue[0]);
  const dismissMessage = useAppStore('messages', (state) => state.dismissMessage);
  const isForeground = useIsForeground();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (message === undefined || !isForeground) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const displayMs = MIN_DISPLAY_MS + message.length * DISPLAY_MS_PER_CHARACTER;
    const timer = setTimeout(dismissMessage, displayMs);
    return () => clearTimeout(timer);
  }, [message, isForeground, dismissMessage]);

  if (message === undefined) return null;
  return (
    <Portal>
      <View
        role="alert"
        style={[commonStyles.pill, styles.toast, { marginTop: insets.top + spacing.sm }]}
      >
        <AppText variant="label" style={styles.text}>
          {message}
        </AppText>
        <IconButton icon="close" label="Dismiss message" isPlain onPress={dismissMessage} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...commonStyles.accentOutline,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  text: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md },
});
