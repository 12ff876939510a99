import type { Place } from '../domain/place';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens the form of `place` with a search for its name. */
export function useFindLocation(): (place: Place) => void {
  const navigation = useAppNavigation();
  return ({ id, name }) => navigation.navigate('PlaceForm', { placeId: id, initialQuery: name });
}
