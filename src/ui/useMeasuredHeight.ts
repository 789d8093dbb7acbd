import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, `null` before its first layout, and the `onLayout` handler for it. */
export function useMeasuredHeight(): [number | null, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState<number | null>(null);
  return [
    height,
    ({ nativeEvent: { layout } }) => {
      // A hidden screen can report an empty layout, which says nothing about its size when shown.
      if (layout.width > 0) setHeight(Math.round(layout.height));
    },
  ];
}
