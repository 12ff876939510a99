import type { Category } from './categories';

export type MapImageName = Category | `${Category}-visited` | 'cluster' | 'city' | 'grid';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo's asset list lacks .mbtiles.
export const MAP_TILES_ASSET: number = require('../../assets/map/world.mbtiles');
export const MAP_GLYPHS_ASSET: number = require('../../assets/map/glyphs.zip');

/** These load straight from the bundle, so pins draw even when the basemap cannot be installed. */
export const MAP_IMAGES: Record<MapImageName, number> = {
  restaurant: require('../../assets/map/images/restaurant.png'),
  'restaurant-visited': require('../../assets/map/images/restaurant-visited.png'),
  cafe: require('../../assets/map/images/cafe.png'),
  'cafe-visited': require('../../assets/map/images/cafe-visited.png'),
  hotel: require('../../assets/map/images/hotel.png'),
  'hotel-visited': require('../../assets/map/images/hotel-visited.png'),
  attraction: require('../../assets/map/images/attraction.png'),
  'attraction-visited': require('../../assets/map/images/attraction-visited.png'),
  shop: require('../../assets/map/images/shop.png'),
  'shop-visited': require('../../assets/map/images/shop-visited.png'),
  museum: require('../../assets/map/images/museum.png'),
  'museum-visited': require('../../assets/map/images/museum-visited.png'),
  bar: require('../../assets/map/images/bar.png'),
  'bar-visited': require('../../assets/map/images/bar-visited.png'),
  park: require('../../assets/map/images/park.png'),
  'park-visited': require('../../assets/map/images/park-visited.png'),
  activity: require('../../assets/map/images/activity.png'),
  'activity-visited': require('../../assets/map/images/activity-visited.png'),
  cluster: require('../../assets/map/images/cluster.png'),
  city: require('../../assets/map/images/city.png'),
  grid: require('../../assets/map/images/grid.png'),
};
