import { memo, type ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import { PlaceRow } from '../../components/places/PlaceRow';
import { RowFrame } from '../../components/rows/RowFrame';
import { getNoteExcerpt } from '../../domain/list/noteExcerpt';
import type { RowItem } from '../../domain/list/placeList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { usePlaceActions } from '../../hooks/usePlaceActions';
import { SwipeableRow, type SwipeAction } from './SwipeableRow';

/** Memoized because every filter change creates new list items for unchanged places. */
export const PlaceListRow = memo(function PlaceListRow({
  place,
  isFirstInGroup,
  isLastInGroup,
}: RowItem): ReactNode {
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
    <RowFrame isFirstInGroup={isFirstInGroup} isLastInGroup={isLastInGroup}>
      <SwipeableRow itemId={place.id} leadingAction={visitAction} trailingAction={deleteAction}>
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
    </RowFrame>
  );
});
