import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryFilter } from '../../components/filters/CategoryFilter';
import { QueryFilter } from '../../components/filters/QueryFilter';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { formatCount, formatInteger } from '../../domain/formatting/format';
import { countPlaces, type PlaceCounts } from '../../domain/list/placeList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { SortButton } from './SortButton';
import { VisitedFilter } from './VisitedFilter';

function formatSummary(
  { placeCount, countryCount, visitedCount }: PlaceCounts,
  isShort: boolean,
): string {
  return [
    `${formatInteger(placeCount)} saved`,
    countryCount > 0 && formatCount(countryCount, 'country', 'countries'),
    !isShort && visitedCount > 0 && `${formatInteger(visitedCount)} visited`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function usePlaceCounts(): PlaceCounts {
  const entries = useAppStore('places', (state) => state.entries);
  return countPlaces(entries);
}

export function PlaceListHeader({ matchCount }: { matchCount: number }): ReactNode {
  const counts = usePlaceCounts();
  const { isLargeText } = useTheme();
  const matchSummary =
    matchCount < counts.placeCount
      ? `${formatInteger(matchCount)} of ${formatCount(counts.placeCount, 'place')}`
      : null;
  useAnnouncement(matchSummary);

  return (
    <View style={CONTENT_COLUMN}>
      <View style={styles.heading}>
        <ScreenTitle title="Places" subtitle={matchSummary ?? formatSummary(counts, isLargeText)} />
        <QueryFilter />
      </View>
      <CategoryFilter />
      <View style={styles.controls}>
        <SortButton />
        <VisitedFilter />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
