import { DEFAULT_CATEGORY, type Category } from '../constants/categories';
import { indexCategoriesByKeyword } from './categoryKeywords';

/** OpenStreetMap tag values that identify a category under any key. */
const VALUES_BY_CATEGORY: Record<Category, string> = {
  restaurant: 'restaurant fast_food food_court canteen',
  cafe: 'cafe ice_cream bakery pastry coffee tea',
  hotel: `hotel hostel motel guest_house apartment chalet alpine_hut wilderness_hut camp_site
    caravan_site resort`,
  attraction: 'attraction viewpoint',
  shop: 'marketplace retail pharmacy supermarket',
  museum: 'museum gallery arts_centre planetarium exhibition_centre',
  bar: 'bar pub biergarten nightclub brewery winery distillery',
  park: `park garden nature_reserve national_park protected_area playground dog_park picnic_site
    forest recreation_ground`,
  activity: `cinema theatre zoo aquarium theme_park casino public_bath spa hot_spring music_venue
    concert_hall events_venue boat_rental bicycle_rental dive_centre winter_sports`,
};

const CATEGORIES_BY_VALUE = indexCategoriesByKeyword(VALUES_BY_CATEGORY);

const CATEGORIES_BY_KEY = new Map<string, Category>([
  ['shop', 'shop'],
  ['craft', 'shop'],
  ['natural', 'park'],
  ['leisure', 'activity'],
  ['sport', 'activity'],
  ['aerialway', 'activity'],
]);

export function getOsmCategory(osmKey = '', osmValue = ''): Category {
  return CATEGORIES_BY_VALUE.get(osmValue) ?? CATEGORIES_BY_KEY.get(osmKey) ?? DEFAULT_CATEGORY;
}
