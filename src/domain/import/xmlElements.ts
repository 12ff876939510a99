import { Parser } from 'htmlparser2';

import { ImportError } from './importError';

// Far above that of any real file. It bounds the recursion of the readers.
const MAX_DEPTH = 200;

export interface XmlElement {
  /** Includes the namespace prefix. */
  tagName: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** Includes the text of `children`, since a description can hold unescaped HTML. */
  text: string;
}

interface ParsedXml<Item> {
  items: Item[];
  /** The document without the elements of `items`. */
  root: XmlElement;
}

export function findChild(parent: XmlElement, tagName: string): XmlElement | undefined {
  return parent.children.find((child) => child.tagName === tagName);
}

/** Returns the trimmed text of the first element at `path` below `parent`, or an empty string. */
export function getChildText(parent: XmlElement, ...path: string[]): string {
  let element: XmlElement | undefined = parent;
  for (const tagName of path) element &&= findChild(element, tagName);
  return element?.text.trim() ?? '';
}

/** Returns the outermost descendants that have one of `tagNames`. */
export function findDescendants(parent: XmlElement, tagNames: string[]): XmlElement[] {
  return parent.children.flatMap((child) =>
    tagNames.includes(child.tagName) ? child : findDescendants(child, tagNames),
  );
}

/**
 * Converts each `itemTagName` element at its end tag, so a large file is never in memory as one
 * tree. Throws `ImportError` for an element that has no end tag.
 */
export function parseXml<Item>(
  xml: string,
  itemTagName: string,
  readItem: (element: XmlElement, parent: XmlElement) => Item,
): ParsedXml<Item> {
  const items: Item[] = [];
  const root: XmlElement = { tagName: '', attributes: {}, children: [], text: '' };
  const ancestors: XmlElement[] = [];
  let element = root;
  let isSelfClosing = false;

  function createDamagedError(): ImportError {
    return new ImportError('damaged', xml.slice(0, parser.startIndex).split('\n').length);
  }

  const parser = new Parser(
    {
      onopentag(tagName, attributes) {
        ancestors.push(element);
        if (ancestors.length > MAX_DEPTH) throw createDamagedError();
        element = { tagName, attributes, children: [], text: '' };
        isSelfClosing = xml[parser.endIndex - 1] === '/';
      },
      ontext(text) {
        element.text += text;
      },
      onclosetag(tagName, isImplied) {
        // The parser supplies a missing end tag, which would lose places without notice.
        if (isImplied && !isSelfClosing) throw createDamagedError();
        isSelfClosing = false;
        const parent = ancestors.pop() ?? root;
        if (tagName === itemTagName) {
          items.push(readItem(element, parent));
        } else {
          parent.children.push(element);
          parent.text += element.text;
        }
        element = parent;
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
  // The parser drops a start tag at which the text ends.
  if (root.children.length === 0) throw createDamagedError();
  return { items, root };
}
