import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Frame, FrameCorner } from '@core/offline/selectionFrame';
import { colors, radii, sizes } from '@core/tokens';
import { commonStyles } from '@ui/commonStyles';

const DOT_SIZE = 30;

interface CornerHandleProps {
  frame: Frame;
  corner: FrameCorner;
  onDragStart: () => void;
  /** Receives the finger's offset from where the drag started. */
  onDrag: (offset: { x: number; y: number }) => void;
}

/** Hidden from screen readers, which use the buttons of `AdjustAreaSheet`. */
export function CornerHandle({
  frame,
  corner,
  onDragStart,
  onDrag,
}: CornerHandleProps): ReactElement {
  const testId = `corner-${corner.vertical}-${corner.horizontal}`;
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId(testId)
    .minDistance(0)
    .onStart(onDragStart)
    .onUpdate(({ translationX, translationY }) => onDrag({ x: translationX, y: translationY }));
  const position = {
    left: frame[corner.horizontal] - sizes.touchTarget / 2,
    top: frame[corner.vertical] - sizes.touchTarget / 2,
  };

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        aria-hidden
        testID={testId}
        collapsable={false}
        style={[commonStyles.centered, styles.target, position]}
      >
        <View style={styles.dot} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: sizes.touchTarget, height: sizes.touchTarget },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
});
