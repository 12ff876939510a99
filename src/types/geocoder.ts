import type { Coordinates } from '../domain/geo';
import type { SearchResult } from '../domain/searchResult';

export interface GeocoderRequest {
  query: string;
  /** Results near this position rank higher. */
  bias: Coordinates | null;
  signal?: AbortSignal;
}

export interface Geocoder {
  /** Rejects when the service is slow, unreachable or refuses the request. */
  searchPlaces(request: GeocoderRequest): Promise<SearchResult[]>;
}
