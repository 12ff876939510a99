import type { Place } from '../domain/place';
import { reportFailure, showToast } from './toast';
import { useStores } from './useAppStore';
import { useServices } from './useServices';

/** Each action reports its own failure and resolves to whether the change was committed. */
interface PlaceActions {
  setVisited: (place: Place, visited: boolean) => Promise<boolean>;
  confirmAndDelete: (place: Place) => Promise<boolean>;
}

export function usePlaceActions(): PlaceActions {
  const { placeService, haptics } = useServices();
  const stores = useStores();

  async function setVisited(place: Place, visited: boolean): Promise<boolean> {
    const isCommitted = await reportFailure(
      'Couldn’t update this place',
      placeService.setVisited(place.id, visited),
    );
    if (isCommitted && visited) haptics.playSuccess();
    return isCommitted;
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

  return { setVisited, confirmAndDelete };
}
