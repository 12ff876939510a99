import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/layout/Card';
import { CategoryTile } from '../../components/places/CategoryTile';
import { ListRow } from '../../components/rows/ListRow';
import { SIZES, SPACING } from '../../constants/layout';
import { formatCountry, getCountry } from '../../domain/country';
import { PinField } from './fields/PinField';
import { usePlaceFormContext } from './formValues';

export function SelectedResult({ onChange }: { onChange: () => void }): ReactNode {
  const { control } = usePlaceFormContext();
  const [name, category, address, countryCode] = useWatch({
    control,
    name: ['name', 'category', 'address', 'countryCode'],
  });
  const country = getCountry(countryCode);
  const locationText = [address, country && formatCountry(country)].filter(Boolean).join('\n');

  return (
    <RowGroup>
      <View style={styles.summary}>
        <CategoryTile category={category} size={SIZES.control} />
        <View style={styles.texts}>
          <AppText variant="section">{name}</AppText>
          {locationText ? (
            <AppText variant="caption" color="textMuted">
              {locationText}
            </AppText>
          ) : null}
        </View>
      </View>
      <PinField />
      <ListRow
        icon="search-outline"
        iconColor="accent"
        title="Choose another result"
        titleColor="accent"
        trailing={null}
        onPress={onChange}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xxs },
});
