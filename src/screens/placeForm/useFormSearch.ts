import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import type { SearchResult } from '../../domain/searchResult';
import { usePlaceSearch, type PlaceSearch } from '../../hooks/usePlaceSearch';
import { useServices } from '../../hooks/useServices';
import type { PlaceFormParams } from '../../types/routes';
import { setFormValues, type PlaceFormApi } from './formValues';

export type FormTab = 'search' | 'manual';

export interface FormSearch {
  tab: FormTab;
  query: string;
  search: PlaceSearch;
  hasSelectedResult: boolean;
  isSearchUnavailable: boolean;
  setTab: (tab: FormTab) => void;
  setQuery: (query: string) => void;
  submitQuery: () => void;
  selectResult: (result: SearchResult) => void;
  reopenResults: () => void;
}

function getInitialTab({ placeId, initialFields, initialQuery }: PlaceFormParams): FormTab {
  return !initialQuery && (placeId || initialFields) ? 'manual' : 'search';
}

/** The state of the Search tab, and the switch to Manual when search is unavailable. */
export function useFormSearch(form: PlaceFormApi, params: PlaceFormParams): FormSearch {
  const { network } = useServices();
  const [tab, setActiveTab] = useState(getInitialTab(params));
  const [query, setQueryText] = useState(params.initialQuery ?? '');
  const [hasSelectedResult, setHasSelectedResult] = useState(false);
  const [isSearchUnavailable, setIsSearchUnavailable] = useState(false);

  function setTab(nextTab: FormTab): void {
    if (nextTab === 'manual' && query.trim() && !form.getValues('name')) {
      setFormValues(form, { name: query.trim() });
    }
    setActiveTab(nextTab);
  }

  function fallBackToManual(): void {
    setIsSearchUnavailable(true);
    setTab('manual');
  }

  const search = usePlaceSearch(fallBackToManual);

  function submitQuery(): void {
    Keyboard.dismiss();
    setIsSearchUnavailable(false);
    search.submitSearch(query, params.searchBias);
  }

  const handleInitialConnection = useEffectEvent((isConnected: boolean) => {
    if (tab !== 'search') return;
    if (!isConnected) fallBackToManual();
    else if (params.initialQuery) submitQuery();
  });
  useEffect(() => {
    void network.isConnected().then((isConnected) => handleInitialConnection(isConnected));
  }, [network]);

  function setQuery(text: string): void {
    setQueryText(text);
    if (text === '') search.resetSearch();
  }

  function selectResult(result: SearchResult): void {
    setFormValues(form, { ...result, source: 'search' });
    setHasSelectedResult(true);
  }

  return {
    tab,
    query,
    search,
    hasSelectedResult,
    isSearchUnavailable,
    setTab,
    setQuery,
    submitQuery,
    selectResult,
    reopenResults: () => setHasSelectedResult(false),
  };
}
