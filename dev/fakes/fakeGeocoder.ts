import { createStore, type StoreApi } from 'zustand/vanilla';

import { CATEGORY_LABELS } from '../../src/constants/categories';
import { getCountry } from '../../src/domain/country';
import { getOptionalDistanceM } from '../../src/domain/geo';
import { matchesAllTerms, normalizeSearchText, parseSearchTerms } from '../../src/domain/search';
import type { SearchResult } from '../../src/domain/searchResult';
import type { Geocoder } from '../../src/types/geocoder';
import { GEOCODER_RECORDS } from '../data/geocoderRecords';

interface FakeGeocoderState {
  /** `pending` never answers. */
  outcome: 'success' | 'failure' | 'pending';
  /** When set, it answers instead of the fixed records. */
  delegate: Geocoder | null;
}

export interface FakeGeocoder extends Geocoder {
  /** Tests and the dev panel control the fake through this store. */
  state: StoreApi<FakeGeocoderState>;
}

function getSearchText({ name, address, category, countryCode }: SearchResult): string {
  return normalizeSearchText(
    [name, address, CATEGORY_LABELS[category], getCountry(countryCode)?.name].join('\n'),
  );
}

export function createFakeGeocoder(): FakeGeocoder {
  const state = createStore<FakeGeocoderState>(() => ({ outcome: 'success', delegate: null }));

  return {
    state,
    async searchPlaces(request) {
      const { outcome, delegate } = state.getState();
      if (outcome === 'failure') throw new Error('Request failed: status=503');
      if (outcome === 'pending') return new Promise(() => undefined);
      if (delegate) return delegate.searchPlaces(request);

      const terms = parseSearchTerms(request.query);
      const getRank = (record: SearchResult): number =>
        getOptionalDistanceM(request.bias, record) ?? 0;
      return GEOCODER_RECORDS.filter((record) =>
        matchesAllTerms(getSearchText(record), terms),
      ).sort((left, right) => getRank(left) - getRank(right));
    },
  };
}
