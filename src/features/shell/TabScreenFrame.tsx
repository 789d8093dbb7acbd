import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface TabScreenFrameProps {
  hasTabBar: boolean;
  children: ReactNode;
}

/** The tab bar covers the bottom inset, so the screen above it gets a bottom inset of 0. */
export function TabScreenFrame({ hasTabBar, children }: TabScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (hasTabBar ? { ...insets, bottom: 0 } : insets),
    [hasTabBar, insets],
  );
  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}
