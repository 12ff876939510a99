import { CATEGORIES, type Category } from '../constants/categories';

/** Inverts `keywordLists`, whose values are separated by whitespace. */
export function indexCategoriesByKeyword(
  keywordLists: Record<Category, string>,
): Map<string, Category> {
  return new Map(
    CATEGORIES.flatMap((category) =>
      keywordLists[category].split(/\s+/).map((keyword) => [keyword, category] as const),
    ),
  );
}
