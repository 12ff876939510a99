import { find as findLinks } from 'linkifyjs';

import type { Coordinates } from './geo';
import { hasCoordinateSyntax, parseCoordinatePair } from './links/coordinateText';
import { parseMapLink } from './links/mapLink';
import { sanitizeLine } from './text';

// To the end of the line, because apps leave the spaces in a label unescaped.
const APP_URI_PATTERN = /\b(?:geo:[-+\d]|maps:(?:\/\/)?\?).*/i;
const GOOGLE_PLACE_SEGMENT_PATTERN = /\/maps\/place\/[^/\n]+\/(?=@|data=)/;
const SURROUNDING_PUNCTUATION = /^[ .,:)>–—-]+| ?[,:(<–—-]$/g;

export interface LocationText {
  name: string | null;
  lat: number | null;
  lng: number | null;
  /** The centre of a link's visible map. It biases search and is never stored as the place. */
  viewport: Coordinates | null;
  /** A link that identifies a place only through a network request, which the app never makes. */
  unresolvedUrl: string | null;
}

/** `value` is the link as written; `href` always has a scheme. */
function findUrls(text: string): { value: string; href: string }[] {
  const appUri = APP_URI_PATTERN.exec(text)?.[0];
  if (appUri) return [{ value: appUri, href: appUri.trim() }];
  // A bare domain, such as "Hotels.com", is a name.
  return text.includes('/')
    ? findLinks(text, 'url').filter(({ value }) => value.includes('/'))
    : [];
}

/** Some browsers copy a link unescaped, and a space or "・" in the place's name would end it. */
function escapePlaceName(text: string): string {
  return text.replace(GOOGLE_PLACE_SEGMENT_PATTERN, (segment) =>
    segment.replace(/[\s・]/g, encodeURIComponent),
  );
}

export function containsLink(text: string): boolean {
  return findUrls(text).length > 0;
}

/** Returns the first link in `text` that belongs to a map app. */
export function findMapUrl(text: string): string | null {
  return findUrls(text).find(({ href }) => parseMapLink(href))?.href ?? null;
}

/** Reads a map link, coordinates, a name, or a shared message that combines them. */
export function parseLocationText(pastedText: string): LocationText {
  const text = escapePlaceName(pastedText);
  const urls = findUrls(text);
  const links = urls.flatMap(({ href }) => parseMapLink(href) ?? []);
  const link =
    links.find(({ coordinates }) => coordinates) ??
    links.find(({ name, viewport }) => name ?? viewport);

  const lines = urls
    .reduce((remainder, { value }) => remainder.replace(value, '\n'), text)
    .split('\n')
    .map(sanitizeLine);
  const pairText = lines.find(hasCoordinateSyntax);
  const coordinates = link?.coordinates ?? parseCoordinatePair(pairText ?? '');
  const textName = lines
    .filter((line) => line !== pairText)
    .map((line) => (urls.length > 0 ? line.replace(SURROUNDING_PUNCTUATION, '') : line))
    .find(Boolean);

  return {
    name: link?.name ?? textName ?? null,
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    viewport: link?.viewport ?? null,
    unresolvedUrl: link ? null : (urls[0]?.href ?? null),
  };
}
