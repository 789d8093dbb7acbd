import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { joinQuantity } from '@core/format/quantities';
import { BASE_SPEED_RANGE_KMH, SUNSET_MARGIN_RANGE_MIN } from '@core/models/settings';
import { stepBaseSpeedKmh, stepSunsetMarginMin } from '@core/models/settingSteps';
import { spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { LockScreenHint } from '@features/permissions/LockScreenHint';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { ButtonRow } from '@ui/ButtonRow';
import { ChoiceButton } from '@ui/ChoiceButton';
import { commonStyles } from '@ui/commonStyles';
import { Divider } from '@ui/Divider';
import { Icon } from '@ui/Icon';
import { Screen } from '@ui/Screen';
import { ScreenHeader } from '@ui/ScreenHeader';
import { Stepper } from '@ui/Stepper';
import { Toggle } from '@ui/Toggle';
import { Touchable } from '@ui/Touchable';

import { StorageUsed } from './StorageUsed';

export function SettingsScreen(): ReactElement {
  const settings = useAppStore('settings', (state) => state.settings);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const { formatSpeed } = useFormatters();
  const { units, baseSpeedKmh, sunsetMarginMin } = settings;

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <View role="radiogroup" aria-label="Units" style={styles.units}>
          <AppText>Units</AppText>
          <ButtonRow>
            <ChoiceButton
              label="Metric"
              isSelected={units === 'metric'}
              onPress={() => void updateSettings({ units: 'metric' })}
            />
            <ChoiceButton
              label="Imperial"
              isSelected={units === 'imperial'}
              onPress={() => void updateSettings({ units: 'imperial' })}
            />
          </ButtonRow>
        </View>
        <Divider />
        <Stepper
          label="Base hiking speed"
          valueText={joinQuantity(formatSpeed(baseSpeedKmh))}
          isAtMinimum={baseSpeedKmh <= BASE_SPEED_RANGE_KMH.min}
          isAtMaximum={baseSpeedKmh >= BASE_SPEED_RANGE_KMH.max}
          onStep={(direction) =>
            void updateSettings({ baseSpeedKmh: stepBaseSpeedKmh(baseSpeedKmh, direction, units) })
          }
        />
        <Divider />
        <Stepper
          label="Sunset safety margin"
          valueText={joinQuantity({ value: String(sunsetMarginMin), unit: 'min' })}
          isAtMinimum={sunsetMarginMin <= SUNSET_MARGIN_RANGE_MIN.min}
          isAtMaximum={sunsetMarginMin >= SUNSET_MARGIN_RANGE_MIN.max}
          onStep={(direction) =>
            void updateSettings({
              sunsetMarginMin: stepSunsetMarginMin(sunsetMarginMin, direction),
            })
          }
        />
        <Divider />
        <Toggle
          label="Lock-screen display"
          isOn={settings.lockScreen}
          onChange={(lockScreen) => void updateSettings({ lockScreen })}
        />
        <LockScreenHint />
        <Divider />
        <Toggle
          label="Off-route alert"
          isOn={settings.offRouteAlert}
          onChange={(offRouteAlert) => void updateSettings({ offRouteAlert })}
        />
        <Divider />
        <Toggle
          label="Points of interest"
          isOn={settings.showPoi}
          onChange={(showPoi) => void updateSettings({ showPoi })}
        />
        <Divider />
        <StorageUsed />
        <Divider />
        <Touchable style={commonStyles.row} onPress={() => router.push('/about')}>
          <AppText style={commonStyles.fill}>About and map credits</AppText>
          <Icon name="chevron-right" />
        </Touchable>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  units: { gap: spacing.sm, paddingBottom: spacing.sm },
});
