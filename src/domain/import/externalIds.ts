import { getNameKey } from '../duplicates';
import type { PlaceFields } from '../place';

// A feature id is "0xA:0xB". `cid` and `ludocid` are B in decimal.
const FEATURE_ID_PATTERN = /(?:!1s|[?&]ftid=)0x[\da-f]+(?::|%3A)(0x[\da-f]{1,16})\b/gi;
const CID_PATTERN = /\bgoogle\.[^?]{1,40}\?(?:[^?]*&)?(?:ludo)?cid=(\d{1,20})\b/;

/** Returns an `externalId` that is equal for every form of Google link to one place, or null. */
export function parseGooglePlaceId(url: string): string | null {
  const id = [...url.matchAll(FEATURE_ID_PATTERN)].at(-1)?.[1] ?? CID_PATTERN.exec(url)?.[1];
  // The id has 64 bits, which a number cannot hold. Dropped pins all have the id 0.
  const decimalId = BigInt(id?.toLowerCase() ?? 0).toString();
  return decimalId === '0' ? null : `google:${decimalId}`;
}

/** Identifies a place that has neither coordinates nor an id in its file. */
export function getTextIdentity(
  place: Pick<PlaceFields, 'name' | 'address' | 'countryCode'>,
): string {
  const area = place.address?.replaceAll(',', ' ') ?? place.countryCode ?? '';
  return `text:${getNameKey(place.name)}|${getNameKey(area)}`;
}

export function isImportedExternalId(externalId: string | null): boolean {
  return /^(google|text):/.test(externalId ?? '');
}
