import type { Category } from '../../constants/categories';
import { indexCategoriesByKeyword } from '../categoryKeywords';
import { normalizeSearchText } from '../search';

/** Singular, normalized words from icon names, OpenStreetMap tags and users' own list names. */
const CATEGORY_KEYWORDS: Record<Category, string> = {
  restaurant: `restaurant restaurante ristorante resto food fastfood eat eatery dining dinner lunch
    diner bistro brasserie trattoria pizza pizzeria burger sushi ramen tapas steakhouse seafood`,
  cafe: `cafe caffe coffee kaffee tea teahouse bakery boulangerie patisserie pastry dessert icecream
    gelato breakfast brunch`,
  hotel: `hotel hostel motel lodging accommodation guesthouse resort ryokan bnb airbnb stay sleep
    campsite campground camping`,
  attraction: `attraction sight sightseeing landmark monument memorial historic viewpoint scenic
    castle palace ruin church cathedral temple shrine mosque synagogue worship`,
  shop: 'shop shopping store boutique market marketplace supermarket mall bookshop bookstore',
  museum: 'museum museen musee museo museu gallery exhibition',
  bar: 'bar pub beer biergarten brewery wine winery cocktail drink nightlife nightclub',
  park: 'park parc parque garden jardin nature forest beach lake waterfall playground',
  activity: `activity sport hike hiking trail trailhead ski skiing swim swimming climbing golf gym
    fitness spa cinema theatre theater entertainment stadium zoo aquarium themepark waterpark
    amusementpark`,
};

const CATEGORIES_BY_KEYWORD = indexCategoriesByKeyword(CATEGORY_KEYWORDS);

function matchKeyword(word: string): Category | undefined {
  const singular = word.replace(/ies$/, 'y').replace(/(ch)es$|s$/, '$1');
  return CATEGORIES_BY_KEYWORD.get(word) ?? CATEGORIES_BY_KEYWORD.get(singular);
}

/** Returns the category of the first keyword in `hints`, so "coffee shop" is a café. */
export function inferCategory(hints: string[]): Category | null {
  for (const hint of hints.filter(Boolean)) {
    const words = normalizeSearchText(hint).split(/[^a-z]+/);
    for (const [index, word] of words.entries()) {
      const category = matchKeyword(word + (words[index + 1] ?? '')) ?? matchKeyword(word);
      if (category) return category;
    }
  }
  return null;
}
