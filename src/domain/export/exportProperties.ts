import type { Place } from '../place';

export const EXPORT_TITLE = 'Someplace';

const EXPORTED_KEYS = [
  'category',
  'note',
  'address',
  'countryCode',
  'visited',
  'visitedAt',
  'remind',
  'remindRadiusM',
  'source',
  'externalId',
  'createdAt',
] as const satisfies (keyof Place)[];

type ExportProperty = [key: string, value: string | number | boolean];

/**
 * Returns the non-null fields that every format carries beside its standard elements, so that an
 * import gives the same place. `someplaceId` marks the entry as one of this app's.
 */
export function getExportProperties(place: Place): ExportProperty[] {
  const properties: ExportProperty[] = [['someplaceId', place.id]];
  for (const key of EXPORTED_KEYS) {
    const value = place[key];
    if (value !== null) properties.push([key, value]);
  }
  return properties;
}

/** Returns a key that is equal for a place and for the result of importing its export. */
export function getExportedContentKey(place: Place): string {
  const values = EXPORTED_KEYS.map((key) => place[key]);
  return JSON.stringify([place.name, place.lat, place.lng, ...values]);
}
