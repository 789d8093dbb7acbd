import { scrollsVertically } from './clippingRules';
import { hasArea, intersectBoxes, TOLERANCE_PX, type Box } from './geometry';
import { getAncestors, type ScreenItem } from './screenItems';

/** The parts of an item that its ancestors do not clip. */
export interface VisibleItem extends ScreenItem {
  /** The innermost ancestor that has content to scroll. */
  scrollView: Element | undefined;
}

export function toVisibleItem(item: ScreenItem): VisibleItem {
  const ancestors = getAncestors(item.element);
  const clipBoxes: Box[] = ancestors
    .filter((ancestor) => getComputedStyle(ancestor).overflow !== 'visible')
    .map((ancestor) => ancestor.getBoundingClientRect());
  return {
    ...item,
    boxes: item.boxes.map((box) => clipBoxes.reduce(intersectBoxes, box)).filter(hasArea),
    scrollView: ancestors.find(scrollsVertically),
  };
}

function areOverlapping(first: VisibleItem, second: VisibleItem): boolean {
  if (first.element.contains(second.element) || second.element.contains(first.element))
    return false;
  // A list can scroll out from under a floating button.
  if (first.scrollView !== second.scrollView) return false;
  return first.boxes.some((box) =>
    second.boxes.some((other) => hasArea(intersectBoxes(box, other))),
  );
}

export function* checkOverlaps(items: VisibleItem[]): Iterable<string> {
  for (const [index, first] of items.entries()) {
    for (const second of items.slice(index + 1)) {
      if (areOverlapping(first, second)) yield `"${first.name}" overlaps "${second.name}"`;
    }
  }
}

/** Scrolling content may pass below the home indicator. */
export function* checkSafeArea(item: VisibleItem, safeArea: Box): Iterable<string> {
  const { name, boxes, scrollView } = item;
  if (boxes.some(({ top }) => top < safeArea.top - TOLERANCE_PX)) {
    yield `"${name}" is under the status bar`;
  }
  if (!scrollView && boxes.some(({ bottom }) => bottom > safeArea.bottom + TOLERANCE_PX)) {
    yield `"${name}" is under the home indicator`;
  }
}
