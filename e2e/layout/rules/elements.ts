import type { Axis } from './geometry';

const DESCRIPTION_MAX_LENGTH = 40;

/** Returns `element` and its ancestors below the body, innermost first. */
export function getAncestry(element: Element | null): Element[] {
  if (element === null || element === document.body) return [];
  return [element, ...getAncestry(element.parentElement)];
}

export function isScrollContainer(element: Element, axis: Axis): boolean {
  return ['auto', 'scroll'].includes(getComputedStyle(element)[axis.overflow]);
}

export function getScrollContainers(element: Element, axis: Axis): Element[] {
  return getAncestry(element.parentElement).filter((ancestor) => isScrollContainer(ancestor, axis));
}

export function clipsContent(element: Element): boolean {
  return getComputedStyle(element).overflow !== 'visible';
}

/** Icon fonts draw their glyphs at private-use code points. */
export function removeIconGlyphs(text: string): string {
  return text.replace(/\p{Private_Use}/gu, '').trim();
}

export function getAccessibleName(element: Element): string {
  const labelElement = document.getElementById(element.getAttribute('aria-labelledby') ?? '');
  return removeIconGlyphs(element.ariaLabel ?? (labelElement ?? element).textContent);
}

/** Returns, for example, `button "Save"`. */
export function describeElement(element: Element): string {
  const name = getAncestry(element).map(getAccessibleName).find(Boolean) ?? '';
  const textKind = getAccessibleName(element) === '' ? 'element in' : 'text';
  const kind = element.role ?? (element.matches('div, span') ? textKind : element.localName);
  return `${kind} "${name.slice(0, DESCRIPTION_MAX_LENGTH)}"`;
}
