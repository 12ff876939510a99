import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Coordinates } from '../domain/geo';
import type { SearchResult } from '../domain/searchResult';
import { sanitizeLine } from '../domain/text';
import type { GeocoderRequest } from '../types/geocoder';
import { useStores } from './useAppStore';
import { useServices } from './useServices';

export interface PlaceSearch {
  status: 'idle' | 'pending' | 'success' | 'error';
  submittedQuery: string;
  results: SearchResult[];
  /** Without `bias`, uses the user's position, then the map's centre. A blank query resets. */
  submitSearch: (query: string, bias?: Coordinates | null) => void;
  resetSearch: () => void;
}

/** Queries the geocoder on submit. A new submission aborts the previous one; nothing is cached. */
export function usePlaceSearch(onError?: () => void): PlaceSearch {
  const { geocoder, network, generateId } = useServices();
  const stores = useStores();
  const [request, setRequest] = useState<(GeocoderRequest & { id: string }) | null>(null);

  async function fetchResults(geocoderRequest: GeocoderRequest): Promise<SearchResult[]> {
    if (!(await network.isConnected())) throw new Error('Search failed: isConnected=false');
    return geocoder.searchPlaces(geocoderRequest);
  }

  const { status, data } = useQuery({
    queryKey: ['placeSearch', request?.id],
    queryFn: request
      ? ({ signal }) => fetchResults({ query: request.query, bias: request.bias, signal })
      : skipToken,
    gcTime: 0,
    staleTime: Infinity,
    retry: false,
    networkMode: 'always',
    refetchOnWindowFocus: false,
  });

  const handleError = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (status === 'error') handleError();
  }, [status]);

  function submitSearch(text: string, bias?: Coordinates | null): void {
    const query = sanitizeLine(text);
    const { position, mapCenter } = stores.position.getState();
    setRequest(query ? { id: generateId(), query, bias: bias ?? position ?? mapCenter } : null);
  }

  return {
    status: request ? status : 'idle',
    submittedQuery: request?.query ?? '',
    results: data ?? [],
    submitSearch,
    resetSearch: () => setRequest(null),
  };
}
