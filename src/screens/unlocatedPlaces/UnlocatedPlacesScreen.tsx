import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { GroupedPlaceList } from '../../components/places/GroupedPlaceList';
import { PlaceRow } from '../../components/places/PlaceRow';
import { StatusView } from '../../components/StatusView';
import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { formatCount } from '../../domain/formatting/format';
import { hasCoordinates } from '../../domain/geo';
import type { Place } from '../../domain/place';
import { truncateText } from '../../domain/text';
import { useAppStore } from '../../hooks/useAppStore';
import { useFindLocation } from '../../hooks/useFindLocation';
import type { StackScreenProps } from '../../types/routes';

const NOTE_PREVIEW_LENGTH = 50;

/** Rows of a Google list have no address, so only the note tells equal names apart. */
function getNotePreview({ note }: Place): string {
  const firstLine = note.split('\n').find((line) => !line.startsWith('http')) ?? '';
  return truncateText(firstLine, NOTE_PREVIEW_LENGTH);
}

function UnlocatedPlaceRow({ place }: { place: Place }): ReactNode {
  const findLocation = useFindLocation();
  return (
    <PlaceRow
      place={place}
      detail={place.address ?? getNotePreview(place)}
      accessibilityHint="Searches for its location"
      trailing={<Icon name="search-outline" color="accent" isFixedSize />}
      onPress={() => findLocation(place)}
    />
  );
}

function UnlocatedPlaceList({ places }: { places: Place[] }): ReactNode {
  return (
    <GroupedPlaceList
      places={places}
      RowComponent={UnlocatedPlaceRow}
      ListHeaderComponent={
        <AppText color="textMuted" style={styles.introduction}>
          {formatCount(places.length, 'place has', 'places have')} no coordinates. Choose a place to
          search for its location.
        </AppText>
      }
    />
  );
}

export function UnlocatedPlacesScreen({
  navigation,
}: StackScreenProps<'UnlocatedPlaces'>): ReactNode {
  const entries = useAppStore('places', (state) => state.entries);
  const places = entries.map((entry) => entry.place).filter((place) => !hasCoordinates(place));

  return (
    <Screen>
      <ScreenHeader title="Not on the map" />
      {places.length > 0 ? (
        <UnlocatedPlaceList places={places} />
      ) : (
        <ScreenContent>
          <StatusView
            icon="checkmark-circle"
            color="success"
            title="Every place is on the map"
            message="There are no locations left to find."
          >
            <Button
              label="Show the map"
              onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
            />
          </StatusView>
        </ScreenContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
});
