import { hasCoordinates } from '../geo';
import { containsLink, parseLocationText, type LocationText } from '../locationText';
import type { PlaceFields } from '../place';

export type PastedLocationKind = 'located' | 'unresolved' | 'nameOnly' | 'viewportOnly' | 'invalid';

export interface PastedLocation extends LocationText {
  kind: PastedLocationKind;
}

/** React Native has no paste event, so any edit that inserts several characters counts as one. */
export function isPaste(previousText: string, text: string): boolean {
  let prefixLength = 0;
  while (prefixLength < text.length && text[prefixLength] === previousText[prefixLength]) {
    prefixLength += 1;
  }
  return !previousText.slice(prefixLength).endsWith(text.slice(prefixLength + 1));
}

function getKind(location: LocationText): PastedLocationKind {
  if (hasCoordinates(location)) return 'located';
  if (location.unresolvedUrl) return 'unresolved';
  if (location.name) return 'nameOnly';
  return location.viewport ? 'viewportOnly' : 'invalid';
}

/** Returns null for ordinary text, which has neither a link nor coordinates. */
export function readPastedLocation(text: string): PastedLocation | null {
  const location = parseLocationText(text);
  const kind = getKind(location);
  const isName = kind === 'nameOnly' && !containsLink(text);
  return text.trim() === '' || isName ? null : { ...location, kind };
}

/** Returns the fields that `location` adds to a form. It replaces nothing but the coordinates. */
export function getPastedFields(
  location: LocationText,
  fields: Pick<PlaceFields, 'name' | 'note'>,
): Partial<PlaceFields> {
  const { name, lat, lng, unresolvedUrl } = location;
  const isUrlNew = unresolvedUrl !== null && !fields.note.includes(unresolvedUrl);
  return {
    ...(hasCoordinates(location) && { lat, lng }),
    ...(name !== null && fields.name.trim() === '' && { name }),
    ...(isUrlNew && { note: `${fields.note}\n${unresolvedUrl}`.trim() }),
  };
}
