import type { Phone } from '../phones';
import { checkBackgrounds, checkControl, checkTextAppearance } from './appearanceRules';
import { checkClipping, checkWordBreaks } from './clippingRules';
import { checkOverlaps, checkSafeArea, toVisibleItem } from './overlapRules';
import { collectControls, collectTexts, isShown } from './screenItems';

const SETTLED_INTERVAL_MS = 120;
const SETTLED_TIMEOUT_MS = 3000;

/** A toast covers the screen below it on purpose. */
const TOAST_SELECTOR = '[role=alert]:has([aria-label="Dismiss message"])';

function getScreen(): Element {
  const screen = document.getElementById('root');
  if (!screen) throw new Error('The page has no element with the id root');
  return screen;
}

/** Resolves when the app's elements have stopped changing, or after a timeout for a spinner. */
export async function waitForStableLayout(): Promise<void> {
  const deadlineMs = performance.now() + SETTLED_TIMEOUT_MS;
  let hasChanged = true;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(getScreen(), { subtree: true, childList: true, attributes: true });
  while (hasChanged && performance.now() < deadlineMs) {
    hasChanged = false;
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve, SETTLED_INTERVAL_MS));
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/** Measures the top dialog, or else the whole screen. Returns one sentence for each violation. */
export function auditScreen({ insetTop, insetBottom }: Phone): string[] {
  const screen = getScreen();
  const dialogs = [...screen.querySelectorAll('[aria-modal=true]')];
  const scope = dialogs.findLast((dialog) => isShown(dialog, screen)) ?? screen;
  const { left, top, right, bottom } = screen.getBoundingClientRect();
  const safeArea = { left, right, top: top + insetTop, bottom: bottom - insetBottom };

  const texts = collectTexts(scope, screen);
  const controls = collectControls(scope, screen);
  const items = [...texts, ...controls];
  const visibleItems = items.map(toVisibleItem);
  if (items.length === 0) return ['The screen has no text and no control'];

  const results = [
    checkBackgrounds(screen),
    ...texts.map(checkTextAppearance),
    ...texts.map(checkWordBreaks),
    ...controls.map(checkControl),
    ...items.map(checkClipping),
    ...visibleItems.map((item) => checkSafeArea(item, safeArea)),
    checkOverlaps(visibleItems.filter(({ element }) => !element.closest(TOAST_SELECTOR))),
  ];
  return [...new Set(results.flatMap((violations) => [...violations]))];
}
