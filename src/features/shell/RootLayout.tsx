import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { colors } from '@core/tokens';
import { RouteImportSheet } from '@features/routes/RouteImportSheet';
import { StatusRefresher } from '@features/navigation/StatusRefresher';
import { UnsavedHikeSheet } from '@features/navigation/UnsavedHikeSheet';
import { useStores } from '@state/StoresContext';
import { fontAssets } from '@ui/fonts';
import { paperTheme } from '@ui/theme';

import { MessageToast } from './MessageToast';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which competes with map and chart drags.
  fullScreenGestureEnabled: false,
};

function useIsAppReady(): boolean {
  const { loaded } = useStores();
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    void loaded.finally(() => setAreStoresLoaded(true));
  }, [loaded]);

  // After a font error the system font applies, which is better than no app.
  return areStoresLoaded && (areFontsLoaded || fontError !== null);
}

export function RootLayout(): ReactElement | null {
  const isReady = useIsAppReady();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ThemeProvider value={navigationTheme}>
        <PaperProvider theme={paperTheme}>
          <Stack screenOptions={STACK_OPTIONS} />
          <RouteImportSheet />
          <UnsavedHikeSheet />
          <StatusRefresher />
          <MessageToast />
        </PaperProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
