import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatCount } from '../../domain/formatting/format';
import type { SearchResult } from '../../domain/searchResult';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PlaceSearch } from '../../hooks/usePlaceSearch';
import { AppText } from '../AppText';
import { RowGroup } from '../layout/Card';
import { Spinner } from '../Spinner';
import { StatusView } from '../StatusView';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  search: PlaceSearch;
  onSelect: (result: SearchResult) => void;
  /** The next step to offer when nothing was found. */
  emptyAction?: ReactNode;
}

/** The loading, empty and result states of a search. The parent shows the idle and error states. */
export function SearchResults({ search, onSelect, emptyAction }: SearchResultsProps): ReactNode {
  const { status, results, submittedQuery } = search;
  useAnnouncement(status === 'success' ? formatCount(results.length, 'result') : null);

  if (status === 'pending') {
    return (
      <View style={styles.loading}>
        <Spinner size="large" />
        <AppText color="textMuted">Searching…</AppText>
      </View>
    );
  }
  if (status !== 'success') return null;
  if (results.length === 0) {
    return (
      <StatusView
        icon="search"
        title="No results"
        message={`Nothing found for “${submittedQuery}”. Try adding the city.`}
      >
        {emptyAction}
      </StatusView>
    );
  }
  return (
    <View style={styles.results}>
      <RowGroup>
        {results.map((result, index) => (
          <SearchResultRow key={index} result={result} onSelect={onSelect} />
        ))}
      </RowGroup>
      <AppText variant="tab" weight="regular" color="textMuted" align="center">
        Search by Photon · © OpenStreetMap contributors
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: SPACING.md, paddingVertical: 2 * SPACING.xxxl },
  results: { gap: SPACING.lg },
});
