import type { Place } from '../domain/place';
import { reportFailure, showToast } from './toast';
import { useStores } from './useAppStore';
import { useServices } from './useServices';

const UPDATE_FAILURE_TITLE = 'Couldn’t update this place';

/** Each action reports its own failure. */
interface PlaceActions {
  toggleVisited: (place: Place, options: { hasUndo: boolean }) => Promise<void>;
  /** Resolves to whether the place was deleted. */
  confirmAndDelete: (place: Place) => Promise<boolean>;
}

export function usePlaceActions(): PlaceActions {
  const { placeService, haptics } = useServices();
  const stores = useStores();

  function restoreVisitedState({ id, visited, visitedAt }: Place): void {
    void reportFailure(UPDATE_FAILURE_TITLE, placeService.updatePlace(id, { visited, visitedAt }));
  }

  async function toggleVisited(place: Place, { hasUndo }: { hasUndo: boolean }): Promise<void> {
    const visited = !place.visited;
    const isCommitted = await reportFailure(
      UPDATE_FAILURE_TITLE,
      placeService.setVisited(place.id, visited),
    );
    if (!isCommitted) return;
    if (visited) haptics.playSuccess();
    if (hasUndo) {
      const title = visited ? 'Marked as visited' : 'Marked as not visited';
      showToast(title, { label: 'Undo', onPress: () => restoreVisitedState(place) });
    }
  }

  async function confirmAndDelete(place: Place): Promise<boolean> {
    const hasSync = stores.settings.getState().syncUrl !== null;
    const scope = hasSync ? 'this phone, and from your server at the next sync' : 'this phone';
    const isConfirmed = await stores.overlay.getState().requestConfirmation({
      title: 'Delete this place?',
      message: `“${place.name}” will be removed from ${scope}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    const isCommitted = await reportFailure(
      'Couldn’t delete this place',
      placeService.deletePlaces([place.id]),
    );
    if (isCommitted) showToast('Place deleted');
    return isCommitted;
  }

  return { toggleVisited, confirmAndDelete };
}
