import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@core/tokens';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon, type IconName } from '@ui/Icon';
import { Touchable } from '@ui/Touchable';

export const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Map', icon: 'map-outline' },
  { routeName: 'routes', label: 'Routes', icon: 'map-marker-path' },
  { routeName: 'offline', label: 'Offline', icon: 'tray-arrow-down' },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isActive = routeName === activeRouteName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[commonStyles.centered, styles.pill, isActive && styles.activePill]}>
              <Icon name={icon} color={isActive ? colors.onAccent : colors.text} />
            </View>
            <AppText
              variant={isActive ? 'label' : 'body'}
              isAccent={isActive}
              maxFontSizeMultiplier={1}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 2,
  },
  pill: { width: 64, height: 34, borderRadius: radii.full },
  activePill: { backgroundColor: colors.accent },
});
