import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@core/tokens';

import { commonStyles } from './commonStyles';

interface ButtonRowProps {
  children: ReactNode;
  /** The first button wraps its label instead, which takes less height from a sheet. */
  neverStacks?: boolean;
}

/** Buttons side by side at similar widths. They stack when their labels do not fit. */
export function ButtonRow({ children, neverStacks = false }: ButtonRowProps): ReactElement {
  const buttons = Children.toArray(children);
  const minWidth = `${80 / buttons.length}%` as const;
  return (
    <View style={[styles.row, neverStacks && styles.singleRow]}>
      {buttons.map((button, index) => (
        <View
          key={index}
          style={[styles.cell, { minWidth }, neverStacks && index === 0 && commonStyles.shrink]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  singleRow: { flexWrap: 'nowrap', alignItems: 'center' },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
