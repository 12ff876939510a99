import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MapCard } from '../../components/map/MapCard';
import { PlaceRow } from '../../components/places/PlaceRow';
import { Chevron } from '../../components/rows/Chevron';
import { BORDER_WIDTH, SPACING } from '../../constants/layout';
import type { LocatedPlace } from '../../domain/map/features';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStylesHook } from '../../hooks/useTheme';
import type { MapSelection } from './useMapSelection';

interface PlaceCalloutProps {
  place: LocatedPlace;
  selection: MapSelection;
}

/** The selected place, with a pager when other places share its position. */
export function PlaceCallout({ place, selection }: PlaceCalloutProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { colocatedPlaces, selectNeighbor } = selection;
  const index = colocatedPlaces.indexOf(place);
  useAnnouncement(place.name);

  const pager = (
    <View style={styles.pager}>
      <IconButton
        icon="arrow-back"
        label="Previous place here"
        color="accent"
        onPress={() => selectNeighbor(-1)}
      />
      <AppText variant="label" color="textMuted" align="center">
        {index + 1} of {colocatedPlaces.length} here
      </AppText>
      <IconButton
        icon="arrow-forward"
        label="Next place here"
        color="accent"
        onPress={() => selectNeighbor(1)}
      />
    </View>
  );

  return (
    <MapCard footer={colocatedPlaces.length > 1 && pager}>
      <PlaceRow
        place={place}
        trailing={<Chevron />}
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      />
    </MapCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
  },
}));
