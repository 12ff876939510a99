import type { Feature } from 'geojson';

import { getDistanceM, type Coordinates } from '../geo';
import { convertFromLngLat, type LocatedPlace } from './features';

export interface FeaturePress {
  coordinates: Coordinates;
  /** The features within a touch target of `coordinates`, in no particular order. */
  features: Feature[];
  /** Rejects if the cluster no longer exists. */
  getClusterLeaves: (clusterId: number, limit: number) => Promise<Feature[]>;
}

function findNearestFeature({ features, coordinates }: FeaturePress): Feature | undefined {
  function getFeatureDistanceM({ geometry }: Feature): number {
    if (geometry.type !== 'Point') return Infinity;
    return getDistanceM(convertFromLngLat(geometry.coordinates), coordinates);
  }
  return [...features].sort(
    (left, right) => getFeatureDistanceM(left) - getFeatureDistanceM(right),
  )[0];
}

/** Returns the members of `places` that belong to the pin or cluster nearest to the press. */
export async function findPressedPlaces(
  press: FeaturePress,
  places: LocatedPlace[],
): Promise<LocatedPlace[]> {
  const feature = findNearestFeature(press);
  if (!feature?.properties) return [];
  const { cluster_id: clusterId, point_count: pointCount } = feature.properties;
  const pins = pointCount
    ? await press.getClusterLeaves(clusterId, pointCount).catch(() => [])
    : [feature];
  const placeIds = new Set(pins.map((pin) => pin.properties?.placeId));
  return places.filter((place) => placeIds.has(place.id));
}
