export const CATEGORIES = [
  'restaurant',
  'cafe',
  'hotel',
  'attraction',
  'shop',
  'museum',
  'bar',
  'park',
  'activity',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const DEFAULT_CATEGORY: Category = 'attraction';

export const CATEGORY_LABELS: Record<Category, string> = {
  restaurant: 'Restaurant',
  cafe: 'Café',
  hotel: 'Hotel',
  attraction: 'Attraction',
  shop: 'Shop',
  museum: 'Museum',
  bar: 'Bar',
  park: 'Park',
  activity: 'Activity',
};

/** Ionicons glyph names. */
export const CATEGORY_ICONS = {
  restaurant: 'restaurant',
  cafe: 'cafe',
  hotel: 'bed',
  attraction: 'star',
  shop: 'bag-handle',
  museum: 'color-palette',
  bar: 'wine',
  park: 'leaf',
  activity: 'bicycle',
} as const satisfies Record<Category, string>;
