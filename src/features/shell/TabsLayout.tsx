import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { BackToHikeBar } from '@features/navigation/BackToHikeBar';
import { useIsHiking } from '@features/navigation/useNavigationStatus';

import { TabBar, TABS } from './TabBar';
import { TabScreenFrame } from './TabScreenFrame';

export function TabsLayout(): ReactElement {
  const isHiking = useIsHiking();
  // The navigation panel takes the tab bar's space on the Map tab.
  const hasTabBar = (routeName: string | undefined): boolean => !isHiking || routeName !== 'index';

  function renderTabBar(props: BottomTabBarProps): ReactElement | null {
    if (!hasTabBar(props.state.routes[props.state.index]?.name)) return null;
    return (
      <>
        {isHiking && <BackToHikeBar />}
        <TabBar {...props} />
      </>
    );
  }

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabScreenFrame hasTabBar={hasTabBar(route.name)}>{children}</TabScreenFrame>
      )}
      tabBar={renderTabBar}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
