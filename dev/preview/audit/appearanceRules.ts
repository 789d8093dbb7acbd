import { getAncestors, isShown, LABELLED_CONTROL_SELECTOR, type ScreenItem } from './screenItems';

// These values come from the specification and not from the tokens, which they check.
const MIN_FONT_SIZE_PX = 20;
const MIN_TARGET_SIZE_PX = 56;
const WHITE_AND_AMBER = ['rgb(255, 255, 255)', 'rgb(255, 176, 0)'];

function getBackgroundColor(element: Element): string {
  return getComputedStyle(element).backgroundColor;
}

function isBlackOrTransparent(color: string): boolean {
  return /^rgba?\(0, 0, 0[,)]|^rgba\(.*, 0\)$/.test(color);
}

export function* checkTextAppearance({ element, name }: ScreenItem): Iterable<string> {
  const style = getComputedStyle(element);
  const color = element instanceof SVGElement ? style.fill : style.color;
  const ancestors = getAncestors(element);
  const fill = ancestors.map(getBackgroundColor).find((value) => value.startsWith('rgb('));

  if (parseFloat(style.fontSize) < MIN_FONT_SIZE_PX) yield `"${name}" is ${style.fontSize}`;
  if (!WHITE_AND_AMBER.includes(color)) yield `"${name}" has the color ${color}`;
  if (ancestors.some((ancestor) => getComputedStyle(ancestor).opacity !== '1')) {
    yield `"${name}" is translucent`;
  }
  if (fill && !isBlackOrTransparent(fill)) yield `"${name}" is on the fill ${fill}`;
}

export function* checkControl(control: ScreenItem): Iterable<string> {
  const { element, name } = control;
  const { width, height, left, top } = element.getBoundingClientRect();
  if (name === '') yield `The control at ${Math.round(left)}, ${Math.round(top)} has no label`;
  if (!element.matches(LABELLED_CONTROL_SELECTOR)) yield `The control "${name}" has no role`;
  if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE_PX) {
    yield `The control "${name}" is ${Math.round(width)} x ${Math.round(height)}`;
  }
  if (element.matches('input, select, textarea')) yield* checkTextAppearance(control);
}

/** Checks every element that covers at least half of the screen. */
export function* checkBackgrounds(screen: Element): Iterable<string> {
  const minArea = (screen.clientWidth * screen.clientHeight) / 2;
  for (const element of screen.querySelectorAll('div')) {
    if (element.clientWidth * element.clientHeight < minArea || !isShown(element, screen)) continue;
    const color = getBackgroundColor(element);
    if (!isBlackOrTransparent(color)) yield `A background is ${color}`;
  }
}
