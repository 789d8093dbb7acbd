import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@core/tokens';

const DOT_SIZE = 3;
const DOT_MARGIN = 7;

interface FactLineProps {
  isAccent?: boolean;
  children: ReactNode;
}

/** Separates its children by dots. A child that does not fit wraps whole, without its dot. */
export function FactLine({ isAccent = false, children }: FactLineProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.line}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={styles.fact}>
            <View style={[styles.dot, isAccent && styles.accentDot]} />
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin moves the dot of each line's first child outside the frame.
  frame: { overflow: 'hidden' },
  line: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -(DOT_SIZE + 2 * DOT_MARGIN) },
  fact: { flexDirection: 'row', alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginHorizontal: DOT_MARGIN,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  accentDot: { backgroundColor: colors.accent },
});
