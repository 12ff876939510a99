import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { SearchField } from '../inputs/SearchField';

// The window width that the long placeholder needs at 100% text size.
const LONG_PLACEHOLDER_MIN_WIDTH = 340;

/** The search field of the shared filter. */
export function QueryFilter({ isFloating = false }: { isFloating?: boolean }): ReactNode {
  const query = useAppStore('filter', (state) => state.filter.query);
  const updateFilter = useAppStore('filter', (state) => state.updateFilter);
  const { textScale } = useTheme();
  const isWide = useSafeAreaFrame().width >= LONG_PLACEHOLDER_MIN_WIDTH * textScale;
  return (
    <SearchField
      label="Search your places"
      placeholder={isWide ? 'Search name, note or address' : 'Search places'}
      variant={isFloating ? 'floating' : 'filled'}
      value={query}
      onChangeText={(text) => updateFilter({ query: text })}
    />
  );
}
