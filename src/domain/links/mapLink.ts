import type { Coordinates } from '../geo';
import { sanitizeLine } from '../text';
import { hasCoordinateSyntax, parseCoordinatePair } from './coordinateText';

/** What a map link states without a network request. */
interface MapLink {
  name: string | null;
  /** The position of the place itself. */
  coordinates: Coordinates | null;
  /** The centre of the visible map, which can be kilometres from the place. */
  viewport: Coordinates | null;
}

const EMPTY_LINK: MapLink = { name: null, coordinates: null, viewport: null };

function decodeUrlText(text: string): string {
  // Unlike decodeURIComponent, URLSearchParams accepts a malformed escape and decodes "+".
  return new URLSearchParams(`text=${text.replaceAll('&', '%26')}`).get('text') ?? '';
}

function getPathSegments(url: URL): string[] {
  return url.pathname.split('/').slice(1).map(decodeUrlText);
}

/** Returns the first non-empty value of the query parameters `names`, or an empty string. */
function getParameter(url: URL, ...names: string[]): string {
  return names.map((name) => url.searchParams.get(name)).find(Boolean) ?? '';
}

function parseLatLng(lat = '', lng = ''): Coordinates | null {
  return lat && lng ? parseCoordinatePair(`${lat};${lng}`) : null;
}

/** Parses the fragment "#map=zoom/lat/lng" or "#zoom/lat/lng". */
function parseFragmentViewport(url: URL): Coordinates | null {
  const [, lat, lng] = url.hash.split(/[/&]/);
  return parseLatLng(lat, lng);
}

/** Parses a search query: "name", "lat,lng", "lat,lng(name)" or "name@lat,lng". */
function parseQuery(query: string): Pick<MapLink, 'name' | 'coordinates'> {
  const text = sanitizeLine(query).replace(/^loc: ?/, '');
  const [, leadingPair, trailingName] = /^([^(]+)\((.*)\)$/.exec(text) ?? [];
  const [, leadingName, trailingPair] = /^(.*)@([^@]+)$/.exec(text) ?? [];
  const pairText = leadingPair ?? trailingPair ?? text;
  if (hasCoordinateSyntax(pairText)) {
    const name = (trailingName ?? leadingName)?.trim() || null;
    return { name, coordinates: parseCoordinatePair(pairText) };
  }
  return { name: text === '' || text.startsWith('place_id:') ? null : text, coordinates: null };
}

/** Returns the text in /maps/place/…, in /maps/search/…, or in the last stop of /maps/dir/…. */
function getGooglePathQuery(url: URL): string {
  const [, action, ...segments] = getPathSegments(url);
  const optionsIndex = segments.findIndex((segment) => /^(@-?\d|data=|am=)/.test(segment));
  const queries = optionsIndex === -1 ? segments : segments.slice(0, optionsIndex);
  if (action === 'dir') return queries.slice(1).filter(Boolean).at(-1) ?? '';
  return action === 'place' || action === 'search' ? (queries[0] ?? '') : '';
}

function parseGoogleLink(url: URL): MapLink {
  const path = decodeUrlText(url.pathname);
  const query = parseQuery(
    getGooglePathQuery(url) || getParameter(url, 'destination', 'daddr', 'query', 'q'),
  );
  // Earlier pins, and the pins of search links, belong to the previously viewed place.
  const pins = path.startsWith('/maps/place/') ? path.matchAll(/!3d([-\d.]+)!4d([-\d.]+)/g) : [];
  const [, pinLat, pinLng] = [...pins].at(-1) ?? [];
  const [, centerLat, centerLng] = /\/@([-\d.]+),([-\d.]+)/.exec(path) ?? [];
  const [, embedLng, embedLat] = /!2d([-\d.]+)!3d([-\d.]+)/.exec(getParameter(url, 'pb')) ?? [];
  return {
    name: query.name,
    coordinates: parseLatLng(pinLat, pinLng) ?? query.coordinates,
    viewport:
      parseLatLng(centerLat, centerLng) ??
      parseLatLng(embedLat, embedLng) ??
      parseCoordinatePair(getParameter(url, 'll', 'center', 'sll', 'viewpoint')),
  };
}

function parseAppleLink(url: URL): MapLink {
  const query = parseQuery(
    getParameter(url, 'destination', 'daddr', 'name', 'q', 'query', 'address'),
  );
  return {
    name: query.name,
    coordinates: parseCoordinatePair(getParameter(url, 'coordinate', 'll')) ?? query.coordinates,
    viewport: parseCoordinatePair(getParameter(url, 'sll', 'near', 'center')),
  };
}

function parseOpenStreetMapLink(url: URL): MapLink {
  const destination = getParameter(url, 'route').split(';')[1];
  const query = parseQuery(destination ?? getParameter(url, 'to', 'query'));
  const marker = parseLatLng(getParameter(url, 'mlat'), getParameter(url, 'mlon'));
  const center = parseLatLng(getParameter(url, 'lat'), getParameter(url, 'lon'));
  return {
    name: query.name,
    coordinates: marker ?? query.coordinates,
    viewport: parseFragmentViewport(url) ?? center,
  };
}

function parseOsmAndLink(url: URL): MapLink {
  return {
    name: parseQuery(getParameter(url, 'name')).name,
    coordinates:
      parseCoordinatePair(getParameter(url, 'pin')) ??
      parseLatLng(getParameter(url, 'lat'), getParameter(url, 'lon')),
    viewport: parseFragmentViewport(url),
  };
}

/** Reads "/lat,lng/Place_name". A link with an encoded position counts as a short link. */
function parseOrganicMapsLink(url: URL): MapLink {
  const [pairText = '', name = ''] = getPathSegments(url);
  const coordinates = parseCoordinatePair(pairText);
  if (!coordinates) return EMPTY_LINK;
  return { name: parseQuery(name.replaceAll('_', ' ')).name, coordinates, viewport: null };
}

/** Reads RFC 5870 ("geo:lat,lng,altitude;u=35") and Android's "?q=" extension. */
function parseGeoUri(url: URL): MapLink {
  const path = decodeUrlText(url.pathname);
  const [lat, lng] = path.split(/[,;(]/);
  const position = parseLatLng(lat, lng);
  const queryText = getParameter(url, 'q');
  if (queryText === '') {
    const name = /^[^(]*\((.+)\)$/.exec(path)?.[1] ?? '';
    return { name: parseQuery(name).name, coordinates: position, viewport: null };
  }
  // With a query, the position in the path is only the centre of the search.
  return { ...parseQuery(queryText), viewport: position };
}

/** Each pattern is matched against the scheme, or against the host and path of a web link. */
const LINK_PARSERS: [RegExp, (url: URL) => MapLink][] = [
  [/^geo:$/, parseGeoUri],
  [/^maps\.google(\.[a-z]{2,3}){1,2}\/|^google(\.[a-z]{2,3}){1,2}\/maps\b/, parseGoogleLink],
  [/^maps:$|^maps\.apple(\.com)?\//, parseAppleLink],
  [/^(openstreetmap|osm)\.org\//, parseOpenStreetMapLink],
  [/^osmand\.net\//, parseOsmAndLink],
  [/^omaps\.app\//, parseOrganicMapsLink],
  [/^maps\.app\.goo\.gl\/|^goo\.gl\/maps\//, () => EMPTY_LINK],
];

/** Returns null unless `href` is a link of a known map app. A short link has only null fields. */
export function parseMapLink(href: string): MapLink | null {
  let url: URL;
  try {
    url = new URL(href);
  } catch {
    return null;
  }
  const isWebLink = url.protocol === 'https:' || url.protocol === 'http:';
  const target = isWebLink
    ? url.hostname.toLowerCase().replace(/^www\./, '') + url.pathname
    : url.protocol;
  const [, parseLink] = LINK_PARSERS.find(([pattern]) => pattern.test(target)) ?? [];
  return parseLink ? parseLink(url) : null;
}
