import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@core/tokens';

import { commonStyles } from './commonStyles';
import { Sheet, type SheetProps } from './Sheet';

interface ModalSheetProps extends SheetProps {
  title: string;
  onClose: () => void;
  /** `false` for forms, where a stray tap must not discard typed text. */
  closesOnBackdropPress?: boolean;
}

/**
 * A sheet above the whole app; render it only while it is open. Paper's Modal is not used: with
 * system animations disabled it can leave an invisible overlay that blocks touches.
 */
export function ModalSheet({
  closesOnBackdropPress = true,
  ...sheetProps
}: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={sheetProps.title}
        // React Native's View does not map `aria-modal` to this prop, which confines VoiceOver.
        accessibilityViewIsModal
        onAccessibilityEscape={sheetProps.onClose}
        style={styles.backdrop}
      >
        <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            style={[commonStyles.fill, { minHeight: insets.top + spacing.lg }]}
            onPress={closesOnBackdropPress ? sheetProps.onClose : undefined}
          />
          <Sheet {...sheetProps} />
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
});
