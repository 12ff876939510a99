import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS } from '../../constants/categories';
import { SPACING } from '../../constants/layout';
import { hasActiveReminder, type Place } from '../../domain/place';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';
import { CategoryLine } from './CategoryLine';
import { PlaceThumbnail } from './PlaceThumbnail';

interface PlaceRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  place: Place;
  /** Replaces the address on the third line. */
  detail?: string | null;
  trailing?: ReactNode;
}

function describeRow(place: Place, distanceLabel: string | null, thirdLine: string | null): string {
  return [
    place.name,
    CATEGORY_LABELS[place.category],
    distanceLabel && `${distanceLabel} away`,
    thirdLine,
    hasActiveReminder(place) && 'reminder on',
    place.visited && 'visited',
  ]
    .filter(Boolean)
    .join(', ');
}

/** A saved place, which a screen reader speaks as one sentence. Pressable when it has `onPress`. */
export function PlaceRow({ place, detail, trailing, ...touchableProps }: PlaceRowProps): ReactNode {
  const distanceLabel = useDistanceLabel(place);
  const isStacked = useIsStackedLayout();
  const thirdLine = detail ?? place.address;
  const Container = touchableProps.onPress ? Touchable : View;

  const name = (
    <AppText weight="semibold" style={styles.name}>
      {place.name}
    </AppText>
  );
  const accessories = (
    <>
      {place.visited && <Icon name="checkmark-circle" size="lg" color="success" isFixedSize />}
      {trailing}
    </>
  );

  return (
    <Container
      accessible
      aria-label={describeRow(place, distanceLabel, thirdLine)}
      {...touchableProps}
      style={styles.container}
    >
      {isStacked && (
        <View style={styles.row}>
          {name}
          {accessories}
        </View>
      )}
      <View style={styles.row}>
        <PlaceThumbnail place={place} />
        <View style={styles.texts}>
          {!isStacked && name}
          <CategoryLine
            category={place.category}
            details={[distanceLabel]}
            hasReminder={hasActiveReminder(place)}
          />
          {thirdLine ? (
            <AppText variant="caption" color="textMuted">
              {thirdLine}
            </AppText>
          ) : null}
        </View>
        {!isStacked && accessories}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flexGrow: 1 },
  texts: { flex: 1, gap: SPACING.xxs },
});
