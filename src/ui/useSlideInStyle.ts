import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const DURATION_MS = 220;

/**
 * Slides a view up by its own height when it mounts. Reanimated's `SlideInDown` is not used: it
 * ends at the position of the first layout, even when the keyboard or new content has changed it.
 */
export function useSlideInStyle(): AnimatedStyle<ViewStyle> {
  const offsetPercent = useSharedValue(100);

  useEffect(() => {
    offsetPercent.set(withTiming(0, { duration: DURATION_MS }));
  }, [offsetPercent]);

  return useAnimatedStyle(() => ({ transform: [{ translateY: `${offsetPercent.get()}%` }] }));
}
