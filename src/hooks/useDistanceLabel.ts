import { formatDistance } from '../domain/formatting/format';
import { getOptionalDistanceM, type OptionalCoordinates } from '../domain/geo';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Returns the distance from the user to `target`, or null when either position is unknown. */
export function useDistanceLabel(target: OptionalCoordinates): string | null {
  const { locale } = useServices();
  return useAppStore('position', ({ position }) => {
    const distanceM = getOptionalDistanceM(position, target);
    return distanceM === null ? null : formatDistance(distanceM, locale.unitSystem);
  });
}
