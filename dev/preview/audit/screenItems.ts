import type { Box } from './geometry';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
];

export const LABELLED_CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
  'a[href], input, select, textarea',
].join(', ');

const CONTROL_SELECTOR = `${LABELLED_CONTROL_SELECTOR}, [tabindex="0"]`;

/** Icons are characters of the Unicode private use areas. */
const ICON_PATTERN = /\p{Co}/gu;

/** A piece of text or a control. */
export interface ScreenItem {
  element: Element;
  /** The text, or the label of the control. */
  name: string;
  /** One box for each line of text. */
  boxes: Box[];
}

export interface TextItem extends ScreenItem {
  node: Text;
}

/** Returns `element` and its ancestors up to the phone's screen, innermost first. */
export function getAncestors(element: Element): Element[] {
  const parent = element.id === 'root' ? null : element.parentElement;
  return parent ? [element, ...getAncestors(parent)] : [element];
}

/** The navigator keeps inactive screens in the page, behind the active one and `aria-hidden`. */
function isInactiveScreen(element: Element, screen: Element): boolean {
  return element.ariaHidden === 'true' && element.clientHeight > screen.clientHeight * 0.7;
}

export function isShown(element: Element, screen: Element): boolean {
  return (
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !getAncestors(element).some((ancestor) => isInactiveScreen(ancestor, screen))
  );
}

function removeIcons(text: string | null): string {
  return (text ?? '').replace(ICON_PATTERN, '').trim();
}

/** A line's rectangle includes the font's empty space above and below the letters. */
function getLineBoxes(node: Text): Box[] {
  const range = document.createRange();
  range.selectNodeContents(node);
  return [...range.getClientRects()].map(({ left, top, right, bottom, height }) => ({
    left,
    right,
    top: top + height * 0.2,
    bottom: bottom - height * 0.2,
  }));
}

export function collectTexts(scope: Element, screen: Element): TextItem[] {
  const texts: TextItem[] = [];
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node instanceof Text; node = walker.nextNode()) {
    const name = removeIcons(node.data);
    const element = node.parentElement;
    if (name !== '' && element && isShown(element, screen)) {
      texts.push({ element, name, node, boxes: getLineBoxes(node) });
    }
  }
  return texts;
}

export function collectControls(scope: Element, screen: Element): ScreenItem[] {
  return [...scope.querySelectorAll(CONTROL_SELECTOR)]
    .filter((element) => isShown(element, screen) && !element.closest('.maplibregl-map'))
    .map((element) => ({
      element,
      name: element.ariaLabel ?? removeIcons(element.textContent),
      boxes: [element.getBoundingClientRect()],
    }));
}
