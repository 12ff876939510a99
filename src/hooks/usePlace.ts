import type { Place } from '../domain/place';
import { useAppStore } from './useAppStore';

/** Returns null for an unknown or deleted `placeId`. */
export function usePlace(placeId: string | null | undefined): Place | null {
  return useAppStore('places', ({ entriesById }) => entriesById.get(placeId ?? '')?.place ?? null);
}
