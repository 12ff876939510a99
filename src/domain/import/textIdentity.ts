import { getNameKey } from '../duplicates';
import type { PlaceFields } from '../place';

/** Identifies a place that has neither coordinates nor an id in its file. */
export function getTextIdentity(
  place: Pick<PlaceFields, 'name' | 'address' | 'countryCode'>,
): string {
  const area = place.address?.replaceAll(',', ' ') ?? place.countryCode ?? '';
  return `text:${getNameKey(place.name)}|${getNameKey(area)}`;
}
