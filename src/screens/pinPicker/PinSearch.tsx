import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ScreenContent } from '../../components/layout/ScreenContent';
import { GeocoderField } from '../../components/search/GeocoderField';
import { SearchResults } from '../../components/search/SearchResults';
import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { MAP_ZOOM } from '../../constants/map';
import { hasCoordinates, type Coordinates } from '../../domain/geo';
import { readPastedLocation, type PastedLocation } from '../../domain/links/pastedLocation';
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

  function selectResult({ lat, lng }: Coordinates): void {
    search.resetSearch();
    onSelect({ lat, lng });
  }

  /** A link or coordinates are never sent to the geocoder. */
  function applyPastedLocation(location: PastedLocation): void {
    setQuery(location.name ?? '');
    search.resetSearch();
    if (hasCoordinates(location)) {
      selectResult(location);
    } else if (location.viewport) {
      cameraStore.getState().moveCamera({ center: location.viewport, zoom: MAP_ZOOM.city });
    } else {
      showErrorToast('No location in that text', 'Search by name, or tap the map.');
    }
  }

  function submitQuery(): void {
    Keyboard.dismiss();
    const location = readPastedLocation(query);
    if (location) applyPastedLocation(location);
    else search.submitSearch(query, getSearchBias(cameraStore.getState().camera));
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
