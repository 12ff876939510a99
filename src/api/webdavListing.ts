/** File sizes in bytes by file name. The size is null if the server does not report it. */
export type DirectoryListing = Map<string, number | null>;

export const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><getcontentlength/></prop></propfind>';

// Every sync lists all photos, and without a JIT an XML parser takes longer than the rest of the
// sync. Servers choose their own namespace prefixes. The app's file names need no unescaping.
const RESPONSE_START_PATTERN = /<(?:[\w.-]+:)?response[\s>]/;
const HREF_PATTERN = /<(?:[\w.-]+:)?href[^<>]*>\s*(?:<!\[CDATA\[)?([^<]*)/;
const CONTENT_LENGTH_PATTERN = /<(?:[\w.-]+:)?getcontentlength[^<>]*>\s*(\d+)/;

/** Parses the multistatus body of a PROPFIND with `Depth: 1`. */
export function parseDirectoryListing(xml: string): DirectoryListing {
  const listing: DirectoryListing = new Map();
  for (const response of xml.split(RESPONSE_START_PATTERN)) {
    const href = HREF_PATTERN.exec(response)?.[1]?.replace(']]>', '').trim() ?? '';
    const fileName = href.slice(href.lastIndexOf('/') + 1);
    const contentLength = CONTENT_LENGTH_PATTERN.exec(response)?.[1];
    if (fileName) listing.set(fileName, contentLength ? Number(contentLength) : null);
  }
  return listing;
}
