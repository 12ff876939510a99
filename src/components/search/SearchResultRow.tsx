import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS } from '../../constants/categories';
import { RADIUS, SIZES, SPACING } from '../../constants/layout';
import { getCountry } from '../../domain/country';
import { isDuplicate } from '../../domain/duplicates';
import type { SearchResult } from '../../domain/searchResult';
import { getTintColor } from '../../domain/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { CategoryLine } from '../places/CategoryLine';
import { CategoryTile } from '../places/CategoryTile';
import { Touchable } from '../Touchable';

interface SearchResultRowProps {
  result: SearchResult;
  onSelect: (result: SearchResult) => void;
}

export function SearchResultRow({ result, onSelect }: SearchResultRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const distanceLabel = useDistanceLabel(result);
  const entries = useAppStore('places', (state) => state.entries);
  const isSaved = entries.some((entry) => isDuplicate(result, entry.place));
  const address = [result.address, getCountry(result.countryCode)?.name].filter(Boolean).join(', ');
  const labelParts = [
    result.name,
    CATEGORY_LABELS[result.category],
    address,
    distanceLabel,
    isSaved && 'already saved',
  ];

  const savedBadge = isSaved && (
    <View style={styles.badge}>
      <AppText variant="tab" weight="semibold" color="success">
        Saved
      </AppText>
    </View>
  );

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => onSelect(result)}
    >
      <CategoryTile category={result.category} size={SIZES.touchTarget} />
      <View style={styles.texts}>
        <AppText weight="semibold">{result.name}</AppText>
        {address ? (
          <AppText variant="caption" color="textMuted">
            {address}
          </AppText>
        ) : null}
        <CategoryLine category={result.category} details={[distanceLabel]} />
        {isLargeText && savedBadge}
      </View>
      {!isLargeText && savedBadge}
    </Touchable>
  );
}

const useStyles = createStylesHook((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
  badge: {
    alignSelf: theme.isLargeText ? 'flex-start' : 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: getTintColor(theme, 'success'),
  },
}));
