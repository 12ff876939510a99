import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { CategoryLine } from '../../components/places/CategoryLine';
import { SPACING } from '../../constants/layout';
import type { TextVariant } from '../../constants/typography';
import { formatCountry, getCountry } from '../../domain/country';
import { buildMapsUrl } from '../../domain/links/placeLinks';
import type { Place } from '../../domain/place';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePlaceActions } from '../../hooks/usePlaceActions';

const LONG_NAME_MIN_LENGTH = 40;

/** A long name is set smaller, so that it does not push the actions far down the screen. */
function getNameVariant(name: string, isStacked: boolean): TextVariant {
  if (name.length < LONG_NAME_MIN_LENGTH) return 'display';
  return isStacked ? 'section' : 'heading';
}

export function PlaceSummary({ place }: { place: Place }): ReactNode {
  const { toggleVisited } = usePlaceActions();
  const openUrl = useOpenUrl();
  const distanceLabel = useDistanceLabel(place);
  const isStacked = useIsStackedLayout();
  const country = getCountry(place.countryCode);

  return (
    <>
      <View style={{ gap: SPACING.xs }}>
        <CategoryLine
          category={place.category}
          details={[country && formatCountry(country), distanceLabel && `${distanceLabel} away`]}
        />
        <AppText role="heading" variant={getNameVariant(place.name, isStacked)} selectable>
          {place.name}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label={place.visited ? 'Unmark' : 'Mark visited'}
          icon={place.visited ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
          variant={place.visited ? 'outlined' : 'filled'}
          // Unmarking clears the visit date, which only Undo can bring back.
          onPress={() => toggleVisited(place, { hasUndo: place.visited })}
        />
        <Button
          label="Open in maps"
          icon="navigate-outline"
          variant="outlined"
          onPress={() => openUrl(buildMapsUrl(place, Platform.OS === 'ios' ? 'maps' : 'geo'))}
        />
      </ButtonRow>
    </>
  );
}
