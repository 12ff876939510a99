import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ScreenContent } from '../../components/ScreenContent';
import { GeocoderField } from '../../components/search/GeocoderField';
import { SearchResults } from '../../components/search/SearchResults';
import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import type { Coordinates } from '../../domain/geo';
import { getSearchBias } from '../../domain/map/camera';
import { showErrorToast } from '../../hooks/toast';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { useTheme } from '../../hooks/useTheme';
import type { CameraStore } from '../../stores/cameraStore';

interface PinSearchProps {
  cameraStore: CameraStore;
  onSelect: (coordinates: Coordinates) => void;
  /** The map's controls, which the results replace. */
  children: ReactNode;
}

/** A place search that floats over the map and is biased to its centre. */
export function PinSearch({ cameraStore, onSelect, children }: PinSearchProps): ReactNode {
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const search = usePlaceSearch(() =>
    showErrorToast('Search needs a connection', 'Tap the map to place the pin instead.'),
  );
  const areResultsVisible = search.status === 'pending' || search.status === 'success';

  function changeQuery(text: string): void {
    setQuery(text);
    if (text === '') search.resetSearch();
  }

  function submitQuery(): void {
    Keyboard.dismiss();
    search.submitSearch(query, getSearchBias(cameraStore.getState().camera));
  }

  function selectResult({ lat, lng }: Coordinates): void {
    search.resetSearch();
    onSelect({ lat, lng });
  }

  return (
    <View style={[styles.overlay, areResultsVisible && { backgroundColor: colors.background }]}>
      <View style={styles.field}>
        <GeocoderField
          isFloating
          query={query}
          onChangeQuery={changeQuery}
          onSubmit={submitQuery}
        />
      </View>
      {areResultsVisible ? (
        <ScreenContent>
          <SearchResults search={search} onSelect={selectResult} />
        </ScreenContent>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  field: { ...CONTENT_COLUMN, paddingVertical: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
