import { memo, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { PlaceRow } from '../../components/PlaceRow';
import {
  BORDER_WIDTH,
  CONTENT_COLUMN,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../constants/layout';
import { getNoteExcerpt } from '../../domain/noteExcerpt';
import type { RowItem } from '../../domain/placeList';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlaceActions } from '../../hooks/usePlaceActions';
import { createStylesHook } from '../../hooks/useTheme';
import { SwipeableRow, type SwipeAction } from './SwipeableRow';

/** Memoized because every filter change creates new list items for unchanged places. */
export const PlaceListRow = memo(function PlaceListRow({
  place,
  isFirstInGroup,
  isLastInGroup,
}: RowItem): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { toggleVisited, confirmAndDelete } = usePlaceActions();
  const excerpt = useAppStore('filter', (state) => getNoteExcerpt(place, state.filter.query));

  const visitAction: SwipeAction = {
    label: place.visited ? 'Unmark' : 'Mark visited',
    icon: place.visited ? 'arrow-undo' : 'checkmark-circle',
    color: place.visited ? 'textMuted' : 'success',
    onTrigger: () => void toggleVisited(place, { hasUndo: true }),
  };
  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: 'trash',
    color: 'danger',
    onTrigger: () => void confirmAndDelete(place),
  };

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'toggleVisited') visitAction.onTrigger();
    if (nativeEvent.actionName === 'delete') deleteAction.onTrigger();
  }

  return (
    <View style={styles.column}>
      <View style={[styles.card, isFirstInGroup && styles.first, isLastInGroup && styles.last]}>
        <SwipeableRow leadingAction={visitAction} trailingAction={deleteAction}>
          {(isSwiping) => (
            <PlaceRow
              place={place}
              detail={excerpt && `“${excerpt}”`}
              accessibilityActions={[
                { name: 'toggleVisited', label: visitAction.label },
                { name: 'delete', label: deleteAction.label },
              ]}
              disabled={isSwiping}
              onAccessibilityAction={handleAccessibilityAction}
              onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
            />
          )}
        </SwipeableRow>
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN },
  card: {
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
