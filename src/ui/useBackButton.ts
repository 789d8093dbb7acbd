import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while the screen has focus. The last handler mounted wins. */
export function useBackButton(onBack: (() => void) | undefined): void {
  // The subscription outlives changes of `onBack`, which keeps its position in the handler stack.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const handler = onBackRef.current;
        handler?.();
        return handler !== undefined;
      });
      return () => subscription.remove();
    }, []),
  );
}
