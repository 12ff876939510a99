import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { DEFAULT_CATEGORY } from '../../constants/categories';
import { isImportedExternalId } from '../../domain/import/externalIds';
import {
  getPastedFields,
  isPaste,
  readPastedLocation,
  type PastedLocation,
} from '../../domain/links/pastedLocation';
import type { Place } from '../../domain/place';
import { mergeResultLocation, type SearchResult } from '../../domain/searchResult';
import { usePlaceSearch, type PlaceSearch } from '../../hooks/usePlaceSearch';
import { useServices } from '../../hooks/useServices';
import type { PlaceFormParams } from '../../types/routes';
import { setFormValues, type PlaceFormApi } from './formValues';
import { usePinPicker } from './usePinPicker';

export type FormTab = 'search' | 'manual';

export interface FormSearch {
  tab: FormTab;
  query: string;
  search: PlaceSearch;
  hasSelectedResult: boolean;
  isSearchUnavailable: boolean;
  /** The link or coordinates last entered as the query, until the next search. */
  pastedLocation: PastedLocation | null;
  setTab: (tab: FormTab) => void;
  setQuery: (query: string) => void;
  submitQuery: () => void;
  /** Continues on the Manual tab after a search without results. */
  enterQueryManually: () => void;
  selectResult: (result: SearchResult) => void;
  reopenResults: () => void;
}

const NO_SEARCH_RESULT = {
  name: '',
  category: DEFAULT_CATEGORY,
  address: null,
  lat: null,
  lng: null,
  countryCode: null,
  externalId: null,
  source: 'manual',
} as const;

function getInitialTab({ placeId, initialFields, initialQuery }: PlaceFormParams): FormTab {
  return !initialQuery && (placeId || initialFields) ? 'manual' : 'search';
}

/** The state of the Search tab, and the switch to Manual when search is unavailable. */
export function useFormSearch(
  form: PlaceFormApi,
  savedPlace: Place | null,
  params: PlaceFormParams,
): FormSearch {
  const { network } = useServices();
  const openPinPicker = usePinPicker(form);
  const [tab, setActiveTab] = useState(getInitialTab(params));
  const [query, setQueryText] = useState(params.initialQuery ?? '');
  const [hasSelectedResult, setHasSelectedResult] = useState(false);
  const [isSearchUnavailable, setIsSearchUnavailable] = useState(false);
  const [pastedLocation, setPastedLocation] = useState<PastedLocation | null>(null);
  const [searchBias, setSearchBias] = useState(params.searchBias);
  const [suggestedName, setSuggestedName] = useState('');
  const [selectedResultQuery, setSelectedResultQuery] = useState('');

  /** Replaces only an empty name or an earlier suggestion, never one that the user typed. */
  function suggestName(name: string | null): void {
    if (!name || !['', suggestedName].includes(form.getValues('name'))) return;
    setFormValues(form, { name });
    setSuggestedName(name);
  }

  /** Removes the fields that an earlier result supplied. A saved place keeps its fields. */
  function discardEarlierResult(): void {
    const hasResult = !params.placeId && form.getValues('source') === 'search';
    if (hasResult) setFormValues(form, NO_SEARCH_RESULT);
  }

  function setTab(nextTab: FormTab): void {
    if (nextTab === 'manual' && query.trim() !== '') {
      // A new query means another place, which must not inherit the result's pin and address.
      if (query !== selectedResultQuery) discardEarlierResult();
      suggestName(query.trim());
    }
    setActiveTab(nextTab);
  }

  function enterQueryManually(): void {
    discardEarlierResult();
    setTab('manual');
  }

  function fallBackToManual(): void {
    setIsSearchUnavailable(true);
    enterQueryManually();
  }

  const search = usePlaceSearch(fallBackToManual);

  function fillLocatedPlace(location: PastedLocation): void {
    discardEarlierResult();
    suggestName(location.name);
    setFormValues(form, getPastedFields(location, form.getValues()));
    Keyboard.dismiss();
    setQueryText('');
    setActiveTab('manual');
  }

  /** Fills the form from a link or coordinates, which are never sent to the geocoder. */
  function applyPastedLocation(location: PastedLocation): void {
    setPastedLocation(location);
    if (location.kind === 'invalid') return;
    search.resetSearch();
    setIsSearchUnavailable(false);
    setSearchBias(location.viewport ?? searchBias);

    if (location.kind === 'located') {
      fillLocatedPlace(location);
    } else if (location.kind === 'viewportOnly') {
      setQueryText('');
      setActiveTab('manual');
      openPinPicker(location.viewport ?? undefined);
    } else {
      // The name stays in the query, where the user can refine it.
      setFormValues(form, getPastedFields({ ...location, name: null }, form.getValues()));
      setQueryText(location.name ?? '');
    }
  }

  function searchForQuery(): void {
    Keyboard.dismiss();
    setIsSearchUnavailable(false);
    setPastedLocation(null);
    search.submitSearch(query, searchBias);
  }

  function submitQuery(): void {
    const location = readPastedLocation(query);
    if (location) applyPastedLocation(location);
    else if (query.trim()) searchForQuery();
  }

  const handleInitialConnection = useEffectEvent((isConnected: boolean) => {
    if (tab !== 'search') return;
    if (!isConnected) fallBackToManual();
    else if (params.initialQuery) searchForQuery();
  });
  useEffect(() => {
    void network.isConnected().then((isConnected) => handleInitialConnection(isConnected));
  }, [network]);

  function setQuery(text: string): void {
    setQueryText(text);
    if (text === '') search.resetSearch();
    const location = isPaste(query, text) ? readPastedLocation(text) : null;
    if (location) applyPastedLocation(location);
  }

  function selectResult(result: SearchResult): void {
    // An imported place keeps its id, so that importing its file again does not add it twice.
    const currentId = form.getValues('externalId');
    const externalId = isImportedExternalId(currentId) ? currentId : result.externalId;
    // Only Find location opens a saved place with a query.
    const fields =
      savedPlace && params.initialQuery ? mergeResultLocation(savedPlace, result) : result;
    setFormValues(form, { ...fields, externalId, source: 'search' });
    setSuggestedName('');
    setSelectedResultQuery(query);
    setHasSelectedResult(true);
  }

  return {
    tab,
    query,
    search,
    hasSelectedResult,
    isSearchUnavailable,
    pastedLocation,
    setTab,
    setQuery,
    submitQuery,
    enterQueryManually,
    selectResult,
    reopenResults: () => setHasSelectedResult(false),
  };
}
