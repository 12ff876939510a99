import ipaddr from 'ipaddr.js';

import { sanitizeLine } from '../text';
import { PLACES_FILE_NAME } from './placesFile';

const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):\/\//i;
// The URL class would take a path segment or a mistyped scheme for the host.
const MISSING_HOST_PATTERN = /^(\/|https?[:/])/i;

/** File managers copy WebDAV addresses with the dav and webdav schemes. */
const HTTP_SCHEMES = new Map([
  ['https', 'https'],
  ['davs', 'https'],
  ['webdavs', 'https'],
  ['http', 'http'],
  ['dav', 'http'],
  ['webdav', 'http'],
]);

// Mesh VPNs assign addresses from the carrier-grade NAT range.
const PRIVATE_IP_RANGES = ['private', 'uniqueLocal', 'linkLocal', 'carrierGradeNat'];
// A single label, or a suffix that public DNS does not resolve.
const PRIVATE_HOSTNAME_PATTERN = /^[^.]+$|\.(local|lan|internal|home\.arpa)$/;

/** Matches the path of a Nextcloud web page from the end of its installation directory. */
const NEXTCLOUD_PAGE_PATTERN = /\/(index\.php|apps\/(files|dashboard)|settings\/user)\/|\/login\/$/;
const NEXTCLOUD_DEFAULT_DIRECTORY = 'Someplace';

type HostScope = 'loopback' | 'private' | 'public';

/** `secure` is HTTPS, or HTTP that never leaves the device. */
type TransportSecurity = 'secure' | 'privateCleartext' | 'publicCleartext';

function getHostScope(hostname: string): HostScope {
  const address = hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(address)) {
    const range = ipaddr.process(address).range();
    if (range === 'loopback') return 'loopback';
    return PRIVATE_IP_RANGES.includes(range) ? 'private' : 'public';
  }
  if (hostname === 'localhost') return 'loopback';
  return PRIVATE_HOSTNAME_PATTERN.test(hostname) ? 'private' : 'public';
}

export function getTransportSecurity(serverUrl: string): TransportSecurity {
  const { protocol, hostname } = new URL(serverUrl);
  const scope = getHostScope(hostname);
  if (protocol === 'https:' || scope === 'loopback') return 'secure';
  return scope === 'private' ? 'privateCleartext' : 'publicCleartext';
}

function parseTypedUrl(text: string): URL | null {
  const trimmedText = text.trim();
  const scheme = HTTP_SCHEMES.get(SCHEME_PATTERN.exec(trimmedText)?.[1]?.toLowerCase() ?? 'https');
  const address = trimmedText.replace(SCHEME_PATTERN, '');
  if (!scheme || MISSING_HOST_PATTERN.test(address)) return null;
  try {
    return new URL(`${scheme}://${address}`);
  } catch {
    return null;
  }
}

function decodePathSegment(segment: string): string {
  try {
    return decodeURIComponent(segment.replace(/%(?![\da-f]{2})/gi, '%25'));
  } catch {
    // The escapes are not UTF-8, so each percent sign is literal.
    return segment;
  }
}

/** Escapes every reserved character, so that neither platform's HTTP client rewrites the path. */
function buildDirectoryPath(segments: string[]): string {
  return ['', ...segments.filter(Boolean).map(encodeURIComponent), ''].join('/');
}

function getDirectoryPath(url: URL): string {
  const segments = url.pathname.split('/').map(decodePathSegment);
  if (segments.at(-1) === PLACES_FILE_NAME) segments.pop();
  return buildDirectoryPath(segments);
}

/**
 * Returns the directory URL with a scheme and a trailing slash, and without credentials, query or
 * fragment. Returns null if `text` is not an HTTP URL.
 */
export function normalizeServerUrl(text: string): string | null {
  const url = parseTypedUrl(text);
  return url && url.origin + getDirectoryPath(url);
}

/** Returns the WebDAV URL for the address of a Nextcloud web page, or null for any other `text`. */
export function suggestNextcloudUrl(text: string, username: string): string | null {
  const url = parseTypedUrl(text);
  if (!url) return null;
  const path = getDirectoryPath(url);
  const pageIndex = path.search(NEXTCLOUD_PAGE_PATTERN);
  if (pageIndex === -1 || path.includes('/remote.php/')) return null;

  // dav/files needs the user id, which an email login does not reveal. webdav needs none.
  const userId = username.includes('@') ? '' : sanitizeLine(username);
  const endpoint = userId ? ['dav', 'files', userId] : ['webdav'];
  const directory = url.searchParams.get('dir')?.replace(/^\/+/, '') || NEXTCLOUD_DEFAULT_DIRECTORY;
  const webDavPath = buildDirectoryPath(['remote.php', ...endpoint, ...directory.split('/')]);
  return url.origin + path.slice(0, pageIndex) + webDavPath;
}

export function hasSameOrigin(leftUrl: string | null, rightUrl: string | null): boolean {
  if (leftUrl === null || rightUrl === null) return false;
  return new URL(leftUrl).origin === new URL(rightUrl).origin;
}
