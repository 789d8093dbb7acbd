import { exceedsHorizontally, exceedsVertically, TOLERANCE_PX, type Box } from './geometry';
import {
  getAncestors,
  LABELLED_CONTROL_SELECTOR,
  type ScreenItem,
  type TextItem,
} from './screenItems';

/** Longer text is taken for a name, which may end in an ellipsis or break inside a word. */
const MAX_LABEL_LENGTH = 16;
const FIGURE_PATTERN = /\d\s?(km|mi|m|ft|h|min|MB|%)(\s|$)/;
const MIN_SCROLL_HEIGHT_PX = 56;

function isScrollable(overflow: string): boolean {
  return overflow === 'auto' || overflow === 'scroll';
}

export function scrollsVertically(element: Element): boolean {
  const hasOverflow = element.scrollHeight > element.clientHeight + TOLERANCE_PX;
  return hasOverflow && isScrollable(getComputedStyle(element).overflowY);
}

function hasEllipsis(element: Element): boolean {
  const { textOverflow, webkitLineClamp } = getComputedStyle(element);
  return textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
}

/** Content that scrolling can bring into view does not count as clipped. */
function isClipped(box: Box, ancestors: Element[]): boolean {
  let isCheckingX = true;
  let isCheckingY = true;
  for (const ancestor of ancestors) {
    const { overflowX, overflowY } = getComputedStyle(ancestor);
    const bounds = ancestor.getBoundingClientRect();
    isCheckingX &&= !isScrollable(overflowX);
    isCheckingY &&= !isScrollable(overflowY);
    if (isCheckingX && overflowX !== 'visible' && exceedsHorizontally(box, bounds)) return true;
    if (isCheckingY && overflowY !== 'visible' && exceedsVertically(box, bounds)) return true;
  }
  return false;
}

export function* checkClipping({ element, name, boxes }: ScreenItem): Iterable<string> {
  const ancestors = getAncestors(element);
  const mayBeTruncated =
    ancestors.some(hasEllipsis) && name.length > MAX_LABEL_LENGTH && !FIGURE_PATTERN.test(name);
  if (mayBeTruncated) return;
  if (boxes.some((box) => isClipped(box, ancestors))) yield `"${name}" is clipped`;

  const bounds = element.closest(LABELLED_CONTROL_SELECTOR)?.getBoundingClientRect();
  const exceedsControl = (box: Box): boolean =>
    bounds !== undefined && (exceedsHorizontally(box, bounds) || exceedsVertically(box, bounds));
  if (boxes.some(exceedsControl)) yield `"${name}" extends beyond its control`;

  const scrollView = ancestors.find(scrollsVertically);
  if (scrollView && scrollView.clientHeight < MIN_SCROLL_HEIGHT_PX) {
    yield `A scroll view is only ${scrollView.clientHeight} px high`;
  }
}

export function* checkWordBreaks({ node }: TextItem): Iterable<string> {
  const range = document.createRange();
  for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d:.,]+/gu)) {
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    const lineTops = [...range.getClientRects()].map(({ top }) => Math.round(top));
    if (word.length <= MAX_LABEL_LENGTH && new Set(lineTops).size > 1) {
      yield `The word "${word}" is split across lines`;
    }
  }
}
