import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@core/tokens';
import { commonStyles } from '@ui/commonStyles';

export const RAIL_STEP = sizes.touchTarget + spacing.sm;

interface MapRailProps {
  buttons: ReactElement[];
  /** Buttons beyond this count continue in a column to the left. */
  rowCount: number;
}

/** The buttons share one parent, so a change of `rowCount` keeps their state and open sheets. */
export function MapRail({ buttons, rowCount }: MapRailProps): ReactElement | null {
  if (buttons.length === 0) return null;
  const size = {
    width: Math.ceil(buttons.length / rowCount) * RAIL_STEP - spacing.sm,
    height: rowCount * RAIL_STEP - spacing.sm,
  };
  return <View style={[styles.rail, size]}>{buttons}</View>;
}

const styles = StyleSheet.create({
  rail: { ...commonStyles.passThrough, flexWrap: 'wrap-reverse', gap: spacing.sm },
});
