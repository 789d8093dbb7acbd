import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSunsetWarning } from '@core/sunset/text';
import { colors, spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { Touchable } from '@ui/Touchable';

import { useNavigationStatus } from './useNavigationStatus';

/** Shown while the sunset warning is active. It opens the Daylight sheet. */
export function SunsetBanner(): ReactElement | null {
  const { openSheet } = useStores().map.getState();
  const formatters = useFormatters();
  const warning = useNavigationStatus(
    ({ sunsetWarning }) => sunsetWarning && describeSunsetWarning(sunsetWarning, formatters),
  );
  // Off the route, the map needs the room, and a hut's time leaves out the way to the route.
  const isOffRoute = useNavigationStatus(({ route }) => route?.isOffRoute);
  if (warning === null) return null;

  return (
    <Touchable
      aria-label={`Sunset warning: ${warning.title}. ${warning.detail}`}
      onPress={() => openSheet({ kind: 'daylight' })}
      style={styles.banner}
    >
      <View style={[commonStyles.centered, styles.iconBlock]}>
        <Icon name="weather-sunset-down" size={32} color={colors.onAccent} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" isAccent>
          {warning.title}
        </AppText>
        {!isOffRoute && <AppText>{warning.detail}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 3,
    borderRadius: 20,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  iconBlock: { width: 46, backgroundColor: colors.accent },
  text: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
