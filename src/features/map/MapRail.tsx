import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@core/tokens';
import { commonStyles } from '@ui/commonStyles';

export const RAIL_STEP = sizes.touchTarget + spacing.sm;

interface MapRailProps {
  buttons: ReactElement[];
  /** The number of buttons that fit in one column. The others go in a second one, to its left. */
  rowCount: number;
}

export function MapRail({ buttons, rowCount }: MapRailProps): ReactElement {
  return (
    <View style={styles.rail}>
      <View style={styles.column}>{buttons.slice(0, rowCount)}</View>
      {buttons.length > rowCount && <View style={styles.column}>{buttons.slice(rowCount)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { ...commonStyles.passThrough, flexDirection: 'row-reverse', gap: spacing.sm },
  column: { ...commonStyles.passThrough, gap: spacing.sm },
});
