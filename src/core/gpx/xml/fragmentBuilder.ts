import { GpxError } from '../gpxError';

const MAX_DEPTH = 100;
/** Text beyond this length is dropped. It is far above any number, time or stored name. */
const MAX_TEXT_LENGTH = 2000;

/**
 * Marks an attribute that stands for a text element: `<a><b>1</b></a>` is written `<a @b="1"/>`,
 * which fast-xml-parser reads in under half the time. An XML name cannot contain this character.
 */
export const TEXT_ATTRIBUTE_PREFIX = '@';

/** The elements to keep. All others are dropped with their content. */
export interface XmlStructure {
  rootName: string;
  /** Child names by parent name. An element without an entry holds text. */
  childNames: ReadonlyMap<string, readonly string[]>;
}

/** A balanced document with one part of the original's elements, without namespace prefixes. */
export interface XmlFragment {
  xml: string;
  /** Number of leading start tags that repeat ancestors from the previous fragment. */
  reopenedCount: number;
}

/** Checks that tags nest correctly, and collects the elements of `structure` into fragments. */
export class FragmentBuilder {
  private readonly structure: XmlStructure;
  /** Qualified names of all open elements. */
  private readonly openNames: string[] = [];
  /** Local names of the open elements that are kept; they are the outermost of `openNames`. */
  private readonly keptNames: string[] = [];
  private xml = '';
  /** `true` while `xml` ends in a start tag that lacks its `>` and can take more attributes. */
  private isStartTagOpen = false;
  private reopenedCount = 0;
  /** Text of the open text element; `null` when none is open. */
  private text: string | null = null;
  private hasRoot = false;

  constructor(structure: XmlStructure) {
    this.structure = structure;
  }

  isInsideRoot(): boolean {
    return this.openNames.length > 0;
  }

  isComplete(): boolean {
    return this.hasRoot && !this.isInsideRoot();
  }

  openElement(qualifiedName: string, attributes: string): void {
    const { openNames, keptNames, structure } = this;
    const isParentKept = keptNames.length === openNames.length;
    if (openNames.push(qualifiedName) > MAX_DEPTH) throw new GpxError('unreadable');
    if (!isParentKept) return;

    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const parentName = keptNames[keptNames.length - 1];
    if (parentName === undefined) {
      if (this.hasRoot || name !== structure.rootName) throw new GpxError('unreadable');
      this.hasRoot = true;
    } else if (!structure.childNames.get(parentName)?.includes(name)) {
      return;
    }
    keptNames.push(name);
    if (structure.childNames.has(name)) {
      this.closeStartTag();
      this.xml += `<${name}${attributes}`;
      this.isStartTagOpen = true;
    } else {
      this.text = '';
    }
  }

  closeElement(qualifiedName: string): void {
    if (this.openNames.pop() !== qualifiedName) throw new GpxError('unreadable');
    if (this.keptNames.length <= this.openNames.length) return;
    const name = this.keptNames.pop();
    if (this.text === null) {
      this.xml += this.isStartTagOpen ? '/>' : `</${name}>`;
      this.isStartTagOpen = false;
    } else {
      this.xml += this.isStartTagOpen
        ? ` ${TEXT_ATTRIBUTE_PREFIX}${name}="${this.text.replaceAll('"', '&quot;')}"`
        : `<${name}>${this.text}</${name}>`;
      this.text = null;
    }
  }

  addText(escapedText: string): void {
    if (this.text !== null) {
      this.text += escapedText.slice(0, MAX_TEXT_LENGTH - this.text.length);
    } else if (this.openNames.length === 0 && /[^\s\0\x1A]/.test(escapedText)) {
      // Some devices pad a file with NUL bytes or end it with the DOS end-of-file character.
      throw new GpxError('unreadable');
    }
  }

  /** Returns the elements collected since the previous call, or `null` inside a text element. */
  takeFragment(): XmlFragment | null {
    if (this.text !== null) return null;
    this.closeStartTag();
    const endTags = this.keptNames.map((name) => `</${name}>`).reverse();
    const fragment = { xml: this.xml + endTags.join(''), reopenedCount: this.reopenedCount };
    this.xml = this.keptNames.map((name) => `<${name}>`).join('');
    this.reopenedCount = this.keptNames.length;
    return fragment;
  }

  private closeStartTag(): void {
    if (this.isStartTagOpen) this.xml += '>';
    this.isStartTagOpen = false;
  }
}
