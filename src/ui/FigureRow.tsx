import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '@core/format/quantities';
import { colors, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { QuantityText } from './QuantityText';

export interface Figure extends Quantity {
  label: string;
}

/** A figure whose value is not known. */
export const UNKNOWN_QUANTITY: Quantity = { value: '–', unit: '' };

const FigureCell = memo(function FigureCell({
  label,
  value,
  unit,
  columnCount,
}: Figure & { columnCount: number }): ReactElement {
  const spokenValue = value === UNKNOWN_QUANTITY.value ? 'unknown' : `${value} ${unit}`.trim();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenValue}`}
      style={[styles.cell, { minWidth: columnCount === 2 ? '49.9%' : '27%' }]}
    >
      <QuantityText quantity={{ value, unit }} />
      <AppText>{label}</AppText>
    </View>
  );
});

/** Large figures side by side. A figure that does not fit moves to the next line. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        {figures.map((figure) => (
          <FigureCell key={figure.label} {...figure} columnCount={figures.length} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin moves the divider of each line's first cell outside the frame.
  frame: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginLeft: -1 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
});
