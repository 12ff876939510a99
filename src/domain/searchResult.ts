import { DEFAULT_CATEGORY } from '../constants/categories';
import type { Coordinates } from './geo';
import { PLACEHOLDER_NAME, type PlaceFields } from './place';

export type SearchResult = Coordinates &
  Pick<PlaceFields, 'name' | 'address' | 'countryCode' | 'category' | 'externalId'>;

/** Takes only the location of `result`, which can be a street address instead of `place` itself. */
export function mergeResultLocation(place: PlaceFields, result: SearchResult): SearchResult {
  return {
    ...result,
    name: place.name === PLACEHOLDER_NAME ? result.name : place.name,
    category: place.category === DEFAULT_CATEGORY ? result.category : place.category,
    address: result.address ?? place.address,
    countryCode: result.countryCode ?? place.countryCode,
  };
}
