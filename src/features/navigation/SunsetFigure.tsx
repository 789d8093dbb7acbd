import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinQuantity } from '@core/format/quantities';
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
      <View style={commonStyles.row}>
        <Icon name="weather-sunset-down" color={colors.accent} />
        {missingText === null && <QuantityText quantity={time ?? UNKNOWN_QUANTITY} />}
      </View>
      <AppText
        variant={missingText ? 'label' : 'body'}
        style={missingText !== null && styles.missingText}
      >
        {missingText ?? 'Sunset'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignItems: 'flex-end',
    marginLeft: 'auto',
    paddingBottom: spacing.xs,
    borderRadius: radii.field,
  },
  // Wraps after the second word, at the largest text size too.
  missingText: { width: 124, textAlign: 'right' },
});
