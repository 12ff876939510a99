import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { GeocoderField } from '../../components/search/GeocoderField';
import { SearchResults } from '../../components/search/SearchResults';
import { CategoryField } from './fields/CategoryField';
import { SavedLinkNotice } from './SavedLinkNotice';
import { SearchHints } from './SearchHints';
import { SelectedResult } from './SelectedResult';
import type { FormSearch } from './useFormSearch';

export function SearchTab({ formSearch }: { formSearch: FormSearch }): ReactNode {
  const { search, query } = formSearch;

  if (formSearch.hasSelectedResult) {
    return (
      <>
        <SelectedResult onChange={formSearch.reopenResults} />
        <CategoryField />
      </>
    );
  }
  return (
    <>
      <GeocoderField
        query={query}
        autoFocus={query === ''}
        onChangeQuery={formSearch.setQuery}
        onSubmit={formSearch.submitQuery}
      />
      {(search.status === 'idle' || search.status === 'error') && <SearchHints />}
      <SearchResults
        search={search}
        onSelect={formSearch.selectResult}
        emptyAction={
          <Button
            label="Add it by hand"
            icon="create-outline"
            onPress={formSearch.enterQueryManually}
          />
        }
      />
      {search.status === 'success' && <SavedLinkNotice />}
    </>
  );
}
