export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Absorbs rounding and glyph overhang. */
export const TOLERANCE_PX = 2;

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function hasArea({ left, top, right, bottom }: Box): boolean {
  return right - left > TOLERANCE_PX && bottom - top > TOLERANCE_PX;
}

export function exceedsHorizontally(box: Box, bounds: Box): boolean {
  return box.left < bounds.left - TOLERANCE_PX || box.right > bounds.right + TOLERANCE_PX;
}

export function exceedsVertically(box: Box, bounds: Box): boolean {
  return box.top < bounds.top - TOLERANCE_PX || box.bottom > bounds.bottom + TOLERANCE_PX;
}
