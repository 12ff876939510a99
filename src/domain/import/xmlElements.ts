import { DOMParser } from '@xmldom/xmldom';

import { ImportError } from './importError';

export function parseXml(text: string): Document {
  const locator: { lineNumber?: number } = {};
  // xmldom recovers from broken markup by dropping it, which would lose places without notice.
  function handleError(message: string): void {
    // An HTML entity such as &nbsp; stays in the text.
    if (!message.includes('entity not found')) throw new Error(message);
  }
  try {
    // xmldom ignores a mismatched end tag. The appended comment then stays inside the root element.
    const parser = new DOMParser({ locator, errorHandler: handleError });
    const xmlDocument = parser.parseFromString(`${text}<!-- -->`, 'text/xml');
    if (!xmlDocument.documentElement.nextSibling) handleError('The root element is not closed');
    return xmlDocument;
  } catch {
    throw new ImportError('damaged', locator.lineNumber);
  }
}

function isElement(node: Node): node is Element {
  return node.nodeType === node.ELEMENT_NODE;
}

export function getChildElements(parent: Node | undefined): Element[] {
  const children: Element[] = [];
  for (let node = parent?.firstChild; node; node = node.nextSibling) {
    if (isElement(node)) children.push(node);
  }
  return children;
}

/** Returns the descendants that have one of `tagNames`, in order, without searching inside them. */
export function findElements(parent: Node | undefined, ...tagNames: string[]): Element[] {
  const matches: Element[] = [];
  const stack = getChildElements(parent).reverse();
  for (let element = stack.pop(); element; element = stack.pop()) {
    if (tagNames.includes(element.tagName)) matches.push(element);
    else for (const child of getChildElements(element).reverse()) stack.push(child);
  }
  return matches;
}

function findChild(parent: Element, tagName: string): Element | undefined {
  return getChildElements(parent).find((child) => child.tagName === tagName);
}

export function getChildText(parent: Element, tagName: string): string | undefined {
  return findChild(parent, tagName)?.textContent;
}

/**
 * Removes and returns the first `tagName` child. togeojson searches all descendants of a feature once
 * per tag that it knows, so the readers take out a feature's largest part and read it themselves.
 */
export function detachChild(parent: Element, tagName: string): Element | undefined {
  const child = findChild(parent, tagName);
  return child && parent.removeChild(child);
}
