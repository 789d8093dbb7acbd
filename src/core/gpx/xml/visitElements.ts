import { XMLParser } from 'fast-xml-parser';

import { GpxError } from '../gpxError';
import { unescapeXmlText } from './escaping';
import {
  FragmentBuilder,
  TEXT_ATTRIBUTE_PREFIX,
  type XmlFragment,
  type XmlStructure,
} from './fragmentBuilder';
import { assertDocumentComplete, scanMarkup } from './scanMarkup';

/** About 5 ms of work without a JIT compiler. */
const TAGS_PER_FRAGMENT = 500;

export type XmlAttributes = Partial<Record<string, string>>;

export interface XmlVisitor {
  /** Called for an element that can have children, before they are visited. */
  visitElement(name: string, attributes: XmlAttributes): void;
  visitTextElement(name: string, text: string, parentName: string): void;
}

/** A node of fast-xml-parser's ordered output. Its first key is the element's name. */
type OrderedNode = { [name: string]: OrderedNode[] } & { ':@'?: XmlAttributes; '#text'?: string };

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  // Returning undefined keeps the raw text. Values are converted later, where they are needed.
  tagValueProcessor: () => undefined,
  attributeValueProcessor: () => undefined,
  processEntities: false,
  jPath: false,
});

function parseFragment(xml: string): OrderedNode[] {
  try {
    return parser.parse(xml);
  } catch {
    throw new GpxError('unreadable');
  }
}

function visitElement(name: string, attributes: XmlAttributes, visitor: XmlVisitor): void {
  visitor.visitElement(name, attributes);
  for (const key in attributes) {
    if (!key.startsWith(TEXT_ATTRIBUTE_PREFIX)) continue;
    const text = unescapeXmlText(attributes[key] ?? '');
    visitor.visitTextElement(key.slice(TEXT_ATTRIBUTE_PREFIX.length), text, name);
  }
}

function visitFragment(fragment: XmlFragment, structure: XmlStructure, visitor: XmlVisitor): void {
  let reopenedCount = fragment.reopenedCount;

  function visitNodes(nodes: OrderedNode[], parentName: string): void {
    for (const node of nodes) {
      const name = Object.keys(node)[0] ?? '';
      const children = node[name] ?? [];
      if (!structure.childNames.has(name)) {
        visitor.visitTextElement(name, unescapeXmlText(children[0]?.['#text'] ?? ''), parentName);
        continue;
      }
      if (reopenedCount > 0) reopenedCount -= 1;
      else visitElement(name, node[':@'] ?? {}, visitor);
      visitNodes(children, name);
    }
  }

  visitNodes(parseFragment(fragment.xml), '');
}

/**
 * Visits the elements of `structure` in document order, and yields the progress from 0 to 1.
 *
 * fast-xml-parser blocks for seconds on a large document, and accepts one that is truncated or
 * wrongly nested. The text is therefore checked and split into small documents before parsing.
 */
export function* visitElements(
  text: string,
  structure: XmlStructure,
  visitor: XmlVisitor,
): Generator<number, void> {
  const builder = new FragmentBuilder(structure);
  let index = 0;
  while (index < text.length) {
    for (let tagCount = 0; tagCount < TAGS_PER_FRAGMENT && index < text.length; tagCount++) {
      index = scanMarkup(text, index, builder);
    }
    if (index === text.length) assertDocumentComplete(builder);
    const fragment = builder.takeFragment();
    if (fragment !== null) visitFragment(fragment, structure, visitor);
    yield index / text.length;
  }
}
