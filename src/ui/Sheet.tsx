import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { IconButton } from './IconButton';
import { useBackButton } from './useBackButton';
import { useMeasuredHeight } from './useMeasuredHeight';
import { useSlideInStyle } from './useSlideInStyle';

const SWIPE_DISTANCE = 24;

export interface SheetProps {
  title?: string;
  /** An `IconButton` between the title and the close button. */
  titleAction?: ReactNode;
  /** Shown below the title. Like the title, it takes swipes and does not scroll. */
  header?: ReactNode;
  /** Adds a close button. A swipe down and Android's back button call it too. */
  onClose?: () => void;
  /** Replaces the default handling of a swipe on the header. */
  onSwipe?: (direction: 'up' | 'down') => void;
  /** Scrolls when the sheet runs out of height. */
  children?: ReactNode;
  /** `children` is a list that scrolls itself and sets its own side padding. */
  hasOwnScroll?: boolean;
  /** Stays visible below `children`. */
  footer?: ReactNode;
}

/** A bottom sheet. It is the last child of a column, and shrinks to the height left for it. */
export function Sheet({
  title,
  titleAction,
  header,
  onClose,
  onSwipe,
  children,
  hasOwnScroll = false,
  footer,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [viewportHeight, onViewportLayout] = useMeasuredHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = viewportHeight !== null && contentHeight > viewportHeight + 1;
  const slideInStyle = useSlideInStyle();
  useBackButton(onClose);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationY }) => {
      const direction = translationY > 0 ? 'down' : 'up';
      if (onSwipe) onSwipe(direction);
      else if (direction === 'down') onClose?.();
    });

  return (
    <Animated.View
      style={[styles.sheet, slideInStyle, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <GestureDetector gesture={swipeGesture}>
        <View style={styles.header} collapsable={false}>
          <View style={styles.handle} />
          {title !== undefined && (
            <View style={styles.titleRow}>
              <AppText variant="sheetTitle" role="heading" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              {titleAction}
              {onClose && <IconButton icon="close" label="Close" isPlain onPress={onClose} />}
            </View>
          )}
          {header}
        </View>
      </GestureDetector>
      {hasOwnScroll ? (
        children
      ) : (
        <ScrollView
          style={styles.scroll}
          onLayout={onViewportLayout}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
          indicatorStyle="white"
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      )}
      {isScrollable && <View style={styles.scrollEdge} />}
      {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...commonStyles.shrink,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 ${-sizes.outlineWidth}px 0 ${colors.outline}`,
  },
  header: { paddingHorizontal: spacing.lg },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginRight: -spacing.md,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  scroll: { flexGrow: 0, flexShrink: 1 },
  // Shows that the content continues. The negative margin keeps it from changing the layout.
  scrollEdge: { height: 1, marginTop: -1, backgroundColor: colors.outline },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  footer: { paddingTop: spacing.md },
});
