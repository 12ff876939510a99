import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { SearchField } from '../../../components/inputs/SearchField';
import { FullHeightSheet } from '../../../components/overlays/Sheet';
import { ListRow } from '../../../components/rows/ListRow';
import { OptionRow } from '../../../components/rows/OptionRow';
import { SCREEN_MARGIN, SPACING } from '../../../constants/layout';
import { formatCountry, searchCountries, type Country } from '../../../domain/country';

interface CountryListProps {
  selectedCode: string | null;
  onSelect: (countryCode: string | null) => void;
}

export function CountryPicker({
  onClose,
  ...listProps
}: CountryListProps & { onClose: () => void }): ReactNode {
  return (
    <FullHeightSheet title="Country" onClose={onClose}>
      <CountryList {...listProps} />
    </FullHeightSheet>
  );
}

function CountryList({ selectedCode, onSelect }: CountryListProps): ReactNode {
  const [query, setQuery] = useState('');
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight);
  const canClear = selectedCode !== null && query === '';

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search countries"
          placeholder="Search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetFlatList
        data={searchCountries(query)}
        keyExtractor={(country: Country) => country.code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          canClear ? (
            <ListRow
              title="Remove country"
              titleColor="accent"
              trailing={null}
              onPress={() => onSelect(null)}
            />
          ) : null
        }
        ListEmptyComponent={
          <AppText color="textMuted" align="center" style={styles.emptyMessage}>
            No country matches “{query}”. Try its English name.
          </AppText>
        }
        renderItem={({ item: country }: { item: Country }) => (
          <OptionRow
            title={formatCountry(country)}
            aria-label={country.name}
            isSelected={country.code === selectedCode}
            onPress={() => onSelect(country.code)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.sm },
  emptyMessage: { padding: SPACING.xxl },
});
