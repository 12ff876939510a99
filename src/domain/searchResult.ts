import type { Coordinates } from './geo';
import type { PlaceFields } from './place';

export type SearchResult = Coordinates &
  Pick<PlaceFields, 'name' | 'address' | 'countryCode' | 'category' | 'externalId'>;
