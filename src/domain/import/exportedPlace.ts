import { escapeMarkup } from '../export/xml';
import type { Coordinates } from '../geo';
import { normalizePlaceFields, placeSchema } from '../place';
import { getText, parseBoolean, type Properties } from './featureProperties';
import { convertDescription } from './htmlText';
import type { ImportedPlace } from './types';

const exportedPlaceSchema = placeSchema.omit({
  id: true,
  deleted: true,
  updatedAt: true,
  syncedEtagRev: true,
});

/** `note` is exact, but other apps edit the description. A description that differs is newer. */
function readNote(properties: Properties): string {
  const note = getText(properties, 'note');
  const description = getText(properties, 'description', 'desc');
  const isUnedited =
    description === '' ||
    description === note ||
    description.replaceAll('<br>', '\n') === escapeMarkup(note);
  return isUnedited ? note : convertDescription(description);
}

/** Reads a feature of this app's own export. Returns undefined for any other or an invalid one. */
export function readExportedPlace(
  properties: Properties,
  position: Coordinates | null,
): ImportedPlace | undefined {
  if (!properties.has('someplaceid')) return undefined;
  const { data } = exportedPlaceSchema.safeParse({
    name: getText(properties, 'name'),
    category: getText(properties, 'category'),
    note: readNote(properties),
    address: getText(properties, 'address'),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    countryCode: getText(properties, 'countrycode') || null,
    photoId: null,
    remind: parseBoolean(properties.get('remind')),
    remindRadiusM: Number(getText(properties, 'remindradiusm')),
    source: getText(properties, 'source'),
    externalId: getText(properties, 'externalid') || null,
    visited: parseBoolean(properties.get('visited')),
    visitedAt: getText(properties, 'visitedat') || null,
    createdAt: getText(properties, 'createdat'),
  });
  const place = data && normalizePlaceFields(data);
  return place?.name ? { ...place, truncatedFields: [] } : undefined;
}
