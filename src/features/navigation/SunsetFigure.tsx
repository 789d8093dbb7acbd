import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinQuantity, type Quantity } from '@core/format/quantities';
import { describeMissingSunset } from '@core/sunset/text';
import { colors, radii, spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { UNKNOWN_QUANTITY } from '@ui/FigureRow';
import { Icon } from '@ui/Icon';
import { QuantityText } from '@ui/QuantityText';
import { Touchable } from '@ui/Touchable';

import { useNavigationStatus } from './useNavigationStatus';

function SunsetTime({ time }: { time: Quantity }): ReactElement {
  // With AM or PM the time is too wide to have the icon beside it on a narrow phone.
  const hasPeriod = time.unit !== '';
  return (
    <>
      <View style={styles.line}>
        {!hasPeriod && <Icon name="weather-sunset-down" size={26} color={colors.accent} />}
        <QuantityText quantity={time} />
      </View>
      <AppText>Sunset</AppText>
    </>
  );
}

/** The sunset time, or the text for polar day and night. It opens the Daylight sheet. */
export function SunsetFigure(): ReactElement {
  const { openSheet } = useStores().map.getState();
  const { formatClockParts } = useFormatters();
  const missingText = useNavigationStatus(({ sun }) => sun && describeMissingSunset(sun));
  const time = useNavigationStatus(({ sun }) =>
    sun?.sunsetMs ? formatClockParts(sun.sunsetMs) : null,
  );

  return (
    <Touchable
      aria-label={`Sunset: ${missingText ?? (time ? joinQuantity(time).trim() : 'unknown')}`}
      accessibilityHint="Shows the daylight that is left"
      onPress={() => openSheet({ kind: 'daylight' })}
      style={styles.figure}
    >
      {missingText === null ? (
        <SunsetTime time={time ?? UNKNOWN_QUANTITY} />
      ) : (
        <AppText variant="label" isAccent style={styles.missingText}>
          {/* The last word goes on a second line, which leaves the width to the arrival time. */}
          {missingText.replace(/ (?=\S+$)/, '\n')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
    paddingBottom: spacing.xs,
    borderRadius: radii.field,
  },
  line: { ...commonStyles.row, gap: 6 },
  missingText: { textAlign: 'right' },
});
